import { describe, expect, it } from 'vitest';
import { auditEndpoints } from '@desk/core/api/audit';
import { authEndpoints as api } from '@desk/core/api/auth';
import { day } from '@desk/core/model/time';
import { teamDesk } from '../../testing/team';
import { callerWith, password } from '../../testing/test-client';
import { deviceNameFrom } from './devices';

const sam = { workspace: 'acme', email: 'sam@acme.test', password };
const signIn = (desk, body = {}) => callerWith(desk)(api.signInWithPassword, { body: { ...sam, ...body } });
const refresh = (desk, { refreshToken }) => callerWith(desk)(api.refresh, { body: { refreshToken } });
const devices = async (desk, query = {}) => (await desk.agent.call(api.listDevices, { query })).items;

describe("a member's devices", () => {
  it('stay signed in side by side through 30 days of cold starts with racing refreshes', async () => {
    const desk = await teamDesk();
    const post = (url, more) => desk.http.inject({ method: 'POST', url, ...more });
    const cookiesOf = ({ cookies: [{ name, value }] }) => ({ [name]: value });
    const browser = async () => cookiesOf(await post('/auth/password', { body: { ...sam, client: 'web' } }));
    let [phone, browsers] = [await signIn(desk), [await browser(), await browser()]];
    const fiveAtOnce = (work) => Promise.all([1, 2, 3, 4, 5].map(work));
    for (let days = 0; days < 30; days++) {
      desk.advance(day);
      await desk.runJobs();
      [phone] = await fiveAtOnce(() => refresh(desk, phone));
      browsers = await Promise.all(
        browsers.map(async (cookies) => {
          const answers = await fiveAtOnce(() => post('/auth/refresh', { cookies }));
          expect(answers.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200, 200, 200]);
          return cookiesOf(answers[days % 5]);
        }),
      );
    }
    expect((await callerWith(desk, phone.accessToken)(api.listDevices, { query: {} })).items).toHaveLength(4);
  });

  it('are listed newest first, and one is signed out from another', async () => {
    const desk = await teamDesk();
    const lost = await signIn(desk, { device: 'Pixel 9' });
    const [pixel, own] = await devices(desk);
    expect([pixel, own]).toMatchObject([
      { name: 'Pixel 9', method: 'password', current: false },
      { current: true },
    ]);
    const { nextCursor: cursor } = await desk.agent.call(api.listDevices, { query: { limit: 1 } });
    expect(await devices(desk, { cursor })).toEqual([own]);

    const signOut = (member) => member.call(api.signOutDevice, { params: { id: pixel.id } });
    await expect(signOut(desk.admin)).rejects.toMatchObject({ status: 404 });
    await signOut(desk.agent);
    await expect(callerWith(desk, lost.accessToken)(api.getViewer, {})).rejects.toMatchObject({
      status: 401,
    });
    await expect(refresh(desk, lost)).rejects.toMatchObject({ status: 401 });
    expect(await devices(desk)).toEqual([own]);
  });

  it('are all signed out but this one', async () => {
    const desk = await teamDesk();
    await Promise.all([signIn(desk), signIn(desk)]);
    await desk.agent.call(api.signOutOtherDevices, {});
    expect(await devices(desk)).toMatchObject([{ current: true }]);
    await expect(desk.lead.call(api.getViewer, {})).resolves.toBeDefined();
  });

  it.each([
    [
      'Mozilla/5.0 (Windows NT 10.0) AppleWebKit/537.36 Chrome/130.0 Safari/537.36 Edg/130.0',
      'Edge on Windows',
    ],
    ['Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Version/18.0 Safari/604.1', 'Safari on iPhone'],
    ['Mozilla/5.0 (Linux; Android 10; K) Chrome/130.0 Mobile Safari/537.36', 'Chrome on Android'],
    ['curl/8.0', 'Unknown device'],
  ])('name %s as %s', (userAgent, name) => expect(deviceNameFrom(userAgent)).toBe(name));
});

it('logs sign-ins, refusals and sign-outs, but no address that is not a member', async () => {
  const desk = await teamDesk();
  await signIn(desk, { password: 'wrong' }).catch(() => {});
  await signIn(desk, { email: 'my.p@ssword.really' }).catch(() => {});
  const { refreshToken } = await signIn(desk, { device: 'Pixel 9' });
  await callerWith(desk)(api.signOut, { body: { refreshToken } });
  const { items } = await desk.admin.call(auditEndpoints.listAuditLog, {
    query: { kind: 'sign_in', limit: 4 },
  });
  expect(items.reverse()).toMatchObject([
    { action: 'Refused a wrong password', detail: 'sam@acme.test, from 127.0.0.1' },
    { action: 'Refused a wrong password', detail: 'Unknown address, from 127.0.0.1' },
    { action: 'Signed in', actorName: 'Sam', detail: 'Password, on Pixel 9, from 127.0.0.1' },
    { action: 'Signed out', actorName: 'Sam', detail: 'Pixel 9' },
  ]);
});
