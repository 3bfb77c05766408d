import { create } from 'zustand';
import { authEndpoints, type PasswordSignIn } from '@desk/core/api/auth';
import { request, Unreachable } from '@desk/core/api/client';
import type { Answer, Endpoint, Input } from '@desk/core/api/endpoint';
import { providerEndpoints } from '@desk/core/api/providers';
import type { ProviderMethod } from '@desk/core/model/provider';
import { isRefusal, Refusal } from '@desk/core/model/refusal';
import { isChallenge, signInRefusals, type Admission, type Challenge } from '@desk/core/model/session';
import { settleSignOut } from '../../data/session/owed-sign-out';
import { useSession } from '../../data/session/store';
import { beginSession } from '../../data/session/tokens';
import { navigation, replace } from '../../navigation/navigate';
import { client } from '../../platform/device';
import { deviceName as device } from '../../platform/device-name';
import { visitProvider } from '../../platform/provider-trip';
import type { Homecoming } from '../../platform/provider-trip-types';
import type { Destination } from './connect-link';
import { anywherePlace, signInPlace } from './places';

export interface HalfWay extends Challenge {
  server: string;
}

/** Set between the first step and the second. It is not stored: a restart begins again. */
export const useHalfWay = create<HalfWay | null>(() => null);

export async function signInWithPassword(
  server: string,
  given: Omit<PasswordSignIn, 'client'>,
): Promise<void> {
  await settleSignOut();
  await proceed(
    server,
    await ask(server, authEndpoints.signInWithPassword, { body: { ...given, client, device } }),
  );
}

export async function signInWithProvider(
  { server, workspace }: Destination,
  method: ProviderMethod,
): Promise<void> {
  await settleSignOut();
  const homecoming = await visitProvider('signIn', (codeChallenge) =>
    ask(server, providerEndpoints.startProviderSignIn, {
      body: { workspace, method, client, codeChallenge },
    }),
  );
  if (homecoming) await finishWithProvider(server, homecoming);
}

export async function finishWithProvider(server: string, { code, codeVerifier }: Homecoming): Promise<void> {
  if (!code) throw new Refusal(signInRefusals.tookTooLong);
  await proceed(
    server,
    await ask(server, providerEndpoints.signInWithProvider, { body: { code, codeVerifier, device } }),
  );
}

export async function proceed(server: string, admission: Admission): Promise<void> {
  if (!isChallenge(admission)) return beginSession(server, admission).then(() => startOver());
  useHalfWay.setState({ ...admission, server }, true);
  // An invitation or a password reset signs in from a screen of its own.
  const current = navigation.getCurrentRoute()?.name;
  if (current !== signInPlace.name && current !== anywherePlace.name) replace(signInPlace);
}

export function startOver(notice?: string): void {
  useHalfWay.setState(null, true);
  useSession.setState({ notice });
}

/** Calls one of the endpoints that come before a session. */
export async function ask<E extends Endpoint>(
  server: string,
  endpoint: E,
  input: Input<E>,
): Promise<Answer<E>> {
  try {
    return await request({ server }, endpoint, input);
  } catch (error) {
    if (useHalfWay.getState() && isRefusal(error, signInRefusals.tookTooLong)) startOver(error.message);
    throw error instanceof Unreachable ? new Error("Can't reach sign-in, retry", { cause: error }) : error;
  }
}
