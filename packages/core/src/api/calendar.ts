import {
  calendarFeedSchema,
  calendarItemEditSchema,
  calendarItemSchema,
  newCalendarItemSchema,
  spanQuery,
} from '../model/calendar';
import { idParams, reference } from '../model/fields';
import { pageOf, pageQuery } from '../model/page';
import { ticketSchema } from '../model/ticket';
import type { Gate } from '../rules/permissions';
import { done, type Endpoints } from './endpoint';

export const calendarGate: Gate = { feature: 'calendar' };

export const calendarEndpoints = {
  listCalendarItems: {
    method: 'GET',
    path: '/api/calendar-items',
    summary: "The member's own calendar items, earliest first",
    access: calendarGate,
    query: spanQuery.extend({ ticketId: reference('Ticket').optional(), ...pageQuery.shape }),
    response: pageOf(calendarItemSchema),
  },
  createCalendarItem: {
    method: 'POST',
    path: '/api/calendar-items',
    summary: 'Add a calendar item',
    access: calendarGate,
    body: newCalendarItemSchema,
    response: calendarItemSchema,
    status: 201,
  },
  getCalendarItem: {
    method: 'GET',
    path: '/api/calendar-items/:id',
    summary: "One of the member's calendar items",
    access: calendarGate,
    params: idParams,
    response: calendarItemSchema,
  },
  editCalendarItem: {
    method: 'PATCH',
    path: '/api/calendar-items/:id',
    summary: 'Change a calendar item',
    access: calendarGate,
    params: idParams,
    body: calendarItemEditSchema,
    response: calendarItemSchema,
  },
  deleteCalendarItem: {
    method: 'DELETE',
    path: '/api/calendar-items/:id',
    summary: 'Delete a calendar item',
    access: calendarGate,
    params: idParams,
    response: done,
  },
  listDueTickets: {
    method: 'GET',
    path: '/api/due-tickets',
    summary: "The member's own and the unassigned tickets that have a due date, earliest first",
    access: calendarGate,
    query: spanQuery.extend(pageQuery.shape),
    response: pageOf(ticketSchema),
  },
  listSnoozedTickets: {
    method: 'GET',
    path: '/api/snoozed-tickets',
    summary: "The member's own and the unassigned tickets that are snoozed until a time, earliest first",
    access: calendarGate,
    query: spanQuery.extend(pageQuery.shape),
    response: pageOf(ticketSchema),
  },
  getCalendarFeed: {
    method: 'GET',
    path: '/api/calendar-feed',
    summary: "The address of the member's private iCalendar feed",
    access: calendarGate,
    response: calendarFeedSchema,
  },
  openCalendarFeed: {
    method: 'POST',
    path: '/api/calendar-feed',
    summary: 'Give the feed a new address; an earlier one stops working',
    access: calendarGate,
    response: calendarFeedSchema,
    status: 201,
  },
  revokeCalendarFeed: {
    method: 'DELETE',
    path: '/api/calendar-feed',
    summary: 'Turn the feed off',
    access: calendarGate,
    response: calendarFeedSchema,
  },
} satisfies Endpoints;
