import { accountRefusals, type LinkOwner, type PasswordChange, type Reset } from '@desk/core/model/account';
import type { Member } from '@desk/core/model/member';
import { invalidField, Refusal } from '@desk/core/model/refusal';
import type { Viewer } from '@desk/core/model/session';
import { digestOf } from '../../config/secrets';
import type { Db } from '../../db/database';
import { scopeOf, type Desk, type Write } from '../../desk/desk';
import type { Caller } from '../../http/route';
import { recordAudit } from '../audit';
import {
  confirmPassword,
  endSessionsOf,
  hashPassword,
  loadCaller,
  notePasswordReset,
  setPassword,
} from '../auth';
import { presentMember, presentWorkspace } from '../members';
import { mailPasswordChanged } from './notices';
import { forgetResetLinks, requirePasswordsOn } from './reset-links';

export async function changePassword(
  desk: Desk,
  caller: Caller,
  { currentPassword, password }: PasswordChange,
  address: string,
): Promise<void> {
  const { member, sessionId } = caller;
  await requirePasswordsOn(desk.read(member.workspaceId));
  if (!(await confirmPassword(desk, member, currentPassword, address)))
    throw invalidField('currentPassword', 'Current password is wrong');
  const passwordHash = await hashFor(member, password);
  await desk.write(scopeOf(caller), async (write) => {
    // A reset during the hashing has ended this session, and must not be undone by it.
    await loadCaller(write, sessionId);
    await replacePassword(write, member, passwordHash, sessionId);
    await recordAudit(write, 'Changed their password');
  });
}

export async function readResetLink(desk: Desk, token: string): Promise<LinkOwner> {
  const { member, workspace } = await ownerOf(desk.database.db, token, desk.now());
  await requirePasswordsOn(desk.read(workspace.id));
  return { workspace: workspace.id, workspaceName: workspace.name, email: member.email };
}

export async function resetPassword(desk: Desk, { token, password }: Reset): Promise<void> {
  const owner = await ownerOf(desk.database.db, token, desk.now());
  const passwordHash = await hashFor(owner.member, password);
  await desk.write(scopeOf(owner), async (write) => {
    // Read again inside the write, where replacing the password uses the link up.
    const { member } = await ownerOf(write.db, token, write.now);
    await requirePasswordsOn(write);
    await replacePassword(write, member, passwordHash);
    await notePasswordReset(write, member);
    await recordAudit(write, 'Reset their password with a link');
  });
}

function hashFor({ email, displayName, workspaceId }: Member, password: string): Promise<string> {
  return hashPassword(password, [email, displayName, workspaceId]);
}

async function replacePassword(
  write: Write,
  member: Member,
  hash: string,
  keptSessionId?: string,
): Promise<void> {
  await setPassword(write, member.uid, hash);
  await forgetResetLinks(write, 'memberUid', member.uid);
  await endSessionsOf(write, member.uid, keptSessionId);
  await mailPasswordChanged(write, member.email);
}

async function ownerOf(db: Db, token: string, now: string): Promise<Viewer> {
  const row = await db
    .selectFrom('password_resets')
    .innerJoin('members', 'members.uid', 'password_resets.memberUid')
    .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .selectAll(['members', 'workspaces'])
    .where('tokenHash', '=', digestOf(token))
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow(() => new Refusal(accountRefusals.badResetLink));
  return { member: presentMember(row), workspace: presentWorkspace(row), client: 'web' };
}
