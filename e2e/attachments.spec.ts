import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { attachmentEndpoints } from '@desk/core/api/attachments';
import { megabyte } from '@desk/core/model/attachment';
import { startSmtpSink, type SmtpSink } from '../apps/server/src/testing/smtp-sink';
import { addTicket, button, expect, expectAccessible, field, shown, signIn, test as base } from './fixtures';
import { attach, pdf, picture, receive, widthOf } from './mail-samples';

const test = base.extend<{ sink: SmtpSink }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async sink({}, use) {
    const sink = await startSmtpSink();
    await use(sink);
    await sink.close();
  },
  settings: ({ sink }, use) => use(sink.environment),
});

const composer = (page: Page) => page.getByRole('form', { name: 'Composer' });

test('a PDF is listed and opens, and logos show in place only @desktop', async ({ page, desk, ada }) => {
  const logo = await picture(page, 120, 40);
  const id = await receive(desk, {
    html: '<p>Invoice attached</p><img src="cid:one" alt="Logo"><img src="cid:two" alt="Badge">',
    attachments: [
      { filename: 'logo.png', cid: 'one', content: logo },
      { filename: 'badge.png', cid: 'two', content: logo },
      { filename: 'Invoice 17.pdf', content: pdf },
      { filename: 'page.html', content: '<script>alert(1)</script>' },
    ],
  });
  await signIn(page, `${desk.url}/tickets/${id}`, ada);
  const message = page.getByRole('article');

  for (const alt of ['Logo', 'Badge']) await expect.poll(() => widthOf(message.getByAltText(alt))).toBe(120);
  await expect(message.getByRole('listitem')).toHaveText([/Invoice 17\.pdf/, /page\.html/]);
  await expectAccessible(page);
  for (const [name, content] of [
    ['Invoice 17.pdf', pdf],
    ['page.html', '<script>alert(1)</script>'],
  ] as const) {
    const saving = page.waitForEvent('download');
    await button(message, new RegExp(`^Open ${name}`)).click();
    const saved = await saving;
    expect([saved.suggestedFilename(), readFileSync(await saved.path(), 'utf8')]).toEqual([name, content]);
  }
});

test('a reply too large to email is stopped before it is sent, and a refused one says so', async ({
  page,
  desk,
  ada,
  sink,
}) => {
  await ada.call(attachmentEndpoints.saveAttachmentSettings, { body: { largestMailMb: 10 } });
  await signIn(page, `${desk.url}/tickets/${(await addTicket(ada)).id}`, ada);
  await button(page, 'Reply').click();
  await field(page, 'Reply').fill('The recording');
  await attach(page, { 'call.wav': Buffer.alloc(9 * megabyte) });

  await expect(
    shown(page, 'Too large to email: a reply can carry 7.2 MB of files, and this one has 9 MB'),
  ).toBeInViewport();
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(field(page, 'Reply')).toHaveText('The recording');

  sink.behaviour.onMail = () => '552 Message size exceeds fixed limit';
  await button(page, 'Remove call.wav').click();
  await attach(page, { 'small.txt': Buffer.from('small') });
  await button(page, 'Send').click();
  await expect(page.getByRole('article')).toContainText(/Not delivered.*exceeds fixed limit/, {
    timeout: 40_000,
  });
});

test('a file waits with an offline reply across a reload, and arrives once', async ({
  page,
  desk,
  ada,
  sink,
}) => {
  const photo = await picture(page, 400, 300);
  await signIn(page, `${desk.url}/tickets/${(await addTicket(ada)).id}`, ada);
  await button(page, 'Reply').click();
  await field(page, 'Reply').fill('Like this');
  await page.route('**/{api,health}{,/**}', (route) => route.abort());
  await attach(page, { 'photo.png': photo });
  await button(page, 'Send').click();
  await expect(page.getByRole('article')).toContainText(/Queued/);

  await page.reload();
  await expect.poll(() => widthOf(page.getByRole('article').locator('img'))).toBe(400);
  await page.unrouteAll();

  const { parsed } = await sink.waitFor(() => true, 60_000);
  expect(
    parsed.attachments.map(({ filename, content }) => [filename, Buffer.from(content as ArrayBuffer)]),
  ).toEqual([['photo.png', photo]]);
  await expect(page.getByRole('article').getByRole('listitem')).toHaveCount(1);
  expect(sink.mails).toHaveLength(1);
});

test('an upload shows its progress', async ({ page, desk, ada }) => {
  await signIn(page, `${desk.url}/tickets/${(await addTicket(ada)).id}`, ada);
  await button(page, 'Reply').click();
  await attach(page, { 'logs.zip': Buffer.alloc(3 * megabyte) });
  const network = await page.context().newCDPSession(page);
  await network.send('Network.enable');
  await network.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: megabyte / 2,
  });
  await button(page, 'Send').click();

  await expect(page.getByRole('progressbar', { name: 'logs.zip' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]\d$/,
  );
  await expect(page.getByRole('progressbar', { name: 'logs.zip' })).toBeHidden();
  await expect(page.getByRole('article')).toContainText('ZIP · 3 MB');
});

test('files can be dropped and pasted, and copied text stays text @desktop-only', async ({
  page,
  desk,
  ada,
}) => {
  await signIn(page, `${desk.url}/tickets/${(await addTicket(ada)).id}`, ada);
  await button(page, 'Reply').click();
  const hand = (type: string, name: string, texts: Record<string, string> = {}) =>
    field(page, 'Reply').evaluate(
      (editor, { type, name, texts }) => {
        const data = new DataTransfer();
        data.items.add(new File(['content'], name));
        for (const [format, text] of Object.entries(texts)) data.setData(format, text);
        const init = { bubbles: true, cancelable: true };
        editor.dispatchEvent(
          type === 'paste'
            ? new ClipboardEvent(type, { ...init, clipboardData: data })
            : new DragEvent(type, { ...init, dataTransfer: data }),
        );
      },
      { type, name, texts },
    );

  await hand('dragover', 'dropped.txt');
  await expect(shown(page, 'Drop to attach')).toBeVisible();
  await hand('drop', 'dropped.txt');
  await expect(composer(page).getByRole('listitem')).toHaveCount(1);
  await hand('paste', 'cells.png', { 'text/html': '<p>From a sheet</p>', 'text/plain': 'From a sheet' });
  await hand('paste', 'pasted.txt');

  await expect(composer(page).getByRole('listitem')).toHaveText([/dropped\.txt/, /pasted\.txt/]);
  await expect(field(page, 'Reply')).toHaveText('From a sheet');
  await expect(shown(page, 'Drop to attach')).toBeHidden();
});

test('a new ticket takes a picture, which opens large', async ({ page, desk, ada }) => {
  const screenshot = await picture(page, 1200, 800);
  const { contactId } = await addTicket(ada);
  await signIn(page, `${desk.url}/tickets/new?contactId=${contactId}`, ada);
  await field(page, 'Subject').fill('Error on the till');
  await attach(page, { 'till.png': screenshot });
  await button(page, 'Save').click();
  await button(page.getByRole('article'), /^Open till\.png/).click();

  await expect.poll(() => widthOf(page.getByRole('dialog').locator('img'))).toBe(1200);
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
});
