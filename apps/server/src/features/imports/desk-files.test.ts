import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { articleEndpoints } from '@desk/core/api/articles';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { allRows, rowsNotIn } from '../../testing/access/records';
import { contactRows, importContent, storyOf, ticketsByNumber } from '../../testing/imports';
import { mailDesk } from '../../testing/mail-desk';
import { rawMail } from '../../testing/raw-mail';
import { addTicket, edit, reload, teamDesk, timelineOf } from '../../testing/team';

const at = (hour) => `2024-03-01T${hour}:00:00.000Z`;
const ticket = {
  ...{
    id: 7,
    subject: 'Refund',
    description: 'Where is my money?',
    status: 'open',
    priority: 'high',
    tags: ['VIP'],
  },
  ...{ requester_id: 1, submitter_id: 1, assignee_id: 2, created_at: at(10), updated_at: at(13) },
};
const comments = [
  {
    id: 71,
    author_id: 1,
    public: true,
    body: 'Where is my money?',
    created_at: at(10),
    metadata: { system: { message_id: '<first@customer.test>' } },
  },
  {
    id: 72,
    author_id: 3,
    public: false,
    body: 'Looks like fraud',
    created_at: at(11),
    attachments: [{ file_name: 'log.txt', content_url: 'http://127.0.0.1:9/log' }],
  },
  {
    id: 73,
    author_id: 2,
    public: true,
    html_body: '<p onclick="x()">On its way</p><script>x()</script>',
    created_at: at(12),
  },
  { id: 74, author_id: 2, body: 'Who may read this?', created_at: at(12) },
  { id: 75, author_id: 1, public: true, body: 'Still nothing', created_at: at(13) },
];
const users = [
  { id: 1, role: 'end-user', name: 'Casey', email: 'casey@customer.test', organization_id: 9 },
  { id: 2, role: 'agent', name: 'Sam Old', email: 'SAM@acme.test' },
  { id: 3, role: 'admin', name: 'Gus Gone', email: 'gus@acme.test' },
];
const zendesk = {
  'comments.json': { comments: comments.map((comment) => ({ ...comment, ticket_id: 7 })).reverse() },
  'tickets.json': { tickets: [ticket], next_page: null },
  'users.json': { users },
  'organizations.json': { organizations: [{ id: 9, name: 'Initech' }] },
};
const story = [
  'customer_message by Casey: Where is my money?',
  'internal_note by Gus Gone: Looks like fraud',
  'event by The import: could not bring along log.txt',
  'agent_reply by Sam Old: On its way',
  'internal_note by Sam Old: Who may read this?',
  'customer_message by Casey: Still nothing',
];
const only = (...names) => Object.fromEntries(names.map((name) => [name, zendesk[name]]));

