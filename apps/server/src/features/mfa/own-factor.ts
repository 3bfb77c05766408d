import { mfaRefusals, type Enrolment } from '@desk/core/model/mfa';
import { invalidField, Refusal } from '@desk/core/model/refusal';
import type { Write } from '../../desk/desk';
import type { Caller } from '../../http/route';
import { recordAudit } from '../audit';
import { endSessionsOf, noteSecondStep, requirePerson } from '../auth';
import { loadWorkspace } from '../members';
import { findAuthenticator, resetSecondFactor } from './authenticators';
import { refusalOfCode } from './check-code';
import { enrol, offerKey } from './enrol';
import { issueRecoveryCodes } from './recovery-codes';

export async function beginEnrolment(
  write: Write,
  caller: Caller,
  code?: string,
): Promise<Enrolment | Refusal> {
  requirePerson(caller);
  const { uid } = caller.member;
  if (!(await findAuthenticator(write, uid))) return offerKey(write, uid);
  if (!code) throw invalidField('code', 'Code is required');
  return (await refusalOfCode(write, uid, code)) ?? offerKey(write, uid);
}

/** Signs the member's other devices out, since none of them has shown a code from this authenticator. */
export async function finishEnrolment(
  write: Write,
  caller: Caller,
  enrolment: string,
  code: string,
): Promise<string[]> {
  requirePerson(caller);
  const recoveryCodes = await enrol(write, caller.member.uid, enrolment, code);
  await noteSecondStep(write, caller.sessionId);
  await endSessionsOf(write, caller.member.uid, caller.sessionId);
  return recoveryCodes;
}

export async function renewRecoveryCodes(
  write: Write,
  caller: Caller,
  code: string,
): Promise<string[] | Refusal> {
  requirePerson(caller);
  const refusal = await refusalOfCode(write, caller.member.uid, code);
  if (refusal) return refusal;
  await recordAudit(write, 'Replaced their recovery codes');
  return issueRecoveryCodes(write, caller.member.uid);
}

export async function turnOffSecondStep(
  write: Write,
  caller: Caller,
  code: string,
): Promise<Refusal | undefined> {
  requirePerson(caller);
  if ((await loadWorkspace(write)).mfaRequired) throw new Refusal(mfaRefusals.required);
  const refusal = await refusalOfCode(write, caller.member.uid, code);
  if (refusal) return refusal;
  await resetSecondFactor(write, caller.member.uid);
  await recordAudit(write, 'Turned their second step off');
}
