import type { Locator, Page } from '@playwright/test';
import { customerMails } from '../tests/support/customer-mail';
import { addTicket, button, expect, shown, signIn, test } from './fixtures';
import { post, write } from './offline-steps';

const longText = (name: string): string =>
  Array.from({ length: 60 }, (_, index) => `${name} line ${index + 1}.`).join('\n\n');
const timeline = (page: Page): Locator => page.getByRole('region', { name: 'Timeline' });
const line = (page: Page, text: string): Locator => timeline(page).getByText(text, { exact: true });

test('a long message is shown from its start, and the reader keeps their place in it @desktop', async ({
  page,
  desk,
  ada,
}) => {
  const { ticket, answer } = await customerMails(desk, ada, 'Till is frozen');
  for (let count = 1; count <= 25; count++) await post(ada, ticket, `Step ${count}`, 'internal_note');
  await answer(longText('First'));
  await signIn(page, `${desk.url}/tickets/${ticket.id}`, ada);
  await expect(line(page, 'First line 1.')).toBeInViewport();
  await answer(longText('Second'));
  await expect(line(page, 'Second line 1.')).toBeInViewport();

  await line(page, 'Second line 20.').evaluate((element) => element.scrollIntoView());
  await button(page, 'Assign to me').click();
  await answer('Still there?');
  await expect(line(page, 'Still there?')).toBeAttached();
  await write(page, 'Reply', longText('Own'));
  await expect(line(page, 'Second line 20.')).toBeInViewport();

  await button(page, 'Send').click();
  await expect(button(page, 'Undo')).toBeInViewport();
});

test('earlier items are added above what is in view', async ({ page, desk, ada }) => {
  const ticket = await addTicket(ada);
  for (let count = 1; count <= 40; count++) await post(ada, ticket, `Step ${count}`, 'internal_note');
  await signIn(page, `${desk.url}/tickets/${ticket.id}`, ada);
  await expect(line(page, 'Step 40')).toBeInViewport();
  await button(page, 'Show earlier').click({ delay: 100 });
  await expect(line(page, 'Step 1')).toBeAttached();
  await expect(line(page, 'Step 21')).toBeInViewport();
});

test('a small phone leaves half of its height to the conversation', async ({ page, desk, ada }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  const { id } = await addTicket(ada, {
    subject: 'Cannot reset my password since the move to the new portal',
  });
  await signIn(page, `${desk.url}/tickets/${id}`, ada);
  for (const name of ['Summarize', 'Schedule', 'Assign to me'])
    await expect(button(page, name)).toBeInViewport();
  expect((await timeline(page).boundingBox())!.height).toBeGreaterThan(370);
  await write(page, 'Reply', longText('Own'));
  await expect(button(page, 'Send')).toBeInViewport({ ratio: 1 });
  expect((await timeline(page).boundingBox())!.height).toBeGreaterThan(180);
});

test('a long name and its Sample mark fit a small phone', async ({ page, desk }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await signIn(page, `${desk.url}/contacts`, await desk.setUp({ sampleData: true }));
  await button(page, /^Chloé Marchand/).click();
  await expect(page.getByRole('heading', { name: 'Chloé Marchand' })).toBeInViewport({ ratio: 1 });
  const mark = shown(page, /^Sample$/);
  await expect(mark).toBeInViewport({ ratio: 1 });
  expect(await mark.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
});

test('with the keyboard up, colleagues are offered at the end of a long note', async ({
  page,
  desk,
  ada,
}) => {
  await desk.addMember('Sam', 'agent');
  const { id } = await addTicket(ada);
  await signIn(page, `${desk.url}/tickets/${id}`, ada);
  await page.setViewportSize({ width: 360, height: 420 });
  await write(page, 'Note', longText('Note'));
  await page.keyboard.press('Control+End');
  await page.keyboard.type(' @');
  await expect(button(page, 'Mention Sam')).toBeInViewport({ ratio: 1 });
  await expect(shown(page, 'Note line 60. @')).toBeInViewport();
  await expect(button(page, 'Add note')).toBeInViewport({ ratio: 1 });
});
