import { describe, expect, it, onTestFinished } from 'vitest';
import { alertEndpoints } from '@desk/core/api/alerts';
import { authEndpoints } from '@desk/core/api/auth';
import { pushEndpoints } from '@desk/core/api/push';
import { day, hour, minute, second } from '@desk/core/model/time';
import { expoStandIn, webPushStandIn } from '../../testing/push-services';
import { addTicket, customerWrites, join, note, teamDesk } from '../../testing/team';
import { callerWith, password, signIn } from '../../testing/test-client';
import { removeMember, saveWorkspace } from '../members';
import { createContact } from '../contacts';

const tokenOf = (name) => `ExponentPushToken[${name}]`;
const register = (agent, name) =>
  agent.call(pushEndpoints.registerPushDevice, { body: { channel: 'expo', token: tokenOf(name) } });
const prefer = (agent, body) => agent.call(alertEndpoints.changeNotificationPrefs, { body });
const newest = async (agent) => (await agent.call(alertEndpoints.listAlerts, { query: {} })).items[0];
const explain = async (agent) => agent.call(pushEndpoints.explainAlert, { params: await newest(agent) });

async function pushingDesk(allowed = '127.0.0.1') {
  const team = await teamDesk({ DESK_ALLOW_PRIVATE_HOSTS: allowed });
  // The basic plan has no SLA, whose warnings would join in as the clock moves.
  await team.write((write) => saveWorkspace(write, { plan: 'basic' }));
  const [expo, web] = [await expoStandIn(), await webPushStandIn()];
  for (const { close } of [expo, web]) onTestFinished(close);
  const configure = (body) => team.admin.call(pushEndpoints.changePushSettings, { body });
  await configure({ expo: { url: expo.url }, web: { contactEmail: 'ops@acme.test' } });
  return Object.assign(team, {
    expo,
    web,
    configure,
    async assign(fields = {}) {
      const ticket = await addTicket(team.lead, { assigneeUid: team.agent.uid, ...fields });
      await team.runJobs();
      return ticket;
    },
    async after(milliseconds) {
      team.advance(milliseconds);
      await team.runJobs();
    },
    async subscribe(changes = {}) {
      const { webPushKey } = await team.agent.call(pushEndpoints.getPushOffer, {});
      const body = { ...web.subscribe(webPushKey), ...changes };
      await team.agent.call(pushEndpoints.registerPushDevice, { body });
    },
    failures: async () => (await team.admin.call(pushEndpoints.listPushFailures, { query: {} })).items,
    receivers: () => expo.accepted.map(({ to }) => to),
  });
}

it('pushes nothing until an administrator turns it on, and says so', async () => {
  const { agent, lead } = await teamDesk();
  expect(await agent.call(pushEndpoints.getPushOffer, {})).toEqual({ expo: false, webPushKey: null });
  await expect(register(agent, 'phone')).rejects.toMatchObject({ body: { code: 'push_off' } });
  await addTicket(lead, { assigneeUid: agent.uid });
  const { outcome, steps } = await explain(agent);
  expect([outcome, steps.at(-1).text]).toEqual(['no_device', expect.stringContaining('not turned push on')]);
});

