import { describe, expect, it } from 'vitest';
import { alertEndpoints } from '@desk/core/api/alerts';
import { slaEndpoints } from '@desk/core/api/sla';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { aroundTheClock as always, weekdays } from '@desk/core/model/business-hours';
import { defaultSlaPolicy } from '@desk/core/model/sla';
import { day, hour, minute, second } from '@desk/core/model/time';
import { addTicket, customerWrites, edit, join, note, reload, reply, teamDesk } from '../../testing/team';
import { saveWorkspace } from '../members';
import { createTicketFromMessage } from '../tickets';

// The test clock starts on Wednesday 6 January 2027 at 10:00 UTC.
const at = (time: string) => `2027-01-${time}:00.000Z`;
const weekOf = (open) => Object.fromEntries(weekdays.map((name) => [name, open[name] ?? []]));
const normal = (replyHours, resolutionHours) => ({
  ...defaultSlaPolicy.targets,
  normal: { reply: replyHours && replyHours * 60, resolution: resolutionHours && resolutionHours * 60 },
});

async function setPolicy({ admin }, changes) {
  const policy = await admin.call(slaEndpoints.getSlaPolicy, {});
  return admin.call(slaEndpoints.saveSlaPolicy, { body: { ...policy, ...changes } });
}

async function deskWith(changes = {}) {
  const desk = await teamDesk();
  await setPolicy(desk, changes);
  await desk.runJobs();
  return desk;
}

const dueOf = async ({ agent }, ticket) => (await reload(agent, ticket)).dueAt;
const explain = ({ agent }, { id }) => agent.call(slaEndpoints.explainSla, { params: { id } });
const undo = (agent, { ticketId, id }) =>
  agent.call(ticketEndpoints.withdrawReply, { params: { id: ticketId, itemId: id } });
const resolve = ({ agent }, ticket) => edit(agent, ticket, { status: 'resolved', resolutionNote: 'Done' });
const warningsOf = async (member) =>
  (await member.call(alertEndpoints.listAlerts, { query: {} })).items.filter(
    ({ kind }) => kind === 'sla_warning',
  );
const historyOf = ({ desk }, { id }) =>
  desk.database.db.selectFrom('sla_clocks').selectAll().where('ticketId', '=', id).orderBy('round').execute();

describe('deadlines', () => {
  it('gives a new ticket the nearest of the default targets, without making that an edit', async () => {
    const { agent } = await teamDesk();
    expect(await addTicket(agent)).toMatchObject({ dueAt: at('07T10:00'), dueSetByHand: false, version: 1 });
    expect(await addTicket(agent, { priority: 'urgent' })).toMatchObject({ dueAt: at('06T11:00') });
  });

  it('counts only Tuesdays when the desk opens only on Tuesdays', async () => {
    const week = weekOf({ tuesday: [{ from: '08:00', to: '17:00' }] });
    const desk = await deskWith({ week, targets: normal(12, null) });
    expect((await addTicket(desk.agent)).dueAt).toBe(at('19T11:00'));
  });

  it('runs the reply clock from the first unanswered message, and a note does not stop it', async () => {
    const desk = await deskWith({ week: always, targets: normal(4, null) });
    const ticket = await addTicket(desk.agent);
    await reply(desk.agent, ticket, 'Does it work now?');
    desk.advance(2 * day);
    await desk.runJobs();
    expect(await dueOf(desk, ticket)).toBeNull();
    expect(await warningsOf(desk.agent)).toEqual([]);

    await customerWrites(desk, ticket, 'No');
    desk.advance(hour);
    await customerWrites(desk, ticket, 'Hello?');
    await note(desk.agent, ticket, 'Asking the vendor');
    expect(await dueOf(desk, ticket)).toBe(at('08T14:00'));
  });

  it('stops while pending, skips a holiday, and explains both', async () => {
    const holidays = [{ date: '2020-01-08', name: 'Founding day', yearly: true }];
    const desk = await deskWith({ targets: normal(1, 12), holidays });
    const ticket = await addTicket(desk.agent);
    desk.advance(30 * minute);
    await reply(desk.agent, ticket, 'Which model is it?');
    desk.advance(90 * minute);
    expect((await edit(desk.agent, ticket, { status: 'pending' })).dueAt).toBeNull();
    desk.setTime(at('07T15:00'));
    await edit(desk.agent, ticket, { status: 'open' });
    desk.advance(hour);
    expect(await dueOf(desk, ticket)).toBe(at('11T17:00'));
    expect(await explain(desk, ticket)).toMatchObject({
      timeZone: 'UTC',
      openNow: true,
      clocks: [
        { kind: 'reply', state: 'met', countedMinutes: 30, endedAt: at('06T10:30'), holidays: [] },
        {
          ...{ kind: 'resolution', state: 'running', targetMinutes: 720, countedMinutes: 180 },
          pauses: [{ from: at('06T12:00'), to: at('07T15:00'), reason: 'pending' }],
          holidays: [{ date: '2027-01-08', name: 'Founding day' }],
        },
      ],
    });
  });

  it('measures a new priority from the same start', async () => {
    const desk = await deskWith({ targets: normal(null, null) });
    const ticket = await addTicket(desk.agent);
    expect([ticket.dueAt, (await explain(desk, ticket)).clocks]).toEqual([null, []]);
    desk.advance(20 * minute);
    expect((await edit(desk.agent, ticket, { priority: 'urgent' })).dueAt).toBe(at('06T11:00'));
  });

  it('lets a date set by hand win, until it is removed', async () => {
    const desk = await teamDesk();
    const ticket = await addTicket(desk.agent, { dueAt: at('20T12:00') });
    expect((await edit(desk.agent, ticket, { priority: 'urgent' })).dueAt).toBe(at('20T12:00'));
    expect((await edit(desk.agent, ticket, { dueAt: null })).dueAt).toBe(at('06T11:00'));
  });

  it('gives no fresh time for resolving and reopening', async () => {
    const desk = await deskWith({ week: always, targets: normal(null, 5) });
    const ticket = await addTicket(desk.agent);
    desk.advance(3 * hour);
    expect((await resolve(desk, ticket)).dueAt).toBeNull();
    desk.setTime(at('09T10:00'));
    expect((await customerWrites(desk, ticket, 'It is back')).dueAt).toBe(at('09T12:00'));
  });

  it('holds an imported ticket to the targets only once the customer writes again', async () => {
    const desk = await teamDesk();
    const { contactId } = await addTicket(desk.agent);
    const ticket = await desk.write((write) =>
      createTicketFromMessage(write, { subject: 'Old', contactId, channel: 'import' }, { bodyHtml: 'Old' }),
    );
    expect(ticket.dueAt).toBeNull();
    expect((await customerWrites(desk, ticket, 'Any news?')).dueAt).toBe(at('07T10:00'));
  });

  it("does not explain another workspace's ticket", async () => {
    const desk = await teamDesk();
    const outsider = await join(desk, 'Olga', 'admin', 'other');
    await expect(explain({ agent: outsider }, await addTicket(desk.agent))).rejects.toThrow('Not found');
  });
});

