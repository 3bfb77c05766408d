import type Sqlite from 'better-sqlite3';
import {
  isCompilable,
  Kysely,
  SqliteDialect,
  type Compilable,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from '../database';
import { rowReader } from './row-reader';

type Run = (values: unknown[]) => QueryResult<unknown>;

/** Kysely's own driver prepares every statement anew and queues callers; this one does neither. */
export function kyselyOn(sqlite: Sqlite.Database): Db {
  const statements = new LRUCache<string, Run>({ max: 500 });

  async function executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    let run = statements.get(sql);
    if (!run) statements.set(sql, (run = runnerOf(sqlite.prepare(sql))));
    // A JavaScript number would be bound as a real, which a full-text table cannot seek by.
    const values = parameters.map((value) => (Number.isSafeInteger(value) ? BigInt(Number(value)) : value));
    return run(values) as QueryResult<Row>;
  }

  const connection: DatabaseConnection = { executeQuery, streamQuery: unsupported };
  const nothingToDo = (): Promise<void> => Promise.resolve();
  const driver: Driver = {
    init: nothingToDo,
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: nothingToDo,
    destroy: nothingToDo,
    beginTransaction: unsupported,
    commitTransaction: unsupported,
    rollbackTransaction: unsupported,
  };
  const db: Db = new Kysely({
    dialect: Object.assign(new SqliteDialect({ database: sqlite }), { createDriver: () => driver }),
  });
  // A prepared query skips the dozen promises with which Kysely would lend out the one connection.
  db.executeQuery = <Row>(query: CompiledQuery<Row> | Compilable<Row>): Promise<QueryResult<Row>> =>
    executeQuery(isCompilable(query) ? query.compile() : query);
  return db;
}

function runnerOf(statement: Sqlite.Statement): Run {
  if (!statement.reader)
    return (values) => ({ rows: [], numAffectedRows: BigInt(statement.run(values).changes) });
  const readRows = rowReader(statement);
  return (values) => ({ rows: readRows(values) });
}

function unsupported(): never {
  throw new Error('Use Database.transaction to write, and page by key to read many rows');
}
