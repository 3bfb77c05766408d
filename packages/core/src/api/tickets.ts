import { z } from 'zod';
import { idParams, reference } from '../model/fields';
import { pageOf, pageQuery } from '../model/page';
import {
  bulkEditSchema,
  bulkResultSchema,
  newTicketSchema,
  ticketEditSchema,
  ticketFilterSchema,
  ticketSchema,
} from '../model/ticket';
import { newMessageSchema, timelineItemSchema } from '../model/timeline';
import { gates } from '../rules/permissions';
import type { Endpoints } from './endpoint';

export const ticketEndpoints = {
  listTickets: {
    method: 'GET',
    path: '/api/tickets',
    summary: 'Filter and search tickets, most recently updated first',
    access: gates.anyMember,
    query: ticketFilterSchema.extend(pageQuery.shape),
    response: pageOf(ticketSchema),
  },
  createTicket: {
    method: 'POST',
    path: '/api/tickets',
    summary: 'Create a ticket or request',
    access: gates.anyMember,
    body: newTicketSchema,
    response: ticketSchema,
    status: 201,
  },
  getTicket: {
    method: 'GET',
    path: '/api/tickets/:id',
    summary: 'One ticket',
    access: gates.anyMember,
    params: idParams,
    response: ticketSchema,
  },
  editTicket: {
    method: 'PATCH',
    path: '/api/tickets/:id',
    summary: 'Change fields, assign, or move to another status',
    access: gates.anyMember,
    params: idParams,
    body: ticketEditSchema,
    response: ticketSchema,
  },
  editTickets: {
    method: 'POST',
    path: '/api/tickets/bulk',
    summary: 'Make one change to many tickets; each succeeds or is refused on its own',
    access: gates.anyMember,
    body: bulkEditSchema,
    response: z.object({ results: z.array(bulkResultSchema) }),
  },
  getTimeline: {
    method: 'GET',
    path: '/api/tickets/:id/timeline',
    summary: 'The newest page of the timeline, oldest first within it',
    access: gates.anyMember,
    params: idParams,
    query: pageQuery,
    response: pageOf(timelineItemSchema),
  },
  addMessage: {
    method: 'POST',
    path: '/api/tickets/:id/timeline',
    summary: 'Add a reply or an internal note; a repeated id returns the stored item',
    access: gates.anyMember,
    params: idParams,
    body: newMessageSchema,
    response: timelineItemSchema,
    status: 201,
  },
  withdrawReply: {
    method: 'DELETE',
    path: '/api/tickets/:id/timeline/:itemId',
    summary: "Take back one's own reply before its email leaves",
    access: gates.anyMember,
    params: idParams.extend({ itemId: reference('Item') }),
    response: timelineItemSchema,
  },
} satisfies Endpoints;
