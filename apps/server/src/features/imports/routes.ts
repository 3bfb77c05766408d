import { importEndpoints } from '@desk/core/api/imports';
import { serve, type Route } from '../../http/route';
import { listImports, loadImport } from './access';
import { createImport, deleteImport, previewSheet, removeFile, startImport } from './change-import';
import { folderOf, removeFolder, uploadPath } from './folders';

export const importRoutes: Route[] = serve(importEndpoints, {
  listImports: async ({ read }) => ({ items: await listImports(read), nextCursor: null }),
  createImport: ({ write }) => write(createImport),
  getImport: ({ read, params }) => loadImport(read, params.id),
  previewSheet: ({ read, params, query }) => previewSheet(read, params.id, query.name),
  startImport: ({ write, params, body }) => write((it) => startImport(it, params.id, body)),
  async removeImportFile({ desk, write, params, query }) {
    const changed = await write((it) => removeFile(it, params.id, query.name));
    await removeFolder(uploadPath(desk.config, changed.id, query.name));
    return changed;
  },
  async deleteImport({ desk, write, params }) {
    await write((it) => deleteImport(it, params.id));
    await removeFolder(folderOf(desk.config, params.id));
    return {};
  },
});
