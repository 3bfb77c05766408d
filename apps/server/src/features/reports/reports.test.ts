import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { reportEndpoints } from '@desk/core/api/reports';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { day, hour, later, minute } from '@desk/core/model/time';
import { addContact, addTicket, edit, join, note, reply, teamDesk } from '../../testing/team';
import { loadMember, removeMember, saveMember } from '../members';
import { rate } from '../portal/ratings';
import { restoreTickets } from '../tickets';

const reportOf = ({ lead }, query = {}) => lead.call(reportEndpoints.getReport, { query });

// More than two slices of resolved tickets and one of unresolved, on a coarse grid so that many times are equal.
function storiesAmong(uids) {
  const quarters = (most) => fc.nat(most).map((count) => count * 15 * minute);
  const someone = fc.constantFrom(null, ...uids);
  const story = fc.record({
    begins: quarters(96 * 130),
    replyAfter: fc.option(quarters(200), { freq: 4 }),
    replier: fc.constantFrom('a stranger', ...uids),
    lasts: fc.option(quarters(96 * 20), { freq: 3 }),
    assigneeUid: someone,
    folder: fc.constantFrom(...Array(12).fill('inbox'), 'snoozed', 'spam', 'merged'),
    clock: fc.record({
      state: fc.constantFrom('met', 'missed', 'waived'),
      by: someone,
      after: quarters(300),
    }),
    rating: fc.record({ score: fc.constantFrom('good', 'bad', null), by: someone, after: quarters(2000) }),
  });
  return fc.sample(story, { seed: 11, numRuns: 2200, unbiased: true }).map(({ begins, ...rest }) => {
    const createdAt = later('2026-08-20T00:00:00.000Z', begins);
    return { ...rest, createdAt, at: (offset) => (offset === null ? null : later(createdAt, offset)) };
  });
}

async function store(team, stories) {
  const contact = await addContact(team.admin);
  await team.write(async (write) => {
    const item = (kind, id, createdAt) => ({
      kind,
      author: { id, name: 'Name' },
      bodyHtml: '<p>Text</p>',
      createdAt,
    });
    const tickets = await restoreTickets(
      write,
      stories.map(({ createdAt, at, replyAfter, replier, lasts, assigneeUid }) => ({
        ...{
          contact,
          createdAt,
          assigneeUid,
          type: 'ticket',
          subject: 'Past',
          priority: 'normal',
          channel: 'import',
        },
        ...{ status: lasts === null ? 'open' : 'resolved', resolvedAt: at(lasts), updatedAt: at(lasts ?? 0) },
        items: [
          item('customer_message', contact.id, createdAt),
          item('internal_note', team.admin.uid, createdAt),
          ...(replyAfter === null
            ? []
            : [
                item('agent_reply', replier, at(replyAfter)),
                item('agent_reply', team.admin.uid, at(replyAfter + hour)),
              ]),
        ],
      })),
    );
    for (const [index, { id: ticketId, workspaceId }] of tickets.entries()) {
      const { folder, clock, rating, at } = stories[index];
      if (folder !== 'inbox')
        await write.db.updateTable('tickets').set({ folder }).where('id', '=', ticketId).execute();
      const judged = {
        state: clock.state,
        assigneeUid: clock.by,
        startedAt: at(0),
        endedAt: at(clock.after),
      };
      const rest = { ticketId, workspaceId, round: 1, kind: 'reply', priority: 'normal', pauses: '[]' };
      await write.db
        .insertInto('sla_clocks')
        .values({ ...judged, ...rest })
        .execute();
      const rated = { ticketId, score: rating.score, assigneeUid: rating.by, updatedAt: at(rating.after) };
      await write.db.insertInto('ratings').values(rated).execute();
    }
  });
}

// The recount shares nothing with the report: it names each instant's date through Intl, and filters the stories.
function datedIn(timeZone, stories) {
  const format = new Intl.DateTimeFormat('sv-SE', { timeZone });
  const dateOf = (instant) => instant && format.format(new Date(instant));
  return stories
    .filter(({ folder }) => folder === 'inbox' || folder === 'snoozed')
    .map((it) => ({
      ...{ ...it, created: dateOf(it.createdAt), resolved: dateOf(it.at(it.lasts)) },
      ...{ judged: dateOf(it.at(it.clock.after)), rated: dateOf(it.at(it.rating.after)) },
    }));
}

function recount(dated, { from, to }, whose) {
  const within = (date) => date !== null && from <= date && date <= to;
  const is = (uid) => whose === undefined || whose === (uid === 'a stranger' ? null : uid);
  const held = dated.filter(({ assigneeUid }) => is(assigneeUid));
  const resolved = held.filter((it) => within(it.resolved));
  const answered = dated.filter((it) => within(it.created) && it.replyAfter !== null && is(it.replier));
  const states = dated.filter((it) => within(it.judged) && is(it.clock.by)).map(({ clock }) => clock.state);
  const scores = dated.filter((it) => within(it.rated) && is(it.rating.by)).map(({ rating }) => rating.score);
  const count = (all, one) => all.filter((it) => it === one).length;
  return {
    created: held.filter((it) => within(it.created)).length,
    resolved: resolved.length,
    backlog: held.filter((it) => it.created <= to && !(it.resolved && it.resolved <= to)).length,
    firstReply: timesOf(answered.map(({ replyAfter }) => replyAfter / 1000)),
    resolution: timesOf(resolved.map(({ lasts }) => lasts / 1000)),
    sla: { met: count(states, 'met'), missed: count(states, 'missed') },
    ratings: { good: count(scores, 'good'), bad: count(scores, 'bad') },
  };
}

