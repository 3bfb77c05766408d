import type { Interval } from '@desk/core/model/report';
import { day, hour, minute, second } from '@desk/core/model/time';
import { noonOf } from '../../ui/days';
import { formatDay, formatNumber } from '../../ui/format';

const nothing = '–';

const monthFormat = new Intl.DateTimeFormat(undefined, { month: 'short', year: 'numeric' });

export const timeUnits: [seconds: number, letter: string][] = [
  [day / second, 'd'],
  [hour / second, 'h'],
  [minute / second, 'm'],
  [1, 's'],
];

/** The two largest units: "2d 4h", "3h 5m" or "40s". */
export function formatDuration(seconds: number | null): string {
  if (seconds === null) return nothing;
  const first = timeUnits.findIndex(([size]) => seconds >= size);
  if (first < 0) return '0s';
  let left = seconds;
  const parts = timeUnits.slice(first, first + 2).map(([size, letter]) => {
    const count = Math.floor(left / size);
    left %= size;
    return count > 0 ? formatNumber(count) + letter : '';
  });
  return parts.join(' ').trim();
}

export function formatPercent(percent: number | null): string {
  return percent === null ? nothing : `${formatNumber(percent)}%`;
}

interface Days {
  from: string;
  to: string;
}

export function daysInWords({ from, to }: Days): string {
  // A line may break between the dates, but not within one.
  return [...new Set([from, to])]
    .map((date) => formatDay(noonOf(date)).replaceAll(' ', '\u00a0'))
    .join(' – ');
}

export function periodInWords(period: Days, interval: Interval): string {
  return interval === 'month' ? monthFormat.format(new Date(noonOf(period.from))) : daysInWords(period);
}
