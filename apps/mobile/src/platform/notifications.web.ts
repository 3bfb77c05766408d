import { browserKeysSchema, pushDataSchema, pushLimits, type PushData } from '@desk/core/model/push';
import type { Notifications, Permission } from './notifications-types';
import { optionsFor, tapMark, type WorkerNews } from './web-notification';

// Browsers have neither over plain HTTP, and an iPhone has notifications only for an app on its Home Screen.
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
const available = workers !== undefined && 'Notification' in window;

// Kept for the tab, so that a tap outlives the page loads of signing in with a provider.
const tapKey = 'tapped notification';

export const notifications: Notifications = {
  whyUnavailable: 'Notifications need HTTPS, and on an iPhone the app added to the Home Screen',
  permission: async () => (available ? permissionOf(Notification.permission) : 'unavailable'),
  askPermission: async () =>
    available ? permissionOf(await Notification.requestPermission()) : 'unavailable',

  // Through the worker, because Android has no other way, and so that a tap works after the tab is closed.
  show: async (message) => (await runningWorker()).showNotification(message.title, optionsFor(message)),

  async subscribe({ webPushKey }) {
    if (!webPushKey) return null;
    const { pushManager } = await runningWorker();
    const options = { userVisibleOnly: true, applicationServerKey: webPushKey };
    // One that was made for another key, before the desk's secret changed, stands in the way of a new one.
    const subscription = await pushManager.subscribe(options).catch(async (error: DOMException) => {
      if (error.name !== 'InvalidStateError') throw error;
      await notifications.unsubscribe();
      return pushManager.subscribe(options);
    });
    const { endpoint, keys } = subscription.toJSON();
    return { channel: 'web', endpoint: endpoint ?? '', keys: browserKeysSchema.parse(keys) };
  },
  async unsubscribe() {
    const worker = available ? await workers.getRegistration() : undefined;
    await (await worker?.pushManager.getSubscription())?.unsubscribe();
  },

  screenWith: () => undefined,
  onReceive: (listener) => onNews('push received', listener),

  onTap(listener) {
    const keep = (data: PushData): void => {
      sessionStorage.setItem(tapKey, encodeURIComponent(JSON.stringify(data)));
      listener(data);
    };
    onNews('notification tapped', keep);
    const inAddress = location.hash.startsWith(tapMark);
    const atStart = tapIn(inAddress ? location.hash.slice(tapMark.length) : sessionStorage.getItem(tapKey));
    if (inAddress) history.replaceState(null, '', location.pathname);
    if (atStart) keep(atStart);
  },
  tapHandled: () => sessionStorage.removeItem(tapKey),

  async dismiss(tag) {
    const worker = available ? await workers.getRegistration() : undefined;
    for (const shown of (await worker?.getNotifications({ tag })) ?? []) shown.close();
  },
  setBadge: (count) =>
    void (navigator as Partial<NavigatorBadge>).setAppBadge?.(count).catch(() => undefined),
};

function permissionOf(permission: NotificationPermission): Permission {
  return permission === 'default' ? 'undecided' : permission;
}

function runningWorker(): Promise<ServiceWorkerRegistration> {
  return new Promise((resolve, reject) => {
    void workers?.ready.then(resolve);
    setTimeout(
      () => reject(new Error("The browser has not started the app's service worker")),
      pushLimits.answerMs,
    );
  });
}

function onNews(type: WorkerNews['type'], listener: (data: PushData) => void): () => void {
  const hear = ({ data: news }: MessageEvent<WorkerNews | null>): void => {
    if (news?.type === type) listener(news.data);
  };
  workers?.addEventListener('message', hear);
  return () => workers?.removeEventListener('message', hear);
}

// Anyone can type an address, so what it holds may be anything.
function tapIn(text: string | null): PushData | undefined {
  try {
    return pushDataSchema.parse(JSON.parse(decodeURIComponent(text ?? '')));
  } catch {
    return undefined;
  }
}
