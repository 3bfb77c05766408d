import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { Refusal, refusals } from '@desk/core/model/refusal';
import { sessionLimits } from '@desk/core/model/session';
import { later, second } from '@desk/core/model/time';
import type { Keys } from '../../config/keys';
import type { Desk, Read } from '../../desk/desk';

interface Verified {
  keys: Keys;
  sessionId: string;
  expiresAt: number;
}

// A signature check costs as much as a query. Only its result is cached: the member is read afresh.
const verified = new LRUCache<string, Verified>({ max: 5000 });

export function accessTokenFor(
  { keys, now, workspaceId }: Read,
  sessionId: string,
  uid: string,
): Promise<string> {
  return new SignJWT({ sid: sessionId, workspace: workspaceId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(uid)
    .setExpirationTime(new Date(later(now, sessionLimits.accessMs)))
    .sign(keys.derive('access token'));
}

export async function sessionIdIn(desk: Desk, accessToken: string): Promise<string> {
  const now = new Date(desk.now());
  const known = verified.get(accessToken);
  if (known?.keys === desk.keys && now.getTime() < known.expiresAt) return known.sessionId;
  try {
    const { payload } = await jwtVerify<{ sid: string; exp: number }>(
      accessToken,
      desk.keys.derive('access token'),
      {
        algorithms: ['HS256'],
        currentDate: now,
      },
    );
    verified.set(accessToken, { keys: desk.keys, sessionId: payload.sid, expiresAt: payload.exp * second });
    return payload.sid;
  } catch {
    throw new Refusal(refusals.signInAgain);
  }
}

/** Derived and not stored, so a client that lost the answer can be given the very same token again. */
export function refreshTokenFor(keys: Keys, sessionId: string, generation: number): string {
  const subject = `${sessionId}.${generation}`;
  return `${subject}.${keys.sign('refresh token', subject)}`;
}

export function readRefreshToken(
  keys: Keys,
  token: string = '',
): { sessionId: string; generation: number } | undefined {
  const [sessionId = '', generation = '', signature = ''] = token.split('.');
  const genuine = keys.verifies('refresh token', `${sessionId}.${generation}`, signature);
  return genuine ? { sessionId, generation: Number(generation) } : undefined;
}
