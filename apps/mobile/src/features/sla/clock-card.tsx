import type { ReactNode } from 'react';
import { slaLimits, type ClockAccount, type Pause } from '@desk/core/model/sla';
import { noonOf } from '../../ui/days';
import { formatDay, formatMoment } from '../../ui/format';
import { Inline, Stack } from '../../ui/layout';
import { Meter } from '../../ui/meter';
import { Text } from '../../ui/text';
import { radius, useColors, type Color } from '../../ui/tokens';
import { formatMinutes, targetNames } from './wording';

export function ClockCard({ clock, asOf }: { clock: ClockAccount; asOf: string }): ReactNode {
  const { kind, targetMinutes, countedMinutes } = clock;
  const [standing, color] = standingOf(clock, asOf);
  return (
    <Stack gap="s" pad="m" style={{ borderWidth: 1, borderColor: useColors().line, borderRadius: radius.m }}>
      <Inline>
        <Text strong heading={3} style={{ flex: 1 }}>
          {`${targetNames[kind]} within ${formatMinutes(targetMinutes)}`}
        </Text>
        <Text size="small" strong color={color}>
          {standing}
        </Text>
      </Inline>
      <Meter share={countedMinutes / targetMinutes} color={color} />
      <Stack>
        {factsOf(clock).map(([label, value], index) => (
          <Inline key={index} style={{ alignItems: 'flex-start' }}>
            <Text size="small" color="muted" style={{ minWidth: 72, flexShrink: 0 }}>
              {label}
            </Text>
            <Text size="small">{value}</Text>
          </Inline>
        ))}
      </Stack>
    </Stack>
  );
}

function standingOf(
  { state, dueAt, targetMinutes, countedMinutes }: ClockAccount,
  asOf: string,
): [string, Color] {
  if (state === 'met') return ['Met', 'resolved'];
  if (state === 'missed') return ['Missed', 'danger'];
  if (state === 'waived') return ['Not needed', 'muted'];
  const late = dueAt !== null && dueAt < asOf;
  const left = `${formatMinutes(Math.max(0, targetMinutes - countedMinutes))} left`;
  if (state === 'paused') return late ? ['Paused, overdue', 'danger'] : [`Paused, ${left}`, 'pending'];
  if (late) return ['Overdue', 'danger'];
  return [left, countedMinutes >= targetMinutes * slaLimits.warnAt ? 'high' : 'accent'];
}

function factsOf({ countedMinutes, startedAt, dueAt, endedAt, pauses, holidays }: ClockAccount): string[][] {
  return [
    ['Counted', `${formatMinutes(countedMinutes)} since ${formatMoment(startedAt)}`],
    ...pauses.map((pause) => [pause.reason === 'pending' ? 'Pending' : 'Resolved', pauseInWords(pause)]),
    ...holidays.map(({ date, name }) => ['Holiday', `${name}, ${formatDay(noonOf(date))}`]),
    ...(dueAt ? [['Due', formatMoment(dueAt)]] : []),
    ...(endedAt ? [['Ended', formatMoment(endedAt)]] : []),
  ];
}

function pauseInWords({ from, to }: Pause): string {
  return `${to ? `${formatMoment(from)} to ${formatMoment(to)}` : `since ${formatMoment(from)}`}, not counted`;
}
