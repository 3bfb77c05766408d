import { expect, it } from 'vitest';
import { queueEndpoints } from '@desk/core/api/queues';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { addTicket, customerWrites, edit, join, note, reply, teamDesk, timelineOf } from '../../testing/team';

const marksOf = async (agent, { id }) =>
  (await agent.call(queueEndpoints.listReadMarks, { query: { ticketIds: id } })).items;
const isUnread = async (agent, ticket) => (await marksOf(agent, ticket))[0].unread;
const mark = (agent, { id }, more = {}) =>
  agent.call(queueEndpoints.markRead, { body: { ticketIds: [id], read: true, ...more } });
const request = { description: 'It eats paper' };

it('is unread for each member until they read it, and again when someone else writes', async () => {
  const test = await teamDesk();
  const { agent, lead } = test;
  const ticket = await addTicket(lead, request);
  await mark(agent, ticket);
  expect([await isUnread(agent, ticket), await isUnread(lead, ticket)]).toEqual([false, true]);
  await edit(lead, ticket, { priority: 'high' });
  expect(await isUnread(agent, ticket)).toBe(false);
  const { id } = await note(lead, ticket, 'Have a look');
  expect(await marksOf(agent, ticket)).toEqual([{ ticketId: ticket.id, unread: true, lastMessageId: id }]);
  await reply(agent, ticket, 'On it');
  expect(await isUnread(agent, ticket)).toBe(false);
  await customerWrites(test, ticket, 'Thanks');
  expect(await isUnread(agent, ticket)).toBe(true);
});

it('stores nothing per member when a message arrives', async () => {
  const test = await teamDesk();
  const ticket = await addTicket(test.lead, request);
  await reply(test.agent, ticket, 'On it');
  await customerWrites(test, ticket, 'Thanks');
  expect(await test.desk.database.db.selectFrom('ticket_reads').selectAll().execute()).toEqual([]);
});

it('reads only up to the item seen, and never backwards', async () => {
  const test = await teamDesk();
  const { agent } = test;
  const ticket = await addTicket(test.lead, request);
  const [{ id: lastSeenItemId }] = await timelineOf(agent, ticket);
  await customerWrites(test, ticket, 'And now it smokes');
  await mark(agent, ticket, { lastSeenItemId });
  expect(await isUnread(agent, ticket)).toBe(true);
  await mark(agent, ticket);
  await mark(agent, ticket, { lastSeenItemId });
  expect(await isUnread(agent, ticket)).toBe(false);
});

it('can be marked unread, also after one’s own reply', async () => {
  const { agent } = await teamDesk();
  const ticket = await addTicket(agent, request);
  const { id } = await reply(agent, ticket, 'Back soon');
  await mark(agent, ticket, { read: false });
  expect(await isUnread(agent, ticket)).toBe(true);
  await mark(agent, ticket, { lastSeenItemId: id });
  expect(await isUnread(agent, ticket)).toBe(false);
});

it('counts neither a reply that was taken back nor a resolved ticket', async () => {
  const { agent, lead, admin } = await teamDesk();
  const ticket = await addTicket(lead, request);
  await mark(agent, ticket);
  const { id: itemId } = await reply(lead, ticket, 'Oops');
  await lead.call(ticketEndpoints.withdrawReply, { params: { id: ticket.id, itemId } });
  expect(await isUnread(agent, ticket)).toBe(false);
  await edit(lead, ticket, { status: 'resolved', resolutionNote: 'Done' });
  expect(await isUnread(admin, ticket)).toBe(false);
});

it("knows nothing of another workspace's tickets", async () => {
  const test = await teamDesk();
  const stranger = await join(test, 'Olga', 'admin', 'other');
  const ticket = await addTicket(test.lead, request);
  await mark(stranger, ticket);
  expect(await marksOf(stranger, ticket)).toEqual([]);
  expect(await test.desk.database.db.selectFrom('ticket_reads').selectAll().execute()).toEqual([]);
});
