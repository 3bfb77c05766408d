import { emailKey } from '@desk/core/model/fields';
import { mailLimits, type CcChange, type Recipients } from '@desk/core/model/mail';
import { invalidField } from '@desk/core/model/refusal';
import type { Ticket } from '@desk/core/model/ticket';
import { requireNotClosed } from '@desk/core/rules/ticket-status';
import { findRow, insertRow } from '../../db/rows';
import type { Read, Write } from '../../desk/desk';
import { addEvent } from '../tickets';
import { anchorOf, taggedAddress, ticketToken } from './marks';
import { canSendMail, isOwnAddress, isSampleAddress, type Sender } from './sender';

interface Conversation {
  cc: string[];
  /** Addresses that an agent took off. A later reply-to-all does not bring them back. */
  dropped: string[];
  /** The references of the last mail received, ending in its own id. */
  messageIds: string[];
}

export interface Joining {
  /** Whom the mail was also addressed to. */
  others: string[];
  messageIds: string[];
}

export interface Thread {
  replyTo: string;
  inReplyTo: string | undefined;
  references: string[];
}

const idsKept = 20;

export async function readRecipients(read: Read, ticket: Ticket): Promise<Recipients> {
  const [to = '', ...cc] = await participantsOf(read, ticket);
  return { to, cc, mailed: ticket.sample ? 'sample' : (await canSendMail(read)) ? 'yes' : 'not_set_up' };
}

/** The contact, then those in CC. */
export async function participantsOf(read: Read, ticket: Ticket): Promise<string[]> {
  return distinct([ticket.contact.email, ...(await readConversation(read, ticket)).cc]);
}

export async function changeCc(write: Write, ticket: Ticket, { add, remove }: CcChange): Promise<Recipients> {
  requireNotClosed(ticket);
  const isOwn = await isOwnAddress(write);
  for (const address of add) {
    if (isOwn(address)) throw invalidField('add', `${address} is the desk's own address`);
    if (await isSampleAddress(write, address)) throw invalidField('add', `${address} is sample data`);
  }
  const before = await readConversation(write, ticket);
  const cc = without(distinct([...before.cc, ...add]), [...remove, ticket.contact.email]);
  if (cc.length > mailLimits.cc) throw invalidField('add', `CC can have at most ${mailLimits.cc} addresses`);
  const [added, removed] = [without(cc, before.cc), without(before.cc, [...cc, ticket.contact.email])];
  await saveConversation(write, ticket, {
    ...before,
    cc,
    dropped: without([...before.dropped, ...removed], cc),
  });
  if (added.length > 0) await addEvent(write, ticket.id, 'cc', `added ${added.join(', ')} to CC`);
  if (removed.length > 0) await addEvent(write, ticket.id, 'cc', `removed ${removed.join(', ')} from CC`);
  return readRecipients(write, ticket);
}

/** A participant's mail brings in those whom they copied, and is what the next reply answers. */
export async function joinConversation(write: Write, ticket: Ticket, mail: Joining): Promise<void> {
  const before = await readConversation(write, ticket);
  const ids = mail.messageIds.length > 0 ? mail.messageIds : before.messageIds;
  await saveConversation(write, ticket, {
    ...before,
    cc: without(distinct([...before.cc, ...mail.others]), [ticket.contact.email, ...before.dropped]).slice(
      0,
      mailLimits.cc,
    ),
    // Mail programs group by the first id, and find the parent by the last.
    messageIds: ids.filter((_id, index) => index === 0 || index > ids.length - idsKept),
  });
}

/** The headers that put our next mail into the customer's thread, and bring the answer back to the ticket. */
export async function threadOf(read: Read, ticket: Ticket, sender: Sender): Promise<Thread> {
  const { messageIds } = await readConversation(read, ticket);
  const token = ticketToken(read, ticket);
  const anchor = anchorOf(read, ticket, sender);
  const cited = messageIds.map((id) => `<${id}>`).filter((id) => id !== anchor);
  return {
    replyTo: taggedAddress(sender, token),
    inReplyTo: cited.at(-1),
    references: [anchor, ...cited],
  };
}

export function answerSubject({ subject }: Ticket): string {
  return /^re:/i.test(subject) ? subject : `Re: ${subject}`;
}

export function without(addresses: string[], unwanted: string[]): string[] {
  const keys = new Set(unwanted.map(emailKey));
  return addresses.filter((address) => !keys.has(emailKey(address)));
}

function distinct(addresses: string[]): string[] {
  const seen = new Set<string>();
  return addresses.filter((address) => !seen.has(emailKey(address)) && seen.add(emailKey(address)));
}

async function readConversation(read: Read, ticket: Ticket): Promise<Conversation> {
  const row = await findRow(read, 'conversations', { ticketId: ticket.id });
  const list = (json: string = '[]'): string[] => JSON.parse(json) as string[];
  return { cc: list(row?.cc), dropped: list(row?.dropped), messageIds: list(row?.messageIds) };
}

async function saveConversation(
  write: Write,
  ticket: Ticket,
  { cc, dropped, messageIds }: Conversation,
): Promise<void> {
  const row = {
    ticketId: ticket.id,
    cc: JSON.stringify(cc),
    dropped: JSON.stringify(dropped),
    messageIds: JSON.stringify(messageIds),
  };
  await insertRow(write, 'conversations', row, { replacing: ['ticketId'] });
}
