import { describe, expect, it } from 'vitest';
import { Unreachable } from '@desk/core/api/client';
import { addTicket, edit, reply, teamDesk, timelineOf } from '../../../apps/server/src/testing/team';
import { Device, type Fault } from './device';

async function start() {
  const team = await teamDesk();
  const device = new Device(team);
  const onPosts = (fault: Fault) => (device.faultFor = ({ method }) => (method === 'POST' ? fault : 'none'));
  const posts = () => device.requests.filter((line) => line.startsWith('POST')).length;
  return { team, device, onPosts, posts, tab: await device.open(), ticket: await addTicket(team.agent) };
}

const photo = { id: 'f1', name: 'jam.jpg', size: 10, contentType: 'image/jpeg', reference: 'local-1' };

describe('sending', () => {
  it('stores one reply when the answer is lost, the app is killed and Send was tapped twice', async () => {
    const { device, tab, ticket, onPosts } = await start();
    onPosts('killAfter');
    tab.type(ticket, 'Hello');
    await Promise.all([1, 2].map(() => tab.outbox.queue('agent_reply', ticket.id)));
    await tab.outbox.flush();
    onPosts('none');
    const reopened = await device.open();
    expect(reopened.rows).toMatchObject([{ state: 'queued' }]);
    await reopened.wait(5);
    expect(reopened.rows).toMatchObject([{ state: 'sent' }]);
    expect(await device.stored(ticket)).toEqual(['Hello']);
  });

  it('uses no attempt while offline or while the whole server is down', async () => {
    const { device, tab, ticket } = await start();
    device.online = false;
    await tab.send(ticket, 'Hello');
    await tab.wait(3600, 600);
    expect(device.requests).toEqual([]);
    Object.assign(device, { online: true, faultFor: () => 'requestLost' });
    await tab.wait(120);
    expect(tab.rows).toMatchObject([{ state: 'queued', failures: 0 }]);
    device.faultFor = () => 'none';
    await tab.wait(5);
    expect(await device.stored(ticket)).toEqual(['Hello']);
  });

  it('fails after three attempts at a healthy server, and sends on Retry', async () => {
    const { device, tab, ticket, onPosts, posts } = await start();
    onPosts('faultBefore');
    await tab.send(ticket, 'Hello');
    await tab.wait(60);
    expect(posts()).toBe(3);
    expect(tab.rows).toMatchObject([{ state: 'failed', problem: 'Something went wrong on the server' }]);
    onPosts('none');
    await tab.outbox.retry(tab.rows[0]!.id);
    await tab.outbox.flush();
    expect(await device.stored(ticket)).toEqual(['Hello']);
  });

  it('fails at once, with the reason, on a ticket that was closed meanwhile', async () => {
    const { team, tab, ticket } = await start();
    await edit(team.admin, ticket, { status: 'resolved', resolutionNote: 'Done' });
    await edit(team.admin, ticket, { status: 'closed' });
    await tab.send(ticket, 'Hello');
    expect(tab.rows).toMatchObject([{ state: 'failed', problem: expect.stringContaining('closed') }]);
  });

  it('lets one tab at a time send', async () => {
    const { device, tab, ticket, posts } = await start();
    device.online = false;
    for (const text of ['One', 'Two', 'Three']) await tab.send(ticket, text);
    device.online = true;
    await Promise.all([tab, await device.open(), await device.open()].map((each) => each.outbox.flush()));
    expect(posts()).toBe(3);
    expect(await device.stored(ticket)).toEqual(['One', 'Two', 'Three']);
  });

  it('sends nothing before its files, and a slow upload holds up no other ticket', async () => {
    const { team, device, tab, ticket } = await start();
    const other = await addTicket(team.agent);
    let cut = (_: Error) => {};
    device.upload = () => new Promise((_, reject) => (cut = reject));
    tab.type(ticket, 'See the photo', { files: [photo] });
    await tab.outbox.queue('agent_reply', ticket.id);
    tab.type(other, 'Quick one');
    await tab.outbox.queue('agent_reply', other.id);
    await expect.poll(() => device.stored(other)).toEqual(['Quick one']);
    cut(new Unreachable('cut'));
    await tab.outbox.flush();
    expect(await device.stored(ticket)).toEqual([]);
    expect(tab.rows[0]).toMatchObject({ state: 'queued', files: [photo] });
    expect(device.released).toEqual([]);
    await tab.outbox.discard(tab.rows[0]!.id);
    expect(device.released).toEqual([photo]);
  });
});

describe('a reply that crosses a colleague', () => {
  it('is held after hours offline, stops later replies but no note or other ticket, and can be sent anyway', async () => {
    const { team, device, tab, ticket } = await start();
    const other = await addTicket(team.agent);
    device.online = false;
    await tab.send(ticket, 'First');
    await tab.send(ticket, 'Second');
    await tab.send(ticket, 'A note', 'internal_note');
    await tab.send(other, 'Elsewhere');
    await reply(team.lead, ticket, 'I have this');
    team.advance(3 * 3_600_000);
    device.online = true;
    await tab.outbox.flush();
    expect(tab.rows.map(({ state }) => state)).toEqual(['held', 'queued', 'sent', 'sent']);
    expect(device.told).toContain('held');
    await tab.outbox.sendAnyway(tab.rows[0]!.id, (await timelineOf(team.agent, ticket)).at(-1)!.id);
    await tab.outbox.flush();
    expect(await device.stored(ticket)).toEqual(['A note', 'First', 'Second']);
  });
});

describe('taking back', () => {
  it('returns an undone reply to the composer, ahead of what was typed since', async () => {
    const { device, tab, ticket } = await start();
    await tab.send(ticket, 'Oops');
    tab.type(ticket, 'Also');
    await tab.outbox.recall(tab.rows[0]!.id);
    await tab.outbox.flush();
    expect(tab.draftTexts).toEqual(['Oops\nAlso']);
    expect(await device.stored(ticket)).toEqual([]);
  });

  it.each(['agent_reply', 'internal_note'] as const)(
    'does not offer a failed %s for editing when it had arrived after all',
    async (kind) => {
      const { device, tab, ticket, onPosts } = await start();
      onPosts('answerLost');
      await tab.send(ticket, 'Hello', kind);
      await tab.wait(60);
      expect(tab.rows).toMatchObject([{ state: 'failed' }]);
      onPosts('none');
      await tab.outbox.recall(tab.rows[0]!.id);
      await tab.outbox.flush();
      expect(device.told).toContain('tooLate');
      expect([tab.rows, tab.draftTexts, await device.stored(ticket)]).toEqual([[], [], ['Hello']]);
    },
  );

  it('refuses a request that arrives after its reply was taken back', async () => {
    const { team, device, tab, ticket, onPosts } = await start();
    onPosts('requestLost');
    await tab.send(ticket, 'Hello');
    const { id } = tab.rows[0]!;
    await tab.outbox.recall(id);
    await tab.outbox.flush();
    await expect(reply(team.agent, ticket, 'Hello', { id })).rejects.toThrow('That reply was taken back');
    expect([tab.draftTexts, await device.stored(ticket)]).toEqual([['Hello'], []]);
  });

  it('edits a reply that never left without asking the server', async () => {
    const { device, tab, ticket } = await start();
    device.online = false;
    await tab.send(ticket, 'Hello');
    await tab.outbox.recall(tab.rows[0]!.id);
    expect([tab.rows, tab.draftTexts, device.requests]).toEqual([[], ['Hello'], []]);
  });
});
