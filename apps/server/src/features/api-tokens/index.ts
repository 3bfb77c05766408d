import type { Feature } from '../../desk/feature';
import { revokeTokensOf } from './api-tokens';
import { apiTokenRoutes } from './routes';

export const apiTokens: Feature = {
  routes: apiTokenRoutes,
  reactions: { memberRemoved: (write, { member }) => revokeTokensOf(write, member.uid) },
};
