import type { CreateTableBuilder, Kysely, RawBuilder, Selectable } from 'kysely';
import type { SearchTerms } from '@desk/core/rules/search-words';
import type { Schema } from './schema';

export type Db = Kysely<Schema>;

export interface Database {
  /** For reading. It never sees a write that is not yet on disk. */
  db: Db;
  dialect: Dialect;
  /** Runs `work` atomically and resolves once it is on disk. Work on one `lane` never overlaps. */
  transaction<Result>(lane: string, work: (db: Db) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** The little that differs between SQLite and PostgreSQL. */
export interface Dialect {
  name: 'sqlite' | 'postgres';
  /** Adds `key`, an integer primary key that is never reused. */
  withKey<Table extends string>(table: CreateTableBuilder<Table>): CreateTableBuilder<Table, 'key'>;
  /** The table, read through one index where the planner would otherwise guess. */
  through<Table extends keyof Schema>(table: Table, index: string): RawBuilder<Selectable<Schema[Table]>>;
  search: SearchIndex;
}

type SearchableTable = {
  [Table in keyof Schema]: Schema[Table] extends { key: unknown } ? Table : never;
}[keyof Schema];

/**
 * Words by which a row is found. A row has any number of entries, added and removed one at a time.
 * Entries in one `part` may share words, so they must be removed together; see docs/architecture.md.
 */
export interface SearchEntry {
  key: number;
  /** Keeps one workspace's words apart from the others', so that a search reads only its own. */
  scope?: string;
  part: 'title' | 'body' | 'facets';
  words: string[];
}

export interface SearchQuery {
  terms: SearchTerms;
  /** The one that the entries were added with. */
  scope?: string;
  /** Leaves the body out. */
  titleOnly?: boolean;
  /** One of each list must begin a facet. Facets only narrow the search early: the SQL must filter as well. */
  facets: string[][];
}

/** What a write adds or removes is found by searches once it has committed. */
export interface SearchIndex {
  create(db: Kysely<unknown>, table: string): Promise<void>;
  add(db: Db, table: SearchableTable, entry: SearchEntry): Promise<void>;
  /** Takes the very words that were added. */
  remove(db: Db, table: SearchableTable, entry: SearchEntry): Promise<void>;
  /** A query as the texts that the database is given, so that a prepared query can take them. */
  patternsOf(query: SearchQuery): string[][];
  /** The rows that match. `matchKey` equals `key`, and the index can seek and order by it. */
  matching<Table extends SearchableTable>(
    table: Table,
    patterns: string[][],
  ): RawBuilder<Selectable<Schema[Table]> & { matchKey: number }>;
}
