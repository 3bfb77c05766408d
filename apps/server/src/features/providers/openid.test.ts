import { describe, expect, it, onTestFinished } from 'vitest';
import { auditEndpoints } from '@desk/core/api/audit';
import { authEndpoints } from '@desk/core/api/auth';
import { mfaEndpoints } from '@desk/core/api/mfa';
import { providerEndpoints as api } from '@desk/core/api/providers';
import { memberActor } from '@desk/core/model/actor';
import { minute, second } from '@desk/core/model/time';
import { enrolled } from '../../testing/authenticator-app';
import { openIdClient, startOpenIdProvider } from '../../testing/openid-provider';
import {
  allow,
  browserAt,
  codeChallenge,
  codeIn,
  codeVerifier,
  finishSignIn,
  runTest,
  startSignIn,
} from '../../testing/provider-trips';
import { join, teamDesk } from '../../testing/team';
import { callerWith, password } from '../../testing/test-client';
import { addMember, removeMember, saveMember, saveWorkspace } from '../members';

const tenant = '11111111-2222-3333-4444-555555555555';
const vouched = {
  oidc: { email_verified: true },
  google: { email_verified: true, hd: 'acme.test' },
  microsoft: { xms_edov: true, tid: tenant },
};
const kinds = Object.keys(vouched);

/** A desk whose provider of that kind is saved, and unless `draft` is set, tested and allowed. */
async function deskWith(kind, { draft = false, thinTokens = false, settings = {} } = {}) {
  const desk = await teamDesk({ DESK_URL: 'https://desk.test', DESK_ALLOW_PRIVATE_HOSTS: '127.0.0.1' });
  const method = kind === 'oidc' ? 'sso' : kind;
  const account = (name, more = {}) => ({
    email: `${name}@acme.test`,
    oid: `oid-${name}`,
    ...vouched[kind],
    ...more,
  });
  const accounts = { ada: account('ada'), sam: account('sam'), eve: account('eve') };
  const idp = await startOpenIdProvider({
    callbackUrl: `https://desk.test/auth/provider/acme/${method}/callback`,
    accounts,
    thinTokens,
    path: kind === 'microsoft' ? `/${settings.tenants ? 'common' : tenant}/v2.0` : '',
  });
  onTestFinished(() => idp.stop());
  const provider = {
    kind,
    ...openIdClient,
    issuer: idp.issuer,
    authority: idp.origin,
    tenants: [tenant],
    ...settings,
  };
  async function answerOf(name, url) {
    const open = browserAt(url);
    return (await open(`${(await open(url)).url}?account=${name}`)).url.replace('https://desk.test', '');
  }
  const visitAs = (name) => async (url) => desk.http.inject(await answerOf(name, url));
  const save = (changes = {}) => desk.admin.call(api.saveProvider, { body: { ...provider, ...changes } });
  const comeBackAs = async (name, client) => visitAs(name)(await startSignIn(desk, method, client));
  await save();
  if (!draft) await runTest(desk, method, visitAs('ada')).then(() => allow(desk, method));
  return Object.assign(desk, {
    idp,
    method,
    accounts,
    account,
    answerOf,
    visitAs,
    save,
    comeBackAs,
    signInAs: async (name) => finishSignIn(desk, await comeBackAs(name)),
    lastEntry: async () => (await desk.admin.call(auditEndpoints.listAuditLog, { query: {} })).items[0],
    offered: async () =>
      (await callerWith(desk)(api.getSignInOptions, { query: { workspace: 'acme' } })).methods,
  });
}

