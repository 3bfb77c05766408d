import { customerActor } from '@desk/core/model/actor';
import type { CustomerRequest } from '@desk/core/model/portal';
import { textToHtml } from '@desk/core/rules/rich-text';
import { findRow } from '../../db/rows';
import type { Write } from '../../desk/desk';
import type { AttachmentFile } from '../../files/store-attachment';
import { sanitizeMailHtml } from '../../html/sanitize-mail';
import { attachFiles } from '../attachments';
import { createContact, findContactByEmail } from '../contacts';
import { deliverToTicket } from '../merges';
import { acknowledge } from '../outgoing-mail';
import { privateLink } from '../private-links';
import { addEvent, createTicketFromMessage, findTicket, loadTicket, type StoredTicket } from '../tickets';

export interface Sent {
  id: string;
  message: string;
  files: AttachmentFile[];
}

/** Anyone can type any address, so a known contact stays as it is and the name typed goes only on the message. */
export async function takeRequest(write: Write, request: CustomerRequest & Sent): Promise<StoredTicket> {
  const { id, name, email, subject, message, files } = request;
  const repeated = await ticketHolding(write, id);
  if (repeated) return repeated;
  const contact = (await findContactByEmail(write, email)) ?? (await createContact(write, { name, email }));
  const author = { id: contact.id, name };
  const asCustomer = { ...write, actor: customerActor(author) };
  const ticket = await createTicketFromMessage(
    asCustomer,
    { subject, contactId: contact.id, channel: 'form' },
    { id, author, bodyHtml: htmlOf(message) },
  );
  await attachFiles(asCustomer, { id, ticketId: ticket.id }, files);
  await addEvent(
    asCustomer,
    ticket.id,
    'form',
    `used the request form, which does not prove that ${email} is theirs`,
  );
  await acknowledge(write, ticket, { evenIfOff: (await privateLink(write, ticket)) !== undefined });
  return ticket;
}

/** Returns the ticket whose link the customer is given: a new one when this one is closed, and never a survivor. */
export async function takeAnswer(
  write: Write,
  ticketId: string,
  { id, message, files }: Sent,
): Promise<StoredTicket> {
  const ticket = await loadTicket(write, ticketId);
  let holder = await ticketHolding(write, id);
  if (!holder) {
    holder = await deliverToTicket(write, ticket, { id, bodyHtml: htmlOf(message) }, 'form');
    await attachFiles(write, { id, ticketId: holder.id }, files);
  }
  return holder.followsTicketId === ticketId ? holder : ticket;
}

async function ticketHolding(write: Write, itemId: string): Promise<StoredTicket | undefined> {
  const item = await findRow(write, 'timeline_items', { id: itemId });
  return item && findTicket(write, item.ticketId);
}

function htmlOf(text: string): string {
  return sanitizeMailHtml(textToHtml(text)).html;
}
