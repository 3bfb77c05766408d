import { found, invalidField, Refusal } from '@desk/core/model/refusal';
import type { Channel, Ticket } from '@desk/core/model/ticket';
import { timelineRefusals, type NewMessage, type TimelineItem } from '@desk/core/model/timeline';
import { holdingEvents } from '@desk/core/rules/holding';
import { plainText } from '@desk/core/rules/rich-text';
import {
  afterCustomerMessage,
  afterReply,
  requireNotClosed,
  unchanged,
} from '@desk/core/rules/ticket-status';
import { findRow } from '../../db/rows';
import type { Write } from '../../desk/desk';
import { isThrottled } from '../../desk/throttle';
import { sanitizeRichText } from '../../html/sanitize';
import { loadTicket, type StoredTicket } from './access';
import { createTicketFromMessage, type CustomerMessage } from './create-ticket';
import { saveOutcome, storeOutcome } from './save-outcome';
import { findItem, presentItem, writtenSince } from './timeline';
import { overtaken } from './withdraw-reply';

export type { CustomerMessage };

/** An agent's reply or note. However often an id arrives, it is stored once. */
export async function addMessage(write: Write, ticketId: string, request: NewMessage): Promise<TimelineItem> {
  const { id, kind, attachmentIds = [] } = request;
  const ticket = await loadTicket(write, ticketId);
  const stored = await storedBefore(write, ticket, id);
  if (stored) return stored;
  requireNotClosed(ticket);
  const bodyHtml = sanitizeRichText(request.bodyHtml);
  if (!plainText(bodyHtml) && attachmentIds.length === 0)
    throw invalidField('bodyHtml', 'Message is required');
  if (kind === 'agent_reply') await requireNotCrossed(write, ticket, request);
  const outcome =
    kind === 'agent_reply' ? afterReply(ticket, { by: write.actor, at: write.now }) : unchanged(ticket);
  await storeOutcome(write, ticket, outcome, { message: { id, kind, bodyHtml }, attachmentIds });
  return found(await findItem(write, ticket, id));
}

/** Returns the ticket that got the message: an answer to a closed one starts a new ticket, linked to it. */
export function addCustomerMessage(
  write: Write,
  ticket: StoredTicket,
  message: CustomerMessage,
  channel: Channel,
): Promise<StoredTicket> {
  if (ticket.status !== 'closed') {
    return saveOutcome(write, ticket, afterCustomerMessage(ticket), {
      message: { ...message, kind: 'customer_message' },
    });
  }
  const { type, subject, contactId } = ticket;
  return createTicketFromMessage(
    write,
    { type, subject, contactId, channel, followsTicketId: ticket.id },
    message,
  );
}

async function storedBefore(write: Write, ticket: Ticket, id: string): Promise<TimelineItem | undefined> {
  const row = await findRow(write, 'timeline_items', { id });
  if (row && row.ticketId !== ticket.id) throw new Refusal(timelineRefusals.idTaken);
  const withdrawn = row ? row.withdrawnAt !== null : await isThrottled(write, overtaken(ticket.id, id));
  if (withdrawn) throw new Refusal(timelineRefusals.withdrawn);
  return row && presentItem(row);
}

async function requireNotCrossed(
  write: Write,
  ticket: Ticket,
  { lastSeenItemId }: NewMessage,
): Promise<void> {
  if (lastSeenItemId === undefined) return;
  const crossed = await writtenSince(write, ticket, {
    lastSeenItemId,
    readerId: write.actor.id,
    kinds: ['customer_message', 'agent_reply', 'internal_note'],
    events: holdingEvents,
  });
  if (crossed) throw new Refusal(timelineRefusals.held);
}
