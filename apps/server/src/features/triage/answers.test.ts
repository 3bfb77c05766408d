import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { triageEndpoints as api } from '@desk/core/api/triage';
import { timelineLimits } from '@desk/core/model/timeline';
import { mailDesk } from '../../testing/mail-desk';
import { addTicket, customerWrites, edit, reload, teamDesk, timelineOf } from '../../testing/team';

const resolve = { status: 'resolved', resolutionNote: 'Fixed' };

function answer(agent, { id }, changes, more = {}) {
  const body = { id: randomUUID(), kind: 'agent_reply', bodyHtml: '<p>Done</p>', changes, ...more };
  return agent.call(api.addAnswer, { params: { id }, body });
}

const undo = (agent, item) =>
  agent.call(api.withdrawAnswer, { params: { id: item.ticketId, itemId: item.id } });

describe('a message with changes', () => {
  it('is mailed once and resolves once, however often it arrives', async () => {
    const desk = await mailDesk();
    const ticket = await desk.ticketFrom();
    const { id } = await answer(desk.agent, ticket, resolve);
    expect(await reload(desk.agent, ticket)).toMatchObject({ ...resolve, assigneeUid: desk.agent.uid });
    await customerWrites(desk, ticket, 'Not quite');
    await answer(desk.agent, ticket, resolve, { id });
    await desk.deliver();
    expect([(await reload(desk.agent, ticket)).status, desk.sink.mails.length]).toEqual(['open', 1]);
  });

  it.each(['agent_reply', 'internal_note'])(
    'changes nothing when the customer wrote first: %s',
    async (kind) => {
      const desk = await teamDesk();
      const ticket = await addTicket(desk.agent);
      await customerWrites(desk, ticket, 'One more thing');
      const before = [await reload(desk.agent, ticket), await timelineOf(desk.agent, ticket)];
      await expect(answer(desk.agent, ticket, resolve, { kind, lastSeenItemId: null })).rejects.toMatchObject(
        {
          body: { code: 'reply_held' },
        },
      );
      expect([await reload(desk.agent, ticket), await timelineOf(desk.agent, ticket)]).toEqual(before);
    },
  );

  it('is not sent when a change is refused', async () => {
    const { agent, lead } = await teamDesk();
    const ticket = await addTicket(agent);
    await expect(answer(agent, ticket, { assigneeUid: lead.uid })).rejects.toThrow('Not permitted');
    await expect(answer(agent, ticket, { status: 'resolved' })).rejects.toThrow(
      'Resolution note is required',
    );
    expect(await timelineOf(agent, ticket)).toEqual([]);
  });

  it('reaches its status from a new ticket, and from one that was resolved meanwhile', async () => {
    const { agent } = await teamDesk();
    const ticket = await addTicket(agent);
    await answer(agent, ticket, { status: 'pending' }, { kind: 'internal_note' });
    expect((await reload(agent, ticket)).status).toBe('pending');
    await edit(agent, ticket, { status: 'resolved', resolutionNote: 'Earlier' });
    await answer(agent, ticket, resolve);
    expect(await reload(agent, ticket)).toMatchObject(resolve);
  });

  it('is undone with its changes, so that the customer waits as before', async () => {
    const desk = await mailDesk();
    const { agent } = desk;
    const before = await edit(agent, await desk.ticketFrom(), { assigneeUid: agent.uid, tags: ['a, b'] });
    const item = await answer(agent, before, {
      ...resolve,
      priority: 'low',
      addTags: ['c'],
      removeTags: ['a, b'],
    });
    await undo(agent, item);
    await undo(agent, item);
    await desk.deliver();
    const { version, updatedAt, ...fields } = before;
    expect(await reload(agent, before)).toMatchObject(fields);
    expect(desk.sink.mails).toEqual([]);
  });

  it("keeps a colleague's later change on Undo, and everything once it is too late", async () => {
    const desk = await teamDesk();
    const { agent, lead } = desk;
    const ticket = await addTicket(agent);
    const first = await answer(agent, ticket, { ...resolve, priority: 'low' });
    await edit(lead, ticket, { priority: 'urgent' });
    await expect(undo(lead, first)).rejects.toThrow('Not permitted');
    await undo(agent, first);
    expect(await reload(agent, ticket)).toMatchObject({ status: 'open', priority: 'urgent' });

    const second = await answer(agent, ticket, resolve);
    desk.advance(timelineLimits.undoMs);
    await expect(undo(agent, second)).rejects.toThrow('Too late');
    expect((await reload(agent, ticket)).status).toBe('resolved');
  });
});

it("offers the member's last resolution note, then their commonest, then the team's", async () => {
  const { agent, lead } = await teamDesk();
  const resolveWith = async (who, resolutionNote) =>
    edit(who, await addTicket(who), { ...resolve, resolutionNote });
  for (const note of ['Common', 'Common', 'Rare', 'Last', 'x'.repeat(201)]) await resolveWith(agent, note);
  await resolveWith(lead, 'Theirs');
  expect((await agent.call(api.listResolutionNotes, {})).notes).toEqual(['Last', 'Common', 'Rare', 'Theirs']);
});
