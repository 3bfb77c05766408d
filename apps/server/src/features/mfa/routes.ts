import { mfaEndpoints } from '@desk/core/api/mfa';
import { serve, type Route } from '../../http/route';
import { handOver, requirePerson, unlessRefused, withChallenge } from '../auth';
import { canSendMail } from '../outgoing-mail';
import { enrolledUids, secondStepOf } from './authenticators';
import { mailCode } from './mailed-code';
import { beginEnrolment, finishEnrolment, renewRecoveryCodes, turnOffSecondStep } from './own-factor';
import { loadPolicy, resetMembersFactor, savePolicy } from './policy';
import { enrolWhileSigningIn, passSecondStep } from './second-step';

export const mfaRoutes: Route[] = serve(mfaEndpoints, {
  passSecondStep: async (call) => handOver(call, await passSecondStep(call.desk, call.body)),
  mailCode: async ({ desk, body }) => ({ sentTo: await withChallenge(desk, body.challenge, mailCode) }),
  enrolWhileSigningIn: ({ desk, body }) => enrolWhileSigningIn(desk, body.challenge),

  getSecondStep: ({ read, caller }) => secondStepOf(read, caller.member.uid),
  beginEnrolment: ({ write, caller, body }) =>
    unlessRefused(write((it) => beginEnrolment(it, caller, body.code))),
  finishEnrolment: async ({ write, caller, body }) => ({
    recoveryCodes: await write((it) => finishEnrolment(it, caller, body.enrolment, body.code)),
  }),
  renewRecoveryCodes: async ({ write, caller, body }) => ({
    recoveryCodes: await unlessRefused(write((it) => renewRecoveryCodes(it, caller, body.code))),
  }),
  async turnOffSecondStep({ write, caller, body }) {
    await unlessRefused(write((it) => turnOffSecondStep(it, caller, body.code)));
    return {};
  },

  getMfaPolicy: async ({ read }) => ({
    ...(await loadPolicy(read)),
    enrolledUids: await enrolledUids(read),
    canSendMail: await canSendMail(read),
  }),
  saveMfaPolicy({ write, caller, body }) {
    requirePerson(caller);
    return write((it) => savePolicy(it, body));
  },
  async resetSecondStep({ write, caller, params }) {
    requirePerson(caller);
    await write((it) => resetMembersFactor(it, params.id));
    return {};
  },
});
