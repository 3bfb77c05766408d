import { ticketEndpoints } from '@desk/core/api/tickets';
import { found } from '@desk/core/model/refusal';
import { serve, type Route } from '../../http/route';
import { loadTicket } from './access';
import { addMessage } from './add-message';
import { pageAsJson } from './by-keys';
import { createTicket } from './create-ticket';
import { editInBulk } from './edit-in-bulk';
import { editTicket } from './edit-ticket';
import { listKeys } from './list-tickets';
import { readTimeline } from './timeline';
import { withdrawReply } from './withdraw-reply';

export const ticketRoutes: Route[] = serve(ticketEndpoints, {
  listTickets: async ({ read, caller, query }) => pageAsJson(read, await listKeys(read, caller, query)),
  createTicket: ({ write, body }) => write((it) => createTicket(it, body)),
  getTicket: ({ read, params }) => loadTicket(read, params.id),
  editTicket: ({ write, params, body }) => write((it) => editTicket(it, params.id, body)),
  editTickets: async ({ write, body }) => ({ results: await editInBulk(write, body) }),
  getTimeline: async ({ read, params, query }) =>
    readTimeline(read, await loadTicket(read, params.id), query),
  addMessage: ({ write, params, body }) => write((it) => addMessage(it, params.id, body)),
  withdrawReply: async ({ write, params }) =>
    found(await write((it) => withdrawReply(it, params.id, params.itemId))),
});
