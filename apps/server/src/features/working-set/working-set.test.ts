import { expect, it } from 'vitest';
import { contactEndpoints } from '@desk/core/api/contacts';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { workingSetEndpoints } from '@desk/core/api/working-set';
import { workingSetLimits } from '@desk/core/model/working-set';
import { addContact, addTicket, edit, join, reply, teamDesk, timelineOf } from '../../testing/team';

const { getWorkingSet, getThreads } = workingSetEndpoints;

it("holds the member's unresolved tickets, however old, and the most recent others", async () => {
  const team = await teamDesk();
  const contactId = (await addContact(team.agent)).id;
  const own = await addTicket(team.agent, { contactId, assigneeUid: team.agent.uid });
  const done = await addTicket(team.agent, { contactId, assigneeUid: team.agent.uid });
  await edit(team.agent, done, { status: 'resolved', resolutionNote: 'Done' });
  const recent: string[] = [];
  while (recent.length < workingSetLimits.others)
    recent.unshift((await addTicket(team.lead, { contactId })).id);
  const { tickets } = await team.agent.call(getWorkingSet, { query: {} });
  expect(tickets).toEqual([own.id, ...recent].map((id) => ({ id, changed: true })));
});

it('marks what changed since a cursor, also where the ticket itself did not', async () => {
  const team = await teamDesk();
  const [ticket] = [await addTicket(team.agent), await addTicket(team.agent)];
  const sent = await reply(team.agent, ticket, 'Oops');
  const { cursor: after } = await team.agent.call(getWorkingSet, { query: {} });
  const changed = async () =>
    (await team.agent.call(getWorkingSet, { query: { after } })).tickets
      .filter((each) => each.changed)
      .map(({ id }) => id);
  expect(await changed()).toEqual([]);
  await team.agent.call(ticketEndpoints.withdrawReply, { params: { id: ticket.id, itemId: sent.id } });
  expect(await changed()).toEqual([ticket.id]);
});

it("gives each thread as its own endpoints would, and none of another workspace's", async () => {
  const team = await teamDesk();
  const ticket = await addTicket(team.agent, { description: 'It grinds' });
  const foreign = await addTicket(await join(team, 'Olga', 'agent', 'other'));
  const contact = await team.agent.call(contactEndpoints.getContact, { params: { id: ticket.contactId } });
  const { items } = await team.agent.call(getThreads, {
    query: { ids: [foreign.id, ticket.id, 'gone'].join() },
  });
  expect(items).toEqual([
    { ticket, contact, timeline: { items: await timelineOf(team.agent, ticket), nextCursor: null } },
  ]);
  const tooMany = team.agent.call(getThreads, { query: { ids: [...Array(26).keys()].join() } });
  await expect(tooMany).rejects.toThrow('At most 25 tickets can be asked for at once');
});
