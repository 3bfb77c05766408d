import type { TimelineItem } from '@desk/core/model/timeline';
import { holdingEvents, recipientEvents } from '@desk/core/rules/holding';

/** One's own items are passed over: they can be on the device before a colleague's earlier ones are. */
export function newestByOthers(items: TimelineItem[], uid: string): string | null {
  return items.findLast(({ authorId }) => authorId !== uid)?.id ?? null;
}

/** The messages and events for which the server would hold a reply. */
export function writtenSince(
  items: TimelineItem[],
  lastSeenItemId: string | null,
  uid: string,
): TimelineItem[] {
  const unseen = items.slice(items.findIndex(({ id }) => id === lastSeenItemId) + 1);
  return unseen.filter(
    ({ kind, event, authorId }) =>
      (kind !== 'event' || holdingEvents.includes(event?.type ?? '')) && authorId !== uid,
  );
}

export function describeCrossing(items: TimelineItem[]): string {
  const readdressing = items.filter(({ event }) => recipientEvents.includes(event?.type ?? ''));
  const news =
    readdressing.length > 0 ? `${whoWrote(readdressing)} changed the recipients` : `${whoWrote(items)} wrote`;
  return `${news} after you began this reply`;
}

function whoWrote(items: TimelineItem[]): string {
  const [first = 'Someone', ...others] = new Set(items.map(({ authorName }) => authorName));
  return others.length > 0 ? `${first} and ${others.length > 1 ? 'others' : others.join()}` : first;
}
