import { Readable } from 'node:stream';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { allRows, rowsNotIn } from '../../testing/access/records';
import { importContent, mboxOf, storyOf, ticketsByNumber } from '../../testing/imports';
import { mailDesk } from '../../testing/mail-desk';
import { multipartMail, rawMail, reportOn } from '../../testing/raw-mail';
import { reply, teamDesk, timelineOf } from '../../testing/team';
import { mailsIn } from './reading/mbox-mails';

const on = (day, more = {}) => ({
  Date: `${day} Mar 2024 10:00:00 +0100`,
  'Message-ID': `<${day}@mail.test>`,
  'Delivered-To': 'help@old.test',
  To: 'help@old.test',
  ...more,
});
const ours = { From: 'Helpdesk <help@old.test>', 'Delivered-To': undefined };
const mails = [
  rawMail(
    on(5, { ...ours, To: 'casey@customer.test', 'In-Reply-To': '<1@mail.test>' }),
    'A part is on its way',
  ),
  multipartMail(on(1), 'mixed', [
    'Content-Type: text/plain\n\nFrom noon on it jams',
    'Content-Disposition: attachment; filename=log.txt\n\njam',
  ]),
  rawMail(
    on(2, { ...ours, To: 'parts@supplier.test', References: '<1@mail.test>' }),
    'What does it cost us?',
  ),
  rawMail(
    on(3, { From: 'Parts <parts@supplier.test>', References: '<1@mail.test> <2@mail.test>' }),
    'Two euros',
  ),
  rawMail(
    { From: 'Dana <dana@customer.test>', Subject: 'Invoice', 'Message-ID': '<new@mail.test>' },
    'Send it again',
  ),
  rawMail(on(6, { 'Auto-Submitted': 'auto-replied' }), 'Away'),
  rawMail(on(7, { 'X-Gmail-Labels': 'Unread,Spam' }), 'Pills'),
  reportOn('Subject: Hello\n\nHello', 'gone@customer.test', 'failed'),
];
const box = { 'all.mbox': mboxOf([...mails, mails[0]]) };

it('makes a ticket of each thread, with notes for what the customer never got', async () => {
  const test = await mailDesk();
  const before = await allRows(test.desk);
  const rehearsed = await importContent(test, box, { dryRun: true });
  expect(rowsNotIn(before, await allRows(test.desk))).toEqual([]);
  const report = await importContent(test, box);
  expect(report).toEqual(rehearsed);
  expect(report.counts).toMatchObject({
    tickets: { added: 2 },
    messages: { added: 5, skipped: 3, duplicate: 1 },
  });
  expect(
    rowsNotIn(before, await allRows(test.desk)).filter(({ table }) =>
      /jobs|alerts|sla_|outgoing/.test(table),
    ),
  ).toEqual([]);

  const [old, recent] = await ticketsByNumber(test);
  expect(old).toMatchObject({
    status: 'resolved',
    createdAt: '2024-03-01T09:00:00.000Z',
    resolvedAt: '2024-03-05T09:00:00.000Z',
  });
  expect(recent).toMatchObject({ status: 'new', waitingSince: '2027-01-06T09:00:00.000Z', dueAt: null });
  expect(await storyOf(test, old)).toEqual([
    'customer_message by Casey Customer: From noon on it jams',
    'internal_note by Helpdesk: What does it cost us?',
    'internal_note by Parts: Two euros',
    'agent_reply by Helpdesk: A part is on its way',
  ]);
  expect((await timelineOf(test.agent, old))[0].attachments).toMatchObject([{ name: 'log.txt' }]);

  const full = await allRows(test.desk);
  expect((await importContent(test, box)).counts.messages).toMatchObject({ added: 0, skipped: 3 });
  expect(rowsNotIn(full, await allRows(test.desk))).toEqual([]);
});

