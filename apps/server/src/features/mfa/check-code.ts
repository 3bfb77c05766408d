import { mfaLimits, mfaRefusals } from '@desk/core/model/mfa';
import { Refusal } from '@desk/core/model/refusal';
import { later } from '@desk/core/model/time';
import type { Write } from '../../desk/desk';
import { recordSignIn } from '../audit';
import type { OpenChallenge } from '../auth';
import { loadMember } from '../members';
import { keyPurpose, loadAuthenticator, updateAuthenticator, type Authenticator } from './authenticators';
import { lockOn } from './lock';
import { isMailedCode } from './mailed-code';
import { spendRecoveryCode } from './recovery-codes';
import { stepOf } from './totp';

/**
 * Spends the code, or answers why not. The refusal is returned, because throwing it would roll back
 * the count of wrong codes: see `unlessRefused`. Only a sign-in, with its `challenge`, takes a mailed code.
 */
export async function refusalOfCode(
  write: Write,
  memberUid: string,
  code: string,
  challenge?: OpenChallenge,
): Promise<Refusal | undefined> {
  const authenticator = await loadAuthenticator(write, memberUid);
  const isRecoveryCode = code.length > mfaLimits.digits;
  const lock = lockOn(authenticator, write.now, { isRecoveryCode });
  if (lock) return lock;

  const step = stepOf(write.keys.unseal(keyPurpose, authenticator.sealedKey), code, write.now);
  if (step !== undefined && step > authenticator.lastStep) return accept(write, memberUid, step);
  if (isRecoveryCode && (await spendRecoveryCode(write, memberUid, code))) {
    await recordSignIn(write, 'Took a recovery code', (await loadMember(write, memberUid)).email);
    return accept(write, memberUid, authenticator.lastStep);
  }
  if (challenge && (await isMailedCode(write, authenticator, challenge, code)))
    return accept(write, memberUid, authenticator.lastStep);
  return countWrongCode(
    write,
    authenticator,
    step === undefined ? 'Wrong code' : 'That code has been used. Wait for the next',
  );
}

async function accept(write: Write, memberUid: string, lastStep: number): Promise<undefined> {
  await updateAuthenticator(write, memberUid, {
    lastStep,
    wrongCodes: 0,
    lockedUntil: null,
    mailboxDoubted: 0,
  });
}

async function countWrongCode(write: Write, before: Authenticator, why: string): Promise<Refusal> {
  const { memberUid } = before;
  const wrongCodes = before.wrongCodes + 1;
  const triesLeft = mfaLimits.wrongCodesPerLock - (wrongCodes % mfaLimits.wrongCodesPerLock);
  const locks = triesLeft === mfaLimits.wrongCodesPerLock;
  const changes = { wrongCodes, lockedUntil: locks ? later(write.now, mfaLimits.lockMs) : null };
  await updateAuthenticator(write, memberUid, changes);
  const { email } = await loadMember(write, memberUid);
  await recordSignIn(
    write,
    locks ? 'Locked the second step after wrong codes' : 'Refused a wrong code',
    email,
  );
  return (
    lockOn({ ...before, ...changes }, write.now, { isRecoveryCode: true }) ??
    new Refusal(mfaRefusals.wrongCode, {
      message: `${why}. ${triesLeft} ${triesLeft === 1 ? 'try' : 'tries'} left`,
    })
  );
}
