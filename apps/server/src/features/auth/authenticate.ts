import { apiTokenPrefix } from '@desk/core/model/api-token';
import { Refusal, refusals } from '@desk/core/model/refusal';
import { later, minute } from '@desk/core/model/time';
import { objectionTo } from '@desk/core/rules/sign-in';
import { digestOf } from '../../config/secrets';
import { prepared, type Connected } from '../../db/prepared';
import { findRow } from '../../db/rows';
import type { Desk } from '../../desk/desk';
import type { Caller } from '../../http/route';
import { presentMember, presentWorkspace } from '../members';
import { sessionIdIn } from './tokens';

// Noting every use of an API token would turn each read into a write.
const useNotedEveryMs = 10 * minute;

export async function authenticate(desk: Desk, token: string | undefined): Promise<Caller> {
  if (!token) throw new Refusal(refusals.signInAgain);
  const sessionId = await (token.startsWith(apiTokenPrefix) ? useApiToken : sessionIdIn)(desk, token);
  return loadCaller(desk.database, sessionId);
}

export async function loadCaller(on: Connected, sessionId: string): Promise<Caller> {
  const [row] = await callerRow(on, { sessionId });
  if (!row) throw new Refusal(refusals.signInAgain);
  if (row.removedAt) throw new Refusal(refusals.accessRemoved);
  const { client, method } = row;
  const workspace = presentWorkspace(row);
  const message = method && objectionTo({ method, passedSecondStep: row.passedSecondStep === 1 }, workspace);
  if (message) throw new Refusal(refusals.signInAgain, { message });
  if (row.endedAt) throw new Refusal(refusals.signInAgain);
  return { sessionId, client, member: presentMember(row), workspace };
}

const callerRow = prepared(({ db }, { sessionId }: { sessionId: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('members', 'members.uid', 'sessions.memberUid')
    .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .selectAll(['members', 'workspaces'])
    .select(['sessions.client', 'sessions.endedAt', 'sessions.method', 'sessions.passedSecondStep'])
    .where('sessions.id', '=', sessionId),
);

/** An API token may not change how anyone signs in: what it made would outlive its own revocation. */
export function requirePerson({ client }: Caller): void {
  if (client === 'api') throw new Refusal(refusals.notPermitted);
}

async function useApiToken(desk: Desk, token: string): Promise<string> {
  const now = desk.now();
  const row = await findRow(desk.database, 'api_tokens', { hash: digestOf(token) });
  if (!row || (row.expiresAt && row.expiresAt <= now))
    throw new Refusal(refusals.signInAgain, { message: 'This API token is wrong, expired or revoked' });
  const { sessionId, lastUsedAt } = row;
  if (!lastUsedAt || later(lastUsedAt, useNotedEveryMs) <= now) {
    await desk.database.transaction(`session ${sessionId}`, (db) =>
      db.updateTable('api_tokens').set({ lastUsedAt: now }).where('sessionId', '=', sessionId).execute(),
    );
  }
  return sessionId;
}
