import type { Feature } from '../../desk/feature';
import { forgetAbsence } from './away';
import { routeTicket } from './route-ticket';
import { routingRoutes } from './routes';

export const routing: Feature = {
  routes: routingRoutes,
  reactions: { ticketSaved: routeTicket, memberRemoved: forgetAbsence },
};
