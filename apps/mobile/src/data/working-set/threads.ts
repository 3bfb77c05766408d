import { contactEndpoints } from '@desk/core/api/contacts';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { workingSetEndpoints } from '@desk/core/api/working-set';
import type { Contact } from '@desk/core/model/contact';
import type { Ticket } from '@desk/core/model/ticket';
import { workingSetLimits } from '@desk/core/model/working-set';
import { cache } from '../cache';
import { call } from '../call';
import { reading, type Reading } from '../reads';
import { stock } from '../stored-cache';
import { heldTimeline, joined, loadWholeTimeline, timelineQuery } from '../timeline';
import { startWorkingSetOver, type Keeper } from './working-set';

/** The tickets that the server named, and when it was asked. */
export interface LastSync {
  cursor: number;
  erasedAt: string | null;
  ticketIds: string[];
  askedAt: number;
}

const lastSyncQuery = { queryKey: ['last sync'], meta: { topics: [], kept: true }, gcTime: Infinity };

export function lastSync(): LastSync | undefined {
  return cache.getQueryData(lastSyncQuery.queryKey);
}

/** Fetches only the threads that are missing from the device or have changed since the last time. */
export async function keepThreads(keep: Keeper): Promise<void> {
  const [last, askedAt] = [lastSync(), Date.now()];
  const { cursor, erasedAt, tickets } = await call(workingSetEndpoints.getWorkingSet, {
    query: { after: last?.cursor },
  });
  // Any stored answer may name whoever was erased, and the server no longer knows which.
  if (last && last.erasedAt !== erasedAt) startWorkingSetOver();
  const wanted = tickets.filter(({ id, changed }) => changed || !isHeld(id)).map(({ id }) => id);
  while (wanted.length > 0) await fetchThreads(keep, wanted.splice(0, workingSetLimits.threadsAtOnce));
  for (const { id } of tickets) {
    const contactId = heldTicket(id)?.contactId;
    if (contactId) [ticketQuery(id), timelineQuery(id), contactQuery(contactId)].forEach(keep.hold);
  }
  keep.hold(lastSyncQuery);
  stock(
    lastSyncQuery,
    { cursor, erasedAt, askedAt, ticketIds: tickets.map(({ id }) => id) } satisfies LastSync,
    askedAt,
  );
  for (const { id } of tickets) await loadWholeTimeline(id);
}

async function fetchThreads(keep: Keeper, ids: string[]): Promise<void> {
  const askedAt = Date.now();
  const { items } = await call(workingSetEndpoints.getThreads, { query: { ids: ids.join() } });
  for (const { ticket, contact, timeline } of items) {
    keep.hold(ticketQuery(ticket.id));
    stock(ticketQuery(ticket.id), ticket, askedAt);
    stock(contactQuery(contact.id), contact, askedAt);
    stock(timelineQuery(ticket.id), joined(timeline, ticket.id), askedAt);
  }
}

function isHeld(id: string): boolean {
  const ticket = heldTicket(id);
  return Boolean(ticket && heldTimeline(id) && cache.getQueryData(contactQuery(ticket.contactId).queryKey));
}

function heldTicket(id: string): Ticket | undefined {
  return cache.getQueryData(ticketQuery(id).queryKey);
}

function ticketQuery(id: string): Reading<Ticket> {
  return reading(ticketEndpoints.getTicket, { params: { id } }, { topics: ['tickets'] });
}

function contactQuery(id: string): Reading<Contact> {
  return reading(contactEndpoints.getContact, { params: { id } }, { topics: ['contacts'] });
}