describe('Expo push', () => {
  it('brings an alert for the whole team once to each member who wants it, and lists it once', async () => {
    const desk = await pushingDesk();
    for (const name of ['agent', 'lead', 'admin']) await register(desk[name], name);
    await prefer(desk.admin, { new_ticket: false });
    await addTicket(desk.lead);
    await desk.runJobs();
    await desk.after(hour);
    expect(desk.expo.accepted).toMatchObject([{ to: tokenOf('agent'), badge: 1 }]);
    expect([(await explain(desk.agent)).outcome, (await explain(desk.admin)).outcome]).toEqual([
      'pushed',
      'muted',
    ]);
    expect((await desk.agent.call(alertEndpoints.listAlerts, { query: {} })).items).toHaveLength(1);
  });

  it('reaches a closed app once, across a restart, with the kind and number only', async () => {
    const desk = await pushingDesk();
    await register(desk.agent, 'phone');
    await register(desk.agent, 'phone');
    const ticket = await addTicket(desk.lead, { assigneeUid: desk.agent.uid, subject: 'CANARY' });
    expect((await explain(desk.agent)).outcome).toBe('waiting');
    await desk.restart();
    await desk.runJobs();
    await desk.after(hour);
    const { id } = await newest(desk.agent);
    expect(desk.expo.accepted).toEqual([
      {
        to: tokenOf('phone'),
        title: 'Ticket assigned',
        body: 'Ticket #1',
        data: {
          alertId: id,
          kind: 'assigned',
          ticketId: ticket.id,
          recipientUid: desk.agent.uid,
          silent: false,
        },
        ...{ sound: 'default', channelId: 'alerts', priority: 'high', badge: 1, ttl: 86_400 },
        ...{ collapseId: id, tag: id },
      },
    ]);
    const { outcome, steps } = await explain(desk.agent);
    expect([outcome, steps.at(-1).text]).toEqual(['pushed', expect.stringContaining('Apple or Google')]);
  });

  it('carries the text with previews on, but never a note', async () => {
    const desk = await pushingDesk();
    await desk.configure({ previews: true });
    await register(desk.agent, 'phone');
    await note(desk.lead, await desk.assign(), '@Sam CANARY');
    await desk.runJobs();
    expect(desk.expo.accepted.map(({ body }) => body)).toEqual([
      'Lena assigned you #1: Printer is jammed',
      'Lena mentioned you on #1: Printer is jammed',
    ]);
  });

  it('sends no push for a muted kind, which is still listed', async () => {
    const desk = await pushingDesk();
    const ticket = await desk.assign();
    await register(desk.agent, 'phone');
    await prefer(desk.agent, { customer_reply: false });
    await customerWrites(desk, ticket, 'Still jammed');
    await desk.runJobs();
    expect(desk.expo.requests).toBe(0);
    expect(await newest(desk.agent)).toMatchObject({ kind: 'customer_reply', read: false, notice: 'muted' });
    expect((await explain(desk.agent)).outcome).toBe('muted');
  });

  it('is silent in quiet hours, also when a retry runs into them', async () => {
    const desk = await pushingDesk();
    await register(desk.agent, 'phone');
    await prefer(desk.agent, { quietStart: '19:01', quietEnd: '07:00', timeZone: 'Asia/Tokyo' });
    desk.expo.failures.push(503);
    await desk.assign();
    await desk.after(minute);
    await desk.assign();
    expect(desk.expo.accepted.map(({ channelId, sound }) => [channelId, sound])).toEqual([
      ['alerts-quiet', undefined],
      ['alerts-quiet', undefined],
    ]);
    expect((await explain(desk.agent)).outcome).toBe('quiet_hours');
  });

  it.each([[[500]], [['cut']], [[429, 429, 429]], [['hang']]])('backs off after %j', async (failures) => {
    const desk = await pushingDesk();
    await register(desk.agent, 'phone');
    desk.expo.failures.push(...failures);
    await desk.assign();
    expect(await desk.failures()).toMatchObject([{ state: 'retrying' }]);
    await desk.after(9 * second);
    expect(desk.receivers()).toEqual([]);
    await desk.after(second);
    expect(desk.receivers()).toEqual([tokenOf('phone')]);
    expect(await desk.failures()).toEqual([]);
  });

  it('retries only the device that failed, and gives up in the end', async () => {
    const desk = await pushingDesk();
    await register(desk.agent, 'phone');
    await register(await signIn(desk, desk.agent), 'tablet');
    desk.expo.ticketErrors[tokenOf('tablet')] = 'MessageRateExceeded';
    await desk.assign();
    for (let round = 0; round < 10; round++) await desk.after(30 * minute);
    expect(desk.receivers()).toEqual([tokenOf('phone')]);
    expect(await desk.failures()).toMatchObject([
      { state: 'refused', reason: expect.stringContaining('Gave up after 10 tries') },
    ]);
  });

  it('drops a retry of what has been read or muted since', async () => {
    const desk = await pushingDesk();
    await register(desk.agent, 'phone');
    desk.expo.failures.push(503, 503);
    await desk.assign();
    await desk.agent.call(alertEndpoints.markAllAlertsRead, { body: {} });
    await desk.after(minute);
    expect((await explain(desk.agent)).steps.at(-1).text).toBe('Not sent. You had read it already.');
    await desk.assign();
    await prefer(desk.agent, { assigned: false });
    await desk.after(minute);
    expect(desk.receivers()).toEqual([]);
  });

  it.each(['ticketErrors', 'receiptErrors'])('removes a dead token named in %s', async (where) => {
    const desk = await pushingDesk();
    await register(desk.agent, 'phone');
    desk.expo[where][tokenOf('phone')] = 'DeviceNotRegistered';
    await desk.assign();
    await desk.after(15 * minute);
    expect((await explain(desk.agent)).outcome).toBe('refused');
    await desk.assign();
    expect((await explain(desk.agent)).outcome).toBe('no_device');
  });

  it('asks for a receipt after 15 minutes, and again while it is missing, for a day', async () => {
    const desk = await pushingDesk();
    await register(desk.agent, 'phone');
    desk.expo.receiptErrors[tokenOf('phone')] = 'later';
    await desk.assign();
    await desk.after(14 * minute);
    expect(desk.expo.requests).toBe(1);
    for (const wait of [minute, hour, day, day]) await desk.after(wait);
    expect(desk.expo.requests).toBe(4);
    expect(desk.receivers()).toHaveLength(1);
  });

  it('sends again when the receipt says that the rate was exceeded', async () => {
    const desk = await pushingDesk();
    await register(desk.agent, 'phone');
    desk.expo.receiptErrors[tokenOf('phone')] = 'MessageRateExceeded';
    await desk.assign();
    await desk.after(15 * minute);
    expect(desk.receivers()).toHaveLength(2);
  });

  it.each(['InvalidCredentials', 'MismatchSenderId', 'MessageTooBig'])(
    'shows %s to the member and the administrator, without a retry',
    async (code) => {
      const desk = await pushingDesk();
      await register(desk.agent, 'phone');
      desk.expo.receiptErrors[tokenOf('phone')] = code;
      await desk.agent.call(pushEndpoints.sendTestAlert, {});
      for (const wait of [0, 15 * minute, hour]) await desk.after(wait);
      expect(desk.receivers()).toHaveLength(1);
      expect((await explain(desk.agent)).steps).toMatchObject([
        { name: 'Server', result: 'passed' },
        { name: 'Preferences', result: 'passed' },
        { name: expect.stringMatching(/^Push to \w/), result: 'failed', text: expect.stringContaining(code) },
      ]);
      const failures = await desk.failures();
      expect(failures).toMatchObject([{ recipientUid: desk.agent.uid, state: 'refused' }]);
      expect(JSON.stringify([failures, desk.logLines])).not.toContain('PushToken');
    },
  );

  it('sends the access token, only to the address that it was given for', async () => {
    const desk = await pushingDesk();
    await register(desk.agent, 'phone');
    desk.expo.accessToken = 'secret';
    await desk.assign();
    expect((await desk.failures())[0].reason).toContain('access token is missing or wrong');
    await desk.configure({ expo: { url: desk.expo.url, accessToken: 'secret' } });
    const { expo } = await desk.configure({ expo: { url: `${desk.expo.url}/` } });
    expect(expo).toEqual({ url: desk.expo.url, hasAccessToken: true });
    await desk.assign();
    expect(desk.receivers()).toHaveLength(1);
    expect((await desk.configure({ expo: { url: desk.web.url } })).expo.hasAccessToken).toBe(false);
  });

  it('serves more than 100 devices, and tokens of two projects', async () => {
    const desk = await pushingDesk();
    for (let count = 0; count < 101; count++)
      await register(await signIn(desk, desk.agent), `phone-${count}`);
    await desk.assign();
    expect([new Set(desk.receivers()).size, desk.expo.requests]).toEqual([101, 2]);
    await register(desk.lead, 'one/phone');
    await register(await signIn(desk, desk.lead), 'other/phone');
    await desk.lead.call(pushEndpoints.sendTestAlert, {});
    await desk.runJobs();
    expect(desk.receivers().slice(101).sort()).toEqual([tokenOf('one/phone'), tokenOf('other/phone')]);
  });
});

