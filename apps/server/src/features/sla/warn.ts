import { systemActor } from '@desk/core/model/actor';
import type { Ticket } from '@desk/core/model/ticket';
import { nearest, type TimedClock } from '@desk/core/rules/sla-targets';
import type { Write } from '../../desk/desk';
import { handle, type JobHandler } from '../../jobs/job';
import { leadRoles, raiseAlert } from '../alerts';
import { findTicket } from '../tickets';
import { loadClocks, storeClocks } from './clocks';
import { scheduleWarning, warningJob } from './keep-clocks';

/** The alert and the mark that it came are one transaction, so a repeated job finds nothing left to say. */
export const giveWarnings: JobHandler = handle(warningJob, ({ desk, workspaceId }, { ticketId }) =>
  desk.write({ workspaceId, actor: systemActor() }, async (write) => {
    const ticket = await findTicket(write, ticketId);
    if (!ticket) return;
    const clocks = Object.values(await loadClocks(write, ticket));
    const ripe = clocks.filter(({ warnAt }) => warnAt !== null && warnAt <= write.now);
    for (const clock of ripe) await warn(write, ticket, clock);
    const warned = ripe.map((clock) => ({ ...clock, warnAt: null, warnedAt: write.now }));
    await storeClocks(write, ticket, warned);
    const waiting = clocks.filter((clock) => !ripe.includes(clock));
    await scheduleWarning(write, ticket, nearest(waiting, 'warnAt'));
  }),
);

async function warn(write: Write, ticket: Ticket, { kind, dueAt }: TimedClock): Promise<void> {
  const what = kind === 'reply' ? 'A reply on' : 'The resolution of';
  const when = dueAt !== null && dueAt < write.now ? 'overdue' : 'due soon';
  await raiseAlert(write, {
    kind: 'sla_warning',
    ...(ticket.assigneeUid ? { recipientUids: [ticket.assigneeUid] } : { roles: leadRoles }),
    ticket,
    text: `${what} #${ticket.number} is ${when}: ${ticket.subject}`,
  });
}
