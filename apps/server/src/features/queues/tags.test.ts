import { expect, it } from 'vitest';
import { queueEndpoints } from '@desk/core/api/queues';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { addTicket, edit, join, teamDesk } from '../../testing/team';

const tagsInUse = (agent, query = {}) => agent.call(queueEndpoints.listTags, { query });
const tagged = async (agent, query) =>
  (await agent.call(ticketEndpoints.listTickets, { query })).items.map(({ subject }) => subject);

it('treats spellings of a tag as one, and follows each change in lists and searches', async () => {
  const { agent } = await teamDesk();
  const ticket = await addTicket(agent, { subject: 'Refund', tags: ['VIP', ' vip ', 'Billing'] });
  await addTicket(agent, { subject: 'Refund too', tags: ['billing'] });
  expect(ticket.tags).toEqual(['billing', 'vip']);
  expect(await tagged(agent, { tag: 'Vip' })).toEqual(['Refund']);
  expect((await edit(agent, ticket, { addTags: ['late'], removeTags: ['VIP'] })).tags).toEqual([
    'billing',
    'late',
  ]);
  expect(await tagged(agent, { tag: 'vip' })).toEqual([]);
  expect(await tagged(agent, { tag: 'late', q: 'refund' })).toEqual(['Refund']);
  await edit(agent, ticket, { priority: 'urgent' });
  expect(await tagged(agent, { tag: 'billing', priority: 'normal' })).toEqual(['Refund too']);
  expect((await tagsInUse(agent)).items).toEqual(['billing', 'late']);
});

it('lists each tag once, a page at a time, and by its beginning', async () => {
  const test = await teamDesk();
  const { agent } = test;
  await addTicket(await join(test, 'Olga', 'admin', 'other'), { tags: ['billing secret'] });
  await addTicket(agent, { tags: ['bug', 'billing', 'app', '100%'] });
  await addTicket(agent, { tags: ['bug', 'bill', 'crash'] });
  const first = await tagsInUse(agent, { limit: 4 });
  const rest = await tagsInUse(agent, { limit: 4, cursor: first.nextCursor });
  expect([first.items, rest]).toEqual([
    ['100%', 'app', 'bill', 'billing'],
    { items: ['bug', 'crash'], nextCursor: null },
  ]);
  expect(await tagsInUse(agent, { q: 'BI', limit: 2 })).toEqual({
    items: ['bill', 'billing'],
    nextCursor: null,
  });
  expect((await tagsInUse(agent, { q: '%' })).items).toEqual([]);
});

it('refuses a tag too many or too long', async () => {
  const { agent } = await teamDesk();
  const ticket = await addTicket(agent, { tags: Array.from({ length: 20 }, (_, index) => `tag ${index}`) });
  await expect(edit(agent, ticket, { addTags: ['more'] })).rejects.toThrow(
    'A ticket can have at most 20 tags',
  );
  await expect(edit(agent, ticket, { tags: ['x'.repeat(41)] })).rejects.toThrow(
    'Tag can have at most 40 characters',
  );
});
