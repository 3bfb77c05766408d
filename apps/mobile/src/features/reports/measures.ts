import { percentOf, type Figures, type Times } from '@desk/core/model/report';
import { formatNumber } from '../../ui/format';
import type { Color } from '../../ui/tokens';
import { formatDuration, formatPercent } from './wording';

/** One figure in words, for the totals and the tables. */
export interface Measure {
  label: string;
  value(figures: Figures): string;
  detail?(figures: Figures): string | false;
}

function timeMeasure(label: string, of: (figures: Figures) => Times): Measure {
  return {
    label,
    value: (figures) => formatDuration(of(figures).medianSeconds),
    detail: (figures) => of(figures).count > 0 && `90% in ${formatDuration(of(figures).p90Seconds)}`,
  };
}

function shareMeasure(label: string, of: (figures: Figures) => [part: number, rest: number]): Measure {
  return {
    label,
    value: (figures) => formatPercent(percentOf(...of(figures))),
    detail(figures) {
      const [part, rest] = of(figures);
      return part + rest > 0 && `${formatNumber(part)} of ${formatNumber(part + rest)}`;
    },
  };
}

export const measures: Measure[] = [
  { label: 'Created', value: ({ created }) => formatNumber(created) },
  { label: 'Resolved', value: ({ resolved }) => formatNumber(resolved) },
  { label: 'Backlog', value: ({ backlog }) => formatNumber(backlog) },
  timeMeasure('First reply', ({ firstReply }) => firstReply),
  timeMeasure('Resolution', ({ resolution }) => resolution),
  shareMeasure('SLA met', ({ sla }) => [sla.met, sla.missed]),
  shareMeasure('Rated good', ({ ratings }) => [ratings.good, ratings.bad]),
];

/** Within a chart no two series share a shape, so colour never stands alone. */
export interface Series {
  label: string;
  shape: 'bar' | 'hollow bar' | 'line' | 'dashed line';
  color: Color;
  of(figures: Figures): number | null;
}

export interface ChartKind {
  title: string;
  unit: 'count' | 'seconds';
  series: Series[];
  /** Shown in place of a chart with nothing in it. */
  empty: string;
}

function timeChart(title: string, empty: string, of: (figures: Figures) => Times): ChartKind {
  return {
    title,
    empty,
    unit: 'seconds',
    series: [
      { label: 'Median', shape: 'line', color: 'accent', of: (figures) => of(figures).medianSeconds },
      {
        label: '90th percentile',
        shape: 'dashed line',
        color: 'pending',
        of: (figures) => of(figures).p90Seconds,
      },
    ],
  };
}

export const charts: ChartKind[] = [
  {
    title: 'Created and resolved',
    unit: 'count',
    empty: 'No tickets were created or resolved',
    series: [
      { label: 'Created', shape: 'hollow bar', color: 'new', of: ({ created }) => created },
      { label: 'Resolved', shape: 'line', color: 'resolved', of: ({ resolved }) => resolved },
    ],
  },
  {
    title: 'Backlog',
    unit: 'count',
    empty: 'No tickets were left unresolved',
    series: [{ label: 'Unresolved at the end', shape: 'line', color: 'open', of: ({ backlog }) => backlog }],
  },
  timeChart('Time to first reply', 'No new ticket has a reply', ({ firstReply }) => firstReply),
  timeChart('Time to resolution', 'No tickets were resolved', ({ resolution }) => resolution),
  {
    title: 'SLA targets',
    unit: 'count',
    empty: 'No targets ended',
    series: [
      { label: 'Met', shape: 'hollow bar', color: 'accent', of: ({ sla }) => sla.met },
      { label: 'Missed', shape: 'bar', color: 'danger', of: ({ sla }) => sla.missed },
    ],
  },
  {
    title: 'Ratings',
    unit: 'count',
    empty: 'No customer gave a rating',
    series: [
      { label: 'Good', shape: 'hollow bar', color: 'accent', of: ({ ratings }) => ratings.good },
      { label: 'Bad', shape: 'bar', color: 'danger', of: ({ ratings }) => ratings.bad },
    ],
  },
];
