import { z } from 'zod';
import { mfaLimits, mfaRefusals, type Enrolment } from '@desk/core/model/mfa';
import { Refusal } from '@desk/core/model/refusal';
import { later } from '@desk/core/model/time';
import { digestOf } from '../../config/secrets';
import type { Read, Write } from '../../desk/desk';
import { recordAudit } from '../audit';
import { loadMember, loadWorkspace } from '../members';
import { findAuthenticator, keyPurpose, resetSecondFactor } from './authenticators';
import { issueRecoveryCodes } from './recovery-codes';
import { newKey, stepOf, uriFor } from './totp';

const offerSchema = z.object({ key: z.string(), expiresAt: z.string() });

/** Nothing is stored until the first code comes back: the key travels sealed, and nobody else is shown it. */
export async function offerKey(read: Read, memberUid: string): Promise<Enrolment> {
  const offer = { key: newKey(), expiresAt: later(read.now, mfaLimits.challengeMs) };
  return {
    key: offer.key,
    uri: uriFor(offer.key, (await loadWorkspace(read)).name, (await loadMember(read, memberUid)).email),
    enrolment: read.keys.seal(await offerPurpose(read, memberUid), JSON.stringify(offer)),
  };
}

/** Returns the new recovery codes. */
export async function enrol(
  write: Write,
  memberUid: string,
  enrolment: string,
  code: string,
): Promise<string[]> {
  const key = await keyIn(write, memberUid, enrolment);
  const lastStep = stepOf(key, code, write.now);
  if (lastStep === undefined) {
    const message = "Wrong code. Check the key, and that the phone's clock is right";
    throw new Refusal(mfaRefusals.wrongCode, { message });
  }
  await resetSecondFactor(write, memberUid);
  const sealedKey = write.keys.seal(keyPurpose, key);
  await write.db
    .insertInto('authenticators')
    .values({ memberUid, sealedKey, lastStep, wrongCodes: 0, mailboxDoubted: 0, createdAt: write.now })
    .execute();
  await recordAudit(write, 'Set up an authenticator', (await loadMember(write, memberUid)).email);
  return issueRecoveryCodes(write, memberUid);
}

async function keyIn(read: Read, memberUid: string, enrolment: string): Promise<string> {
  const purpose = await offerPurpose(read, memberUid);
  try {
    const { key, expiresAt } = offerSchema.parse(JSON.parse(read.keys.unseal(purpose, enrolment)));
    if (read.now < expiresAt) return key;
  } catch {
    // It was sealed for another purpose, and is refused like an expired one.
  }
  throw new Refusal(mfaRefusals.staleEnrolment);
}

// An offer opens only for its member, and only while the authenticator that it would replace is the same.
async function offerPurpose(read: Read, memberUid: string): Promise<string> {
  return `enrolment of ${memberUid} over ${digestOf((await findAuthenticator(read, memberUid))?.sealedKey ?? '')}`;
}
