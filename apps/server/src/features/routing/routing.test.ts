import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { alertEndpoints } from '@desk/core/api/alerts';
import { routingEndpoints } from '@desk/core/api/routing';
import { customerActor } from '@desk/core/model/actor';
import { textToHtml } from '@desk/core/rules/rich-text';
import {
  addContact,
  addTicket,
  customerWrites,
  edit,
  join,
  reload,
  teamDesk,
  timelineOf,
} from '../../testing/team';
import { removeMember, saveWorkspace } from '../members';
import { createTicketFromMessage } from '../tickets';

const { getRouting, saveRouting, listAway, setAway, setOwnAway } = routingEndpoints;

const rule = (fields) => ({
  ...{ id: randomUUID(), name: 'Rule', enabled: true, match: 'all', conditions: [] },
  ...{ priority: null, tags: [], assign: 'nobody', assigneeUids: [], ...fields },
});
const to = (...members) => ({ assign: 'chosen', assigneeUids: members.map(({ uid }) => uid) });
const when = (field, operator, value) => ({ field, operator, value });

async function setRules({ admin }, ...rules) {
  const { version } = await admin.call(getRouting, {});
  return admin.call(saveRouting, { body: { rules, version } });
}

async function arrives(team, { text = 'Hello', contact, isHistory, ...fields } = {}) {
  const from = await addContact(team.admin, contact);
  const request = { subject: 'Help', channel: 'mail', contactId: from.id, ...fields };
  const ticket = await team.desk.write(
    { workspaceId: from.workspaceId, actor: customerActor(from) },
    (write) => createTicketFromMessage({ ...write, isHistory }, request, { bodyHtml: textToHtml(text) }),
  );
  return reload(team.admin, ticket);
}

async function assigneesOf(team, count) {
  const uids = [];
  for (let n = 0; n < count; n++) uids.push((await arrives(team)).assigneeUid);
  return uids;
}

const alertsOf = async (agent) =>
  (await agent.call(alertEndpoints.listAlerts, { query: {} })).items.map(
    ({ kind, text }) => `${kind}: ${text}`,
  );

