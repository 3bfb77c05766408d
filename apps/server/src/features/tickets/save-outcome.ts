import { systemActor } from '@desk/core/model/actor';
import { invalidField } from '@desk/core/model/refusal';
import { unresolvedStatuses, type Ticket } from '@desk/core/model/ticket';
import { assign, unchanged, type Outcome } from '@desk/core/rules/ticket-status';
import { waitingAfter } from '@desk/core/rules/waiting';
import type { Write } from '../../desk/desk';
import { findContact } from '../contacts';
import { isActiveMember } from '../members';
import { loadTicket, type StoredTicket } from './access';
import { moveCount } from './counters';
import { saveRow } from './save-row';
import { indexItems, reindexTicket } from './search-entries';
import { appendItems, eventEntry, type Entry } from './timeline-entries';

export interface Addition {
  message?: Entry;
  attachmentIds?: string[];
}

/** Returns the ticket as the other features have left it. */
export async function saveOutcome(
  write: Write,
  before: StoredTicket | null,
  outcome: Outcome,
  addition: Addition = {},
): Promise<StoredTicket> {
  if (before && outcome.events.length === 0 && !addition.message) return before;
  await storeOutcome(write, before, outcome, addition);
  return loadTicket(write, outcome.ticket.id);
}

/**
 * The one way in which a ticket is stored: with its timeline, counters and search entries, and
 * with whatever the other features do about it. `before` is null for a new ticket.
 */
export async function storeOutcome(
  write: Write,
  before: StoredTicket | null,
  { ticket: changed, events }: Outcome,
  { message, attachmentIds = [] }: Addition,
): Promise<void> {
  const assigneeLeft = await checkAssignee(write, before, changed);
  const ticket = await saveRow(write, before, {
    ...changed,
    contact:
      before && before.contactId !== changed.contactId ? await contactFor(write, changed) : changed.contact,
    version: before && events.length > 0 ? before.version + 1 : changed.version,
    waitingSince: waitingAfter(
      changed.waitingSince,
      message ? [{ kind: message.kind, createdAt: message.createdAt ?? write.now }] : [],
      changed.status,
    ),
    updatedAt: write.now > changed.updatedAt ? write.now : changed.updatedAt,
  });
  const entries = message ? [message] : [];
  for (const event of events) entries.push(await eventEntry(write, event));
  const items = await appendItems(write, ticket.id, entries);
  await moveCount(write, before, ticket);
  await reindexTicket(write, before, ticket);
  await indexItems(write, ticket, items);
  await write.happened('ticketSaved', {
    before,
    ticket,
    message: (message && items[0]) ?? null,
    attachmentIds,
  });
  write.announce({ topic: 'tickets', id: ticket.id });
  if (assigneeLeft) await orphan(write, await loadTicket(write, ticket.id));
}

async function orphan(write: Write, ticket: StoredTicket): Promise<void> {
  if (!ticket.assigneeUid) return;
  await write.happened('ticketsOrphaned', { formerUid: ticket.assigneeUid, tickets: [ticket] });
  await unassign(write, ticket);
}

export function unassign(write: Write, ticket: StoredTicket): Promise<StoredTicket> {
  const by = systemActor();
  return saveOutcome({ ...write, actor: by }, ticket, assign(unchanged(ticket), null, { by, at: write.now }));
}

export async function contactFor(
  write: Write,
  { contactId }: { contactId: string },
): Promise<Ticket['contact'] & { sample: boolean }> {
  const contact = await findContact(write, contactId);
  if (!contact) throw invalidField('contactId', 'Contact is not in this workspace');
  return contact;
}

// Refuses a new assignee who is no member. Returns true when a reopened ticket's assignee has since left.
async function checkAssignee(
  write: Write,
  before: Ticket | null,
  { assigneeUid, status }: Ticket,
): Promise<boolean> {
  const newlyAssigned = assigneeUid !== before?.assigneeUid;
  const reopened = before?.status === 'resolved' && unresolvedStatuses.includes(status);
  if (assigneeUid === null || assigneeUid === write.actor.id || !(newlyAssigned || reopened)) return false;
  if (await isActiveMember(write, assigneeUid)) return false;
  if (newlyAssigned) throw invalidField('assigneeUid', 'Assignee is not a member of this workspace');
  return true;
}