describe.each(kinds)('signing in with %s', (kind) => {
  it('lets a member in, and knows them later by their id and not their address', async () => {
    const desk = await deskWith(kind);
    expect(await desk.offered()).toEqual(['password', desk.method]);
    expect(await desk.signInAs('sam')).toMatchObject({ member: { uid: desk.agent.uid }, client: 'phone' });
    expect(await desk.lastEntry()).toMatchObject({ action: 'Signed in', actorName: 'Sam' });
    desk.accounts.sam.email = 'ada@acme.test';
    expect((await desk.signInAs('sam')).member.uid).toBe(desk.agent.uid);
  });

  it('says "No access" to a stranger, to an heir of a member\'s address and to a former member', async () => {
    const desk = await deskWith(kind);
    await expect(desk.signInAs('eve')).rejects.toThrow('No access to this workspace');
    await desk.signInAs('sam');
    desk.accounts.eve.email = 'sam@acme.test';
    await expect(desk.signInAs('eve')).rejects.toThrow('No access to this workspace');
    await desk.write((write) => removeMember(write, desk.agent));
    await expect(desk.signInAs('sam')).rejects.toThrow('No access to this workspace');
  });

  it('refuses a wrong audience, issuer or nonce, and an expired, unsigned or forged token', async () => {
    const desk = await deskWith(kind);
    for (const [fault, cause] of [
      [{ claims: { aud: 'another-client' } }, /"aud"/],
      [{ claims: { iss: 'https://elsewhere.test' } }, /"iss"/],
      [{ claims: { nonce: 'of another trip' } }, /"nonce"/],
      [{ claims: { exp: Math.floor(Date.now() / second) - 120 } }, /"exp"/],
      [{ signature: 'none' }, /"alg"/],
      [{ signature: 'foreign' }, /signature/],
    ]) {
      desk.idp.fault = fault;
      await expect(desk.signInAs('sam')).rejects.toMatchObject({ body: { code: 'provider_refused' } });
      expect((await desk.lastEntry()).detail).toMatch(cause);
    }
    desk.idp.fault = { claims: {} };
    await expect(desk.signInAs('sam')).resolves.toHaveProperty('accessToken');
  });
});

