import { z } from 'zod';
import { systemActor } from '@desk/core/model/actor';
import type { Happenings } from '@desk/core/model/happening';
import { portalLimits } from '@desk/core/model/portal';
import { later } from '@desk/core/model/time';
import type { Write } from '../../desk/desk';
import { enqueue, handle, type Job, type JobHandler } from '../../jobs/job';
import { loadWorkspace } from '../members';
import { canSendMail, sendNotice } from '../outgoing-mail';
import { ratingLink } from '../private-links';
import { findTicket } from '../tickets';
import { conversationOf } from './conversation';
import { canBeRated, markAsked } from './ratings';

const ratingRequest: Job<string> = { kind: 'ask for a rating', payload: z.string(), attempts: 5 };

export async function planRatingRequest(
  write: Write,
  { before, ticket }: Happenings['ticketSaved'],
): Promise<void> {
  const wasJustResolved = ticket.status === 'resolved' && before !== null && !canBeRated(before);
  if (!wasJustResolved || write.actor.kind !== 'member' || !(await ratingLink(write, ticket))) return;
  const runAt = later(write.now, portalLimits.ratingDelayMs);
  await enqueue(write, ratingRequest, ticket.id, { runAt, name: ticket.id });
}

export const askForRating: JobHandler = handle(ratingRequest, ({ desk, workspaceId }, ticketId) =>
  desk.write({ workspaceId, actor: systemActor() }, (write) => ask(write, ticketId)),
);

async function ask(write: Write, ticketId: string): Promise<void> {
  const ticket = await findTicket(write, ticketId);
  const link = ticket && canBeRated(ticket) && (await ratingLink(write, ticket));
  if (!link || !(await canSendMail(write))) return;
  // Junk is resolved without an answer, and its sender must not hear from us.
  const { messages, number } = await conversationOf(write, ticket);
  if (!messages.some(({ kind }) => kind === 'agent_reply') || !(await markAsked(write, ticket))) return;
  await sendNotice(write, {
    ticket,
    to: ticket.contact.email,
    subject: `How did we do with request #${number}?`,
    text: [
      `${(await loadWorkspace(write)).name} has marked your request #${number} as resolved.`,
      `Tell us how we did: ${link}`,
      'If it is not solved, reply to this mail.',
    ].join('\n\n'),
  });
}
