import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { overviewEndpoints } from '@desk/core/api/overview';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { second } from '@desk/core/model/time';
import {
  addContact,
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
import { removeMember } from '../members';

const resolve = { status: 'resolved', resolutionNote: 'Replaced the roller' };
const lines = async (agent, ticket) =>
  (await timelineOf(agent, ticket)).map((item) => `${item.authorName}: ${item.bodyHtml}`);

describe('a ticket', () => {
  it('starts new, numbered within its workspace, with the description as its first item', async () => {
    const desk = await teamDesk();
    await addTicket(await join(desk, 'Olga', 'admin', 'other'));
    const ticket = await addTicket(desk.agent, { description: 'It says <error> & stops' });
    expect(ticket).toMatchObject({
      number: 1,
      status: 'new',
      priority: 'normal',
      type: 'ticket',
      version: 1,
    });
    expect(await lines(desk.agent, ticket)).toEqual([
      'Casey Customer: <p>It says &lt;error&gt; &amp; stops</p>',
    ]);
  });

  it('is created once for one client id', async () => {
    const { agent } = await teamDesk();
    const fields = { id: randomUUID(), contactId: (await addContact(agent)).id };
    const both = await Promise.all([addTicket(agent, fields), addTicket(agent, fields)]);
    expect(both.map(({ number }) => number)).toEqual([1, 1]);
  });

  it('starts open with an assignee', async () => {
    const { lead, agent } = await teamDesk();
    expect(await addTicket(lead, { assigneeUid: agent.uid })).toMatchObject({ status: 'open', version: 1 });
    await expect(addTicket(agent, { assigneeUid: lead.uid })).rejects.toThrow('Not permitted');
  });

  it('can be taken, but not handed on, without tickets.assign', async () => {
    const { lead, agent } = await teamDesk();
    const ticket = await addTicket(agent);
    await expect(edit(agent, ticket, { assigneeUid: lead.uid })).rejects.toThrow('Not permitted');
    expect(await edit(agent, ticket, { assigneeUid: agent.uid })).toMatchObject({
      status: 'open',
      version: 2,
    });
    await edit(lead, ticket, { assigneeUid: lead.uid });
    await expect(edit(agent, ticket, { assigneeUid: agent.uid })).rejects.toThrow('Not permitted');
    await expect(edit(agent, ticket, { assigneeUid: agent.uid, version: 1 })).rejects.toThrow(
      'Changed by someone else',
    );
  });

  it('is assigned and resolved in one step when new, but only with a note', async () => {
    const { agent } = await teamDesk();
    const ticket = await addTicket(agent);
    await expect(edit(agent, ticket, { status: 'resolved' })).rejects.toThrow('Resolution note is required');
    expect(await edit(agent, ticket, resolve)).toMatchObject({
      ...resolve,
      assigneeUid: agent.uid,
      version: 2,
    });
    expect(await lines(agent, ticket)).toEqual([
      'Sam: took this',
      'Sam: opened this',
      'Sam: resolved this<p>Replaced the roller</p>',
    ]);
  });

  it('reopens when the customer writes again', async () => {
    const desk = await teamDesk();
    const ticket = await edit(desk.agent, await addTicket(desk.agent), resolve);
    const reopened = await customerWrites(desk, ticket, 'Still jammed');
    expect(reopened).toMatchObject({ id: ticket.id, status: 'open', resolvedAt: null, resolutionNote: null });
  });

  it('is closed only on the web, and then a customer starts a linked ticket', async () => {
    const desk = await teamDesk();
    const ticket = await edit(desk.agent, await addTicket(desk.agent), resolve);
    await expect(edit(desk.lead, ticket, { status: 'closed' })).rejects.toThrow('Not permitted');
    expect(await edit(desk.admin, ticket, { status: 'closed' })).toMatchObject({
      resolvedAt: ticket.resolvedAt,
    });
    await expect(edit(desk.admin, ticket, { priority: 'low' })).rejects.toThrow('closed');
    await expect(note(desk.admin, ticket, 'Late thought')).rejects.toThrow('closed');
    expect(await customerWrites(desk, ticket, 'Again')).toMatchObject({
      number: 2,
      status: 'new',
      followsTicketId: ticket.id,
    });
  });

  it('refuses an edit of an old version, which a message alone does not raise', async () => {
    const { agent, lead } = await teamDesk();
    const ticket = await addTicket(agent);
    await note(lead, ticket, 'Looking');
    await edit(lead, ticket, { version: 1, priority: 'high' });
    await expect(edit(agent, ticket, { version: 1, subject: 'Other' })).rejects.toMatchObject({
      status: 409,
      message: 'Changed by someone else',
    });
  });

  it('is not resolved over a message that the agent has not seen', async () => {
    const desk = await teamDesk();
    const ticket = await addTicket(desk.agent);
    const seen = await reply(desk.agent, ticket, 'Try this');
    await customerWrites(desk, ticket, 'It got worse');
    await expect(edit(desk.agent, ticket, { ...resolve, lastSeenItemId: seen.id })).rejects.toMatchObject({
      status: 409,
    });
    const newest = (await timelineOf(desk.agent, ticket)).at(-1);
    expect(await edit(desk.agent, ticket, { ...resolve, lastSeenItemId: newest.id })).toMatchObject(resolve);
  });

  it('shows an edited description first, even one added later', async () => {
    const { agent } = await teamDesk();
    const ticket = await addTicket(agent);
    await note(agent, ticket, 'Phoned in');
    await edit(agent, ticket, { description: 'First' });
    await edit(agent, ticket, { description: 'Second' });
    expect((await lines(agent, ticket))[0]).toBe('Casey Customer: <p>Second</p>');
  });

  it('leaves a removed member when unresolved, or once reopened', async () => {
    const desk = await teamDesk();
    const open = await addTicket(desk.agent, { assigneeUid: desk.agent.uid });
    const resolved = await edit(desk.agent, await addTicket(desk.agent), resolve);
    await desk.write((write) => removeMember(write, desk.agent));
    expect(await lines(desk.lead, open)).toEqual([
      'Sam: took this',
      'Sam: opened this',
      'The desk: unassigned this',
    ]);
    expect((await reload(desk.lead, resolved)).assigneeUid).toBe(desk.agent.uid);
    expect(await customerWrites(desk, resolved, 'Back again')).toMatchObject({
      status: 'open',
      assigneeUid: null,
    });
    await expect(edit(desk.lead, open, { assigneeUid: desk.agent.uid })).rejects.toThrow(
      'Assignee is not a member',
    );
  });

  it('does not exist for another workspace', async () => {
    const desk = await teamDesk();
    const ticket = await addTicket(desk.agent);
    const olga = await join(desk, 'Olga', 'admin', 'other');
    for (const attempt of [reload, timelineOf, (agent) => reply(agent, ticket, 'Hi')]) {
      await expect(attempt(olga, ticket)).rejects.toMatchObject({ status: 404 });
    }
    await expect(addTicket(olga, { contactId: ticket.contactId })).rejects.toThrow(
      'Contact is not in this workspace',
    );
    await expect(addTicket(olga, { id: ticket.id })).rejects.toMatchObject({ status: 409 });
    await expect(edit(desk.lead, ticket, { assigneeUid: olga.uid })).rejects.toMatchObject({ status: 400 });
  });

  it('counts as resolved today in the zone of the device, also on a 25-hour day', async () => {
    const desk = await teamDesk();
    for (const instant of ['2027-10-30T21:59:00Z', '2027-10-30T22:00:00Z', '2027-10-31T22:59:00Z']) {
      desk.setTime(instant);
      await edit(desk.agent, await addTicket(desk.agent), resolve);
    }
    for (const [timeZone, numbers] of [
      ['Europe/Berlin', [3, 2]],
      ['UTC', [3]],
    ]) {
      const { counts } = await desk.agent.call(overviewEndpoints.getOverview, { query: { timeZone } });
      const { items } = await desk.agent.call(ticketEndpoints.listTickets, {
        query: { resolvedToday: 'true', timeZone },
      });
      expect([counts.resolvedToday, items.map(({ number }) => number)]).toEqual([numbers.length, numbers]);
    }
  });
});

describe('a message', () => {
  it('takes an unassigned ticket if it is a reply, and moves nothing if it is a note', async () => {
    const { agent } = await teamDesk();
    const ticket = await addTicket(agent);
    await note(agent, ticket, 'Hmm');
    expect(await reload(agent, ticket)).toMatchObject({ status: 'new', assigneeUid: null });
    await reply(agent, ticket, 'On it');
    expect(await reload(agent, ticket)).toMatchObject({ status: 'open', assigneeUid: agent.uid });
  });

  it('is stored once, however often its id arrives', async () => {
    const desk = await teamDesk();
    const [ticket, id] = [await addTicket(desk.agent), randomUUID()];
    await Promise.all([1, 2, 3].map(() => reply(desk.agent, ticket, 'Once', { id })));
    await desk.restart();
    expect(await reply(desk.agent, ticket, 'Changed', { id })).toMatchObject({ id, bodyHtml: '<p>Once</p>' });
    expect((await timelineOf(desk.agent, ticket)).filter(({ kind }) => kind === 'agent_reply')).toHaveLength(
      1,
    );
    await expect(reply(desk.agent, await addTicket(desk.agent), 'Once', { id })).rejects.toMatchObject({
      status: 409,
    });
  });

  it('keeps formatting and loses everything active', async () => {
    const { agent } = await teamDesk();
    const ticket = await addTicket(agent);
    const bodyHtml =
      '<p onclick="x()"><b>Hi</b><script>x()</script><a href="javascript:x()">you</a><img src=x onerror=x()></p>';
    expect((await reply(agent, ticket, '', { bodyHtml })).bodyHtml).toBe('<p><b>Hi</b><a>you</a></p>');
    await expect(reply(agent, ticket, '', { bodyHtml: '<p>&nbsp;<br></p>' })).rejects.toThrow(
      'Message is required',
    );
  });

  it('is held if it is a reply and a colleague has written since', async () => {
    const { agent, lead } = await teamDesk();
    const ticket = await addTicket(agent, { description: 'Help' });
    const [{ id: lastSeenItemId }] = await timelineOf(agent, ticket);
    await reply(lead, ticket, 'Mine', { lastSeenItemId });
    await reply(lead, ticket, 'And another', { lastSeenItemId });
    await expect(reply(agent, ticket, 'No, mine', { lastSeenItemId })).rejects.toMatchObject({
      body: { code: 'reply_held' },
    });
    await expect(
      reply(agent, ticket, 'Noted', { lastSeenItemId, kind: 'internal_note' }),
    ).resolves.toHaveProperty('id');
  });

  it('can be taken back by its author for ten seconds, and its id stays spent', async () => {
    const desk = await teamDesk();
    const ticket = await addTicket(desk.agent);
    const withdraw = (agent, { id }) =>
      agent.call(ticketEndpoints.withdrawReply, { params: { id: ticket.id, itemId: id } });
    const [hasty, final] = [
      await reply(desk.agent, ticket, 'Hasty'),
      await reply(desk.agent, ticket, 'Final'),
    ];
    await expect(withdraw(desk.lead, hasty)).rejects.toThrow('Not permitted');
    await withdraw(desk.agent, hasty);
    desk.advance(10 * second);
    await expect(withdraw(desk.agent, final)).rejects.toThrow('Too late to undo');
    await expect(reply(desk.agent, ticket, 'Hasty', { id: hasty.id })).rejects.toThrow('taken back');
    expect((await lines(desk.agent, ticket)).join()).not.toContain('Hasty');
  });

  it('is paged from the newest, oldest first within a page', async () => {
    const { agent } = await teamDesk();
    const ticket = await addTicket(agent);
    for (const text of '12345') await note(agent, ticket, text);
    const page = (cursor) =>
      agent.call(ticketEndpoints.getTimeline, { params: { id: ticket.id }, query: { limit: 3, cursor } });
    const newest = await page();
    const older = await page(newest.nextCursor);
    expect([newest, older].map(({ items }) => items.map(({ bodyHtml }) => bodyHtml[3]).join(''))).toEqual([
      '345',
      '12',
    ]);
    expect(older.nextCursor).toBeNull();
  });
});
