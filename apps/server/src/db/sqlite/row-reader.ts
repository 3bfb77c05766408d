import { compileFunction } from 'node:vm';
import type Sqlite from 'better-sqlite3';
import type { AnyRow } from '../tables';

/** Runs a query. A compiled object literal makes a row several times faster than the addon or a loop can. */
export function rowReader(statement: Sqlite.Statement): (values: unknown[]) => AnyRow[] {
  statement.raw();
  let width = 0;
  let rowOf: (cells: unknown[]) => AnyRow;
  return (values) => {
    const rows = statement.all(values) as unknown[][];
    if (!rows[0]) return [];
    // A migration can change what `select *` gives.
    if (rows[0].length !== width) {
      const fields = statement.columns().map(({ name }, at) => `${JSON.stringify(name)}: cells[${at}]`);
      rowOf = compileFunction(`return { ${fields.join()} }`, ['cells']) as typeof rowOf;
      width = fields.length;
    }
    return rows.map(rowOf);
  };
}
