import { TOTP } from 'otpauth';
import { mfaEndpoints } from '@desk/core/api/mfa';
import type { RestAgent } from './desk-process';

/** The code of this time step, or of the next, which the server takes too. */
export function codeFor(key: string, stepsAhead = 0): string {
  return new TOTP({ secret: key.replaceAll(' ', '') }).generate({
    timestamp: Date.now() + stepsAhead * 30_000,
  });
}

/** Enrols a member over the API. That spends this step's code, so they sign in with the next. */
export async function enrol(member: RestAgent): Promise<{ key: string; recoveryCodes: string[] }> {
  const { key, enrolment } = await member.call(mfaEndpoints.beginEnrolment, { body: {} });
  return {
    key,
    ...(await member.call(mfaEndpoints.finishEnrolment, { body: { enrolment, code: codeFor(key) } })),
  };
}
