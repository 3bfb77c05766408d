import fc from 'fast-check';
import { expect, it } from 'vitest';
import { authEndpoints } from '@desk/core/api/auth';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { priorities, ticketFilterSchema, type Ticket } from '@desk/core/model/ticket';
import { hour } from '@desk/core/model/time';
import { contactWords, wordsOf } from '@desk/core/rules/search-words';
import { filterTickets } from '@desk/core/rules/ticket-filter';
import { addContact, addTicket, edit, teamDesk } from '../../apps/server/src/testing/team';

it('filters and searches on the device exactly as the server does', async () => {
  const team = await teamDesk();
  const { agent, lead } = team;
  const contacts = [
    await addContact(agent, { name: 'Zoë Müller', phone: '+49 30 1234567' }),
    await addContact(agent),
  ];
  const subjects = ['Printer jam', 'Wi-Fi drops', '请求退款', 'Invoice 77', 'Printing is slow'];
  for (let index = 0; index < 30; index++) {
    team.advance(hour);
    const ticket = await addTicket(lead, {
      subject: subjects[index % 5]!,
      contactId: contacts[index % 2]!.id,
      type: index % 7 < 3 ? 'request' : 'ticket',
      assigneeUid: [agent.uid, lead.uid, null][index % 3],
      description: index % 5 < 3 ? '…' : '',
      priority: priorities[(index % 11) % 4],
      tags: [['vip'], ['refund', 'vip'], []][(index % 7) % 3],
      dueAt:
        index % 4 === 3
          ? null
          : new Date(Date.parse(team.desk.now()) + ((index * 7) % 60) * hour).toISOString(),
    });
    if (index % 4 === 0) await edit(lead, ticket, { status: 'resolved', resolutionNote: 'Done' });
    else if (index % 9 < 2) await edit(lead, ticket, { folder: index % 9 ? 'spam' : 'snoozed' });
  }
  async function list(query: object, cursor?: string) {
    const { items, nextCursor } = await agent.call(ticketEndpoints.listTickets, {
      query: { ...query, cursor, limit: 6 },
    });
    return nextCursor ? [...items, ...(await list(query, nextCursor))] : items;
  }
  const all = (await Promise.all(['inbox', 'snoozed', 'spam'].map((folder) => list({ folder })))).flat();
  expect(all).toHaveLength(30);
  const viewer = await agent.call(authEndpoints.getViewer, {});
  const wordsFor = ({ subject, contact }: Ticket) => [...wordsOf(subject), ...contactWords(contact)];
  const choices = {
    q: fc.constantFrom('print', 'wi fi', '退款', 'zoe mul', '030 1234567', '#4', '77', '%'),
    status: fc.constantFrom('new', 'open,pending', 'resolved', ''),
    assignee: fc.constantFrom('me', 'unassigned', 'anyone', lead.uid),
    type: fc.constantFrom('ticket', 'request'),
    contactId: fc.constant(contacts[0]!.id),
    resolvedToday: fc.constantFrom('true', 'false'),
    due: fc.constantFrom('overdue', 'soon', 'today', 'week'),
    priority: fc.constantFrom('urgent', 'low,high'),
    tag: fc.constantFrom('VIP', 'refund', 'unused'),
    needsReply: fc.constantFrom('true', 'false'),
    folder: fc.constantFrom('inbox', 'snoozed', 'spam'),
    sort: fc.constantFrom('updated', 'stale', 'waiting', 'priority', 'due'),
    timeZone: fc.constant('Pacific/Auckland'),
  };
  // A filter that the contract gains must be tried here too.
  expect(Object.keys(choices).sort()).toEqual(Object.keys(ticketFilterSchema.shape).sort());
  const filters = fc.tuple(fc.record(choices), fc.subarray(Object.keys(choices), { maxLength: 4 }));
  await fc.assert(
    fc.asyncProperty(filters, async ([values, names]) => {
      const query = Object.fromEntries(Object.entries(values).filter(([name]) => names.includes(name)));
      const onDevice = filterTickets(all, ticketFilterSchema.parse(query), {
        viewer,
        now: team.desk.now(),
        wordsFor,
      });
      expect(onDevice.map(({ number }) => number)).toEqual((await list(query)).map(({ number }) => number));
    }),
    { seed: 11, numRuns: 500 },
  );
});
