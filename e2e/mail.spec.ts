import { mailEndpoints } from '@desk/core/api/mail';
import { answerTo, rawMail, reportOn } from '../apps/server/src/testing/raw-mail';
import { startSmtpSink, type SmtpSink } from '../apps/server/src/testing/smtp-sink';
import type { DeskProcess } from '../tests/support/desk-process';
import { Dovecot, mailUser } from '../tests/support/dovecot';
import { button, expect, expectAccessible, field, test as base, shown, signIn } from './fixtures';

const test = base.extend<{ sink: SmtpSink; dovecot: Dovecot }>({
  // eslint-disable-next-line no-empty-pattern
  async sink({}, use) {
    const sink = await startSmtpSink();
    await use(sink);
    await sink.close();
  },
  // eslint-disable-next-line no-empty-pattern
  async dovecot({}, use) {
    const dovecot = new Dovecot();
    await use(await dovecot.start());
    await dovecot.remove();
  },
  settings: ({ sink }, use) => use({ ...sink.environment, DESK_ALLOW_PRIVATE_HOSTS: '127.0.0.1' }),
});

async function receive(desk: DeskProcess, mail: Buffer): Promise<string> {
  return JSON.parse((await desk.command(['mail', 'receive', 'acme', '--json'], mail)).stdout).ticketId;
}

