import { Temporal } from 'temporal-polyfill';
import { invalidField } from '../model/refusal';
import { reportLimits, type Interval, type ReportQuery } from '../model/report';
import type { Span } from './today';

/** Whole days of a zone, `from` and `to` included, and the instants that they span. */
export interface Period extends Span {
  from: string;
  to: string;
}

export interface Range extends Period {
  interval: Interval;
  timeZone: string;
}

const startOfNext: Record<Interval, (date: Temporal.PlainDate) => Temporal.PlainDate> = {
  day: (date) => date.add({ days: 1 }),
  week: (date) => date.add({ days: 8 - date.dayOfWeek }),
  month: (date) => date.with({ day: 1 }).add({ months: 1 }),
};

/** The days asked for, with the defaults filled in. */
export function rangeOf(query: ReportQuery, timeZone: string, now: string): Range {
  const today = Temporal.Instant.from(now).toZonedDateTimeISO(timeZone).toPlainDate();
  const last = query.to && query.to < today.toString() ? Temporal.PlainDate.from(query.to) : today;
  const first = Temporal.PlainDate.from(query.from ?? last.subtract({ days: reportLimits.usualDays - 1 }));
  const days = first.until(last).days + 1;
  if (days < 1) throw invalidField('from', `From must not be after ${last.toString()}`);
  if (first.until(last, { largestUnit: 'years' }).years >= reportLimits.years)
    throw invalidField('from', `A report can cover at most ${reportLimits.years} years`);

  const interval = query.interval ?? (days <= 62 ? 'day' : days <= 200 ? 'week' : 'month');
  return { ...periodOf(first, last.add({ days: 1 }), timeZone), interval, timeZone };
}

/** Cuts a range into calendar periods. The first and last may be shorter than the rest. */
export function* periodsOf({ from, to, interval, timeZone }: Range): Generator<Period> {
  const after = Temporal.PlainDate.from(to).add({ days: 1 });
  for (let date = Temporal.PlainDate.from(from), count = 1; !date.equals(after); count++) {
    if (count > reportLimits.periods)
      throw invalidField(
        'interval',
        `A report can have at most ${reportLimits.periods} periods: choose longer ones`,
      );
    const natural = startOfNext[interval](date);
    const next = Temporal.PlainDate.compare(natural, after) < 0 ? natural : after;
    yield periodOf(date, next, timeZone);
    date = next;
  }
}

function periodOf(first: Temporal.PlainDate, after: Temporal.PlainDate, timeZone: string): Period {
  const startOf = (date: Temporal.PlainDate): string =>
    new Date(date.toZonedDateTime(timeZone).epochMilliseconds).toISOString();
  return {
    from: first.toString(),
    to: after.subtract({ days: 1 }).toString(),
    start: startOf(first),
    end: startOf(after),
  };
}

/** Finds the period that holds a time, if one does. It takes milliseconds, which compare far faster than text. */
export function periodFinder<Cut extends Span>(periods: Cut[]): (time: number) => Cut | undefined {
  const starts = periods.map(({ start }) => Date.parse(start));
  const ends = periods.map(({ end }) => Date.parse(end));
  return (time) => {
    for (let low = 0, high = periods.length; low < high;) {
      const middle = (low + high) >> 1;
      if (time < (starts[middle] as number)) high = middle;
      else if (time >= (ends[middle] as number)) low = middle + 1;
      else return periods[middle];
    }
    return undefined;
  };
}
