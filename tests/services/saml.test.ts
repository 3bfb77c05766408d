import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { auditEndpoints } from '@desk/core/api/audit';
import { providerEndpoints as api } from '@desk/core/api/providers';
import {
  allow,
  browserAt,
  finishSignIn,
  runTest,
  startSignIn,
} from '../../apps/server/src/testing/provider-trips';
import {
  makeCertificate,
  samlPassword,
  startSamlProvider,
  type SamlServer,
} from '../../apps/server/src/testing/saml-provider';
import { teamDesk, type Team } from '../../apps/server/src/testing/team';

const callbackPath = '/auth/provider/acme/sso/callback';
const callbackUrl = `https://desk.test${callbackPath}`;
const entityId = 'https://desk.test/auth/provider/acme/sso/metadata';

type Form = Record<string, string>;

let idp: SamlServer;
beforeAll(async () => {
  idp = await startSamlProvider({
    ada: { mail: 'ada@acme.test', work: 'ada@acme.test' },
    sam: { mail: 'Sam@acme.test', work: 'lena@acme.test' },
    eve: { mail: 'eve@acme.test' },
    nameless: { uid: 'nameless' },
  });
});
afterAll(() => idp.stop());

/** The form that the provider would have the browser post to the desk. */
async function answerOf(username: string, url: string): Promise<Form> {
  const open = browserAt(url);
  const { page } = await open((await open(url)).url, { username, password: samlPassword });
  const valueOf = (name: string) => new RegExp(`name="${name}" value="([^"]*)"`).exec(page)?.[1] ?? page;
  return { SAMLResponse: valueOf('SAMLResponse'), RelayState: valueOf('RelayState') };
}

const post = (desk: Team, form: Form) =>
  desk.http.inject({
    method: 'POST',
    url: callbackPath,
    headers: { 'content-type': 'application/x-www-form-urlencoded', origin: 'https://idp.test' },
    body: new URLSearchParams(form).toString(),
  });

async function samlDesk(settings = {}, registration = {}): Promise<Team> {
  const desk = await teamDesk({ DESK_URL: 'https://desk.test', DESK_ALLOW_PRIVATE_HOSTS: '127.0.0.1' });
  idp.register(entityId, callbackUrl, registration);
  const read = await desk.admin.call(api.readSamlMetadata, { body: { metadata: idp.metadataUrl } });
  await desk.admin.call(api.saveProvider, { body: { kind: 'saml', ...read, ...settings } });
  await runTest(desk, 'sso', async (url) => post(desk, await answerOf('ada', url)));
  await allow(desk, 'sso');
  return desk;
}

const answerFor = async (desk: Team, name: string) => answerOf(name, await startSignIn(desk, 'sso'));
const signIn = async (desk: Team, form: Form) => finishSignIn(desk, await post(desk, form));

async function expectRefused(desk: Team, form: Form, cause: RegExp) {
  await expect(signIn(desk, form)).rejects.toMatchObject({ status: 403 });
  const { items } = await desk.admin.call(auditEndpoints.listAuditLog, { query: {} });
  expect(items[0]?.detail).toMatch(cause);
}

