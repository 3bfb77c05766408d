import type { TimelineItem } from '@desk/core/model/timeline';
import { mergeEvents } from '@desk/core/rules/ticket-merge';

/** One's own items are passed over: they can be on the device before a colleague's earlier ones are. */
export function newestByOthers(items: TimelineItem[], uid: string): string | null {
  return items.findLast(({ authorId }) => authorId !== uid)?.id ?? null;
}

/** The messages and merges for which the server would hold a reply. */
export function writtenSince(
  items: TimelineItem[],
  lastSeenItemId: string | null,
  uid: string,
): TimelineItem[] {
  const unseen = items.slice(items.findIndex(({ id }) => id === lastSeenItemId) + 1);
  return unseen.filter(
    ({ kind, event, authorId }) => (kind !== 'event' || event?.type === mergeEvents.into) && authorId !== uid,
  );
}

export function whoWrote(items: TimelineItem[]): string {
  const [first = 'Someone', ...others] = new Set(items.map(({ authorName }) => authorName));
  return others.length > 0 ? `${first} and ${others.length > 1 ? 'others' : others.join()}` : first;
}
