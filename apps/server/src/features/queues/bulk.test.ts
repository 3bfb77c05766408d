import { expect, it } from 'vitest';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { addTicket, customerWrites, edit, join, reload, teamDesk, timelineOf } from '../../testing/team';

async function inBulk(agent, tickets, changes) {
  const seen = tickets.map(({ id, version, lastSeenItemId }) => ({ id, version, lastSeenItemId }));
  return (await agent.call(ticketEndpoints.editTickets, { body: { tickets: seen, changes } })).results;
}
const outcomes = (results) => results.map(({ status, code }) => code ?? status);
const resolve = { status: 'resolved', resolutionNote: 'Outage is over' };

it('changes each ticket or refuses it on its own, in the order given', async () => {
  const test = await teamDesk();
  const { lead, admin } = test;
  const [fine, stale, ending] = [await addTicket(lead), await addTicket(lead), await addTicket(lead)];
  await edit(lead, stale, { priority: 'high' });
  await edit(lead, ending, resolve);
  const closed = await edit(admin, ending, { status: 'closed' });
  const foreign = await addTicket(await join(test, 'Olga', 'admin', 'other'));
  const results = await inBulk(lead, [stale, fine, closed, foreign], resolve);
  expect(outcomes(results)).toEqual(['changed', 200, 'ticket_closed', 'not_found']);
  expect(results.map(({ id }) => id)).toEqual([stale.id, fine.id, closed.id, foreign.id]);
  expect(await reload(lead, fine)).toMatchObject({ ...resolve, assigneeUid: lead.uid });
  expect((await timelineOf(lead, fine)).at(-1)).toMatchObject({
    authorId: lead.uid,
    event: { to: 'resolved' },
  });
  expect(await reload(lead, stale)).toMatchObject({ status: 'new', assigneeUid: null });
});

it('asks for the same permissions as one ticket does', async () => {
  const { agent, lead } = await teamDesk();
  const [free, held] = [await addTicket(lead), await addTicket(lead, { assigneeUid: lead.uid })];
  expect(outcomes(await inBulk(agent, [free], { assigneeUid: lead.uid }))).toEqual(['not_permitted']);
  expect(outcomes(await inBulk(agent, [free, held], { assigneeUid: agent.uid }))).toEqual([
    200,
    'not_permitted',
  ]);
  const resolved = await edit(lead, held, resolve);
  expect(outcomes(await inBulk(lead, [resolved], { status: 'closed' }))).toEqual(['not_permitted']);
});

it.each([resolve, { status: 'pending' }, { folder: 'snoozed' }])(
  'buries no unseen message with %j',
  async (changes) => {
    const test = await teamDesk();
    const { lead } = test;
    const seen = async () => {
      const ticket = await addTicket(lead, { assigneeUid: lead.uid, description: 'Help' });
      return { ...ticket, lastSeenItemId: (await timelineOf(lead, ticket)).at(-1).id };
    };
    const [quiet, busy] = [await seen(), await seen()];
    await customerWrites(test, busy, 'One more thing');
    expect(outcomes(await inBulk(lead, [quiet, busy], changes))).toEqual([200, 'changed']);
  },
);

it('takes 200 tickets and refuses more', async () => {
  const { lead } = await teamDesk();
  const { contactId } = await addTicket(lead);
  const tickets = await Promise.all(Array.from({ length: 200 }, () => addTicket(lead, { contactId })));
  await expect(inBulk(lead, [...tickets, tickets[0]], { priority: 'low' })).rejects.toThrow(/^At most 200/);
  await inBulk(lead, tickets, { addTags: ['outage'] });
  const listed = await lead.call(ticketEndpoints.listTickets, { query: { tag: 'outage', limit: 200 } });
  expect(listed.items).toHaveLength(200);
});
