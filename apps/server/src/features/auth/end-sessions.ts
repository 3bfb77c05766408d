import type { Happenings } from '@desk/core/model/happening';
import { sessionLimits } from '@desk/core/model/session';
import { later } from '@desk/core/model/time';
import { objectionTo } from '@desk/core/rules/sign-in';
import { scopeOf, type Desk, type Write } from '../../desk/desk';
import { forgetEndedThrottles } from '../../desk/throttle';
import { recordSignIn } from '../audit';
import { loadWorkspace, presentMember } from '../members';

/** Signs a member out of their devices, and drops their half-finished sign-ins. API tokens stay. */
export async function endSessionsOf(
  write: Write,
  memberUid: string,
  exceptSessionId: string = '',
): Promise<void> {
  await write.db.deleteFrom('challenges').where('memberUid', '=', memberUid).execute();
  await write.db
    .updateTable('sessions')
    .set({ endedAt: write.now })
    .where('memberUid', '=', memberUid)
    .where('client', '!=', 'api')
    .where('id', '!=', exceptSessionId)
    .where('endedAt', 'is', null)
    .execute();
  write.announce({ topic: 'sessions', memberUid });
}

export async function endSession(
  write: Write,
  { id, memberUid }: { id: string; memberUid: string },
): Promise<void> {
  await write.db.updateTable('sessions').set({ endedAt: write.now }).where('id', '=', id).execute();
  write.announce({ topic: 'sessions', memberUid });
}

/** Ends a session at a request of its own, and logs `action` under its member's name. */
export async function endSessionBy(desk: Desk, id: string, action: string): Promise<void> {
  const row = await desk.database.db
    .selectFrom('sessions')
    .innerJoin('members', 'members.uid', 'sessions.memberUid')
    .selectAll()
    .where('id', '=', id)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
  if (!row) return;
  const { workspaceId, client, name } = row;
  const workspace = await loadWorkspace(desk.read(workspaceId));

  await desk.write(scopeOf({ member: presentMember(row), workspace, client }), async (write) => {
    await endSession(write, row);
    await recordSignIn(write, action, name);
  });
}

/** Such sessions are refused anyway. Ending them stops their pushes, and keeps them ended if the rule is lifted. */
export async function endSessionsAgainstRules(
  write: Write,
  { workspace }: Happenings['workspaceSaved'],
): Promise<void> {
  const sessions = await write.db
    .selectFrom('members')
    .innerJoin('sessions', 'sessions.memberUid', 'members.uid')
    .select(['id', 'memberUid', 'method', 'passedSecondStep'])
    .where('workspaceId', '=', workspace.id)
    .where('endedAt', 'is', null)
    .execute();
  for (const { method, passedSecondStep, ...session } of sessions) {
    if (method && objectionTo({ method, passedSecondStep: passedSecondStep === 1 }, workspace))
      await endSession(write, session);
  }
}

export function forgetExpired(desk: Desk): Promise<void> {
  const now = desk.now();
  return desk.database.transaction('expired sign-ins', async (db) => {
    await forgetEndedThrottles({ db, now });
    await db.deleteFrom('challenges').where('expiresAt', '<=', now).execute();
    await db
      .deleteFrom('sessions')
      .where('client', 'in', ['phone', 'web'])
      .where('refreshedAt', '<', later(now, -sessionLimits.idleMs))
      .execute();
  });
}
