import { ticketEndpoints } from '@desk/core/api/tickets';
import type { Ticket, TicketEdit } from '@desk/core/model/ticket';
import { change } from '../../data/change';

export function editTicket(
  { id, version }: Pick<Ticket, 'id' | 'version'>,
  changes: Omit<TicketEdit, 'version'>,
  done?: string,
): Promise<Ticket> {
  return change(
    ticketEndpoints.editTicket,
    { params: { id }, body: { ...changes, version } },
    { topics: ['tickets'], done },
  );
}
