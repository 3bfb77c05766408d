import { accountRefusals, type Acceptance, type InvitationOffer } from '@desk/core/model/account';
import { systemActor } from '@desk/core/model/actor';
import { invalidField, Refusal } from '@desk/core/model/refusal';
import type { Workspace } from '@desk/core/model/workspace';
import { allowedMethods } from '@desk/core/rules/sign-in';
import { digestOf } from '../../config/secrets';
import type { Db } from '../../db/database';
import type { Desk } from '../../desk/desk';
import { hashPassword, setPassword } from '../auth';
import { addMember, loadWorkspace } from '../members';
import type { InvitationRow } from './invitations';

export async function readInvitation(desk: Desk, token: string): Promise<InvitationOffer> {
  const { workspaceId, email, role } = await loadInvitation(desk.database.db, token, desk.now());
  const workspace = await loadWorkspace(desk.read(workspaceId));
  return {
    workspace: workspaceId,
    workspaceName: workspace.name,
    email,
    role,
    password: passwordNeed(workspace),
  };
}

export async function acceptInvitation(
  desk: Desk,
  { token, displayName, password }: Acceptance,
): Promise<void> {
  const offer = await readInvitation(desk, token);
  if (offer.password === 'required' && !password) throw invalidField('password', 'Password is required');
  const passwordHash =
    password &&
    offer.password !== 'unused' &&
    (await hashPassword(password, [offer.email, displayName, offer.workspace]));
  await desk.write({ workspaceId: offer.workspace, actor: systemActor('An invitation') }, async (write) => {
    // Read again inside the write, where adding the member uses the invitation up.
    const { email, role } = await loadInvitation(write.db, token, write.now);
    const member = await addMember(write, { displayName, email, role });
    if (passwordHash) await setPassword(write, member.uid, passwordHash);
  });
}

async function loadInvitation(db: Db, token: string, now: string): Promise<InvitationRow> {
  return db
    .selectFrom('invitations')
    .selectAll()
    .where('tokenHash', '=', digestOf(token))
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow(() => new Refusal(accountRefusals.badInvitation));
}

function passwordNeed(workspace: Workspace): InvitationOffer['password'] {
  const methods = allowedMethods(workspace);
  if (!methods.includes('password')) return 'unused';
  return methods.length === 1 ? 'required' : 'optional';
}
