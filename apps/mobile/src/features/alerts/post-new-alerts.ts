import type { Alert } from '@desk/core/model/alert';
import { notifies } from '@desk/core/rules/alert-routing';
import { localChannel, localMessageOf } from './channels';
import { recall, remember, useThisDevice } from './this-device';

// After a time away, the rest are left to the badge.
const mostAtOnce = 5;

/** Posts those of the unread alerts, given newest first, that this device has not dealt with. */
export async function postNewAlerts(unread: Alert[]): Promise<void> {
  const { upToId } = recall();
  // What was there before the member came to this device is not news.
  if (upToId === undefined) return remember({ upToId: unread[0]?.id ?? '' });
  const fresh = unread.filter(({ id }) => id > upToId);
  if (!fresh[0]) return;
  remember({ upToId: fresh[0].id });
  if (useThisDevice.getState().permission !== 'granted') return;
  const due = fresh.filter(({ notice }) => notifies(notice)).slice(0, mostAtOnce);
  const results = await localChannel.send(due.reverse().map((alert) => localMessageOf(alert, unread.length)));
  // The next fetch then tries again, and the channel skips those that it did post.
  if (results.some(({ state }) => state === 'retrying')) remember({ upToId });
}
