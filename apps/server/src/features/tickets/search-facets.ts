import { statusesIn, type Selection } from '@desk/core/rules/ticket-selection';
import { facet } from '../../db/facet';
import type { StoredTicket } from './access';

// A ticket's time facet is its activity in steps of about a minute, as eleven digits in base 4. Each
// digit left off names a period four times as long, so a few prefixes cover any span of time. The
// digits repeat after nine years, which at worst lets through a ticket that the SQL then drops.
const stepMicroseconds = 2 ** 26;
const timeDigits = 11;
const base = 4;

export function facetsOf(ticket: StoredTicket): string[] {
  return [
    facet('s', ticket.status),
    facet('t', ticket.type),
    facet('a', ticket.assigneeUid ?? ''),
    facet('c', ticket.contactId),
    facet('p', ticket.priority),
    ...ticket.tags.map((tag) => facet('g', tag)),
    ...(ticket.folder === 'inbox' ? [] : [facet('f', ticket.folder)]),
    ...(ticket.waitingSince ? [facet('w', '')] : []),
  ];
}

export function timeFacetOf(activity: number): string {
  return timeFacet(stepOf(activity), timeDigits);
}

export function facetsSelecting(selection: Selection): string[][] {
  const { folders, priorities, type, assigneeUid, contactId, tag, waiting } = selection;
  return [
    folders.includes('inbox') ? undefined : folders.map((folder) => facet('f', folder)),
    priorities?.map((priority) => facet('p', priority)),
    tag === undefined ? undefined : [facet('g', tag)],
    waiting ? [facet('w', '')] : undefined,
    statusesIn(selection)?.map((status) => facet('s', status)),
    type && [facet('t', type)],
    assigneeUid === undefined ? undefined : [facet('a', assigneeUid ?? '')],
    contactId === undefined ? undefined : [facet('c', contactId)],
  ].filter((choices) => choices !== undefined);
}

/** At most four periods that hold every activity from `oldest` to `newest`. */
export function periodsCovering(oldest: number, newest: number): string[] {
  let [first, last, digits] = [stepOf(oldest), stepOf(newest), timeDigits];
  for (; last - first >= base && digits > 0; digits--)
    [first, last] = [Math.floor(first / base), Math.floor(last / base)];
  return Array.from({ length: Math.min(base, last - first + 1) }, (_, index) =>
    timeFacet(first + index, digits),
  );
}

function stepOf(activity: number): number {
  return Math.floor(activity / stepMicroseconds);
}

function timeFacet(period: number, digits: number): string {
  const cycle = base ** digits;
  return `u${(cycle + (((period % cycle) + cycle) % cycle)).toString(base).slice(1)}`;
}
