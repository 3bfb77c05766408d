import { z } from 'zod';
import { apiTokenPrefix, type ApiToken, type NewApiToken } from '@desk/core/model/api-token';
import { reference } from '@desk/core/model/fields';
import type { Member } from '@desk/core/model/member';
import type { Page, PageQuery } from '@desk/core/model/page';
import { found } from '@desk/core/model/refusal';
import { day, later } from '@desk/core/model/time';
import { digestOf, newSecret } from '../../config/secrets';
import { pageFrom, readCursor, rowsFor } from '../../db/paging';
import type { Read, Write } from '../../desk/desk';
import { recordAudit } from '../audit';
import { endSession, openSession } from '../auth';

/** A token is a session without a device, so everything that hangs on a session ends with it. */
export async function createApiToken(
  write: Write,
  { uid: memberUid, displayName: memberName }: Member,
  { name, expiresInDays }: NewApiToken,
  address: string,
): Promise<ApiToken & { token: string }> {
  const { db, workspaceId, now } = write;
  const token = apiTokenPrefix + newSecret();
  const expiresAt = expiresInDays === null ? null : later(now, expiresInDays * day);
  const id = await openSession(write, {
    memberUid,
    client: 'api',
    name,
    method: null,
    address,
    passedSecondStep: false,
  });
  await db
    .insertInto('api_tokens')
    .values({ sessionId: id, workspaceId, hash: digestOf(token), expiresAt })
    .execute();
  await recordAudit(write, 'Created an API token', name);
  write.announce({ topic: 'api-tokens' });
  return { id, name, memberUid, memberName, createdAt: now, expiresAt, lastUsedAt: null, token };
}

export async function listApiTokens({ db, workspaceId }: Read, page: PageQuery): Promise<Page<ApiToken>> {
  const [before] = readCursor(page, z.tuple([reference('Cursor')])) ?? [];
  const rows = await db
    .selectFrom('api_tokens')
    .innerJoin('sessions', 'sessions.id', 'api_tokens.sessionId')
    .innerJoin('members', 'members.uid', 'sessions.memberUid')
    .select(['id', 'name', 'memberUid', 'displayName as memberName', 'createdAt', 'expiresAt', 'lastUsedAt'])
    .where('api_tokens.workspaceId', '=', workspaceId)
    .where((eb) => eb.and(before ? [eb('sessionId', '<', before)] : []))
    .orderBy('sessionId', 'desc')
    .limit(rowsFor(page))
    .execute();
  return pageFrom(rows, page, { keyOf: ({ id }) => [id], present: (row) => row });
}

export async function revokeApiToken(write: Write, id: string): Promise<void> {
  const [session] = await tokensWhere(write, 'id', id);
  await revoke(write, found(session));
}

export async function revokeTokensOf(write: Write, memberUid: string): Promise<void> {
  for (const session of await tokensWhere(write, 'memberUid', memberUid)) await revoke(write, session);
}

interface TokenSession {
  id: string;
  memberUid: string;
  name: string;
}

function tokensWhere(
  { db, workspaceId }: Read,
  column: 'id' | 'memberUid',
  value: string,
): Promise<TokenSession[]> {
  return db
    .selectFrom('api_tokens')
    .innerJoin('sessions', 'sessions.id', 'api_tokens.sessionId')
    .select(['id', 'memberUid', 'name'])
    .where('workspaceId', '=', workspaceId)
    .where(column, '=', value)
    .execute();
}

async function revoke(write: Write, session: TokenSession): Promise<void> {
  await write.db.deleteFrom('api_tokens').where('sessionId', '=', session.id).execute();
  await endSession(write, session);
  await recordAudit(write, 'Revoked an API token', session.name);
  write.announce({ topic: 'api-tokens' });
}