describe('devices', () => {
  it('stops at sign-out, and goes on to the other devices', async () => {
    const desk = await pushingDesk();
    const body = { workspace: 'acme', email: desk.agent.email, password };
    const { accessToken, refreshToken } = await callerWith(desk)(authEndpoints.signInWithPassword, { body });
    await register({ call: callerWith(desk, accessToken) }, 'phone');
    await register(desk.agent, 'tablet');
    await addTicket(desk.lead, { assigneeUid: desk.agent.uid });
    await callerWith(desk)(authEndpoints.signOut, { body: { refreshToken } });
    await desk.assign();
    expect(desk.receivers()).toEqual([tokenOf('tablet'), tokenOf('tablet')]);
  });

  it('hands a phone to whoever signs in next, also after a sign-out that the server never saw', async () => {
    const desk = await pushingDesk();
    await register(desk.agent, 'phone');
    await register(await signIn(desk, desk.agent), 'tablet');
    await addTicket(desk.lead, { assigneeUid: desk.agent.uid });
    await register(await join(desk, 'Bea', 'agent'), 'phone');
    await desk.assign();
    expect(desk.receivers()).toEqual([tokenOf('tablet'), tokenOf('tablet')]);
  });

  it('pushes nothing to a removed member, a replaced token or a channel that was turned off', async () => {
    const desk = await pushingDesk();
    await register(desk.agent, 'old');
    await register(desk.agent, 'new');
    await desk.assign();
    await addTicket(desk.lead, { assigneeUid: desk.agent.uid });
    await desk.write((write) => removeMember(write, desk.agent));
    await desk.runJobs();
    await register(desk.lead, 'lead');
    await desk.lead.call(pushEndpoints.sendTestAlert, {});
    await desk.configure({ expo: null });
    await desk.runJobs();
    expect(desk.receivers()).toEqual([tokenOf('new')]);
  });

  it('pushes nothing about sample tickets', async () => {
    const desk = await pushingDesk();
    await register(desk.agent, 'phone');
    const body = { name: 'Sample', email: 'sample@customer.example', sample: true };
    const { id: contactId } = await desk.write((write) => createContact(write, body));
    await desk.assign({ contactId });
    expect([desk.expo.requests, (await explain(desk.agent)).outcome]).toEqual([0, 'not_sent']);
  });

  it.each([
    ['token', { channel: 'expo', token: 'nonsense' }],
    ['endpoint', { endpoint: 'http://push.example/1' }],
    ['endpoint', { endpoint: 'http://localhost:1@push.example/1' }],
    ['keys.p256dh', { keys: { p256dh: 'short', auth: 'a'.repeat(22) } }],
  ])('names a bad %s', async (field, changes) => {
    const { body } = await (await pushingDesk()).subscribe(changes).catch((refusal) => refusal);
    expect(Object.keys(body.fields)).toEqual([field]);
  });
});

