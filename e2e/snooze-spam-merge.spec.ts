import { contactEndpoints } from '@desk/core/api/contacts';
import type { Page } from '@playwright/test';
import { mailEndpoints } from '@desk/core/api/mail';
import { triageEndpoints } from '@desk/core/api/triage';
import { addTicket, button, expect, expectAccessible, field, goTo, shown, signIn, test } from './fixtures';
import { editor, message, offlineBanner, post, storedReplies, write } from './offline-steps';

async function more(page: Page, action: string): Promise<void> {
  await button(page, 'More actions').click();
  await button(page.getByRole('dialog'), new RegExp(`^${action}`)).click();
}

test('a snoozed ticket says until when, and is on the calendar', async ({ page, desk, ada }) => {
  const ticket = await addTicket(ada);
  await signIn(page, `${desk.url}/tickets/${ticket.id}`, ada);
  await more(page, 'Snooze');
  await expectAccessible(page);
  await button(page, /^Next week/).click();
  await expect(shown(page, /^Snoozed until .*9:00$/)).toBeVisible();
  await expect(shown(page, /snoozed this until .*9:00/)).toBeVisible();
  await goTo(page, 'Calendar');
  await button(page, /9:00 Wakes Printer is jammed/).click();
  await button(page, 'Wake now').click();
  await expect(shown(page, /ended the snooze/)).toBeVisible();
});

test('spam blocks its sender until it is restored', async ({ page, desk, ada }) => {
  const ticket = await addTicket(ada);
  const blocked = async () =>
    (await ada.call(mailEndpoints.listBlockedSenders, { query: {} })).items.map(({ sender }) => sender);
  await signIn(page, `${desk.url}/tickets/${ticket.id}`, ada);
  await more(page, 'Mark as spam');
  await page.getByRole('switch', { name: 'Block the sender' }).click();
  await expectAccessible(page);
  await button(page, 'Mark as spam').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'Reply')).toBeDisabled();
  expect(await blocked()).toEqual([ticket.contact.email]);
  await button(page, 'Not spam').click();
  await expect(button(page, 'Reply')).toBeEnabled();
  expect(await blocked()).toEqual([]);
});

test('a merge keeps both histories and the draft, and the old link leads on @desktop', async ({
  page,
  desk,
  ada,
}) => {
  const survivor = await addTicket(ada, { description: 'It jams' });
  const merged = await addTicket(ada, { subject: 'Again', description: 'It still jams' });
  await post(ada, merged, 'The roller came from the cheap supplier again', 'internal_note');
  await signIn(page, `${desk.url}/tickets/${merged.id}`, ada);
  await write(page, 'Reply', 'The roller came from the cheap supplier again');
  await more(page, 'Merge');
  await field(page, 'Search by number, subject or name').fill('#1');
  await button(page.getByRole('dialog'), /^Printer is jammed/).click();
  await expect(shown(page, 'These are two customers')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Merge into #1').click();

  await expect(page).toHaveURL(new RegExp(survivor.id));
  await expect(editor(page)).toContainText('The roller');
  await expect(shown(page, 'Begun on #2')).toBeVisible();
  await expect(page.getByRole('form', { name: 'Composer' })).toContainText(`To ${survivor.contact.email}`);
  await expect(message(page, 'It jams')).toBeAttached();
  await expect(page.getByRole('group', { name: 'History of #2' })).toContainText('It still jams');
  await expectAccessible(page);
  await button(page, 'Send').click();
  await expect(shown(page, 'This repeats an internal note')).toBeVisible();

  await page.goto(`${desk.url}/tickets/${merged.id}`);
  await expect(page).toHaveURL(new RegExp(survivor.id));
});

test("a reply that repeats another customer's merged message asks first", async ({ page, desk, ada }) => {
  const words = 'My order has the number 777 and goes to Harbour Lane';
  const gus = await ada.call(contactEndpoints.createContact, {
    body: { name: 'Gus', email: 'gus@other.test' },
  });
  const [survivor, merged] = [
    await addTicket(ada),
    await addTicket(ada, { contactId: gus.id, description: words }),
  ];
  await ada.call(triageEndpoints.mergeTicket, {
    params: { id: merged.id },
    body: { intoTicketId: survivor.id },
  });
  await signIn(page, `${desk.url}/tickets/${survivor.id}`, ada);
  await expect(shown(page, words)).toBeVisible();
  await write(page, 'Reply', words);
  await button(page, 'Send').click();
  await expect(shown(page, /These words are from a message by Gus/)).toBeVisible();
});

test('a reply that was queued for a merged ticket is a draft on the survivor, and goes nowhere by itself', async ({
  page,
  context,
  desk,
  ada,
}) => {
  const [survivor, merged] = [await addTicket(ada), await addTicket(ada)];
  await signIn(page, `${desk.url}/tickets/${merged.id}`, ada);
  await write(page, 'Reply', 'Your code is 1234');
  await context.setOffline(true);
  await expect(offlineBanner(page)).toBeVisible();
  await button(page, 'Send').click();
  await expect(message(page, 'Your code')).toContainText('Queued');
  await ada.call(triageEndpoints.mergeTicket, {
    params: { id: merged.id },
    body: { intoTicketId: survivor.id },
  });
  await context.setOffline(false);

  await expect(page).toHaveURL(new RegExp(survivor.id));
  await expect(editor(page)).toHaveText('Your code is 1234');
  expect([await storedReplies(ada, survivor), await storedReplies(ada, merged)]).toEqual([[], []]);
});
