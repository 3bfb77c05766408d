import { setImmediate } from 'node:timers/promises';
import { sql, type RawBuilder } from 'kysely';
import { found } from '@desk/core/model/refusal';
import { teamQueueLimits, type Load, type TeamQueue } from '@desk/core/model/team-queue';
import { later } from '@desk/core/model/time';
import { dueSoonMs } from '@desk/core/rules/due';
import { prepared } from '../../db/prepared';
import type { Read } from '../../desk/desk';
import { activeMembers } from '../members';
import { heldTickets, waitingSince, type Holder } from '../sla';

// SQLite counts on the server's own thread, so in a large team other requests get their turn in between.
const membersAtOnce = 25;

export async function readTeamQueue(read: Read): Promise<TeamQueue> {
  const waiting = await activeMembers(read);
  const members: Load[] = [];
  while (waiting.length > 0) {
    members.push(
      ...(await Promise.all(waiting.splice(0, membersAtOnce).map(({ uid }) => loadOf(read, uid)))),
    );
    await setImmediate();
  }
  return { unassigned: await loadOf(read, null), members };
}

async function loadOf(read: Read, assigneeUid: Holder): Promise<Load> {
  const { workspaceId, now } = read;
  const given = { workspaceId, uid: assigneeUid ?? '', now, soon: later(now, dueSoonMs) };
  const [counts] = await countHeld(read, given, { unassigned: assigneeUid === null });
  return { assigneeUid, ...found(counts), waitingSince: await waitingSince(read, assigneeUid) };
}

const countHeld = prepared(
  (on, given: Record<'workspaceId' | 'uid' | 'now' | 'soon', string>, shape: { unassigned: boolean }) => {
    const [scope, holder] = [
      { db: on.db, dialect: on.dialect, workspaceId: given.workspaceId },
      shape.unassigned ? null : given.uid,
    ];
    const unresolved = heldTickets(scope, holder);
    const countOf = (tickets: typeof unresolved): RawBuilder<number> =>
      sql`(select count(*) from ${tickets.select('key').limit(sql.lit(teamQueueLimits.count))} as counted)`;
    return on.db.selectNoFrom([
      countOf(heldTickets(scope, holder, ['new', 'open'])).as('active'),
      countOf(heldTickets(scope, holder, ['pending'])).as('pending'),
      countOf(unresolved.where('dueAt', '<', given.now)).as('overdue'),
      countOf(unresolved.where('dueAt', '>=', given.now).where('dueAt', '<=', given.soon)).as('dueSoon'),
    ]);
  },
);
