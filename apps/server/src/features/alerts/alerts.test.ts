import { describe, expect, it } from 'vitest';
import { alertEndpoints } from '@desk/core/api/alerts';
import { pushEndpoints } from '@desk/core/api/push';
import { setupEndpoints } from '@desk/core/api/setup';
import { day } from '@desk/core/model/time';
import {
  addContact,
  addTicket,
  customerWrites,
  edit,
  join,
  note,
  reload,
  reply,
  teamDesk,
} from '../../testing/team';
import { callerWith, password, signIn } from '../../testing/test-client';
import { emptyDesk } from '../../testing/test-desk';
import { removeMember } from '../members';
import { addCustomerMessage, createTicketFromMessage } from '../tickets';
import { leadRoles, raiseAlert } from '.';

const list = (agent, query = {}) => agent.call(alertEndpoints.listAlerts, { query });
const heard = async (agent) =>
  (await list(agent)).items.map(({ kind, text }) => `${kind}: ${text}`).reverse();
const kinds = (...agents) =>
  Promise.all(agents.map(async (agent) => (await list(agent)).items.map(({ kind }) => kind).reverse()));
const unread = async (agent) => (await agent.call(alertEndpoints.countUnreadAlerts, {})).count;
const prefer = (agent, body) => agent.call(alertEndpoints.changeNotificationPrefs, { body });

describe('routing', () => {
  it('tells the team of a new ticket, and the agent whom a lead assigns it to', async () => {
    const team = await teamDesk();
    const stranger = await join(team, 'Olga', 'admin', 'other');
    const ticket = await edit(team.lead, await addTicket(team.lead), { assigneeUid: team.agent.uid });
    expect(ticket.status).toBe('open');
    expect(await heard(team.agent)).toEqual([
      'new_ticket: Casey Customer opened #1: Printer is jammed',
      'assigned: Lena assigned you #1: Printer is jammed',
    ]);
    expect((await list(team.agent)).items[0]).toMatchObject({ ticketId: ticket.id, read: false });
    expect(await kinds(team.lead, team.admin, stranger)).toEqual([[], ['new_ticket'], []]);
  });

  it('tells nobody of their own action, a repeated request or a plain edit', async () => {
    const { agent, lead, admin } = await teamDesk();
    const ticket = await addTicket(agent, { assigneeUid: agent.uid });
    await reply(lead, ticket, 'Hello @Sam');
    await note(agent, ticket, 'Note to self, @Sam');
    await edit(lead, ticket, { priority: 'high' });
    const { id } = await note(agent, ticket, '@Lena look');
    await reply(agent, ticket, '@Lena look', { id, kind: 'internal_note' });
    expect(await kinds(agent, lead, admin)).toEqual([[], ['mention'], []]);
  });

  it("tells the assignee of a customer's reply, and everyone when there is none", async () => {
    const team = await teamDesk();
    const ticket = await addTicket(team.agent, { assigneeUid: team.agent.uid });
    await customerWrites(team, ticket, 'Any news?');
    await edit(team.lead, ticket, { assigneeUid: null });
    await customerWrites(team, ticket, 'Hello?');
    expect(await kinds(team.agent, team.lead)).toEqual([['customer_reply', 'new_ticket'], ['new_ticket']]);
  });

  it('alerts only the mentioned agent when a note comes with a change of priority', async () => {
    const { agent, lead, admin } = await teamDesk();
    const ticket = await addTicket(lead, { assigneeUid: lead.uid });
    await note(lead, ticket, '@sam, CANARY is in ada@acme.test’s inbox. Thanks @Sam');
    await edit(lead, ticket, { priority: 'urgent' });
    expect(await heard(agent)).toEqual(['mention: Lena mentioned you on #1: Printer is jammed']);
    expect(await kinds(lead, admin)).toEqual([[], []]);
  });

  it("tells leads once of a removed member's tickets, and again of one that reopens", async () => {
    const team = await teamDesk();
    const colleague = await join(team, 'Bea', 'agent');
    const held = () => addTicket(team.agent, { assigneeUid: team.agent.uid });
    const resolved = await edit(team.agent, await held(), { status: 'resolved', resolutionNote: 'Done' });
    for (let count = 0; count < 8; count++) await held();
    await team.write((write) => removeMember(write, team.agent));
    await customerWrites(team, resolved, 'It is back');
    expect((await reload(team.lead, resolved)).assigneeUid).toBeNull();
    expect(await heard(team.lead)).toEqual([
      'new_ticket: Sam is no longer a member, so 8 tickets are unassigned',
      'new_ticket: Sam is no longer a member, so nobody has #1: Printer is jammed',
    ]);
    expect(await heard(colleague)).toEqual([]);
  });

  it('is quiet during an import, but not when that customer writes later', async () => {
    const team = await teamDesk();
    const { id: contactId } = await addContact(team.agent);
    const old = { subject: 'Old', contactId, channel: 'import', assigneeUid: team.agent.uid };
    const ticket = await team.write(async (write) => {
      const imported = await createTicketFromMessage(write, old, { bodyHtml: '<p>Old</p>' });
      return addCustomerMessage(write, imported, { bodyHtml: '<p>Older</p>' }, 'import');
    });
    expect(await kinds(team.agent, team.lead)).toEqual([[], []]);
    await customerWrites(team, ticket, 'New');
    expect(await kinds(team.agent)).toEqual([['customer_reply']]);
  });

  it('gives someone who is both named and a lead one alert, cut to a whole character', async () => {
    const team = await teamDesk();
    const news = {
      kind: 'mail_problem',
      recipientUids: [team.lead.uid],
      roles: leadRoles,
      text: '😀'.repeat(300),
    };
    await team.write((write) => raiseAlert(write, news));
    await team.write((write) => raiseAlert(write, { ...news, recipientUids: [], roles: [] }));
    expect(await heard(team.lead)).toEqual([`mail_problem: ${'😀'.repeat(199)}…`]);
    expect(await kinds(team.admin, team.agent)).toEqual([['mail_problem'], []]);
  });
});

