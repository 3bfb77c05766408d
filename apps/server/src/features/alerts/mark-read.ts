import type { Alert } from '@desk/core/model/alert';
import type { Write } from '../../desk/desk';
import { havingRead, isUnread, loadAlert } from './queries';
import { storeAlerts } from './raise-alert';
import { loadReader, saveReader } from './team-alerts';

export async function markAlert(write: Write, id: string, read: boolean): Promise<Alert> {
  const memberUid = write.actor.id;
  const alert = { ...(await loadAlert(write, memberUid, id)), read };
  await storeAlerts(write, [alert]);
  write.announce({ topic: 'alerts', memberUid });
  return alert;
}

/** An alert that came after `upToId` was never on the member's screen, so it stays unread. */
export async function markAllRead(write: Write, upToId?: string): Promise<void> {
  const memberUid = write.actor.id;
  const unread = write.db
    .updateTable('alerts')
    .set({ read: 1 })
    .where('recipientUid', '=', memberUid)
    .where(isUnread);
  await (upToId ? unread.where('id', '<=', upToId) : unread).execute();
  // The mark is the id of a stored alert, so that no `upToId` can reach those still to come.
  const team = write.db.selectFrom('team_alerts').where('workspaceId', '=', write.workspaceId);
  const { newest } = await (upToId ? team.where('id', '<=', upToId) : team)
    .select((eb) => eb.fn.max<string | null>('id').as('newest'))
    .executeTakeFirstOrThrow();
  if (newest) await saveReader(write, havingRead(await loadReader(write, memberUid), newest));
  write.announce({ topic: 'alerts', memberUid });
}
