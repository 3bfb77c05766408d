import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { mailLimits } from '@desk/core/model/mail';
import { mboxOf } from '../../apps/server/src/testing/imports';
import { rawMail } from '../../apps/server/src/testing/raw-mail';
import { DeskProcess } from '../support/desk-process';

it('`mail receive` reports each mail, goes on after a bad one, and fails only for what it did not keep', async () => {
  const desk = await new DeskProcess().start();
  onTestFinished(() => desk.remove());
  await desk.setUp();
  const first = rawMail({ 'Message-ID': '<first@customer.test>' });
  const mails = [
    first,
    Buffer.from('\0\0\0'),
    rawMail({ 'In-Reply-To': '<first@customer.test>' }, 'long '.repeat(20_000)),
    first,
  ];
  const files = mails.map((mail, index) => {
    const file = join(desk.settings.DESK_DATA, `${index}.eml`);
    writeFileSync(file, mail);
    return file;
  });
  const receive = (args: string[], input?: Buffer) => desk.command(['mail', 'receive', ...args], input);

  const { status, stdout } = await receive(['acme', ...files, '--json']);
  const lines = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const { ticketId } = lines[0];
  expect(status).toBe(0);
  expect(lines).toEqual([
    { file: files[0], outcome: 'created', ticketId: expect.any(String) },
    { file: files[1], outcome: 'rejected', ticketId: null, reason: expect.stringContaining('no sender') },
    { file: files[2], outcome: 'appended', ticketId },
    { file: files[3], outcome: 'duplicate', ticketId },
  ]);

  expect(await receive(['acme'], rawMail())).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('-: created'),
  });
  expect(await receive(['acme', 'missing.eml', files[0]!])).toEqual({
    status: 1,
    stdout: expect.stringContaining('duplicate'),
    stderr: expect.stringMatching(/^error: missing.eml: .*no such file.*\n$/),
  });
  expect(await receive(['acme'], Buffer.concat([rawMail(), Buffer.alloc(mailLimits.bytes)]))).toMatchObject({
    status: 1,
    stderr: 'error: -: The mail is larger than 50 MB\n',
  });
  expect((await receive(['nowhere'], rawMail())).stderr).toBe('error: Workspace not found: nowhere\n');

  const mailbox = join(desk.settings.DESK_DATA, 'old.mbox');
  writeFileSync(mailbox, mboxOf([rawMail(), rawMail()]));
  expect(await receive(['acme', mailbox])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('several mails'),
  });
  expect((await receive(['acme', desk.settings.DESK_DATA])).stderr).toContain('It is a folder');
});

it('makes no new desk in a mistyped data folder', async () => {
  const desk = new DeskProcess();
  onTestFinished(() => desk.remove());
  expect((await desk.command(['mail', 'receive', 'acme'], rawMail())).stderr).toContain('Check DESK_DATA');
  expect(readdirSync(desk.settings.DESK_DATA)).toEqual([]);
});
