import type { Ticket } from '@desk/core/model/ticket';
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
export async function clearedOfLeaks(replyHtml: string, { id, contactId }: Ticket): Promise<boolean> {
  const unsentNotes = inOrder(useUnsent.getState())
    .filter(({ kind, ticket }) => kind === 'internal_note' && ticket.id === id)
    .map(({ bodyHtml }) => ({ authorName: 'you', bodyHtml }));
  const leak = leakIn(replyHtml, itemsOf(id, contactId), unsentNotes);
  if (!leak) return true;
  const quote = leak.passage.length > longestQuote ? `${leak.passage.slice(0, longestQuote)}…` : leak.passage;
  return confirm({
    title: leak.inMessage
      ? 'This repeats a message that the customer did not get'
      : 'This repeats an internal note',
    message: `“${quote}”\n\nThese words are from a ${leak.inMessage ? 'message' : 'note'} by ${leak.authorName}. The customer will read them.`,
    yes: 'Send anyway',
    no: 'Keep editing',
    danger: true,
  });
}

// With the merged tickets. Where one was another customer's, its messages are news to this one.
function itemsOf(ticketId: string, contactId: string): TimelineItem[] {
  const isOthers = ({ kind, authorId }: TimelineItem): boolean =>
    kind === 'customer_message' && authorId !== contactId;
  return (heldTimeline(ticketId)?.items ?? []).flatMap((item) => {
    const { type, from } = item.event ?? {};
    if (type === mergeEvents.redirected) return isOthers(item) ? unknownToCustomer(item) : [];
    if (type !== mergeEvents.into || !from) return item;
    const merged = itemsOf(from, contactId);
    return merged.some(isOthers)
      ? merged.map(unknownToCustomer)
      : merged.filter((it) => !visibleToCustomer(it));
  });
}

function unknownToCustomer(item: TimelineItem): TimelineItem {
  return { ...item, envelope: { from: '', to: [], cc: [], subject: '', withoutContact: true } };
}
