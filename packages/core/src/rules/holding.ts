import { mergeEvents } from './ticket-merge';

/** These change who gets a reply. */
export const recipientEvents = ['contactId', 'cc'];

/** The events that hold a reply whose author has not seen them, as messages do. A merge brings messages. */
export const holdingEvents = [mergeEvents.into, ...recipientEvents];
