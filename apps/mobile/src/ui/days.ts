import type { Span } from '@desk/core/rules/today';

/** A day on the device's calendar, such as 2027-01-06. `Date` knows that zone, so no library is loaded for it. */
export type Day = string;

export function dayOf(instant: string | number | Date): Day {
  const date = new Date(instant);
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

/** The day that an address names, if it names one. */
export function dayIn(text: string | undefined): Day | undefined {
  return text && /^2\d{3}-\d\d-\d\d$/.test(text) && dayOf(dateAt(text)) === text ? text : undefined;
}

export function dateAt(day: Day, hour: number = 0): Date {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  return new Date(year, month - 1, date, hour);
}

/** An instant that falls on the day, whatever the clocks do in it. */
export function noonOf(day: Day): string {
  return dateAt(day, 12).toISOString();
}

// By date and not by milliseconds: a day can have 23 or 25 hours.
export function plusDays(day: Day, count: number): Day {
  const noon = dateAt(day, 12);
  return dayOf(noon.setDate(noon.getDate() + count));
}

export function mondayOf(day: Day): Day {
  return plusDays(day, -((dateAt(day, 12).getDay() + 6) % 7));
}

export function daysFrom(first: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, index) => plusDays(first, index));
}

export function spanOf(first: Day, days: number = 1): Span {
  return { start: dateAt(first).toISOString(), end: dateAt(plusDays(first, days)).toISOString() };
}

const formats = {
  month: new Intl.DateTimeFormat(undefined, { month: 'long', year: 'numeric' }),
  weekday: new Intl.DateTimeFormat(undefined, { weekday: 'short' }),
  full: new Intl.DateTimeFormat(undefined, { weekday: 'long', day: 'numeric', month: 'long' }),
};

export function formatAs(format: keyof typeof formats, day: Day): string {
  return formats[format].format(dateAt(day, 12));
}

export function nearName(day: Day, today: Day): string | undefined {
  return day === today ? 'Today' : day === plusDays(today, 1) ? 'Tomorrow' : undefined;
}
