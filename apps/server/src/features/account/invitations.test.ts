import { expect, it, onTestFinished } from 'vitest';
import { accountEndpoints, invitationEndpoints } from '@desk/core/api/account';
import { apiTokenEndpoints } from '@desk/core/api/api-tokens';
import { authEndpoints } from '@desk/core/api/auth';
import { memberEndpoints } from '@desk/core/api/members';
import { day } from '@desk/core/model/time';
import { startSmtpSink } from '../../testing/smtp-sink';
import { join, teamDesk } from '../../testing/team';
import { callerWith, password, signIn } from '../../testing/test-client';
import { hasPassword } from '../auth';
import { findMemberByEmail, saveWorkspace } from '../members';

const email = 'nia@acme.test';
const tokenIn = (text) => /token=(\w+)/.exec(text)[1];
const invite = (admin, body = {}) =>
  admin.call(invitationEndpoints.invite, { body: { email, role: 'lead', ...body } });
const waiting = async (admin) => (await admin.call(invitationEndpoints.listInvitations, { query: {} })).items;
const accept = (team, link, body = {}) =>
  callerWith(team)(invitationEndpoints.acceptInvitation, {
    body: { token: tokenIn(link), displayName: 'Nia', password, ...body },
  });

it('gives a link to copy when no mail is set up, and stores only its hash', async () => {
  const team = await teamDesk();
  const { link, mailed } = await invite(team.admin);
  expect(mailed).toBe(false);
  const stored = await team.desk.database.db.selectFrom('invitations').selectAll().execute();
  expect(JSON.stringify([stored, team.logLines, await waiting(team.admin)])).not.toContain(tokenIn(link));
  expect(
    await callerWith(team)(invitationEndpoints.readInvitation, { body: { token: tokenIn(link) } }),
  ).toMatchObject({
    workspace: 'acme',
    email,
    password: 'required',
  });
  await accept(team, link);
  expect(await signIn(team, { workspaceId: 'acme', email })).toMatchObject({
    displayName: 'Nia',
    role: 'lead',
  });
  expect(await waiting(team.admin)).toEqual([]);
});

it('mails the link when it can', async () => {
  const sink = await startSmtpSink();
  onTestFinished(sink.close);
  const team = await teamDesk(sink.environment);
  const { link, mailed } = await invite(team.admin);
  await team.runJobs();
  expect([mailed, sink.mails.map(({ to }) => to)]).toEqual([true, [[email]]]);
  expect(sink.mails[0].parsed.text).toContain(`\n${link}\n`);
});

it('works once, also for two requests at the same moment', async () => {
  const team = await teamDesk();
  const { link } = await invite(team.admin);
  const results = await Promise.allSettled([accept(team, link), accept(team, link)]);
  expect(results.map(({ reason }) => reason?.body.code).sort()).toEqual(['bad_invitation', undefined]);
});

it('is not used up by a password that is refused', async () => {
  const team = await teamDesk();
  const { link } = await invite(team.admin);
  for (const refused of [undefined, 'short', 'passwordpassword']) {
    await expect(accept(team, link, { password: refused })).rejects.toMatchObject({
      body: { fields: { password: expect.any(String) } },
    });
  }
  await expect(accept(team, link)).resolves.toEqual({});
});

it.each([
  ['after 7 days', (team) => team.advance(7 * day)],
  [
    'once it is withdrawn',
    (team, { id }) => team.admin.call(invitationEndpoints.revokeInvitation, { params: { id } }),
  ],
  ['once the address is invited again', (team) => invite(team.admin, { email: email.toUpperCase() })],
  ['once the address is added another way', (team) => join(team, 'Nia', 'agent')],
  [
    'once its author is removed',
    (team, _, { uid }) => team.admin.call(memberEndpoints.removeMember, { params: { uid } }),
  ],
  [
    'once its author is demoted',
    (team, _, { uid }) =>
      team.admin.call(memberEndpoints.editMember, { params: { uid }, body: { role: 'lead' } }),
  ],
])('stops working %s', async (_when, happen) => {
  const team = await teamDesk();
  const author = await join(team, 'Bea', 'admin');
  const invitation = await invite(author);
  await happen(team, invitation, author);
  await expect(accept(team, invitation.link)).rejects.toThrow(/expired or was already used/);
});

it('refuses a present member, and brings a former one back without their old sessions', async () => {
  const team = await teamDesk();
  const { admin, agent } = team;
  await expect(invite(admin, { email: 'SAM@acme.test' })).rejects.toThrow('already a member');
  await admin.call(memberEndpoints.removeMember, { params: { uid: agent.uid } });
  await accept(team, (await invite(admin, { email: agent.email })).link);
  await expect(agent.call(authEndpoints.getViewer, {})).rejects.toMatchObject({ status: 401 });
  expect(await signIn(team, agent)).toMatchObject({ uid: agent.uid, role: 'lead' });
});

it('needs no password where the workspace has another way in', async () => {
  const team = await teamDesk();
  const { link } = await invite(team.admin);
  await team.write((write) => saveWorkspace(write, { allowedSignIn: ['password', 'google'] }));
  await accept(team, link, { password: undefined });
  const member = await findMemberByEmail(team.desk.read('acme'), email);
  expect([member.role, await hasPassword(team.desk.read('acme'), member.uid)]).toEqual(['lead', false]);
});

it('gives an API token no link, which would outlive the token', async () => {
  const team = await teamDesk();
  const { token } = await team.admin.call(apiTokenEndpoints.createApiToken, { body: { name: 'Script' } });
  const script = { call: callerWith(team, token) };
  expect(await waiting(script)).toEqual([]);
  await expect(invite(script)).rejects.toThrow('Not permitted');
  await expect(
    script.call(accountEndpoints.issueResetLink, { params: { uid: team.agent.uid } }),
  ).rejects.toThrow('Not permitted');
});
