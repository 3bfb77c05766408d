import { z } from 'zod';
import { idParams, requiredText } from '../model/fields';
import { codeField, enrolmentSchema, mfaPolicySchema, secondStepSchema } from '../model/mfa';
import { grantSchema, sessionLimits } from '../model/session';
import { gates } from '../rules/permissions';
import { done, type Endpoints } from './endpoint';

const challengeBody = z.object({ challenge: requiredText('Challenge', sessionLimits.token) });
const enrolmentField = requiredText('Enrolment', sessionLimits.token);
const recoveryCodes = z.array(z.string()).describe('Each works once. They are never shown again');

export const codeSchema = z.object({ code: codeField });

const secondStepBody = challengeBody.extend({ code: codeField, enrolment: enrolmentField.optional() });
export type SecondStepAnswer = z.infer<typeof secondStepBody>;

export const mfaEndpoints = {
  passSecondStep: {
    method: 'POST',
    path: '/auth/mfa',
    summary: 'Finish signing in with a code; with `enrolment`, the first code of a new authenticator',
    access: 'public',
    body: secondStepBody,
    response: grantSchema.extend({ recoveryCodes: recoveryCodes.optional() }),
  },
  mailCode: {
    method: 'POST',
    path: '/auth/mfa/resend',
    summary: 'Mail a one-time code to the member',
    access: 'public',
    body: challengeBody,
    response: z.object({ sentTo: z.string() }),
  },
  enrolWhileSigningIn: {
    method: 'POST',
    path: '/auth/mfa/enrolment',
    summary: 'A key for a member who must set up an authenticator to get in',
    access: 'public',
    body: challengeBody,
    response: enrolmentSchema,
  },
  getSecondStep: {
    method: 'GET',
    path: '/api/me/mfa',
    summary: "The state of the member's second step",
    access: gates.anyMember,
    response: secondStepSchema,
  },
  beginEnrolment: {
    method: 'POST',
    path: '/api/me/mfa/enrolment',
    summary: 'A key for a new authenticator. Replacing one takes a code',
    access: gates.anyMember,
    body: codeSchema.partial(),
    response: enrolmentSchema,
  },
  finishEnrolment: {
    method: 'PUT',
    path: '/api/me/mfa',
    summary: 'Confirm a new authenticator with its first code',
    access: gates.anyMember,
    body: codeSchema.extend({ enrolment: enrolmentField }),
    response: z.object({ recoveryCodes }),
  },
  renewRecoveryCodes: {
    method: 'POST',
    path: '/api/me/mfa/recovery-codes',
    summary: 'Replace all recovery codes',
    access: gates.anyMember,
    body: codeSchema,
    response: z.object({ recoveryCodes }),
  },
  turnOffSecondStep: {
    method: 'POST',
    path: '/api/me/mfa/turn-off',
    summary: 'Remove the authenticator, where the workspace does not require one',
    access: gates.anyMember,
    body: codeSchema,
    response: done,
  },
  getMfaPolicy: {
    method: 'GET',
    path: '/api/mfa-policy',
    summary: 'The multi-factor policy, and who has an authenticator',
    access: gates.administer,
    response: mfaPolicySchema.extend({ enrolledUids: z.array(z.string()), canSendMail: z.boolean() }),
  },
  saveMfaPolicy: {
    method: 'PATCH',
    path: '/api/mfa-policy',
    summary: 'Change the policy. Requiring a second step signs out every device that has not passed one',
    access: gates.administer,
    body: mfaPolicySchema.partial(),
    response: mfaPolicySchema,
  },
  resetSecondStep: {
    method: 'DELETE',
    path: '/api/members/:id/mfa',
    summary: "Remove another member's authenticator and sign them out",
    access: gates.administer,
    params: idParams,
    response: done,
  },
} satisfies Endpoints;
