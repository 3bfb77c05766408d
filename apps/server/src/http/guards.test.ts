import { describe, expect, it } from 'vitest';
import { readConfig } from '../config/config';
import { teamDesk } from '../testing/team';
import { password } from '../testing/test-client';
import { emptyDesk } from '../testing/test-desk';

async function statuses({ http }, times, request) {
  const seen = new Set();
  for (let sent = 0; sent < times; sent += 1) seen.add((await http.inject(request)).statusCode);
  return [...seen];
}
const as = async (agent) => ({ url: '/api/me', headers: { authorization: `Bearer ${await agent.token()}` } });
const stranger = (remoteAddress, headers = {}) => ({ url: '/api/setup', remoteAddress, headers });

describe('rate limits', () => {
  it('let a phone sync from nothing, and stop a member at 3,000 requests a minute', async () => {
    const team = await teamDesk({ DESK_REQUESTS_PER_MINUTE: undefined });
    expect(await statuses(team, 3000, await as(team.agent))).toEqual([200]);
    const refused = await team.http.inject(await as(team.agent));
    expect([refused.statusCode, refused.json().code]).toEqual([429, 'too_fast']);
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('leave members alone when a colleague or a stranger at their address is stopped', async () => {
    const team = await teamDesk({ DESK_REQUESTS_PER_MINUTE: '20' });
    expect(await statuses(team, 21, await as(team.agent))).toEqual([200, 429]);
    expect(await statuses(team, 1, stranger('127.0.0.1'))).toEqual([200]);
    expect(await statuses(team, 21, { url: '/api/me', headers: { authorization: 'Bearer guess' } })).toEqual([
      401, 429,
    ]);
    expect(await statuses(team, 1, stranger('127.0.0.1'))).toEqual([429]);
    expect(await statuses(team, 20, await as(team.lead))).toEqual([200]);
    expect(await statuses(team, 30, { url: '/health' })).toEqual([200]);
  });

  it('count an IPv6 network as one address', async () => {
    const test = await emptyDesk({ DESK_REQUESTS_PER_MINUTE: '2' });
    await statuses(test, 2, stranger('2001:db8::1'));
    expect(await statuses(test, 1, stranger('2001:db8::2'))).toEqual([429]);
    expect(await statuses(test, 1, stranger('2001:db8:0:1::1'))).toEqual([200]);
  });
});

describe('X-Forwarded-For', () => {
  const from = (peer, chain) => stranger(peer, { 'x-forwarded-for': chain });

  it('is ignored by default, with one warning that names the setting', async () => {
    const test = await emptyDesk({ DESK_REQUESTS_PER_MINUTE: '2' });
    await statuses(test, 2, from('127.0.0.1', '192.0.2.1'));
    expect(await statuses(test, 1, from('127.0.0.1', '192.0.2.2'))).toEqual([429]);
    expect(test.logLines.filter((line) => line.includes('DESK_TRUSTED_PROXIES'))).toHaveLength(1);
  });

  it('is believed only as far as a trusted proxy wrote it', async () => {
    const test = await emptyDesk({ DESK_REQUESTS_PER_MINUTE: '2', DESK_TRUSTED_PROXIES: 'loopback' });
    await statuses(test, 2, from('127.0.0.1', '192.0.2.1'));
    expect(await statuses(test, 1, from('127.0.0.1', '192.0.2.2'))).toEqual([200]);
    expect(await statuses(test, 1, from('127.0.0.1', '192.0.2.3, 192.0.2.1'))).toEqual([429]);
    expect(await statuses(test, 1, from('192.0.2.1', '192.0.2.4'))).toEqual([429]);
  });
});

it.each([
  ['DESK_TRUSTED_PROXIES', 'true'],
  ['DESK_TRUSTED_PROXIES', '0.0.0.0/0'],
  ['DESK_TRUSTED_PROXIES', '10.0.0.0/40'],
  ['DESK_ALLOW_PRIVATE_HOSTS', 'http://model.lan'],
  ['DESK_ALLOW_PRIVATE_HOSTS', 'model.lan:11434'],
  ['DESK_ALLOW_PRIVATE_HOSTS', '*'],
  ['DESK_REQUESTS_PER_MINUTE', '0'],
  ['DESK_LOG_LEVEL', 'loud'],
])('refuses to start with %s=%s', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(new RegExp(`^${name} must`));
});

it('lets the session cookie work only from our own pages', async () => {
  const { http, admin } = await teamDesk({ DESK_URL: 'https://desk.example' });
  const body = { workspace: admin.workspaceId, email: admin.email, password, client: 'web' };
  const post = (url, origin, more) => http.inject({ method: 'POST', url, headers: { origin }, ...more });
  expect((await post('/auth/password', 'https://other.example', { body })).statusCode).toBe(403);

  const [cookie] = (await post('/auth/password', 'https://desk.example', { body })).cookies;
  expect(cookie).toMatchObject({
    name: '__Host-desk-session',
    httpOnly: true,
    secure: true,
    sameSite: 'Strict',
  });
  const cookies = { [cookie.name]: cookie.value };
  for (const origin of ['https://other.example', 'https://sub.desk.example', 'http://desk.example', 'null']) {
    for (const url of ['/auth/refresh', '/auth/sign-out']) {
      const answer = await post(url, origin, { cookies, headers: { origin, host: 'desk.example' } });
      expect([origin, answer.statusCode]).toEqual([origin, 403]);
    }
  }
  expect((await http.inject({ url: '/api/me', cookies })).statusCode).toBe(401);
  expect((await post('/auth/refresh', 'https://desk.example', { cookies })).statusCode).toBe(200);
});

it('allows only our own scripts, and no framing', async () => {
  const { headers } = await (await emptyDesk({ DESK_URL: 'https://desk.example' })).http.inject('/nowhere');
  expect(headers['content-security-policy'].split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'self'",
      "script-src 'self'",
      "object-src 'none'",
      "base-uri 'none'",
      "frame-ancestors 'none'",
    ]),
  );
  expect(headers).toMatchObject({ 'x-content-type-options': 'nosniff', 'referrer-policy': 'same-origin' });
  expect(headers['strict-transport-security']).toMatch(/^max-age=/);
});
