import { domainToASCII } from 'node:url';
import type { Ticket } from '@desk/core/model/ticket';
import { isSameSecret } from '../../config/secrets';
import type { Read } from '../../desk/desk';
import { findTicketByNumber, type StoredTicket } from '../tickets';
import { domainOf, type Sender } from './sender';

// The marks that our mail carries, by which an answer, a bounce or the mail itself is known when it comes back.
// They are in lower case, since mail systems change the case of addresses.

const tokenPattern = /\bt(\d{1,9})-([0-9a-f]{20})\b/g;
const replyIdPattern = /\b([0-9a-f-]{36})\.(t\d{1,9}-[0-9a-f]{20})@/;
const longestLocalPart = 64;
const mostTokensTried = 10;

type Numbered = Pick<Ticket, 'id' | 'number'>;

export function ticketToken(read: Read, ticket: Numbered): string {
  return `t${ticket.number}-${signature(read, ticket.id)}`;
}

export function ownMailMark(read: Read): string {
  return signature(read, 'own mail');
}

export function isOwnMail(read: Read, mark: string | undefined): boolean {
  return mark === ownMailMark(read);
}

export function messageId({ address }: Sender, ...parts: string[]): string {
  return `<${parts.join('.')}@${domainToASCII(domainOf(address))}>`;
}

/** The Message-ID that every mail of ours on the ticket cites first. */
export function anchorOf(read: Read, ticket: Numbered, sender: Sender): string {
  return messageId(sender, ticketToken(read, ticket));
}

export function taggedAddress({ answersTo: { address, tagged } }: Sender, tag: string): string {
  const withTag = address.replace('@', `+${tag}@`);
  return tagged && withTag.indexOf('@') <= longestLocalPart ? withTag : address;
}

/** The ticket of the first true token in these addresses or Message-IDs. */
export async function ticketCitedIn(read: Read, texts: string[]): Promise<StoredTicket | undefined> {
  const tokens = new Set(texts.join(' ').toLowerCase().match(tokenPattern));
  for (const token of [...tokens].slice(0, mostTokensTried)) {
    const number = Number.parseInt(token.slice(1), 10);
    const ticket = await findTicketByNumber(read, number);
    if (ticket && isSameSecret(token, ticketToken(read, ticket))) return ticket;
  }
  return undefined;
}

/** The reply of ours that one of these Message-IDs names. */
export async function replyCitedIn(
  read: Read,
  messageIds: string[],
): Promise<{ ticket: StoredTicket; itemId: string } | undefined> {
  const [, itemId, token] = replyIdPattern.exec(messageIds.join(' ').toLowerCase()) ?? [];
  const ticket = token && (await ticketCitedIn(read, [token]));
  return ticket && itemId ? { ticket, itemId } : undefined;
}

function signature({ keys, workspaceId }: Read, subject: string): string {
  return Buffer.from(keys.sign('mail marks', `${workspaceId}/${subject}`), 'base64url').toString(
    'hex',
    0,
    10,
  );
}
