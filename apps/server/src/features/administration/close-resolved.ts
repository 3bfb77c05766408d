import { sql } from 'kysely';
import { systemActor } from '@desk/core/model/actor';
import { day, later } from '@desk/core/model/time';
import type { Desk, Read, Write } from '../../desk/desk';
import { loadWorkspace, workspaceIds } from '../members';
import { applyChanges, loadTicket } from '../tickets';

// Small writes let agents' own through in between. A backlog is worked off over several runs.
const ticketsPerWrite = 20;
const writesPerRun = 50;

export async function closeResolvedTickets(desk: Desk): Promise<void> {
  for (const workspaceId of await workspaceIds(desk.database.db)) {
    for (let writes = 0; writes < writesPerRun; writes += 1) {
      if ((await dueForClosing(desk.read(workspaceId))).length === 0) break;
      await desk.write({ workspaceId, actor: systemActor() }, closeSome);
    }
  }
}

// Looks again inside the write, since a customer may have reopened one meanwhile.
async function closeSome(write: Write): Promise<void> {
  for (const { id } of await dueForClosing(write)) {
    await applyChanges(write, await loadTicket(write, id), { status: 'closed' });
  }
}

async function dueForClosing(read: Read): Promise<{ id: string }[]> {
  const { closeAfterDays } = await loadWorkspace(read);
  if (closeAfterDays === null) return [];
  return read.db
    .selectFrom(read.dialect.through('tickets', 'tickets_awaiting_closing').as('tickets'))
    .select('id')
    .where('workspaceId', '=', read.workspaceId)
    .where('status', '=', sql.lit('resolved'))
    .where('folder', '=', sql.lit('inbox'))
    .where('resolvedAt', '<=', later(read.now, -closeAfterDays * day))
    .orderBy('resolvedAt')
    .limit(sql.lit(ticketsPerWrite))
    .execute();
}
