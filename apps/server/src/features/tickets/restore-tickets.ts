import type { Status, Ticket } from '@desk/core/model/ticket';
import type { Delivery } from '@desk/core/model/timeline';
import { tagSet } from '@desk/core/rules/ticket-tags';
import { waitingAfter } from '@desk/core/rules/waiting';
import { insertRows } from '../../db/insert-rows';
import { listOf } from '../../db/list-of';
import type { Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import type { StoredTicket } from './access';
import { addToCounter, counterOf, moveCount } from './counters';
import { excerptOf } from './create-ticket';
import { rowOf, saveRow } from './save-row';
import { indexItems, reindexTicket } from './search-entries';
import { addTagRows } from './tag-rows';
import { presentItem } from './timeline';
import { appendItems, descriptionPosition, itemRow, type Entry } from './timeline-entries';

export type PastItem = Entry & { delivery?: Delivery | null; withdrawnAt?: string | null };

type Essential =
  | 'type'
  | 'subject'
  | 'status'
  | 'priority'
  | 'assigneeUid'
  | 'channel'
  | 'createdAt'
  | 'updatedAt'
  | 'resolvedAt';

/**
 * A ticket whose life has already happened. All HTML is sanitized. Its first item is the request, if a
 * customer wrote it and it does not say otherwise. An `id` must be free; a `number` is kept if it is.
 */
export interface PastTicket
  extends
    Pick<Ticket, Essential>,
    Partial<Omit<Ticket, Essential | 'workspaceId' | 'contactId' | 'contact'>> {
  contact: Ticket['contact'] & { id: string };
  items: PastItem[];
}

/** Stores history as it is. No rule is applied and no feature reacts, so nobody is mailed or alerted. */
export async function restoreTickets(write: Write, past: PastTicket[]): Promise<StoredTicket[]> {
  if (past.length === 0) return [];
  const numbers = await numbersFor(write, past);
  const tickets = past.map((ticket, index) => completed(write, ticket, numbers[index] ?? 0));
  await insertRows(
    write,
    'tickets',
    tickets.map((ticket) => rowOf(ticket, ticket.activity)),
  );
  const keys = await keysOf(write, tickets);
  const stored = tickets.map((ticket) => ({ key: keys.get(ticket.id) ?? 0, ...ticket }));
  await addTagRows(write, stored);

  const timelines = stored.map((ticket, index) => ({
    ticket,
    rows: (past[index]?.items ?? []).map((item, at) => ({
      ...itemRow(write, ticket.id, descriptionPosition + (at === 0 && isRequest(item) ? 0 : at + 1), item),
      delivery: item.delivery ? JSON.stringify(item.delivery) : null,
      withdrawnAt: item.withdrawnAt ?? null,
    })),
  }));
  await insertRows(
    write,
    'timeline_items',
    timelines.flatMap(({ rows }) => rows),
  );
  const counts = new Map<Status, number>();
  for (const { ticket, rows } of timelines) {
    await reindexTicket(write, null, ticket);
    await indexItems(write, ticket, rows.filter(({ withdrawnAt }) => !withdrawnAt).map(presentItem));
    const counter = counterOf(ticket);
    if (counter) counts.set(counter, (counts.get(counter) ?? 0) + 1);
  }
  for (const [counter, amount] of counts) await addToCounter(write, counter, amount);
  write.announce({ topic: 'tickets' });
  return stored;
}

/** Brings more of its history to a ticket, just as quietly. The version stays, as it counts the team's own edits. */
export async function reviseTicket(
  write: Write,
  before: StoredTicket,
  changes: Partial<Omit<Ticket, 'id' | 'number' | 'workspaceId' | 'version' | 'waitingSince'>>,
  items: Entry[] = [],
): Promise<StoredTicket> {
  const added = await appendItems(write, before.id, items);
  const changed = { ...before, ...changes };
  const updatedAt = [before, changed]
    .map((it) => it.updatedAt)
    .concat(added.map((it) => it.createdAt))
    .sort()
    .at(-1);
  const ticket = await saveRow(write, before, {
    ...changed,
    updatedAt: updatedAt ?? before.updatedAt,
    waitingSince: waitingAfter(before.waitingSince, added, changed.status),
  });
  await moveCount(write, before, ticket);
  await reindexTicket(write, before, ticket);
  await indexItems(write, ticket, added);
  write.announce({ topic: 'tickets', id: ticket.id });
  return ticket;
}

/** Makes new tickets count on from `highest` at least. Returns the last number that had been given out. */
export async function reserveNumbers(write: Write, highest: number): Promise<number> {
  const last = await addToCounter(write, 'number', 0);
  if (highest > last) await addToCounter(write, 'number', highest - last);
  return last;
}

async function numbersFor(write: Write, past: PastTicket[]): Promise<number[]> {
  const wanted = past.flatMap(({ number }) => number ?? []);
  const free = new Set(wanted);
  if (wanted.length > 0) {
    await reserveNumbers(write, Math.max(...wanted));
    const taken = await write.db
      .selectFrom('tickets')
      .select('number')
      .where('workspaceId', '=', write.workspaceId)
      .where('number', 'in', listOf(write.dialect, wanted))
      .execute();
    for (const { number } of taken) free.delete(number);
  }
  const lacking = past.length - free.size;
  let last = (await addToCounter(write, 'number', lacking)) - lacking;
  return past.map(({ number }) => (number !== undefined && free.delete(number) ? number : ++last));
}

function completed(write: Write, past: PastTicket, number: number): Ticket & { activity: number } {
  const {
    type,
    subject,
    status,
    priority,
    assigneeUid,
    channel,
    createdAt,
    updatedAt,
    resolvedAt,
    contact,
    items,
  } = past;
  const [first] = items;
  const steps = items.flatMap((item) =>
    item.withdrawnAt ? [] : { kind: item.kind, event: item.event, createdAt: item.createdAt ?? write.now },
  );
  return {
    number,
    type,
    subject,
    status,
    priority,
    assigneeUid,
    channel,
    createdAt,
    updatedAt,
    resolvedAt,
    id: past.id ?? newId(),
    workspaceId: write.workspaceId,
    activity: Date.parse(updatedAt) * 1000,
    description: past.description ?? (first && isRequest(first) ? excerptOf(first.bodyHtml) : ''),
    contactId: contact.id,
    contact: { name: contact.name, email: contact.email, phone: contact.phone },
    dueAt: past.dueAt ?? null,
    dueSetByHand: past.dueSetByHand ?? Boolean(past.dueAt),
    resolutionNote: past.resolutionNote ?? null,
    version: past.version ?? 1,
    followsTicketId: past.followsTicketId ?? null,
    sample: past.sample ?? false,
    tags: tagSet(past.tags ?? []),
    waitingSince: past.waitingSince === undefined ? waitingAfter(null, steps, status) : past.waitingSince,
    folder: past.folder ?? 'inbox',
    snoozedUntil: past.snoozedUntil ?? null,
    mergedIntoId: past.mergedIntoId ?? null,
  };
}

// The customer sees the description, so a note must never become it.
function isRequest({ kind, isDescription }: PastItem): boolean {
  return kind === 'customer_message' && isDescription !== false;
}

async function keysOf({ db, dialect }: Write, tickets: Ticket[]): Promise<Map<string, number>> {
  const ids = listOf(
    dialect,
    tickets.map(({ id }) => id),
  );
  const rows = await db.selectFrom('tickets').select(['id', 'key']).where('id', 'in', ids).execute();
  return new Map(rows.map(({ id, key }) => [id, key]));
}
