import { expect, it } from 'vitest';
import { queueEndpoints } from '@desk/core/api/queues';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { addTicket, customerWrites, edit, join, note, reply, teamDesk } from '../../testing/team';

const passageOf = async (agent, { id }, q) =>
  (await agent.call(queueEndpoints.listPassages, { query: { q, ticketIds: id } })).items[0];

it('gives the words around the match as plain text, and says who wrote them', async () => {
  const test = await teamDesk();
  const { agent } = test;
  const ticket = await addTicket(agent, { description: 'Hello' });
  await customerWrites(
    test,
    ticket,
    `${'We tried many things. '.repeat(40)}The café's <b> fuse & plug blew.`,
  );
  await note(agent, ticket, 'Order a spare');
  await edit(agent, ticket, { status: 'resolved', resolutionNote: 'Swapped the cable' });
  expect(await passageOf(agent, ticket, 'CAFE')).toMatchObject({
    kind: 'customer_message',
    text: "…many things. We tried many things. The café's <b> fuse & plug blew.",
  });
  expect(await passageOf(agent, ticket, 'spa')).toMatchObject({ kind: 'internal_note', authorName: 'Sam' });
  expect(await passageOf(agent, ticket, 'cable')).toMatchObject({ kind: 'event', text: 'Swapped the cable' });
  expect(await passageOf(agent, ticket, 'pare')).toBeUndefined();
  expect(await passageOf(agent, ticket, '%')).toBeUndefined();
});

it('prefers the message with the words that the row does not show', async () => {
  const { agent } = await teamDesk();
  const ticket = await addTicket(agent, { subject: 'Printer is jammed', description: 'The toner leaks' });
  await reply(agent, ticket, 'Which printer is jammed?');
  expect((await passageOf(agent, ticket, 'printer jammed toner')).text).toBe('The toner leaks');
});

it('shows no reply that was taken back, and nothing of another workspace', async () => {
  const test = await teamDesk();
  const ticket = await addTicket(test.agent, { description: 'The toner leaks' });
  const { id: itemId } = await reply(test.agent, ticket, 'Wrong customer');
  await test.agent.call(ticketEndpoints.withdrawReply, { params: { id: ticket.id, itemId } });
  expect(await passageOf(test.agent, ticket, 'wrong')).toBeUndefined();
  expect(await passageOf(await join(test, 'Olga', 'admin', 'other'), ticket, 'toner')).toBeUndefined();
});

it('reads the request and the recent end of a long thread, and stops there', async () => {
  const { agent } = await teamDesk();
  const ticket = await addTicket(agent, { description: 'It began with a zeppelin' });
  await note(agent, ticket, 'Out of reach');
  for (let count = 0; count < 45; count++) await note(agent, ticket, `${'filler '.repeat(600)}mark${count}x`);
  expect((await passageOf(agent, ticket, 'zeppelin')).text).toBe('It began with a zeppelin');
  expect((await passageOf(agent, ticket, 'mark20x')).text).toMatch(/filler mark20x$/);
  expect(await passageOf(agent, ticket, 'reach')).toBeUndefined();
});
