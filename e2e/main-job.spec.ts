import { join } from 'node:path';
import { globSync } from 'tinyglobby';
import { startSmtpSink, type SmtpSink } from '../apps/server/src/testing/smtp-sink';
import { DeskProcess, workspace } from '../tests/support/desk-process';
import { button, expect, field, goTo, shown, signIn, test as base } from './fixtures';

const test = base.extend<{ sink: SmtpSink }>({
  async sink({ browserName: _ }, use) {
    const sink = await startSmtpSink();
    await use(sink);
    await sink.close();
  },
  async desk({ sink }, use) {
    const desk = await new DeskProcess(sink.environment).start();
    await use(desk);
    await desk.remove();
  },
});

test('a real mail is found, answered and resolved, and an answer to that reopens it', async ({
  page,
  desk,
  ada,
  sink,
}) => {
  expect(process.env.TEST_CORPUS, 'TEST_CORPUS must name the folder of test data').toBeTruthy();
  const mails = globSync('**/*.eml', { cwd: join(process.env.TEST_CORPUS!, 'mail'), absolute: true });
  const received = await desk.command(['mail', 'receive', workspace, ...mails, '--json']);
  expect([received.status, received.stdout.trim().split('\n').length]).toEqual([0, mails.length]);

  await signIn(page, desk.url, ada);
  await goTo(page, 'Tickets');
  await page.getByRole('searchbox').fill('cesky test');
  await expect(button(page, /#\d/)).toHaveCount(1);
  await button(page, /^Český test/).click();
  await button(page, 'Assign to me').click();
  await expect(button(page, 'Status: Open')).toBeVisible();

  await button(page, 'Note').click();
  await page.getByRole('textbox', { name: 'Internal note' }).fill('CANARY-71 stays inside');
  await button(page, 'Add note').click();
  await button(page, 'Reply').click();
  await page.getByRole('textbox', { name: 'Reply' }).fill('Děkujeme, all letters arrived.');
  await button(page, 'Send').click();
  await expect(page.getByRole('article', { name: 'Reply by Ada' })).toBeVisible();
  await button(page, 'Resolve').click();
  await field(page, 'Resolution note').fill('CANARY-72 stays inside too');
  await button(page, 'Save').click();
  await expect(button(page, 'Status: Resolved')).toBeVisible();

  await expect.poll(() => sink.mails.length, { timeout: 30_000 }).toBe(1);
  const [{ parsed: sent, to }] = sink.mails;
  expect([sent.text, sent.html]).toEqual([
    expect.stringContaining('Děkujeme'),
    expect.stringContaining('Děkujeme'),
  ]);
  expect(JSON.stringify(sent)).not.toContain('CANARY');

  const answer = [
    `From: ${to[0]}`,
    `In-Reply-To: ${sent.messageId}`,
    'Subject: Re: your answer',
    '',
    'One more thing.',
  ];
  const answered = await desk.command(['mail', 'receive', workspace, '--json'], answer.join('\r\n'));
  expect(JSON.parse(answered.stdout)).toMatchObject({
    outcome: 'appended',
    ticketId: page.url().split('/').at(-1),
  });
  await expect(shown(page, 'One more thing.')).toBeVisible();
  await expect(button(page, 'Status: Open')).toBeVisible();
  expect(sink.mails).toHaveLength(1);
});
