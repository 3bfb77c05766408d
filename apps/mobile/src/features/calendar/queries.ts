import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { calendarEndpoints } from '@desk/core/api/calendar';
import type { CalendarItem } from '@desk/core/model/calendar';
import { pageLimits, type Page } from '@desk/core/model/page';
import type { Ticket } from '@desk/core/model/ticket';
import { hour, minute } from '@desk/core/model/time';
import type { Span } from '@desk/core/rules/today';
import { call } from '../../data/call';
import { useEndpoint } from '../../data/queries';
import type { Reading } from '../../data/reads';
import { joinWorkingSet } from '../../data/working-set/working-set';
import { dayOf, mondayOf, spanOf } from '../../ui/days';
import type { Loadable } from '../../ui/states';

export const topics = ['calendar'];

/** Everything of a span. Where more would follow, `end` is cut back to what is known in full. */
export interface Stretch<Item> extends Span {
  items: Item[];
}

interface Source<Item> {
  name: string;
  topics: string[];
  list(query: { from: string; to: string; limit: number }): Promise<Page<Item>>;
  timeOf(item: Item): string | null;
}

const calendarItems: Source<CalendarItem> = {
  name: 'calendar items',
  topics,
  list: (query) => call(calendarEndpoints.listCalendarItems, { query }),
  timeOf: ({ startAt }) => startAt,
};

const dueTickets: Source<Ticket> = {
  name: 'due tickets',
  topics: ['tickets'],
  list: (query) => call(calendarEndpoints.listDueTickets, { query }),
  timeOf: ({ dueAt }) => dueAt,
};

const snoozedTickets: Source<Ticket> = {
  name: 'snoozed tickets',
  topics: ['tickets'],
  list: (query) => call(calendarEndpoints.listSnoozedTickets, { query }),
  timeOf: ({ snoozedUntil }) => snoozedUntil,
};

const nearDays = 42;

export function useCalendarItems(span: Span): Loadable<Stretch<CalendarItem>> {
  return useStretch(calendarItems, span);
}

export function useDueTickets(span: Span): Loadable<Stretch<Ticket>> {
  return useStretch(dueTickets, span);
}

export function useSnoozedTickets(span: Span): Loadable<Stretch<Ticket>> {
  return useStretch(snoozedTickets, span);
}

/** A ticket's items in the weeks ahead. Opening a ticket costs no request for them. */
export function useTicketItems(ticketId: string): CalendarItem[] {
  const { data } = useQuery({ ...near(calendarItems), staleTime: hour });
  return data?.items.filter((item) => item.ticketId === ticketId) ?? [];
}

export function useCalendarItem(id: string): UseQueryResult<CalendarItem> {
  return useEndpoint(calendarEndpoints.getCalendarItem, { params: { id } }, { topics });
}

export function keepCalendarOffline(): void {
  joinWorkingSet(topics, async (keep) => {
    const { items } = await keep.query(near(calendarItems));
    for (const item of items) keep.put(calendarEndpoints.getCalendarItem, { params: { id: item.id } }, item);
  });
  for (const source of [dueTickets, snoozedTickets])
    joinWorkingSet(source.topics, (keep) => keep.query(near(source)));
}

// Moving between near days asks the server nothing. Other spans are read when they are looked at.
function useStretch<Item>(source: Source<Item>, span: Span): Loadable<Stretch<Item>> {
  const held = useQuery(near(source));
  const covered = held.data && held.data.start <= span.start && span.end <= held.data.end;
  const own = useQuery({
    queryKey: [source.name, span.start, span.end],
    queryFn: () => read(source, span),
    meta: { topics: source.topics },
    gcTime: 5 * minute,
    enabled: !covered && !held.isPending,
  });
  const partly = held.data && held.data.start <= span.start && span.start < held.data.end;
  return covered || (partly && !own.data) ? held : own;
}

/** The weeks from this one on. Its key has no date, so the device still finds it tomorrow without a connection. */
function near<Item>(source: Source<Item>): Reading<Stretch<Item>> {
  return {
    queryKey: [source.name],
    queryFn: () => read(source, spanOf(mondayOf(dayOf(Date.now())), nearDays)),
    meta: { topics: source.topics, kept: true },
    gcTime: Infinity,
  };
}

async function read<Item>(source: Source<Item>, { start, end }: Span): Promise<Stretch<Item>> {
  const { items, nextCursor } = await source.list({ from: start, to: end, limit: pageLimits.most });
  const last = nextCursor ? items.at(-1) : undefined;
  return { start, end: (last && source.timeOf(last)) ?? end, items };
}
