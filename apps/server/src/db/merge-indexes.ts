import { sql } from 'kysely';
import type { Database } from './database';
import { tableNames } from './tables';

/** SQLite's, which are made of segments. PostgreSQL looks after its own. */
export async function segmentedIndexes({ db, dialect }: Database): Promise<string[]> {
  if (dialect.name !== 'sqlite') return [];
  return (await tableNames(db, 'sqlite')).filter((name) => name.endsWith('_search'));
}

/** Writes about that many pages of merged segments, and says whether more may be left. */
export function mergeSome(database: Database, index: string, pages: number): Promise<boolean> {
  return database.transaction('merging', async (db) => {
    const changes = async (): Promise<number> =>
      (await sql<{ count: number }>`select total_changes() as count`.execute(db)).rows[0]?.count ?? 0;
    const before = await changes();
    await sql`insert into ${sql.id(index)} (${sql.id(index)}, rank) values ('merge', ${pages})`.execute(db);
    // Each page written is a change, and SQLite stops short only when it is done.
    return (await changes()) - before >= Math.abs(pages);
  });
}

/** Merges all segments into one, in a write for every so many pages. `between` may let other writers in, or throw. */
export async function mergeWhole(
  database: Database,
  index: string,
  pages: number,
  between?: () => Promise<void>,
): Promise<void> {
  // A negative count starts a merge of everything, and a positive one goes on with it.
  for (let count = -pages; await mergeSome(database, index, count); count = pages) await between?.();
}
