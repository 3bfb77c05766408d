import type { Feature } from '../../desk/feature';
import { unassignRemovedMember } from './edit-ticket';
import { fillSearch } from './fill-search';
import { ticketRoutes } from './routes';
import { sampleTickets } from './sample';
import { reindexContact } from './search-entries';

export {
  findTicket,
  findTicketByNumber,
  loadTicket,
  presentTicket,
  ticketsOf,
  type StoredTicket,
} from './access';
export { addCustomerMessage, addMessage, type CustomerMessage } from './add-message';
export { ticketsWithKeys } from './by-keys';
export { countTickets } from './counters';
export { createTicket, createTicketFromMessage } from './create-ticket';
export { deleteTicket } from './delete-ticket';
export { applyChanges } from './edit-ticket';
export { listKeys, listTickets } from './list-tickets';
export * from './restore-tickets';
export { rewordTicket } from './reword-ticket';
export { saveOutcome } from './save-outcome';
export { saveComputed, saveWaiting } from './save-row';
export { reindexingTimeline } from './search-entries';
export { addEvent, amendItem } from './timeline-entries';
export { findItem, missedCustomerMessage, readTimeline } from './timeline';
export { withdrawReply } from './withdraw-reply';

export const tickets: Feature = {
  routes: ticketRoutes,
  reactions: { memberRemoved: unassignRemovedMember, contactSaved: reindexContact, rowsCopied: fillSearch },
  sample: sampleTickets,
};
