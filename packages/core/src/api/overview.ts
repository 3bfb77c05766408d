import { z } from 'zod';
import { calendarItemSchema } from '../model/calendar';
import { ticketCountsSchema, ticketFilterSchema, ticketSchema } from '../model/ticket';
import { gates } from '../rules/permissions';
import type { Endpoints } from './endpoint';

const overviewSchema = z.object({
  counts: ticketCountsSchema,
  assignedToMe: z.array(ticketSchema),
  upcoming: z.array(calendarItemSchema),
});
export type Overview = z.infer<typeof overviewSchema>;

export const overviewEndpoints = {
  getOverview: {
    method: 'GET',
    path: '/api/overview',
    summary: "Today's counts, and the member's own tickets and next calendar items",
    access: gates.anyMember,
    query: ticketFilterSchema.pick({ timeZone: true }),
    response: overviewSchema,
  },
} satisfies Endpoints;
