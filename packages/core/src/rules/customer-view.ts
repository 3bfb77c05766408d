import type { TimelineItem } from '../model/timeline';
import { sentTo } from './ticket-merge';

declare const cleared: unique symbol;

/** An item that `visibleToReaderOf` has let through. Code that faces customers accepts only this type. */
export type CustomerVisibleItem = TimelineItem & { readonly [cleared]: true };

/**
 * The one decision on what a customer may see, given the tickets that are theirs to read.
 * It lists what is allowed, so a new kind starts hidden.
 */
export function visibleToReaderOf(ticketIds: string[], item: TimelineItem): item is CustomerVisibleItem {
  const isMessage = item.kind === 'customer_message' || item.kind === 'agent_reply';
  return isMessage && !item.envelope?.withoutContact && ticketIds.includes(sentTo(item));
}

/** For the customer of the item's own ticket. */
export function visibleToCustomer(item: TimelineItem): item is CustomerVisibleItem {
  return visibleToReaderOf([item.ticketId], item);
}

/** For those whom the item itself names, whoever the ticket's contact is by now. */
export function visibleToAddressees(item: TimelineItem): item is CustomerVisibleItem {
  return visibleToCustomer({ ...item, envelope: null });
}
