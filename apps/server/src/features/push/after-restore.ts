import type { Write } from '../../desk/desk';

/** The old desk may have sent them since the backup. Their alerts stay in the app. */
export async function dropWaitingPushes({ db, workspaceId, now }: Write): Promise<void> {
  await db
    .updateTable('pushes')
    .set({ state: 'dropped', reason: 'The desk was restored from a backup', updatedAt: now })
    .where('workspaceId', '=', workspaceId)
    .where('state', 'in', ['waiting', 'retrying'])
    .execute();
}