describe('Zendesk', () => {
  it('keeps number, dates, authors and privacy, and tells nobody', async () => {
    const test = await mailDesk();
    const before = await allRows(test.desk);
    const { notices } = await importContent(test, zendesk);
    expect(
      rowsNotIn(before, await allRows(test.desk)).filter(({ table }) =>
        /jobs|alerts|sla_|outgoing/.test(table),
      ),
    ).toEqual([]);
    const [stored] = await ticketsByNumber(test);
    expect(stored).toMatchObject({
      ...{ number: 7, status: 'open', priority: 'high', tags: ['vip'], assigneeUid: test.agent.uid },
      ...{
        createdAt: at(10),
        updatedAt: at(13),
        waitingSince: at(13),
        dueAt: null,
        description: 'Where is my money?',
      },
    });
    expect(await storyOf(test, stored)).toEqual(story);
    expect((await timelineOf(test.agent, stored))[3]).toMatchObject({
      authorId: test.agent.uid,
      createdAt: at(12),
      bodyHtml: '<p>On its way</p>',
    });
    expect(await contactRows(test)).toEqual([['Casey', 'casey@customer.test', null, 'Initech']]);
    expect(notices.map(({ kind, record }) => `${kind} ${record}`)).toEqual([
      'attachments comment 72 of ticket 7',
      'agents agent 3',
    ]);
    for (const query of [{ q: 'fraud' }, { needsReply: 'true' }, { tag: 'vip' }])
      expect((await test.agent.call(ticketEndpoints.listTickets, { query })).items).toHaveLength(1);
    expect((await addTicket(test.agent)).number).toBe(8);
    expect((await test.ticketFrom(rawMail({ 'In-Reply-To': '<first@customer.test>' }))).id).toBe(stored.id);
  });

  it('reports in a dry run what it then does, and adds nothing the second time', async () => {
    const test = await teamDesk();
    const empty = await allRows(test.desk);
    const rehearsed = await importContent(test, zendesk, { dryRun: true });
    expect(rowsNotIn(empty, await allRows(test.desk))).toEqual([]);
    expect(await importContent(test, zendesk)).toEqual(rehearsed);
    const full = await allRows(test.desk);
    expect((await importContent(test, zendesk)).counts).toMatchObject({
      tickets: { added: 0, unchanged: 1 },
      messages: { added: 0, unchanged: 5 },
    });
    expect(rowsNotIn(full, await allRows(test.desk))).toEqual([]);
  });

  it('stores a ticket once when two imports race', async () => {
    const test = await teamDesk();
    await Promise.all([importContent(test, zendesk), importContent(test, zendesk)]);
    expect(await ticketsByNumber(test)).toHaveLength(1);
  });

  it('takes the account export, with a record a line, and skips a broken line', async () => {
    const test = await teamDesk();
    const { requester_id, submitter_id, assignee_id, ...rest } = ticket;
    const line = JSON.stringify({ ...rest, requester: users[0], assignee: users[1], comments });
    const { notices } = await importContent(test, {
      'export.json': `${line}\r\n{"id":\r\n\r\n${JSON.stringify(users[2])}\r\n`,
    });
    expect(await storyOf(test, (await ticketsByNumber(test))[0])).toEqual(story);
    expect(notices).toContainEqual(expect.objectContaining({ outcome: 'skipped', record: 'line 2' }));
  });

  it.each([false, true])(
    'joins files that come in separate runs (the contact exists: %s)',
    async (exists) => {
      const test = await teamDesk();
      if (exists) await importContent(test, { 'a.csv': 'Name,Email\nCasey,casey@customer.test' });
      await importContent(test, only('tickets.json', 'organizations.json'));
      expect((await ticketsByNumber(test))[0].contact).toMatchObject({
        name: 'Zendesk user 1',
        email: 'zendesk-user-1@unknown.invalid',
      });
      await importContent(test, only('users.json'));
      await importContent(test, { 'ticket-7-comments.json': { comments } });
      expect(await contactRows(test)).toEqual([['Casey', 'casey@customer.test', null, 'Initech']]);
      expect(await storyOf(test, (await ticketsByNumber(test))[0])).toEqual(story);
    },
  );

  it('follows a later export until the team has changed the ticket', async () => {
    const test = await teamDesk();
    await importContent(test, zendesk);
    const [stored] = await ticketsByNumber(test);
    await importContent(test, { 'later.json': [{ ...ticket, status: 'hold', updated_at: at(14) }] });
    await importContent(test, zendesk);
    expect(await reload(test.agent, stored)).toMatchObject({ status: 'pending', waitingSince: null });
    await edit(test.agent, stored, { priority: 'low' });
    const more = [{ id: 76, author_id: 2, public: true, body: 'Paid', created_at: at(15) }];
    await importContent(test, {
      'last.json': [{ ...ticket, status: 'solved', updated_at: at(15), comments: more }],
    });
    expect(await reload(test.agent, stored)).toMatchObject({ status: 'pending', priority: 'low' });
    expect(await storyOf(test, stored)).toContain('agent_reply by Sam Old: Paid');
  });

  it('never makes a private first comment the description, and leaves used numbers alone', async () => {
    const test = await teamDesk();
    const own = await addTicket(test.agent);
    const first = { id: 1, author_id: 2, public: false, body: 'He owes us', created_at: at(10) };
    const made = { ...ticket, description: first.body, submitter_id: 2 };
    await importContent(test, {
      'a.json': [
        { ...made, id: 1, comments: [first] },
        { ...made, id: 2 },
        { ...made, id: 3, status: 'deleted' },
      ],
    });
    const [kept, ...added] = await ticketsByNumber(test);
    expect([kept.id, ...added.map(({ number, description }) => [number, description])]).toEqual([
      own.id,
      [2, ''],
      [3, ''],
    ]);
    expect(await storyOf(test, added[1])).toEqual([
      'internal_note by Zendesk user 2: He owes us',
      'event by The import: brought this from Zendesk, where it was #1',
    ]);
  });

  it('pages through tickets that were all updated in one second', async () => {
    const test = await teamDesk();
    await importContent(test, {
      'a.json': Array.from({ length: 450 }, (_, index) => ({ ...ticket, id: index + 1 })),
    });
    const numbers = [];
    let cursor;
    do {
      const page = await test.agent.call(ticketEndpoints.listTickets, { query: { limit: 200, cursor } });
      numbers.push(...page.items.map(({ number }) => number));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect([numbers.length, new Set(numbers).size]).toEqual([450, 450]);
  });
});

it("takes Freshdesk's tickets, conversations, contacts, agents and articles", async () => {
  const test = await teamDesk();
  const said = (id, user_id, flags, text) => ({
    id,
    ticket_id: 4,
    user_id,
    body: `<div>${text}</div>`,
    created_at: at(10 + id),
    ...flags,
  });
  const article = { description: '<p>Press <b>reset</b></p>', status: 2, updated_at: at(10) };
  await importContent(test, {
    'conversations.json': [
      said(1, 6, { private: true, incoming: false }, 'Hush'),
      said(2, 6, { private: false, incoming: false }, 'Try again'),
      said(3, 5, { private: false, incoming: true }, 'Works'),
    ],
    'tickets.json': [
      {
        id: 4,
        subject: 'Login',
        description: '<div>Locked out</div>',
        status: 5,
        priority: 4,
        requester_id: 5,
        responder_id: 6,
        created_at: '2024-03-01T15:30:00+05:30',
        updated_at: at(14),
        due_by: at(11),
      },
    ],
    'people.json': [
      { id: 5, name: 'Rae', email: 'rae@customer.test', mobile: 1234, company_id: 8 },
      { id: 6, contact: { name: 'Sam', email: 'sam@acme.test' } },
      { id: 8, name: 'Nova', domains: [] },
    ],
    'solutions.json': [
      { ...article, id: 1, title: 'Open', folder_id: 3 },
      { ...article, id: 2, title: 'Inside', folder_id: 4 },
      { id: 3, name: 'Accounts', visibility: 1 },
    ],
  });
  const [stored] = await ticketsByNumber(test);
  expect(stored).toMatchObject({
    status: 'closed',
    priority: 'urgent',
    createdAt: at(10),
    resolvedAt: at(14),
    dueAt: null,
    assigneeUid: test.agent.uid,
  });
  expect(await storyOf(test, stored)).toEqual([
    'customer_message by Rae: Locked out',
    'internal_note by Sam: Hush',
    'agent_reply by Sam: Try again',
    'customer_message by Rae: Works',
  ]);
  expect(await contactRows(test)).toEqual([['Rae', 'rae@customer.test', '1234', 'Nova']]);
  const { items } = await test.admin.call(articleEndpoints.listArticles, { query: {} });
  expect(items.map((it) => [it.title, it.category, it.public, it.updatedAt]).sort()).toEqual([
    ['Inside', '', false, at(10)],
    ['Open', 'Accounts', true, at(10)],
  ]);
});

it.each([
  [JSON.stringify(zendesk['users.json']).slice(0, -30), 'may be cut short'],
  ['{"tickets": [{"id": 1,, }]}', 'The JSON is broken'],
  ['{"name": "left-pad", "version": "1.0.0"}', 'no records of Zendesk or Freshdesk'],
])('takes nothing from JSON that it cannot read: %s', async (content, problem) => {
  const test = await teamDesk();
  expect((await importContent(test, { 'a.json': content })).files[0].problem).toContain(problem);
  expect(await contactRows(test)).toEqual([]);
});

it('bears any value in any field', async () => {
  const test = await teamDesk();
  const odd = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom('\0', '\ud800', '9999-99-99', 'x'.repeat(5000), 1e300, -1),
  );
  const article = {
    id: 1,
    title: 'T',
    body: 'B',
    description: 'D',
    section_id: 1,
    updated_at: at(10),
    locale: 'de',
    source_locale: 'en',
  };
  const audit = {
    id: 1,
    ticket_id: 7,
    events: [{ type: 'Change', field_name: 'status', value: 'open' }],
    created_at: at(10),
  };
  const bases = [
    ticket,
    { ...ticket, status: 2, cc_emails: [], requester: {}, due_at: null },
    { ...comments[1], ticket_id: 7 },
    { ...users[0], phone: '' },
    article,
    audit,
  ];
  const spoiled = fc
    .constantFrom(...bases)
    .chain((base) =>
      fc
        .dictionary(fc.constantFrom(...Object.keys(base)), odd, { maxKeys: 3 })
        .map((changes) => ({ ...base, ...changes })),
    );
  const records = fc
    .sample(spoiled, { seed: 8, numRuns: 600 })
    .map((record, index) => ({ ...record, ...(typeof record.id === 'number' && { id: index }) }));
  const { files, counts } = await importContent(test, { 'odd.json': records });
  expect([files[0].problem, counts.tickets.added > 100]).toEqual([null, true]);
  for (const stored of await ticketsByNumber(test)) await timelineOf(test.agent, stored);
});
