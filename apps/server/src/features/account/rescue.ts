import { accountRefusals } from '@desk/core/model/account';
import type { Member } from '@desk/core/model/member';
import { Refusal } from '@desk/core/model/refusal';
import type { Write } from '../../desk/desk';
import { recordAudit } from '../audit';
import { clearPassword, endSessionsOf } from '../auth';
import { loadWorkspace, saveMember, saveWorkspace } from '../members';
import { resetSecondFactor } from '../mfa';
import { addResetLink, forgetResetLinks } from './reset-links';

/** Clears everything that can keep an administrator out, and returns a link that sets their password. */
export async function rescueAdministrator(
  write: Write,
  member: Member,
): Promise<{ link: string; turnedPasswordsOn: boolean }> {
  if (member.sample) throw new Refusal(accountRefusals.sampleMember);
  // With the second factor gone, the old password alone would let anyone in who knows it.
  await clearPassword(write, member.uid);
  await resetSecondFactor(write, member.uid);
  await endSessionsOf(write, member.uid);
  await forgetResetLinks(write, 'memberUid', member.uid);
  await saveMember(write, member, { role: 'admin' });
  const { allowedSignIn } = await loadWorkspace(write);
  const turnedPasswordsOn = !allowedSignIn.includes('password');
  if (turnedPasswordsOn) await saveWorkspace(write, { allowedSignIn: ['password', ...allowedSignIn] });
  await recordAudit(write, 'Rescued an administrator', member.email);
  return { link: (await addResetLink(write, member)).link, turnedPasswordsOn };
}
