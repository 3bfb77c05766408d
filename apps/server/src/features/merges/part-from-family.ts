import type { Happenings } from '@desk/core/model/happening';
import type { TimelineItem } from '@desk/core/model/timeline';
import { mergeEvents, sentTo } from '@desk/core/rules/ticket-merge';
import { record, unchanged } from '@desk/core/rules/ticket-status';
import type { Write } from '../../desk/desk';
import { letGoOfFiles } from '../attachments';
import { findItem, loadTicket, saveOutcome, type StoredTicket } from '../tickets';
import { familyOf, reindexingAll } from './family';

/** Erasing one of two merged contacts takes all of that one's messages, and none of the other's. */
export async function partFromFamily(write: Write, deleting: Happenings['ticketDeleting']): Promise<void> {
  const ticket = await loadTicket(write, deleting.ticket.id);
  const family = await familyOf(write, ticket);
  if (family.length === 1) return;
  const isSurvivor = ticket.folder !== 'merged';
  await reindexingAll(write, family, async () => {
    for (const holder of family) {
      for (const item of await redirectedTo(write, holder)) {
        const home = family.find(({ id }) => id === sentTo(item));
        if (home && (isSurvivor || [holder.id, home.id].includes(ticket.id)))
          await sendHome(write, item, home);
      }
    }
    if (isSurvivor) await releaseAll(write, ticket, family.slice(1));
  });
  await letGoOfFiles(write, { ticket });
}

async function redirectedTo(write: Write, holder: StoredTicket): Promise<TimelineItem[]> {
  const rows = await write.db
    .selectFrom('timeline_items')
    .select('id')
    .where('ticketId', '=', holder.id)
    .where('kind', '=', 'customer_message')
    .where('event', 'is not', null)
    .orderBy('position')
    .execute();
  const items: TimelineItem[] = [];
  for (const { id } of rows) {
    const item = await findItem(write, holder, id);
    if (item) items.push(item);
  }
  return items;
}

async function sendHome(write: Write, item: TimelineItem, home: StoredTicket): Promise<void> {
  const { db } = write;
  const there = { ticketId: home.id };
  const position = db
    .selectFrom('timeline_items')
    .select((eb) => eb(eb.fn.max('position'), '+', 1).as('next'))
    .where('ticketId', '=', home.id);
  await db
    .updateTable('timeline_items')
    .set({ ...there, position, event: null })
    .where('id', '=', item.id)
    .execute();
  await db
    .updateTable('attachments')
    .set(there)
    .where('ticketId', '=', item.ticketId)
    .where('itemId', '=', item.id)
    .execute();
  await db
    .updateTable('received_mails')
    .set(there)
    .where('id', '=', item.envelope?.mailId ?? '')
    .execute();
  for (const id of [item.ticketId, home.id]) write.announce({ topic: 'tickets', id });
}

async function releaseAll(write: Write, survivor: StoredTicket, merged: StoredTicket[]): Promise<void> {
  const event = { type: mergeEvents.undone, number: survivor.number };
  // The contact's other tickets, like other samples, are about to go too.
  for (const ticket of merged.filter(({ contactId, sample }) => contactId !== survivor.contactId && !sample))
    await saveOutcome(
      write,
      ticket,
      record(unchanged(ticket), { folder: 'inbox', mergedIntoId: null }, event),
    );
  await write.db
    .updateTable('tickets')
    .set({ mergedIntoId: null })
    .where('mergedIntoId', '=', survivor.id)
    .execute();
}
