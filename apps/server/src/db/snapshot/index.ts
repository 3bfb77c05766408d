import { open, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../../config/config';
import type { Db } from '../database';

type Place = Pick<Config, 'databaseUrl' | 'dataFolder'>;

export function sqliteFileOf({ dataFolder }: Pick<Config, 'dataFolder'>): string {
  return join(dataFolder, 'desk.sqlite');
}

/** What a snapshot of this database is called: an SQLite file, or an archive for pg_restore. */
export function snapshotExtension({ databaseUrl }: Place): 'pgdump' | 'sqlite' {
  return databaseUrl ? 'pgdump' : 'sqlite';
}

/**
 * Copies the database as it is at one moment, without stopping its writers. `use` sees that same moment.
 * On SQLite this holds the event loop, so a serving process leaves it to another.
 */
export async function takeSnapshot<Result>(
  place: Place,
  file: string,
  use: (db: Db) => Promise<Result>,
): Promise<Result> {
  // Both tools fill an empty file, and keep its mode.
  await writeFile(file, '', { mode: 0o600, flag: 'wx' });
  const result = place.databaseUrl
    ? await (await import('./postgres')).dumpPostgres(place.databaseUrl, file, use)
    : await (await import('./sqlite')).copySqlite(sqliteFileOf(place), file, use);
  const handle = await open(file, 'r+');
  await handle.sync().finally(() => handle.close());
  return result;
}
