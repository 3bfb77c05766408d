import type { NotificationPrefs } from '../model/alert';
import { invalidField } from '../model/refusal';

export type QuietHours = Pick<NotificationPrefs, 'quietStart' | 'quietEnd' | 'timeZone'>;

// Building a formatter costs more than the write that asks for it.
const clocks = new Map<string, Intl.DateTimeFormat>();

/** Goes by the clock on the member's wall, from the start up to, but not including, the end. */
export function isQuiet({ quietStart, quietEnd, timeZone }: QuietHours, instant: string): boolean {
  if (quietStart === null || quietEnd === null) return false;
  const time = clockIn(timeZone).format(Date.parse(instant));
  return quietStart < quietEnd
    ? quietStart <= time && time < quietEnd
    : quietStart <= time || time < quietEnd;
}

export function requireUsableHours({ quietStart, quietEnd }: Omit<QuietHours, 'timeZone'>): void {
  if ((quietStart === null) !== (quietEnd === null)) {
    throw invalidField(quietStart ? 'quietEnd' : 'quietStart', 'Quiet hours need both a start and an end');
  }
  if (quietStart !== null && quietStart === quietEnd) {
    throw invalidField('quietEnd', 'Quiet hours must end at another time than they start');
  }
}

function clockIn(timeZone: string): Intl.DateTimeFormat {
  const clock =
    clocks.get(timeZone.toLowerCase()) ??
    new Intl.DateTimeFormat('en-GB', { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
  clocks.set(timeZone.toLowerCase(), clock);
  return clock;
}
