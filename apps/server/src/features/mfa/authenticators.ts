import type { Selectable, Updateable } from 'kysely';
import { mfaRefusals, type SecondStep } from '@desk/core/model/mfa';
import { Refusal } from '@desk/core/model/refusal';
import { findRow } from '../../db/rows';
import type { Schema } from '../../db/schema';
import type { Read, Write } from '../../desk/desk';

export type Authenticator = Selectable<Schema['authenticators']>;

export const keyPurpose = 'authenticator key';

export function findAuthenticator(read: Read, memberUid: string): Promise<Authenticator | undefined> {
  return findRow(read, 'authenticators', { memberUid });
}

export async function loadAuthenticator(read: Read, memberUid: string): Promise<Authenticator> {
  const authenticator = await findAuthenticator(read, memberUid);
  if (!authenticator) throw new Refusal(mfaRefusals.notEnrolled);
  return authenticator;
}

export async function updateAuthenticator(
  { db }: Write,
  memberUid: string,
  changes: Updateable<Schema['authenticators']>,
): Promise<void> {
  await db.updateTable('authenticators').set(changes).where('memberUid', '=', memberUid).execute();
}

/** Takes the recovery codes and the locks with it. */
export async function resetSecondFactor(write: Write, memberUid: string): Promise<void> {
  await write.db.deleteFrom('authenticators').where('memberUid', '=', memberUid).execute();
  write.announce({ topic: 'mfa' });
}

export async function secondStepOf(read: Read, memberUid: string): Promise<SecondStep> {
  const codes = await read.db
    .selectFrom('recovery_codes')
    .select('hash')
    .where('memberUid', '=', memberUid)
    .execute();
  const enrolledAt = (await findAuthenticator(read, memberUid))?.createdAt ?? null;
  return { enrolledAt, recoveryCodesLeft: codes.length };
}

export async function enrolledUids({ db, workspaceId }: Read): Promise<string[]> {
  const rows = await db
    .selectFrom('members')
    .innerJoin('authenticators', 'authenticators.memberUid', 'members.uid')
    .select('uid')
    .where('workspaceId', '=', workspaceId)
    .execute();
  return rows.map(({ uid }) => uid);
}
