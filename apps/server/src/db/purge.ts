import { setTimeout as pause } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import type { Config } from '../config/config';
import type { Database } from './database';
import { mergeWhole, segmentedIndexes } from './merge-indexes';
import { sqliteFileOf } from './snapshot';

const pagesAtOnce = 100;
// Rebuilding the file holds up every writer, which is bearable only for a moment.
const largestRebuilt = 32 * 2 ** 20;
const tries = 50;

/**
 * Takes what was deleted out of SQLite's files as well: a search index keeps removed words until it is
 * merged, and the log keeps old pages until it is reused. PostgreSQL leaves such work to its own vacuum.
 */
export async function purgeDeleted(database: Database, config: Config): Promise<void> {
  if (database.dialect.name !== 'sqlite') return;
  for (const index of await segmentedIndexes(database)) await mergeWhole(database, index, pagesAtOnce);

  // It must not wait for a lock, since the writer that holds it may be on this very thread.
  const own = new Sqlite(sqliteFileOf(config), { timeout: 0 });
  const number = (pragma: string): number => Number(own.pragma(pragma, { simple: true }));
  try {
    if (number('page_count') * number('page_size') <= largestRebuilt)
      await whenFree(() => Boolean(own.exec('vacuum')));
    await whenFree(() => number('wal_checkpoint(truncate)') === 0);
  } finally {
    own.close();
  }
}

async function whenFree(attempt: () => boolean): Promise<void> {
  for (let count = 0; count < tries; count++) {
    try {
      if (attempt()) return;
    } catch (error) {
      if (!(error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY'))) throw error;
    }
    await pause(100);
  }
  throw new Error('The database is busy, perhaps with a backup');
}
