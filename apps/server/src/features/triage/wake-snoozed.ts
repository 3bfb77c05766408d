import { systemActor } from '@desk/core/model/actor';
import { second } from '@desk/core/model/time';
import type { Write } from '../../desk/desk';
import type { Chore } from '../../jobs/job';
import { raiseAlert } from '../alerts';
import { applyChanges, loadTicket } from '../tickets';

const inOneWrite = 50;

/** It reads the tickets' own times, so one that came by an import or a restore wakes like any other. */
export const wakeSnoozed: Chore = {
  name: 'wake snoozed tickets',
  everyMs: 15 * second,
  async run(desk) {
    for (;;) {
      const due = await desk.database.db
        .selectFrom('tickets')
        .select(['id', 'workspaceId'])
        .where('snoozedUntil', '<=', desk.now())
        .orderBy('snoozedUntil')
        .limit(inOneWrite)
        .execute();
      let woken = 0;
      for (const workspaceId of new Set(due.map((ticket) => ticket.workspaceId))) {
        await desk.write({ workspaceId, actor: systemActor() }, async (write) => {
          for (const ticket of due)
            if (ticket.workspaceId === workspaceId) woken += await wake(write, ticket.id);
        });
      }
      if (woken < inOneWrite) return;
    }
  },
};

/** Returns 0 when the customer, an agent or another process came first. */
async function wake(write: Write, id: string): Promise<number> {
  const ticket = await loadTicket(write, id);
  if (!ticket.snoozedUntil || ticket.snoozedUntil > write.now) return 0;
  await applyChanges(write, ticket, { folder: 'inbox' });
  await raiseAlert(write, {
    kind: 'snooze_ended',
    recipientUids: [ticket.assigneeUid ?? (await whoSnoozed(write, id))],
    ticket,
    text: `#${ticket.number} is back from its snooze: ${ticket.subject}`,
  });
  return 1;
}

async function whoSnoozed({ db }: Write, ticketId: string): Promise<string> {
  const event = await db
    .selectFrom('timeline_items')
    .select('authorId')
    .where('ticketId', '=', ticketId)
    .where('event', 'like', '%"to":"snoozed"%')
    .orderBy('position', 'desc')
    .executeTakeFirst();
  return event?.authorId ?? '';
}
