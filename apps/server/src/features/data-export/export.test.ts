import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join as joinPath } from 'node:path';
import { describe, expect, it } from 'vitest';
import { articleEndpoints } from '@desk/core/api/articles';
import { contactEndpoints } from '@desk/core/api/contacts';
import { exportEndpoints } from '@desk/core/api/exports';
import { macroEndpoints } from '@desk/core/api/macros';
import { mailEndpoints } from '@desk/core/api/mail';
import { queueEndpoints } from '@desk/core/api/queues';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { outgoingMailEndpoints } from '@desk/core/api/outgoing-mail';
import { triageEndpoints } from '@desk/core/api/triage';
import { day, minute } from '@desk/core/model/time';
import { defaultSlaPolicy } from '@desk/core/model/sla';
import { insertMissing } from '../../db/insert-rows';
import { twiceWrittenArticle, workedTicket } from '../../testing/busy-desk';
import { download, filesOnDisk } from '../../testing/files';
import { importPaths } from '../../testing/imports';
import { mailDesk } from '../../testing/mail-desk';
import { mailWithFiles } from '../../testing/mail-with-files';
import { answerTo, rawMail } from '../../testing/raw-mail';
import { repack, unpack } from '../../testing/repack';
import { scratchFolder } from '../../testing/scratch-folder';
import { addContact, addTicket, edit, join, reload, reply, timelineOf } from '../../testing/team';
import { loadMember, removeMember, saveMember } from '../members';
import { countTickets } from '../tickets';
import { sources } from './tables';

async function exported(test, query = '', admin = test.admin) {
  const headers = { authorization: `Bearer ${await admin.token()}` };
  const response = await test.http.inject({ url: `/api/export${query}`, headers });
  expect(response.statusCode).toBe(200);
  const path = joinPath(scratchFolder(), 'export');
  writeFileSync(path, response.rawPayload);
  return path;
}

async function imported(test, path, options = {}) {
  const { files, counts, notices } = await importPaths(test, [path], options);
  return {
    problem: files[0].problem,
    counts,
    notices: notices.map(({ record, reason }) => `${record}: ${reason}`),
  };
}

const linesOf = (content) =>
  String(content)
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
const listed = async (agent, query = {}) => (await agent.call(ticketEndpoints.listTickets, { query })).items;

/** Something of every kind that an export holds. */
async function fullDesk() {
  const test = await mailDesk();
  const { admin, agent } = test;
  const put = (table, row) => test.write((write) => insertMissing(write, table, [row]));
  const inAcme = { workspaceId: 'acme' };
  const rule = {
    id: crypto.randomUUID(),
    name: 'Never',
    enabled: false,
    match: 'all',
    conditions: [],
    priority: null,
    tags: [],
    assign: 'chosen',
    assigneeUids: [agent.uid],
  };
  const settings = {
    sla: { ...defaultSlaPolicy, enabled: true },
    'routing-rules': { rules: [rule], version: 2 },
  };
  for (const [name, value] of Object.entries(settings))
    await put('settings', { ...inAcme, name, value: JSON.stringify(value) });

  const { ticket, noteFile } = await workedTicket(test, 'kumquat', { Cc: 'colleague@customer.test' });
  const byPhone = await addTicket(agent, { subject: 'Called about a line', description: 'Für\u2028中文' });
  await reply(agent, byPhone, 'Try now');
  await test.deliver();
  await edit(agent, byPhone, { status: 'resolved', resolutionNote: 'Done' });
  const double = await addTicket(agent, { contactId: ticket.contactId, subject: 'Again, the persimmon' });
  await agent.call(triageEndpoints.mergeTicket, {
    params: { id: double.id },
    body: { intoTicketId: ticket.id },
  });
  await edit(agent, await addTicket(agent, { subject: 'Junk' }), { folder: 'spam' });
  test.advance(minute);
  const former = await join(test, 'Fay', 'agent');
  await reply(former, ticket, 'From someone who left', { kind: 'internal_note' });
  await test.write((write) => removeMember(write, former));

  await twiceWrittenArticle(test);
  await admin.call(mailEndpoints.blockSender, { body: { sender: 'pest@junk.test' } });
  await test.receive(rawMail({ From: 'pest@junk.test' }));
  await agent.call(queueEndpoints.createView, { body: { name: 'Mine', filter: { assignee: agent.uid } } });
  await agent.call(macroEndpoints.createMacro, {
    body: { name: 'Take', bodyHtml: '<p>Hi</p>', changes: { assigneeUid: agent.uid } },
  });
  await put('ratings', {
    ticketId: byPhone.id,
    score: 'good',
    comment: 'Quick',
    assigneeUid: agent.uid,
    updatedAt: test.desk.now(),
  });
  await put('imported_names', {
    ...inAcme,
    sourceId: 'user 7',
    name: 'Casey',
    email: null,
    phone: null,
    contactId: ticket.contactId,
  });
  await put('imported_tickets', {
    ...inAcme,
    ticketId: byPhone.id,
    sourceId: '7',
    sourceCreatedAt: 'a',
    sourceUpdatedAt: 'b',
  });
  return Object.assign(test, { ticket, noteFile, byPhone, double });
}

