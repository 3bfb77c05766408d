import type { TimelineItem } from '@desk/core/model/timeline';
import { visibleToCustomer } from '@desk/core/rules/customer-view';
import { leakIn } from '@desk/core/rules/leak-guard';
import { mergeEvents } from '@desk/core/rules/ticket-merge';
import { inOrder } from '../../../data/outbox/order';
import { heldTimeline } from '../../../data/timeline';
import { useUnsent } from '../../../data/unsent';
import { confirm } from '../../../ui/confirm';

const longestQuote = 240;

/** Asks before a reply that repeats a passage of an internal note. */
export async function clearedOfLeaks(replyHtml: string, ticketId: string): Promise<boolean> {
  const unsentNotes = inOrder(useUnsent.getState())
    .filter(({ kind, ticket }) => kind === 'internal_note' && ticket.id === ticketId)
    .map(({ bodyHtml }) => ({ authorName: 'you', bodyHtml }));
  const leak = leakIn(replyHtml, itemsOf(ticketId), unsentNotes);
  if (!leak) return true;
  const quote = leak.passage.length > longestQuote ? `${leak.passage.slice(0, longestQuote)}…` : leak.passage;
  return confirm({
    title: leak.inMail
      ? 'This repeats a mail that the customer did not get'
      : 'This repeats an internal note',
    message: `“${quote}”\n\nThese words are from a ${leak.inMail ? 'mail' : 'note'} by ${leak.authorName}. The customer will read them.`,
    yes: 'Send anyway',
    no: 'Keep editing',
    danger: true,
  });
}

// With the notes of merged tickets. What was written to or from those is no note, but may be unknown to this customer.
function itemsOf(ticketId: string): TimelineItem[] {
  return (heldTimeline(ticketId)?.items ?? []).flatMap((item) => {
    const { type, from } = item.event ?? {};
    if (type === mergeEvents.into && from) return itemsOf(from).filter((it) => !visibleToCustomer(it));
    return type === mergeEvents.redirected ? [] : item;
  });
}