describe('a reply that is taken back', () => {
  it('answers nothing, even when the customer has written in between', async () => {
    const desk = await teamDesk();
    const ticket = await addTicket(desk.agent);
    desk.advance(hour);
    const sent = await reply(desk.agent, ticket, 'Oops');
    desk.advance(2 * second);
    await customerWrites(desk, ticket, 'One more thing');
    await undo(desk.agent, sent);
    expect(await dueOf(desk, ticket)).toBe(ticket.dueAt);
    expect((await historyOf(desk, ticket)).map(({ state }) => state)).toEqual(['running', 'running']);
    desk.advance(day);
    await desk.runJobs();
    expect(await warningsOf(desk.agent)).toHaveLength(1);
  });

  it('leaves the answer to the next reply', async () => {
    const desk = await teamDesk();
    const ticket = await addTicket(desk.agent);
    const sent = await reply(desk.agent, ticket, 'Oops');
    desk.advance(2 * second);
    const next = await reply(desk.lead, ticket, 'The right answer');
    await undo(desk.agent, sent);
    expect((await historyOf(desk, ticket))[1]).toMatchObject({ state: 'met', endedAt: next.createdAt });
  });
});

describe('the warning', () => {
  it('comes once, without a sound at night, however often the server restarts', async () => {
    const desk = await deskWith({ targets: normal(4, null) });
    await desk.agent.call(alertEndpoints.changeNotificationPrefs, {
      body: { quietStart: '22:00', quietEnd: '07:00' },
    });
    desk.setTime(at('08T12:30'));
    const ticket = await addTicket(desk.agent, { assigneeUid: desk.agent.uid });
    // The server is down from before the warning until the night after the breach.
    for (const time of ['08T15:41', '08T23:00', '09T03:00', '10T12:00', '11T10:00']) {
      desk.setTime(at(time));
      await desk.restart();
      await desk.runJobs();
    }
    expect(await warningsOf(desk.agent)).toMatchObject([
      { text: 'A reply on #1 is overdue: Printer is jammed', createdAt: at('08T23:00'), notice: 'silent' },
    ]);
    expect(await dueOf(desk, ticket)).toBe(at('08T16:30'));
    expect(await warningsOf(desk.lead)).toEqual([]);
  });

  it('comes at 80% of each target, to the leads while nobody holds the ticket', async () => {
    const desk = await deskWith({ week: always, targets: normal(5, 10) });
    const ticket = await addTicket(desk.agent);
    const counts = [];
    for (const time of ['13:59', '14:00', '17:59', '18:00']) {
      desk.setTime(at(`06T${time}`));
      await desk.runJobs();
      counts.push((await warningsOf(desk.lead)).length);
    }
    expect(counts).toEqual([0, 1, 1, 2]);
    expect(await warningsOf(desk.agent)).toEqual([]);

    await edit(desk.agent, ticket, { priority: 'urgent' });
    await desk.runJobs();
    expect((await warningsOf(desk.admin)).map(({ text }) => text)).toEqual([
      'The resolution of #1 is due soon: Printer is jammed',
      'A reply on #1 is due soon: Printer is jammed',
    ]);
  });

  it('leaves no job behind for a pending or resolved ticket', async () => {
    const desk = await teamDesk();
    const jobs = () => desk.desk.database.db.selectFrom('jobs').where('kind', '=', 'sla-warning').selectAll();
    const mine = { assigneeUid: desk.agent.uid };
    const [one, other] = [await addTicket(desk.agent, mine), await addTicket(desk.agent, mine)];
    expect(await jobs().execute()).toHaveLength(2);
    await edit(desk.agent, one, { status: 'pending' });
    await resolve(desk, other);
    expect(await jobs().execute()).toEqual([]);
  });
});

