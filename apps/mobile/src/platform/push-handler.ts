import type { PushData, PushMessage } from '@desk/core/model/push';
import { optionsFor, tapMark, type WorkerNews } from './web-notification';
import { claimRequest, serverPaths } from './worker-scope';

// Runs in the service worker. The app compiles with a page's types, so these are the worker's that it uses.

interface Page {
  url: string;
  focus(): Promise<unknown>;
  postMessage(news: WorkerNews): void;
}

interface Events {
  message: { data: unknown };
  push: { data: { json(): PushMessage } | null };
  notificationclick: { notification: Notification };
}

declare const self: {
  registration: ServiceWorkerRegistration;
  navigator: Partial<NavigatorBadge>;
  clients: {
    claim(): Promise<void>;
    matchAll(options: { type: 'window'; includeUncontrolled: true }): Promise<Page[]>;
    openWindow(url: string): Promise<unknown>;
  };
  addEventListener<Name extends keyof Events>(
    name: Name,
    listener: (event: Events[Name] & { waitUntil(work: Promise<unknown>): void }) => void,
  ): void;
};

self.addEventListener('message', (event) => {
  if (event.data === claimRequest) event.waitUntil(self.clients.claim());
});

self.addEventListener('push', (event) => {
  if (event.data) event.waitUntil(show(event.data.json()));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openAlert(event.notification.data as PushData));
});

// Every push shows something: Safari takes the permission back otherwise. The server leaves out what is muted.
async function show(message: PushMessage): Promise<void> {
  await self.registration.showNotification(message.title, optionsFor(message));
  for (const page of await pagesOfApp()) page.postMessage({ type: 'push received', data: message.data });
  await self.navigator.setAppBadge?.(message.badge);
}

// An open page is told, not reloaded, so that nothing on it is lost. The first is the one last in front.
async function openAlert(data: PushData): Promise<unknown> {
  const [page] = await pagesOfApp();
  if (!page) return self.clients.openWindow(`/alerts${tapMark}${encodeURIComponent(JSON.stringify(data))}`);
  page.postMessage({ type: 'notification tapped', data });
  return page.focus();
}

// A page that has not been claimed yet listens too. A customer's page, or an opened file, does not.
async function pagesOfApp(): Promise<Page[]> {
  const pages = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  return pages.filter(({ url }) => !serverPaths.test(new URL(url).pathname));
}
