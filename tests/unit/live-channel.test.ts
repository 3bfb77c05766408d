import { expect, it, onTestFinished } from 'vitest';
import WebSocket from 'ws';
import { liveEndpoints } from '@desk/core/api/live';
import type { Change } from '@desk/core/model/happening';
import { LiveChannel } from '../../apps/mobile/src/data/live/live-channel';
import { addTicket, teamDesk } from '../../apps/server/src/testing/team';

async function follow(socketPath: string) {
  const team = await teamDesk();
  const server = await team.listen();
  const state = { heard: [] as Change[], polls: 0, updates: 0, sockets: [] as WebSocket[] };
  const channel = new LiveChannel({
    server,
    accessToken: team.agent.token,
    poll(after) {
      state.polls += 1;
      return team.agent.call(liveEndpoints.getChanges, { query: { after } });
    },
    apply(changes) {
      state.updates += 1;
      state.heard.push(...(changes ?? []));
    },
    openSocket(url) {
      state.sockets.push(new WebSocket(url.replace('/api/live', socketPath)));
      return state.sockets.at(-1) as never;
    },
  });
  const running = channel.run();
  onTestFinished(() => (channel.stop(), running));
  async function expectToHearOfATicket() {
    const { id } = await addTicket(team.lead);
    await expect.poll(() => state.heard, { timeout: 20_000 }).toContainEqual({ topic: 'tickets', id });
  }
  await expect.poll(() => state.sockets, { timeout: 20_000 }).toHaveLength(1);
  return { state, expectToHearOfATicket };
}

it('hears over the socket without polling, and misses nothing when the socket breaks', async () => {
  const { state, expectToHearOfATicket } = await follow('/api/live');
  await expectToHearOfATicket();
  expect(state.polls).toBe(1);
  state.sockets[0]!.terminate();
  await expectToHearOfATicket();
  await expect.poll(() => state.sockets, { timeout: 20_000 }).toHaveLength(2);
});

it('polls where no socket gets through', async () => {
  const { state, expectToHearOfATicket } = await follow('/api/blocked');
  await expectToHearOfATicket();
  expect([state.polls, state.sockets.length]).toEqual([2, 1]);
});
