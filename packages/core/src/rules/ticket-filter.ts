import type { Viewer } from '../model/session';
import { unresolvedStatuses, type Ticket, type TicketFilter } from '../model/ticket';
import { matchesTerms, searchTerms, ticketNumberIn } from './search-words';
import { stretchesOf, type Order, type Selection } from './ticket-selection';
import { dayAround } from './today';

/** What the server's ticket list would answer if it held only these tickets, for use on a device. */
export function filterTickets(
  tickets: Ticket[],
  filter: TicketFilter,
  { viewer, now, wordsFor }: { viewer: Viewer; now: string; wordsFor: (ticket: Ticket) => string[] },
): Ticket[] {
  const { q = '' } = filter;
  const number = ticketNumberIn(q);
  const numbered = tickets.find((ticket) => ticket.number === number);
  if (numbered) return [numbered];

  const terms = searchTerms(q);
  return stretchesOf(filter, { viewer, now, dayAround }).flatMap(({ selection, order }) =>
    tickets
      .filter((ticket) => isSelected(ticket, selection) && (!q || matchesTerms(wordsFor(ticket), terms)))
      .sort(inOrder(order)),
  );
}

function isSelected(ticket: Ticket, selection: Selection): boolean {
  const { resolvedAt, dueAt } = ticket;
  const { resolvedWithin: span, dueBefore, tag } = selection;
  const is = <Value>(wanted: Value | undefined, value: Value): boolean =>
    wanted === undefined || wanted === value;
  return (
    selection.folders.includes(ticket.folder) &&
    (selection.statuses?.includes(ticket.status) ?? true) &&
    (selection.priorities?.includes(ticket.priority) ?? true) &&
    is(selection.type, ticket.type) &&
    is(selection.assigneeUid, ticket.assigneeUid) &&
    is(selection.contactId, ticket.contactId) &&
    is(selection.waiting, ticket.waitingSince !== null) &&
    is(selection.dated, dueAt !== null && unresolvedStatuses.includes(ticket.status)) &&
    (!tag || ticket.tags.includes(tag)) &&
    (!span || (resolvedAt !== null && span.start <= resolvedAt && resolvedAt < span.end)) &&
    (!dueBefore || (dueAt !== null && dueAt < dueBefore))
  );
}

function inOrder(order: Order): (one: Ticket, other: Ticket) => number {
  const field = order === 'waiting' ? 'waitingSince' : order === 'due' ? 'dueAt' : 'updatedAt';
  const time = (ticket: Ticket): number => Date.parse(ticket[field] ?? '');
  return (one, other) =>
    (order === 'updated' ? -1 : 1) * (time(one) - time(other) || one.number - other.number);
}
