import { sql } from 'kysely';
import { emailKey } from '@desk/core/model/fields';
import type { Ticket } from '@desk/core/model/ticket';
import type { Read, Write } from '../../desk/desk';
import { participantsOf, ticketCitedIn } from '../outgoing-mail';
import { loadTicket, type StoredTicket } from '../tickets';
import type { MailFacts } from './reading/parse-mail';

export type Threaded = Pick<MailFacts, 'messageId' | 'references' | 'to' | 'cc' | 'deliveredTo'> & {
  sender: string;
};

interface Link {
  messageId: string;
  citedBy: string;
  ticketId: string;
}

const held = '';
const mostLinks = 20;

/** By our token, or by Message-IDs in whatever order the mails arrive. Never by subject or number. */
export async function findThread(read: Read, mail: Threaded): Promise<StoredTicket | undefined> {
  const addresses = [...mail.to, ...mail.cc, ...mail.deliveredTo];
  const ticket =
    (await ticketCitedIn(read, [...addresses, ...mail.references.toReversed()])) ??
    (await byParent(read, mail)) ??
    (await byEarlierAnswer(read, mail)) ??
    (await bySibling(read, mail));
  return ticket && latestOf(read, ticket);
}

export async function rememberThread(write: Write, ticket: Ticket, mail: Threaded): Promise<void> {
  const known = await linksTo(write, mail.references, [held], mail.references.length + mostLinks);
  const awaited = mail.references.filter((id) => !known.some(({ messageId }) => messageId === id));
  const own = [mail.messageId, ticket.followsTicketId && followerId(ticket.followsTicketId)].flatMap(
    (id) => id || [],
  );
  const links = [
    ...own.map((messageId) => ({ messageId, citedBy: held })),
    ...awaited.map((messageId) => ({ messageId, citedBy: emailKey(mail.sender) })),
  ];
  if (links.length === 0) return;
  await write.db
    .insertInto('mail_threads')
    .values(links.map((link) => ({ ...link, workspaceId: write.workspaceId, ticketId: ticket.id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function isParticipant(read: Read, ticket: Ticket, address: string): Promise<boolean> {
  return (await participantsOf(read, ticket)).some((known) => emailKey(known) === emailKey(address));
}

// Some programs give every mail the same id. Among several tickets, only the sender's own can be meant.
async function byParent(read: Read, { references, sender }: Threaded): Promise<StoredTicket | undefined> {
  for (const id of references.toReversed()) {
    const links = await linksTo(read, [id], [held]);
    const ticket =
      links.length === 1 ? await ticketOf(read, links[0]) : await sendersOwn(read, links, sender);
    if (ticket) return ticket;
  }
  return undefined;
}

// The answer came before the mail that it answers. Once an id is held, a second mail with it is a stranger.
async function byEarlierAnswer(
  read: Read,
  { messageId, sender }: Threaded,
): Promise<StoredTicket | undefined> {
  const links = await linksTo(read, messageId ? [messageId] : []);
  if (links.some(({ citedBy }) => citedBy === held)) return undefined;
  return (await sendersOwn(read, links, sender)) ?? ticketOf(read, links[0]);
}

// Two answers to a mail that we never saw. Strangers who answer one newsletter must not share a ticket.
async function bySibling(
  read: Read,
  { references, sender, to, cc }: Threaded,
): Promise<StoredTicket | undefined> {
  const [link] = await linksTo(read, references, [sender, ...to, ...cc].map(emailKey));
  return (await ticketOf(read, link)) ?? sendersOwn(read, await linksTo(read, references), sender);
}

// An answer to a closed ticket starts a new one, and later answers belong on that.
async function latestOf(read: Read, ticket: StoredTicket): Promise<StoredTicket> {
  const hasEnded = ticket.status === 'closed' || ticket.folder === 'merged';
  const [link] = hasEnded ? await linksTo(read, [followerId(ticket.id)]) : [];
  return link ? latestOf(read, await loadTicket(read, link.ticketId)) : ticket;
}

// No Message-ID has a space in it.
function followerId(ticketId: string): string {
  return `follows ${ticketId}`;
}

async function sendersOwn(read: Read, links: Link[], sender: string): Promise<StoredTicket | undefined> {
  for (const ticketId of new Set(links.map((link) => link.ticketId))) {
    const ticket = await loadTicket(read, ticketId);
    if (await isParticipant(read, ticket, sender)) return ticket;
  }
  return undefined;
}

async function ticketOf(read: Read, link: Link | undefined): Promise<StoredTicket | undefined> {
  return link && loadTicket(read, link.ticketId);
}

async function linksTo(
  read: Read,
  ids: string[],
  citedBy?: string[],
  most: number = mostLinks,
): Promise<Link[]> {
  if (ids.length === 0) return [];
  return read.db
    .selectFrom('mail_threads')
    .select(['messageId', 'citedBy', 'ticketId'])
    .where('workspaceId', '=', read.workspaceId)
    .where('messageId', 'in', ids)
    .$if(citedBy !== undefined, (query) => query.where('citedBy', 'in', citedBy ?? []))
    .orderBy('messageId')
    .orderBy('citedBy')
    .limit(sql.lit(most))
    .execute();
}
