import { messageKinds, type MessageKind, type TimelineItem } from '@desk/core/model/timeline';
import { keyOf, messageDraftIn, returnToDraft } from '../drafts/draft';
import type { MessageDraft, Outgoing, Unsent } from '../drafts/format';
import { inOrder, isBeingTakenBack, needsAttention } from './order';

// Each of these is a step inside one transaction of the store.

/** The draft becomes the row, so a second tap or a second tab finds nothing to send. */
export function queueDraft(unsent: Unsent, kind: MessageKind, ticketId: string, id: string): void {
  const draft = messageDraftIn(unsent, kind, ticketId);
  if (!draft) return;
  const position = (inOrder(unsent).at(-1)?.position ?? 0) + 1;
  delete unsent.drafts[keyOf(draft)];
  unsent.outbox[id] = { ...draft, ...afresh('queued'), id, position, leftAt: null, holder: null, item: null };
}

export function retry(row: Outgoing): void {
  if (needsAttention(row)) Object.assign(row, afresh('queued'));
}

/** The author has read up to `lastSeenItemId`, which holds for the replies behind this one too. */
export function sendAnyway(unsent: Unsent, row: Outgoing, lastSeenItemId: string | null): void {
  for (const other of inOrder(unsent))
    if (other.ticket.id === row.ticket.id) other.lastSeenItemId = lastSeenItemId;
  retry(row);
}

/** What never left is taken back here and now. Otherwise the server must agree, or it could go out twice. */
export function takeBack(unsent: Unsent, row: Outgoing, state: 'recalling' | 'discarding'): void {
  const { holder, busyUntil } = row;
  Object.assign(row, afresh(state), holder ? { busyUntil } : {});
  if (row.leftAt === null) finishTakingBack(unsent, row);
}

export function finishTakingBack(unsent: Unsent, row: Outgoing): void {
  if (row.state !== 'discarding') returnToDraft(unsent, row);
  delete unsent.outbox[row.id];
}

/** A merged ticket's drafts go to the survivor. Its stuck messages are tried again, to learn if they had arrived. */
export function followMerge(unsent: Unsent, ticketId: string, survivor: MessageDraft['ticket']): void {
  for (const kind of messageKinds) {
    const draft = messageDraftIn(unsent, kind, ticketId);
    if (!draft) continue;
    delete unsent.drafts[keyOf(draft)];
    const { id, number, subject } = survivor;
    returnToDraft(unsent, { ...draft, ticket: { id, number, subject }, begunOn: draft.ticket.number });
  }
  for (const row of inOrder(unsent)) if (row.ticket.id === ticketId) retry(row);
}

export function markSent(row: Outgoing, item: TimelineItem): void {
  row.item = item;
  if (!isBeingTakenBack(row)) Object.assign(row, afresh('sent'));
}

export function afresh(
  state: Outgoing['state'],
): Pick<Outgoing, 'state' | 'failures' | 'problem' | 'busyUntil'> {
  return { state, failures: 0, problem: null, busyUntil: 0 };
}
