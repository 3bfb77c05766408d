import { minute } from '@desk/core/model/time';
import type { Feature } from '../../desk/feature';
import { closeResolvedTickets } from './close-resolved';
import { administrationRoutes } from './routes';

export const administration: Feature = {
  routes: administrationRoutes,
  chores: [{ name: 'close resolved tickets', everyMs: minute, run: closeResolvedTickets }],
};
