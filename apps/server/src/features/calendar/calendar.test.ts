import { randomUUID } from 'node:crypto';
import ical from 'ical.js';
import { describe, expect, it } from 'vitest';
import { calendarEndpoints } from '@desk/core/api/calendar';
import { overviewEndpoints } from '@desk/core/api/overview';
import { addTicket, edit, join, teamDesk } from '../../testing/team';
import { loadMember, removeMember } from '../members';
import { deleteTicket, loadTicket } from '../tickets';

const at = (time: string) => `2027-01-${time}:00.000Z`;
const add = (agent, title, start, end, more = {}) =>
  agent.call(calendarEndpoints.createCalendarItem, {
    body: { title, startAt: at(start), endAt: at(end), ...more },
  });
const list = (agent, query = {}) => agent.call(calendarEndpoints.listCalendarItems, { query });
const change = (agent, { id }, body) =>
  agent.call(calendarEndpoints.editCalendarItem, { params: { id }, body });
const remove = (agent, { id }) => agent.call(calendarEndpoints.deleteCalendarItem, { params: { id } });
const titles = (items) => items.map(({ title }) => title);

it('lists what reaches into a day, earliest first, a page at a time', async () => {
  const { agent } = await teamDesk();
  await add(agent, 'Ends at midnight', '06T23:00', '07T00:00');
  await add(agent, 'Call', '07T09:00', '07T09:15');
  await add(agent, 'Same time', '07T09:00', '07T10:00');
  await add(agent, 'Trade fair', '04T08:00', '09T18:00');
  await add(agent, 'Starts at midnight', '08T00:00', '08T01:00');
  const day = { from: '2027-01-07T01:00:00+01:00', to: at('08T00:00'), limit: 2 };
  const first = await list(agent, day);
  const rest = await list(agent, { ...day, cursor: first.nextCursor });
  expect(titles([...first.items, ...rest.items])).toEqual(['Trade fair', 'Call', 'Same time']);
});

it('shows the next three on the overview, counting one that is under way', async () => {
  const { agent, lead } = await teamDesk();
  for (const hour of ['13', '09', '12', '11']) await add(agent, hour, `06T${hour}:00`, `06T${hour}:30`);
  await add(agent, 'Under way', '06T09:45', '06T10:15');
  await add(lead, 'Not mine', '06T10:00', '06T10:15');
  const { upcoming } = await agent.call(overviewEndpoints.getOverview, { query: {} });
  expect(titles(upcoming)).toEqual(['Under way', '11', '12']);
});

it('creates an item once, however often its id arrives, and keeps it from everyone else', async () => {
  const { agent, admin } = await teamDesk();
  const id = randomUUID();
  const item = await add(agent, 'Dentist', '07T09:00', '07T10:00', { id });
  expect(await add(agent, 'Dentist', '07T09:00', '07T10:00', { id })).toEqual(item);
  await expect(add(admin, 'Mine', '07T09:00', '07T10:00', { id })).rejects.toMatchObject({ status: 409 });
  await expect(admin.call(calendarEndpoints.getCalendarItem, { params: { id } })).rejects.toThrow(
    'Not found',
  );
  await expect(change(admin, item, { version: 1, title: 'Mine' })).rejects.toThrow('Not found');
  await expect(remove(admin, item)).rejects.toThrow('Not found');
  expect([(await list(agent)).items, (await list(admin)).items]).toEqual([[item], []]);
});

it('checks the version and both ends on an edit, and deletes', async () => {
  const { agent } = await teamDesk();
  const item = await add(agent, 'Call', '07T09:00', '07T10:00');
  await expect(change(agent, item, { version: 1, startAt: at('07T10:00') })).rejects.toThrow(
    'after the start',
  );
  await expect(change(agent, item, { version: 1, endAt: '2027-03-01T00:00:00Z' })).rejects.toThrow('31 days');
  expect(await change(agent, item, { version: 1, title: 'Visit' })).toMatchObject({
    title: 'Visit',
    version: 2,
  });
  await expect(change(agent, item, { version: 1, title: 'Late' })).rejects.toThrow('Changed by someone else');
  await remove(agent, item);
  expect((await list(agent)).items).toEqual([]);
});

