import { reference } from '../model/fields';
import { pageOf, pageQuery } from '../model/page';
import { teamQueueSchema } from '../model/team-queue';
import { ticketSchema } from '../model/ticket';
import { gates } from '../rules/permissions';
import type { Endpoints } from './endpoint';

export const teamQueueEndpoints = {
  getTeamQueue: {
    method: 'GET',
    path: '/api/team-queue',
    summary: "Unassigned work, and each member's load, oldest wait and deadlines at risk",
    access: gates.lead,
    response: teamQueueSchema,
  },
  listQueuedTickets: {
    method: 'GET',
    path: '/api/team-queue/tickets',
    summary: "One member's unresolved tickets, soonest due first and then oldest first",
    access: gates.lead,
    query: pageQuery.extend({
      assigneeUid: reference('Assignee').optional().describe('Leave it out for the unassigned tickets'),
    }),
    response: pageOf(ticketSchema),
  },
} satisfies Endpoints;