describe('signing in with SimpleSAMLphp', () => {
  it('lets a member in each time, though their NameID changes', async () => {
    const desk = await samlDesk();
    for (let time = 0; time < 2; time++)
      expect(await signIn(desk, await answerFor(desk, 'sam'))).toMatchObject({
        member: { uid: desk.agent.uid },
      });
  });

  it('reads the address from the attribute that the administrator names', async () => {
    const desk = await samlDesk({ emailAttribute: 'work' });
    expect(await signIn(desk, await answerFor(desk, 'sam'))).toMatchObject({
      member: { uid: desk.lead.uid },
    });
  });

  it.each([
    ['assertion', { 'saml20.sign.response': false }],
    ['response', { 'saml20.sign.assertion': false }],
  ])('can do with a signed %s alone, but never with no signature', async (signed, registration) => {
    await expect(samlDesk({}, registration)).rejects.toThrow(/signature/);
    const desk = await samlDesk({ signed }, registration);
    idp.register(entityId, callbackUrl, { 'saml20.sign.response': false, 'saml20.sign.assertion': false });
    await expectRefused(desk, await answerFor(desk, 'sam'), /signature/);
  });

  it('refuses a stranger, and an account without an address', async () => {
    const desk = await samlDesk();
    await expect(signIn(desk, await answerFor(desk, 'eve'))).rejects.toThrow('No access to this workspace');
    await expectRefused(desk, await answerFor(desk, 'nameless'), /no email address/);
  });

  it('refuses an altered answer', async () => {
    const desk = await samlDesk();
    const form = await answerFor(desk, 'eve');
    await expectRefused(
      desk,
      { ...form, SAMLResponse: btoa(atob(form.SAMLResponse!).replace('eve@', 'ada@')) },
      /signature/,
    );
  });

  it('refuses an expired answer', async () => {
    const desk = await samlDesk();
    idp.register(entityId, callbackUrl, { 'assertion.lifetime': -120 });
    await expectRefused(desk, await answerFor(desk, 'sam'), /expired|No valid subject confirmation/);
  });

  it('refuses a replayed answer, on its own trip and on a new one', async () => {
    const desk = await samlDesk();
    const form = await answerFor(desk, 'sam');
    await signIn(desk, form);
    expect((await post(desk, form)).headers.location).toMatch(/error=expired$/);
    const RelayState = new URL(await startSignIn(desk, 'sso')).searchParams.get('RelayState')!;
    await expectRefused(desk, { ...form, RelayState }, /InResponseTo/);
  });

  it('refuses an answer that was meant for another service or recipient', async () => {
    const desk = await samlDesk();
    idp.register('https://other.test', callbackUrl);
    const url = new URL(await startSignIn(desk, 'sso'));
    const request = inflateRawSync(Buffer.from(url.searchParams.get('SAMLRequest')!, 'base64')).toString();
    url.searchParams.set(
      'SAMLRequest',
      deflateRawSync(request.replace(entityId, 'https://other.test')).toString('base64'),
    );
    await expectRefused(desk, await answerOf('sam', url.href), /audience/);
    idp.register(entityId, 'https://other.test/callback');
    await expectRefused(desk, await answerFor(desk, 'sam'), /recipient/);
  });

  it('refuses another issuer, and another key', async () => {
    await expect(samlDesk({ entityId: 'https://elsewhere.test' })).rejects.toThrow(/issuer/i);
    const folder = mkdtempSync(join(tmpdir(), 'desk-key-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    await expect(samlDesk({ certificates: makeCertificate(folder, 'other') })).rejects.toThrow(/signature/);
  });
});

describe('SAML metadata', () => {
  it("is served for this desk's workspace", async () => {
    const { body } = await (await samlDesk()).http.inject(new URL(entityId).pathname);
    expect(body).toContain(`entityID="${entityId}"`);
    expect(body).toContain(`Location="${callbackUrl}"`);
  });

  it('reads the same however it was saved, or names what is wrong', async () => {
    const { admin } = await samlDesk();
    const read = (metadata: string) => admin.call(api.readSamlMetadata, { body: { metadata } });
    const xml = await (await fetch(idp.metadataUrl)).text();
    const clean = await read(idp.metadataUrl);
    for (const variant of [
      `\uFEFF\n${xml.replaceAll('\n', '\r\n')}`,
      xml.replaceAll('md:', '').replace('xmlns:md', 'xmlns'),
      xml.replace(/(?<=X509Certificate>)[^<]{100,}/g, (text) => text.replace(/.{64}/g, '$&&#13;\n  ')),
    ])
      expect(await read(variant)).toEqual(clean);
    await expect(read(xml.slice(0, 900))).rejects.toThrow('The metadata');
    await expect(read('<html><body>Sign in</body></html>')).rejects.toThrow('describes no identity provider');
    await expect(read(xml.replaceAll('HTTP-Redirect', 'HTTP-POST'))).rejects.toThrow('HTTP-Redirect');
    await expect(read('idp.test')).rejects.toThrow('https://');
  });
});
