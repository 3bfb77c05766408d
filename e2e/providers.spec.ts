import type { Page } from '@playwright/test';
import { providerEndpoints } from '@desk/core/api/providers';
import { openIdClient, startOpenIdProvider } from '../apps/server/src/testing/openid-provider';
import { samlPassword, startSamlProvider } from '../apps/server/src/testing/saml-provider';
import { codeFor, enrol } from '../tests/support/authenticator';
import { addTicket, button, expect, expectAccessible, field, shown, signIn, test } from './fixtures';
import { submitCode } from './sign-in-form';

test.use({ settings: { DESK_ALLOW_PRIVATE_HOSTS: '127.0.0.1' } });

const tenant = '11111111-2222-3333-4444-555555555555';

async function atProvider(page: Page, account: string): Promise<void> {
  await page.getByLabel('Account').fill(account);
  await button(page, 'Continue').click();
}

async function turnOn(page: Page, name: string): Promise<void> {
  await expect(shown(page, `${name} passed its test`)).toBeVisible();
  await page.getByRole('switch', { name }).click();
  await expect(page.getByRole('switch', { name })).toBeChecked();
}

async function continueWith(page: Page, address: string, name: string): Promise<void> {
  await page.goto(address);
  await field(page, 'Workspace').fill('acme');
  await button(page, `Continue with ${name}`).click();
}

test('OpenID Connect is set up, tested and used, and a link survives the trip @desktop', async ({
  page,
  otherPage,
  desk,
  ada,
}) => {
  const [sam, ticket] = [await desk.addMember('Sam', 'agent'), await addTicket(ada)];
  const idp = await startOpenIdProvider({
    callbackUrl: `${desk.url}/auth/provider/acme/sso/callback`,
    accounts: {
      ada: { email: ada.email, email_verified: true },
      sam: { email: sam.email, email_verified: true },
    },
    thinTokens: true,
  });
  try {
    await signIn(page, `${desk.url}/admin/sign-in`, ada);
    await button(page, /^Single sign-on/).click();
    await expect(shown(page, `${desk.url}/auth/provider/acme/sso/callback`)).toBeVisible();
    await field(page, 'Issuer').fill(`${idp.issuer}/.well-known/openid-configuration`);
    await field(page, 'Client ID').fill(openIdClient.clientId);
    await field(page, 'Client secret').fill('mistyped');
    await expectAccessible(page);
    await button(page, 'Save and test').click();
    await atProvider(page, 'ada');
    await expect(page.getByRole('alert')).toContainText('invalid_client');
    await expect(page.getByRole('switch', { name: 'Single sign-on' })).toBeDisabled();

    await button(page, /^Single sign-on/).click();
    await field(page, 'Client secret').fill(openIdClient.clientSecret);
    await button(page, 'Save and test').click();
    await turnOn(page, 'Single sign-on');
    await expectAccessible(page);

    await continueWith(otherPage, `${desk.url}/tickets/${ticket.id}`, 'single sign-on');
    await atProvider(otherPage, 'sam');
    await expect(shown(otherPage, ticket.subject).first()).toBeVisible();
    await expect(otherPage).toHaveURL(`${desk.url}/tickets/${ticket.id}`);

    await page.getByRole('switch', { name: 'Password' }).click();
    await button(page, 'Turn off').click();
    await expect(shown(page, 'Password has been turned off')).toBeVisible();
    await expect(field(page, 'Password')).toBeHidden();
    await button(page, 'Continue with single sign-on').click();
    await page.getByRole('switch', { name: 'Single sign-on' }).click();
    await button(page, 'Turn off').click();
    await expect(shown(page, 'That would leave no administrator able to sign in')).toBeVisible();
  } finally {
    await idp.stop();
  }
});

for (const { name, kind, path, claims, unverified } of [
  {
    name: 'Google',
    kind: 'google',
    path: '',
    claims: { email_verified: true, hd: 'acme.test' },
    unverified: { hd: undefined },
  },
  {
    name: 'Microsoft',
    kind: 'microsoft',
    path: `/${tenant}/v2.0`,
    claims: { tid: tenant, xms_edov: true },
    unverified: { xms_edov: false },
  },
] as const) {
  test(`${name}'s claims let a member through to the second step, and nobody else`, async ({
    page,
    otherPage,
    desk,
    ada,
  }) => {
    const { key } = await enrol(await desk.addMember('Sam', 'agent'));
    const account = (oid: string, more = {}) => ({ oid, email: `${oid}@acme.test`, ...claims, ...more });
    const idp = await startOpenIdProvider({
      callbackUrl: `${desk.url}/auth/provider/acme/${kind}/callback`,
      accounts: {
        ada: account('ada'),
        sam: account('sam'),
        eve: account('eve'),
        poser: account('poser', { ...unverified, email: 'sam@acme.test' }),
      },
      path,
    });
    try {
      // The form has no field for the provider's own address.
      const body = { kind, ...openIdClient, issuer: idp.issuer, authority: idp.origin, tenants: [tenant] };
      await ada.call(providerEndpoints.saveProvider, { body });
      await signIn(otherPage, `${desk.url}/admin/sign-in`, ada);
      await button(otherPage, new RegExp(`^${name}`)).click();
      await button(otherPage, 'Save and test').click();
      await atProvider(otherPage, 'ada');
      await turnOn(otherPage, name);

      for (const [who, message] of [
        ['eve', 'No access to this workspace'],
        ['poser', 'The provider has not verified your email address'],
      ] as const) {
        await continueWith(page, desk.url, name);
        await atProvider(page, who);
        await expect(shown(page, message)).toBeVisible();
      }
      await button(page, `Continue with ${name}`).click();
      await atProvider(page, 'sam');
      await submitCode(page, codeFor(key, 1));
      await expect(shown(page, 'Assigned to me')).toBeVisible();
    } finally {
      await idp.stop();
    }
  });
}

test('SAML is set up from its metadata, tested and used', async ({ page, otherPage, desk, ada }) => {
  const sam = await desk.addMember('Sam', 'agent');
  const idp = await startSamlProvider({ ada: { mail: ada.email }, sam: { mail: sam.email } });
  async function atSamlProvider(at: Page, username: string): Promise<void> {
    await at.locator('#username').fill(username);
    await at.locator('#password').fill(samlPassword);
    await at.locator('#password').press('Enter');
  }
  try {
    await signIn(otherPage, `${desk.url}/admin/sign-in`, ada);
    await button(otherPage, /^Single sign-on/).click();
    await otherPage.getByRole('radio', { name: 'SAML' }).click();
    idp.register(
      await shown(otherPage, /sso\/metadata$/).innerText(),
      await shown(otherPage, /sso\/callback$/).innerText(),
    );
    await field(otherPage, "Provider's metadata").fill(idp.metadataUrl);
    await button(otherPage, 'Read the metadata').click();
    await expect(field(otherPage, 'Entity ID')).toHaveValue('https://idp.test/saml');
    await button(otherPage, 'Save and test').click();
    await atSamlProvider(otherPage, 'ada');
    await turnOn(otherPage, 'Single sign-on');

    await continueWith(page, desk.url, 'single sign-on');
    await atSamlProvider(page, 'sam');
    await expect(shown(page, 'Assigned to me')).toBeVisible();
  } finally {
    await idp.stop();
  }
});
