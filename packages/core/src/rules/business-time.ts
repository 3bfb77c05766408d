import type { Pause } from '../model/sla';
import type { BusinessCalendar, Stretch } from './business-calendar';

/** A clock's start, and its pauses in order. */
export interface Run {
  startedAt: string;
  pauses: Pause[];
}

/** When the clock has counted `milliseconds` of open time. Null if a pause that still lasts comes first. */
export function whenCounted(calendar: BusinessCalendar, run: Run, milliseconds: number): string | null {
  let left = milliseconds;
  for (const [start, end] of countedStretches(calendar, run, Infinity)) {
    if (left <= end - start) return new Date(start + left).toISOString();
    left -= end - start;
  }
  return null;
}

/** The milliseconds of open time that the clock has counted by `instant`. */
export function countedBy(calendar: BusinessCalendar, run: Run, instant: string): number {
  let counted = 0;
  for (const [start, end] of countedStretches(calendar, run, Date.parse(instant))) counted += end - start;
  return counted;
}

/** The stretches between a clock's pauses, whether the desk is open in them or not. */
export function unpausedStretches({ startedAt, pauses }: Run, until: number): Stretch[] {
  const starts = [startedAt, ...pauses.map(({ to }) => to)];
  return starts.flatMap((from, index): Stretch[] => {
    const pause = pauses[index];
    const start = from === null ? Infinity : Date.parse(from);
    const end = pause ? Math.min(Date.parse(pause.from), until) : until;
    return start < end ? [[start, end]] : [];
  });
}

function* countedStretches(calendar: BusinessCalendar, run: Run, until: number): Generator<Stretch> {
  for (const stretch of unpausedStretches(run, until)) yield* calendar.openWithin(stretch);
}
