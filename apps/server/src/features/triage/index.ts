import type { Feature } from '../../desk/feature';
import { partFromFamily } from '../merges';
import { triageRoutes } from './routes';
import { followSpam } from './spam';
import { wakeSnoozed } from './wake-snoozed';

export const triage: Feature = {
  routes: triageRoutes,
  reactions: { ticketSaved: followSpam, ticketDeleting: partFromFamily },
  chores: [wakeSnoozed],
};
