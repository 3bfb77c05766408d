import { idParams, reference } from '../model/fields';
import { ticketSchema } from '../model/ticket';
import { timelineItemSchema } from '../model/timeline';
import { answerSchema, mergeSchema, recentNotesSchema } from '../model/triage';
import { gates } from '../rules/permissions';
import { done, type Endpoints } from './endpoint';

export const triageEndpoints = {
  listResolutionNotes: {
    method: 'GET',
    path: '/api/me/resolution-notes',
    summary: "Recent resolution notes to choose from, the member's own first",
    access: gates.anyMember,
    response: recentNotesSchema,
  },
  addAnswer: {
    method: 'POST',
    path: '/api/tickets/:id/answers',
    summary: 'Add a reply or note and change the ticket, both or neither; a repeated id changes nothing',
    access: gates.anyMember,
    params: idParams,
    body: answerSchema,
    response: timelineItemSchema,
    status: 201,
  },
  withdrawAnswer: {
    method: 'DELETE',
    path: '/api/tickets/:id/answers/:itemId',
    summary: "Take back one's own reply before its email leaves, with the changes that went along",
    access: gates.anyMember,
    params: idParams.extend({ itemId: reference('Item') }),
    response: timelineItemSchema,
  },
  mergeTicket: {
    method: 'POST',
    path: '/api/tickets/:id/merge',
    summary: 'Merge this ticket into another, which is returned',
    access: gates.anyMember,
    params: idParams,
    body: mergeSchema,
    response: ticketSchema,
  },
  blockSender: {
    method: 'PUT',
    path: '/api/tickets/:id/sender-block',
    summary: "Block the address of a spam ticket's contact, until the ticket is restored",
    access: gates.anyMember,
    params: idParams,
    response: done,
  },
} satisfies Endpoints;
