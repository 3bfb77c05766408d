import type { Actor } from '../model/actor';
import { invalidField, Refusal } from '../model/refusal';
import { ticketRefusals, type Status, type Ticket } from '../model/ticket';
import type { TicketEvent } from '../model/timeline';
import { triageRefusals } from '../model/triage';
import { gates, requireAllowed } from './permissions';

/** A ticket after a rule has been applied, and what happened to it on the way. */
export interface Outcome {
  ticket: Ticket;
  events: TicketEvent[];
}

export interface Cause {
  by: Actor;
  at: string;
}

// A new ticket has no move of its own: it opens by being assigned.
const movesByHand: Record<Status, Status[]> = {
  new: [],
  open: ['pending', 'resolved'],
  pending: ['open', 'resolved'],
  resolved: ['open', 'closed'],
  closed: [],
};

export function unchanged(ticket: Ticket): Outcome {
  return { ticket, events: [] };
}

export function requireNotClosed(ticket: Ticket): void {
  if (ticket.status === 'closed') throw new Refusal(ticketRefusals.closed);
  if (ticket.folder === 'merged')
    throw new Refusal(ticketRefusals.merged, { details: { mergedIntoId: ticket.mergedIntoId ?? '' } });
}

/** An answer would tell a spammer that the address is read. */
export function requireNotSpam(ticket: Ticket): void {
  if (ticket.folder === 'spam') throw new Refusal(triageRefusals.spam);
}

export function assign(outcome: Outcome, uid: string | null, { by }: Cause): Outcome {
  const from = outcome.ticket.assigneeUid;
  if (uid === from) return outcome;
  const takesUnassigned = from === null && uid === by.id;
  if (!takesUnassigned) requireAllowed(by, gates.assign);
  const assigned = record(outcome, { assigneeUid: uid }, { type: 'assigneeUid', from, to: uid });
  return assigned.ticket.status === 'new' ? enter(assigned, 'open') : assigned;
}

export function move(outcome: Outcome, to: Status, cause: Cause, note?: string): Outcome {
  const from = outcome.ticket.status;
  if (to === from) return outcome;
  if (to === 'resolved') requireAllowed(cause.by, gates.resolve);
  if (to === 'closed') requireAllowed(cause.by, gates.close);
  if (from === 'new' && to === 'resolved' && cause.by.kind === 'member') {
    return move(assign(outcome, cause.by.id, cause), to, cause, note);
  }
  if (!movesByHand[from].includes(to)) {
    throw new Refusal(ticketRefusals.illegalMove, { message: `A ticket cannot go from ${from} to ${to}` });
  }
  if (to !== 'resolved') return enter(outcome, to);
  if (!note) throw invalidField('resolutionNote', 'Resolution note is required');
  const resolution = { status: to, resolvedAt: cause.at, resolutionNote: note };
  return record(awake(outcome), resolution, { type: 'status', from, to, note });
}

/** Replying to an unassigned ticket takes it, which opens a new one. */
export function afterReply(ticket: Ticket, cause: Cause): Outcome {
  requireNotClosed(ticket);
  requireNotSpam(ticket);
  const takes = ticket.assigneeUid === null && cause.by.kind === 'member';
  return takes ? assign(unchanged(ticket), cause.by.id, cause) : unchanged(ticket);
}

export function afterCustomerMessage(ticket: Ticket): Outcome {
  requireNotClosed(ticket);
  if (ticket.folder === 'spam') return unchanged(ticket);
  const waited = ticket.status === 'pending' || ticket.status === 'resolved';
  const woken = awake(unchanged(ticket));
  return waited ? enter(woken, 'open') : woken;
}

export function record({ ticket, events }: Outcome, fields: Partial<Ticket>, event: TicketEvent): Outcome {
  return { ticket: { ...ticket, ...fields }, events: [...events, event] };
}

// No event of its own: the message or the resolution that ends a snooze is on the timeline.
function awake(outcome: Outcome): Outcome {
  if (outcome.ticket.folder !== 'snoozed') return outcome;
  return { ...outcome, ticket: { ...outcome.ticket, folder: 'inbox', snoozedUntil: null } };
}

function enter(outcome: Outcome, status: Exclude<Status, 'resolved'>): Outcome {
  const resolution = status === 'closed' ? {} : { resolvedAt: null, resolutionNote: null };
  return record(
    outcome,
    { status, ...resolution },
    { type: 'status', from: outcome.ticket.status, to: status },
  );
}
