import type { Page } from '@playwright/test';
import { addTicket, button, expect, field, signIn, test } from './fixtures';
import { editor, message, onDevice, storedReplies } from './offline-steps';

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
  const text = '+ 49 Sum 2 * 3 * 4, _k9Fq_ __init__.py `a` ~~b~~ run.sh https://acme.test/a ';
  await page.keyboard.type(text);
  await paste(page, { 'text/plain': `15. ${text}` });
  await expect(editor(page)).toHaveText(`${text}15. ${text}`);
  await expect(editor(page).locator('a')).toHaveText(['https://acme.test/a', 'https://acme.test/a']);
});

test('a pasted table gives a line for each row, with its cells apart', async ({ page }) => {
  const rows =
    '<tr><th>Item</th><th>Qty</th></tr><tr><td><p>Paper</p></td><td><p>10<sup>3</sup></p></td></tr>';
  await paste(page, { 'text/html': `<table><tr><td><p>Order</p><table>${rows}</table></td></tr></table>` });
  await expect(editor(page).locator('p')).toHaveText(['Order', 'Item | Qty', 'Paper | 10^3']);
});

test('pasted lines keep their breaks, and indented ones their indents', async ({ page }) => {
  await paste(page, { 'text/plain': 'Acme <Ltd>\nHigh Street\n\nThanks' });
  await page.keyboard.press('Enter');
  await paste(page, { 'text/plain': 'config:\n    retries: 1' });
  await button(page, 'Send').click();
  const sent = message(page, 'High Street');
  await expect(sent).toContainText('Sent');
  expect(await sent.locator('p').allInnerTexts()).toEqual(['Acme <Ltd>\nHigh Street', 'Thanks']);
  expect(await sent.locator('pre').innerText()).toBe('config:\n    retries: 1');
});

test('a reload asks first where a form keeps no draft', async ({ page }) => {
  await button(page, 'Edit ticket').click();
  await field(page, 'Subject').fill('Rewritten');
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await expect(field(page, 'Subject')).toHaveValue('Rewritten');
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
