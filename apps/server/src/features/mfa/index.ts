import type { Feature } from '../../desk/feature';
import { resetSecondFactor } from './authenticators';
import { mfaRoutes } from './routes';

export { resetSecondFactor };

export const mfa: Feature = {
  routes: mfaRoutes,
  reactions: { memberRemoved: (write, { member }) => resetSecondFactor(write, member.uid) },
};
