import type { Compilable, CompiledQuery } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db, Dialect } from './database';

export interface Connected {
  db: Db;
  dialect: Dialect;
}

type Build<Values, Shape, Row> = (on: Connected, values: Values, shape: Shape) => Compilable<Row>;

export type Prepared<Values, Shape, Row> = (on: Connected, values: Values, shape: Shape) => Promise<Row[]>;

class Gap {
  constructor(readonly name: string) {}
}

const gaps = new Proxy({}, { get: (_all, name: string) => new Gap(name) });

/**
 * A query that is built once, since building takes longer than running most. `build` sees stand-ins
 * for `values`, so it may only hand them to the query. Whatever decides the SQL goes in `shape`.
 */
export function prepared<Values extends object, Row, Shape = void>(
  build: Build<Values, Shape, Row>,
): Prepared<Values, Shape, Row> {
  const newCache = (): LRUCache<string, CompiledQuery<Row>> => new LRUCache({ max: 100 });
  const built = { sqlite: newCache(), postgres: newCache() };
  return async (on, values, shape) => {
    const name = typeof shape === 'object' ? JSON.stringify(shape) : String(shape);
    const queries = built[on.dialect.name];
    let query = queries.get(name);
    if (!query) queries.set(name, (query = build(on, gaps as Values, shape).compile()));
    const parameters = query.parameters.map((given) =>
      given instanceof Gap ? values[given.name as keyof Values] : given,
    );
    return (
      await on.db.executeQuery<Row>({
        sql: query.sql,
        query: query.query,
        queryId: query.queryId,
        parameters,
      })
    ).rows;
  };
}
