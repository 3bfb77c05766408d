import { create } from 'zustand';
import type { Ticket } from '@desk/core/model/ticket';
import { second } from '@desk/core/model/time';

/** The list that is being worked: what the Tickets screen shows, also while a ticket covers it. */
export interface Queue {
  /** Differs for each filter. */
  key: string;
  tickets: Ticket[];
  hasMore: boolean;
  loadMore(this: void): void;
  /** The ticket that was opened from the list, or that the keyboard is on. */
  highlightedId: string | undefined;
  /** The order at the time of highlighting. A reply or a resolve then moves or removes that row. */
  orderThen: string[];
  /** Rows show checkboxes, though none may be checked yet. */
  selecting: boolean;
  selectedIds: ReadonlySet<string>;
}

const nothing: Queue = {
  key: '',
  tickets: [],
  hasMore: false,
  loadMore: () => undefined,
  highlightedId: undefined,
  orderThen: [],
  selecting: false,
  selectedIds: new Set(),
};

const patienceMs = 5 * second;

export const useQueue = create<Queue>(() => nothing);

export function showQueue(shown: Pick<Queue, 'key' | 'tickets' | 'hasMore' | 'loadMore'>): void {
  useQueue.setState(({ key }) => (key === shown.key ? shown : { ...nothing, ...shown }));
}

export function closeQueue(): void {
  useQueue.setState(nothing);
}

/** Marks a row and scrolls it into view. */
export function highlight(id: string | undefined): void {
  useQueue.setState(({ tickets }) => ({ highlightedId: id, orderThen: idsOf(tickets) }));
}

/** The next ticket down, even if the given one has since moved or left. Without an id, the first. */
export async function ticketAfter(id: string | undefined): Promise<Ticket | undefined> {
  if (!id) return useQueue.getState().tickets[0];
  const order = orderAround(id);
  if (!order.includes(id)) return undefined;
  const next = (): Ticket | undefined => firstListed(order.slice(order.indexOf(id) + 1)) ?? beyond(order, id);
  if (!next() && useQueue.getState().hasMore) await nextPage();
  return next();
}

export function ticketBefore(id: string | undefined): Ticket | undefined {
  const order = id ? orderAround(id) : [];
  const { tickets } = useQueue.getState();
  const above = tickets[tickets.findIndex((ticket) => ticket.id === id) - 1];
  const arrivedSince = above && !order.includes(above.id) ? above : undefined;
  return firstListed(order.slice(0, Math.max(0, order.indexOf(id ?? ''))).reverse()) ?? arrivedSince;
}

export function idsOf(tickets: Ticket[]): string[] {
  return tickets.map(({ id }) => id);
}

function orderAround(id: string): string[] {
  const { tickets, highlightedId, orderThen } = useQueue.getState();
  return id === highlightedId && orderThen.includes(id) ? orderThen : idsOf(tickets);
}

function firstListed(ids: string[]): Ticket | undefined {
  const listed = new Map(useQueue.getState().tickets.map((ticket) => [ticket.id, ticket]));
  return listed.get(ids.find((id) => listed.has(id)) ?? '');
}

/** The first row that has been added below all those of `order`. The moved one counts only if it alone is left. */
function beyond(order: string[], movedId: string): Ticket | undefined {
  const { tickets } = useQueue.getState();
  const known = new Set(order);
  const last = tickets.map(({ id }) => id !== movedId && known.has(id)).lastIndexOf(true);
  const from = last < 0 ? tickets.findIndex(({ id }) => id === movedId) : last;
  return tickets.slice(from + 1).find(({ id }) => id !== movedId);
}

/** Resolves to whether the list has changed. */
export function nextPage(): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => done(false), patienceMs);
    const stop = useQueue.subscribe((now, before) => now.tickets !== before.tickets && done(true));
    function done(changed: boolean): void {
      clearTimeout(timer);
      stop();
      resolve(changed);
    }
    useQueue.getState().loadMore();
  });
}
