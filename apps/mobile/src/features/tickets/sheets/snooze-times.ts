import { hour, minute } from '@desk/core/model/time';

export interface SnoozeTime {
  label: string;
  until: string;
}

const morningHour = 9;
const step = 5 * minute;

/** The usual choices, in the device's zone. */
export function snoozeTimes(now: number): SnoozeTime[] {
  const inHours = (hours: number): string =>
    new Date(Math.ceil((now + hours * hour) / step) * step).toISOString();
  const daysToMonday = (8 - new Date(now).getDay()) % 7;
  return [
    { label: 'In an hour', until: inHours(1) },
    { label: 'In three hours', until: inHours(3) },
    { label: 'Tomorrow', until: morningIn(1, now) },
    { label: 'Next week', until: morningIn(daysToMonday > 1 ? daysToMonday : daysToMonday + 7, now) },
  ];
}

// By the calendar, since a day with a clock change does not have 24 hours.
export function morningIn(days: number, now: number): string {
  const today = new Date(now);
  return new Date(today.getFullYear(), today.getMonth(), today.getDate() + days, morningHour).toISOString();
}
