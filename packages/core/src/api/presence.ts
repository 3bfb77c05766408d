import { z } from 'zod';
import { idParams, reference } from '../model/fields';
import { activities, presenceSchema } from '../model/presence';
import { gates } from '../rules/permissions';
import { done, type Endpoints } from './endpoint';

const windowParams = idParams.extend({
  windowId: reference('Window').describe("The client's own name for one open tab or app"),
});
const colleagues = z.object({ items: z.array(presenceSchema) });

export const presenceEndpoints = {
  listPresence: {
    method: 'GET',
    path: '/api/tickets/:id/presence',
    summary: 'The other members who have the ticket open',
    access: gates.anyMember,
    params: idParams,
    response: colleagues,
  },
  showPresence: {
    method: 'PUT',
    path: '/api/tickets/:id/presence/:windowId',
    summary: 'Say what one is doing on a ticket; it lapses unless it is repeated',
    access: gates.anyMember,
    params: windowParams,
    body: z.object({ activity: z.enum(activities) }),
    response: colleagues,
  },
  endPresence: {
    method: 'DELETE',
    path: '/api/tickets/:id/presence/:windowId',
    summary: 'Leave a ticket',
    access: gates.anyMember,
    params: windowParams,
    response: done,
  },
} satisfies Endpoints;
