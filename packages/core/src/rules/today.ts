import { day, later } from '../model/time';

/** From `start` up to, but not including, `end`. */
export interface Span {
  start: string;
  end: string;
}

// Zone arithmetic takes longer than the queries that need it, and the answer holds all day.
const latest = new Map<string, Span>();

/**
 * The calendar day that holds `instant` in a zone: 23 or 25 hours long when the clocks change.
 * It asks only `Intl`, so that the app needs no calendar library to filter offline.
 */
export function dayAround(instant: string, timeZone: string): Span {
  const known = latest.get(timeZone.toLowerCase());
  if (known && known.start <= instant && instant < known.end) return known;
  const dates = new Intl.DateTimeFormat('en', { timeZone });
  const now = Date.parse(instant);
  const isToday = (ms: number): boolean => dates.format(now + ms) === dates.format(now);
  const span = {
    start: later(instant, 1 - firstFailing((ms) => isToday(-ms))),
    end: later(instant, firstFailing(isToday)),
  };
  latest.set(timeZone.toLowerCase(), span);
  return span;
}

function firstFailing(holds: (ms: number) => boolean): number {
  let [inside, outside] = [0, 2 * day];
  while (outside - inside > 1) {
    const middle = Math.floor((inside + outside) / 2);
    if (holds(middle)) inside = middle;
    else outside = middle;
  }
  return outside;
}
