import { Secret, TOTP } from 'otpauth';
import { mfaLimits } from '@desk/core/model/mfa';

// SHA-1, six digits and 30 seconds: the only settings that every authenticator app honours.
export function newKey(): string {
  return new Secret({ size: 20 }).base32;
}

export function uriFor(key: string, workspaceName: string, email: string): string {
  // A colon parts the issuer from the account in the link, and apps split at the first.
  return new TOTP({ secret: key, issuer: workspaceName.replaceAll(':', ' '), label: email }).toString();
}

/** The time step that a code belongs to, allowing one step of drift either way. */
export function stepOf(key: string, code: string, now: string): number | undefined {
  const totp = new TOTP({ secret: key, digits: mfaLimits.digits });
  const timestamp = Date.parse(now);
  const drift = totp.validate({ token: code, timestamp, window: 1 });
  return drift === null ? undefined : totp.counter({ timestamp }) + drift;
}
