import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { calendarLimits, type CalendarItem, type SpanQuery } from '@desk/core/model/calendar';
import { instantField, reference } from '@desk/core/model/fields';
import type { Page, PageQuery } from '@desk/core/model/page';
import { found } from '@desk/core/model/refusal';
import { day, later } from '@desk/core/model/time';
import { pageFrom, readCursor, rowsFor } from '../../db/paging';
import { prepared, type Connected } from '../../db/prepared';
import type { Schema } from '../../db/schema';
import type { Read } from '../../desk/desk';

type StoredItem = Selectable<Schema['calendar_items']>;
type ItemRow = StoredItem & { number: number | null; subject: string | null };

const cursorShape = z.tuple([instantField, reference('Cursor')]);

export async function loadCalendarItem(read: Read, ownerUid: string, id: string): Promise<CalendarItem> {
  return presentItem(found(await itemsOf(read, ownerUid).where('items.id', '=', id).executeTakeFirst()));
}

/** Earliest first. An item belongs to every span that it reaches into. */
export async function listCalendarItems(
  read: Read,
  ownerUid: string,
  query: SpanQuery & PageQuery & { ticketId?: string },
): Promise<Page<CalendarItem>> {
  const { from, to, ticketId } = query;
  const [afterStart, afterId] = readCursor(query, cursorShape) ?? ['', ''];
  const earliest = from ? later(from, -calendarLimits.days * day) : '';
  const { workspaceId } = read;
  const given = { workspaceId, ownerUid, afterStart, afterId, from, to, ticketId };
  const rows = await listing(
    read,
    { ...given, firstStart: earliest > afterStart ? earliest : afterStart },
    { hasFrom: Boolean(from), hasTo: Boolean(to), ofTicket: Boolean(ticketId), limit: query.limit },
  );
  return pageFrom(rows, query, { keyOf: ({ startAt, id }) => [startAt, id], present: presentItem });
}

type Given = Record<'workspaceId' | 'ownerUid' | 'firstStart' | 'afterStart' | 'afterId', string> &
  Partial<Record<'from' | 'to' | 'ticketId', string>>;
type Shape = Record<'hasFrom' | 'hasTo' | 'ofTicket', boolean> & { limit: number };

const listing = prepared((on, given: Given, shape: Shape) => {
  const { workspaceId, ownerUid, firstStart, afterStart, afterId, from = '', to = '', ticketId = '' } = given;
  const index = shape.ofTicket ? 'calendar_items_by_ticket' : 'calendar_items_by_start';
  return itemsOf({ ...on, workspaceId }, ownerUid, index)
    .where('startAt', '>=', firstStart)
    .where((eb) => eb('startAt', '>', afterStart).or('items.id', '>', afterId))
    .$if(shape.hasFrom, (items) => items.where('endAt', '>', from))
    .$if(shape.hasTo, (items) => items.where('startAt', '<', to))
    .$if(shape.ofTicket, (items) => items.where('ticketId', '=', ticketId))
    .orderBy('startAt')
    .orderBy('items.id')
    .limit(rowsFor(shape));
});

/** Where a query for items starts. It cannot see another member's. */
function itemsOf(
  { db, dialect, workspaceId }: Connected & { workspaceId: string },
  ownerUid: string,
  index?: string,
): SelectQueryBuilder<Schema & { items: StoredItem }, 'items', ItemRow> {
  const source = index ? dialect.through('calendar_items', index) : sql<StoredItem>`calendar_items`;
  return db
    .selectFrom(source.as('items'))
    .leftJoin('tickets', 'tickets.id', 'items.ticketId')
    .selectAll('items')
    .select(['tickets.number', 'tickets.subject'])
    .where('items.workspaceId', '=', workspaceId)
    .where('ownerUid', '=', ownerUid);
}

function presentItem({ number, subject, sample, ...item }: ItemRow): CalendarItem {
  return { ...item, ticket: number === null ? null : { number, subject: subject ?? '' } };
}
