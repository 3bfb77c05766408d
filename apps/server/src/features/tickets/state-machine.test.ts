import fc from 'fast-check';
import { expect, it } from 'vitest';
import { overviewEndpoints } from '@desk/core/api/overview';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { isRefusal } from '@desk/core/model/refusal';
import { statuses } from '@desk/core/model/ticket';
import { hour } from '@desk/core/model/time';
import {
  addTicket,
  customerWrites,
  edit,
  join,
  note,
  reload,
  reply,
  teamDesk,
  timelineOf,
} from '../../testing/team';

// Written out from the specification, apart from the rule that the server uses.
const legalMoves = [
  'new>open',
  'open>pending',
  'pending>open',
  'open>resolved',
  'pending>resolved',
  'resolved>open',
  'resolved>closed',
];

const command = fc.record({
  action: fc.constantFrom(
    'create',
    'assign',
    'unassign',
    'reply',
    'note',
    'customer',
    'wait',
    'resolved',
    ...statuses,
  ),
  by: fc.nat(2),
  other: fc.nat(2),
  ticket: fc.nat(2),
});

it('keeps to the legal moves and to true counts under any sequence of commands', async () => {
  const desk = await teamDesk();
  const seenMoves = new Set();
  let run = 0;

  // Each batch is sent at once, so its commands race.
  const batches = fc.array(fc.array(command, { minLength: 1, maxLength: 3 }), {
    minLength: 15,
    maxLength: 25,
  });
  const property = fc.asyncProperty(batches, async (sequence) => {
    const workspace = `run${run++}`;
    const team = [];
    for (const role of ['admin', 'lead', 'agent']) team.push(await join(desk, role, role, workspace));
    const made = [await addTicket(team[0])];

    async function perform({ action, by, other, ticket: index }) {
      const [agent, ticket] = [team[by], made[index % made.length]];
      if (action === 'create')
        return made.push(await addTicket(agent, { assigneeUid: other ? null : agent.uid }));
      if (action === 'assign') return edit(agent, ticket, { assigneeUid: team[other].uid });
      if (action === 'unassign') return edit(agent, ticket, { assigneeUid: null });
      if (action === 'reply') return reply(agent, ticket, 'Reply');
      if (action === 'note') return note(agent, ticket, 'Note');
      if (action === 'customer') return customerWrites(desk, await reload(agent, ticket), 'Hello');
      if (action === 'wait') return undefined;
      return edit(agent, ticket, {
        status: action,
        resolutionNote: action === 'resolved' ? 'Done' : undefined,
      });
    }
    for (const batch of sequence) {
      if (batch[0].action === 'wait') desk.advance(9 * hour);
      for (const result of await Promise.allSettled(batch.map(perform))) {
        if (result.status === 'rejected' && !(isRefusal(result.reason) && result.reason.status < 500))
          throw result.reason;
      }
    }

    const list = async (query) =>
      (await team[0].call(ticketEndpoints.listTickets, { query: { ...query, limit: 200 } })).items;
    const all = await list({});
    for (const ticket of all) {
      let status = 'new';
      for (const { event } of await timelineOf(team[0], ticket)) {
        if (event?.type !== 'status') continue;
        expect(legalMoves).toContain(`${status}>${event.to}`);
        seenMoves.add(`${status}>${event.to}`);
        status = event.to;
      }
      const finished = status === 'resolved' || status === 'closed';
      expect([ticket.status, ticket.resolvedAt !== null, ticket.resolutionNote !== null]).toEqual([
        status,
        finished,
        finished,
      ]);
      if (status === 'new') expect(ticket.assigneeUid).toBeNull();
    }
    expect(all.map(({ number }) => number).sort((a, b) => a - b)).toEqual(all.map((_, index) => index + 1));

    const having = (...wanted) => all.filter(({ status }) => wanted.includes(status));
    const { counts } = await team[0].call(overviewEndpoints.getOverview, { query: { timeZone: 'UTC' } });
    expect(counts).toEqual({
      new: having('new').length,
      open: having('open', 'pending').length,
      resolvedToday: all.filter(({ resolvedAt }) => resolvedAt?.startsWith(desk.desk.now().slice(0, 10)))
        .length,
    });
    for (const status of statuses) expect(await list({ q: 'printer', status })).toEqual(having(status));
  });

  await fc.assert(property, { seed: 20270106, numRuns: 15 });
  expect([...seenMoves].sort()).toEqual([...legalMoves].sort());
});
