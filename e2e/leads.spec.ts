import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { Webhook } from 'standardwebhooks';
import { routingEndpoints } from '@desk/core/api/routing';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { startReceiver } from '../apps/server/src/testing/webhook-receiver';
import {
  addTicket,
  button,
  choose,
  expect,
  expectAccessible,
  field,
  goTo,
  shown,
  signIn,
  test,
} from './fixtures';

test('adds and orders rules, whose work the timeline names @desktop-only', async ({ page, desk, ada }) => {
  await signIn(page, `${desk.url}/admin/rules`, ada);
  await button(page, 'Add a rule').click();
  await field(page, 'Name').fill('Printers');
  await button(page, 'Save').click();
  await expect(shown(page, 'Value is required')).toBeVisible();
  await field(page, 'Value').fill('PRINTER');
  await choose(page, 'Set the priority', 'Urgent');
  await field(page, 'Add tags').fill('Hardware, office');
  await choose(page, 'Assign to', 'A person');
  await button(page.getByRole('group', { name: 'People' }), 'Ada').click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, 'Set priority urgent · Tag hardware, office · Assign to Ada')).toBeVisible();

  await button(page, 'Add a rule').click();
  await field(page, 'Name').fill('The rest');
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Remove condition 1').click();
  await choose(page, 'Set the priority', 'Low');
  await button(page, 'Save').click();
  await button(page, 'Move The rest up').click();
  await expect(button(page, 'Move The rest up')).toBeDisabled();
  await expectAccessible(page);

  const ticket = await addTicket(ada);
  expect(ticket).toMatchObject({ priority: 'low', tags: ['hardware', 'office'], assigneeUid: ada.uid });
  await page.goto(`${desk.url}/tickets/${ticket.id}`);
  await expect(shown(page, /Rule “Printers” assigned this to Ada/)).toBeVisible();
});

test('a lead marks themselves and a colleague away', async ({ page, desk, ada }) => {
  const [lena, sam] = [await desk.addMember('Lena', 'lead'), await desk.addMember('Sam', 'agent')];
  const away = async () => (await ada.call(routingEndpoints.listAway, {})).items.map(({ uid }) => uid);
  await signIn(page, `${desk.url}/settings`, lena);
  await page.getByRole('switch', { name: 'Away' }).click();
  await expect(page.getByRole('switch', { name: 'Away' })).toBeChecked();
  expect(await away()).toEqual([lena.uid]);
  await goTo(page, 'Overview');
  await button(page, 'I’m back').click();
  await expect(button(page, 'I’m back')).toBeHidden();

  await goTo(page, 'Team queue');
  await button(page, /Sam/).click();
  await button(page, 'Mark away').click();
  await expect(button(page, 'Mark back')).toBeVisible();
  expect(await away()).toEqual([sam.uid]);
  await button(page, 'Back').click();
  await expect(button(page, /Sam.*Away since/)).toBeVisible();
  await expectAccessible(page);
});

test('reads a report by agent and period, and downloads it @desktop', async ({ page, desk, ada }) => {
  const { id, version } = await addTicket(ada, { assigneeUid: ada.uid });
  await addTicket(ada);
  const params = { id };
  await ada.call(ticketEndpoints.addMessage, {
    params,
    body: { id: randomUUID(), kind: 'agent_reply', bodyHtml: '<p>Hi</p>' },
  });
  await ada.call(ticketEndpoints.editTicket, {
    params,
    body: { version, status: 'resolved', resolutionNote: 'Done' },
  });
  await signIn(page, desk.url, ada);
  await goTo(page, 'Reports');
  await expect(shown(page, /^Created 2$/)).toBeVisible();
  await expect(shown(page, /^Met 2$/)).toBeVisible();
  await expect(shown(page, 'No agent')).toBeVisible();
  await expectAccessible(page);

  const chart = page.getByRole('img', { name: /^Created and resolved by day\. Created: highest/ });
  await chart.click({ position: { x: 100, y: 60 } });
  await expect(shown(page, /^Created 0$/)).toBeVisible();

  await choose(page, 'Agent', 'Ada');
  await expect(shown(page, /^Created 1$/)).toBeVisible();
  await choose(page, 'Period', 'Last 12 months');
  await page.getByRole('radio', { name: 'By month' }).click();
  await expectAccessible(page);
  await page.reload();
  await expect(button(page, /^Period: Last 12 months/)).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download CSV').click()]);
  const lines = (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
  expect(lines).toHaveLength(15);
  expect(lines[1]).toMatch(/^total,[\d-]+,[\d-]+,Europe\/Berlin,Ada,1,1,0,1,/);
});

test.describe('with a receiver on loopback', () => {
  test.use({ settings: { DESK_ALLOW_PRIVATE_HOSTS: '127.0.0.1' } });

  test('adds a webhook, tests it, and sends a failed delivery again @desktop-only', async ({
    page,
    desk,
    ada,
  }) => {
    const receiver = await startReceiver();
    try {
      await signIn(page, `${desk.url}/admin/webhooks`, ada);
      await button(page, 'Add a webhook').click();
      await field(page, 'Address').fill(receiver.url);
      await expectAccessible(page);
      await button(page, 'Save').click();
      const secret = await shown(page, /^whsec_/).innerText();
      await button(page, 'Send a test').click();
      await expect(button(page, /webhook\.test.*Delivered/)).toBeVisible();
      const { body, headers } = receiver.received[0]!;
      expect(new Webhook(secret).verify(body, headers)).toMatchObject({ type: 'webhook.test' });

      receiver.answer = { status: 410 };
      await addTicket(ada);
      await expect(shown(page, 'Off. It answered 410 Gone')).toBeVisible();
      await expectAccessible(page);
      receiver.answer = { status: 200 };
      await button(page, 'Edit').click();
      await page.getByRole('switch', { name: 'Send events' }).click();
      await button(page, 'Save').click();
      await button(page, /ticket\.created · #1.*Failed/).click();
      await button(page, 'Send again now').click();
      await expect(shown(page, 'Delivered, with status 200')).toBeVisible();
      await expectAccessible(page);
    } finally {
      await receiver.close();
    }
  });
});
