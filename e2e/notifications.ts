import type { Page } from '@playwright/test';
import { expect } from './fixtures';

/** The bodies of the notifications that the browser is showing for the desk. */
export function notificationsOf(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const shown = await (await navigator.serviceWorker.ready).getNotifications();
    return shown.map(({ body }) => body).sort();
  });
}

/** Waits until the local channel has dealt with the alerts so far, or with the one named. */
export async function expectCaughtUp(page: Page, alertId = ''): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('notifications')))
    .toContain(`"upToId":"${alertId}`);
}