it('keeps each target as it was met or missed, whatever the policy becomes', async () => {
  const desk = await deskWith({ week: always, targets: normal(1, 4) });
  const ticket = await addTicket(desk.agent);
  desk.advance(hour);
  await reply(desk.agent, ticket, 'Just in time');
  await customerWrites(desk, ticket, 'And?');
  desk.advance(2 * hour);
  await reply(desk.agent, ticket, 'Late');
  await customerWrites(desk, ticket, 'Thanks');
  await resolve(desk, ticket);
  await setPolicy(desk, { targets: normal(9, 1) });
  await desk.runJobs();
  await edit(desk.admin, ticket, { status: 'closed' });
  expect(await historyOf(desk, ticket)).toMatchObject([
    { kind: 'resolution', state: 'met', targetMinutes: 240, countedMs: 3 * hour, endedAt: at('06T13:00') },
    { kind: 'reply', state: 'met', dueAt: at('06T11:00'), assigneeUid: desk.agent.uid },
    { kind: 'reply', state: 'missed', dueAt: at('06T12:00'), endedAt: at('06T13:00') },
    { kind: 'reply', state: 'waived' },
  ]);
});

describe('the policy', () => {
  it('moves running deadlines with the targets, the zone and the plan', async () => {
    const desk = await teamDesk();
    const ticket = await addTicket(desk.agent);
    const changes = [
      () => setPolicy(desk, { targets: normal(2, 40) }),
      () => desk.write((write) => saveWorkspace(write, { timeZone: 'America/New_York' })),
      () => setPolicy(desk, { enabled: false }),
      () => setPolicy(desk, { enabled: true }),
      () => desk.write((write) => saveWorkspace(write, { plan: 'basic' })),
    ];
    const dues = [];
    for (const change of changes) {
      await change();
      await desk.runJobs();
      dues.push(await dueOf(desk, ticket));
    }
    expect(dues).toEqual([at('06T12:00'), at('06T16:00'), null, at('06T16:00'), null]);
    await expect(explain(desk, ticket)).rejects.toThrow('Not permitted');
  });

  it('raises no flood of alerts when stricter targets make the backlog overdue', async () => {
    const desk = await teamDesk();
    const tickets = [];
    for (let count = 0; count < 55; count++) tickets.push(await addTicket(desk.agent));
    desk.advance(3 * hour);
    await setPolicy(desk, { targets: normal(1, 40) });
    await desk.runJobs();
    for (const ticket of tickets) expect(await dueOf(desk, ticket)).toBe(at('06T11:00'));
    expect(await warningsOf(desk.lead)).toEqual([]);
  });

  const monday = (...periods) => ({ week: weekOf({ monday: periods.map(([from, to]) => ({ from, to })) }) });
  it.each([
    [monday(), 'Business hours need at least one open day'],
    [monday(['22:00', '06:00']), 'Closing must come after opening'],
    [monday(['09:00', '13:00'], ['12:00', '17:00']), 'must be in order and not overlap'],
    [monday(['9am', '17:00']), 'A time must look like 09:00'],
    [monday(['09:00', '09:01']), 'A target must end within 104 weeks'],
    [{ holidays: [{ date: '2027-02-30', name: 'Never', yearly: false }] }, 'A holiday needs a real date'],
    [{ version: 7 }, 'Changed by someone else'],
  ])('refuses %j', async (changes, message) => {
    await expect(setPolicy(await teamDesk(), changes)).rejects.toThrow(message);
  });
});
