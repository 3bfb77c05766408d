import type { InfiniteData } from '@tanstack/react-query';
import { alertEndpoints } from '@desk/core/api/alerts';
import type { Alert } from '@desk/core/model/alert';
import type { Page } from '@desk/core/model/page';
import { cache } from '../../data/cache';
import { change } from '../../data/change';
import { isWithheld, itemsOf, pagedReading, reading } from '../../data/reads';
import { alertTopics } from './queries';
import { recall, remember } from './this-device';

/** Shows the alert as read at once. The device remembers it until the server has been told. */
export function markRead(id: string): void {
  showRead(id);
  remember({ readIds: [...otherThan(id), id] });
  void sendReadMarks();
}

export async function sendReadMarks(): Promise<void> {
  for (const id of recall().readIds ?? []) {
    try {
      await change(alertEndpoints.markAlert, { params: { id }, body: { read: true } }, alertTopics);
    } catch (error) {
      // An alert that is gone needs no mark. The rest wait for the next connection.
      if (!isWithheld(error)) return;
    }
    remember({ readIds: otherThan(id) });
  }
}

function otherThan(id: string): string[] {
  return (recall().readIds ?? []).filter((other) => other !== id);
}

function showRead(id: string): void {
  const listKey = pagedReading(alertEndpoints.listAlerts, { query: {} }, alertTopics).queryKey;
  const list = cache.getQueryData<InfiniteData<Page<Alert>>>(listKey);
  if (!list || !itemsOf(list).some((alert) => alert.id === id && !alert.read)) return;
  const pages = list.pages.map((page) => ({
    ...page,
    items: page.items.map((alert) => (alert.id === id ? { ...alert, read: true } : alert)),
  }));
  cache.setQueryData(listKey, { ...list, pages });
  cache.setQueryData<{ count: number }>(
    reading(alertEndpoints.countUnreadAlerts, {}, alertTopics).queryKey,
    (unread) => unread && { count: Math.max(0, unread.count - 1) },
  );
}
