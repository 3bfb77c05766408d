import { ticketEndpoints } from '@desk/core/api/tickets';
import { pageLimits, type Page } from '@desk/core/model/page';
import type { TimelineItem } from '@desk/core/model/timeline';
import { cache } from './cache';
import { call } from './call';
import { reading, type Reading } from './reads';

/** As much of a timeline as the device holds, oldest first. `nextCursor` leads to what is older still. */
export type Timeline = Page<TimelineItem>;

/** However long the thread, refreshing it reads only the newest page. */
export function timelineQuery(ticketId: string): Reading<Timeline> {
  const query = reading(
    ticketEndpoints.getTimeline,
    { params: { id: ticketId }, query: {} },
    { topics: ['tickets'] },
  );
  return { ...query, queryFn: async () => joined(await query.queryFn(), ticketId) };
}

export function heldTimeline(ticketId: string): Timeline | undefined {
  return cache.getQueryData(timelineQuery(ticketId).queryKey);
}

/** The newest page after what is held, if the two meet. Otherwise there is a gap, and the older part is dropped. */
export function joined(newest: Timeline, ticketId: string): Timeline {
  const held = heldTimeline(ticketId);
  const overlap = held?.items.findIndex(({ id }) => id === newest.items[0]?.id) ?? -1;
  if (!held || overlap < 0 || newest.nextCursor === null) return newest;
  return { items: [...held.items.slice(0, overlap), ...newest.items], nextCursor: held.nextCursor };
}

/** Resolves to whether there is more to load. */
export async function loadOlder(ticketId: string): Promise<boolean> {
  const cursor = heldTimeline(ticketId)?.nextCursor;
  if (!cursor) return false;
  const older = await call(ticketEndpoints.getTimeline, {
    params: { id: ticketId },
    query: { cursor, limit: pageLimits.most },
  });
  amendTimeline(ticketId, (held) =>
    held.nextCursor === cursor ? { ...older, items: [...older.items, ...held.items] } : held,
  );
  return Boolean(heldTimeline(ticketId)?.nextCursor);
}

export async function loadWholeTimeline(ticketId: string): Promise<void> {
  while (await loadOlder(ticketId));
}

export function amendTimeline(ticketId: string, amend: (held: Timeline) => Timeline): void {
  const { queryKey } = timelineQuery(ticketId);
  const updatedAt = cache.getQueryState(queryKey)?.dataUpdatedAt;
  cache.setQueryData<Timeline>(queryKey, (held) => held && amend(held), { updatedAt });
}
