import { randomInt } from 'node:crypto';
import { mfaLimits, mfaRefusals } from '@desk/core/model/mfa';
import { Refusal } from '@desk/core/model/refusal';
import { later, minute } from '@desk/core/model/time';
import type { Read, Write } from '../../desk/desk';
import { readSetting } from '../../desk/settings';
import { countAgainst } from '../../desk/throttle';
import type { OpenChallenge } from '../auth';
import { loadMember, loadWorkspace } from '../members';
import { canSendMail, sendNotice } from '../outgoing-mail';
import { loadAuthenticator, type Authenticator } from './authenticators';
import { lockOn } from './lock';
import { mailedCodesSetting } from './policy';

const purpose = 'mailed code';

/** A new code replaces the last, and is good for this one sign-in. Returns where it went. */
export async function mailCode(write: Write, challenge: OpenChallenge): Promise<string> {
  const { memberUid, hash, name } = challenge;
  const authenticator = await loadAuthenticator(write, memberUid);
  const lock = lockOn(authenticator, write.now, { isRecoveryCode: false });
  if (lock) throw lock;
  const why = (await whyNotByMail(write, authenticator, challenge)) ?? (await whyNotNow(write, memberUid));
  if (why)
    throw new Refusal(mfaRefusals.cannotMail, {
      message: `${why}. Use your authenticator or a recovery code`,
    });

  const code = String(randomInt(10 ** mfaLimits.digits)).padStart(mfaLimits.digits, '0');
  await write.db
    .updateTable('challenges')
    .set({
      mailedCodeHash: write.keys.sign(purpose, `${hash} ${code}`),
      mailedCodeExpiresAt: later(write.now, mfaLimits.mailedCodeMs),
    })
    .where('hash', '=', hash)
    .execute();
  const { email } = await loadMember(write, memberUid);
  await sendNotice(write, {
    to: email,
    subject: `Your sign-in code for ${(await loadWorkspace(write)).name}`,
    text: [
      `Your code is ${code}. It works once, within ${mfaLimits.mailedCodeMs / minute} minutes.`,
      `It was asked for on "${name}". If that was not you, someone knows your password: change it now.`,
    ].join('\n\n'),
  });
  return email;
}

export async function isMailedCode(
  read: Read,
  authenticator: Authenticator,
  challenge: OpenChallenge,
  code: string,
): Promise<boolean> {
  const { hash, mailedCodeHash, mailedCodeExpiresAt } = challenge;
  if (!mailedCodeHash || !mailedCodeExpiresAt || mailedCodeExpiresAt <= read.now) return false;
  if (await whyNotByMail(read, authenticator, challenge)) return false;
  return read.keys.verifies(purpose, `${hash} ${code}`, mailedCodeHash);
}

// A mailbox alone must never be enough, and a provider's account or a reset link comes with the mailbox.
async function whyNotByMail(
  read: Read,
  { mailboxDoubted }: Authenticator,
  { method }: OpenChallenge,
): Promise<string | undefined> {
  if (!(await readSetting(read, mailedCodesSetting))) return 'This workspace does not send codes by mail';
  if (method !== 'password') return 'Codes are mailed only after signing in with a password';
  if (mailboxDoubted) return 'Codes are not mailed just after a password reset';
  return undefined;
}

async function whyNotNow(write: Write, memberUid: string): Promise<string | undefined> {
  if (!(await canSendMail(write))) return 'This workspace has no outgoing mail set up';
  const allowed = await countAgainst(write, {
    name: `codes to ${memberUid}`,
    limit: 5,
    windowMs: 15 * minute,
  });
  return allowed ? undefined : 'Too many codes have been mailed in the last 15 minutes';
}
