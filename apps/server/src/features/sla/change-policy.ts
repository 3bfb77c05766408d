import { setImmediate } from 'node:timers/promises';
import { z } from 'zod';
import { systemActor } from '@desk/core/model/actor';
import type { Happenings } from '@desk/core/model/happening';
import { requireVersion } from '@desk/core/model/refusal';
import type { SlaPolicy } from '@desk/core/model/sla';
import type { Ticket } from '@desk/core/model/ticket';
import type { Clock } from '@desk/core/rules/sla-clocks';
import { timeClock } from '@desk/core/rules/sla-targets';
import type { Write } from '../../desk/desk';
import { readSetting, saveSetting } from '../../desk/settings';
import { enqueue, handle, type Job, type JobHandler } from '../../jobs/job';
import { recordAudit } from '../audit';
import { findTicket } from '../tickets';
import { loadClocks, runningClocks } from './clocks';
import { keepClocks } from './keep-clocks';
import { loadTerms, policySetting, type Terms } from './terms';

const retimingJob: Job<null> = { kind: 'sla-retiming', payload: z.null(), attempts: 20, concurrency: 1 };

// Other writes get their turn between batches.
const ticketsAtOnce = 50;

export async function changePolicy(write: Write, given: SlaPolicy): Promise<SlaPolicy> {
  requireVersion(await readSetting(write, policySetting), given.version);
  const holidays = given.holidays.toSorted((one, other) => one.date.localeCompare(other.date));
  const policy = { ...given, holidays, version: given.version + 1 };
  await saveSetting(write, policySetting, policy);
  await recordAudit(write, 'Changed the SLA policy', policy.enabled ? undefined : 'Targets are off');
  await askForRetiming(write);
  return policy;
}

export async function followWorkspace(
  write: Write,
  { before, workspace }: Happenings['workspaceSaved'],
): Promise<void> {
  const termsChanged = before && (before.plan !== workspace.plan || before.timeZone !== workspace.timeZone);
  if (termsChanged) await askForRetiming(write);
}

async function askForRetiming(write: Write): Promise<void> {
  await enqueue(write, retimingJob, null, { name: 'all' });
  write.announce({ topic: 'sla' });
}

/** Brings running clocks in line with new terms. Paused ones catch up when they resume. */
export const retimeClocks: JobHandler = handle(retimingJob, async ({ desk, workspaceId }) => {
  const running = await runningClocks(desk.read(workspaceId), 'resolution').select('ticketId').execute();
  for (let first = 0; first < running.length; first += ticketsAtOnce) {
    await desk.write({ workspaceId, actor: systemActor() }, async (write) => {
      const terms = await loadTerms(write);
      for (const { ticketId } of running.slice(first, first + ticketsAtOnce)) {
        const ticket = await findTicket(write, ticketId);
        if (ticket) await retime(write, ticket, terms);
      }
    });
    await setImmediate();
  }
});

async function retime(write: Write, ticket: Ticket, terms: Terms): Promise<void> {
  // Stricter terms can make a whole backlog overdue at once. The lists show that; no flood of alerts says it.
  function hushed(clock: Clock & { dueAt: string | null }): Clock {
    if (clock.endedAt || clock.warnedAt) return clock;
    const { dueAt } = timeClock(clock, terms.targetFor(ticket.priority, clock.kind), terms.calendar);
    const madeOverdue = dueAt !== null && dueAt !== clock.dueAt && dueAt < write.now;
    return madeOverdue ? { ...clock, warnedAt: write.now } : clock;
  }
  const stored = await loadClocks(write, ticket);
  const clocks = Object.fromEntries(Object.values(stored).map((clock) => [clock.kind, hushed(clock)]));
  await keepClocks(write, ticket, terms, { stored, clocks });
}
