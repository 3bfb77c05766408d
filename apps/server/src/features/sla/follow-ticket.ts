import type { Happenings } from '@desk/core/model/happening';
import type { Ticket } from '@desk/core/model/ticket';
import type { TimelineItem } from '@desk/core/model/timeline';
import { advanceClocks, isDone, withoutReply } from '@desk/core/rules/sla-clocks';
import { timeClock } from '@desk/core/rules/sla-targets';
import { isWorked } from '@desk/core/rules/ticket-folders';
import type { Read, Write } from '../../desk/desk';
import { deleteRounds, deleteUnended, findClockEndedBy, loadClocks, storeClocks } from './clocks';
import { keepClocks } from './keep-clocks';
import { loadTerms } from './terms';

const watchedFields = ['status', 'priority', 'assigneeUid', 'dueAt'] as const;

export async function followTicket(
  write: Write,
  { before, ticket, message }: Happenings['ticketSaved'],
): Promise<void> {
  if (!isWorked(ticket.folder))
    return before && isWorked(before.folder) ? stopClocks(write, ticket) : undefined;
  if (before && !isWorked(before.folder)) return startAfresh(write, ticket);
  // History from another desk is not held to our targets. Its clocks start when the customer next writes.
  const asked =
    !write.isHistory && (before ? message?.kind === 'customer_message' : ticket.channel !== 'import');
  const replyId = message?.kind === 'agent_reply' ? message.id : undefined;
  const moved = before && watchedFields.some((field) => before[field] !== ticket[field]);
  // Only a merge starts a wait without a message, and it must buy no fresh time.
  const inheritedWait = before && !message && !before.waitingSince && ticket.waitingSince;
  if (!asked && !replyId && !moved && !inheritedWait) return;

  const stored = before ? await loadClocks(write, ticket) : {};
  const clocks = advanceClocks(stored, { at: write.now, status: ticket.status, asked, replyId });
  if (inheritedWait)
    clocks.reply = advanceClocks(
      { reply: clocks.reply },
      { at: inheritedWait, status: ticket.status, asked: true },
    ).reply;
  if (!moved && clocks.reply === stored.reply && clocks.resolution === stored.resolution) return;
  await keepClocks(write, ticket, await loadTerms(write), { stored, clocks });
}

// Spam and merged tickets have neither met nor missed the targets that were still running.
async function stopClocks(write: Write, ticket: Ticket): Promise<void> {
  const stored = await loadClocks(write, ticket);
  await deleteUnended(write, ticket);
  await keepClocks(write, ticket, await loadTerms(write), { stored, clocks: {} });
}

async function startAfresh(write: Write, ticket: Ticket): Promise<void> {
  if (isDone(ticket.status)) return;
  const stored = await loadClocks(write, ticket);
  const { reply, resolution } = advanceClocks(stored, { at: write.now, status: ticket.status, asked: true });
  const clocks = { resolution, reply: ticket.waitingSince ? reply : stored.reply };
  await keepClocks(write, ticket, await loadTerms(write), { stored, clocks });
}

export async function followWithdrawal(
  write: Write,
  { ticket, reply }: Happenings['replyWithdrawn'],
): Promise<void> {
  const answered = await findClockEndedBy(write, ticket, reply.id);
  if (!answered || !isWorked(ticket.folder)) return;
  const terms = await loadTerms(write);
  const stored = await loadClocks(write, ticket);
  const next = await nextReply(write, reply);
  const revived = withoutReply(answered, next);
  // If the customer has written in between, that wait turns out to be part of this one.
  const absorbed = next ? await findClockEndedBy(write, ticket, next.id) : stored.reply;
  if (absorbed) await deleteRounds(write, ticket, answered, absorbed);
  if (next) return storeClocks(write, ticket, [timeClock(revived, answered.targetMinutes, terms.calendar)]);
  const clocks = advanceClocks({ ...stored, reply: revived }, { at: write.now, status: ticket.status });
  await keepClocks(write, ticket, terms, { stored, clocks });
}

function nextReply(
  { db }: Read,
  { id, ticketId }: TimelineItem,
): Promise<Pick<TimelineItem, 'id' | 'createdAt'> | undefined> {
  return db
    .selectFrom('timeline_items')
    .select(['id', 'createdAt'])
    .where('ticketId', '=', ticketId)
    .where('position', '>', db.selectFrom('timeline_items').select('position').where('id', '=', id))
    .where('kind', '=', 'agent_reply')
    .where('withdrawnAt', 'is', null)
    .orderBy('position')
    .executeTakeFirst();
}
