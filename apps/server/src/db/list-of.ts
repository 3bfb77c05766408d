import { sql, type RawBuilder } from 'kysely';
import type { Dialect } from './database';

/** The right side of an `in`, as one parameter: the list may be empty or very long, and the statement stays the same. */
export function listOf<Value extends string | number>(dialect: Dialect, values: Value[]): RawBuilder<Value> {
  if (values.length === 0) return sql`(null)`;
  return jsonList(dialect, JSON.stringify(values), typeof values[0] === 'number' ? 'bigint' : 'text');
}

/** The same from JSON text, which a prepared query can be given. */
export function jsonList<Value>({ name }: Dialect, json: string, type: 'bigint' | 'text'): RawBuilder<Value> {
  if (name === 'sqlite') return sql`(select value from json_each(${json}))`;
  return sql`(select ${unnested(json, type)})`;
}

/** A JSON list of keys as a table. */
export function keysInOrder({ name }: Dialect, keys: string): RawBuilder<{ key: number; position: number }> {
  return name === 'sqlite'
    ? sql`(select value as key, rowid as position from json_each(${keys}))`
    : sql`(select key, position from ${unnested(keys, 'bigint')} with ordinality as keys (key, position))`;
}

// PostgreSQL's planner takes a list from a function to have 100 rows, and an array to have 10.
function unnested(json: string, type: 'bigint' | 'text'): RawBuilder<unknown> {
  return sql`unnest(array(select json_array_elements_text(${json}::json)::${sql.raw(type)}))`;
}