function timesOf(seconds) {
  const sorted = seconds.toSorted((a, b) => a - b);
  function atTenth(tenth) {
    const [whole, part] = [
      Math.floor(((sorted.length - 1) * tenth) / 10),
      ((sorted.length - 1) * tenth) % 10,
    ];
    return sorted.length ? (sorted[whole] * (10 - part) + (sorted[whole + 1] ?? 0) * part) / 10 : null;
  }
  return { count: sorted.length, medianSeconds: atTenth(5), p90Seconds: atTenth(9) };
}

describe('a report', () => {
  it(
    'equals a recount of imported tickets, in any time zone and across changes of the clocks',
    { timeout: 180_000 },
    async () => {
      const team = await teamDesk();
      const uids = [team.admin.uid, team.lead.uid, team.agent.uid];
      const stories = storiesAmong(uids);
      await store(team, stories);
      const zones = [
        'UTC',
        'Europe/Berlin',
        'America/Santiago',
        'Australia/Lord_Howe',
        'Asia/Kathmandu',
        'Pacific/Kiritimati',
        'America/Adak',
      ];
      for (const timeZone of zones) {
        const dated = datedIn(timeZone, stories);
        for (const [interval, periods, agentUid] of [
          ['day', 112],
          ['week', 17, team.agent.uid],
          ['month', 4],
        ]) {
          const range = { from: '2026-09-02', to: '2026-12-22' };
          const report = await reportOf(team, { ...range, timeZone, interval, agentUid });
          expect(report.periods).toHaveLength(periods);
          expect(report.total).toEqual(recount(dated, range, agentUid));
          expect(report.periods).toEqual(
            report.periods.map(({ from, to }) => ({ from, to, ...recount(dated, { from, to }, agentUid) })),
          );
          expect(report.agents).toMatchObject(
            (agentUid ? [agentUid] : [...uids, null]).map((uid) => ({ uid, ...recount(dated, range, uid) })),
          );
        }
      }
    },
  );

  it('follows real work: notes and undone replies are no answer, and spam is left out', async () => {
    const team = await teamDesk();
    const { agent, lead } = team;
    const ticket = await addTicket(agent, { priority: 'urgent', assigneeUid: agent.uid });
    const spam = await addTicket(agent);
    await note(agent, ticket, 'Looking');
    const { id: itemId } = await reply(agent, ticket, 'Oops');
    await agent.call(ticketEndpoints.withdrawReply, { params: { id: ticket.id, itemId } });
    team.advance(2 * hour);
    for (const it of [ticket, spam]) await reply(lead, it, 'Hello');
    await edit(lead, spam, { folder: 'spam' });
    team.advance(hour);
    await edit(agent, ticket, { status: 'resolved', resolutionNote: 'Done' });
    await team.write((write) => rate(write, ticket.id, { score: 'good' }));
    await addTicket(await join(team, 'Olga', 'admin', 'other'));
    await team.write((write) => removeMember(write, agent));

    const { total, agents, periods } = await reportOf(team);
    expect(total).toEqual({
      ...{ created: 1, resolved: 1, backlog: 0, sla: { met: 1, missed: 1 }, ratings: { good: 1, bad: 0 } },
      firstReply: { count: 1, medianSeconds: 7200, p90Seconds: 7200 },
      resolution: { count: 1, medianSeconds: 10_800, p90Seconds: 10_800 },
    });
    expect(agents.map(({ name, resolved, firstReply }) => [name, resolved, firstReply.count])).toEqual([
      ['Ada', 0, 0],
      ['Lena', 0, 1],
      ['Sam', 1, 0],
    ]);
    expect([periods.length, periods.at(-1)]).toEqual([
      30,
      { from: '2027-01-06', to: '2027-01-06', ...total },
    ]);
  });

  it('cuts weeks at Mondays, ends today at the latest, and names a range that it refuses', async () => {
    const team = await teamDesk();
    team.advance(day);
    const { periods } = await reportOf(team, { from: '2026-12-25', to: '2027-03-01', interval: 'week' });
    expect(periods.map(({ from, to }) => `${from} ${to}`)).toEqual([
      '2026-12-25 2026-12-27',
      '2026-12-28 2027-01-03',
      '2027-01-04 2027-01-07',
    ]);
    const fieldsOf = async (query) =>
      Object.keys((await reportOf(team, query).catch((it) => it)).body.fields);
    for (const from of ['2027-02-01', '2026-02-30', '2001-01-01', '0000-01-01'])
      expect(await fieldsOf({ from })).toEqual(['from']);
    expect(await fieldsOf({ from: '2025-01-01', interval: 'day' })).toEqual(['interval']);
  });

  it('downloads as CSV, in which a name cannot run as a formula', async () => {
    const team = await teamDesk();
    await team.write(async (write) =>
      saveMember(write, await loadMember(write, team.agent.uid), { displayName: '=SUM(1,2)' }),
    );
    await addTicket(team.lead, { assigneeUid: team.agent.uid });
    const { body, headers } = await team.http.inject({
      url: '/api/report.csv?from=2027-01-05&timeZone=Europe/Berlin',
      headers: { authorization: `Bearer ${await team.lead.token()}` },
    });
    expect(headers['content-disposition']).toContain('report-2027-01-05-to-2027-01-06.csv');
    expect(
      parse(body, { bom: true, columns: true }).map((row) =>
        [row.Row, row.From, row.Agent, row.Created].join(),
      ),
    ).toEqual([
      'total,2027-01-05,Everyone,1',
      'day,2027-01-05,Everyone,0',
      'day,2027-01-06,Everyone,1',
      "agent,2027-01-05,'=SUM(1,2),1",
      'agent,2027-01-05,Ada,0',
      'agent,2027-01-05,Lena,0',
    ]);
  });
});
