import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import type { Figures } from '@desk/core/model/report';
import { useColors } from '../../ui/tokens';
import type { ChartKind, Series } from './measures';
import { timeUnits } from './wording';

/** Where values land in the drawing. */
export interface Scale {
  /** The width of one period. */
  step: number;
  x: (index: number) => number;
  y: (value: number) => number;
}

const isBar = ({ shape }: Series): boolean => shape.endsWith('bar');

/** Bars stand on one another, in the order of their series. */
function baseOf(all: Series[], series: Series, figures: Figures): number {
  const below = isBar(series) ? all.slice(0, all.indexOf(series)).filter(isBar) : [];
  return below.reduce((sum, other) => sum + (other.of(figures) ?? 0), 0);
}

/** The top of the axis: a round value whose half is round too. */
export function ceilingOf({ series, unit }: ChartKind, periods: Figures[]): number {
  const tops = periods.flatMap((period) =>
    series.map((it) => baseOf(series, it, period) + (it.of(period) ?? 0)),
  );
  const half = Math.max(1, Math.max(...tops) / 2);
  const [size = 1] = unit === 'seconds' ? (timeUnits.find(([seconds]) => half >= seconds) ?? []) : [];
  const magnitude = size * 10 ** Math.floor(Math.log10(half / size));
  return 2 * Math.ceil(half / magnitude) * magnitude;
}

export function Marks({
  series,
  periods,
  scale,
}: {
  series: Series[];
  periods: Figures[];
  scale: Scale;
}): ReactNode {
  return series.map((it) => (
    <Shape
      key={it.label}
      series={it}
      d={isBar(it) ? barsOf(series, it, periods, scale) : lineOf(it, periods, scale)}
    />
  ));
}

export function Shape({ series, d }: { series: Series; d?: string }): ReactNode {
  const color = useColors()[series.color];
  const { shape } = series;
  if (isBar(series)) {
    const fillOpacity = shape === 'bar' ? 1 : 0.25;
    return <Path d={d ?? 'M3 2h10v10h-10z'} fill={color} fillOpacity={fillOpacity} stroke={color} />;
  }
  return (
    <Path
      {...{ d: d ?? 'M1 7h14', fill: 'none', stroke: color, strokeWidth: 2 }}
      strokeLinejoin="round"
      strokeLinecap="round"
      strokeDasharray={shape === 'dashed line' ? '4 5' : undefined}
    />
  );
}

function barsOf(all: Series[], series: Series, periods: Figures[], { step, x, y }: Scale): string {
  const width = Math.min(step * 0.6, 32);
  return periods
    .map((period, index) => {
      const [base, value] = [baseOf(all, series, period), series.of(period)];
      return value ? `M${x(index) - width / 2} ${y(base)}V${y(base + value)}h${width}V${y(base)}z` : '';
    })
    .join('');
}

// A period without a value leaves a gap, and a value between two gaps is a dot.
function lineOf(series: Series, periods: Figures[], { x, y }: Scale): string {
  const values = periods.map((period) => series.of(period));
  const has = (index: number): boolean => typeof values[index] === 'number';
  return values
    .map((value, index) => {
      if (value === null) return '';
      if (has(index - 1)) return `L${x(index)} ${y(value)}`;
      const dot = has(index + 1) ? '' : 'm-1.5 0a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0 -3 0';
      return `M${x(index)} ${y(value)}${dot}`;
    })
    .join('');
}
