import { useSyncExternalStore } from 'react';
import { day, hour, minute } from '@desk/core/model/time';

const formats = {
  time: new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' }),
  day: new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' }),
  date: new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' }),
  number: new Intl.NumberFormat(),
};

export function formatNumber(value: number): string {
  return formats.number.format(value);
}

/** "1 ticket" or "1,200 tickets". */
export function formatCount(count: number, one: string, many: string = `${one}s`): string {
  return `${formatNumber(count)} ${count === 1 ? one : many}`;
}

export function formatTime(instant: string): string {
  return formats.time.format(new Date(instant));
}

/** The year is left out while it is this one. */
export function formatDay(instant: string): string {
  const date = new Date(instant);
  return formats[date.getFullYear() === new Date().getFullYear() ? 'day' : 'date'].format(date);
}

/** The day is left out while it is today. */
export function formatMoment(instant: string): string {
  const today = new Date(instant).toDateString() === new Date().toDateString();
  return today ? formatTime(instant) : `${formatDay(instant)}, ${formatTime(instant)}`;
}

/** "5m", "3h" or "2d". Phones have no Intl.RelativeTimeFormat. */
export function formatSpan(milliseconds: number): string {
  const [unit, letter] = milliseconds < hour ? [minute, 'm'] : milliseconds < day ? [hour, 'h'] : [day, 'd'];
  return formatNumber(Math.max(1, Math.floor(milliseconds / unit))) + letter;
}

export function formatAgo(instant: string, now: number): string {
  const passed = now - Date.parse(instant);
  if (passed < minute) return 'now';
  return passed < 7 * day ? formatSpan(passed) : formatDay(instant);
}

export function capitalized(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

const tickMs = minute / 2;

function onTick(listener: () => void): () => void {
  const timer = setInterval(listener, tickMs);
  return () => clearInterval(timer);
}

/** The time, for labels such as "5m" that must move on while the screen stays open. */
export function useNow(): number {
  return useSyncExternalStore(onTick, () => Math.floor(Date.now() / tickMs) * tickMs);
}
