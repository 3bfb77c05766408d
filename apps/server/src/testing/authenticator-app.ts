import { TOTP } from 'otpauth';
import { mfaEndpoints } from '@desk/core/api/mfa';
import { second } from '@desk/core/model/time';
import type { Agent } from './test-client';
import type { TestDesk } from './test-desk';

export interface AuthenticatorApp {
  key: string;
  recoveryCodes: string[];
  /** Moves the clock on by one step, and reads the code. */
  next(): string;
}

export function codeAt(key: string, instant: string): string {
  return new TOTP({ secret: key }).generate({ timestamp: Date.parse(instant) });
}

/** Sets an authenticator up for a signed-in member. */
export async function enrolled(test: TestDesk, agent: Agent): Promise<AuthenticatorApp> {
  const { key, enrolment } = await agent.call(mfaEndpoints.beginEnrolment, { body: {} });
  const body = { enrolment, code: codeAt(key, test.desk.now()) };
  return {
    key,
    ...(await agent.call(mfaEndpoints.finishEnrolment, { body })),
    next() {
      test.advance(30 * second);
      return codeAt(key, test.desk.now());
    },
  };
}
