import { systemActor } from '../model/actor';
import { Refusal } from '../model/refusal';
import { priorities, ticketLimits, unresolvedStatuses, type Ticket } from '../model/ticket';
import type { TimelineItem } from '../model/timeline';
import { triageRefusals } from '../model/triage';
import { gates, requireAllowed } from './permissions';
import { changeTicket } from './ticket-changes';
import { afterCustomerMessage, record, unchanged, type Cause, type Outcome } from './ticket-status';

/** The types of the events that a merge leaves. `redirected` is on a message that was sent to the merged ticket. */
export const mergeEvents = {
  away: 'merged',
  into: 'merged_in',
  undone: 'unmerged',
  redirected: 'redirected',
} as const;

export function mergeProblem(ticket: Ticket, into: Ticket): string | undefined {
  if (ticket.id === into.id) return 'A ticket cannot be merged into itself';
  for (const { number, status, folder } of [ticket, into]) {
    if (folder === 'merged') return `#${number} has already been merged into another ticket`;
    if (folder === 'spam') return `#${number} is spam. Restore it first`;
    if (status === 'closed') return `#${number} is closed and cannot be changed`;
  }
  return ticket.sample === into.sample ? undefined : 'Sample data cannot be merged with real tickets';
}

/** Each ticket keeps its own messages. The survivor takes over what is still owed. */
export function merge(ticket: Ticket, into: Ticket, cause: Cause): { merged: Outcome; survivor: Outcome } {
  requireAllowed(cause.by, gates.resolve);
  const message = mergeProblem(ticket, into);
  if (message) throw new Refusal(triageRefusals.cannotMerge, { message });
  const merged = record(
    unchanged(ticket),
    { folder: 'merged', snoozedUntil: null, mergedIntoId: into.id },
    { type: mergeEvents.away, to: into.id, number: into.number },
  );
  const taken = takeOver(ticket, into, cause);
  const event = { type: mergeEvents.into, from: ticket.id, number: ticket.number };
  return { merged, survivor: { ...taken, events: [event, ...taken.events] } };
}

/** The ticket to whose conversation a customer's message belongs, wherever it is shown to the team. */
export function sentTo({ event, ticketId }: TimelineItem): string {
  return (event?.type === mergeEvents.redirected && event.from) || ticketId;
}

/**
 * Of tickets that were merged, those that the holder of one's private link may read. Anyone can type any
 * address into the request form and be given the link, so such a link opens nothing more.
 */
export function readableWith(ticket: Ticket, family: Ticket[]): string[] {
  const isProven = ticket.channel !== 'form';
  return family
    .filter(({ id, contactId }) => id === ticket.id || (isProven && contactId === ticket.contactId))
    .map(({ id }) => id);
}

/** Several tickets' items as one conversation. One ticket's own order stays, since a mail can be dated before it arrived. */
export function inOrderOfTime<Item extends TimelineItem>(histories: Item[][]): Item[] {
  const items = histories.flat();
  const isOfOne = histories.filter(({ length }) => length > 0).length < 2;
  return isOfOne
    ? items
    : items.sort((one, other) => Date.parse(one.createdAt) - Date.parse(other.createdAt));
}

function takeOver(ticket: Ticket, into: Ticket, { at }: Cause): Outcome {
  const tags = [...new Set([...into.tags, ...ticket.tags])].slice(0, ticketLimits.tags);
  const cause = { by: systemActor(), at };
  if (!unresolvedStatuses.includes(ticket.status)) return changeTicket(into, { tags }, cause);

  const reopens = ticket.waitingSince !== null || into.status === 'resolved';
  const opened = reopens ? afterCustomerMessage(into) : unchanged(into);
  const waitingSince = earliest([into.waitingSince, ticket.waitingSince]);
  const dueAt = earliest([into, ticket].map((it) => (it.dueSetByHand ? it.dueAt : null)));
  const changed = changeTicket(
    { ...opened.ticket, waitingSince },
    {
      tags,
      priority: priorities.findLast((it) => it === ticket.priority || it === into.priority),
      assigneeUid: into.assigneeUid ?? ticket.assigneeUid,
      dueAt: dueAt ?? undefined,
    },
    cause,
  );
  return { ticket: changed.ticket, events: [...opened.events, ...changed.events] };
}

function earliest(instants: (string | null)[]): string | null {
  return instants.filter((instant) => instant !== null).sort()[0] ?? null;
}
