import { AppState } from 'react-native';
import { authEndpoints } from '@desk/core/api/auth';
import { request } from '@desk/core/api/client';
import { second } from '@desk/core/model/time';
import { client } from '../../platform/device';
import { preferences } from '../../platform/preferences';
import { keepRefreshToken, loadRefreshToken } from '../../platform/refresh-token';

// Holds the server's address for as long as it has not heard of the sign-out.
const key = 'owed sign-out';

let settling: Promise<void> | undefined;

/** Signing out works offline too. The server is then told later, so the session and its pushes do end. */
export async function tellServerOfSignOut(server: string): Promise<void> {
  await settling;
  await loadRefreshToken()
    .then((token) => keepRefreshToken(token, 'signed-out-token'))
    .catch(() => undefined);
  preferences.set(key, server);
  await settleSignOut();
}

export function settleSignOut(): Promise<void> {
  return (settling ??= send()
    .catch(() => undefined)
    .finally(() => (settling = undefined)));
}

/** A new sign-in has replaced the cookie, so sending the sign-out now would end the new session. */
export function forgetCookieSignOut(): void {
  if (client === 'web') preferences.set(key, '');
}

async function send(): Promise<void> {
  const server = preferences.get(key);
  if (!server) return;
  const body = { refreshToken: await loadRefreshToken('signed-out-token') };
  await request({ server, timeoutMs: 3 * second }, authEndpoints.signOut, { body });
  preferences.set(key, '');
  await keepRefreshToken(undefined, 'signed-out-token');
}

void settleSignOut();
AppState.addEventListener('change', (state) => void (state === 'active' && settleSignOut()));