/** Each id is replaced by the order in which it first appears, so that two copies of a workspace are equal. */
async function contentOf(path) {
  const {
    'export.json': manifest,
    'audit.jsonl': audit,
    'members.jsonl': members,
    ...entries
  } = await unpack(path);
  const people = linesOf(members).sort((a, b) => a.displayName.localeCompare(b.displayName));
  const ids = people.map(({ uid }) => uid);
  const tickets = linesOf(entries['tickets.jsonl']).sort((a, b) => a.number - b.number);
  // Each desk adds the Message-IDs that it signs.
  for (const ticket of tickets)
    ticket.threads = ticket.threads.filter(({ messageId }) => !/^t\d+-/.test(messageId));
  const all = { members: people, tickets };
  for (const name of Object.keys(entries)
    .sort()
    .filter((name) => name !== 'tickets.jsonl'))
    all[name] = name.endsWith('.jsonl') ? linesOf(entries[name]) : entries[name].length;
  const numbered = JSON.stringify(all).replace(/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g, (id) => {
    if (!ids.includes(id)) ids.push(id);
    return `id-${ids.indexOf(id)}`;
  });
  return JSON.parse(numbered);
}

describe("a workspace's export", () => {
  it('comes back whole on a fresh server, sends nothing, and adds nothing a second time', async () => {
    const test = await fullDesk();
    const path = await exported(test);
    const entries = await unpack(path);
    for (const name of Object.keys(sources)) expect(linesOf(entries[`${name}.jsonl`]), name).not.toEqual([]);

    const fresh = await mailDesk();
    fresh.setTime(test.desk.now());
    const tried = await imported(fresh, path, { dryRun: true });
    expect([await listed(fresh.agent), filesOnDisk(fresh)]).toEqual([[], []]);
    const report = await imported(fresh, path);
    expect(report).toMatchObject({
      problem: null,
      notices: [],
      counts: { tickets: { added: 4 }, attachments: { added: 3 } },
    });
    expect(tried).toEqual(report);
    expect(await contentOf(await exported(fresh))).toEqual(await contentOf(path));

    const shown = (ticket) => ({ ...ticket, assigneeUid: Boolean(ticket.assigneeUid) });
    expect((await listed(fresh.agent)).map(shown)).toEqual((await listed(test.agent)).map(shown));
    expect(await countTickets(fresh.desk.read('acme'), 'UTC')).toEqual(
      await countTickets(test.desk.read('acme'), 'UTC'),
    );
    for (const query of [{ q: 'kumquat' }, { q: 'persimmon' }, { tag: 'kumquat' }])
      expect((await listed(fresh.agent, query)).map(({ id }) => id)).toEqual([test.ticket.id]);
    expect(
      (await fresh.agent.call(articleEndpoints.listArticles, { query: { q: 'gently' } })).items,
    ).toHaveLength(1);
    expect((await download(fresh, fresh.agent, test.noteFile)).body).toBe('Internal file on kumquat');

    const again = await imported(fresh, path);
    expect(
      Object.values(again.counts)
        .map(({ added }) => added)
        .filter(Boolean),
    ).toEqual([]);
    await fresh.deliver(minute);
    expect(fresh.sink.mails).toEqual([]);

    // The second mail began a thread in which no mail was ever received.
    for (const [index, { id }] of [test.ticket, test.byPhone].entries())
      expect(await fresh.receive(answerTo(test.sink.mails[index], 'Thanks'))).toMatchObject({
        outcome: 'appended',
        ticketId: id,
      });
    expect((await addTicket(fresh.agent)).number).toBe(5);
  });

  it('can be copied into another workspace of the same desk, which keeps its own numbers and people', async () => {
    const test = await fullDesk();
    const path = await exported(test);
    const before = await contentOf(path);
    const olga = await join(test, 'Olga', 'admin', 'other');
    const casey = await addContact(olga, { name: 'Known already', email: 'CASEY@customer.test' });
    await addTicket(olga, { subject: 'Their own' });

    const { problem, notices } = await imported(test, path, { workspace: 'other' });
    expect([problem, notices]).toEqual([
      null,
      expect.arrayContaining([
        'ticket 1: Its number is taken, so it is #5',
        'sam@acme.test: Joins as agent, without a password or second step',
      ]),
    ]);
    const [copy] = await listed(olga, { q: 'kumquat' });
    expect(copy).toMatchObject({ number: 5, contactId: casey.id, tags: ['kumquat'] });
    const [request] = await timelineOf(olga, copy);
    const picture = request.attachments.find(({ inline }) => inline);
    expect(request.bodyHtml).toContain(picture.id);
    expect((await download(test, olga, picture)).statusCode).toBe(200);

    expect((await imported(test, path, { workspace: 'other' })).counts.tickets).toMatchObject({
      added: 0,
      unchanged: 4,
    });
    expect(await contentOf(await exported(test))).toEqual(before);
  });

  it('holds no secret, and nothing of another workspace', async () => {
    const test = await fullDesk();
    await addTicket(await join(test, 'Olga', 'admin', 'other'), { subject: 'CANARY' });
    const secretive = ['mailbox', 'aiModel', 'push', 'oidc sign-in', 'unheard of'];
    const rows = secretive.map((name) => ({
      workspaceId: 'acme',
      name,
      value: name === 'mailbox' ? 'null' : '"CANARY"',
    }));
    await test.write((write) => insertMissing(write, 'settings', rows));
    const entries = await unpack(await exported(test));
    expect(Object.values(entries).join()).not.toMatch(/CANARY|argon2|Olga/i);
    expect(linesOf(entries['settings.jsonl']).map(({ name }) => name)).toEqual(['routing-rules', 'sla']);
  });

  it('leaves a reply that was still waiting to an agent', async () => {
    const [test, fresh] = [await mailDesk(), await mailDesk()];
    const ticket = await addTicket(test.agent);
    const { id: itemId } = await reply(test.agent, ticket, 'Not yet gone');
    await imported(fresh, await exported(test));
    await fresh.deliver(day / 2);
    expect(fresh.sink.mails).toEqual([]);
    await fresh.agent.call(outgoingMailEndpoints.resendReply, { params: { id: ticket.id, itemId } });
    await fresh.deliver();
    expect(fresh.sink.mails).toHaveLength(1);
  });

  it('names a file that the desk has lost, and so does its import', async () => {
    const [test, fresh] = [await mailDesk(), await mailDesk()];
    await test.receive(mailWithFiles('lost', {}));
    rmSync(filesOnDisk(test)[0]);
    const path = await exported(test);
    expect(String((await unpack(path))['missing-files.txt'])).toMatch(/^files\/\w{64}\n$/);
    expect(await imported(fresh, path)).toMatchObject({
      counts: { tickets: { added: 1 }, attachments: { added: 1, skipped: 1 } },
      notices: [expect.stringContaining('is not in the export')],
    });
  });

  it('that someone has rewritten brings in no script and reaches nothing of another workspace', async () => {
    const test = await mailDesk();
    const victim = await test.ticketFrom(mailWithFiles('private', {}));
    const [{ attachments }] = linesOf((await unpack(await exported(test)))['tickets.jsonl']);
    const olga = await join(test, 'Olga', 'admin', 'other');
    await addTicket(olga, { description: 'Hello' });
    const path = await exported(test, '', olga);
    const id = crypto.randomUUID();
    await repack(path, (entries) => {
      const [ticket] = linesOf(entries['tickets.jsonl']);
      const item = {
        ...ticket.timeline[0],
        id: crypto.randomUUID(),
        bodyHtml: '<p onclick="x()">intruder</p><script>x()</script>',
      };
      const forged = {
        ...ticket,
        id,
        timeline: [item],
        clocks: [],
        mergedIntoId: victim.id,
        folder: 'merged',
        assigneeUid: test.agent.uid,
      };
      forged.attachments = [{ ...attachments[0], id: crypto.randomUUID(), itemId: item.id }];
      const lines = [
        forged,
        { ...ticket, id: crypto.randomUUID(), contactId: victim.contactId },
        { ...ticket, status: 'lost' },
      ];
      entries['tickets.jsonl'] = `${lines.map((line) => JSON.stringify(line)).join('\r\n')}\n\n{"cut`;
    });

    const { counts } = await imported(test, path, { workspace: 'other' });
    expect(counts).toMatchObject({
      tickets: { added: 1, skipped: 3 },
      attachments: { added: 0, skipped: 1 },
    });
    expect(await reload(olga, { id })).toMatchObject({
      mergedIntoId: null,
      folder: 'inbox',
      assigneeUid: null,
    });
    expect(await timelineOf(olga, { id })).toMatchObject([{ bodyHtml: '<p>intruder</p>', attachments: [] }]);
    expect(await listed(test.agent, { q: 'intruder' })).toEqual([]);
  });

  it.each([
    [
      'from a newer release',
      (entries) =>
        (entries['export.json'] = String(entries['export.json']).replace('"version": 1', '"version": 2')),
    ],
    ['damaged: views.jsonl is missing', (entries) => delete entries['views.jsonl']],
  ])('is refused whole when it is %s', async (message, change) => {
    const [test, fresh] = [await mailDesk(), await mailDesk()];
    await addTicket(test.agent);
    const path = await exported(test);
    await repack(path, change);
    expect((await imported(fresh, path)).problem).toContain(message);
    expect(await listed(fresh.agent)).toEqual([]);
  });
});

