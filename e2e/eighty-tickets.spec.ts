import { macroEndpoints } from '@desk/core/api/macros';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { button, expect, shown, signIn, test } from './fixtures';
import { fillQueue, rowOf } from './queue-steps';
import { Thumb } from './touch';

const range = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

test('an agent triages 80 tickets with one thumb', async ({ page, desk, ada }) => {
  test.setTimeout(600_000);
  const sam = await desk.addMember('Sam', 'agent');
  const saved = { shared: true, bodyHtml: '<p>Hello {{first name}}, please restart it.</p>' };
  await ada.call(macroEndpoints.createMacro, { body: { ...saved, name: 'Restart' } });
  await ada.call(macroEndpoints.createMacro, {
    body: { ...saved, name: 'Ask and wait', changes: { status: 'pending' } },
  });
  await fillQueue(desk, ada, 80);
  const thumb = new Thumb(page);
  const sheet = page.getByRole('dialog');
  const bar = page.getByRole('toolbar', { name: 'Change the selected tickets' });
  const selected = (count: number) => page.getByRole('heading', { name: `${count} selected`, exact: true });
  const isOpen = (number: number) =>
    expect(page.getByRole('heading', { name: `Question ${number}`, exact: true })).toBeVisible();

  async function sendSaved(name: RegExp): Promise<void> {
    await thumb.tap(button(page, 'Saved replies'));
    await thumb.tap(button(sheet, name));
    await expect(page.getByRole('textbox', { name: 'Reply' })).toContainText(
      'Hello Customer, please restart it.',
    );
    await thumb.tap(button(page, 'Send'));
  }

  async function backWithout(number: number): Promise<void> {
    await thumb.tap(button(page, 'Back'));
    await expect(page.getByRole('tab', { name: `Needs reply ${80 - number}`, exact: true })).toBeVisible();
    await expect(rowOf(page, number)).toBeHidden();
  }

  await signIn(page, desk.url, sam);
  await thumb.tap(button(page, /^Needs reply: 80/));

  for (const number of range(1, 5)) {
    const toTake = await thumb.count(() => thumb.swipe(rowOf(page, number), 150));
    await expect(rowOf(page, number)).toContainText('You');
    const toReply = await thumb.count(async () => {
      await thumb.tap(rowOf(page, number));
      await sendSaved(/^Restart/);
    });
    await expect(page.getByRole('article', { name: 'Reply by Sam' })).toContainText('please restart it');
    expect({ toTake, toReply }).toEqual({ toTake: 1, toReply: 4 });
    await backWithout(number);
  }

  for (const number of range(6, 10)) {
    const toResolve = await thumb.count(async () => {
      await thumb.tap(rowOf(page, number));
      await expect(shown(page, 'Please help.')).toBeVisible();
      await thumb.tap(button(page, 'Resolve'));
      await thumb.tap(button(sheet, 'Answered'));
    });
    await expect(button(page, 'Status: Resolved')).toBeVisible();
    expect(toResolve).toBe(3);
    await backWithout(number);
  }

  // A reply that sets the ticket pending opens the next, so the list is not needed in between.
  await thumb.tap(rowOf(page, 11));
  for (const number of range(11, 25)) {
    await isOpen(number);
    await sendSaved(/^Ask and wait/);
  }
  await isOpen(26);
  await backWithout(25);

  for (const number of range(26, 30)) {
    await thumb.swipe(rowOf(page, number), -150);
    await thumb.tap(button(sheet, /^Tomorrow/));
    await expect(rowOf(page, number)).toBeHidden();
  }

  await thumb.hold(rowOf(page, 31), selected(1));
  for (const number of range(32, 35)) await thumb.tap(rowOf(page, number));
  await expect(selected(5)).toBeVisible();
  await thumb.tap(button(bar, 'More'));
  await thumb.tap(button(sheet, /^Mark as spam/));
  await expect(shown(page, '5 tickets marked as spam')).toBeVisible();

  await thumb.hold(rowOf(page, 36), selected(1));
  await thumb.tap(button(page, 'Select all'));
  await expect(selected(45)).toBeVisible();
  await thumb.tap(button(bar, 'Resolve'));
  await thumb.tap(button(sheet, 'Answered'));
  await expect(shown(page, '45 tickets resolved')).toBeVisible();
  await expect(shown(page, 'Nobody is waiting')).toBeVisible();

  async function numbersIn(query: {
    status?: string;
    assignee?: string;
    folder?: 'snoozed' | 'spam';
  }): Promise<number[]> {
    const { items } = await sam.call(ticketEndpoints.listTickets, { query: { ...query, limit: 200 } });
    return items.map(({ number }) => number).sort((one, other) => one - other);
  }
  expect(await numbersIn({ assignee: 'me', status: 'open' })).toEqual(range(1, 5));
  expect(await numbersIn({ assignee: 'me', status: 'pending' })).toEqual(range(11, 25));
  expect(await numbersIn({ assignee: 'me', status: 'resolved' })).toEqual([
    ...range(6, 10),
    ...range(36, 80),
  ]);
  expect(await numbersIn({ folder: 'snoozed' })).toEqual(range(26, 30));
  expect(await numbersIn({ folder: 'spam' })).toEqual(range(31, 35));
  const replied = await sam.call(ticketEndpoints.listTickets, { query: { q: 'restart' } });
  expect(replied.items).toHaveLength(20);
});
