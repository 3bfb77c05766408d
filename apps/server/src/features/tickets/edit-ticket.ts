import type { Happenings } from '@desk/core/model/happening';
import { Refusal, refusals, requireVersion } from '@desk/core/model/refusal';
import {
  unresolvedStatuses,
  type Ticket,
  type TicketChanges,
  type TicketEdit,
} from '@desk/core/model/ticket';
import { changeTicket } from '@desk/core/rules/ticket-changes';
import type { Outcome } from '@desk/core/rules/ticket-status';
import type { Write } from '../../desk/desk';
import { loadTicket, presentTicket, ticketsOf, type StoredTicket } from './access';
import { descriptionEntry } from './create-ticket';
import { contactFor, saveOutcome, unassign } from './save-outcome';
import { reindexingTimeline } from './search-entries';
import { missedCustomerMessage } from './timeline';
import { appendItems, descriptionPosition } from './timeline-entries';

export async function editTicket(write: Write, id: string, edit: TicketEdit): Promise<StoredTicket> {
  const ticket = await loadTicket(write, id);
  const outcome = outcomeOf(write, ticket, edit);
  const setsAside = edit.status === 'resolved' || edit.status === 'pending' || edit.folder === 'snoozed';
  if (setsAside && (await missedCustomerMessage(write, ticket, edit.lastSeenItemId)))
    throw new Refusal(refusals.changed);
  return save(write, ticket, outcome);
}

/** An edit by the desk itself, which has no version to compare. */
export function applyChanges(
  write: Write,
  ticket: StoredTicket,
  changes: TicketChanges,
): Promise<StoredTicket> {
  return save(write, ticket, changeTicket(ticket, changes, { by: write.actor, at: write.now }));
}

export async function unassignRemovedMember(
  write: Write,
  { member }: Happenings['memberRemoved'],
): Promise<void> {
  const held = ticketsOf(write)
    .where('assigneeUid', '=', member.uid)
    .where('folder', 'in', ['inbox', 'snoozed', 'spam'])
    .where('status', 'in', unresolvedStatuses);
  const tickets = (await held.execute()).map(presentTicket);
  for (const ticket of tickets) await unassign(write, ticket);
  if (tickets.length > 0) await write.happened('ticketsOrphaned', { formerUid: member.uid, tickets });
}

// An edit that was fine for the version its author saw may be illegal for the present one, and then
// the conflict is the news. Only a missing permission outranks it.
function outcomeOf(write: Write, ticket: Ticket, edit: TicketEdit): Outcome {
  try {
    const outcome = changeTicket(ticket, edit, { by: write.actor, at: write.now });
    requireVersion(ticket, edit.version);
    return outcome;
  } catch (error) {
    const lostRaceToTake = edit.assigneeUid === write.actor.id;
    if (!(error instanceof Refusal && error.status === 403) || lostRaceToTake)
      requireVersion(ticket, edit.version);
    throw error;
  }
}

async function save(write: Write, before: StoredTicket, outcome: Outcome): Promise<StoredTicket> {
  const { ticket } = outcome;
  const describedAnew = ticket.description !== before.description || ticket.contactId !== before.contactId;
  if (describedAnew && ticket.channel === 'agent') {
    const contact = await contactFor(write, ticket);
    await reindexingTimeline(write, before, () => rewriteDescription(write, { ...ticket, contact }));
  }
  return saveOutcome(write, before, outcome);
}

async function rewriteDescription(write: Write, ticket: Ticket): Promise<void> {
  const entry = descriptionEntry(ticket);
  const { numUpdatedRows } = await write.db
    .updateTable('timeline_items')
    .set({ bodyHtml: entry.bodyHtml, authorId: ticket.contactId, authorName: ticket.contact.name })
    .where('ticketId', '=', ticket.id)
    .where('position', '=', descriptionPosition)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n && ticket.description)
    await appendItems({ ...write, now: ticket.createdAt }, ticket.id, [entry]);
}
