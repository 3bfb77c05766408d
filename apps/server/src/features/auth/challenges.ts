import type { Selectable } from 'kysely';
import { systemActor } from '@desk/core/model/actor';
import { mfaLimits } from '@desk/core/model/mfa';
import { Refusal } from '@desk/core/model/refusal';
import { signInRefusals } from '@desk/core/model/session';
import { later } from '@desk/core/model/time';
import { digestOf, newSecret } from '../../config/secrets';
import type { Db } from '../../db/database';
import type { Schema } from '../../db/schema';
import type { Desk, Write } from '../../desk/desk';
import type { Arrival } from './admit';

export type OpenChallenge = Selectable<Schema['challenges']>;

export async function issueChallenge({ db, now }: Write, arrival: Arrival): Promise<string> {
  const challenge = newSecret();
  await db
    .insertInto('challenges')
    .values({ ...arrival, hash: digestOf(challenge), expiresAt: later(now, mfaLimits.challengeMs) })
    .execute();
  return challenge;
}

/** Runs `work` as a write to the workspace of the challenge, which no other request can spend meanwhile. */
export async function withChallenge<Result>(
  desk: Desk,
  challenge: string,
  work: (write: Write, open: OpenChallenge) => Promise<Result>,
): Promise<Result> {
  const { workspaceId } = await loadChallenge(desk.database.db, challenge, desk.now());
  return desk.write({ workspaceId, actor: systemActor() }, async (write) =>
    work(write, await loadChallenge(write.db, challenge, write.now)),
  );
}

export async function spendChallenge({ db }: Write, { hash }: OpenChallenge): Promise<void> {
  await db.deleteFrom('challenges').where('hash', '=', hash).execute();
}

async function loadChallenge(
  db: Db,
  challenge: string,
  now: string,
): Promise<OpenChallenge & { workspaceId: string }> {
  const row = await db
    .selectFrom('challenges')
    .innerJoin('members', 'members.uid', 'challenges.memberUid')
    .selectAll('challenges')
    .select('members.workspaceId')
    .where('hash', '=', digestOf(challenge))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!row) throw new Refusal(signInRefusals.tookTooLong);
  return row;
}
