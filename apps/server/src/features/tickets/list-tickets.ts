import { z } from 'zod';
import { instantField } from '@desk/core/model/fields';
import type { Page, PageQuery } from '@desk/core/model/page';
import type { Viewer } from '@desk/core/model/session';
import type { Ticket, TicketFilter } from '@desk/core/model/ticket';
import { ticketNumberIn } from '@desk/core/rules/search-words';
import { statusesIn, stretchesOf, type Stretch } from '@desk/core/rules/ticket-selection';
import { dayAround } from '@desk/core/rules/today';
import { pageFrom, readCursor } from '../../db/paging';
import { prepared } from '../../db/prepared';
import type { Read } from '../../desk/desk';
import { ticketsWithKeys } from './by-keys';
import { orderColumns, type Place } from './conditions';
import { readSlice } from './read-slice';
import { searchTickets } from './search-tickets';

type Query = TicketFilter & PageQuery;

export async function listTickets(read: Read, viewer: Viewer, query: Query): Promise<Page<Ticket>> {
  const { items, nextCursor } = await listKeys(read, viewer, query);
  return { items: await ticketsWithKeys(read, items), nextCursor };
}

export async function listKeys(read: Read, viewer: Viewer, query: Query): Promise<Page<number>> {
  const number = ticketNumberIn(query.q ?? '');
  const [numbered] = number ? await withNumber(read, { workspaceId: read.workspaceId, number }) : [];
  if (numbered) return { items: [numbered.key], nextCursor: null };

  const stretches = stretchesOf(query, { viewer, now: read.now, dayAround });
  const [first, after] = resumeAt(query, stretches);
  const found: Cursor[] = [];
  for (const [index, { selection, order }] of stretches.entries()) {
    if (index < first || found.length > query.limit || statusesIn(selection)?.length === 0) continue;
    const slice = { selection, order, after: index === first ? after : undefined, size: query.limit + 1 };
    for (const { value, key, topKey = null } of await (query.q
      ? searchTickets(read, query.q, slice)
      : readSlice(read, slice)))
      found.push([index, value, key, topKey]);
  }
  return pageFrom(found, query, { keyOf: (cursor) => cursor, present: (cursor) => cursor[2] });
}

// The number of a merged ticket leads to the one that it went into.
const withNumber = prepared(({ db }, { workspaceId, number }: { workspaceId: string; number: number }) =>
  db
    .selectFrom('tickets')
    .leftJoin('tickets as survivor', 'survivor.id', 'tickets.mergedIntoId')
    .select((eb) => eb.fn.coalesce('survivor.key', 'tickets.key').as('key'))
    .where('tickets.workspaceId', '=', workspaceId)
    .where('tickets.number', '=', number),
);

type Cursor = [stretch: number, value: Place['value'], key: number, topKey: number | null];

const cursorShape = z.tuple([
  z.int().min(0),
  z.union([z.int().min(0), instantField]),
  z.int(),
  z.int().nullable(),
]);

function resumeAt(page: PageQuery, stretches: Stretch[]): [stretch: number, after?: Place] {
  if (!page.cursor) return [0];
  const fitsOrder = ([index, value]: Cursor): boolean => {
    const order = stretches[index]?.order;
    return order !== undefined && (orderColumns[order] === 'activity') === (typeof value === 'number');
  };
  const [index, value, key, topKey] = readCursor(page, cursorShape.refine(fitsOrder)) ?? [0, 0, 0, null];
  return [index, { value, key, topKey: topKey ?? undefined }];
}
