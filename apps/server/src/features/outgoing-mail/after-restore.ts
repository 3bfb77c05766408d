import type { Write } from '../../desk/desk';
import { amendItem } from '../tickets';

const reason = 'The desk was restored from a backup made while this reply waited to be sent';

/** The old desk may have sent them since the backup, so an agent decides. */
export async function stopWaitingReplies(write: Write): Promise<void> {
  const stopped = await write.db
    .updateTable('outgoing_replies')
    .set({ state: 'stopped' })
    .where('workspaceId', '=', write.workspaceId)
    .where('state', 'in', ['queued', 'scheduled', 'leaving'])
    .returning(['itemId as id', 'ticketId'])
    .execute();
  for (const reply of stopped) await amendItem(write, reply, { delivery: { state: 'unknown', reason } });
}
