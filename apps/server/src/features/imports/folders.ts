import { createHash } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { importLimits } from '@desk/core/model/import';
import { hour, later } from '@desk/core/model/time';
import { namesIn } from '../../files/missing';
import type { Chore } from '../../jobs/job';

interface Located {
  dataFolder: string;
}

/** Holds an import's uploads and its report. `id` must be that of a stored import. */
export function folderOf({ dataFolder }: Located, id: string): string {
  return join(dataFolder, 'imports', id);
}

export function uploadPath(config: Located, id: string, name: string): string {
  return join(folderOf(config, id), 'files', createHash('sha256').update(name).digest('hex'));
}

export function reportPath(config: Located, id: string): string {
  return join(folderOf(config, id), 'report.csv');
}

export function removeFolder(path: string): Promise<void> {
  return rm(path, { recursive: true, force: true });
}

/** Uploads and reports are full of customers' data, so they do not stay. */
export const clearAwayImports: Chore = {
  name: 'clear away old imports',
  everyMs: hour,
  async run(desk) {
    const folders = await namesIn(folderOf(desk.config, ''));
    const cutoff = later(desk.now(), -importLimits.keptMs);
    const rows = await desk.database.db.selectFrom('imports').select(['id', 'createdAt', 'state']).execute();
    const old = rows
      .filter(({ createdAt, state }) => createdAt < cutoff && state !== 'running')
      .map(({ id }) => id);
    for (const id of old)
      await desk.database.transaction('imports', (db) =>
        db.deleteFrom('imports').where('id', '=', id).execute(),
      );
    const kept = new Set(rows.map(({ id }) => id).filter((id) => !old.includes(id)));
    for (const id of folders) if (!kept.has(id)) await removeFolder(folderOf(desk.config, id));
  },
};
