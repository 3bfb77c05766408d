import { authEndpoints } from '@desk/core/api/auth';
import { request } from '@desk/core/api/client';
import { isRefusal, Refusal, refusals } from '@desk/core/model/refusal';
import type { Grant } from '@desk/core/model/session';
import { inTurn } from '../../platform/other-tabs';
import { keepRefreshToken, loadRefreshToken } from '../../platform/refresh-token';
import { forgetCookieSignOut, tellServerOfSignOut } from './owed-sign-out';
import { useSession } from './store';

/** Why a session ended. An expired one keeps drafts and outbox for the member's next sign-in. */
export type Ending = 'signedOut' | 'removed' | 'expired';

let accessToken: Promise<string> | undefined;
// Counts the sessions begun and ended, so that a late answer can tell that its own is over.
let era = 0;
const endListeners = new Set<(ending: Ending) => Promise<void> | void>();

/** The listener runs while the session's store still names the account. */
export function onSessionEnd(listener: (ending: Ending) => Promise<void> | void): void {
  endListeners.add(listener);
}

export async function beginSession(server: string, grant: Grant): Promise<void> {
  era++;
  forgetCookieSignOut();
  // Set before the screens appear, or their first requests would each begin with a refresh.
  accessToken = accept(server, grant);
  await accessToken.catch((error: unknown) => {
    accessToken = undefined;
    throw error;
  });
}

/** Requests that meet an expired token together share one refresh. */
export async function currentToken(refused?: string): Promise<string> {
  const [known, begunIn] = [accessToken, era];
  if (known && (await known) !== refused) return known;
  if (era !== begunIn) throw new Refusal(refusals.signInAgain);
  if (accessToken === known || !accessToken) accessToken = refresh();
  return accessToken;
}

export function signOut(): Promise<void> {
  return leave('signedOut');
}

/** Gives the session up as though it had expired, so drafts and unsent replies wait for the next sign-in. */
export function signInAfresh(): Promise<void> {
  return leave('expired');
}

async function leave(ending: Ending): Promise<void> {
  const { server, viewer } = useSession.getState();
  if (viewer) await tellServerOfSignOut(server);
  await endSession(ending);
}

// Only the server's refusal ends a session: a network fault, a 5xx or a failed read of the token never does.
async function refresh(): Promise<string> {
  const { server, viewer } = useSession.getState();
  const begunIn = era;
  try {
    const body = { refreshToken: await loadRefreshToken() };
    const grant = await inTurn('refresh', () => request({ server }, authEndpoints.refresh, { body }));
    // What one member began must never go out as another, whom a tab or a sign-in put here meanwhile.
    if (era !== begunIn || grant.member.uid !== viewer?.member.uid) throw new Refusal(refusals.signInAgain);
    return await accept(server, grant);
  } catch (error) {
    if (era !== begunIn) throw error;
    accessToken = undefined;
    if (isRefusal(error) && error.status === 401) {
      await endSession(isRefusal(error, refusals.accessRemoved) ? 'removed' : 'expired', error.message);
    }
    throw error;
  }
}

async function accept(
  server: string,
  { accessToken: token, refreshToken, ...viewer }: Grant,
): Promise<string> {
  await keepRefreshToken(refreshToken);
  useSession.setState({
    server,
    viewer,
    workspace: viewer.workspace.id,
    email: viewer.member.email,
    notice: undefined,
  });
  return token;
}

async function endSession(ending: Ending, notice?: string): Promise<void> {
  if (!useSession.getState().viewer) return;
  era++;
  accessToken = undefined;
  await Promise.allSettled([
    keepRefreshToken(undefined),
    ...[...endListeners].map(async (listener) => listener(ending)),
  ]);
  useSession.setState({ viewer: null, notice });
}
