import type { ListParams } from '@desk/core/model/queue';
import type { Place } from '../../navigation/place';

export type TicketListParams = ListParams;

export const ticketsPlace: Place<TicketListParams> = { name: 'Tickets', path: 'tickets', isSection: true };
export const newTicketPlace: Place<{ contactId?: string; draft?: string }> = {
  name: 'NewTicket',
  path: 'tickets/new',
};
export const ticketPlace: Place<{ id: string }> = { name: 'Ticket', path: 'tickets/:id' };
export const editTicketPlace: Place<{ id: string }> = { name: 'EditTicket', path: 'tickets/:id/edit' };
