import type { Rating } from '@desk/core/model/portal';
import { unresolvedStatuses, type Ticket } from '@desk/core/model/ticket';
import { findRow, insertRow } from '../../db/rows';
import type { Read, Write } from '../../desk/desk';
import { addEvent, loadTicket } from '../tickets';

export function canBeRated({ status }: Pick<Ticket, 'status'>): boolean {
  return !unresolvedStatuses.includes(status);
}

export async function ratingOf(read: Read, { id }: Pick<Ticket, 'id'>): Promise<Rating | null> {
  const row = await findRow(read, 'ratings', { ticketId: id });
  return row?.score ? { score: row.score, comment: row.comment ?? undefined } : null;
}

/** The last word counts. The team reads each change on the timeline. */
export async function rate(write: Write, ticketId: string, given: Rating): Promise<void> {
  const ticket = await loadTicket(write, ticketId);
  if (!canBeRated(ticket)) return;
  const before = await ratingOf(write, ticket);
  const { score, comment = before?.comment } = given;
  const rating = { score, comment: comment || null, assigneeUid: ticket.assigneeUid, updatedAt: write.now };
  await insertRow(write, 'ratings', { ticketId, ...rating }, { replacing: ['ticketId'] });
  if (score !== before?.score) await addEvent(write, ticketId, 'rating', `rated the help as ${score}`);
  if (comment && comment !== before?.comment)
    await addEvent(write, ticketId, 'rating', `commented: “${comment}”`);
}

/** True only the first time, and never after a rating. */
export async function markAsked(write: Write, { id }: Pick<Ticket, 'id'>): Promise<boolean> {
  const added = await write.db
    .insertInto('ratings')
    .values({ ticketId: id, updatedAt: write.now })
    .onConflict((conflict) => conflict.column('ticketId').doNothing())
    .returning('ticketId')
    .executeTakeFirst();
  return added !== undefined;
}
