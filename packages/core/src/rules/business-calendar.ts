import { Temporal } from 'temporal-polyfill';
import { minuteOfDay, weekdays, type Holiday, type Period, type Schedule } from '../model/business-hours';
import { day, minute } from '../model/time';

/** Milliseconds since 1970, from the first up to but not including the second. */
export type Stretch = readonly [number, number];

type DatedHoliday = Pick<Holiday, 'date' | 'name'>;

export interface BusinessCalendar {
  /** The open stretches within `span`, in order. The span may end at Infinity. */
  openWithin(span: Stretch): Generator<Stretch>;
  /** The holidays within `span` that fall on a day which would have been open. */
  holidaysWithin(span: Stretch): DatedHoliday[];
}

/**
 * A moment is open when the wall clock shows an open time on a day that is no holiday. So an hour
 * that the clocks repeat counts twice, and one that they skip not at all.
 *
 * Zone arithmetic costs more than a ticket write, so each UTC day is worked out once. Keep the calendar.
 */
export function businessCalendar({ timeZone, week, holidays }: Schedule): BusinessCalendar {
  const names = new Map(holidays.map(({ date, name, yearly }) => [yearly ? monthAndDay(date) : date, name]));
  const openByDay = new Map<number, Stretch[]>();

  function holidayOn(localDay: number): DatedHoliday | undefined {
    const date = new Date(localDay * day).toISOString().slice(0, 10);
    const name = names.get(date) ?? names.get(monthAndDay(date));
    return name === undefined ? undefined : { date, name };
  }

  function usualHoursOn(localDay: number): Period[] {
    return week[weekdays[(new Date(localDay * day).getUTCDay() + 6) % 7] ?? 'monday'];
  }

  function openAtOffset([start, end]: Stretch, offset: number): Stretch[] {
    return daysOf([start + offset, end + offset])
      .filter((localDay) => !holidayOn(localDay))
      .flatMap((localDay) => {
        const instantOf = (time: string): number => localDay * day + minuteOfDay(time) * minute - offset;
        const periods = usualHoursOn(localDay);
        return periods.flatMap(({ from, to }) => overlap([instantOf(from), instantOf(to)], [start, end]));
      });
  }

  function openOn(utcDay: number): Stretch[] {
    const open =
      openByDay.get(utcDay) ??
      steadyParts([utcDay * day, (utcDay + 1) * day], timeZone).flatMap((part) =>
        openAtOffset(part, zoned(part[0], timeZone).offsetNanoseconds / 1e6),
      );
    openByDay.set(utcDay, open);
    return open;
  }

  return {
    *openWithin(span) {
      for (let utcDay = Math.floor(span[0] / day); utcDay * day < span[1]; utcDay++) {
        for (const open of openOn(utcDay)) yield* overlap(open, span);
      }
    },
    holidaysWithin([start, end]) {
      const onWall = (instant: number): number => instant + zoned(instant, timeZone).offsetNanoseconds / 1e6;
      return daysOf([onWall(start), onWall(end)])
        .filter((localDay) => usualHoursOn(localDay).length > 0)
        .flatMap((localDay) => holidayOn(localDay) ?? []);
    },
  };
}

/** Splits a day where the clocks change. Looking for a change takes long, so the offsets are compared first. */
function steadyParts([start, end]: Stretch, timeZone: string): Stretch[] {
  const first = zoned(start, timeZone);
  if (first.offsetNanoseconds === zoned(end - 1, timeZone).offsetNanoseconds) return [[start, end]];
  const change = first.getTimeZoneTransition('next')?.epochMilliseconds ?? end;
  return [
    [start, change],
    [change, end],
  ];
}

function zoned(instant: number, timeZone: string): Temporal.ZonedDateTime {
  return Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(timeZone);
}

function daysOf([start, end]: Stretch): number[] {
  const first = Math.floor(start / day);
  return Array.from({ length: Math.ceil(end / day) - first }, (_, index) => first + index);
}

function overlap(one: Stretch, other: Stretch): Stretch[] {
  const [start, end] = [Math.max(one[0], other[0]), Math.min(one[1], other[1])];
  return start < end ? [[start, end]] : [];
}

function monthAndDay(date: string): string {
  return date.slice(5);
}