test('a signed reply goes to those whom the composer names, and a bounce shows under it @desktop', async ({
  page,
  desk,
  ada,
  sink,
}) => {
  test.slow();
  const id = await receive(desk, rawMail({ Cc: 'kim@customer.test' }));
  await signIn(page, `${desk.url}/settings/signature`, ada);
  await field(page, 'Your signature').fill('Ada\nAcme support');
  await button(page, 'Save signature').click();
  await expect(shown(page, 'Signature saved')).toBeVisible();

  await page.goto(`${desk.url}/tickets/${id}`);
  await button(page, 'Original').click();
  await expect(shown(page.getByRole('dialog'), 'The printer is jammed.')).toBeVisible();
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await button(page, 'Download').click();
  expect((await download).suggestedFilename()).toBe('original.eml');
  await button(page, 'Close').click();

  await button(page, 'Reply').click();
  await button(page, 'Edit CC').click();
  await field(page, 'Address to copy').fill('support@acme.test');
  await button(page, 'Add to CC').click();
  await expect(shown(page, "is the desk's own address")).toBeVisible();
  await field(page, 'Address to copy').fill('lee@customer.test');
  await button(page, 'Add to CC').click();
  await expect(button(page, 'Remove lee@customer.test')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Remove kim@customer.test').click();
  await expect(button(page, 'Remove kim@customer.test')).toBeHidden();
  await button(page, 'Close').click();
  const composer = page.getByRole('form', { name: 'Composer' });
  await expect(composer).toContainText('To casey@customer.testCC lee@customer.test');
  await composer.getByRole('textbox').fill('Open the lid');
  await expectAccessible(page);
  await button(page, 'Send').click();

  const sent = await sink.waitFor(() => true);
  expect(sent.to).toEqual(['casey@customer.test', 'lee@customer.test']);
  expect(sent.parsed.text).toContain('Open the lid\n\n-- \nAda\nAcme support');
  await expect(shown(page, 'Handed to the mail server')).toBeVisible();

  await receive(desk, reportOn(sent.raw.toString(), 'lee@customer.test', 'failed'));
  await receive(desk, answerTo(sent, 'I have it too', { From: 'Eve <eve@elsewhere.test>' }));
  await page.reload();
  await expect(shown(page, 'Not delivered: it bounced')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Send again').click();
  expect((await sink.waitFor((mail) => mail !== sent)).to).toEqual(['lee@customer.test']);
  await button(page, 'Add to CC').click();
  await expect(shown(page, 'who now gets replies')).toBeVisible();
});

test('an administrator connects and tests a mailbox, and sees when it stops @desktop', async ({
  page,
  desk,
  ada,
  sink,
  dovecot,
}) => {
  test.slow();
  sink.behaviour.onMail = ({ raw }) => dovecot.deliver([raw]);
  await signIn(page, `${desk.url}/admin/mailbox`, ada);
  await expectAccessible(page);
  await field(page, 'Support address').fill(mailUser);
  for (const [protocol, port] of [
    ['IMAP', dovecot.port],
    ['SMTP', sink.port],
  ]) {
    await field(page, `${protocol} server`).fill('127.0.0.1');
    await field(page, `${protocol} port`).fill(String(port));
    await field(page, `${protocol} encryption`).getByText('STARTTLS').click();
    await field(page, `${protocol} user name`).fill(mailUser);
    await field(page, `${protocol} password`).fill('wrong');
  }
  await button(page, 'Connect').click();
  await expect(shown(page, /^The mail server refused the sign-in/)).toBeVisible();
  await expectAccessible(page);
  await field(page, 'IMAP password').fill(dovecot.password);
  await button(page, 'Connect').click();
  await expect(shown(page, /^Mail comes in/)).toBeVisible();
  await button(page, 'Test').click();
  await expect(shown(page, 'It came back in INBOX')).toBeVisible();

  await dovecot.stop();
  dovecot.setPassword('changed');
  await dovecot.start();
  await expect(page.getByRole('alert').filter({ hasText: 'Last good fetch' })).toBeVisible({
    timeout: 30_000,
  });
  await expectAccessible(page);
});

test('a mailbox sign-in leaves for the provider, and a refusal is shown on return', async ({
  page,
  desk,
  ada,
}) => {
  await page.route('https://accounts.google.com/**', (route) => {
    const { searchParams } = new URL(route.request().url());
    const location = `${searchParams.get('redirect_uri')}?error=access_denied&state=${searchParams.get('state')}`;
    return route.fulfill({ status: 302, headers: { location } });
  });
  await signIn(page, `${desk.url}/admin/mailbox`, ada);
  await shown(page, 'Google').click();
  await field(page, 'Support address').fill(mailUser);
  await field(page, 'Client ID').fill('desk');
  await field(page, 'Client secret').fill('secret');
  await page.getByRole('radio', { name: 'Password' }).click();
  await expect(field(page, 'Client ID')).toBeHidden();
  await page.getByRole('radio', { name: 'Google' }).click();
  await expect(field(page, 'Client ID')).toHaveValue('desk');
  await expectAccessible(page);
  await button(page, 'Continue with Google').click();
  await expect(shown(page, 'The provider gave no access (access_denied)')).toBeVisible();
  await expect(page).toHaveURL(`${desk.url}/admin/mailbox`);
});

test("a blocked sender's mail is listed and recovered, and the acknowledgement can be turned on @desktop", async ({
  page,
  desk,
  ada,
  sink,
}) => {
  await signIn(page, `${desk.url}/admin/acknowledgement`, ada);
  await page.getByRole('switch', { name: 'Acknowledge new requests' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, 'Acknowledgement saved')).toBeVisible();
  await page.goto(`${desk.url}/admin/blocked-senders`);
  await field(page, 'Address or domain').fill('spam.test');
  await button(page, 'Block').click();
  await expect(button(page, 'Unblock spam.test')).toBeVisible();
  await expectAccessible(page);
  await receive(desk, rawMail({ From: 'kim@spam.test', Subject: 'Not spam after all' }));
  await receive(desk, rawMail());
  expect((await sink.waitFor(() => true)).to).toEqual(['casey@customer.test']);

  await page.goto(`${desk.url}/admin/received-mail`);
  await expect(shown(page, 'Started a ticket')).toBeVisible();
  await expectAccessible(page);
  await shown(page, 'Set aside').click();
  await button(page, /^Not spam after all/).click();
  await expect(shown(page.getByRole('dialog'), 'The printer is jammed.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Recover').click();
  await expect(shown(page, 'Nothing is set aside')).toBeVisible();
  const { items } = await ada.call(mailEndpoints.listReceivedMails, { query: {} });
  expect(items.map(({ outcome }) => outcome)).toEqual(['created', 'created']);
});
