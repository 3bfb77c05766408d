import { describe, expect, it } from 'vitest';
import { slaEndpoints } from '@desk/core/api/sla';
import { hour, minute } from '@desk/core/model/time';
import { mailDesk } from '../../testing/mail-desk';
import { answerTo, rawMail, reportOn } from '../../testing/raw-mail';
import { addTicket, edit, join, note, reload, reply, teamDesk, timelineOf } from '../../testing/team';
import { alertsOf, merge, numbersListed } from '../../testing/triage';

const textsOf = async (agent, ticket) =>
  (await timelineOf(agent, ticket)).map(({ bodyHtml }) => bodyHtml).join();

describe('merging', () => {
  it('keeps both histories, and leads searches to the survivor', async () => {
    const { agent } = await teamDesk();
    const first = await addTicket(agent, { description: 'It jams' });
    const second = await addTicket(agent, { subject: 'Toner leaks', description: 'Purple stains' });
    await note(agent, second, 'Third time this week');
    await merge(agent, second, first);

    expect(await reload(agent, second)).toMatchObject({ folder: 'merged', mergedIntoId: first.id });
    expect(await textsOf(agent, second)).toMatch(/Purple stains.*Third time.*merged this into #1/);
    expect(await textsOf(agent, first)).toMatch(/It jams.*merged #2 into this/);
    for (const q of [undefined, '#2', 'toner', 'purple', 'third', 'jams'])
      expect(await numbersListed(agent, { q }), q).toEqual([1]);
  });

  it('hands on what is still owed: the wait, the priority, the tags and the assignee', async () => {
    const desk = await mailDesk();
    const { agent, lead } = desk;
    const first = await desk.ticketFrom();
    await edit(lead, first, { status: 'resolved', resolutionNote: 'Done', tags: ['printer'] });
    await edit(lead, first, { assigneeUid: null });
    desk.advance(hour);
    const second = await desk.ticketFrom();
    const waiting = await edit(lead, second, { priority: 'urgent', tags: ['vip'], assigneeUid: agent.uid });
    desk.advance(10 * minute);

    const survivor = await merge(lead, second, first);
    expect(survivor).toMatchObject({ status: 'open', priority: 'urgent', assigneeUid: agent.uid });
    expect([survivor.tags.toSorted(), survivor.waitingSince]).toEqual([['printer', 'vip'], second.createdAt]);
    expect(waiting.dueAt).not.toBeNull();
    expect([survivor.dueAt, (await reload(agent, second)).dueAt]).toEqual([waiting.dueAt, null]);
    expect(await agent.call(slaEndpoints.explainSla, { params: { id: second.id } })).toMatchObject({
      clocks: [],
    });
  });

  it("holds a reply or a resolve whose author has not seen a colleague's merge", async () => {
    const { agent, lead } = await teamDesk();
    const [survivor, other] = [
      await addTicket(agent),
      await addTicket(agent, { description: 'Still broken' }),
    ];
    await merge(lead, other, survivor);
    const unseen = { lastSeenItemId: null };
    await expect(reply(agent, survivor, 'Done', unseen)).rejects.toMatchObject({
      body: { code: 'reply_held' },
    });
    await expect(
      edit(agent, survivor, { status: 'resolved', resolutionNote: 'Done', ...unseen }),
    ).rejects.toThrow('Changed by someone else');
  });

  it('points every earlier ticket straight at the last survivor', async () => {
    const { agent } = await teamDesk();
    const [a, b, c] = [
      await addTicket(agent, { subject: 'Aardvark' }),
      await addTicket(agent),
      await addTicket(agent),
    ];
    await merge(agent, a, b);
    await merge(agent, b, c);
    expect((await reload(agent, a)).mergedIntoId).toBe(c.id);
    expect([await numbersListed(agent, { q: '1' }), await numbersListed(agent, { q: 'aardvark' })]).toEqual([
      [3],
      [3],
    ]);
  });

  it('bears a repeat, and refuses what cannot be merged with the reason', async () => {
    const desk = await teamDesk();
    const { agent, admin } = desk;
    const [kept, gone, spam, closed] = await Promise.all([1, 2, 3, 4].map(() => addTicket(agent)));
    await edit(agent, spam, { folder: 'spam' });
    await edit(agent, closed, { status: 'resolved', resolutionNote: 'Done' });
    await edit(admin, closed, { status: 'closed' });
    expect(await merge(agent, gone, kept)).toEqual(await merge(agent, gone, kept));

    await expect(merge(agent, kept, kept)).rejects.toThrow('into itself');
    await expect(merge(agent, kept, gone)).rejects.toThrow('already been merged');
    await expect(merge(agent, kept, spam)).rejects.toThrow('is spam');
    await expect(merge(agent, closed, kept)).rejects.toThrow('is closed');
    const foreign = await addTicket(await join(desk, 'Olga', 'agent', 'other'));
    await expect(merge(agent, kept, foreign)).rejects.toThrow('not in this workspace');
    await expect(reply(agent, gone, 'Hello')).rejects.toMatchObject({
      body: { code: 'ticket_merged', details: { mergedIntoId: kept.id } },
    });
  });

  it('still mails a reply that was waiting, and lands the answer to it on the survivor', async () => {
    const desk = await mailDesk();
    const { agent, sink } = desk;
    const [first, second] = [await desk.ticketFrom(), await desk.ticketFrom(rawMail({ Subject: 'Again' }))];
    const sent = await reply(agent, second, 'Try the tray');
    await merge(agent, second, first);
    await edit(agent, first, { status: 'pending' });
    expect((await reply(agent, second, 'Try the tray', { id: sent.id })).id).toBe(sent.id);
    await desk.deliver();
    expect(sink.mails.map(({ to }) => to)).toEqual([['casey@customer.test']]);

    const receipt = await desk.receive(answerTo(sink.mails[0], 'No luck'));
    expect(receipt).toMatchObject({ outcome: 'appended', ticketId: first.id });
    expect(await textsOf(agent, first)).toContain('No luck');
    expect(await reload(agent, first)).toMatchObject({ status: 'open', waitingSince: expect.any(String) });
    expect((await alertsOf(agent))[0]).toContain('replied on #1');
  });

  it('reopens the survivor when a reply on the merged ticket bounces', async () => {
    const desk = await mailDesk();
    const [first, second] = [await desk.ticketFrom(), await desk.ticketFrom()];
    await reply(desk.agent, second, 'Try the tray');
    await desk.deliver();
    await merge(desk.agent, second, first);
    await edit(desk.agent, first, { status: 'resolved', resolutionNote: 'Done' });
    await desk.receive(reportOn(desk.sink.mails[0].raw.toString(), 'casey@customer.test', 'failed'));
    expect((await reload(desk.agent, first)).status).toBe('open');
  });

  it("starts one ticket for the merged ticket's own contact once the survivor is closed", async () => {
    const desk = await mailDesk();
    const bob = { From: 'Bob <bob@other.test>' };
    const first = await desk.ticketFrom();
    const second = await desk.ticketFrom(
      rawMail({ ...bob, Subject: 'Mine', 'Message-ID': '<b@other.test>' }),
    );
    await merge(desk.agent, second, first);
    await edit(desk.agent, first, { status: 'resolved', resolutionNote: 'Done' });
    await edit(desk.admin, first, { status: 'closed' });
    const answer = (text) => desk.ticketFrom(rawMail({ ...bob, References: '<b@other.test>' }, text));
    expect(await answer('Again')).toMatchObject({ number: 3, subject: 'Mine', contactId: second.contactId });
    expect((await answer('And again')).number).toBe(3);
  });
});
