import { once } from 'node:events';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import { join as joinPath } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { erasureEndpoints } from '@desk/core/api/erasures';
import { mailEndpoints } from '@desk/core/api/mail';
import { queueEndpoints } from '@desk/core/api/queues';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { triageEndpoints } from '@desk/core/api/triage';
import { webhookEndpoints } from '@desk/core/api/webhooks';
import { webhookEvents } from '@desk/core/model/webhook';
import { untyped, isSearchTable, tableNames } from '../../db/tables';
import { workedTicket } from '../../testing/busy-desk';
import { download } from '../../testing/files';
import { mailDesk } from '../../testing/mail-desk';
import { mailWithFiles } from '../../testing/mail-with-files';
import { rawMail } from '../../testing/raw-mail';
import {
  addContact,
  addTicket,
  edit,
  join,
  note,
  reload,
  reply,
  teamDesk,
  timelineOf,
} from '../../testing/team';
import { sendNotice } from '../outgoing-mail';
import { countTickets, restoreTickets } from '../tickets';
import { takeStep } from './take-step';
import { tracesOf } from './traces';

const marker = 'zanzibarix';
const address = `${marker}@customer.test`;
const From = `Quentin ${marker} <${address}>`;

async function erase(test, id, email = address) {
  await test.admin.call(erasureEndpoints.eraseContact, { params: { id }, body: { email } });
  await test.runJobs();
  return test.admin.call(erasureEndpoints.getErasure, { params: { id } });
}

/** The tables and files that hold the marker, the database's own files among them. */
async function placesOfMarker({ desk }) {
  const { db, dialect } = desk.database;
  const places: string[] = [];
  for (const table of await tableNames(db, dialect.name)) {
    if (dialect.name === 'sqlite' && isSearchTable(table)) continue;
    const rows = await untyped(db).selectFrom(table).selectAll().execute();
    if (JSON.stringify(rows).toLowerCase().includes(marker)) places.push(table);
  }
  for (const name of readdirSync(desk.config.dataFolder, { recursive: true, encoding: 'utf8' })) {
    const path = joinPath(desk.config.dataFolder, name);
    // Closing a database file would drop this process's locks on it, which no test here relies on.
    if (statSync(path).isFile() && readFileSync(path, 'latin1').toLowerCase().includes(marker))
      places.push(name);
  }
  return places;
}

