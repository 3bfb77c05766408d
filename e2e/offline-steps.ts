import type { Locator, Page } from '@playwright/test';
import { ticketEndpoints } from '@desk/core/api/tickets';
import type { Ticket } from '@desk/core/model/ticket';
import type { MessageKind } from '@desk/core/model/timeline';
import { plainText, textToHtml } from '@desk/core/rules/rich-text';
import type { RestAgent } from '../tests/support/desk-process';
import { button, expect, shown } from './fixtures';

export function editor(page: Page): Locator {
  return page.getByRole('form', { name: 'Composer' }).getByRole('textbox');
}

export function message(page: Page, text: string): Locator {
  return page.getByRole('region', { name: 'Timeline' }).getByRole('article').filter({ hasText: text });
}

export function offlineBanner(page: Page): Locator {
  return shown(page, /^Offline · /);
}

export async function write(page: Page, mode: 'Reply' | 'Note', text: string): Promise<void> {
  await button(page, mode).click();
  await editor(page).fill(text);
}

export function post(
  agent: RestAgent,
  { id }: Ticket,
  text: string,
  kind: MessageKind = 'agent_reply',
): Promise<unknown> {
  return agent.call(ticketEndpoints.addMessage, {
    params: { id },
    body: { id: crypto.randomUUID(), kind, bodyHtml: textToHtml(text) },
  });
}

export async function storedReplies(agent: RestAgent, { id }: Ticket): Promise<string[]> {
  const { items } = await agent.call(ticketEndpoints.getTimeline, { params: { id }, query: {} });
  return items.filter(({ kind }) => kind === 'agent_reply').map(({ bodyHtml }) => plainText(bodyHtml));
}

/** All that one of the app's two browser databases holds, as text. */
export function onDevice(page: Page, name: 'cache' | 'unsent'): Promise<string> {
  return page.evaluate(
    (database) =>
      new Promise<string>((resolve) => {
        const opening = indexedDB.open(database);
        // Only the app may create it, or it would find a database without its store.
        opening.onupgradeneeded = () => opening.transaction.abort();
        opening.onerror = (event) => (event.preventDefault(), resolve(''));
        opening.onsuccess = () => {
          const reading = opening.result.transaction('entries').objectStore('entries').getAll();
          reading.onsuccess = () => resolve(reading.result.join());
          opening.result.close();
        };
      }),
    `desk-${name}`,
  );
}

export async function untilReadyForOffline(page: Page): Promise<void> {
  await expect.poll(() => onDevice(page, 'cache')).toContain('synced at');
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}
