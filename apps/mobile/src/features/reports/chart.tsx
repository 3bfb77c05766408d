import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type PointerEvent } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { Figures, Report } from '@desk/core/model/report';
import { formatNumber } from '../../ui/format';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/tokens';
import type { ChartKind } from './measures';
import { ceilingOf, Marks, Shape, type Scale } from './plot';
import { formatDuration, periodInWords } from './wording';

const height = 144;
// Half a line of the axis's text, so that its labels sit level with their grid lines.
const inset = 8;
const axisWidth = 48;

/** The legend gives the totals, or the period under the pointer or finger. The table by period has them all. */
export function Chart({ kind, report }: { kind: ChartKind; report: Report }): ReactNode {
  const { periods, interval, total } = report;
  const [pointed, setPointed] = useState<number>();
  const period = pointed === undefined ? undefined : periods[pointed];
  const isEmpty = periods.every((figures) =>
    kind.series.every((series) => series.of(figures) === (kind.unit === 'count' ? 0 : null)),
  );
  return (
    <Stack gap="s">
      <Inline>
        <Text strong heading={2} style={{ flex: 1 }}>
          {kind.title}
        </Text>
        <Text size="small" color="muted">
          {period && periodInWords(period, interval)}
        </Text>
      </Inline>
      {isEmpty ? (
        <Text size="small" color="muted">
          {kind.empty} in this period.
        </Text>
      ) : (
        <>
          <Legend kind={kind} figures={period ?? total} />
          <Drawing {...{ kind, report, pointed }} onPoint={setPointed} />
        </>
      )}
    </Stack>
  );
}

function Legend({ kind, figures }: { kind: ChartKind; figures: Figures }): ReactNode {
  return (
    <Inline gap="l" wrap style={{ rowGap: 0 }}>
      {kind.series.map((series) => (
        <Inline key={series.label} gap="xs">
          <Svg aria-hidden width={16} height={14}>
            <Shape series={series} />
          </Svg>
          <Text size="small" color="muted">
            {series.label}{' '}
            <Text size="small" strong>
              {inWords(kind, series.of(figures))}
            </Text>
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}

interface DrawingProps {
  kind: ChartKind;
  report: Report;
  pointed: number | undefined;
  onPoint: (index: number | undefined) => void;
}

function Drawing({ kind, report, pointed, onPoint }: DrawingProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { periods, interval } = report;
  const ceiling = ceilingOf(kind, periods);
  const ticks = [ceiling, ceiling / 2, 0];
  const step = width / periods.length;
  const scale: Scale = {
    step,
    x: (index) => (index + 0.5) * step,
    y: (value) => height - inset - (value / ceiling) * (height - 2 * inset),
  };
  const pointAt = (x: number): void =>
    onPoint(Math.max(0, Math.min(Math.floor(x / step), periods.length - 1)));
  const ends = [
    ...new Set([report.from, report.to].map((date) => periodInWords({ from: date, to: date }, interval))),
  ];
  return (
    <View accessible role="img" aria-label={summaryOf(kind, report)}>
      <Inline>
        <View style={{ width: axisWidth, height, justifyContent: 'space-between', alignItems: 'flex-end' }}>
          {ticks.map((tick) => (
            <Text key={tick} size="caption" color="muted" numberOfLines={1}>
              {tick === 0 ? formatNumber(0) : inWords(kind, tick)}
            </Text>
          ))}
        </View>
        <View
          testID={kind.title}
          style={{ flex: 1, height }}
          onLayout={({ nativeEvent }: LayoutChangeEvent) => setWidth(nativeEvent.layout.width)}
          onPointerMove={({ nativeEvent }: PointerEvent) => pointAt(nativeEvent.offsetX)}
          onPointerLeave={({ nativeEvent }: PointerEvent) =>
            nativeEvent.pointerType === 'mouse' && onPoint(undefined)
          }
          onStartShouldSetResponder={() => true}
          onResponderGrant={({ nativeEvent }) => pointAt(nativeEvent.locationX)}
          onResponderMove={({ nativeEvent }) => pointAt(nativeEvent.locationX)}
          onResponderTerminate={() => onPoint(undefined)}
        >
          <View style={{ position: 'absolute', pointerEvents: 'none' }}>
            <Svg width={width} height={height}>
              {pointed !== undefined && (
                <Rect x={pointed * step} width={step} height={height} fill={colors.pressed} />
              )}
              <Path d={ticks.map((tick) => `M0 ${scale.y(tick)}H${width}`).join('')} stroke={colors.line} />
              <Marks series={kind.series} periods={periods} scale={scale} />
            </Svg>
          </View>
        </View>
      </Inline>
      <Inline style={{ paddingLeft: axisWidth + space.s, justifyContent: 'space-between' }}>
        {ends.map((end) => (
          <Text key={end} size="caption" color="muted">
            {end}
          </Text>
        ))}
      </Inline>
    </View>
  );
}

function summaryOf(kind: ChartKind, { periods, interval }: Report): string {
  const courses = kind.series.flatMap((series) => {
    const known = periods.flatMap((period) => {
      const value = series.of(period);
      return value === null ? [] : { value, when: periodInWords(period, interval) };
    });
    const [latest, [highest]] = [known.at(-1), known.sort((one, other) => other.value - one.value)];
    if (!latest || !highest) return [];
    const peak = `highest ${inWords(kind, highest.value)} (${highest.when})`;
    return `${series.label}: ${peak}, latest ${inWords(kind, latest.value)} (${latest.when}).`;
  });
  return [`${kind.title} by ${interval}.`, ...courses].join(' ');
}

function inWords({ unit }: ChartKind, value: number | null): string {
  return unit === 'seconds' ? formatDuration(value) : formatNumber(value ?? 0);
}
