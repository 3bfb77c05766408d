import { describe, expect, it, onTestFinished } from 'vitest';
import WebSocket from 'ws';
import { authEndpoints } from '@desk/core/api/auth';
import { liveEndpoints } from '@desk/core/api/live';
import { systemActor } from '@desk/core/model/actor';
import { liveLimits, socketRefused, type Update } from '@desk/core/model/live';
import { openApp } from '../../app';
import { addTicket, customerWrites, join, teamDesk } from '../../testing/team';
import { callerWith, password } from '../../testing/test-client';
import { removeMember } from '../members';

async function connect(address: string, hello: unknown) {
  const socket = new WebSocket(`${address.replace('http', 'ws')}/api/live`);
  onTestFinished(() => socket.terminate());
  const updates: Update[] = [];
  const closed = new Promise((resolve) =>
    socket.on('close', (code, reason) => resolve([code, String(reason)])),
  );
  socket.on('open', () => socket.send(typeof hello === 'string' ? hello : JSON.stringify(hello)));
  socket.on('message', (message) => updates.push(JSON.parse(String(message))));
  await Promise.race([closed, new Promise((resolve) => socket.once('message', resolve))]);
  return { updates, closed, heard: () => updates.flatMap(({ changes }) => changes ?? []) };
}

const soon = { timeout: 10_000 };

describe('the socket', () => {
  it('names a change to its workspace alone, and a private one to its member alone', async () => {
    const team = await teamDesk();
    const address = await team.listen();
    const members = [team.agent, team.lead, await join(team, 'Olga', 'agent', 'other')];
    const [sam, lena, olga] = await Promise.all(
      members.map(async (member) => connect(address, { accessToken: await member.token() })),
    );
    await team.write(async (write) =>
      write.announce({ topic: 'secrets', id: 's', memberUid: team.agent.uid }),
    );
    const { id } = await addTicket(team.agent);
    for (const each of [sam!, lena!])
      await expect.poll(each.heard, soon).toContainEqual({ topic: 'tickets', id });
    expect(sam!.heard()).toContainEqual({ topic: 'secrets', id: 's' });
    expect(lena!.heard().map(({ topic }) => topic)).not.toContain('secrets');
    expect(olga!.heard()).toEqual([]);
  });

  it('hears of a write by another process', async () => {
    const team = await teamDesk();
    const ticket = await addTicket(team.agent);
    const sam = await connect(await team.listen(), { accessToken: await team.agent.token() });
    const desk = await openApp({ config: team.desk.config, log: team.desk.log });
    await customerWrites({ ...team, desk }, ticket, 'Any news?');
    await desk.database.close();
    await expect.poll(sam.heard, soon).toContainEqual({ topic: 'tickets', id: ticket.id });
  });

  it('starts with what was missed', async () => {
    const team = await teamDesk();
    const { cursor } = await team.agent.call(liveEndpoints.getChanges, { query: {} });
    const { id } = await addTicket(team.lead);
    const sam = await connect(await team.listen(), { accessToken: await team.agent.token(), after: cursor });
    expect(sam.updates[0]!.changes).toContainEqual({ topic: 'tickets', id });
  });

  it('is closed on a removed member before they hear anything more', async () => {
    const team = await teamDesk();
    const sam = await connect(await team.listen(), { accessToken: await team.agent.token() });
    await team.write((write) => removeMember(write, team.agent));
    await addTicket(team.lead);
    expect(await sam.closed).toEqual([socketRefused, 'access_removed']);
    expect(sam.heard()).toEqual([]);
  });

  it('is closed on a session that signs out', async () => {
    const team = await teamDesk();
    const body = { workspace: 'acme', email: team.agent.email, password };
    const grant = await callerWith(team)(authEndpoints.signInWithPassword, { body });
    const sam = await connect(await team.listen(), grant);
    expect(sam.updates).toHaveLength(1);
    await callerWith(team)(authEndpoints.signOut, { body: grant as { refreshToken: string } });
    expect(await sam.closed).toEqual([socketRefused, 'sign_in_again']);
  });

  it.each([
    [{ accessToken: 'wrong' }, socketRefused],
    ['not JSON', 1008],
    [{ after: 1 }, 1008],
  ])('refuses the first message %j', async (hello, code) => {
    const { closed, updates } = await connect(await (await teamDesk()).listen(), hello);
    expect([await closed, updates]).toEqual([[code, expect.any(String)], []]);
  });
});

describe('polling', () => {
  it('leaves out a write that was rolled back, and names only the topic of a huge one', async () => {
    const team = await teamDesk();
    const { cursor } = await team.agent.call(liveEndpoints.getChanges, { query: {} });
    const failing = team.write(async (write) => {
      write.announce({ topic: 'never' });
      throw new Error('No');
    });
    await expect(failing).rejects.toThrow('No');
    await team.write(async (write) => {
      for (let id = 0; id <= liveLimits.namedRecords; id++) write.announce({ topic: 'tickets', id: `${id}` });
    });
    const update = await team.agent.call(liveEndpoints.getChanges, { query: { after: cursor } });
    expect(update).toEqual({ cursor: cursor + 1, changes: [{ topic: 'tickets' }] });
  });

  it('says that anything may have changed after a cursor too old or too new, and keeps the log short', async () => {
    const team = await teamDesk();
    const scope = { workspaceId: 'acme', actor: systemActor() };
    const announce = () => team.desk.write(scope, async (write) => write.announce({ topic: 'tickets' }));
    for (let round = 0; round < 23; round++) await Promise.all(Array.from({ length: 100 }, announce));
    for (const after of [1, 1_000_000]) {
      expect((await team.agent.call(liveEndpoints.getChanges, { query: { after } })).changes).toBeNull();
    }
    const rows = await team.desk.database.db.selectFrom('change_log').select('sequence').execute();
    expect(rows.length).toBeLessThan(liveLimits.remembered + 100);
  });
});
