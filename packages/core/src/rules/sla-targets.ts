import { slaLimits, type ClockAccount, type ClockState } from '../model/sla';
import { minute } from '../model/time';
import type { BusinessCalendar } from './business-calendar';
import { countedBy, unpausedStretches, whenCounted } from './business-time';
import { isPaused, type Clock } from './sla-clocks';

/** A clock held against its target. */
export interface TimedClock extends Clock {
  state: ClockState;
  targetMinutes: number | null;
  dueAt: string | null;
  /** Null once the warning has come, and while the clock stands still. */
  warnAt: string | null;
  /** Set when the clock ends, since business hours may change afterwards. */
  countedMs: number | null;
}

export function timeClock(
  clock: Clock,
  targetMinutes: number | null,
  calendar: BusinessCalendar,
): TimedClock {
  const after = (share: number): string | null =>
    targetMinutes === null ? null : whenCounted(calendar, clock, Math.round(targetMinutes * minute * share));
  const dueAt = after(1);
  const state = stateOf(clock, targetMinutes, dueAt);
  return {
    ...clock,
    state,
    targetMinutes,
    dueAt,
    warnAt: state === 'running' && !clock.warnedAt ? after(slaLimits.warnAt) : null,
    countedMs: clock.endedAt ? countedBy(calendar, clock, clock.endedAt) : null,
  };
}

function stateOf(clock: Clock, targetMinutes: number | null, dueAt: string | null): ClockState {
  if (!clock.endedAt) return isPaused(clock) ? 'paused' : 'running';
  if (dueAt !== null && clock.endedAt > dueAt) return 'missed';
  return targetMinutes === null || (clock.kind === 'reply' && !clock.replyId) ? 'waived' : 'met';
}

/** The earliest deadline, or warning, of the clocks that are running. */
export function nearest(clocks: TimedClock[], moment: 'dueAt' | 'warnAt'): string | null {
  const moments = clocks.flatMap((clock) => (clock.state === 'running' && clock[moment]) || []);
  return moments.sort()[0] ?? null;
}

/** How a clock came to stand where it does. A clock without a target has nothing to explain. */
export function accountOf(clock: TimedClock, calendar: BusinessCalendar, now: string): ClockAccount | null {
  const { kind, state, targetMinutes, startedAt, dueAt, endedAt, pauses } = clock;
  if (targetMinutes === null) return null;
  const until = endedAt ?? (dueAt && dueAt > now ? dueAt : now);
  const skipped = unpausedStretches(clock, Date.parse(until)).flatMap((span) =>
    calendar.holidaysWithin(span),
  );
  return {
    kind,
    state,
    targetMinutes,
    startedAt,
    dueAt,
    endedAt,
    countedMinutes: Math.floor((clock.countedMs ?? countedBy(calendar, clock, now)) / minute),
    pauses: pauses.map((pause) => ({ ...pause, to: pause.to ?? endedAt })),
    holidays: [...new Map(skipped.map((holiday) => [holiday.date, holiday])).values()],
  };
}
