import { z } from 'zod';
import { targetKinds } from '@desk/core/model/sla';
import type { Ticket } from '@desk/core/model/ticket';
import type { Clocks } from '@desk/core/rules/sla-clocks';
import { nearest, timeClock, type TimedClock } from '@desk/core/rules/sla-targets';
import type { Write } from '../../desk/desk';
import { cancelJob, enqueue, type Job } from '../../jobs/job';
import { saveComputed } from '../tickets';
import { storeClocks } from './clocks';
import type { Terms } from './terms';

/** A ticket has one, set for its next warning. So due work is found by time, and never by looking at tickets. */
export const warningJob: Job<{ ticketId: string }> = {
  kind: 'sla-warning',
  payload: z.object({ ticketId: z.string() }),
  attempts: 20,
};

/** Holds a ticket's clocks against the terms and stores them, with the due date and warning that follow. */
export async function keepClocks(
  write: Write,
  ticket: Ticket,
  terms: Terms,
  { stored, clocks }: { stored: Clocks<TimedClock>; clocks: Clocks },
): Promise<void> {
  const timed = targetKinds.flatMap((kind) => {
    const clock = clocks[kind];
    const judgedBefore = clock?.endedAt && clock === stored[kind];
    if (!clock || judgedBefore) return [];
    return timeClock(clock, terms.targetFor(ticket.priority, kind), terms.calendar);
  });
  await storeClocks(write, ticket, timed);

  const dueAt = nearest(timed, 'dueAt');
  if (!ticket.dueSetByHand && dueAt !== ticket.dueAt) await saveComputed(write, ticket, { dueAt });

  const warnAt = nearest(timed, 'warnAt');
  if (warnAt !== nearest(Object.values(stored), 'warnAt')) await scheduleWarning(write, ticket, warnAt);
}

export function scheduleWarning(write: Write, { id }: Ticket, runAt: string | null): Promise<void> {
  return runAt
    ? enqueue(write, warningJob, { ticketId: id }, { runAt, name: id })
    : cancelJob(write, warningJob, id);
}
