import {
  accountRefusals,
  linkLimits,
  linkPaths,
  type IssuedLink,
  type ResetRequest,
} from '@desk/core/model/account';
import { systemActor } from '@desk/core/model/actor';
import { emailKey } from '@desk/core/model/fields';
import type { Member } from '@desk/core/model/member';
import { Refusal } from '@desk/core/model/refusal';
import { hour } from '@desk/core/model/time';
import type { Desk, Read, Write } from '../../desk/desk';
import { countAgainst } from '../../desk/throttle';
import { recordAudit, recordSignIn } from '../audit';
import { knownWorkspace } from '../auth';
import { findMemberByEmail, loadActiveMember, loadWorkspace } from '../members';
import { canSendMail } from '../outgoing-mail';
import { newLink, type NewLink } from './links';
import { mailResetLink } from './notices';

const requestsPerAddressPerHour = 100;

/** Every refusal here comes before the member is looked up, so none tells who has an account. */
export async function requestReset(
  desk: Desk,
  { workspace, email }: ResetRequest,
  address: string,
): Promise<void> {
  await knownWorkspace(desk.read(workspace));
  await desk.write({ workspaceId: workspace, actor: systemActor('Someone') }, async (write) => {
    await requirePasswordsOn(write);
    if (!(await canSendMail(write))) throw new Refusal(accountRefusals.noResetMail);
    for (const throttle of [
      { name: `resets from ${address}`, limit: requestsPerAddressPerHour, windowMs: hour },
      {
        name: `resets of ${workspace} ${emailKey(email)}`,
        limit: linkLimits.resetMailsPerHour,
        windowMs: hour,
      },
    ]) {
      if (!(await countAgainst(write, throttle))) throw new Refusal(accountRefusals.tooManyResets);
    }
    const member = await findMemberByEmail(write, email);
    if (!member || member.removed || member.sample) return;
    await mailResetLink(write, member.email, (await addResetLink(write, member)).link);
    await recordSignIn(write, 'Asked for a password reset', `${member.email}, from ${address}`);
  });
}

/** For an administrator to pass on. Their own password changes only with the present one. */
export async function issueResetLink(write: Write, uid: string): Promise<IssuedLink> {
  const member = await loadActiveMember(write, uid);
  if (uid === write.actor.id) throw new Refusal(accountRefusals.ownReset);
  if (member.sample) throw new Refusal(accountRefusals.sampleMember);
  await requirePasswordsOn(write);
  const { link, expiresAt } = await addResetLink(write, member, write.actor.id);
  await recordAudit(write, 'Made a password reset link', member.email);
  return { link, expiresAt, mailed: await mailResetLink(write, member.email, link) };
}

/** Earlier links stay good, or a stranger could spoil the one on its way by asking for another. */
export async function addResetLink(
  write: Write,
  member: Member,
  shownToUid: string | null = null,
): Promise<NewLink> {
  const made = newLink(write, linkPaths.reset, linkLimits.resetMs);
  const { tokenHash, expiresAt } = made;
  await write.db
    .insertInto('password_resets')
    .values({ tokenHash, expiresAt, memberUid: member.uid, shownToUid })
    .execute();
  return made;
}

export async function forgetResetLinks(
  { db }: Write,
  whose: 'memberUid' | 'shownToUid',
  uid: string,
): Promise<void> {
  await db.deleteFrom('password_resets').where(whose, '=', uid).execute();
}

export async function forgetExpiredResetLinks(desk: Desk): Promise<void> {
  await desk.database.transaction('reset links', (db) =>
    db.deleteFrom('password_resets').where('expiresAt', '<=', desk.now()).execute(),
  );
}

export async function requirePasswordsOn(read: Read): Promise<void> {
  const { allowedSignIn } = await loadWorkspace(read);
  if (!allowedSignIn.includes('password')) throw new Refusal(accountRefusals.passwordsOff);
}