describe('Web Push', () => {
  it('sends what the browser can verify and decrypt, with the same key after a restart', async () => {
    const desk = await pushingDesk();
    await desk.configure({ previews: true });
    await desk.subscribe();
    await desk.restart();
    const ticket = await desk.assign({ subject: '請'.repeat(200) });
    expect(desk.web.accepted).toMatchObject([
      {
        subject: 'mailto:ops@acme.test',
        headers: { ttl: '86400', urgency: 'high' },
        message: {
          body: `Lena assigned you #1: ${ticket.subject}`,
          data: { ticketId: ticket.id, silent: false },
        },
      },
    ]);
  });

  it.each([
    [404, 'refused', 'no_device'],
    [410, 'refused', 'no_device'],
    [403, 'refused', 'pushed'],
    [302, 'refused', 'pushed'],
    [429, 'pushed', 'pushed'],
    [503, 'pushed', 'pushed'],
    ['cut', 'pushed', 'pushed'],
  ])('after %s the alert ends %s and the next one %s', async (failure, first, next) => {
    const desk = await pushingDesk();
    await desk.subscribe();
    desk.web.failures.push(failure);
    await desk.assign();
    await desk.after(minute);
    expect((await explain(desk.agent)).outcome).toBe(first);
    await desk.assign();
    expect((await explain(desk.agent)).outcome).toBe(next);
  });

  it('removes a browser whose key is no point on the curve', async () => {
    const desk = await pushingDesk();
    await desk.subscribe({ keys: { p256dh: `B${'A'.repeat(86)}`, auth: 'a'.repeat(22) } });
    await desk.assign();
    expect((await explain(desk.agent)).steps.at(-1).text).toContain('keys cannot be used');
  });
});

it('calls no private host that the operator has not allowed, on either channel', async () => {
  const desk = await pushingDesk('');
  await desk.subscribe();
  await register(await signIn(desk, desk.agent), 'phone');
  await desk.assign();
  expect([desk.web.requests, desk.expo.requests]).toEqual([0, 0]);
  const refused = { state: 'refused', reason: expect.stringContaining('DESK_ALLOW_PRIVATE_HOSTS') };
  expect(await desk.failures()).toMatchObject([refused, refused]);
});
