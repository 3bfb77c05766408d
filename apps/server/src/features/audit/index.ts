import { hour } from '@desk/core/model/time';
import type { Feature } from '../../desk/feature';
import { forgetOldSignIns } from './entries';
import { auditReactions } from './reactions';
import { auditRoutes } from './routes';

export { recordAudit, recordSignIn } from './record';

export const audit: Feature = {
  routes: auditRoutes,
  reactions: auditReactions,
  chores: [{ name: 'forget old sign-ins', everyMs: hour, run: forgetOldSignIns }],
};
