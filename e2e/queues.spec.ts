import { ticketEndpoints } from '@desk/core/api/tickets';
import type { TicketChanges } from '@desk/core/model/ticket';
import type { RestAgent } from '../tests/support/desk-process';
import { button, choose, expect, expectAccessible, field, goTo, shown, signIn, test } from './fixtures';
import { untilReadyForOffline } from './offline-steps';
import { fillQueue, mailArrives, numbersShown, rowOf, ticketNumbered } from './queue-steps';
import { Thumb } from './touch';

async function edit(agent: RestAgent, number: number, changes: TicketChanges): Promise<void> {
  const { id, version } = await ticketNumbered(agent, number);
  await agent.call(ticketEndpoints.editTicket, { params: { id }, body: { version, ...changes } });
}

test('filters and a sort become a view that the team shares @desktop', async ({
  page,
  otherPage,
  desk,
  ada,
}) => {
  const sam = await desk.addMember('Sam', 'agent');
  await fillQueue(desk, ada, 4);
  await edit(ada, 1, { priority: 'high', tags: ['billing'], assigneeUid: sam.uid });
  await edit(ada, 2, { priority: 'urgent', tags: ['billing'], dueAt: '2020-01-01T00:00:00Z' });
  await edit(ada, 3, { priority: 'urgent' });
  const expectRows = (...numbers: number[]) => expect.poll(() => numbersShown(page)).toEqual(numbers);
  await signIn(page, desk.url, ada);
  await button(page, /^Needs reply: 4/).click();
  await expectRows(1, 2, 3, 4);
  await choose(page, 'Assignee', 'Sam');
  await expectRows(1);
  await choose(page, 'Assignee', 'Anyone');
  await choose(page, 'Due', 'Overdue');
  await expectRows(2);
  await choose(page, 'Due', 'Any time');
  await choose(page, 'Priority', 'High or urgent');
  await choose(page, 'Sort', 'Highest priority');
  await expectRows(2, 3, 1);
  await choose(page, 'Tag', 'billing');
  await expectRows(2, 1);
  await button(page, 'Save view').click();
  await field(page, 'Name').fill('Money');
  await page.getByRole('switch', { name: 'Share with the team' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Views: Money')).toBeVisible();

  await signIn(otherPage, `${desk.url}/tickets`, sam);
  await button(otherPage, 'Views').click();
  await expect(button(otherPage, /^Money/)).toBeVisible();
  await expect(button(otherPage, 'Edit Money')).toBeHidden();
  await button(otherPage, /^Money/).click();
  await expect.poll(() => numbersShown(otherPage)).toEqual([2, 1]);

  await button(page, 'Views: Money').click();
  await button(page, 'Edit Money').click();
  await button(page, 'Delete view').click();
  await button(page.getByRole('dialog', { name: 'Delete Money?' }), 'Delete view').click();
  await expect(button(otherPage, 'Views')).toBeVisible();
});

test('a ticket is unread until it is opened, takes tags, and is found by its passage', async ({
  page,
  desk,
  ada,
}) => {
  await fillQueue(desk, ada, 2);
  await edit(ada, 2, { tags: ['billing'] });
  const unread = rowOf(page, 1).getByRole('img', { name: 'Unread' });
  await signIn(page, `${desk.url}/tickets`, ada);
  await expect(unread).toBeVisible();
  await rowOf(page, 1).click();
  await expect(shown(page, 'Please help.')).toBeVisible();
  await button(page, 'Tags: None').click();
  await field(page, 'Find or add a tag').fill('bil');
  await button(page, 'billing').click();
  await field(page, 'Find or add a tag').fill('VIP');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Tags: billing, vip')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto(`${desk.url}/tickets`);
  await expect(rowOf(page, 2).getByRole('img', { name: 'Unread' })).toBeVisible();
  await expect(rowOf(page, 1)).toContainText('billing, vip');
  await expect(unread).toBeHidden();
  await mailArrives(desk, ada, 1, {
    again: true,
    text: `${'It went on and on. '.repeat(30)}Then the fuse blew.`,
  });
  await expect(unread).toBeVisible();
  await field(page, 'Search tickets').fill('fus');
  await expect(rowOf(page, 1)).toContainText(/….*Then the fuse blew\./);
  await expect(rowOf(page, 2)).toBeHidden();
  await expectAccessible(page);
});

test('a short swipe does nothing, and a long one snoozes, wakes or restores', async ({ page, desk, ada }) => {
  await fillQueue(desk, ada, 3);
  await edit(ada, 3, { folder: 'spam' });
  const thumb = new Thumb(page);
  await signIn(page, `${desk.url}/tickets`, ada);
  await thumb.swipe(rowOf(page, 1), 60);
  await thumb.swipe(rowOf(page, 2), -150);
  await button(page, 'Until the customer answers').click();
  await expect.poll(() => numbersShown(page)).toEqual([1]);
  expect((await ticketNumbered(ada, 1)).assigneeUid).toBeNull();
  for (const [view, number, empty] of [
    ['Snoozed', 2, 'Nothing is snoozed'],
    ['Spam', 3, 'No spam'],
  ] as const) {
    await button(page, /^Views/).click();
    await button(page, view).click();
    await expect.poll(() => numbersShown(page)).toEqual([number]);
    await thumb.swipe(rowOf(page, number), -150);
    await expect(shown(page, empty)).toBeVisible();
  }
  await page.getByRole('tab', { name: /^Needs reply/ }).click();
  await expect.poll(() => numbersShown(page)).toEqual([1, 2, 3]);
});

test('a bulk change tells of each ticket, and buries no new message @desktop-only', async ({
  page,
  desk,
  ada,
}) => {
  await fillQueue(desk, ada, 5);
  const bar = page.getByRole('toolbar', { name: 'Change the selected tickets' });
  async function select(first: number, last: number): Promise<void> {
    await page.getByRole('checkbox', { name: `Select #${first}` }).click();
    await rowOf(page, last).click({ modifiers: ['Shift'] });
    await expect(page.getByRole('heading', { name: `${last - first + 1} selected` })).toBeVisible();
  }
  await signIn(page, `${desk.url}/tickets?needsReply=true`, ada);
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(5);
  for (const [action, choice, summary] of [
    ['Priority', 'Urgent', '3 tickets set to urgent priority'],
    ['Assign', 'Ada', '3 tickets assigned to Ada'],
  ] as const) {
    await select(2, 4);
    await button(bar, action).click();
    await page.getByRole('radio', { name: choice }).click();
    await expect(shown(page, summary)).toBeVisible();
  }
  await select(2, 4);
  await button(bar, 'Tag').click();
  await field(page, 'Find or add a tag').fill('outage');
  await button(page, 'Save').click();
  await expect(shown(page, '3 tickets tagged')).toBeVisible();

  await select(2, 4);
  await expectAccessible(page);
  await mailArrives(desk, ada, 3, { again: true });
  await button(bar, 'Resolve').click();
  await field(page, 'Resolution note').fill('The outage is over');
  await button(page, 'Save').click();
  const results = page.getByRole('dialog', { name: '2 of 3 tickets resolved' });
  await expect(results.getByRole('button', { name: /^#/ })).toHaveText([
    /^#3.*Changed by someone else/,
    /^#2.*Done/,
    /^#4.*Done/,
  ]);
  await expectAccessible(page);
  await button(results, 'Close').click();
  await expect.poll(() => numbersShown(page)).toEqual([1, 3, 5]);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Select #3');
  expect(await ticketNumbered(ada, 4)).toMatchObject({
    status: 'resolved',
    priority: 'urgent',
    assigneeUid: ada.uid,
    tags: ['outage'],
  });
  await goTo(page, 'Overview');
  await expect(button(page, /^Needs reply: 3/)).toBeVisible();
});

test('Select all reaches past the rows that have been loaded', async ({ page, desk, ada }) => {
  await fillQueue(desk, ada, 60);
  await signIn(page, `${desk.url}/tickets?needsReply=true`, ada);
  await new Thumb(page).hold(rowOf(page, 1), page.getByRole('heading', { name: '1 selected' }));
  await button(page, 'Select all').click();
  await expect(page.getByRole('heading', { name: '60 selected' })).toBeVisible();
  await button(page.getByRole('toolbar'), 'More').click();
  await button(page, /^Mark as spam/).click();
  await expect(shown(page, '60 tickets marked as spam')).toBeVisible();
  await expect(shown(page, 'Nobody is waiting')).toBeVisible();
});

test('offline, a queue, its filters and passages come from the device', async ({
  page,
  context,
  desk,
  ada,
}) => {
  await fillQueue(desk, ada, 3);
  await edit(ada, 1, { priority: 'low' });
  await mailArrives(desk, ada, 2, { again: true, text: 'Then the fuse blew.' });
  await signIn(page, `${desk.url}/tickets`, ada);
  await rowOf(page, 2).click();
  await expect(shown(page, 'Then the fuse blew.')).toBeVisible();
  await button(page, 'Back').click();
  await expect.poll(() => numbersShown(page)).toEqual([2, 1, 3]);
  await untilReadyForOffline(page);
  await context.setOffline(true);
  await expect(shown(page, 'Only the tickets saved on this device')).toBeVisible();
  await page.getByRole('tab', { name: /^Needs reply/ }).click();
  await expect.poll(() => numbersShown(page)).toEqual([1, 2, 3]);
  await choose(page, 'Priority', 'Normal');
  await expect.poll(() => numbersShown(page)).toEqual([2, 3]);
  await field(page, 'Search tickets').fill('fuse');
  await expect(rowOf(page, 2)).toContainText('Then the fuse blew.');
});
