import type { Pause, TargetKind } from '../model/sla';
import type { Status } from '../model/ticket';
import type { TimelineItem } from '../model/timeline';
import type { Run } from './business-time';

/** What has happened to one wait. It is kept even without a target, so that a later target knows its start. */
export interface Clock extends Run {
  kind: TargetKind;
  /** The resolution is round 0. Each wait for a reply is the next round. */
  round: number;
  endedAt: string | null;
  /** The reply that ended it. */
  replyId: string | null;
  warnedAt: string | null;
}

/** A ticket's resolution clock and its latest reply clock. */
export type Clocks<Kept extends Clock = Clock> = Partial<Record<TargetKind, Kept>>;

export interface Step {
  at: string;
  /** The ticket's status after the step. */
  status: Status;
  /** The request came in, or the customer wrote again. */
  asked?: boolean;
  replyId?: string;
}

/** The clocks that a step starts, pauses, resumes or ends. One that it leaves alone is returned as it was given. */
export function advanceClocks(clocks: Clocks, step: Step): Clocks {
  const resolution = clocks.resolution ?? (step.asked ? started('resolution', 0, step.at) : undefined);
  const reply = advanceReply(clocks.reply, step);
  return {
    reply: reply && !reply.endedAt ? follow(reply, step) : reply,
    resolution: resolution && follow(isDone(step.status) ? resolution : reopened(resolution), step),
  };
}

/** A withdrawn reply answered nothing: the wait goes on, or ends with the next reply that stands. */
export function withoutReply(clock: Clock, next: Pick<TimelineItem, 'id' | 'createdAt'> | undefined): Clock {
  return { ...clock, endedAt: next?.createdAt ?? null, replyId: next?.id ?? null };
}

export function isDone(status: Status): boolean {
  return status === 'resolved' || status === 'closed';
}

function advanceReply(clock: Clock | undefined, { at, asked, replyId }: Step): Clock | undefined {
  if (!clock || clock.endedAt) return asked ? started('reply', (clock?.round ?? 0) + 1, at) : clock;
  return replyId ? { ...clock, endedAt: notBefore(clock, at), replyId } : clock;
}

function started(kind: TargetKind, round: number, startedAt: string): Clock {
  return { kind, round, startedAt, pauses: [], endedAt: null, replyId: null, warnedAt: null };
}

// Resolving and reopening buys no fresh time: the clock carries on as after a pause.
function reopened(clock: Clock): Clock {
  if (!clock.endedAt) return clock;
  const pause: Pause = { from: clock.endedAt, to: null, reason: 'resolved' };
  return { ...clock, endedAt: null, pauses: [...resumed(clock, clock.endedAt).pauses, pause] };
}

function follow(clock: Clock, { status, at }: Step): Clock {
  if (clock.endedAt) return clock;
  if (isDone(status)) return { ...clock, endedAt: notBefore(clock, at) };
  if (status !== 'pending') return resumed(clock, at);
  if (isPaused(clock)) return clock;
  return { ...clock, pauses: [...clock.pauses, { from: notBefore(clock, at), to: null, reason: 'pending' }] };
}

export function isPaused({ pauses }: Run): boolean {
  return pauses.at(-1)?.to === null;
}

function resumed(clock: Clock, at: string): Clock {
  if (!isPaused(clock)) return clock;
  const to = notBefore(clock, at);
  return { ...clock, pauses: clock.pauses.map((pause) => ({ ...pause, to: pause.to ?? to })) };
}

// Mail keeps its true arrival time, so a step can be dated before the one that it follows.
function notBefore({ startedAt, pauses }: Clock, at: string): string {
  const last = pauses.at(-1);
  const latest = last?.to ?? last?.from ?? startedAt;
  return at > latest ? at : latest;
}
