import { Refusal, refusals } from '@desk/core/model/refusal';
import { day, later } from '@desk/core/model/time';
import { timelineLimits, timelineRefusals, type TimelineItem } from '@desk/core/model/timeline';
import { waitingAfter } from '@desk/core/rules/waiting';
import { findRow, updateRow } from '../../db/rows';
import type { Write } from '../../desk/desk';
import { countAgainst, type Throttle } from '../../desk/throttle';
import { loadTicket } from './access';
import { saveWaiting } from './save-row';
import { reindexingTimeline } from './search-entries';
import { itemsOf, presentItem } from './timeline';

/** Undo. Asking twice gives the same answer, since the first may have been lost. Undefined if it never arrived. */
export async function withdrawReply(
  write: Write,
  ticketId: string,
  itemId: string,
): Promise<TimelineItem | undefined> {
  const ticket = await loadTicket(write, ticketId);
  const row = await findRow(write, 'timeline_items', { id: itemId });
  if (row?.ticketId !== ticket.id) {
    await countAgainst(write, overtaken(ticket.id, itemId));
    return undefined;
  }
  const reply = presentItem(row);
  if (reply.kind !== 'agent_reply' || reply.authorId !== write.actor.id)
    throw new Refusal(refusals.notPermitted);
  if (row.withdrawnAt) return reply;
  if (write.now >= later(reply.createdAt, timelineLimits.undoMs))
    throw new Refusal(timelineRefusals.tooLateToUndo);
  await reindexingTimeline(write, ticket, () =>
    updateRow(write, 'timeline_items', ['id', itemId], { withdrawnAt: write.now }),
  );
  const standing = (await itemsOf(write, ticket.id).orderBy('position').execute()).map(presentItem);
  await saveWaiting(write, ticket, waitingAfter(null, standing, ticket.status));
  await write.happened('replyWithdrawn', { ticket, reply });
  return reply;
}

/** A message that was taken back before it arrived may still be on its way, and is refused when it comes. */
export function overtaken(ticketId: string, itemId: string): Throttle {
  return { name: `withdrawn ${ticketId} ${itemId.toLowerCase()}`, limit: 1, windowMs: 30 * day };
}
