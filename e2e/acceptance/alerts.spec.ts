import { alertEndpoints } from '@desk/core/api/alerts';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { customerMails } from '../../tests/support/customer-mail';
import { addTicket, button, choose, expect, expectAccessible, goTo, shown, signIn, test } from '../fixtures';
import { expectCaughtUp, notificationsOf } from '../notifications';

test.use({ permissions: ['notifications'] });

test('3. Assign as a lead @desktop', async ({ page, otherPage, desk, ada }) => {
  const [lena, sam] = [await desk.addMember('Lena', 'lead'), await desk.addMember('Sam', 'agent')];
  const { id } = await addTicket(ada);
  await signIn(page, `${desk.url}/alerts`, sam);
  await expectCaughtUp(page);

  await signIn(otherPage, `${desk.url}/tickets/${id}`, lena);
  await expect(button(otherPage, 'Status: New')).toBeVisible();
  await choose(otherPage, 'Assignee', 'Sam');
  await expect(button(otherPage, 'Status: Open')).toBeVisible();

  const alert = button(page, /^Unread\. Ticket assigned\. Lena assigned you #1/);
  await expect(alert).toBeVisible();
  await expect.poll(() => notificationsOf(page)).toEqual(['Lena assigned you #1: Printer is jammed']);
  await expectAccessible(page);
  await alert.click();
  await expect(button(page, 'Status: Open')).toBeVisible();
  await expect.poll(() => notificationsOf(page)).toEqual([]);
  await goTo(page, 'Alerts');
  await expect(button(page, /^Ticket assigned/)).toBeVisible();
});

test('10. Muted alert kind', async ({ page, desk, ada }) => {
  const sam = await desk.addMember('Sam', 'agent');
  const { ticket, answer } = await customerMails(desk, ada, 'Till is frozen');
  await ada.call(ticketEndpoints.editTicket, { params: ticket, body: { version: 1, assigneeUid: sam.uid } });
  await signIn(page, desk.url, sam);
  await expectCaughtUp(page);
  await answer('Still frozen');
  await expect.poll(() => notificationsOf(page)).toHaveLength(1);

  await goTo(page, 'Settings');
  await button(page, 'Notification preferences').click();
  await page.getByRole('switch', { name: 'Customer replied' }).click();
  await expect
    .poll(() => sam.call(alertEndpoints.getNotificationPrefs, {}))
    .toMatchObject({ customer_reply: false });
  await expectAccessible(page);
  await answer('Hello?');
  await goTo(page, 'Alerts');
  await expect(button(page, /^Unread\. Customer replied/)).toHaveCount(2);
  const { items } = await sam.call(alertEndpoints.listAlerts, { query: {} });
  await expectCaughtUp(page, items[0]?.id);
  await shown(page, 'Muted').locator('xpath=ancestor::button/../button[2]').click();
  await expect(shown(page, '“Customer replied” was turned off.')).toBeVisible();
  expect(await notificationsOf(page)).toHaveLength(1);
});
