import type { Span } from '@desk/core/rules/today';
import type { Loadable } from '../../ui/states';
import type { Dated } from './entries';
import { useCalendarItems, useDueTickets, useSnoozedTickets } from './queries';

/** All that the calendar shows of a span. `knownUntil` is set where there is more than was read. */
export function useDated(span: Span): Loadable<Dated> & { knownUntil: string | undefined } {
  const [items, due, snoozed] = [useCalendarItems(span), useDueTickets(span), useSnoozedTickets(span)];
  const parts = [items, due, snoozed];
  return {
    data: items.data &&
      due.data &&
      snoozed.data && { items: items.data.items, due: due.data.items, snoozed: snoozed.data.items },
    error: parts.find(({ error }) => error)?.error ?? null,
    refetch: () => Promise.all(parts.map((part) => part.refetch())),
    knownUntil: parts
      .map(({ data }) => data?.end)
      .filter((end) => end && end < span.end)
      .sort()[0],
  };
}