describe('the list', () => {
  it('pages, counts and marks, and leaves unread what came after the screen was drawn', async () => {
    const { agent, lead } = await teamDesk();
    for (let count = 0; count < 3; count++) await addTicket(lead);
    const first = await list(agent, { limit: 2 });
    const rest = await list(agent, { limit: 2, cursor: first.nextCursor });
    expect([...first.items, ...rest.items].map(({ ticketNumber }) => ticketNumber)).toEqual([3, 2, 1]);
    await agent.call(alertEndpoints.markAlert, { params: rest.items[0], body: { read: true } });
    expect(await unread(agent)).toBe(2);
    await addTicket(lead);
    await agent.call(alertEndpoints.markAllAlertsRead, { body: { upToId: first.items[0].id } });
    expect((await list(agent, { unread: 'true' })).items).toMatchObject([{ ticketNumber: 4 }]);
  });

  it("keeps a member's alerts from everyone else", async () => {
    const { agent, lead, admin } = await teamDesk();
    await addTicket(lead, { assigneeUid: agent.uid });
    const [params] = (await list(agent)).items;
    for (const endpoint of [alertEndpoints.getAlert, pushEndpoints.explainAlert])
      await expect(admin.call(endpoint, { params })).rejects.toMatchObject({ status: 404 });
    const marking = admin.call(alertEndpoints.markAlert, { params, body: { read: true } });
    await expect(marking).rejects.toMatchObject({ status: 404 });
    await admin.call(alertEndpoints.markAllAlertsRead, { body: {} });
    expect(await unread(agent)).toBe(1);
  });

  it('counts up to 100, and forgets after 90 days', async () => {
    const team = await teamDesk();
    const news = { kind: 'mail_problem', recipientUids: [team.agent.uid], text: 'Old' };
    await team.write(async (write) => {
      for (let count = 0; count < 501; count++) await raiseAlert(write, news);
    });
    expect(await unread(team.agent)).toBe(100);
    team.advance(2 * day);
    await team.write((write) => raiseAlert(write, { ...news, text: 'Recent' }));
    team.advance(89 * day);
    await team.runJobs();
    expect(await heard(team.agent)).toEqual(['mail_problem: Recent']);
  });

  it('is filled by the sample data', async () => {
    const test = await emptyDesk();
    const admin = { workspaceId: 'acme', email: 'ada@acme.test' };
    await callerWith(test)(setupEndpoints.setUp, {
      body: {
        ...{ token: test.desk.keys.sign('set-up', ''), workspace: 'acme', workspaceName: 'Acme' },
        ...{ timeZone: 'UTC', displayName: 'Ada Ng', email: admin.email, password, sampleData: true },
      },
    });
    const { items } = await list(await signIn(test, admin));
    expect(items.map(({ kind }) => kind)).toEqual(
      expect.arrayContaining(['mention', 'customer_reply', 'new_ticket']),
    );
    expect(new Set(items.map(({ notice }) => notice))).toEqual(new Set(['sample']));
    expect(new Set(items.map(({ read }) => read))).toEqual(new Set([true, false]));
  });

  it('limits test alerts', async () => {
    const { agent } = await teamDesk();
    for (let count = 0; count < 30; count++) await agent.call(pushEndpoints.sendTestAlert, {});
    await expect(agent.call(pushEndpoints.sendTestAlert, {})).rejects.toMatchObject({ status: 429 });
  });
});

