import { weekdays, type Week, type Weekday } from '@desk/core/model/business-hours';
import type { TargetKind } from '@desk/core/model/sla';

export const targetNames: Record<TargetKind, string> = { reply: 'Reply', resolution: 'Resolution' };

/** In hours however many they are: a business day has no fixed length. */
export function formatMinutes(total: number): string {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return [hours > 0 && `${hours}h`, (minutes > 0 || hours === 0) && `${minutes}m`].filter(Boolean).join(' ');
}

export function weekdayName(weekday: Weekday, length: 'short' | 'long'): string {
  // 1 January 2024 was a Monday.
  return new Date(2024, 0, 1 + weekdays.indexOf(weekday), 12).toLocaleDateString(undefined, {
    weekday: length,
  });
}

/** Such as "Mon–Fri 09:00–17:00; Sat 10:00–14:00". */
export function weekInWords(week: Week): string {
  const runs: { first: Weekday; last: Weekday; hours: string }[] = [];
  for (const weekday of weekdays) {
    const hours = week[weekday].map(({ from, to }) => `${from}–${to}`).join(', ');
    const run = runs.at(-1);
    if (run?.hours === hours) run.last = weekday;
    else runs.push({ first: weekday, last: weekday, hours });
  }
  return runs
    .filter(({ hours }) => hours)
    .map(({ first, last, hours }) => {
      const days = [...new Set([first, last])].map((weekday) => weekdayName(weekday, 'short'));
      return `${days.join('–')} ${hours}`;
    })
    .join('; ');
}
