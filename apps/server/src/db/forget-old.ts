import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from './database';
import type { Schema } from './schema';
import { untyped } from './tables';

type DatedTable = {
  [Table in keyof Schema]: Schema[Table] extends { id: unknown; createdAt: unknown } ? Table : never;
}[keyof Schema];

const rowsAtOnce = 500;

/**
 * Deletes the rows made before a time, in short transactions. Ids are in the order of time, so only the
 * start of the list is looked at, and no index on the time is needed.
 */
export async function forgetOld(
  database: Database,
  table: DatedTable,
  before: string,
  inList?: Expression<SqlBool>,
): Promise<void> {
  const all = untyped(database.db).selectFrom(table).select(['id', 'createdAt']);
  const oldest = (inList ? all.where(inList) : all).orderBy('id').limit(sql.lit(rowsAtOnce));
  for (;;) {
    const ids = (await oldest.execute()).filter((row) => String(row.createdAt) < before).map(({ id }) => id);
    if (ids.length === 0) return;
    await database.transaction(`old ${table}`, (db) => {
      const expired = untyped(db).deleteFrom(table).where('id', 'in', ids);
      return (inList ? expired.where(inList) : expired).execute();
    });
    if (ids.length < rowsAtOnce) return;
  }
}
