import { expect, it } from 'vitest';
import { queueEndpoints } from '@desk/core/api/queues';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { minute } from '@desk/core/model/time';
import { addTicket, customerWrites, edit, note, reload, reply, teamDesk } from '../../testing/team';

/** The queue's subjects, having checked that the count and the longest wait agree with it. */
async function queueOf(agent) {
  const { items } = await agent.call(ticketEndpoints.listTickets, { query: { needsReply: 'true' } });
  expect(await agent.call(queueEndpoints.getNeedsReply, {})).toEqual({
    count: items.length,
    waitingSince: items[0]?.waitingSince ?? null,
  });
  return items.map(({ subject }) => subject);
}

async function waitingTickets(test, ...subjects) {
  const tickets = [];
  for (const subject of subjects) {
    tickets.push(await customerWrites(test, await addTicket(test.lead, { subject }), 'Help'));
    test.advance(minute);
  }
  return tickets;
}

it('puts the longest wait first, which neither a note nor a second message resets', async () => {
  const test = await teamDesk();
  const { agent } = test;
  const [first, second] = await waitingTickets(test, 'First', 'Second', 'Third');
  await customerWrites(test, first, 'Anyone?');
  await note(agent, second, 'Tricky');
  expect(await queueOf(agent)).toEqual(['First', 'Second', 'Third']);
  await reply(agent, first, 'Here');
  expect(await queueOf(agent)).toEqual(['Second', 'Third']);
  test.advance(minute);
  await customerWrites(test, first, 'Still broken');
  expect(await queueOf(agent)).toEqual(['Second', 'Third', 'First']);
});

it('gives a ticket its old place back when the reply is undone', async () => {
  const test = await teamDesk();
  const [first] = await waitingTickets(test, 'First', 'Second');
  const { id: itemId } = await reply(test.agent, first, 'Oops');
  await test.agent.call(ticketEndpoints.withdrawReply, { params: { id: first.id, itemId } });
  expect(await queueOf(test.agent)).toEqual(['First', 'Second']);
  expect((await reload(test.agent, first)).waitingSince).toBe(first.waitingSince);
});

it('leaves out what is resolved, snoozed or spam, until it returns', async () => {
  const test = await teamDesk();
  const { lead } = test;
  const [resolved, snoozed, spam] = await waitingTickets(test, 'Resolved', 'Snoozed', 'Spam');
  await edit(lead, resolved, { status: 'resolved', resolutionNote: 'By phone' });
  await edit(lead, snoozed, { folder: 'snoozed' });
  await edit(lead, spam, { folder: 'spam' });
  expect(await queueOf(lead)).toEqual([]);
  await customerWrites(test, resolved, 'It is back');
  await edit(lead, snoozed, { folder: 'inbox' });
  await edit(lead, spam, { folder: 'inbox' });
  expect(await queueOf(lead)).toEqual(['Snoozed', 'Spam', 'Resolved']);
});
