import { z } from 'zod';
import { idParams } from '../model/fields';
import { fileQuery, importSchema, importStartSchema, sheetSchema } from '../model/import';
import { gates } from '../rules/permissions';
import { done, type Endpoints } from './endpoint';

const access = gates.administer;

/** These carry bytes, not JSON, so they are paths rather than endpoints. */
export const importPaths = {
  /** PUT with `name` adds the body as a file. */
  files: { path: '/api/imports/:id/files' },
  /** GET gives every notice of the last run, as CSV. */
  report: { path: '/api/imports/:id/report' },
};

export const importEndpoints = {
  listImports: {
    method: 'GET',
    path: '/api/imports',
    summary: 'The latest imports, newest first',
    access,
    response: z.object({ items: z.array(importSchema), nextCursor: z.null() }),
  },
  createImport: {
    method: 'POST',
    path: '/api/imports',
    summary: 'Begin an import, to which files are then added',
    access,
    response: importSchema,
    status: 201,
  },
  getImport: {
    method: 'GET',
    path: '/api/imports/:id',
    summary: 'An import with its progress or report',
    access,
    params: idParams,
    response: importSchema,
  },
  previewSheet: {
    method: 'GET',
    path: '/api/imports/:id/sheet',
    summary: 'The titles and first rows of a CSV file, and what its columns seem to hold',
    access,
    params: idParams,
    query: fileQuery,
    response: sheetSchema,
  },
  removeImportFile: {
    method: 'DELETE',
    path: importPaths.files.path,
    summary: 'Take a file out of an import that has not started',
    access,
    params: idParams,
    query: fileQuery,
    response: importSchema,
  },
  startImport: {
    method: 'POST',
    path: '/api/imports/:id/start',
    summary: 'Start the import, or a dry run of it, in the background',
    access,
    params: idParams,
    body: importStartSchema,
    response: importSchema,
  },
  deleteImport: {
    method: 'DELETE',
    path: '/api/imports/:id',
    summary: 'Stop an import and delete its files and report. What it has stored stays.',
    access,
    params: idParams,
    response: done,
  },
} satisfies Endpoints;
