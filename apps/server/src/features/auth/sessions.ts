import { Refusal, refusals } from '@desk/core/model/refusal';
import { sessionLimits, type Client, type Grant } from '@desk/core/model/session';
import { later, second } from '@desk/core/model/time';
import type { SignInMethod } from '@desk/core/model/workspace';
import type { Db } from '../../db/database';
import type { Desk, Read, Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { loadCaller } from './authenticate';
import { endSessionBy } from './end-sessions';
import { accessTokenFor, readRefreshToken, refreshTokenFor } from './tokens';

// Tabs share one cookie and, over plain HTTP, have no lock. Those that start together get one token.
const tabsStartWithinMs = 10 * second;

interface NewSession {
  memberUid: string;
  client: Client;
  name: string;
  method: SignInMethod | null;
  address: string;
  passedSecondStep: boolean;
}

/** Returns the session's id. */
export async function openSession(write: Write, session: NewSession): Promise<string> {
  const [id, now] = [newId(), write.now];
  const passedSecondStep = Number(session.passedSecondStep);
  await write.db
    .insertInto('sessions')
    .values({ ...session, id, passedSecondStep, generation: 1, createdAt: now, refreshedAt: now })
    .execute();
  write.announce({ topic: 'sessions', memberUid: session.memberUid });
  return id;
}

export async function noteSecondStep({ db }: Write, sessionId: string): Promise<void> {
  await db.updateTable('sessions').set({ passedSecondStep: 1 }).where('id', '=', sessionId).execute();
}

export async function refreshSession(desk: Desk, refreshToken: string | undefined): Promise<Grant> {
  const given = readRefreshToken(desk.keys, refreshToken);
  if (!given) throw new Refusal(refusals.signInAgain);
  const { sessionId } = given;
  const { workspace } = await loadCaller(desk.database, sessionId);
  const generation = await desk.database.transaction(`session ${sessionId}`, (db) =>
    rotate(db, sessionId, given.generation, desk.now()),
  );
  if (typeof generation === 'number') return grantFor(desk.read(workspace.id), sessionId, generation);
  await endSessionBy(desk, sessionId, generation.ending);
  throw new Refusal(refusals.signInAgain);
}

export async function signOut(desk: Desk, refreshToken: string | undefined): Promise<void> {
  const sessionId = readRefreshToken(desk.keys, refreshToken)?.sessionId;
  if (sessionId) await endSessionBy(desk, sessionId, 'Signed out');
}

// The token before the newest stays good until the newest is used, because a phone may lose the
// answer and then be offline for hours. Anything older was copied, and ends the session.
async function rotate(db: Db, id: string, given: number, now: string): Promise<number | { ending: string }> {
  const session = await db.selectFrom('sessions').selectAll().where('id', '=', id).executeTakeFirst();
  if (!session) throw new Refusal(refusals.signInAgain);
  const { generation, refreshedAt, client } = session;
  if (given < generation - 1) return { ending: 'Was signed out because an old token came back' };
  if (now > later(refreshedAt, sessionLimits.idleMs)) return { ending: 'Was signed out after long disuse' };
  const justRotated = client === 'web' && generation > 1 && now < later(refreshedAt, tabsStartWithinMs);
  if (given < generation || justRotated) return generation;
  await db
    .updateTable('sessions')
    .set({ generation: given + 1, refreshedAt: now })
    .where('id', '=', id)
    .execute();
  return given + 1;
}

/** Refuses a session that has ended or whose member was removed. */
export async function grantFor(read: Read, sessionId: string, generation: number): Promise<Grant> {
  const { member, workspace, client } = await loadCaller(read, sessionId);
  return {
    member,
    workspace,
    client,
    accessToken: await accessTokenFor(read, sessionId, member.uid),
    refreshToken: refreshTokenFor(read.keys, sessionId, generation),
  };
}
