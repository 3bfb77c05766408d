import type { SecondStepAnswer } from '@desk/core/api/mfa';
import type { Enrolment } from '@desk/core/model/mfa';
import { Refusal, refusals } from '@desk/core/model/refusal';
import type { Grant } from '@desk/core/model/session';
import type { Desk, Read } from '../../desk/desk';
import { letIn, spendChallenge, unlessRefused, withChallenge, type OpenChallenge } from '../auth';
import { findAuthenticator } from './authenticators';
import { refusalOfCode } from './check-code';
import { enrol, offerKey } from './enrol';

export function passSecondStep(
  desk: Desk,
  { challenge, code, enrolment }: SecondStepAnswer,
): Promise<Grant & { recoveryCodes?: string[] }> {
  return unlessRefused(
    withChallenge(desk, challenge, async (write, open) => {
      let recoveryCodes: string[] | undefined;
      if (enrolment) {
        await requireNoAuthenticator(write, open);
        recoveryCodes = await enrol(write, open.memberUid, enrolment, code);
      } else {
        const refusal = await refusalOfCode(write, open.memberUid, code, open);
        if (refusal) return refusal;
      }
      await spendChallenge(write, open);
      return { ...(await letIn(write, open, { passedSecondStep: true })), recoveryCodes };
    }),
  );
}

export function enrolWhileSigningIn(desk: Desk, challenge: string): Promise<Enrolment> {
  return withChallenge(desk, challenge, async (write, open) => {
    await requireNoAuthenticator(write, open);
    return offerKey(write, open.memberUid);
  });
}

// Otherwise the first step alone could replace the second.
async function requireNoAuthenticator(read: Read, { memberUid }: OpenChallenge): Promise<void> {
  if (await findAuthenticator(read, memberUid))
    throw new Refusal(refusals.notPermitted, { message: 'You already have an authenticator. Sign in again' });
}
