import { request, Unreachable } from '@desk/core/api/client';
import type { Answer, Endpoint, Input } from '@desk/core/api/endpoint';
import { isRefusal, refusals } from '@desk/core/model/refusal';
import { checkConnection, isOffline, Offline } from './connection';
import { accountOf, useSession } from './session/store';
import { currentToken } from './session/tokens';

/** Calls the desk as the signed-in member. It rejects with a `Refusal`, or with `Unreachable`. */
export async function call<E extends Endpoint>(endpoint: E, input: Input<E>): Promise<Answer<E>> {
  const { server } = useSession.getState();
  if (endpoint.access === 'public') return request({ server }, endpoint, input);
  if (isOffline()) throw new Offline(endpoint);
  try {
    return await withToken((accessToken) => request({ server, accessToken }, endpoint, input));
  } catch (error) {
    if (error instanceof Unreachable || isRefusal(error, refusals.fault)) void checkConnection();
    throw error;
  }
}

/** Runs a request, and once more with a fresh token if the server refuses the first. */
export async function withToken<Result>(send: (accessToken: string) => Promise<Result>): Promise<Result> {
  const account = accountOf(useSession.getState());
  const token = await currentToken();
  try {
    return await send(token);
  } catch (error) {
    if (!isRefusal(error) || error.status !== 401) throw error;
    // What one member began must not be repeated as the next.
    if (accountOf(useSession.getState()) !== account) throw error;
    return send(await currentToken(token));
  }
}
