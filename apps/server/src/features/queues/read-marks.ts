import { sql } from 'kysely';
import type { Reading, ReadMark } from '@desk/core/model/queue';
import { unresolvedStatuses, type Status } from '@desk/core/model/ticket';
import { jsonList } from '../../db/list-of';
import { prepared } from '../../db/prepared';
import { findRow } from '../../db/rows';
import type { Read, Write } from '../../desk/desk';

const markedUnread = -1;

interface Standing {
  ticketId: string;
  status: Status;
  readUpTo: number | null;
  lastMessageId: string | null;
  lastPosition: number | null;
  lastAuthorId: string | null;
}

export async function listReadMarks(read: Read, memberUid: string, ticketIds: string[]): Promise<ReadMark[]> {
  return (await standingsOf(read, memberUid, ticketIds)).map((standing) => ({
    ticketId: standing.ticketId,
    unread: isUnread(standing, memberUid),
    lastMessageId: standing.lastMessageId,
  }));
}

/** Reading never goes backwards, so a device that is behind cannot undo what another has read. */
export async function markRead(write: Write, { ticketIds, read, lastSeenItemId }: Reading): Promise<void> {
  const { db, actor } = write;
  const seen = await findRow(write, 'timeline_items', { id: lastSeenItemId ?? '' });
  const rows = (await standingsOf(write, actor.id, ticketIds)).flatMap(
    ({ ticketId, readUpTo, lastPosition }) => {
      if (!read) return { ticketId, memberUid: actor.id, position: markedUnread };
      if (lastSeenItemId && seen?.ticketId !== ticketId) return [];
      const position = seen?.position ?? lastPosition ?? 0;
      return position > (readUpTo ?? markedUnread) ? { ticketId, memberUid: actor.id, position } : [];
    },
  );
  if (rows.length === 0) return;
  await db
    .insertInto('ticket_reads')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['ticketId', 'memberUid'])
        .doUpdateSet((eb) => ({ position: eb.ref('excluded.position') })),
    )
    .execute();
  write.announce({ topic: 'read-marks', memberUid: actor.id });
}

// Finished tickets ask for nobody's attention, or a new member would meet years of them in bold.
function isUnread({ status, readUpTo, lastPosition, lastAuthorId }: Standing, memberUid: string): boolean {
  if (readUpTo === markedUnread) return true;
  if (lastPosition === null || lastAuthorId === memberUid || !unresolvedStatuses.includes(status))
    return false;
  return lastPosition > (readUpTo ?? markedUnread);
}

async function standingsOf(read: Read, memberUid: string, ticketIds: string[]): Promise<Standing[]> {
  if (ticketIds.length === 0) return [];
  const rows = await standings(read, { memberUid, ids: JSON.stringify(ticketIds) });
  // Asked for in SQL, the workspace leads SQLite to walk all its tickets instead of looking these up.
  return rows.filter((row) => row.workspaceId === read.workspaceId);
}

const standings = prepared(({ db, dialect }, { memberUid, ids }: { memberUid: string; ids: string }) =>
  db
    .selectFrom('tickets')
    .leftJoin('ticket_reads as reads', (join) =>
      join.onRef('reads.ticketId', '=', 'tickets.id').on('reads.memberUid', '=', memberUid),
    )
    .leftJoin('timeline_items as last', (join) =>
      join
        .onRef('last.ticketId', '=', 'tickets.id')
        .on('last.position', '=', (eb) =>
          eb
            .selectFrom('timeline_items')
            .select('position')
            .whereRef('ticketId', '=', 'tickets.id')
            .where('kind', '!=', 'event')
            .where('withdrawnAt', 'is', null)
            .orderBy('position', 'desc')
            .limit(sql.lit(1)),
        ),
    )
    .select(['tickets.id as ticketId', 'tickets.workspaceId', 'tickets.status', 'reads.position as readUpTo'])
    .select(['last.id as lastMessageId', 'last.position as lastPosition', 'last.authorId as lastAuthorId'])
    .where('tickets.id', 'in', jsonList<string>(dialect, ids, 'text')),
);
