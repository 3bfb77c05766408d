import { z } from 'zod';
import type { AnyRow } from '../../db/tables';

type Storage = 'flag' | 'json' | 'plain';

const known = new WeakMap<z.ZodObject, [string, Storage][]>();

// A record's schema tells how the database keeps each field: flags as 0 or 1, and structures as JSON text.
function fieldsOf(schema: z.ZodObject): [string, Storage][] {
  const fields =
    known.get(schema) ??
    Object.entries(schema.shape).map(([name, field]): [string, Storage] => [name, storageOf(field)]);
  known.set(schema, fields);
  return fields;
}

function storageOf(field: unknown): Storage {
  if (field instanceof z.ZodNullable || field instanceof z.ZodOptional) return storageOf(field.unwrap());
  if (field instanceof z.ZodBoolean) return 'flag';
  return field instanceof z.ZodArray || field instanceof z.ZodObject || field instanceof z.ZodUnknown
    ? 'json'
    : 'plain';
}

/** Takes only the columns that the schema names. */
export function recordFrom(schema: z.ZodObject, row: AnyRow): AnyRow {
  const record: AnyRow = {};
  for (const [name, storage] of fieldsOf(schema)) {
    const value = row[name];
    if (storage === 'json') record[name] = typeof value === 'string' ? JSON.parse(value) : value;
    else record[name] = storage === 'flag' ? Boolean(value) : value;
  }
  return record;
}

export function rowFrom(schema: z.ZodObject, record: AnyRow): AnyRow {
  const row: AnyRow = {};
  for (const [name, storage] of fieldsOf(schema)) {
    const value = record[name] ?? null;
    if (value === null || storage === 'plain') row[name] = value;
    else row[name] = storage === 'flag' ? Number(value) : JSON.stringify(value);
  }
  return row;
}
