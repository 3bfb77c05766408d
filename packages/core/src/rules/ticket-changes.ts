import { memberActor } from '../model/actor';
import { invalidField, isRefusal } from '../model/refusal';
import type { Viewer } from '../model/session';
import type { Ticket, TicketChanges } from '../model/ticket';
import { file } from './ticket-folders';
import { assign, move, record, requireNotClosed, unchanged, type Cause, type Outcome } from './ticket-status';
import { retag } from './ticket-tags';

const plainFields = ['type', 'subject', 'description', 'contactId', 'priority', 'dueAt'] as const;

/** Applies an edit, or throws the refusal. Assigning comes before moving, so one edit can do both. */
export function changeTicket(ticket: Ticket, changes: TicketChanges, cause: Cause): Outcome {
  requireNotClosed(ticket);
  let outcome = unchanged(ticket);
  for (const field of plainFields) outcome = setField(outcome, field, changes[field]);
  outcome = retag(outcome, changes);
  if (changes.assigneeUid !== undefined) outcome = assign(outcome, changes.assigneeUid, cause);
  if (changes.status) outcome = move(outcome, changes.status, cause, changes.resolutionNote);
  if (changes.resolutionNote && changes.resolutionNote !== outcome.ticket.resolutionNote) {
    const isRepeat = changes.status === 'resolved';
    throw invalidField(
      'resolutionNote',
      isRepeat ? 'This ticket is resolved already' : 'Resolution note can be given only while resolving',
    );
  }
  return file(outcome, changes, cause);
}

/** Whether the server would accept this edit and it would change something. The app offers only those. */
export function canChange(ticket: Ticket, changes: TicketChanges, viewer: Viewer): boolean {
  const note = changes.status === 'resolved' ? { resolutionNote: 'asked for later' } : {};
  try {
    const cause = { by: memberActor(viewer), at: ticket.updatedAt };
    return changeTicket(ticket, { ...note, ...changes }, cause).events.length > 0;
  } catch (error) {
    if (isRefusal(error)) return false;
    throw error;
  }
}

/** What a customer wrote stays as written; only a description that an agent typed can be edited. */
export function hasEditableDescription(ticket: Ticket): boolean {
  return ticket.channel === 'agent';
}

function setField(
  outcome: Outcome,
  field: (typeof plainFields)[number],
  to: string | null | undefined,
): Outcome {
  const from = outcome.ticket[field];
  if (to === undefined || to === from) return outcome;
  if (field === 'description') {
    if (!hasEditableDescription(outcome.ticket)) {
      throw invalidField(field, 'Description was written by the customer and cannot be edited');
    }
    return record(outcome, { description: to ?? '' }, { type: field });
  }
  const byHand = field === 'dueAt' ? { dueSetByHand: to !== null } : {};
  return record(outcome, { [field]: to, ...byHand }, { type: field, from, to });
}
