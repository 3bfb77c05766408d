import { describe, expect, it } from 'vitest';
import { calendarEndpoints } from '@desk/core/api/calendar';
import { day, hour } from '@desk/core/model/time';
import { addTicket, customerWrites, edit, reload, teamDesk } from '../../testing/team';
import { alertsOf, numbersListed } from '../../testing/triage';

const noon = '2027-01-06T12:00:00.000Z';
const snooze = (agent, ticket, snoozedUntil = noon) =>
  edit(agent, ticket, { folder: 'snoozed', snoozedUntil });
const wakings = async (agent) => (await alertsOf(agent)).filter((text) => text.includes('snooze'));

describe('a snoozed ticket', () => {
  it('comes back at its time, also after a restart, and tells the assignee or whoever snoozed it once', async () => {
    const desk = await teamDesk();
    const { agent, lead } = desk;
    await snooze(lead, await addTicket(lead, { assigneeUid: agent.uid }));
    await snooze(lead, await addTicket(lead));
    desk.advance(2 * hour - 1);
    await desk.runJobs();
    expect(await numbersListed(agent)).toEqual([]);
    await desk.restart();
    desk.advance(1);
    await Promise.all([desk.runJobs(), desk.runJobs()]);
    expect(await numbersListed(agent)).toEqual([2, 1]);
    expect([await wakings(agent), await wakings(lead)]).toEqual([
      ['#1 is back from its snooze: Printer is jammed'],
      ['#2 is back from its snooze: Printer is jammed'],
    ]);
  });

  it("comes back with the customer's answer, and then not again", async () => {
    const desk = await teamDesk();
    const { agent } = desk;
    const [timed, untimed] = [
      await snooze(agent, await addTicket(agent)),
      await snooze(agent, await addTicket(agent), null),
    ];
    await customerWrites(desk, timed, 'Here it is');
    desk.advance(day);
    await desk.runJobs();
    expect([await numbersListed(agent), await wakings(agent)]).toEqual([[1], []]);
    await customerWrites(desk, untimed, 'Here it is');
    expect((await reload(agent, untimed)).folder).toBe('inbox');
  });

  it("is on its holder's calendar and in their feed", async () => {
    const desk = await teamDesk();
    const { agent, lead } = desk;
    await snooze(agent, await addTicket(agent, { assigneeUid: agent.uid }));
    await snooze(agent, await addTicket(agent));
    await snooze(agent, await addTicket(agent), '2027-02-01T09:00:00Z');
    await snooze(lead, await addTicket(lead, { assigneeUid: lead.uid }));
    await snooze(agent, await addTicket(agent), null);
    const list = (query) =>
      agent.call(calendarEndpoints.listSnoozedTickets, { query: { to: '2027-01-07T00:00:00Z', ...query } });
    const first = await list({ limit: 1 });
    const rest = await list({ cursor: first.nextCursor });
    expect([...first.items, ...rest.items].map(({ number }) => number)).toEqual([1, 2]);

    const { url } = await agent.call(calendarEndpoints.openCalendarFeed, {});
    const { body } = await desk.http.inject(new URL(url).pathname);
    expect(body).toContain('DTSTART:20270106T120000Z\r\nSUMMARY:Ticket #1 is back from its snooze');
    expect(body).not.toMatch(/#4|#5|Printer/);
  });
});
