import type { PushData, PushMessage } from '@desk/core/model/push';

// What the page and the service worker have in common.

export type WorkerNews = { type: 'push received' | 'notification tapped'; data: PushData };

/** A tap with no page open carries its alert in the address, after this. */
export const tapMark = '#tap=';

/** A notification replaces the one with the same tag without a new sound, also from another tab. */
export function optionsFor({ body, data }: Pick<PushMessage, 'body' | 'data'>): NotificationOptions {
  return { body, data, tag: data.alertId, silent: data.silent, icon: '/icon.svg' };
}