describe('an alert to the whole team', () => {
  const numbers = async (agent, query = {}) =>
    (await list(agent, query)).items.map(({ ticketNumber }) => ticketNumber);

  it('is stored once, and each member marks it alone', async () => {
    const { agent, lead, admin, desk } = await teamDesk();
    await addTicket(lead);
    const rowsOf = (table) => desk.database.db.selectFrom(table).selectAll().execute();
    expect([await rowsOf('team_alerts'), await rowsOf('alerts')].map(({ length }) => length)).toEqual([1, 0]);
    const [params] = (await list(agent)).items;
    await agent.call(alertEndpoints.markAlert, { params, body: { read: true } });
    expect([await unread(agent), await unread(admin), await numbers(agent)]).toEqual([0, 1, [1]]);
    await expect(lead.call(alertEndpoints.getAlert, { params })).rejects.toMatchObject({ status: 404 });
  });

  it('can be marked unread again after all were read, which never reaches later ones', async () => {
    const { agent, lead } = await teamDesk();
    for (let count = 0; count < 2; count++) await addTicket(lead);
    await agent.call(alertEndpoints.markAllAlertsRead, {
      body: { upToId: 'ffffffff-ffff-4fff-bfff-ffffffffffff' },
    });
    await agent.call(alertEndpoints.markAlert, {
      params: (await list(agent)).items[1],
      body: { read: false },
    });
    await addTicket(lead);
    expect([await unread(agent), await numbers(agent, { unread: 'true' })]).toEqual([2, [3, 1]]);
  });

  it("pages in one order with the member's own", async () => {
    const { agent, lead } = await teamDesk();
    for (const isOwn of [0, 1, 1, 1, 1, 0, 0, 0, 0, 1])
      await addTicket(lead, isOwn ? { assigneeUid: agent.uid } : {});
    const seen = [];
    let cursor;
    do {
      const page = await list(agent, { limit: 2, cursor });
      seen.push(...page.items.map(({ ticketNumber }) => ticketNumber));
      cursor = page.nextCursor;
    } while (cursor);
    expect(seen).toEqual([10, 9, 8, 7, 6, 5, 4, 3, 2, 1]);
  });

  it('is not shown to a later member, and is forgotten after 90 days', async () => {
    const team = await teamDesk();
    await addTicket(team.lead);
    const [params] = (await list(team.agent)).items;
    const newcomer = await join(team, 'Bea', 'agent');
    expect([await numbers(newcomer), await unread(newcomer)]).toEqual([[], 0]);
    await expect(newcomer.call(alertEndpoints.getAlert, { params })).rejects.toMatchObject({ status: 404 });
    team.advance(91 * day);
    await team.runJobs();
    expect(await numbers(team.agent)).toEqual([]);
  });

  it('keeps what the preferences of its time made of it', async () => {
    const { agent, lead } = await teamDesk();
    for (const new_ticket of [false, true, false]) {
      await addTicket(lead);
      await prefer(agent, { new_ticket });
    }
    expect((await list(agent)).items.map(({ notice }) => notice)).toEqual(['audible', 'muted', 'audible']);
  });
});

describe('preferences', () => {
  it('start all on, and keep what another device changed', async () => {
    const { agent } = await teamDesk();
    await prefer(agent, { mention: false });
    await prefer(agent, { quietStart: '22:00', quietEnd: '07:00' });
    expect(await agent.call(alertEndpoints.getNotificationPrefs, {})).toEqual({
      ...{ uid: agent.uid, assigned: true, customer_reply: true, sla_warning: true, mention: false },
      ...{
        new_ticket: true,
        snooze_ended: true,
        mail_problem: true,
        quietStart: '22:00',
        quietEnd: '07:00',
        timeZone: 'UTC',
      },
    });
  });

  it.each([
    ['quietEnd', { quietStart: '22:00' }],
    ['quietEnd', { quietStart: '22:00', quietEnd: '22:00' }],
    ['quietStart', { quietStart: '24:00', quietEnd: '07:00' }],
    ['timeZone', { timeZone: 'Mars/Olympus' }],
  ])('name %s in %j', async (field, changes) => {
    const { body } = await prefer((await teamDesk()).agent, changes).catch((refusal) => refusal);
    expect(Object.keys(body.fields)).toEqual([field]);
  });
});
