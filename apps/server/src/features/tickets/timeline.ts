import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Page, PageQuery } from '@desk/core/model/page';
import type { Ticket } from '@desk/core/model/ticket';
import type {
  Attachment,
  Delivery,
  Envelope,
  ItemKind,
  TicketEvent,
  TimelineItem,
} from '@desk/core/model/timeline';
import { mergeEvents } from '@desk/core/rules/ticket-merge';
import { pageFrom, readCursor, rowsFor } from '../../db/paging';
import { prepared } from '../../db/prepared';
import { findRow } from '../../db/rows';
import type { Schema } from '../../db/schema';
import type { Read, Write } from '../../desk/desk';

export type ItemRow = Selectable<Schema['timeline_items']>;

/** The newest page, oldest first within it. It takes a loaded ticket, so access has been checked. */
export async function readTimeline(
  read: Read,
  ticket: Pick<Ticket, 'id'>,
  page: PageQuery,
): Promise<Page<TimelineItem>> {
  const [before] = readCursor(page, cursorShape) ?? [2 ** 31 - 1];
  const rows = await itemsBefore(read, { ticketId: ticket.id, before }, page.limit);
  const { items, nextCursor } = pageFrom(rows, page, {
    keyOf: (row) => [row.position],
    present: presentItem,
  });
  return { items: items.reverse(), nextCursor };
}

const cursorShape = z.tuple([z.int32()]);

const itemsBefore = prepared(
  (on, { ticketId, before }: { ticketId: string; before: number }, limit: number) =>
    itemsOf(on, ticketId)
      .where('position', '<', before)
      .orderBy('position', 'desc')
      .limit(rowsFor({ limit })),
);

/** Undefined for a reply that was withdrawn. */
export async function findItem(
  read: Read,
  ticket: Pick<Ticket, 'id'>,
  id: string,
): Promise<TimelineItem | undefined> {
  const row = await findRow(read, 'timeline_items', { id });
  return row?.ticketId === ticket.id && row.withdrawnAt === null ? presentItem(row) : undefined;
}

interface Counted {
  kinds: ItemKind[];
  events: string[];
}

/** Whether anyone but `readerId` has added a message of these kinds, or an event of these types, after the item last seen. */
export async function writtenSince(
  read: Read,
  ticket: Pick<Ticket, 'id'>,
  since: { lastSeenItemId: string | null; readerId: string } & Counted,
): Promise<boolean> {
  const { lastSeenItemId, readerId, ...counted } = since;
  const newer = await firstSince(
    read,
    { ticketId: ticket.id, seenId: lastSeenItemId ?? '', readerId },
    counted,
  );
  return newer.length > 0;
}

/** A caller that does not say what it saw last, such as a script, has missed nothing. */
export async function missedCustomerMessage(
  write: Write,
  ticket: Pick<Ticket, 'id'>,
  lastSeenItemId: string | null | undefined,
): Promise<boolean> {
  if (lastSeenItemId === undefined) return false;
  return writtenSince(write, ticket, {
    lastSeenItemId,
    readerId: write.actor.id,
    kinds: ['customer_message'],
    events: [mergeEvents.into],
  });
}

const firstSince = prepared(
  (
    on,
    { ticketId, seenId, readerId }: Record<'ticketId' | 'seenId' | 'readerId', string>,
    { kinds, events }: Counted,
  ) => {
    const seen = on.db
      .selectFrom('timeline_items')
      .select('position')
      .where('ticketId', '=', ticketId)
      .where('id', '=', seenId);
    return itemsOf(on, ticketId)
      .clearSelect()
      .select('id')
      .where('position', '>', sql<number>`coalesce(${seen}, 0)`)
      .where((eb) =>
        eb.or([eb('kind', 'in', kinds), ...events.map((type) => eb('event', 'like', `{"type":"${type}"%`))]),
      )
      .where('authorId', '!=', readerId)
      .limit(sql.lit(1));
  },
);

export function itemsOf(
  { db }: Pick<Read, 'db'>,
  ticketId: string,
): SelectQueryBuilder<Schema, 'timeline_items', ItemRow> {
  return db
    .selectFrom('timeline_items')
    .selectAll()
    .where('ticketId', '=', ticketId)
    .where('withdrawnAt', 'is', null);
}

export function presentItem(row: ItemRow): TimelineItem {
  return {
    id: row.id,
    ticketId: row.ticketId,
    kind: row.kind,
    authorId: row.authorId,
    authorName: row.authorName,
    bodyHtml: row.bodyHtml,
    quotedHtml: row.quotedHtml,
    createdAt: row.createdAt,
    sendState: 'sent',
    event: JSON.parse(row.event ?? 'null') as TicketEvent | null,
    attachments: JSON.parse(row.attachments ?? '[]') as Attachment[],
    delivery: JSON.parse(row.delivery ?? 'null') as Delivery | null,
    envelope: JSON.parse(row.envelope ?? 'null') as Envelope | null,
  };
}
