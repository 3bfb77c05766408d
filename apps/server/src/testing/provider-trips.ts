import type { LightMyRequestResponse } from 'fastify';
import { providerEndpoints } from '@desk/core/api/providers';
import type { ProviderMethod } from '@desk/core/model/provider';
import type { Admission } from '@desk/core/model/session';
import { digestOf } from '../config/secrets';
import type { Team } from './team';
import { callerWith } from './test-client';

export const codeVerifier = 'v'.repeat(43);
export const codeChallenge = digestOf(codeVerifier);

/** Signs in at the provider whose address it is given, and returns the desk's answer to the callback. */
export type Visit = (url: string) => Promise<LightMyRequestResponse>;

/** Enough of a browser for a provider's pages: it keeps cookies, and follows redirects until one leaves the site. */
export function browserAt(
  site: string,
): (url: string, form?: Record<string, string>) => Promise<{ url: string; page: string }> {
  const cookies = new Map<string, string>();
  return async function open(
    url: string,
    form?: Record<string, string>,
  ): Promise<{ url: string; page: string }> {
    if (new URL(url).origin !== new URL(site).origin) return { url, page: '' };
    const response = await fetch(url, {
      redirect: 'manual',
      headers: { cookie: [...cookies.values()].join('; ') },
      ...(form && { method: 'POST', body: new URLSearchParams(form) }),
    });
    for (const cookie of response.headers.getSetCookie())
      cookies.set(cookie.replace(/=.*/, ''), cookie.replace(/;.*/, ''));
    const location = response.headers.get('location');
    return location ? open(new URL(location, url).href) : { url, page: await response.text() };
  };
}

export function codeIn({ headers }: LightMyRequestResponse): string {
  return new URL(String(headers.location)).searchParams.get('code') ?? 'none';
}

export async function startSignIn(
  desk: Team,
  method: ProviderMethod,
  client: 'phone' | 'web' = 'phone',
): Promise<string> {
  const body = { workspace: 'acme', method, client, codeChallenge };
  return (await callerWith(desk)(providerEndpoints.startProviderSignIn, { body })).url;
}

export function finishSignIn(desk: Team, callback: LightMyRequestResponse): Promise<Admission> {
  return callerWith(desk)(providerEndpoints.signInWithProvider, {
    body: { code: codeIn(callback), codeVerifier },
  });
}

export async function runTest({ admin }: Team, method: ProviderMethod, visit: Visit): Promise<void> {
  const { url } = await admin.call(providerEndpoints.startProviderTest, { body: { method, codeChallenge } });
  await admin.call(providerEndpoints.finishProviderTest, {
    body: { code: codeIn(await visit(url)), codeVerifier },
  });
}

export async function allow({ admin }: Team, method: ProviderMethod): Promise<void> {
  await admin.call(providerEndpoints.saveSignInMethods, {
    body: { allowedSignIn: ['password', method], ssoEnabled: method === 'sso' },
  });
}