describe('what a provider must vouch for', () => {
  it.each([
    ['oidc', { email_verified: false }],
    ['oidc', { email_verified: undefined }],
    ['oidc', { email: undefined }],
    ['google', { email_verified: false }],
    ['google', { hd: undefined }],
    ['microsoft', { xms_edov: undefined, email_verified: true }],
    ['microsoft', { xms_edov: false }],
  ])('%s with %o is an unverified address', async (kind, claims) => {
    const desk = await deskWith(kind);
    Object.assign(desk.accounts.sam, claims);
    await expect(desk.signInAs('sam')).rejects.toThrow('The provider has not verified your email address');
  });

  it('takes a Gmail address without a domain claim', async () => {
    const desk = await deskWith('google');
    const { uid } = await desk.write((write) =>
      addMember(write, { displayName: 'G', email: 'g@gmail.com', role: 'agent' }),
    );
    desk.accounts.g = { email: 'G@gmail.com' };
    expect((await desk.signInAs('g')).member.uid).toBe(uid);
  });

  it.each([
    ['google', { domains: ['Acme.test'] }, { hd: 'other.test' }, /domain \(other.test\)/],
    ['microsoft', {}, { tid: '9188040d-6c67-4c5b-b112-36a304b66dad' }, /tenant \(9188/],
    [
      'microsoft',
      { tenants: [tenant, tenant.replace('1', 'a')] },
      { tid: tenant.replace('1', 'b') },
      /tenant \(b111/,
    ],
  ])('%s set to %o refuses %o, even from a linked account', async (kind, settings, claims, cause) => {
    const desk = await deskWith(kind, { settings });
    await desk.signInAs('sam');
    Object.assign(desk.accounts.sam, claims);
    await expect(desk.signInAs('sam')).rejects.toMatchObject({ status: 403 });
    expect((await desk.lastEntry()).detail).toMatch(cause);
  });

  it('asks for the address when the ID token leaves it out', async () => {
    const desk = await deskWith('oidc', { thinTokens: true });
    expect((await desk.signInAs('sam')).member.uid).toBe(desk.agent.uid);
  });
});

describe('the trip to a provider', () => {
  it('ends at our own app with nothing but a code', async () => {
    const desk = await deskWith('oidc');
    expect((await desk.comeBackAs('sam')).headers.location).toMatch(
      /^org\.ticketdesk\.app:\/\/sign-in\/provider\?code=[\w-]{43}$/,
    );
    const web = await desk.comeBackAs('sam', 'web');
    expect(web.headers.location).toMatch(/^https:\/\/desk\.test\/sign-in\/provider\?code=[\w-]{43}$/);
    expect(await finishSignIn(desk, web)).not.toHaveProperty('refreshToken');
  });

  it('gives a code that needs the verifier, and works once and for 60 seconds', async () => {
    const desk = await deskWith('oidc');
    const [first, late] = [await desk.comeBackAs('sam'), await desk.comeBackAs('sam')];
    const stolen = { code: codeIn(first), codeVerifier: 'x'.repeat(43) };
    await expect(callerWith(desk)(api.signInWithProvider, { body: stolen })).rejects.toThrow('expired');
    const racing = await Promise.allSettled([finishSignIn(desk, first), finishSignIn(desk, first)]);
    expect(racing.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    desk.advance(60 * second);
    await expect(finishSignIn(desk, late)).rejects.toThrow('That sign-in has expired. Start again');
  });

  it("refuses an answer that is replayed, late, or brought to another provider's callback", async () => {
    const desk = await deskWith('oidc');
    const answer = async () => desk.answerOf('sam', await startSignIn(desk, 'sso'));
    const [first, late] = [await answer(), await answer()];
    const ending = async (url) => (await desk.http.inject(url)).headers.location;
    expect(await ending(first.replace('/sso/', '/google/'))).toMatch(/error=expired$/);
    expect(await ending(first.replace('/acme/', '/other/'))).toMatch(/error=expired$/);
    expect(await ending(first)).toMatch(/code=/);
    expect(await ending(first)).toMatch(/error=expired$/);
    const freshState = new URL(await startSignIn(desk, 'sso')).searchParams.get('state');
    const replayed = await desk.http.inject(first.replace(/state=[^&]+/, `state=${freshState}`));
    await expect(finishSignIn(desk, replayed)).rejects.toMatchObject({ status: 403 });
    desk.advance(15 * minute);
    expect(await ending(late)).toMatch(/error=expired$/);
  });

  it('is refused once the method or single sign-on is off, which also ends its sessions', async () => {
    const desk = await deskWith('oidc');
    const { accessToken } = await desk.signInAs('sam');
    const underWay = await desk.comeBackAs('sam');
    await desk.admin.call(api.saveSignInMethods, { body: { ssoEnabled: false } });
    expect(await desk.offered()).toEqual(['password']);
    await expect(finishSignIn(desk, underWay)).rejects.toThrow('does not allow');
    await expect(startSignIn(desk, 'sso')).rejects.toThrow('does not allow');
    await expect(startSignIn(desk, 'google')).rejects.toThrow('does not allow');
    await expect(callerWith(desk, accessToken)(authEndpoints.getViewer, {})).rejects.toThrow(
      'has been turned off',
    );
  });

  it('leads to the second step, where no code is mailed', async () => {
    const desk = await deskWith('google');
    const app = await enrolled(desk, desk.agent);
    const { challenge } = await desk.signInAs('sam');
    await expect(callerWith(desk)(mfaEndpoints.mailCode, { body: { challenge } })).rejects.toThrow(
      'only after signing in with a password',
    );
    const grant = await callerWith(desk)(mfaEndpoints.passSecondStep, {
      body: { challenge, code: app.next() },
    });
    expect(grant.member.uid).toBe(desk.agent.uid);
    await desk.write((write) => saveWorkspace(write, { mfaRequired: true }));
    expect(await desk.signInAs('ada')).toMatchObject({ mfaRequired: true, enrolled: false });
  });

  it('says when the workspace is unknown', async () => {
    const body = { workspace: 'nope', method: 'google', codeChallenge };
    await expect(callerWith(await teamDesk())(api.startProviderSignIn, { body })).rejects.toThrow(
      'Workspace not found',
    );
  });
});

describe("a provider's settings", () => {
  it('go live only after a test as the administrator themself', async () => {
    const desk = await deskWith('oidc', { draft: true });
    await expect(allow(desk, 'sso')).rejects.toThrow('Single sign-on must pass its test first');
    await expect(runTest(desk, 'sso', desk.visitAs('sam'))).rejects.toThrow(
      'as sam@acme.test, but here you are ada@acme.test',
    );
    await expect(runTest(desk, 'sso', desk.visitAs('nobody'))).rejects.toThrow('access_denied');
    await expect(allow(desk, 'sso')).rejects.toMatchObject({ status: 409 });
  });

  it('stay as they were while a change fails its test', async () => {
    const desk = await deskWith('oidc');
    await desk.save({ clientSecret: 'mistyped' });
    await expect(runTest(desk, 'sso', desk.visitAs('ada'))).rejects.toThrow('invalid_client');
    await expect(desk.signInAs('sam')).resolves.toHaveProperty('accessToken');
  });

  it("give a test's code no power to sign in", async () => {
    const desk = await deskWith('oidc');
    const { url } = await desk.admin.call(api.startProviderTest, { body: { method: 'sso', codeChallenge } });
    const callback = await desk.visitAs('ada')(url);
    await expect(finishSignIn(desk, callback)).rejects.toThrow('expired');
    const other = await join(desk, 'Abe', 'admin');
    const body = { code: codeIn(callback), codeVerifier };
    await expect(other.call(api.finishProviderTest, { body })).rejects.toMatchObject({ status: 400 });
  });

  it('keep the secret sealed, unsent, and away from another issuer', async () => {
    const desk = await deskWith('oidc');
    const answer = await desk.save({ clientSecret: undefined });
    await runTest(desk, 'sso', desk.visitAs('ada'));
    const stored = await desk.desk.database.db.selectFrom('settings').selectAll().execute();
    expect(JSON.stringify([answer, stored, desk.logLines])).not.toContain(openIdClient.clientSecret);
    await expect(desk.save({ clientSecret: '', issuer: 'https://elsewhere.test' })).rejects.toThrow(
      'Client secret is required',
    );
  });

  it('refuse plain HTTP and private networks', async () => {
    const { admin } = await teamDesk();
    const save = (issuer) =>
      admin.call(api.saveProvider, { body: { kind: 'oidc', ...openIdClient, issuer } });
    await expect(save('http://idp.test')).rejects.toThrow('https://');
    await expect(save('http://localhost.idp.test')).rejects.toThrow('https://');
    const idp = await startOpenIdProvider({ callbackUrl: 'https://desk.test/', accounts: {} });
    onTestFinished(() => idp.stop());
    await save(idp.issuer);
    await expect(
      admin.call(api.startProviderTest, { body: { method: 'sso', codeChallenge } }),
    ).rejects.toThrow('DESK_ALLOW_PRIVATE_HOSTS');
  });
});

describe('locking every administrator out', () => {
  const lockOut = 'That would leave no administrator able to sign in';

  it('is refused when no method would be left', async () => {
    const { admin } = await teamDesk();
    for (const body of [{ allowedSignIn: [] }, { allowedSignIn: ['sso'], ssoEnabled: false }])
      await expect(admin.call(api.saveSignInMethods, { body })).rejects.toThrow(lockOut);
  });

  it('is refused by way of the provider or of the members, once passwords are off', async () => {
    const desk = await deskWith('google');
    await join(desk, 'Abe', 'admin');
    await desk.admin.call(api.saveSignInMethods, { body: { allowedSignIn: ['google'] } });
    const body = { workspace: 'acme', email: 'ada@acme.test', password };
    await expect(callerWith(desk)(authEndpoints.signInWithPassword, { body })).rejects.toThrow(
      'does not allow',
    );

    const ada = await finishSignIn(desk, await desk.comeBackAs('ada', 'web'));
    await expect(
      callerWith(desk, ada.accessToken)(api.removeProvider, { params: { method: 'google' } }),
    ).rejects.toThrow(lockOut);
    const asAda = (work) => desk.desk.write({ workspaceId: 'acme', actor: memberActor(ada) }, work);
    await expect(asAda((write) => removeMember(write, ada.member))).rejects.toThrow(lockOut);
    await expect(asAda((write) => saveMember(write, ada.member, { role: 'agent' }))).rejects.toThrow(lockOut);
  });
});
