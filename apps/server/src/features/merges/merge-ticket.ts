import { invalidField, Refusal } from '@desk/core/model/refusal';
import { triageLimits, triageRefusals } from '@desk/core/model/triage';
import { merge } from '@desk/core/rules/ticket-merge';
import type { Write } from '../../desk/desk';
import { findTicket, loadTicket, saveOutcome, type StoredTicket } from '../tickets';
import { mergedInto, reindexingAll } from './family';

/** No message or file moves, so nothing that reads one ticket can come upon another customer's. */
export async function mergeTicket(write: Write, id: string, intoTicketId: string): Promise<StoredTicket> {
  const ticket = await loadTicket(write, id);
  const into = await findTicket(write, intoTicketId);
  if (!into) throw invalidField('intoTicketId', 'Ticket is not in this workspace');
  // The first answer may have been lost.
  if (ticket.mergedIntoId === into.id) return into;
  const { merged, survivor } = merge(ticket, into, { by: write.actor, at: write.now });
  const earlier = await mergedInto(write, ticket);
  if (earlier.length + (await mergedInto(write, into)).length >= triageLimits.merged) {
    const message = `At most ${triageLimits.merged} tickets can be merged into one`;
    throw new Refusal(triageRefusals.cannotMerge, { message });
  }
  await reindexingAll(write, [into, ticket], async () => {
    // So that following a merge is always one step.
    await write.db
      .updateTable('tickets')
      .set({ mergedIntoId: into.id })
      .where('mergedIntoId', '=', id)
      .execute();
    await saveOutcome(write, ticket, merged);
  });
  for (const other of earlier) write.announce({ topic: 'tickets', id: other.id });
  return saveOutcome(write, into, survivor);
}