describe('a routing rule', () => {
  it('sets priority, tags and assignee under its own name, with the SLA of that priority', async () => {
    const team = await teamDesk();
    await setRules(team, rule({ name: 'Outages', priority: 'urgent', tags: ['Outage'], ...to(team.agent) }));
    const ticket = await arrives(team);
    expect(ticket).toMatchObject({
      status: 'open',
      priority: 'urgent',
      tags: ['outage'],
      assigneeUid: team.agent.uid,
    });
    expect(ticket.dueAt).toBe('2027-01-06T11:00:00.000Z');
    const events = (await timelineOf(team.agent, ticket)).filter(({ kind }) => kind === 'event');
    expect(events.map(({ event }) => event.type)).toEqual(['priority', 'tags', 'assigneeUid', 'status']);
    expect(new Set(events.map(({ authorName }) => authorName))).toEqual(new Set(['Rule “Outages”']));
  });

  it('alerts the assignee alone, and everyone where it assigns nobody', async () => {
    const team = await teamDesk();
    const conditions = [when('subject', 'is', 'Invoice')];
    await setRules(
      team,
      rule({ name: 'Billing', conditions, ...to(team.agent) }),
      rule({ priority: 'high' }),
    );
    await arrives(team, { subject: 'Invoice' });
    expect(await alertsOf(team.agent)).toEqual(['assigned: Rule “Billing” assigned you #1: Invoice']);
    expect(await alertsOf(team.lead)).toEqual([]);
    await arrives(team);
    expect(await alertsOf(team.lead)).toEqual(['new_ticket: Casey Customer opened #2: Help']);
  });

  it('tests sender, organization, subject, type and the whole text, whatever their case and accents', async () => {
    const team = await teamDesk();
    const cases = {
      domain: [when('sender', 'ends_with', '@BIG.test')],
      organization: [when('organization', 'is', 'muller ag')],
      start: [when('subject', 'starts_with', 'café')],
      deep: [when('text', 'contains', 'money back')],
      request: [when('type', 'is', 'request')],
      lacks: [when('subject', 'lacks', 'cafe')],
      other: [when('organization', 'is_not', 'Müller AG')],
      literal: [when('text', 'contains', '.*')],
      both: [when('type', 'is', 'request'), when('subject', 'contains', 'help')],
    };
    await setRules(
      team,
      ...Object.entries(cases).map(([tag, conditions]) => rule({ conditions, tags: [tag] })),
      rule({ conditions: cases.both, match: 'any', tags: ['either'] }),
      rule({ enabled: false, tags: ['off'] }),
    );
    const first = await arrives(team, {
      contact: { email: 'kim@big.test', organization: 'Müller AG' },
      ...{ subject: 'CAFE machine', type: 'request', text: `${'word '.repeat(500)}my Money\nback` },
    });
    expect(first.tags.toSorted()).toEqual(['deep', 'domain', 'either', 'organization', 'request', 'start']);
    const second = await arrives(team, { contact: { email: 'kim@big.test.example' } });
    expect(second.tags.toSorted()).toEqual(['either', 'lacks', 'other']);
  });

  it("gives way to an earlier rule and to the author's choices, while tags add up to their limit", async () => {
    const team = await teamDesk();
    const many = Array.from({ length: 20 }, (_, n) => `tag ${n}`);
    await setRules(
      team,
      rule({ priority: 'normal', tags: ['first'], ...to(team.agent) }),
      rule({ priority: 'urgent', tags: many, ...to(team.lead) }),
    );
    const ticket = await arrives(team);
    expect(ticket).toMatchObject({ priority: 'normal', assigneeUid: team.agent.uid });
    expect(ticket.tags.toSorted()).toEqual(['first', ...many.slice(0, 19)].sort());
    const typed = await addTicket(team.admin, { priority: 'low', assigneeUid: team.admin.uid });
    expect(typed).toMatchObject({
      priority: 'low',
      assigneeUid: team.admin.uid,
      tags: expect.arrayContaining(['first']),
    });
  });

  it('leaves alone history, later messages and plans without rules', async () => {
    const team = await teamDesk();
    const earlier = await arrives(team);
    await setRules(team, rule({ tags: ['routed'] }));
    await edit(team.admin, earlier, { subject: 'Changed' });
    const untouched = [
      await customerWrites(team, earlier, 'Again'),
      await arrives(team, { isHistory: true }),
      await arrives(team, { channel: 'import' }),
    ];
    await team.write((write) => saveWorkspace(write, { plan: 'pro' }));
    untouched.push(await arrives(team));
    expect(untouched.map(({ tags }) => tags)).toEqual([[], [], [], []]);
  });

  it('is refused without an action, with a stranger, or over a newer list', async () => {
    const team = await teamDesk();
    const stranger = await join(team, 'Olga', 'agent', 'other');
    const fieldsOf = async (given) =>
      Object.keys((await setRules(team, given).catch((it) => it)).body.fields);
    expect(await fieldsOf(rule({}))).toEqual(['rules.0.assign']);
    expect(await fieldsOf(rule(to()))).toEqual(['rules.0.assigneeUids']);
    expect(await fieldsOf(rule(to(stranger)))).toEqual(['rules.0.assigneeUids']);
    await setRules(team, rule({ priority: 'low' }));
    await expect(team.admin.call(saveRouting, { body: { rules: [], version: 1 } })).rejects.toMatchObject({
      status: 409,
    });
  });
});

describe('assigning in turn', () => {
  it('goes round those who are not away, across a restart and an edit of the rule', async () => {
    const team = await teamDesk();
    const [ada, lena, sam] = [team.admin.uid, team.lead.uid, team.agent.uid];
    const everyone = rule({ assign: 'everyone' });
    await setRules(team, everyone);
    expect(await assigneesOf(team, 4)).toEqual([ada, lena, sam, ada]);
    await team.restart();
    await setRules(team, { ...everyone, name: 'Renamed' });
    await team.agent.call(setOwnAway, { body: { away: true } });
    expect(await assigneesOf(team, 3)).toEqual([lena, ada, lena]);
    await team.lead.call(setAway, { params: { uid: sam }, body: { away: false } });
    expect(await assigneesOf(team, 1)).toEqual([sam]);
  });

  it('shares tickets that arrive at once evenly', async () => {
    const team = await teamDesk();
    await setRules(team, rule(to(team.lead, team.agent)));
    const tickets = await Promise.all(Array.from({ length: 10 }, () => arrives(team)));
    expect(tickets.filter(({ assigneeUid }) => assigneeUid === team.lead.uid)).toHaveLength(5);
  });

  it('falls to the next rule when its people are away or gone, and then to nobody', async () => {
    const team = await teamDesk();
    const { rules } = await setRules(team, rule(to(team.agent)), rule(to(team.lead)));
    await team.lead.call(setAway, { params: { uid: team.agent.uid }, body: { away: true } });
    expect((await team.agent.call(listAway, {})).items).toEqual([
      { uid: team.agent.uid, since: team.desk.now() },
    ]);
    expect(await assigneesOf(team, 1)).toEqual([team.lead.uid]);

    await team.write((write) => removeMember(write, team.agent));
    await team.lead.call(setOwnAway, { body: { away: true } });
    await setRules(team, ...rules);
    expect(await arrives(team)).toMatchObject({ status: 'new', assigneeUid: null });
    expect((await team.lead.call(listAway, {})).items.map(({ uid }) => uid)).toEqual([team.lead.uid]);
  });
});
