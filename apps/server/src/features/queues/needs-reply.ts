import { sql } from 'kysely';
import { queueLimits, type NeedsReply } from '@desk/core/model/queue';
import type { Viewer } from '@desk/core/model/session';
import type { Read } from '../../desk/desk';
import { listTickets } from '../tickets';

export async function countNeedsReply(read: Read, viewer: Viewer): Promise<NeedsReply> {
  const waiting = read.db
    .selectFrom(read.dialect.through('tickets', 'tickets_by_waiting').as('tickets'))
    .select('waitingSince')
    .where('workspaceId', '=', read.workspaceId)
    .where('folder', '=', 'inbox')
    .where('waitingSince', 'is not', null)
    .limit(sql.lit(queueLimits.counted));
  const { count } = await read.db
    .selectFrom(waiting.as('waiting'))
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  const [longest] = (await listTickets(read, viewer, { needsReply: true, limit: 1 })).items;
  return { count, waitingSince: longest?.waitingSince ?? null };
}
