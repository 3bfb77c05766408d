import { sql, type Kysely } from 'kysely';
import type { Database } from './database';

export type AnyRow = Record<string, unknown>;

/** For work on every table alike, where their own types say nothing. */
export function untyped(db: Database['db']): Kysely<Record<string, AnyRow>> {
  return db as unknown as Kysely<Record<string, AnyRow>>;
}

/** In the order of their making, so each comes after those that it refers to. */
export async function tableNames(
  db: Database['db'],
  dialect: Database['dialect']['name'],
): Promise<string[]> {
  const query =
    dialect === 'sqlite'
      ? sql<{ name: string }>`select name from sqlite_master
          where type = 'table' and name not like 'sqlite%' order by rowid`
      : sql<{ name: string }>`select relname as name from pg_class where relkind = 'r'
          and relnamespace = (select oid from pg_namespace where nspname = current_schema()) order by oid`;
  return (await query.execute(db)).rows.map(({ name }) => name);
}

/** Search indexes are made from the other tables, and differ between the databases. */
export function isSearchTable(name: string): boolean {
  return /_search(_|$)/.test(name);
}
