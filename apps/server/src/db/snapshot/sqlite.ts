import Sqlite from 'better-sqlite3';
import type { Db } from '../database';
import { kyselyOn } from '../sqlite/driver';

/** The copy has no free pages, so nothing that was deleted comes along. */
export async function copySqlite<Result>(
  source: string,
  file: string,
  use: (db: Db) => Promise<Result>,
): Promise<Result> {
  const live = new Sqlite(source, { readonly: true });
  try {
    live.prepare('vacuum into ?').run(file);
  } finally {
    live.close();
  }
  const copy = new Sqlite(file, { readonly: true });
  try {
    return await use(kyselyOn(copy));
  } finally {
    copy.close();
  }
}
