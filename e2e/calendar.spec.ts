import { calendarEndpoints } from '@desk/core/api/calendar';
import { day, hour, later } from '@desk/core/model/time';
import { addTicket, button, expect, expectAccessible, field, goTo, shown, signIn, test } from './fixtures';
import { onDevice, untilReadyForOffline } from './offline-steps';

const addItem = (agent, title, startAt, endAt = later(startAt, hour)) =>
  agent.call(calendarEndpoints.createCalendarItem, { body: { title, startAt, endAt } });
const itemsOf = async (agent) => (await agent.call(calendarEndpoints.listCalendarItems, { query: {} })).items;

test('plans a call-back from a ticket, moves it and deletes it @desktop', async ({ page, desk, ada }) => {
  const { id } = await addTicket(ada);
  await signIn(page, `${desk.url}/tickets/${id}`, ada);
  await button(page, 'Schedule').click();
  await field(page, 'Title').fill('Call Casey');
  await expect(button(page, /^Ticket: #1 Printer is jammed/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, /^On your calendar:/)).toBeVisible();

  await goTo(page, 'Overview');
  await button(page, /Call Casey.*#1/).click();
  await expect(shown(page, 'Ticket #1')).toBeVisible();

  await goTo(page, 'Calendar');
  await expect(button(page, /Due.*Printer is jammed/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Edit Call Casey').click();
  await field(page, 'Start').fill('2040-07-02T09:00');
  await expect(field(page, 'End')).toHaveValue('2040-07-02T09:30');
  await field(page, 'End').fill('2040-07-02T08:00');
  await button(page, 'Save').click();
  await expect(shown(page, 'End must be after the start')).toBeVisible();
  await field(page, 'End').fill('2040-07-02T10:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('radio', { name: 'Agenda' })).toBeVisible();
  // The browser is in Berlin, two hours ahead in summer.
  expect(await itemsOf(ada)).toMatchObject([{ startAt: '2040-07-02T07:00:00.000Z', ticketId: id }]);

  await page.goto(`${desk.url}/calendar?view=day&date=2040-07-02`);
  await button(page, 'Edit Call Casey').click();
  await button(page, 'Delete item').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Nothing on this day')).toBeVisible();
  expect(await itemsOf(ada)).toEqual([]);
});

test("keeps a day of 25 hours whole, in the device's zone", async ({ page, desk, ada }) => {
  await addItem(ada, 'Evening before', '2040-10-27T21:00:00Z');
  await addItem(ada, 'Just after midnight', '2040-10-27T22:00:00Z');
  await addItem(ada, 'Over midnight', '2040-10-28T22:30:00Z');
  await signIn(page, `${desk.url}/calendar?view=day&date=2040-10-28`, ada);
  await expect(button(page, /^23:30.*Over midnight/)).toBeVisible();
  await expect(button(page, /^0?0:00.*Just after midnight/)).toBeVisible();
  await expect(shown(page, 'Evening before')).toBeHidden();
  await button(page, 'Next week').click();
  await page.getByRole('radio', { name: /^Monday/ }).click();
  await button(page, /^Until.*0:30.*Over midnight/).click();
  await expect(field(page, 'Title')).toHaveValue('Over midnight');
});

test('saves an item once when the answer is lost, with what was typed since', async ({ page, desk, ada }) => {
  await signIn(page, `${desk.url}/calendar/new`, ada);
  await field(page, 'Title').fill('Visit');
  await page.route('**/api/calendar-items', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Save').click();
  await expect(shown(page, "Can't reach the server")).toBeVisible();
  await field(page, 'Title').fill('Visit the café');
  await button(page, 'Save').click();
  await expect(field(page, 'Title')).toBeHidden();
  expect(await itemsOf(ada)).toMatchObject([{ title: 'Visit the café' }]);
});

test('keeps what was typed across a reload, and still sees a conflict', async ({ page, desk, ada }) => {
  await signIn(page, `${desk.url}/calendar/new`, ada);
  await field(page, 'Title').fill('Visit');
  await field(page, 'Start').fill('2040-07-02T09:00');
  await expect(page).toHaveURL(/draft=/);
  await expect.poll(() => onDevice(page, 'unsent')).toContain('2040-07-02T07:30');
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('Visit');
  await expect(field(page, 'End')).toHaveValue('2040-07-02T09:30');
  await button(page, 'Save').click();
  await expect.poll(() => onDevice(page, 'unsent')).toBe('');

  const [{ id, version }] = await itemsOf(ada);
  await page.goto(`${desk.url}/calendar/${id}`);
  await field(page, 'Title').fill('Visit the café');
  const endAt = '2040-07-02T09:00:00.000Z';
  await ada.call(calendarEndpoints.editCalendarItem, { params: { id }, body: { version, endAt } });
  await expect(field(page, 'End')).toHaveValue('2040-07-02T11:00');
  await expect.poll(() => onDevice(page, 'unsent')).toContain('Visit the café');
  await page.reload();
  await button(page, 'Save').click();
  await expect(shown(page, 'Changed by someone else')).toBeVisible();
  await expect(field(page, 'End')).toHaveValue('2040-07-02T11:00');
  await button(page, 'Save').click();
  await expect.poll(() => itemsOf(ada)).toMatchObject([{ title: 'Visit the café', endAt }]);
  await expect(page).toHaveURL(`${desk.url}/calendar`);
});

test('is readable offline without having been opened', async ({ page, context, desk, ada }) => {
  // At noon, since an item over midnight is listed on both days.
  const soon = `${later(new Date().toISOString(), 2 * day).slice(0, 10)}T12:00:00Z`;
  await addItem(ada, 'Site visit', soon);
  await addTicket(ada, { subject: 'Renew the licence', dueAt: soon });
  await signIn(page, desk.url, ada);
  await untilReadyForOffline(page);
  await page.reload();
  await expect(shown(page, 'Up next')).toBeVisible();
  await context.setOffline(true);
  await goTo(page, 'Calendar');
  await expect(button(page, /Renew the licence/)).toBeVisible();
  await expect(button(page, 'New calendar item')).toBeDisabled();
  await button(page, /Site visit/).click();
  await expect(field(page, 'Title')).toHaveValue('Site visit');
});

test('gives a feed address that stops working when it is turned off', async ({ page, desk, ada }) => {
  await addItem(ada, 'Site visit', later(new Date().toISOString(), day));
  await signIn(page, `${desk.url}/calendar`, ada);
  await button(page, 'Subscribe').click();
  await button(page, 'Create a private address').click();
  const address = await field(page, 'Private address').inputValue();
  expect(await (await fetch(address)).text()).toContain('SUMMARY:Site visit');
  await button(page, 'Turn off').click();
  await button(page.getByRole('dialog'), 'Turn off').click();
  await expect(button(page, 'Create a private address')).toBeVisible();
  expect((await fetch(address)).status).toBe(404);
});
