import { intervals, type ReportQuery } from '@desk/core/model/report';
import { dayOf } from '../../ui/days';
import type { ReportParams } from './places';

interface Preset {
  value: string;
  label: string;
  /** Its first and last day, from today's year, month and date. */
  days(year: number, month: number, date: number): [Date, Date];
}

function lastDays(count: number): Preset {
  return {
    value: `${count}d`,
    label: `Last ${count} days`,
    days: (year, month, date) => [new Date(year, month, date - count + 1), new Date(year, month, date)],
  };
}

const usual = lastDays(30);

export const presets: Preset[] = [
  lastDays(7),
  usual,
  lastDays(90),
  {
    value: 'month',
    label: 'This month',
    days: (year, month, date) => [new Date(year, month), new Date(year, month, date)],
  },
  {
    value: 'last-month',
    label: 'Last month',
    days: (year, month) => [new Date(year, month - 1), new Date(year, month, 0)],
  },
  {
    value: '12m',
    label: 'Last 12 months',
    days: (year, month, date) => [new Date(year, month - 11), new Date(year, month, date)],
  },
];

/** Undefined where dates were chosen. */
export function presetOf({ range, from }: ReportParams): Preset | undefined {
  return from ? undefined : (presets.find(({ value }) => value === range) ?? usual);
}

export function queryOf(params: ReportParams, now: number, timeZone: string): ReportQuery {
  const today = new Date(now);
  const days = presetOf(params)?.days(today.getFullYear(), today.getMonth(), today.getDate());
  const [from, to] = days?.map(dayOf) ?? [params.from, params.to];
  const interval = intervals.find((known) => known === params.interval);
  return { from, to, interval, timeZone, agentUid: params.agent };
}
