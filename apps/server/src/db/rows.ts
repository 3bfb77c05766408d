import { sql, type Expression, type Insertable, type Selectable, type SqlBool } from 'kysely';
import { prepared, type Connected } from './prepared';
import type { Schema } from './schema';
import { untyped } from './tables';

// The plainest statements, for the paths that every request or reply takes. Each is built once for a
// set of columns. No value in `where` may be null or undefined.

type Row<Table extends keyof Schema> = Selectable<Schema[Table]>;
type Values = Record<string, unknown>;
type Both<Version> = [before: Version, after: Version];

export async function findRow<Table extends keyof Schema>(
  on: Connected,
  table: Table,
  where: Partial<Row<Table>>,
): Promise<Row<Table> | undefined> {
  const [row] = await selecting(on, where, [table, ...Object.keys(where)]);
  return row as Row<Table> | undefined;
}

/** A row that has the same values in the `replacing` columns is overwritten. */
export async function insertRow<Table extends keyof Schema, Key extends keyof Row<Table> & string = never>(
  on: Connected,
  table: Table,
  row: Insertable<Schema[Table]>,
  how: { replacing?: (keyof Row<Table> & string)[]; returning?: Key } = {},
): Promise<Pick<Row<Table>, Key>> {
  const [inserted] = await inserting(on, row, { table, columns: Object.keys(row), ...how });
  return inserted as Pick<Row<Table>, Key>;
}

export async function updateRow<Table extends keyof Schema, Key extends keyof Row<Table> & string>(
  on: Connected,
  table: Table,
  [key, value]: [Key, Row<Table>[Key]],
  changes: Partial<Omit<Row<Table>, Key>>,
): Promise<void> {
  await updating(on, { ...changes, [key]: value }, [table, key, ...Object.keys(changes)]);
}

/** Setting a column rewrites the indexes on it, even when the value is the same. So this sets only what differs. */
export async function updateChanged<Table extends keyof Schema, Key extends keyof Row<Table> & string>(
  on: Connected,
  table: Table,
  key: [Key, Row<Table>[Key]],
  [before, after]: Both<Partial<Omit<Row<Table>, Key>>>,
): Promise<void> {
  const changed = Object.entries(after).filter(([column, value]) => (before as Values)[column] !== value);
  if (changed.length > 0) await updateRow(on, table, key, Object.fromEntries(changed) as typeof after);
}

const selecting = prepared(({ db }, values: Values, [table, ...columns]: [string, ...string[]]) =>
  untyped(db).selectFrom(table).selectAll().where(equalIn(values, columns)),
);

interface Insertion {
  table: string;
  columns: string[];
  replacing?: string[];
  returning?: string;
}

const inserting = prepared(({ db }, values: Values, { table, columns, replacing, returning }: Insertion) => {
  const others = columns.filter((column) => !replacing?.includes(column));
  const excluded = Object.fromEntries(others.map((column) => [column, sql.ref(`excluded.${column}`)]));
  return untyped(db)
    .insertInto(table)
    .values(picked(values, columns))
    .$if(replacing !== undefined, (insert) =>
      insert.onConflict((conflict) => conflict.columns(replacing ?? []).doUpdateSet(excluded)),
    )
    .$if(returning !== undefined, (insert) => insert.returning(returning ?? ''));
});

const updating = prepared(({ db }, values: Values, [table, key, ...columns]: [string, string, ...string[]]) =>
  untyped(db)
    .updateTable(table)
    .set(picked(values, columns))
    .where(equalIn(values, [key])),
);

function picked(values: Values, columns: string[]): Values {
  return Object.fromEntries(columns.map((column) => [column, values[column]]));
}

function equalIn(values: Values, columns: string[]): Expression<SqlBool> {
  return sql`${sql.join(
    columns.map((column) => sql`${sql.ref(column)} = ${values[column]}`),
    sql` and `,
  )}`;
}
