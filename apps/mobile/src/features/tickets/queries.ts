import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Input } from '@desk/core/api/endpoint';
import { ticketEndpoints } from '@desk/core/api/tickets';
import type { Ticket } from '@desk/core/model/ticket';
import type { TimelineItem } from '@desk/core/model/timeline';
import { useAction } from '../../data/change';
import { useEndpoint, usePages } from '../../data/queries';
import { loadOlder, timelineQuery } from '../../data/timeline';
import { deviceTimeZone } from '../../platform/device';
import type { Pages } from '../../ui/list';
import type { TicketListParams } from './places';

type ListQuery = Input<typeof ticketEndpoints.listTickets>['query'];

const topics = ['tickets'];

export function useTickets({ q, ...filter }: TicketListParams, limit?: number): Pages<Ticket> {
  const timeZone = filter.resolvedToday || filter.due === 'today' ? deviceTimeZone() : undefined;
  // An address can hold any text. The server names a value that it does not know.
  const query = { ...filter, q: q?.trim() || undefined, timeZone, limit } as ListQuery;
  return usePages(ticketEndpoints.listTickets, { query }, { topics });
}

export function useTicket(id: string): UseQueryResult<Ticket> {
  return useEndpoint(ticketEndpoints.getTicket, { params: { id } }, { topics });
}

/** Oldest first. `loadMore` adds older items at the start. */
export function useTimeline(id: string): Pages<TimelineItem> {
  const { data, error, refetch } = useQuery(timelineQuery(id));
  const { run } = useAction(() => loadOlder(id));
  return { data: data?.items, error, refetch, hasMore: Boolean(data?.nextCursor), loadMore: () => run() };
}
