import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Member } from '@desk/core/model/member';
import type { TimelineItem } from '@desk/core/model/timeline';
import type { Outgoing } from '../../../data/drafts/format';
import { inOrder } from '../../../data/outbox/order';
import { useUnsent } from '../../../data/unsent';

/** The outbox's rows for a ticket. They are laid over the server's items, so nothing is ever rolled back. */
export function useOwnMessages(ticketId: string, items: TimelineItem[]): Outgoing[] {
  const rows = useUnsent(
    useShallow((unsent) => inOrder(unsent).filter(({ ticket }) => ticket.id === ticketId)),
  );
  const outbox = useUnsent(({ sending }) => sending?.outbox);
  // If it cannot be recorded, the row is sent once more, which the server bears.
  useEffect(() => void outbox?.confirm(items).catch(() => undefined), [outbox, items, rows]);
  return rows;
}

export function itemFor(
  { id, ticket, kind, bodyHtml, updatedAt, state, item }: Outgoing,
  author: Member,
): TimelineItem {
  return (
    item ?? {
      ...{ id, kind, bodyHtml, ticketId: ticket.id, createdAt: updatedAt },
      ...{ authorId: author.uid, authorName: author.displayName },
      sendState: state === 'failed' ? 'failed' : 'queued',
      ...{ quotedHtml: null, event: null, attachments: [], delivery: null, envelope: null },
    }
  );
}
