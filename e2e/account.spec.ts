import { invitationEndpoints } from '@desk/core/api/account';
import { mfaEndpoints } from '@desk/core/api/mfa';
import { startSmtpSink, type SmtpSink } from '../apps/server/src/testing/smtp-sink';
import { enrol } from '../tests/support/authenticator';
import { password } from '../tests/support/desk-process';
import { button, expect, expectAccessible, field, shown, signIn, test } from './fixtures';

const fresh = 'violet anchor mumbles twice';
const linkIn = (text = ''): string => /http\S+token=\w+/.exec(text)?.[0] ?? '';

test('an invitation is copied, accepted once, and leads straight in @desktop', async ({
  page,
  otherPage,
  desk,
  ada,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, `${desk.url}/admin/members`, ada);
  await button(page, 'Invite').click();
  await field(page, 'Email').fill('nia@acme.test');
  await button(page, 'Create invitation').click();
  await expect(shown(page, 'No outgoing mail is set up')).toBeVisible();
  await button(page, 'Copy link').click();
  await expect(shown(page, 'Copied')).toBeVisible();
  const link = await page.evaluate<string>('navigator.clipboard.readText()');
  await button(page, 'Close').click();
  await expect(shown(page, 'nia@acme.test')).toBeVisible();
  await expectAccessible(page);
  await page.goto(link);
  await expect(shown(page, 'You are signed in')).toBeVisible();

  await otherPage.goto(link);
  await field(otherPage, 'Your name').fill('Nia');
  await field(otherPage, 'Password').fill('passwordpassword');
  await button(otherPage, 'Join').click();
  await expect(shown(otherPage, /guess/)).toBeVisible();
  await expectAccessible(otherPage);
  await field(otherPage, 'Password').fill(fresh);
  await button(otherPage, 'Join').click();
  await expect(shown(otherPage, 'Assigned to me')).toBeVisible();
  await otherPage.goto(link);
  await expect(shown(otherPage, 'This invitation has expired or was already used')).toBeVisible();
});

test('an invitation does not skip a required second step', async ({ page, ada }) => {
  const { link } = await ada.call(invitationEndpoints.invite, {
    body: { email: 'nia@acme.test', role: 'agent' },
  });
  await enrol(ada);
  await ada.call(mfaEndpoints.saveMfaPolicy, { body: { mfaRequired: true } });
  await page.goto(link);
  await field(page, 'Your name').fill('Nia');
  await field(page, 'Password').fill(fresh);
  await button(page, 'Join').click();
  await expect(shown(page, 'Set up your second step')).toBeVisible();
});

const mailing = test.extend<{ sink: SmtpSink }>({
  async sink({ browserName: _ }, use) {
    const sink = await startSmtpSink();
    await use(sink);
    await sink.close();
  },
  settings: ({ sink }, use) => use(sink.environment),
});

mailing('a forgotten password is reset by mail', async ({ page, desk, ada, sink }) => {
  await page.goto(desk.url);
  await button(page, 'Forgot password?').click();
  await expect(button(page, 'Send link')).toBeVisible();
  await field(page, 'Workspace').fill('acme');
  await field(page, 'Email').fill(ada.email);
  await button(page, 'Send link').click();
  await expect(shown(page, 'Check your mail')).toBeVisible();

  await page.goto(linkIn((await sink.waitFor(() => true)).parsed.text));
  await field(page, 'New password').fill(fresh);
  await button(page, 'Save password').click();
  await expect(shown(page, 'Assigned to me')).toBeVisible();
});

test('the operator rescues an administrator while the server runs', async ({ page, desk, ada }) => {
  const sam = await desk.addMember('Sam', 'agent');
  expect(await desk.command(['member', 'rescue', 'acme', sam.email])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('--promote'),
  });
  await page.goto(linkIn((await desk.command(['member', 'rescue', 'acme', ada.email])).stdout));
  await field(page, 'New password').fill(fresh);
  await button(page, 'Save password').click();
  await expect(shown(page, 'Assigned to me')).toBeVisible();
});

test('a member changes their name and password', async ({ page, desk, ada }) => {
  await signIn(page, `${desk.url}/settings`, ada);
  await button(page, 'Change name').click();
  await field(page, 'Your name').fill('Ada King');
  await button(page, 'Save').click();
  await expect(shown(page, 'Ada King')).toBeVisible();

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('not the one');
  await field(page, 'New password').fill(fresh);
  await button(page, 'Change password').click();
  await expect(shown(page, 'Current password is wrong')).toBeVisible();
  await field(page, 'Current password').fill(password);
  await button(page, 'Change password').click();
  await expect(shown(page, 'Password changed')).toBeVisible();
  await expect(desk.signIn(ada.email)).rejects.toThrow('Wrong email or password');
  await page.reload();
  await expect(shown(page, 'Ada King')).toBeVisible();
});
