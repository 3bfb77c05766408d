import { sql } from 'kysely';
import type { Desk } from '../../desk/desk';

export interface Row {
  table: string;
  columns: Record<string, unknown>;
}

const tableNames = {
  sqlite: sql<{
    name: string;
  }>`select name from pragma_table_list where type = 'table' and name not like 'sqlite_%'`,
  postgres: sql<{
    name: string;
  }>`select tablename as name from pg_tables where schemaname = current_schema()`,
};

/** Everything in the database, so that a new table is covered without being named. */
export async function allRows({ database: { db, dialect } }: Desk): Promise<Row[]> {
  const all: Row[] = [];
  for (const { name: table } of (await tableNames[dialect.name].execute(db)).rows) {
    const { rows } = await sql<Row['columns']>`select * from ${sql.id(table)}`.execute(db);
    all.push(...rows.map((columns) => ({ table, columns })));
  }
  return all;
}

export function rowsNotIn(others: Row[], rows: Row[]): Row[] {
  const known = new Set(others.map((row) => JSON.stringify(row)));
  return rows.filter((row) => !known.has(JSON.stringify(row)));
}

export function namesRecord(field: string): boolean {
  const belongsToProvider = /^(client|tenant|entity)Id/.test(field);
  return /(^id|^uid|Id|Uid)s?$/.test(field) && !belongsToProvider;
}

/** The ids by which the API could name these rows, newest first. */
export function idsIn(rows: Row[]): string[] {
  const ids = rows.flatMap(({ columns }) => columns.id ?? columns.uid ?? []);
  return [...new Set(ids)]
    .filter((id): id is string => typeof id === 'string' && /^[\w-]+$/.test(id))
    .reverse();
}

/** The ids of the rows that others belong to, which is what the first of two ids in a path names. */
export function parentIdsIn(rows: Row[]): string[] {
  const named = rows.flatMap(({ columns }) =>
    Object.keys(columns).flatMap((name) => (name.endsWith('Id') ? [columns[name]] : [])),
  );
  return idsIn(rows).filter((id) => named.includes(id));
}

/** A fitting record for a field such as `contactId`, `intoTicketId` or `assigneeUid`. */
export function idFor(field: string, rows: Row[]): string | undefined {
  const table = /uids?$/i.test(field) ? 'members' : field.replace(/^intoT/, 't').replace(/Ids?$/, 's');
  return idsIn(rows.filter((row) => row.table === table)).at(-1);
}
