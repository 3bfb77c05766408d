import { describe, expect, it, onTestFinished } from 'vitest';
import { accountEndpoints } from '@desk/core/api/account';
import { authEndpoints } from '@desk/core/api/auth';
import { memberEndpoints } from '@desk/core/api/members';
import { hour } from '@desk/core/model/time';
import { startSmtpSink } from '../../testing/smtp-sink';
import { join, teamDesk } from '../../testing/team';
import { callerWith, password, signIn } from '../../testing/test-client';

const fresh = 'violet anchor mumbles twice';
const tokenIn = (text) => /token=(\w+)/.exec(text)[1];
const ask = (team, email) =>
  callerWith(team)(accountEndpoints.requestReset, { body: { workspace: 'acme', email } });
const issue = (admin, { uid }) => admin.call(accountEndpoints.issueResetLink, { params: { uid } });
const reset = (team, link) =>
  callerWith(team)(accountEndpoints.resetPassword, { body: { token: tokenIn(link), password: fresh } });
const change = (agent, currentPassword) =>
  agent.call(accountEndpoints.changePassword, { body: { currentPassword, password: fresh } });
const enter = (team, { workspaceId: workspace, email }, password) =>
  callerWith(team)(authEndpoints.signInWithPassword, { body: { workspace, email, password } });
const viewer = (agent) => agent.call(authEndpoints.getViewer, {});

async function mailingTeam() {
  const sink = await startSmtpSink();
  onTestFinished(sink.close);
  return { sink, team: await teamDesk({ ...sink.environment, DESK_URL: 'https://desk.example' }) };
}

describe('a reset', () => {
  it('says before a password is typed that passwords have been turned off since', async () => {
    const team = await teamDesk();
    const { link } = await issue(team.admin, team.agent);
    await team.write(({ db }) =>
      db.updateTable('workspaces').set({ allowedSignIn: 'sso', ssoEnabled: 1 }).execute(),
    );
    const refusal = { status: 409, message: 'This workspace does not use passwords' };
    await expect(
      callerWith(team)(accountEndpoints.readResetLink, { body: { token: tokenIn(link) } }),
    ).rejects.toMatchObject(refusal);
    await expect(reset(team, link)).rejects.toMatchObject(refusal);
  });

  it('mails a link that sets the password, signs every device out and tells the member', async () => {
    const { sink, team } = await mailingTeam();
    await team.http.inject({
      method: 'POST',
      url: accountEndpoints.requestReset.path,
      headers: { host: 'other.example' },
      body: { workspace: 'acme', email: 'SAM@acme.test' },
    });
    await team.runJobs();
    const { text } = sink.mails[0].parsed;
    expect(text).toContain('https://desk.example/reset-password?token=');
    await reset(team, text);
    await expect(viewer(team.agent)).rejects.toThrow('Sign in again');
    await expect(enter(team, team.agent, password)).rejects.toThrow('Wrong email or password');
    expect((await enter(team, team.agent, fresh)).member.uid).toBe(team.agent.uid);
    await team.runJobs();
    expect(sink.mails.map(({ to, parsed }) => [to, parsed.subject])).toEqual([
      [['sam@acme.test'], 'Reset your password for acme'],
      [['sam@acme.test'], 'Your password for acme was changed'],
    ]);
  });

  it('answers a member, a former one and a stranger alike, up to the same limit', async () => {
    const { sink, team } = await mailingTeam();
    await team.admin.call(memberEndpoints.removeMember, { params: { uid: team.lead.uid } });
    for (const email of [team.agent.email, team.lead.email, 'nobody@acme.test']) {
      for (let asked = 0; asked < 3; asked += 1) expect(await ask(team, email)).toEqual({});
      await expect(ask(team, email)).rejects.toMatchObject({ status: 429 });
    }
    await team.runJobs();
    expect(sink.mails.flatMap(({ to }) => to)).toEqual(Array(3).fill(team.agent.email));
  });

  it('says what to do when no mail is set up', async () => {
    const team = await teamDesk();
    await expect(ask(team, team.agent.email)).rejects.toThrow('Ask an administrator for a reset link');
    expect(await issue(team.admin, team.agent)).toMatchObject({ mailed: false });
    await expect(issue(team.admin, team.admin)).rejects.toThrow('Change your own password');
  });

  it('lets in a member whom wrong passwords had locked out, and leaves their other workspace alone', async () => {
    const team = await teamDesk();
    for (let tried = 0; tried < 10; tried += 1) await enter(team, team.agent, 'wrong').catch(() => {});
    await expect(enter(team, team.agent, password)).rejects.toMatchObject({ status: 429 });
    const other = await join(team, 'Sam', 'admin', 'other');
    await reset(team, (await issue(team.admin, team.agent)).link);
    expect(await enter(team, team.agent, fresh)).toHaveProperty('accessToken');
    expect((await viewer(other)).workspace.id).toBe('other');
  });

  it('works once, also for two requests at the same moment', async () => {
    const team = await teamDesk();
    const { link } = await issue(team.admin, team.agent);
    const results = await Promise.allSettled([reset(team, link), reset(team, link)]);
    expect(results.map(({ reason }) => reason?.body.code).sort()).toEqual(['bad_reset_link', undefined]);
  });

  const remove = (team, { uid }) => team.admin.call(memberEndpoints.removeMember, { params: { uid } });
  it.each([
    ['after an hour', (team) => team.advance(hour)],
    ['once another link is used', async (team) => reset(team, (await issue(team.admin, team.agent)).link)],
    ['once the password is changed', (team) => change(team.agent, password)],
    ['once the member is removed', (team) => remove(team, team.agent)],
    ['once the administrator who saw it is removed', remove],
  ])('stops working %s', async (_when, happen) => {
    const team = await teamDesk();
    const author = await join(team, 'Bea', 'admin');
    const { link } = await issue(author, team.agent);
    await happen(team, author);
    await expect(reset(team, link)).rejects.toThrow(/expired or was already used/);
  });
});

describe("changing one's own", () => {
  it('password keeps this device and signs out the others', async () => {
    const team = await teamDesk();
    const laptop = await signIn(team, team.agent, 'web');
    await change(team.agent, password);
    expect((await viewer(team.agent)).member.uid).toBe(team.agent.uid);
    await expect(viewer(laptop)).rejects.toThrow('Sign in again');
    expect(await enter(team, team.agent, fresh)).toHaveProperty('accessToken');
  });

  it('password needs the current one, and is no way to guess it', async () => {
    const { agent } = await teamDesk();
    for (let tried = 0; tried < 10; tried += 1) {
      await expect(change(agent, 'wrong')).rejects.toMatchObject({
        status: 400,
        body: { fields: { currentPassword: 'Current password is wrong' } },
      });
    }
    await expect(change(agent, password)).rejects.toMatchObject({ status: 429 });
  });

  it('name changes nothing else', async () => {
    const { agent } = await teamDesk();
    const body = { displayName: ' Sam\nOkafor ', role: 'admin', permissions: ['kb.edit'] };
    const { displayName, role, permissions } = await agent.call(accountEndpoints.renameSelf, { body });
    expect([displayName, role, permissions.sort()]).toEqual([
      'Sam Okafor',
      'agent',
      agent.permissions.sort(),
    ]);
  });
});
