import { toast } from '../../platform/toast';
import { cache, refresh } from '../cache';
import type { Outgoing } from '../drafts/format';
import { amendTimeline, timelineQuery } from '../timeline';
import type { OutboxNews } from './outbox-world';

/** Shows what became of a message, on whichever screen its author is by now. */
export function tellNews(news: OutboxNews, { id, kind, ticket, item }: Outgoing): void {
  const message = kind === 'agent_reply' ? 'Reply' : 'Note';
  const which = `${message} on #${ticket.number}`;
  if (news === 'sent') toast(kind === 'agent_reply' ? 'Reply sent' : 'Note added');
  // An open ticket shows it, and a toast would cover the buttons that decide on it.
  const isOpen = cache.getQueryCache().find(timelineQuery(ticket.id))?.isActive();
  if (news === 'held' && !isOpen) toast(`${which} is held: someone else has written`, 'error');
  if (news === 'failed') toast(`${which} was not sent`, 'error');
  if (news === 'merged') toast(`${which} is a draft again: the ticket was merged`, 'error');
  if (news === 'tooLate') toast(`Too late: ${which.toLowerCase()} had already been sent`, 'error');
  // The connection may be gone again before the timeline is read.
  amendTimeline(ticket.id, (held) => {
    if (news === 'takenBack') return { ...held, items: held.items.filter((other) => other.id !== id) };
    return item && !held.items.some((other) => other.id === id)
      ? { ...held, items: [...held.items, item] }
      : held;
  });
  void refresh({ topic: 'tickets', id: ticket.id });
}
