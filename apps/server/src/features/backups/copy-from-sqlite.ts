import { sql } from 'kysely';
import { systemActor } from '@desk/core/model/actor';
import { OperatorError } from '../../config/operator-error';
import type { Db } from '../../db/database';
import { insertMissing } from '../../db/insert-rows';
import { openDatabase } from '../../db/open';
import type { Connected } from '../../db/prepared';
import { isSearchTable, tableNames, untyped, type AnyRow } from '../../db/tables';
import type { Desk } from '../../desk/desk';
import { workspaceIds } from '../members';

const rowsAtOnce = 500;

/** Fills a new desk on PostgreSQL from the SQLite file in its data folder, row for row. */
export async function copyFromSqlite(desk: Desk): Promise<void> {
  const source = await openDatabase({ ...desk.config, databaseUrl: undefined }, desk.log);
  try {
    await desk.database.transaction('migrations', async (db) => {
      for (const table of await tableNames(db, 'postgres'))
        if (table !== 'migrations' && !isSearchTable(table))
          await copyTable(source.db, { db, dialect: desk.database.dialect }, table);
      await sql`analyze`.execute(db);
    });
  } finally {
    await source.close();
  }

  for (const workspaceId of await workspaceIds(desk.database.db))
    await desk.write({ workspaceId, actor: systemActor() }, (write) => write.happened('rowsCopied', {}));
}

async function copyTable(from: Db, to: Connected, table: string): Promise<void> {
  let hasKey = false;
  for (let after: unknown = 0; ;) {
    const page = await untyped(from)
      .selectFrom(table)
      .selectAll()
      .select(sql<number>`rowid`.as('place'))
      .where(sql`rowid`, '>', after)
      .orderBy(sql`rowid`)
      .limit(rowsAtOnce)
      .execute();
    const rows = page.map(({ place, ...row }): AnyRow => row);
    if (rows.length === 0) break;
    if ((await insertMissing(to, table, rows)) < rows.length)
      throw new OperatorError(`PostgreSQL did not take every row of ${table}`);
    hasKey = typeof rows[0]?.key === 'number';
    after = page.at(-1)?.place;
  }
  // New rows must count on from the copied ones.
  if (hasKey)
    await sql`select setval(pg_get_serial_sequence(${table}, 'key'), max(key)) from ${sql.id(table)}`.execute(
      to.db,
    );
}
