import { sql, type Insertable } from 'kysely';
import { prepared, type Connected } from './prepared';
import type { Schema } from './schema';
import { untyped, type AnyRow } from './tables';

// Statements come in these sizes only, so that each is built and prepared once.
const sizes = [128, 32, 8, 1];

interface Shape {
  table: string;
  size: number;
  columns: string[];
  ifMissing: boolean;
}

/** Inserts any number of rows, which must all have the same columns. */
export async function insertRows<Table extends keyof Schema>(
  on: Connected,
  table: Table,
  rows: Insertable<Schema[Table]>[],
): Promise<void> {
  await insertAll(on, table, rows, false);
}

/** The same, but a row whose key is taken is left out. Returns how many were new. */
export function insertMissing(on: Connected, table: string, rows: AnyRow[]): Promise<number> {
  return insertAll(on, table, rows, true);
}

async function insertAll(on: Connected, table: string, rows: AnyRow[], ifMissing: boolean): Promise<number> {
  const columns = Object.keys(rows[0] ?? {});
  let [start, returned] = [0, 0];
  for (const size of sizes) {
    for (; rows.length - start >= size; start += size) {
      const values = [];
      for (const row of rows.slice(start, start + size))
        for (const column of columns) values.push(row[column] ?? null);
      returned += (await inserting(on, values, { table, size, columns, ifMissing })).length;
    }
  }
  return returned;
}

const inserting = prepared(({ db }, values: unknown[], { table, size, columns, ifMissing }: Shape) =>
  untyped(db)
    .insertInto(table)
    .values(
      Array.from({ length: size }, (_, row) =>
        Object.fromEntries(columns.map((column, at) => [column, values[row * columns.length + at]])),
      ),
    )
    .$if(ifMissing, (insert) =>
      insert.onConflict((conflict) => conflict.doNothing()).returning(sql`1`.as('added')),
    ),
);
