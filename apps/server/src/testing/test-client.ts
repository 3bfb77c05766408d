import type { InjectOptions } from 'fastify';
import { authEndpoints } from '@desk/core/api/auth';
import { request } from '@desk/core/api/client';
import type { Answer, Endpoint, Input } from '@desk/core/api/endpoint';
import type { Member } from '@desk/core/model/member';
import { isChallenge, sessionLimits } from '@desk/core/model/session';
import { later } from '@desk/core/model/time';
import type { TestDesk } from './test-desk';

export const password = 'correct horse battery staple';

/** Calls an endpoint through the product's own client. It resolves to the answer or rejects with the `Refusal`. */
export type Caller = <E extends Endpoint>(endpoint: E, input: Input<E>) => Promise<Answer<E>>;

export interface Agent extends Member {
  call: Caller;
  /** A current access token: the agent signs in again when the test's clock has outrun the last one. */
  token(): Promise<string>;
}

export function callerWith(test: TestDesk, accessToken?: string): Caller {
  const injected: typeof fetch = async (url, { method, headers, body } = {}) => {
    const response = await test.http.inject({ url, method, headers, body } as InjectOptions);
    return new Response(response.body, { status: response.statusCode });
  };
  return (endpoint, input) => request({ server: '', accessToken, fetch: injected }, endpoint, input);
}

export async function signIn(
  test: TestDesk,
  { workspaceId: workspace, email }: Pick<Member, 'workspaceId' | 'email'>,
  client: 'phone' | 'web' = 'phone',
): Promise<Agent> {
  async function start(): Promise<{ accessToken: string; member: Member; until: string }> {
    const grant = await callerWith(test)(authEndpoints.signInWithPassword, {
      body: { workspace, email, password, client },
    });
    if (isChallenge(grant)) throw new Error(`${email} is asked for a second factor`);
    return { ...grant, until: later(test.desk.now(), sessionLimits.accessMs / 2) };
  }
  let session = await start();
  async function token(): Promise<string> {
    if (test.desk.now() > session.until) session = await start();
    return session.accessToken;
  }
  return {
    ...session.member,
    token,
    call: async (endpoint, input) => callerWith(test, await token())(endpoint, input),
  };
}
