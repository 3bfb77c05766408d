import { pageLimits } from '@desk/core/model/page';
import { portalLimits } from '@desk/core/model/portal';
import { found } from '@desk/core/model/refusal';
import type { Ticket } from '@desk/core/model/ticket';
import { later } from '@desk/core/model/time';
import { timelineLimits, type TimelineItem } from '@desk/core/model/timeline';
import { visibleToReaderOf, type CustomerVisibleItem } from '@desk/core/rules/customer-view';
import { inOrderOfTime, readableWith } from '@desk/core/rules/ticket-merge';
import type { Read } from '../../desk/desk';
import { filesOf, type StoredAttachment } from '../attachments';
import { familyOf } from '../merges';
import { findItem, readTimeline, type StoredTicket } from '../tickets';

/** All that a customer's page is told about a ticket, so that no page can show more. */
export interface Conversation extends Pick<Ticket, 'number' | 'subject' | 'status' | 'contactId'> {
  /** Oldest first. */
  messages: CustomerVisibleItem[];
  hasEarlier: boolean;
  /** The team works on it under another ticket, which is not this visitor's to see. */
  isMerged: boolean;
}

export async function conversationOf(
  read: Read,
  ticket: StoredTicket,
  whole: boolean = false,
): Promise<Conversation> {
  const most = whole ? Infinity : portalLimits.messagesShown;
  const family = await familyOf(read, ticket);
  const readable = readableWith(ticket, family);
  const histories: CustomerVisibleItem[][] = [];
  for (const holder of family) histories.push(await shownOf(read, holder, readable, most));
  const messages = inOrderOfTime(histories);
  const { number, subject, contactId } = ticket;
  const isMerged = ticket.folder === 'merged';
  const { status } = family[0] ?? ticket;
  return {
    number,
    subject,
    contactId,
    isMerged,
    // It would be waiting for someone else.
    status: isMerged && status === 'pending' ? 'open' : status,
    messages: messages.slice(-most),
    hasEarlier: messages.length > most,
  };
}

/** The ticket whose page a link leads to: the survivor of a merge, if that is the visitor's to read. */
export async function pageTicketOf(read: Read, ticket: StoredTicket): Promise<StoredTicket> {
  if (ticket.folder !== 'merged') return ticket;
  const [survivor = ticket] = await familyOf(read, ticket);
  const isSameReader =
    readableWith(ticket, [survivor]).length > 0 && readableWith(survivor, [ticket]).length > 0;
  return isSameReader ? survivor : ticket;
}

export async function customerFile(
  read: Read,
  ticket: StoredTicket,
  itemId: string,
  fileId: string,
): Promise<StoredAttachment> {
  const family = await familyOf(read, ticket);
  const items = await Promise.all(family.map((holder) => findItem(read, holder, itemId)));
  const item = items.find((it) => it !== undefined);
  const shown = found(item && isShown(read, readableWith(ticket, family), item) ? item : undefined);
  // Only this one, since a restore may have had to do without another.
  const attachments = shown.attachments.filter(({ id }) => id === fileId);
  return found((await filesOf(read, { ...shown, attachments }))[0]);
}

async function shownOf(
  read: Read,
  holder: Ticket,
  readable: string[],
  most: number,
): Promise<CustomerVisibleItem[]> {
  const messages: CustomerVisibleItem[] = [];
  // The timeline's cursor counts notes as well, so it never leaves the server.
  let cursor: string | undefined;
  do {
    const page = await readTimeline(read, holder, { cursor, limit: pageLimits.most });
    messages.unshift(...page.items.filter((item) => isShown(read, readable, item)));
    cursor = page.nextCursor ?? undefined;
  } while (cursor && messages.length <= most);
  return messages;
}

// A reply that its author can still take back has not been sent.
function isShown({ now }: Read, readable: string[], item: TimelineItem): item is CustomerVisibleItem {
  const canBeUndone = item.kind === 'agent_reply' && now < later(item.createdAt, timelineLimits.undoMs);
  return visibleToReaderOf(readable, item) && !canBeUndone;
}
