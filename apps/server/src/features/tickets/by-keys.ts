import type { Page } from '@desk/core/model/page';
import { found } from '@desk/core/model/refusal';
import { ticketSchema, type Ticket } from '@desk/core/model/ticket';
import { Json, pageOfRows, rowAsJson } from '../../db/json-rows';
import { keysInOrder } from '../../db/list-of';
import { prepared, type Connected } from '../../db/prepared';

/** The keys must come from a query that saw one workspace alone. The tickets are in the same order. */
export async function pageAsJson(
  on: Connected,
  { items, nextCursor }: Page<number>,
): Promise<Json<Page<Ticket>>> {
  const [page] = await withKeys(on, { keys: JSON.stringify(items), nextCursor: JSON.stringify(nextCursor) });
  return new Json(found(page).json);
}

export async function ticketsWithKeys(on: Connected, keys: number[]): Promise<Ticket[]> {
  if (keys.length === 0) return [];
  return (await pageAsJson(on, { items: keys, nextCursor: null })).parse().items;
}

const withKeys = prepared(({ db, dialect }, { keys, nextCursor }: { keys: string; nextCursor: string }) => {
  const rows = db
    .selectFrom(keysInOrder(dialect, keys).as('wanted'))
    .crossJoin('tickets')
    .crossJoin('contacts')
    .whereRef('tickets.key', '=', 'wanted.key')
    .whereRef('contacts.id', '=', 'tickets.contactId')
    .select(rowAsJson(dialect, ticketSchema, 'tickets', { contact: 'contacts' }).as('json'))
    .orderBy('wanted.position');
  return db.selectFrom(rows.as('listed')).select(pageOfRows(nextCursor).as('json'));
});
