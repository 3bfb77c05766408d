import type { Page } from '@playwright/test';
import { alertEndpoints } from '@desk/core/api/alerts';
import { pushEndpoints } from '@desk/core/api/push';
import { expoStandIn, webPushStandIn, type WebPushStandIn } from '../apps/server/src/testing/push-services';
import type { RestAgent } from '../tests/support/desk-process';
import {
  addTicket,
  button,
  expect,
  expectAccessible,
  field,
  goTo,
  shown,
  signIn,
  test as base,
} from './fixtures';
import { notificationsOf } from './notifications';

const test = base.extend<{ service: WebPushStandIn }>({
  // The browser's own subscribe would call its maker's service, so it is given one on loopback.
  async service({ context }, use) {
    const service = await webPushStandIn();
    let device: object | undefined;
    await context.exposeFunction('subscribeOnLoopback', (key: string) => (device ??= service.subscribe(key)));
    await context.addInitScript(`PushManager.prototype.subscribe = async ({ applicationServerKey }) => {
      const device = await subscribeOnLoopback(applicationServerKey);
      return { toJSON: () => device };
    }`);
    await use(service);
    service.close();
  },
});

test.use({ permissions: ['notifications'], settings: { DESK_ALLOW_PRIVATE_HOSTS: '127.0.0.1' } });

const textsOf = async (agent: RestAgent): Promise<string[]> =>
  (await agent.call(alertEndpoints.listAlerts, { query: {} })).items.map(({ text }) => text);

/** Hands the last push that the service took to the service worker, as the browser would. */
async function deliver(page: Page, origin: string, service: WebPushStandIn): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  const registrationId = await new Promise<string>((resolve) => {
    devTools.on(
      'ServiceWorker.workerRegistrationUpdated',
      ({ registrations: [found] }) => found && resolve(found.registrationId),
    );
    void devTools.send('ServiceWorker.enable');
  });
  const data = JSON.stringify(service.accepted.at(-1)?.message);
  await devTools.send('ServiceWorker.deliverPushMessage', { origin, registrationId, data });
}

test('mentions a colleague with the picker, in the middle of a note @desktop', async ({
  page,
  desk,
  ada,
}) => {
  const [sam, lena] = [await desk.addMember('Sam', 'agent'), await desk.addMember('Lena', 'lead')];
  const { id } = await addTicket(ada, { assigneeUid: ada.uid });
  await signIn(page, `${desk.url}/tickets/${id}`, ada);
  await button(page, /^(Add )?note$/i).click();
  const editor = page.getByRole('textbox', { name: 'Internal note' });
  await editor.pressSequentially('Ask today');
  for (let step = 0; step < 'today'.length; step++) await editor.press('ArrowLeft');
  await page.keyboard.type('@');
  await expect(button(page, /^Mention [A-Z]/)).toHaveText(['Lena', 'Sam']);
  await page.keyboard.type('s');
  await button(page, 'Mention Sam').click();
  await expect(editor).toBeFocused();
  await page.keyboard.type('again ');
  await expect(editor).toHaveText('Ask @Sam again today');
  await expect(button(page, /^Mention [A-Z]/)).toHaveCount(0);
  await button(page, 'Add note').click();
  await expect.poll(() => textsOf(sam)).toEqual(['Ada mentioned you on #1: Printer is jammed']);
  expect(await textsOf(lena)).toEqual([]);
});

test('sets quiet hours in the zone of the device, and sends a test alert', async ({ page, desk, ada }) => {
  await signIn(page, `${desk.url}/settings/notifications`, ada);
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await button(page, /^22:00 to 0?7:00/).click();
  await field(page, 'End').fill('22:00');
  await button(page, 'Save').click();
  await expect(shown(page, 'Quiet hours must end at another time than they start')).toBeVisible();
  await field(page, 'End').fill('06:30');
  await button(page, 'Save').click();
  await expect
    .poll(() => ada.call(alertEndpoints.getNotificationPrefs, {}))
    .toMatchObject({ quietStart: '22:00', quietEnd: '06:30', timeZone: 'Europe/Berlin' });
  await button(page, 'Send test alert').click();
  await expect(shown(page, 'The test alert arrived')).toBeVisible();
  await expect.poll(() => notificationsOf(page)).toEqual(['This is how an alert reaches you']);
  await expectAccessible(page);
});

