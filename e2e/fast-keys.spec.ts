import type { Page } from '@playwright/test';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { busyDevice } from './busy-device';
import { addTicket, button, expect, field, signIn, test as base } from './fixtures';

const editor = (page: Page) => page.getByRole('textbox', { name: 'Reply', exact: true });

// An open ticket whose editor has been fetched, and whose composer is put away.
const test = base.extend({
  whileBusy: async ({ page }, use) => use(await busyDevice(page)),
  async stored({ page, desk, ada, whileBusy: _ }, use) {
    const { id } = await addTicket(ada, { description: 'It does not work.' });
    await signIn(page, `${desk.url}/tickets/${id}`, ada);
    await button(page, 'Reply').click();
    await expect(editor(page)).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(editor(page)).toBeHidden();
    await use(() => ada.call(ticketEndpoints.getTicket, { params: { id } }));
  },
});

// A service worker would fetch a sheet's code before a test can hold it back.
test.use({ serviceWorkers: 'block' });

test('a reply and its resolution note are typed and sent within one frame @desktop-only', async ({
  page,
  stored,
  whileBusy,
}) => {
  await whileBusy(async () => {
    await page.keyboard.type('rIt works again.');
    await page.keyboard.press('Control+Shift+Enter');
    await page.keyboard.type('Fixe');
  });
  await page.keyboard.type('d');
  await page.keyboard.press('Control+Enter');
  await expect.poll(stored).toMatchObject({ status: 'resolved', resolutionNote: 'Fixed' });
  await expect(page.getByRole('article').last()).toContainText('It works again.');
});

for (const [sheet, keys] of [
  ['the palette', 'Control+k'],
  ['a sheet with a field', 'Control+Shift+Enter'],
]) {
  test(`${sheet} hears Escape at once, and returns the caret to its place @desktop-only`, async ({
    page,
    stored: _,
    whileBusy,
  }) => {
    await page.keyboard.type('rIt works.');
    await expect(editor(page)).toHaveText('It works.');
    await page.keyboard.press('ArrowLeft');
    await page.keyboard.type(' a');
    await whileBusy(async () => {
      await page.keyboard.press(keys);
      await page.keyboard.press('Escape');
      await page.keyboard.type('gain');
    });
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(editor(page)).toHaveText('It works again.');
  });
}

test('what follows a choice in the palette is text, and runs no command @desktop-only', async ({
  page,
  stored,
  whileBusy,
}) => {
  await whileBusy(async () => {
    await page.keyboard.press('Control+k');
    await page.keyboard.type('Reply\nis it fixed?');
  });
  await expect(editor(page)).toHaveText('is it fixed?');
  expect(await stored()).toMatchObject({ assigneeUid: null });
});

test('typing goes on in the editor after a link or a format @desktop-only', async ({
  page,
  stored: _,
  whileBusy,
}) => {
  await page.keyboard.type('rSee ');
  await button(page, 'Link').click();
  await whileBusy(() => page.keyboard.type('example.test\n for '));
  await button(page, 'Bold').focus();
  await whileBusy(() => page.keyboard.type('\nhelp'));
  await expect(editor(page)).toHaveText('See https://example.test for help');
  await expect(editor(page).locator('strong')).toHaveText('help');
});

test('tags that are typed while their sheet loads stay apart, and run no command @desktop-only', async ({
  page,
  stored,
}) => {
  await page.route(/\/tag-sheet-[\w-]+\.js$/, async (route) => {
    await typed;
    await route.continue();
  });
  const typed = page.keyboard.type('tasia\nbilling');
  await typed;
  await expect(field(page, 'Find or add a tag')).toHaveValue('billing');
  await page.keyboard.press('Control+Enter');
  await expect.poll(stored).toMatchObject({ tags: ['asia', 'billing'], assigneeUid: null });
});

test('Tab goes round in a sheet, and the focus returns to the button that opened it @desktop-only', async ({
  page,
  stored: _,
}) => {
  const [opener, sheet] = [button(page, 'Priority: Normal'), page.getByRole('dialog')];
  await opener.press('Enter');
  await expect(button(sheet, 'Close')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(sheet.getByRole('radio').last()).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(button(sheet, 'Close')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
});

base(
  'a list that scrolls by itself leaves the focus in a note @desktop-only',
  async ({ page, desk, ada }) => {
    let ticket = await addTicket(ada);
    for (let count = 0; count < 20; count++) ticket = await addTicket(ada, { contactId: ticket.contactId });
    await signIn(page, `${desk.url}/tickets`, ada);
    const row = button(page, new RegExp(`#${ticket.number} · `));
    await row.click();
    await button(page, 'Resolve').click();
    await expect(field(page, 'Resolution note')).toBeFocused();
    await page.keyboard.type('Fixe');
    await row.evaluate((element) => {
      let list = element;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      list.scrollTop += 30;
      return new Promise((scrolled) => list.addEventListener('scroll', () => setTimeout(scrolled, 200)));
    });
    await page.keyboard.type('d');
    await expect(field(page, 'Resolution note')).toHaveValue('Fixed');
  },
);
