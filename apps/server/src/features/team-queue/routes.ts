import { teamQueueEndpoints } from '@desk/core/api/team-queue';
import { serve, type Route } from '../../http/route';
import { ticketsByDue } from '../sla';
import { readTeamQueue } from './loads';

export const teamQueueRoutes: Route[] = serve(teamQueueEndpoints, {
  getTeamQueue: ({ read }) => readTeamQueue(read),
  listQueuedTickets: ({ read, query }) =>
    ticketsByDue(read, { holders: [query.assigneeUid ?? null], withUndated: true }, query),
});
