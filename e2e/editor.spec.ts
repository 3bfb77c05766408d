import type { Page } from '@playwright/test';
import { addTicket, button, expect, signIn, test } from './fixtures';
import { editor, onDevice, storedReplies } from './offline-steps';

const paste = (page: Page, content: Record<string, string>) =>
  editor(page).evaluate((element, given) => {
    const clipboardData = new DataTransfer();
    for (const [type, text] of Object.entries(given)) clipboardData.setData(type, text);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }));
  }, content);

let ticket: Awaited<ReturnType<typeof addTicket>>;

test.beforeEach(async ({ page, desk, ada }) => {
  ticket = await addTicket(ada);
  await signIn(page, `${desk.url}/tickets/${ticket.id}`, ada);
  await button(page, 'Reply').click();
  await expect(editor(page)).toBeFocused();
});

test('typed and pasted text keeps every character, and only addresses become links', async ({ page }) => {
  const text = '4711. Sum 2 * 3 * 4, _k9Fq_ __init__.py `a` ~~b~~ run.sh https://acme.test/a ';
  await page.keyboard.type(text);
  await paste(page, { 'text/plain': text });
  await expect(editor(page)).toHaveText(text + text);
  await expect(editor(page).locator('a')).toHaveText(['https://acme.test/a', 'https://acme.test/a']);
});

test('a pasted table gives a line for each row, with its cells apart', async ({ page }) => {
  const rows = '<tr><th>Item</th><th>Qty</th></tr><tr><td><p>Paper</p></td><td><p>2</p></td></tr>';
  await paste(page, { 'text/html': `<table><tr><td><p>Order</p><table>${rows}</table></td></tr></table>` });
  await expect(editor(page).locator('p')).toHaveText(['Order', 'Item | Qty', 'Paper | 2']);
});

test('text that follows Send at once neither joins the reply nor brings it back', async ({ page, ada }) => {
  await page.keyboard.type('Refunded');
  await expect(button(page, 'Send')).toBeEnabled();
  await editor(page).evaluate((element) => {
    const keys = { key: 'Enter', code: 'Enter', ctrlKey: true, bubbles: true, cancelable: true };
    element.dispatchEvent(new KeyboardEvent('keydown', keys));
    document.execCommand('insertText', false, 'n');
  });
  await expect.poll(() => storedReplies(ada, ticket)).toEqual(['Refunded']);
  await expect.poll(() => onDevice(page, 'unsent'), { timeout: 30_000 }).toBe('');
});
