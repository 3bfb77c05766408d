import { pageLimits } from '@desk/core/model/page';
import type { Ticket } from '@desk/core/model/ticket';
import type { TimelineItem } from '@desk/core/model/timeline';
import { waitingAfter } from '@desk/core/rules/waiting';
import type { Write } from '../../desk/desk';
import { readTimeline, saveWaiting, type StoredTicket } from '../tickets';

/** A reply that never came answered nothing, so the ticket gets its place back unless a later reply did. */
export async function resumeWait(write: Write, ticket: StoredTicket, reply: TimelineItem): Promise<void> {
  const { before, after } = await itemsAround(write, ticket, reply);
  const laterReplies = after.filter(({ kind }) => kind === 'agent_reply');
  if (!waitingAfter(reply.createdAt, laterReplies, 'open')) return;
  await saveWaiting(write, ticket, waitingAfter(null, before, 'open') ?? reply.createdAt);
}

/** Sent again, it answers what the customer had written by then. */
export async function endWait(write: Write, ticket: StoredTicket, reply: TimelineItem): Promise<void> {
  if (!ticket.waitingSince) return;
  const { after } = await itemsAround(write, ticket, reply);
  await saveWaiting(write, ticket, waitingAfter(null, after, ticket.status));
}

// After a merge the reply is on another timeline, so its time places it.
async function itemsAround(
  write: Write,
  ticket: Ticket,
  reply: TimelineItem,
): Promise<Record<'before' | 'after', TimelineItem[]>> {
  const { items } = await readTimeline(write, ticket, { limit: pageLimits.most });
  const at = items.findLastIndex(({ id, createdAt }) =>
    reply.ticketId === ticket.id ? id === reply.id : createdAt <= reply.createdAt,
  );
  return { before: items.slice(0, at + 1).filter(({ id }) => id !== reply.id), after: items.slice(at + 1) };
}
