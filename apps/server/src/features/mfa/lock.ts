import { mfaLimits, mfaRefusals } from '@desk/core/model/mfa';
import { Refusal } from '@desk/core/model/refusal';
import { second } from '@desk/core/model/time';
import type { Authenticator } from './authenticators';

/** The lock belongs to the member, so neither a new sign-in nor a restart lifts it. */
export function lockOn(
  { lockedUntil, wrongCodes }: Authenticator,
  now: string,
  { isRecoveryCode }: { isRecoveryCode: boolean },
): Refusal | undefined {
  if (lockedUntil && now < lockedUntil) {
    // Seconds and not a time, since the device's clock may be wrong.
    const secondsLeft = String(Math.ceil((Date.parse(lockedUntil) - Date.parse(now)) / second));
    return new Refusal(mfaRefusals.locked, { details: { secondsLeft } });
  }
  if (wrongCodes >= mfaLimits.wrongCodesInARow && !isRecoveryCode)
    return new Refusal(mfaRefusals.recoveryOnly);
  return undefined;
}
