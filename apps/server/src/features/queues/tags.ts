import { sql } from 'kysely';
import { z } from 'zod';
import type { Page, PageQuery } from '@desk/core/model/page';
import { tagField } from '@desk/core/model/ticket';
import { pageFrom, readCursor, rowsFor } from '../../db/paging';
import type { Read } from '../../desk/desk';

/** Steps from each tag to the next in the index, so the cost does not grow with the tickets that carry them. */
export async function listTags(
  { db, workspaceId }: Read,
  query: PageQuery & { q?: string },
): Promise<Page<string>> {
  const start = query.q ? tagField.safeParse(query.q).data : '';
  if (start === undefined) return { items: [], nextCursor: null };
  const [after] = readCursor(query, z.tuple([tagField])) ?? [''];
  const least = sql`select min(tag) from ticket_tags where "workspaceId" = ${workspaceId}`;
  const { rows } = await sql<{ tag: string }>`
    with recursive steps(tag, step) as (
      select (${least} and tag >= ${start} and tag > ${after}), 1
      union all
      select (${least} and tag > steps.tag), step + 1 from steps where steps.tag is not null and step < ${rowsFor(query)}
    )
    select tag from steps where tag is not null order by step`.execute(db);
  const tags = rows.map(({ tag }) => tag).filter((tag) => tag.startsWith(start));
  return pageFrom(tags, query, { keyOf: (tag) => [tag], present: (tag) => tag });
}
