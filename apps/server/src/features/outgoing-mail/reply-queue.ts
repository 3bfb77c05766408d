import type { Selectable } from 'kysely';
import { z } from 'zod';
import type { Happenings } from '@desk/core/model/happening';
import { mailRefusals } from '@desk/core/model/mail';
import { found, Refusal } from '@desk/core/model/refusal';
import type { Ticket } from '@desk/core/model/ticket';
import { later } from '@desk/core/model/time';
import { timelineLimits, type TimelineItem } from '@desk/core/model/timeline';
import { requireNotSpam } from '@desk/core/rules/ticket-status';
import { prepared } from '../../db/prepared';
import { findRow, insertRow } from '../../db/rows';
import type { Schema } from '../../db/schema';
import type { Read, Write } from '../../desk/desk';
import { cancelJob, enqueue, type Job } from '../../jobs/job';
import { survivorOf } from '../merges';
import { addEvent, amendItem, findItem, type StoredTicket } from '../tickets';
import { participantsOf } from './conversation';
import { canSendMail, readSender } from './sender';
import { endWait } from './wait-for-reply';

export type QueuedReply = Selectable<Schema['outgoing_replies']>;

// Only the first reply of a ticket has a job, which is what keeps them in order.
// With a try every half hour at the slowest, the attempts last four days, as RFC 5321 asks.
export const replyJob: Job<string> = {
  kind: 'send reply',
  payload: z.string(),
  attempts: 200,
  concurrency: 3,
};

export const notSetUp = { state: 'waiting', reason: mailRefusals.notSetUp.message } as const;

export async function queueNewReply(
  write: Write,
  { ticket, message }: Happenings['ticketSaved'],
): Promise<void> {
  if (message?.kind !== 'agent_reply') return;
  if (ticket.sample) {
    return amendItem(write, message, {
      delivery: { state: 'not_mailed', reason: 'Sample data is never mailed' },
    });
  }
  await queueReply(write, ticket, message, {
    notBefore: later(write.now, timelineLimits.undoMs),
    reached: '[]',
  });
}

export async function dropWithdrawnReply(
  write: Write,
  { reply }: Happenings['replyWithdrawn'],
): Promise<void> {
  await cancelJob(write, replyJob, reply.id);
  await leaveQueue(write, { itemId: reply.id, ticketId: reply.ticketId });
}

/** Keeps the ticket's replies that have not left from leaving. An agent can still send each of them. */
export async function stopReplies(write: Write, { id: ticketId }: Ticket, reason: string): Promise<void> {
  const stopped = await write.db
    .updateTable('outgoing_replies')
    .set({ state: 'stopped' })
    .where('ticketId', '=', ticketId)
    .where('state', 'in', ['parked', 'queued', 'scheduled'])
    .returning('itemId')
    .execute();
  for (const { itemId } of stopped) {
    await cancelJob(write, replyJob, itemId);
    await amendItem(write, { id: itemId, ticketId }, { delivery: { state: 'not_mailed', reason } });
  }
  if (stopped.length > 0) write.announce({ topic: 'mailbox' });
}

/** Addresses it anew, since the cure for a failed reply is often a corrected address. */
export async function resendReply(write: Write, ticket: StoredTicket, itemId: string): Promise<void> {
  const reply = found(await findItem(write, ticket, itemId));
  requireNotSpam(ticket);
  const queued = await findQueued(write, itemId);
  if (queued?.state !== 'stopped') throw new Refusal(mailRefusals.nothingToResend);
  if (!(await canSendMail(write))) throw new Refusal(mailRefusals.notSetUp);
  await write.db.deleteFrom('outgoing_replies').where('itemId', '=', itemId).execute();
  await queueReply(write, ticket, reply, { notBefore: write.now, reached: queued.reached });
  await addEvent(write, ticket.id, 'resend', 'sent a reply again');
  await endWait(write, await survivorOf(write, ticket), reply);
}

/** After a repair, replies need not sit out their backoff. */
export async function retryRepliesNow(write: Write): Promise<void> {
  const scheduled = await write.db
    .selectFrom('outgoing_replies')
    .selectAll()
    .where('workspaceId', '=', write.workspaceId)
    .where('state', '=', 'scheduled')
    .execute();
  for (const reply of scheduled) await addJob(write, reply);
}

export function findQueued(read: Read, itemId: string): Promise<QueuedReply | undefined> {
  return findRow(read, 'outgoing_replies', { itemId });
}

export async function updateQueued(
  { db }: Write,
  itemId: string,
  changes: Partial<Pick<QueuedReply, 'state' | 'reached'>>,
): Promise<void> {
  await db.updateTable('outgoing_replies').set(changes).where('itemId', '=', itemId).execute();
}

export async function leaveQueue(
  write: Write,
  { itemId, ticketId }: Pick<QueuedReply, 'itemId' | 'ticketId'>,
): Promise<void> {
  await write.db.deleteFrom('outgoing_replies').where('itemId', '=', itemId).execute();
  await scheduleNext(write, ticketId);
}

export async function scheduleNext(write: Write, ticketId: string): Promise<void> {
  if (await firstOfTicket(write, ticketId, ['scheduled', 'leaving'])) return;
  const next = await firstOfTicket(write, ticketId, ['queued']);
  if (!next) return;
  await updateQueued(write, next.itemId, { state: 'scheduled' });
  await addJob(write, next);
}

async function queueReply(
  write: Write,
  ticket: Ticket,
  reply: TimelineItem,
  plan: Pick<QueuedReply, 'notBefore' | 'reached'>,
): Promise<void> {
  const sender = await readSender(write);
  // It goes to those whom its author saw, whoever joins while it waits.
  const [to = '', ...cc] = await participantsOf(write, ticket);
  await amendItem(write, reply, {
    envelope: { from: sender?.address ?? '', to: [to], cc, subject: ticket.subject },
    delivery: sender ? { state: 'waiting', reason: null } : notSetUp,
  });
  const state = !sender
    ? 'parked'
    : (await firstOfTicket(write, ticket.id, ['scheduled', 'leaving']))
      ? 'queued'
      : 'scheduled';
  const row = {
    ...plan,
    itemId: reply.id,
    ticketId: ticket.id,
    workspaceId: write.workspaceId,
    state,
  } as const;
  await insertRow(write, 'outgoing_replies', row);
  if (state === 'scheduled') await addJob(write, row);
}

async function firstOfTicket(
  read: Read,
  ticketId: string,
  states: QueuedReply['state'][],
): Promise<QueuedReply | undefined> {
  return (await firstInStates(read, { ticketId }, states))[0];
}

const firstInStates = prepared(({ db }, { ticketId }: { ticketId: string }, states: QueuedReply['state'][]) =>
  db
    .selectFrom('outgoing_replies')
    .selectAll()
    .where('ticketId', '=', ticketId)
    .where('state', 'in', states)
    .orderBy('key')
    .limit((eb) => eb.lit(1)),
);

function addJob(
  write: Write,
  { itemId, notBefore }: Pick<QueuedReply, 'itemId' | 'notBefore'>,
): Promise<void> {
  return enqueue(write, replyJob, itemId, { name: itemId, runAt: notBefore });
}