async function refusingHook() {
  const server = createServer((request, response) =>
    request.resume().on('end', () => response.writeHead(503).end()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}/hook`;
}

const search = async ({ agent }, q) =>
  (await agent.call(ticketEndpoints.listTickets, { query: { q } })).items;

describe('erasing a contact', () => {
  it('leaves their marker in no table and no file', async () => {
    const test = await mailDesk();
    const { admin, agent } = test;
    const webhook = { events: [...webhookEvents], includeNotes: true };
    await admin.call(webhookEndpoints.createWebhook, { body: { ...webhook, url: await refusingHook() } });
    const { ticket } = await workedTicket(test, marker, { From });
    const { contactId } = ticket;
    await edit(agent, await addTicket(agent, { contactId, subject: `Junk of ${marker}` }), {
      folder: 'spam',
    });
    await edit(agent, ticket, { status: 'resolved', resolutionNote: `Told ${marker}` });

    const other = await test.ticketFrom(rawMail({ 'Message-ID': '<other@customer.test>', Cc: address }));
    await reply(agent, other, `I have asked ${address.toUpperCase()}.`);
    await test.receive(
      mailWithFiles(marker, { From, References: '<other@customer.test> <unseen@customer.test>' }),
    );
    await test.receive(
      rawMail({
        From,
        Subject: `${marker} is away`,
        'Auto-Submitted': 'auto-replied',
        References: '<other@customer.test>',
      }),
    );
    const moved = await addTicket(agent, { subject: 'Moved there and back' });
    await edit(agent, await edit(agent, moved, { contactId }), { contactId: moved.contactId });
    const merge = (id, intoTicketId) =>
      agent.call(triageEndpoints.mergeTicket, { params: { id }, body: { intoTicketId } });
    const [double, kept] = [
      await test.ticketFrom(rawMail({ From, Subject: marker }, marker)),
      await addTicket(agent),
    ];
    await merge(double.id, other.id);
    await merge(kept.id, (await addTicket(agent, { contactId })).id);
    await admin.call(mailEndpoints.blockSender, { body: { sender: address } });
    await test.receive(rawMail({ From }, 'Blocked'));
    test.sink.behaviour.onRecipient = (to) => (to === address ? `450 ${address} is busy` : undefined);
    await test.write((write) => sendNotice(write, { to: address, subject: 'Hello', text: 'Hello' }));
    await test.deliver();
    const view = { name: 'Theirs', filter: { q: address } };
    await agent.call(queueEndpoints.createView, { body: view });

    expect(await placesOfMarker(test)).toEqual(
      expect.arrayContaining([
        'audit_entries',
        'conversations',
        'jobs',
        'mail_threads',
        'received_mails',
        'timeline_items',
        'webhook_deliveries',
      ]),
    );
    expect(await erase(test, contactId)).toEqual({ state: 'erased', tickets: 4, ticketsErased: 4 });
    expect(await placesOfMarker(test)).toEqual([]);
    expect(await search(test, marker)).toEqual([]);

    test.sink.behaviour = {};
    await test.deliver(3_600_000);
    expect(test.sink.mails.slice(1).flatMap(({ to }) => to)).toEqual(['casey@customer.test']);
    expect((await search(test, 'jammed')).map(({ id }) => id)).toContain(other.id);
    expect((await reload(agent, kept)).folder).toBe('inbox');
    const said = (await timelineOf(agent, other)).filter(({ kind }) => kind !== 'event');
    expect(
      said.map(({ authorName, bodyHtml }) => `${authorName}: ${bodyHtml.replace(/<.*?>/g, '')}`),
    ).toEqual([
      'Casey Customer: The printer is jammed.',
      'Sam: I have asked [erased].',
      'An erased contact: [erased]',
    ]);
    const entry = await test.desk.database.db
      .selectFrom('audit_entries')
      .selectAll()
      .where('kind', '=', 'change')
      .orderBy('key', 'desc')
      .executeTakeFirst();
    expect(entry).toMatchObject({ actorName: 'Ada', action: 'Erased a contact', detail: 'With 4 tickets' });
  });

  it('spares a file that another ticket holds too, and the same person in another workspace', async () => {
    const test = await mailDesk();
    const theirs = await test.ticketFrom(mailWithFiles('shared', { From }));
    const others = await test.ticketFrom(mailWithFiles('shared', {}));
    const stranger = await join(test, 'Olga', 'admin', 'other');
    const elsewhere = await addTicket(stranger, {
      contactId: (await addContact(stranger, { email: address })).id,
    });
    await note(stranger, elsewhere, address);

    await erase(test, theirs.contactId);
    const [request] = await timelineOf(test.agent, others);
    const file = request.attachments.find(({ inline }) => !inline);
    expect((await download(test, test.agent, file)).body).toContain('The log of shared');
    expect((await reload(stranger, elsewhere)).contact.email).toBe(address);
    expect((await timelineOf(stranger, elsewhere)).at(-1)?.bodyHtml).toContain(address);
  });

  it('needs their address typed, and says first what will go', async () => {
    const test = await teamDesk();
    const { contactId: id } = await addTicket(test.agent);
    await expect(erase(test, id, 'someone@else.test')).rejects.toThrow("not this contact's address");
    const erasure = await test.admin.call(erasureEndpoints.getErasure, { params: { id } });
    expect(erasure).toEqual({ state: 'not_begun', tickets: 1, ticketsErased: 0 });
  });

  it('takes 5,000 tickets in short writes, across a restart', { timeout: 480_000 }, async () => {
    const test = await teamDesk();
    const kept = await addTicket(test.agent);
    const contact = await addContact(test.agent, { name: marker, email: address });
    const at = test.desk.now();
    const past = {
      contact,
      type: 'ticket',
      subject: marker,
      status: 'new',
      priority: 'low',
      channel: 'mail',
    } as const;
    const items = [{ kind: 'customer_message', bodyHtml: `<p>${marker}</p>` } as const];
    const ticket = { ...past, items, assigneeUid: null, createdAt: at, updatedAt: at, resolvedAt: null };
    for (let batch = 0; batch < 10; batch++)
      await test.write((write) => restoreTickets(write, Array(500).fill(ticket)));

    const params = { id: contact.id };
    await test.admin.call(erasureEndpoints.eraseContact, { params, body: { email: address } });
    await takeStep({ desk: test.desk, workspaceId: 'acme', number: 1, isLast: false }, contact.id);
    expect(await test.admin.call(erasureEndpoints.getErasure, { params })).toMatchObject({
      state: 'erasing',
      ticketsErased: 25,
    });
    await test.restart();

    expect(await erase(test, contact.id)).toEqual({ state: 'erased', tickets: 5000, ticketsErased: 5000 });
    expect(await placesOfMarker(test)).toEqual([]);
    expect(await countTickets(test.desk.read('acme'), 'UTC')).toMatchObject({ new: 1 });
    expect((await addTicket(test.agent)).number).toBe(kept.number + 5001);
  });
});

it.each([
  ['Ask ann@x.test.', 'Ask [erased].'],
  ['<a href="mailto:ANN@x.test">', '<a href="mailto:[erased]">'],
  ['joann@x.test mary.ann@x.test a_ann@x.test', undefined],
  ['ann@x.test.uk ann@x.tester ann@xxtest', undefined],
])('tells their address from a longer one: %s', (text, cleared = text) => {
  expect(tracesOf({ id: 'the-id', email: 'ann@x.test' }).removeFrom(text)).toBe(cleared);
});
