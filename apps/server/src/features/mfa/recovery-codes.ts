import { mfaLimits } from '@desk/core/model/mfa';
import { digestOf } from '../../config/secrets';
import type { Write } from '../../desk/desk';
import { newKey } from './totp';

/** At 120 bits each they cannot be guessed from a fast hash, so they need no slow one. */
export async function issueRecoveryCodes(write: Write, memberUid: string): Promise<string[]> {
  const { recoveryCodes: length, recoveryCodeLength } = mfaLimits;
  const codes = Array.from({ length }, () => newKey().slice(0, recoveryCodeLength));
  await write.db.deleteFrom('recovery_codes').where('memberUid', '=', memberUid).execute();
  await write.db
    .insertInto('recovery_codes')
    .values(codes.map((code) => ({ memberUid, hash: digestOf(code) })))
    .execute();
  write.announce({ topic: 'mfa' });
  return codes.map((code) => code.replace(/.{4}(?!$)/g, '$&-'));
}

export async function spendRecoveryCode({ db }: Write, memberUid: string, code: string): Promise<boolean> {
  // A code has no 0, 1 or 8, so whoever types one has misread a letter.
  const meant = code.replaceAll('0', 'O').replaceAll('1', 'I').replaceAll('8', 'B');
  const { numDeletedRows } = await db
    .deleteFrom('recovery_codes')
    .where('memberUid', '=', memberUid)
    .where('hash', '=', digestOf(meant))
    .executeTakeFirst();
  return numDeletedRows > 0n;
}
