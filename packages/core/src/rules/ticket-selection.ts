import type { Viewer } from '../model/session';
import {
  priorities as allPriorities,
  unresolvedStatuses,
  type Folder,
  type Priority,
  type Status,
  type TicketFilter,
  type TicketSort,
  type TicketType,
} from '../model/ticket';
import { day, later } from '../model/time';
import { dueSoonMs } from './due';
import type { Span } from './today';

/** A filter with "me" and "today" worked out. The server and a device offline both start from it. */
export interface Selection {
  folders: Folder[];
  statuses?: Status[];
  priorities?: Priority[];
  type?: TicketType;
  /** Null selects the unassigned. */
  assigneeUid?: string | null;
  contactId?: string;
  tag?: string;
  resolvedWithin?: Span;
  waiting?: boolean;
  /** Unresolved, with a due time. */
  dated?: boolean;
  dueBefore?: string;
}

/** Lowest first, but for `updated`. The ticket's number decides a tie, in the same direction. */
export type Order = Exclude<TicketSort, 'priority'>;

/** A part of a list that has one order. A list is one stretch after another. */
export interface Stretch {
  selection: Selection;
  order: Order;
}

export interface Moment {
  viewer: Viewer;
  now: string;
  dayAround: (instant: string, timeZone: string) => Span;
}

export function stretchesOf(filter: TicketFilter, moment: Moment): Stretch[] {
  const selection = selectionOf(filter, moment);
  const natural = usualOrder(filter);
  const sort = filter.q ? 'updated' : (filter.sort ?? natural);
  if (sort === 'priority') {
    return allPriorities
      .filter((priority) => selection.priorities?.includes(priority) ?? true)
      .reverse()
      .map((priority) => ({ selection: { ...selection, priorities: [priority] }, order: natural }));
  }
  const needed = sort === 'waiting' ? 'waiting' : sort === 'due' ? 'dated' : undefined;
  if (!needed || selection[needed]) return [{ selection, order: sort }];
  return [
    { selection: { ...selection, [needed]: true }, order: sort },
    { selection: { ...selection, [needed]: false }, order: natural },
  ];
}

/** A list's order where no sort is chosen. */
export function usualOrder({ needsReply, due }: { needsReply?: unknown; due?: unknown }): Order {
  return needsReply ? 'waiting' : due ? 'due' : 'updated';
}

/** The statuses that a selection can hold, where it cannot hold all. */
export function statusesIn({ statuses, waiting, dated }: Selection): Status[] | undefined {
  if (!waiting && !dated) return statuses;
  return unresolvedStatuses.filter((status) => statuses?.includes(status) ?? true);
}

function selectionOf(filter: TicketFilter, { viewer, now, dayAround }: Moment): Selection {
  const { assignee, due, q, contactId } = filter;
  const today = (): Span => dayAround(now, filter.timeZone ?? viewer.workspace.timeZone);
  const dueWithin = { overdue: 0, soon: dueSoonMs, week: 7 * day };
  const anyone = !assignee || assignee === 'anyone';
  return {
    folders: filter.folder ? [filter.folder] : q || contactId ? ['inbox', 'snoozed'] : ['inbox'],
    statuses: chosen(filter.status),
    priorities: chosen(filter.priority),
    type: filter.type || undefined,
    assigneeUid: anyone
      ? undefined
      : assignee === 'me'
        ? viewer.member.uid
        : assignee === 'unassigned'
          ? null
          : assignee,
    contactId,
    tag: filter.tag,
    resolvedWithin: filter.resolvedToday ? today() : undefined,
    waiting: filter.needsReply || undefined,
    dated: due && true,
    dueBefore: due && (due === 'today' ? today().end : later(now, dueWithin[due] + 1)),
  };
}

function chosen<Choice extends string>(choices: Choice[] | undefined): Choice[] | undefined {
  return choices?.length ? [...new Set(choices)].sort() : undefined;
}
