import type { Alert } from '@desk/core/model/alert';
import type { PushChannel, PushData, PushMessage, PushOffer, SendResult } from '@desk/core/model/push';
import { pushMessageOf } from '@desk/core/rules/push-message';
import { notifications } from '../../platform/notifications';

const listeners = new Set<(data: PushData) => void>();
const posted = new Map<string, Promise<SendResult>>();

/** The default: the open app posts its own notifications, and the server need not know the device. */
export const localChannel: PushChannel = {
  register: async () => null,
  onReceive(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  send: (messages) => Promise.all(messages.map(postOnce)),
};

/** The device's end of Expo push on a phone, and of Web Push in a browser. */
export function remoteChannel(offer: PushOffer): Omit<PushChannel, 'send'> {
  return {
    register: () => notifications.subscribe(offer),
    onReceive: (listener) => notifications.onReceive(listener),
  };
}

/** Nobody else relays it, so it may say everything. */
export function localMessageOf(alert: Alert, badge: number): PushMessage {
  return pushMessageOf(alert, {
    to: alert.recipientUid,
    badge,
    silent: alert.notice === 'silent',
    preview: true,
  });
}

function postOnce(message: PushMessage): Promise<SendResult> {
  const result = posted.get(message.data.alertId) ?? post(message);
  posted.set(message.data.alertId, result);
  return result;
}

async function post(message: PushMessage): Promise<SendResult> {
  try {
    await notifications.show(message);
  } catch (error) {
    posted.delete(message.data.alertId);
    return { state: 'retrying', reason: (error as Error).message };
  }
  for (const listener of listeners) listener(message.data);
  return { state: 'accepted' };
}
