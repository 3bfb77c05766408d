import { hour } from '@desk/core/model/time';
import type { Feature } from '../../desk/feature';
import { accountReactions } from './reactions';
import { forgetExpiredResetLinks } from './reset-links';
import { accountRoutes, invitationRoutes } from './routes';

export { rescueAdministrator } from './rescue';

export const account: Feature = {
  routes: [...accountRoutes, ...invitationRoutes],
  reactions: accountReactions,
  chores: [{ name: 'forget expired reset links', everyMs: hour, run: forgetExpiredResetLinks }],
};
