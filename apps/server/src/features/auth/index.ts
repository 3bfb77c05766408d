import { hour } from '@desk/core/model/time';
import type { Feature } from '../../desk/feature';
import { endSessionsAgainstRules, endSessionsOf, forgetExpired } from './end-sessions';
import { clearPassword } from './passwords';
import { authRoutes } from './routes';

export { admit, knownWorkspace, letIn, workspaceAllowing, type Origin } from './admit';
export { authenticate, loadCaller, requirePerson } from './authenticate';
export { spendChallenge, withChallenge, type OpenChallenge } from './challenges';
export { confirmPassword } from './check-password';
export { endSession, endSessionsOf } from './end-sessions';
export { clearPassword, hashPassword, hasPassword, notePasswordReset, setPassword } from './passwords';
export { handOver, originOf } from './routes';
export { noteSecondStep, openSession } from './sessions';
export { unlessRefused } from './unless-refused';

export const auth: Feature = {
  routes: authRoutes,
  reactions: {
    memberRemoved: (write, { member }) => endSessionsOf(write, member.uid),
    // A former member keeps their password only so that they can be told "No access".
    async memberSaved(write, { before, member }) {
      if (!before) await clearPassword(write, member.uid);
    },
    workspaceSaved: endSessionsAgainstRules,
  },
  chores: [{ name: 'forget expired sign-ins', everyMs: hour, run: forgetExpired }],
};
