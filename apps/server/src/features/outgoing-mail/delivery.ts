import { storable } from '@desk/core/model/fields';
import type { Delivery, TimelineItem } from '@desk/core/model/timeline';
import { afterCustomerMessage } from '@desk/core/rules/ticket-status';
import type { Write } from '../../desk/desk';
import { raiseAlert } from '../alerts';
import { survivorOf } from '../merges';
import { amendItem, loadTicket, saveOutcome } from '../tickets';
import { without } from './conversation';
import { findQueued, scheduleNext } from './reply-queue';
import { resumeWait } from './wait-for-reply';

export interface Failure {
  state: Extract<Delivery['state'], 'failed' | 'bounced' | 'unknown'>;
  reason: string;
  /** The addresses that did get it, and are left out if it is sent again. */
  reached: string[];
}

const longestReason = 500;

/** A report may name a forwarding address that we never wrote to. Then nobody is known to have the reply. */
export async function bounceReply(
  write: Write,
  reply: TimelineItem,
  failed: string[],
  reason: string,
): Promise<void> {
  const queued = await findQueued(write, reply.id);
  const addressees = addresseesOf(reply);
  const hadIt = queued ? (JSON.parse(queued.reached) as string[]) : addressees;
  const namesOurs = without(addressees, failed).length < addressees.length;
  await failReply(write, reply, {
    state: 'bounced',
    reason,
    reached: namesOurs ? without(hadIt, failed) : [],
  });
}

/** The customer is still waiting, so the ticket opens again and the reply's author is told. */
export async function failReply(
  write: Write,
  reply: TimelineItem,
  { state, reason, reached }: Failure,
): Promise<void> {
  const stopped = { state: 'stopped', reached: JSON.stringify(reached) } as const;
  await write.db
    .insertInto('outgoing_replies')
    .values({
      ...stopped,
      itemId: reply.id,
      ticketId: reply.ticketId,
      workspaceId: write.workspaceId,
      notBefore: write.now,
    })
    .onConflict((conflict) => conflict.column('itemId').doUpdateSet(stopped))
    .execute();
  await scheduleNext(write, reply.ticketId);
  await setDelivery(write, reply, state, reason);

  const before = await survivorOf(write, await loadTicket(write, reply.ticketId));
  if (before.folder === 'spam') return;
  const ticket =
    before.status === 'closed' ? before : await saveOutcome(write, before, afterCustomerMessage(before));
  const missedContact = without(reply.envelope?.to ?? [], reached).length > 0;
  if (missedContact && ticket.status !== 'closed') await resumeWait(write, ticket, reply);
  await raiseAlert(write, {
    kind: 'mail_problem',
    recipientUids: [reply.authorId],
    ticket,
    text: `Your reply on #${ticket.number} ${state === 'unknown' ? 'may not have been' : 'was not'} delivered: ${reason}`,
  });
}

export function setDelivery(
  write: Write,
  reply: TimelineItem,
  state: Delivery['state'],
  reason?: string,
): Promise<void> {
  return amendItem(write, reply, {
    delivery: { state, reason: reason ? storable(reason.slice(0, longestReason)) : null },
  });
}

export function addresseesOf({ envelope }: TimelineItem): string[] {
  return envelope ? [...envelope.to, ...envelope.cc] : [];
}