it("finds the mailbox's own address where no header names it, and says so", async () => {
  const test = await mailDesk();
  const bare = mails.slice(0, 4).map((mail) => Buffer.from(String(mail).replace(/Delivered-To: .*\r\n/, '')));
  const { notices } = await importContent(test, { 'all.mbox': mboxOf(bare) });
  expect(notices).toMatchObject([{ reason: expect.stringMatching(/^help@old.test is taken for/) }]);
  const [ticket] = await ticketsByNumber(test);
  expect((await timelineOf(test.agent, ticket)).map(({ kind }) => kind)).toEqual([
    'customer_message',
    'internal_note',
    'internal_note',
    'agent_reply',
  ]);

  const [a, b] = ['a@one.test', 'b@two.test'];
  const toAndFro = mboxOf([rawMail({ From: a, To: b }), rawMail({ From: b, To: a })]);
  expect((await importContent(test, { 'two.mbox': toAndFro })).notices).toMatchObject([
    { reason: expect.stringContaining('Nothing tells which address') },
  ]);
});

it('threads answers in both directions, and knows an imported mail when the mailbox brings it again', async () => {
  const test = await mailDesk();
  await importContent(test, box);
  const [old, recent] = await ticketsByNumber(test);
  expect((await test.receive(mails[4])).outcome).toBe('duplicate');
  expect(await test.ticketFrom(rawMail({ 'In-Reply-To': '<5@mail.test>' }, 'Again'))).toMatchObject({
    id: old.id,
    status: 'open',
  });
  await reply(test.agent, recent, 'Here it is');
  await test.deliver();
  expect(test.sink.mails.map(({ parsed }) => parsed.inReplyTo)).toEqual(['<new@mail.test>']);
});

it('adds an old mail to a ticket of the desk without changing it', async () => {
  const test = await mailDesk();
  const live = await test.ticketFrom(rawMail({ 'In-Reply-To': '<1@mail.test>' }, 'Any news?'));
  await importContent(test, { 'one.eml': mails[1] });
  expect(await ticketsByNumber(test)).toMatchObject([
    { id: live.id, status: 'new', updatedAt: live.updatedAt },
  ]);
  expect(await storyOf(test, live)).toHaveLength(2);
});

it('splits a mailbox alike wherever its chunks end', async () => {
  const bytes = Buffer.concat([box['all.mbox'], Buffer.from('From here on,\nnothing: at all\n')]);
  const split = async (size) => {
    const chunks = Array.from({ length: Math.ceil(bytes.length / size) }, (_, at) =>
      bytes.subarray(at * size, (at + 1) * size),
    );
    return Readable.from(mailsIn(Readable.from(chunks))).toArray();
  };
  const whole = await split(bytes.length);
  expect(whole).toHaveLength(9);
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 3000 }),
      async (size) => void expect(await split(size)).toEqual(whole),
    ),
    { seed: 8, numRuns: 40 },
  );
});

it('reports on any damaged file, and never throws', async () => {
  const test = await teamDesk();
  const samples = [
    mboxOf(mails.slice(0, 2)),
    'Name;Email\n"A ""B""";a@b.test\n',
    'BEGIN:VCARD\nFN;QUOTED-PRINTABLE:=C3=\n=91\nEMAIL:c@d.test\nEND:VCARD',
    '{"users":[{"id":1,"email":"e@f.test"}]}',
  ];
  const damaged = fc
    .tuple(fc.constantFrom(...samples), fc.nat(), fc.nat(20), fc.uint8Array({ maxLength: 8 }))
    .map(([sample, at, cut, noise]) => {
      const bytes = Buffer.from(sample);
      return Buffer.concat([
        bytes.subarray(0, at % bytes.length),
        noise,
        bytes.subarray((at % bytes.length) + cut),
      ]);
    });
  const files = Object.fromEntries(fc.sample(damaged, { seed: 8, numRuns: 120 }).entries());
  const { files: results } = await importContent(test, files, { encoding: 'windows-1252' });
  const problems = results.flatMap(({ problem }) => problem ?? []);
  expect(problems.filter((problem) => !/^(No column|The JSON|This is|Row \d)/.test(problem))).toEqual([]);
  expect(problems.length).toBeLessThan(80);
});
