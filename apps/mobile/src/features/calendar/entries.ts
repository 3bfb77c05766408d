import type { CalendarItem } from '@desk/core/model/calendar';
import type { Ticket } from '@desk/core/model/ticket';
import { spanOf, type Day } from '../../ui/days';

export type Entry = { id: string; day: Day } & (
  | { kind: 'heading' }
  | { kind: 'item'; at: string; item: CalendarItem }
  | { kind: TicketMoment; at: string; ticket: Ticket }
);

export type TicketMoment = keyof typeof timeFields;

export interface Dated extends Record<TicketMoment, Ticket[]> {
  items: CalendarItem[];
}

const timeFields = { due: 'dueAt', snoozed: 'snoozedUntil' } as const;

/** A day's items and tickets in order of time. An item is listed on every day that it reaches into. */
export function entriesOn(day: Day, dated: Dated): Entry[] {
  const { start, end } = spanOf(day);
  const planned = dated.items
    .filter(({ startAt, endAt }) => startAt < end && endAt > start)
    .map((item) => ({ kind: 'item' as const, id: `${day} ${item.id}`, day, at: item.startAt, item }));
  const tickets = (['due', 'snoozed'] as const)
    .flatMap((kind) =>
      dated[kind].map((ticket) => ({
        kind,
        id: `${kind} ${ticket.id}`,
        day,
        at: ticket[timeFields[kind]] ?? '',
        ticket,
      })),
    )
    .filter(({ at }) => start <= at && at < end);
  return [...planned, ...tickets].sort((one, other) => Date.parse(one.at) - Date.parse(other.at));
}

/** Each day that has something, under its heading. */
export function agendaOf(days: Day[], dated: Dated): Entry[] {
  return days.flatMap((day) => {
    const entries = entriesOn(day, dated);
    return entries.length > 0 ? [{ kind: 'heading', id: day, day }, ...entries] : [];
  });
}