test('pushes to a closed tab, and a tap opens the ticket through sign-in', async ({
  page,
  otherPage,
  desk,
  ada,
  service,
}) => {
  const sam = await desk.addMember('Sam', 'agent');
  await ada.call(pushEndpoints.changePushSettings, { body: { web: { contactEmail: ada.email } } });
  await signIn(page, `${desk.url}/settings/notifications`, sam);
  await expect(shown(page, 'also while the app is closed')).toBeVisible();
  await page.goto('about:blank');

  await addTicket(ada, { assigneeUid: sam.uid });
  await expect.poll(() => service.accepted).toHaveLength(1);
  await deliver(page, desk.url, service);
  await deliver(page, desk.url, service);
  await page.goto(`${desk.url}/alerts`);
  await button(page, 'What happened to this alert').click();
  await expect(shown(page, 'The push service accepted it.')).toBeVisible();
  await expect.poll(() => notificationsOf(page)).toEqual(['Ticket #1']);

  // No test can click a system notification. This is the address that the worker opens for a click.
  const tapped = encodeURIComponent(JSON.stringify(service.accepted[0]?.message.data));
  await signIn(otherPage, `${desk.url}/alerts#tap=${tapped}`, sam);
  await expect(button(otherPage, 'Status: Open')).toBeVisible();
  await expect.poll(() => sam.call(alertEndpoints.countUnreadAlerts, {})).toEqual({ count: 0 });
});

test('names the push that was refused, to the member and the administrator @desktop', async ({
  page,
  desk,
  ada,
  service,
}) => {
  await signIn(page, `${desk.url}/admin/push`, ada);
  await page.getByRole('switch', { name: 'Web Push' }).click();
  await button(page.getByRole('dialog'), 'Turn on').click();
  await expect(page.getByRole('switch', { name: 'Web Push' })).toBeChecked();
  await page.getByRole('switch', { name: 'Show previews' }).click();
  await expect(page.getByRole('switch', { name: 'Show previews' })).toBeChecked();

  await page.goto(`${desk.url}/settings/notifications`);
  await button(page, 'Send test alert').click();
  await expect.poll(() => service.accepted).toHaveLength(1);
  await deliver(page, desk.url, service);
  await expect(shown(page, 'The push reached this device.')).toBeVisible();
  await button(page, 'Close').click();

  service.failures.push(403);
  await button(page, 'Send test alert').click();
  await expect(shown(page, /^Failed at this step: Push to Chrome/)).toBeVisible();
  await page.goto(`${desk.url}/admin/push`);
  await expect(shown(page, "Refused. The browser's push service answered 403.")).toBeVisible();
  await expectAccessible(page);
});

test('a page that the service worker missed is claimed, and hears of a push', async ({
  page,
  desk,
  ada,
  service,
}) => {
  const isClaimed = () => navigator.serviceWorker.controller !== null;
  await ada.call(pushEndpoints.changePushSettings, { body: { web: { contactEmail: ada.email } } });
  await signIn(page, `${desk.url}/settings/notifications`, ada);
  await page.waitForFunction(isClaimed);
  // A reload with Shift starts a page without its worker, as loading at the moment of activation does.
  const devTools = await page.context().newCDPSession(page);
  await Promise.all([page.waitForEvent('load'), devTools.send('Page.reload', { ignoreCache: true })]);

  await button(page, 'Send test alert').click();
  await expect.poll(() => service.accepted).toHaveLength(1);
  await deliver(page, desk.url, service);
  await expect(shown(page, 'The push reached this device.')).toBeVisible();
  await page.waitForFunction(isClaimed);
  await expect(button(page, 'Reload')).toBeHidden();
});

test('turns Expo push on, and the built server sends through it', async ({ page, desk, ada }) => {
  const expo = Object.assign(await expoStandIn(), { accessToken: 'secret' });
  await signIn(page, `${desk.url}/admin/push`, ada);
  await page.getByRole('switch', { name: 'Expo push' }).click();
  await field(page, 'Address').fill(expo.url);
  await field(page, 'Access token').fill('secret');
  await button(page.getByRole('dialog'), 'Turn on').click();
  await expect(shown(page, `${expo.url}, with an access token`)).toBeVisible();
  await ada.call(pushEndpoints.registerPushDevice, {
    body: { channel: 'expo', token: 'ExponentPushToken[phone]' },
  });
  await ada.call(pushEndpoints.sendTestAlert, {});
  await expect.poll(() => expo.accepted).toMatchObject([{ title: 'Test alert' }]);
  expo.close();
  await goTo(page, 'Alerts');
  await button(page, 'Mark all read').click();
  await expect(button(page, /^Test alert/)).toBeVisible();
});