it('links an item to a ticket of the workspace, and keeps the item when the ticket goes', async () => {
  const desk = await teamDesk();
  const foreign = await addTicket(await join(desk, 'Olga', 'admin', 'other'));
  await expect(add(desk.agent, 'Call', '07T09:00', '07T10:00', { ticketId: foreign.id })).rejects.toThrow(
    'Ticket is not in this workspace',
  );
  const { id: ticketId } = await addTicket(desk.agent);
  await add(desk.agent, 'Other', '08T09:00', '08T10:00');
  await add(desk.agent, 'Call', '07T09:00', '07T10:00', { ticketId });
  expect((await list(desk.agent, { ticketId })).items).toMatchObject([
    { title: 'Call', ticket: { number: 1, subject: 'Printer is jammed' } },
  ]);
  await desk.write(async (write) => deleteTicket(write, await loadTicket(write, ticketId)));
  expect((await list(desk.agent)).items[0]).toMatchObject({ title: 'Call', ticketId: null, ticket: null });
});

it("lists the member's own and the unassigned tickets that are due, and no resolved ones", async () => {
  const { agent, lead } = await teamDesk();
  const due = (subject, time, assigneeUid) => addTicket(lead, { subject, dueAt: at(time), assigneeUid });
  await due('Mine', '07T12:00', agent.uid);
  await due('Nobody', '07T09:00', null);
  await due('Also mine', '07T09:00', agent.uid);
  await due('Colleague', '07T10:00', lead.uid);
  await due('Later', '08T00:00', agent.uid);
  await due('Earlier', '06T23:59', agent.uid);
  await edit(agent, await due('Done', '07T11:00', agent.uid), { status: 'resolved', resolutionNote: 'Done' });
  const subjects = [];
  let cursor;
  do {
    const query = { from: at('07T00:00'), to: at('08T00:00'), limit: 1, cursor };
    const page = await agent.call(calendarEndpoints.listDueTickets, { query });
    subjects.push(...page.items.map(({ subject }) => subject));
    cursor = page.nextCursor;
  } while (cursor);
  expect(subjects).toEqual(['Nobody', 'Also mine', 'Mine']);
});

describe('the feed', () => {
  const open = async (agent) => (await agent.call(calendarEndpoints.openCalendarFeed, {})).url;
  const fetchFeed = ({ http }, url) => http.inject(new URL(url).pathname);
  const calendarIn = (text) => new ical.Component(ical.parse(text));

  it('is a valid calendar while empty', async () => {
    const desk = await teamDesk();
    const { body, headers } = await fetchFeed(desk, await open(desk.agent));
    expect(headers['content-type']).toBe('text/calendar; charset=utf-8');
    expect(body).toMatch(/^BEGIN:VCALENDAR\r\nVERSION:2\.0\r\nPRODID:.*END:VCALENDAR\r\n$/s);
    expect(calendarIn(body).getAllSubcomponents()).toHaveLength(1);
  });

  it("holds the owner's items and due tickets, with titles as text and nothing that a customer wrote", async () => {
    const desk = await teamDesk();
    const ticket = await addTicket(desk.agent, { subject: 'CANARY', assigneeUid: desk.agent.uid });
    const title = `a;b,c\\n END:VEVENT ${'訪問😀é'.repeat(20)} ${'x'.repeat(70)}`;
    const item = await add(desk.agent, title, '07T09:00', '07T10:00', { ticketId: ticket.id });
    await add(desk.lead, 'CANARY', '07T09:00', '07T10:00');
    const { body } = await fetchFeed(desk, await open(desk.agent));
    const events = calendarIn(body).getAllSubcomponents('vevent');
    expect(
      events.map((it) => new ical.Event(it)).map((it) => [it.uid, it.summary, `${it.startDate}`]),
    ).toEqual([
      [item.id, `${title} (#1)`, '2027-01-07T09:00:00Z'],
      [`due-${ticket.id}`, 'Ticket #1 is due', '2027-01-07T10:00:00Z'],
    ]);
    expect(body).toContain('SUMMARY:a\\;b\\,c\\\\n END:VEVENT');
    expect(body).not.toContain('CANARY');
    expect(body.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  });

  it('stops at a new address, at revoking and at removal, and stays out of the log', async () => {
    const desk = await teamDesk();
    const status = async (url) => (await fetchFeed(desk, url)).statusCode;
    const [first, second] = [await open(desk.agent), await open(desk.agent)];
    expect([await status(first), await status(second)]).toEqual([404, 200]);
    expect(await desk.agent.call(calendarEndpoints.getCalendarFeed, {})).toEqual({ url: second });
    expect(await desk.lead.call(calendarEndpoints.getCalendarFeed, {})).toEqual({ url: null });
    await desk.agent.call(calendarEndpoints.revokeCalendarFeed, {});
    expect(await status(second)).toBe(404);
    const third = await open(desk.agent);
    await desk.write(async (write) => removeMember(write, await loadMember(write, desk.agent.uid)));
    expect(await status(third)).toBe(404);
    expect(desk.logLines.join()).not.toContain(second.split('/').at(-2));
  });
});
