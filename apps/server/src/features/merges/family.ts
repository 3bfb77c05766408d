import type { Channel, Ticket } from '@desk/core/model/ticket';
import { mergeEvents } from '@desk/core/rules/ticket-merge';
import type { Read, Write } from '../../desk/desk';
import {
  addCustomerMessage,
  findTicket,
  presentTicket,
  reindexingTimeline,
  ticketsOf,
  type CustomerMessage,
  type StoredTicket,
} from '../tickets';

/** The ticket on which the team works: the one that it was merged into, or else itself. */
export async function survivorOf(read: Read, ticket: StoredTicket): Promise<StoredTicket> {
  return (ticket.mergedIntoId ? await findTicket(read, ticket.mergedIntoId) : undefined) ?? ticket;
}

/** The survivor, then every ticket that was merged into it. */
export async function familyOf(read: Read, ticket: StoredTicket): Promise<StoredTicket[]> {
  const survivor = await survivorOf(read, ticket);
  return [survivor, ...(await mergedInto(read, survivor))];
}

export async function mergedInto(read: Read, { id }: Pick<Ticket, 'id'>): Promise<StoredTicket[]> {
  // Only a ticket of the same workspace can name it. Told that again, SQLite would read them all.
  const rows = await ticketsOf(read).clearWhere().where('mergedIntoId', '=', id).execute();
  return rows.map(presentTicket);
}

/** For a change to which words find these tickets. */
export function reindexingAll(
  write: Write,
  [first, ...rest]: StoredTicket[],
  change: () => Promise<void>,
): Promise<void> {
  return first ? reindexingTimeline(write, first, () => reindexingAll(write, rest, change)) : change();
}

/**
 * Adds what a customer sent to a ticket, and returns the ticket that got it. A merged ticket passes it on
 * to the survivor, marked so that it stays out of the conversation with the survivor's own customer.
 */
export async function deliverToTicket(
  write: Write,
  ticket: StoredTicket,
  message: CustomerMessage,
  channel: Channel,
): Promise<StoredTicket> {
  if (ticket.folder !== 'merged') return addCustomerMessage(write, ticket, message, channel);
  const survivor = await survivorOf(write, ticket);
  // The new ticket that an answer to a closed one starts must be for this ticket's contact.
  if (survivor.status === 'closed')
    return addCustomerMessage(write, { ...ticket, status: 'closed' }, message, channel);
  const event = {
    type: mergeEvents.redirected,
    from: ticket.id,
    to: ticket.contactId,
    number: ticket.number,
  };
  return addCustomerMessage(write, survivor, { ...message, event }, channel);
}
