import { randomUUID } from 'node:crypto';
import { rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import {
  importLimits,
  importRefusals,
  sheetFormat,
  type Import,
  type ImportStart,
  type Sheet,
  type UploadQuery,
} from '@desk/core/model/import';
import { invalidField, Refusal } from '@desk/core/model/refusal';
import type { InWrite, Read, Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { makeFolder } from '../../files/store';
import { cancelJob, enqueue } from '../../jobs/job';
import { recordAudit } from '../audit';
import { loadImport, saveImport } from './access';
import { uploadPath } from './folders';
import { importJob } from './import-job';

const unreported = { state: 'draft', progress: null, problem: null, report: null } as const;

export function createImport(write: Write): Promise<Import> {
  return saveImport(write, { ...unreported, id: newId(), createdAt: write.now, dryRun: false, files: [] });
}

/** A file of the same name is replaced. One of no known format is refused, and leaves nothing behind. */
export async function addFile(
  read: Read,
  inWrite: InWrite,
  { id, name, encoding, content }: UploadQuery & { id: string; content: AsyncIterable<Uint8Array> },
): Promise<Import> {
  const path = uploadPath(read.config, (await loadDraft(read, id)).id, name);
  const draft = `${path}.${randomUUID()}`;
  await makeFolder(dirname(path));
  try {
    await writeFile(draft, content, { mode: 0o600, flush: true });
    const { examine } = await import('./reading/formats');
    const { format, file } = await examine({ path: draft, name, encoding });
    if ('check' in format) await format.check?.(file);
    return await inWrite(async (write) => {
      const before = await loadDraft(write, id);
      const files = [
        ...before.files.filter((other) => other.name !== name),
        { name, size: file.size, format: format.format, encoding },
      ];
      if (files.length > importLimits.files)
        throw invalidField('name', `An import takes at most ${importLimits.files} files`);
      await rename(draft, path);
      return saveImport(write, { ...before, ...unreported, files });
    });
  } finally {
    await rm(draft, { force: true });
  }
}

export async function removeFile(write: Write, id: string, name: string): Promise<Import> {
  const before = await loadDraft(write, id);
  return saveImport(write, {
    ...before,
    ...unreported,
    files: before.files.filter((file) => file.name !== name),
  });
}

export async function previewSheet(read: Read, id: string, name: string): Promise<Sheet> {
  const file = (await loadDraft(read, id)).files.find((it) => it.name === name);
  if (file?.format !== sheetFormat) throw new Refusal(importRefusals.noSheet);
  const [{ examine }, { layoutOf }] = [
    await import('./reading/formats'),
    await import('./reading/sheet-layout'),
  ];
  const layout = await layoutOf((await examine({ ...file, path: uploadPath(read.config, id, name) })).file);
  return { ...layout, mapping: file.mapping ?? layout.mapping };
}

export async function startImport(
  write: Write,
  id: string,
  { dryRun, mappings = {} }: ImportStart,
): Promise<Import> {
  const before = await loadDraft(write, id);
  if (before.files.length === 0) throw new Refusal(importRefusals.noFiles);
  const given = new Map(Object.entries(mappings));
  const files = before.files.map((file) => ({ ...file, mapping: given.get(file.name) ?? file.mapping }));
  await enqueue(write, importJob, { id }, { name: id });
  if (!dryRun) await recordAudit(write, 'Started an import', files.map(({ name }) => name).join(', '));
  return saveImport(write, { ...before, ...unreported, state: 'running', dryRun, files });
}

/** A run in progress notices, and stops. */
export async function deleteImport(write: Write, id: string): Promise<void> {
  await loadImport(write, id);
  await write.db.deleteFrom('imports').where('id', '=', id).execute();
  await cancelJob(write, importJob, id);
  write.announce({ topic: 'imports' });
}

/** Any upload or report may name the person who is being erased. */
export async function discardImports(write: Write): Promise<void> {
  const discarded = await write.db
    .deleteFrom('imports')
    .where('workspaceId', '=', write.workspaceId)
    .where('state', '!=', 'running')
    .returning('id')
    .execute();
  for (const { id } of discarded) await enqueue(write, importJob, { id }, { name: id });
  if (discarded.length > 0) write.announce({ topic: 'imports' });
}

// One that failed can be mended and started again.
async function loadDraft(read: Read, id: string): Promise<Import> {
  const stored = await loadImport(read, id);
  if (stored.state === 'running' || stored.state === 'done') throw new Refusal(importRefusals.started);
  return stored;
}
