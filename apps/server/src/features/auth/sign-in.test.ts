import { describe, expect, it } from 'vitest';
import { authEndpoints } from '@desk/core/api/auth';
import { day, hour, minute } from '@desk/core/model/time';
import { join, teamDesk } from '../../testing/team';
import { callerWith, password } from '../../testing/test-client';
import { removeMember } from '../members';

const sam = { workspace: 'acme', email: 'sam@acme.test', password };
const signIn = (desk, body = {}) =>
  callerWith(desk)(authEndpoints.signInWithPassword, { body: { ...sam, ...body } });
const refresh = (desk, refreshToken) => callerWith(desk)(authEndpoints.refresh, { body: { refreshToken } });

describe('signing in with a password', () => {
  it('ignores the case of workspace and address', async () => {
    const grant = await signIn(await teamDesk(), { workspace: ' ACME ', email: 'Sam@Acme.test' });
    expect(grant.member).toMatchObject({
      role: 'agent',
      permissions: ['tickets.resolve', 'contacts.edit', 'ai.use'],
    });
  });

  it('says when the workspace is unknown', async () => {
    await expect(signIn(await teamDesk(), { workspace: 'nope' })).rejects.toThrow('Workspace not found');
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const desk = await teamDesk();
    const wrong = await signIn(desk, { password: 'wrong' }).catch((refusal) => refusal);
    const unknown = await signIn(desk, { email: 'nobody@acme.test' }).catch((refusal) => refusal);
    expect([wrong.status, wrong.body]).toEqual([401, unknown.body]);
  });

  it('says "No access" only to someone who has proved who they are', async () => {
    const desk = await teamDesk();
    const { email } = await join(desk, 'Olga', 'admin', 'other');
    await expect(signIn(desk, { email })).rejects.toThrow('No access to this workspace');
    await expect(signIn(desk, { email, password: 'wrong' })).rejects.toThrow('Wrong email or password');
    await desk.write((write) => removeMember(write, desk.agent));
    await expect(signIn(desk)).rejects.toThrow('No access to this workspace');
  });

  it('holds back a burst of guesses, across a restart, for 15 minutes', async () => {
    const desk = await teamDesk();
    const guesses = Array.from({ length: 20 }, () =>
      signIn(desk, { password: 'guess' }).catch(({ status }) => status),
    );
    expect((await Promise.all(guesses)).filter((status) => status === 401).length).toBeLessThanOrEqual(11);
    await desk.restart();
    await expect(signIn(desk)).rejects.toMatchObject({ status: 429 });
    await expect(signIn(desk, { email: 'lena@acme.test' })).resolves.toHaveProperty('accessToken');
    desk.advance(15 * minute);
    await expect(signIn(desk)).resolves.toHaveProperty('accessToken');
  });
});

describe('a session', () => {
  it('needs a refresh after 15 minutes', async () => {
    const desk = await teamDesk();
    const { accessToken, refreshToken } = await signIn(desk);
    await callerWith(desk, accessToken)(authEndpoints.getViewer, {});
    desk.advance(15 * minute);
    await expect(callerWith(desk, accessToken)(authEndpoints.getViewer, {})).rejects.toMatchObject({
      status: 401,
    });
    const fresh = await refresh(desk, refreshToken);
    expect((await callerWith(desk, fresh.accessToken)(authEndpoints.getViewer, {})).member.uid).toBe(
      desk.agent.uid,
    );
  });

  it('survives a lost answer and parallel refreshes', async () => {
    const desk = await teamDesk();
    const { refreshToken } = await signIn(desk);
    const lost = await refresh(desk, refreshToken);
    desk.advance(8 * hour);
    const again = await Promise.all([1, 2, 3, 4, 5].map(() => refresh(desk, refreshToken)));
    expect(new Set(again.map((grant) => grant.refreshToken))).toEqual(new Set([lost.refreshToken]));
    expect(lost.refreshToken).not.toBe(refreshToken);
  });

  it('ends when an old refresh token comes back', async () => {
    const desk = await teamDesk();
    const first = await signIn(desk);
    const third = await refresh(desk, (await refresh(desk, first.refreshToken)).refreshToken);
    await expect(refresh(desk, first.refreshToken)).rejects.toMatchObject({ status: 401 });
    await expect(refresh(desk, third.refreshToken)).rejects.toMatchObject({ status: 401 });
    await expect(callerWith(desk, third.accessToken)(authEndpoints.getViewer, {})).rejects.toMatchObject({
      status: 401,
    });
  });

  it('ends after 90 days without use', async () => {
    const desk = await teamDesk();
    const { refreshToken } = await signIn(desk);
    desk.advance(91 * day);
    await expect(refresh(desk, refreshToken)).rejects.toThrow('Sign in again');
  });

  it('tells a removed member so on the next request', async () => {
    const desk = await teamDesk();
    const { refreshToken } = await signIn(desk);
    await desk.write((write) => removeMember(write, desk.agent));
    await expect(desk.agent.call(authEndpoints.getViewer, {})).rejects.toThrow('Access removed');
    await expect(refresh(desk, refreshToken)).rejects.toThrow('Access removed');
  });

  it.each([
    ['http://desk.test', { name: 'desk-session' }],
    ['https://desk.test', { name: '__Host-desk-session', secure: true }],
  ])('on the web at %s lives in a cookie that other sites cannot use', async (url, expected) => {
    const { http } = await teamDesk({ DESK_URL: url });
    const response = await http.inject({
      method: 'POST',
      url: '/auth/password',
      body: { ...sam, client: 'web' },
    });
    expect(response.json()).not.toHaveProperty('refreshToken');
    const [cookie] = response.cookies;
    expect(cookie).toMatchObject({ httpOnly: true, sameSite: 'Strict', ...expected });
    const refreshFrom = (origin) =>
      http.inject({
        method: 'POST',
        url: '/auth/refresh',
        headers: { origin },
        cookies: { [cookie.name]: cookie.value },
      });
    expect((await refreshFrom('https://elsewhere.test')).statusCode).toBe(403);
    expect((await refreshFrom(url)).statusCode).toBe(200);
  });
});
