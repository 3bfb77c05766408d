import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { Log } from '../../config/log';
import type { Database, Dialect } from '../database';
import { Checkpoints } from './checkpoints';
import { kyselyOn } from './driver';
import { groupCommits } from './group-commit';
import { IndexQueue } from './index-queue';
import { sqliteSearch } from './search';

const dialect: Omit<Dialect, 'search'> = {
  name: 'sqlite',
  withKey: (table) => table.addColumn('key', 'integer', (column) => column.primaryKey().autoIncrement()),
  through: (table, index) => sql`(select * from ${sql.id(table)} indexed by ${sql.id(index)})`,
};

// How long to wait for another process, such as a command, to finish its write.
const busyTimeoutMs = 30_000;

/** Reads have a connection of their own, so they neither wait for a write nor see half of one. */
export function openSqlite(file: string, log: Log): Database {
  const writer = new Sqlite(file, { timeout: busyTimeoutMs });
  writer.pragma('journal_mode = WAL');
  writer.pragma('synchronous = FULL');
  writer.pragma('foreign_keys = ON');
  // What is erased does not linger in free pages.
  writer.pragma('secure_delete = ON');
  // Otherwise each savepoint keeps the pages that it may have to restore in a temporary file.
  writer.pragma('temp_store = MEMORY');
  const reader = new Sqlite(file, { readonly: true, timeout: busyTimeoutMs });
  const writing = kyselyOn(writer);
  const indexQueue = new IndexQueue(writer);
  const checkpoints = new Checkpoints(writer, log);
  const commits = groupCommits(writer, indexQueue, checkpoints);
  return {
    db: kyselyOn(reader),
    dialect: { ...dialect, search: sqliteSearch(indexQueue) },
    transaction: (_lane, work) => commits.run(() => work(writing)),
    async close() {
      await commits.idle();
      await checkpoints.close();
      reader.close();
      writer.close();
    },
  };
}
