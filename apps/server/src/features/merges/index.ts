// It has no routes or reactions of its own: triage lists them. Mail and the customer's pages use the rest.
export { deliverToTicket, familyOf, survivorOf } from './family';
export { mergeTicket } from './merge-ticket';
export { partFromFamily } from './part-from-family';
