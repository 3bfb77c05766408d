import { sql, type RawBuilder } from 'kysely';
import type { z } from 'zod';
import { storable } from '@desk/core/model/fields';
import type { Page, PageQuery } from '@desk/core/model/page';
import { invalidField } from '@desk/core/model/refusal';

/** The sort key after which a page starts, or undefined for the first page. */
export function readCursor<Key>({ cursor }: PageQuery, shape: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString(), storableText));
  } catch {
    throw invalidField('cursor', 'Cursor is not one that this list gave out');
  }
}

// PostgreSQL refuses a NUL even in a comparison.
function storableText(_name: string, value: unknown): unknown {
  return typeof value === 'string' ? storable(value) : value;
}

/** One row more than a page, to learn whether another follows. SQLite plans anew for a bound limit. */
export function rowsFor({ limit }: PageQuery): RawBuilder<number> {
  return sql.lit(limit + 1);
}

export function pageFrom<Row, Item>(
  rows: Row[],
  { limit }: PageQuery,
  how: { keyOf: (row: Row) => unknown; present: (row: Row) => Item },
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => how.present(row)),
    nextCursor: last ? Buffer.from(JSON.stringify(how.keyOf(last))).toString('base64url') : null,
  };
}

/** Every row of a query, a page at a time. `pageAfter` must order by `key`. */
export async function* pagesByKey<Row extends { key: number }>(
  pageAfter: (key: number) => Promise<Row[]>,
): AsyncIterable<Row[]> {
  for (let page = await pageAfter(0); page.length > 0; page = await pageAfter(page.at(-1)?.key ?? 0))
    yield page;
}