it('gives contacts as CSV that runs no formula, and comes back unchanged', async () => {
  const [test, fresh] = [await mailDesk(), await mailDesk()];
  const contacts = [
    { name: '=SUM(A1)', email: 'a@x.test', phone: '+44 20 7946 0132', organization: 'Semi;colon, "Ltd"' },
    { name: "'Zoë' 中村", email: 'B@x.test', phone: null, organization: '-1' },
  ];
  for (const contact of contacts) await addContact(test.agent, contact);
  const path = await exported(test, '?of=contacts');
  expect(readFileSync(path, 'utf8')).toContain("'=SUM(A1),a@x.test,'+44");

  expect((await imported(test, path)).counts.contacts).toMatchObject({ added: 0, updated: 0, unchanged: 2 });
  await imported(fresh, path);
  const { items } = await fresh.agent.call(contactEndpoints.listContacts, { query: {} });
  expect(items).toEqual(expect.arrayContaining(contacts.map((contact) => expect.objectContaining(contact))));
});

it("gives one contact's data without notes, unless they are asked for", async () => {
  const test = await mailDesk();
  const From = 'Quinn <quinn@customer.test>';
  const { ticket } = await workedTicket(test, 'theirs', { From });
  await edit(test.agent, ticket, { status: 'resolved', resolutionNote: 'Between us: resolved' });
  await workedTicket(test, 'CANARY', { 'Message-ID': '<other@customer.test>' });
  await test.receive(rawMail({ From, References: '<other@customer.test>' }, 'Said elsewhere'));

  const query = `?of=contact&contactId=${ticket.contactId}`;
  const plain = await unpack(await exported(test, query));
  expect(Object.values(plain).join()).not.toMatch(/Between us|Internal file|CANARY|casey@/i);
  expect(linesOf(plain['tickets.jsonl'])[0].timeline.map(({ kind }) => kind)).toEqual([
    'customer_message',
    'agent_reply',
  ]);
  expect(String(plain['other-tickets.jsonl'])).toContain('Said elsewhere');
  expect(
    Object.keys(plain)
      .filter((name) => name.includes('/'))
      .map((name) => name.split('/')[0]),
  ).toEqual(['files', 'files', 'mails', 'mails']);

  const whole = Object.values(await unpack(await exported(test, `${query}&notes=with`))).join();
  expect(whole).toMatch(/Between us: resolved[^]*Internal file on theirs/);
  expect(whole).not.toMatch(/CANARY/i);
});

it('gives a browser a link that works once, for a minute, and only while its maker may export', async () => {
  const test = await mailDesk();
  const link = async () => (await test.admin.call(exportEndpoints.linkExport, { body: {} })).path;
  const statusOf = async (url) => (await test.http.inject(url)).statusCode;
  const [first, late] = [await link(), await link()];
  expect((await test.http.inject(first)).headers['content-disposition']).toContain(
    'acme-export-2027-01-06.zip',
  );
  expect([await statusOf(first), await statusOf(`${late.slice(0, 40)}x`)]).toEqual([404, 404]);
  test.advance(minute);
  expect(await statusOf(late)).toBe(404);

  const demoted = await link();
  await join(test, 'Bea', 'admin');
  await test.write((write) =>
    loadMember(write, test.admin.uid).then((admin) => saveMember(write, admin, { role: 'agent' })),
  );
  expect(await statusOf(demoted)).toBe(403);
});
