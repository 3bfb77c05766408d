import { describe, expect, it } from 'vitest';
import { apiTokenEndpoints as api } from '@desk/core/api/api-tokens';
import { authEndpoints } from '@desk/core/api/auth';
import { mfaEndpoints } from '@desk/core/api/mfa';
import { providerEndpoints } from '@desk/core/api/providers';
import { day } from '@desk/core/model/time';
import { join, teamDesk } from '../../testing/team';
import { callerWith } from '../../testing/test-client';
import { addMember, removeMember, saveMember, saveWorkspace } from '../members';

async function deskWithToken(body = {}) {
  const desk = await teamDesk();
  const made = await desk.admin.call(api.createApiToken, { body: { name: 'Nightly report', ...body } });
  const call = callerWith(desk, made.token);
  return { desk, made, call, whoAmI: () => call(authEndpoints.getViewer, {}) };
}

describe('an API token', () => {
  it('acts as its maker, is shown once and stored hashed', async () => {
    const { desk, made, whoAmI } = await deskWithToken();
    expect(await whoAmI()).toMatchObject({ client: 'api', member: { uid: desk.admin.uid } });
    const { items } = await desk.admin.call(api.listApiTokens, { query: {} });
    expect(items).toMatchObject([{ name: 'Nightly report', memberName: 'Ada', lastUsedAt: desk.desk.now() }]);
    const stored = await desk.desk.database.db.selectFrom('api_tokens').selectAll().execute();
    expect(JSON.stringify([items, stored, desk.logLines])).not.toContain(made.token.slice(5));
    expect((await desk.admin.call(authEndpoints.listDevices, { query: {} })).items).toHaveLength(1);
  });

  it('stops when it is revoked, which another workspace cannot do', async () => {
    const { desk, made, whoAmI } = await deskWithToken();
    const revoke = (admin) => admin.call(api.revokeApiToken, { params: { id: made.id } });
    await expect(revoke(await join(desk, 'Olga', 'admin', 'other'))).rejects.toMatchObject({ status: 404 });
    await whoAmI();
    await revoke(desk.admin);
    await expect(whoAmI()).rejects.toThrow('This API token is wrong, expired or revoked');
  });

  it('expires after 90 days, unless it was made to last', async () => {
    const { desk, whoAmI } = await deskWithToken();
    const lasting = await desk.admin.call(api.createApiToken, { body: { name: 'CRM', expiresInDays: null } });
    desk.advance(89 * day);
    await whoAmI();
    desk.advance(2 * day);
    await desk.runJobs();
    await desk.write((write) => saveWorkspace(write, { mfaRequired: true }));
    await expect(whoAmI()).rejects.toMatchObject({ status: 401 });
    await expect(callerWith(desk, lasting.token)(authEndpoints.getViewer, {})).resolves.toBeDefined();
  });

  it("follows its maker's role, and does not come back with a former member", async () => {
    const { desk, call, whoAmI } = await deskWithToken();
    await join(desk, 'Abe', 'admin');
    const { call: _, token: __, ...ada } = desk.admin;
    await desk.write((write) => saveMember(write, ada, { role: 'agent' }));
    await expect(call(api.listApiTokens, { query: {} })).rejects.toThrow('Not permitted');
    await desk.write((write) => removeMember(write, ada));
    await desk.write((write) => addMember(write, ada));
    await expect(whoAmI()).rejects.toMatchObject({ status: 401 });
  });

  it('cannot make another, or change how anyone signs in', async () => {
    const { desk, call } = await deskWithToken();
    for (const [endpoint, input] of [
      [api.createApiToken, { body: { name: 'Heir' } }],
      [mfaEndpoints.beginEnrolment, { body: {} }],
      [mfaEndpoints.saveMfaPolicy, { body: { mfaRequired: false } }],
      [mfaEndpoints.resetSecondStep, { params: { id: desk.agent.uid } }],
      [providerEndpoints.saveSignInMethods, { body: { ssoEnabled: false } }],
      [providerEndpoints.saveProvider, { body: { kind: 'google', clientId: 'a', clientSecret: 'b' } }],
    ])
      await expect(call(endpoint, input)).rejects.toThrow('Not permitted');
  });
});
