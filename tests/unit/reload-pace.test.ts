import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { reloadAtPace } from '../../apps/mobile/src/data/live/pace';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void (vi.useRealTimers(), vi.restoreAllMocks()));

function app() {
  const loads = [];
  const noting = (kind) => async (changes) =>
    void loads.push(`${Date.now()} ${kind} ${changes?.map(({ id }) => id).join('') ?? 'anything'}`);
  return { loads, hear: reloadAtPace({ named: noting('named'), all: noting('all') }) };
}
const ticket = (id) => [{ topic: 'tickets', id }];

it('reloads at once in a small team, and gathers what comes meanwhile', async () => {
  const { loads, hear } = app();
  for (const id of 'abc') hear(ticket(id), 100);
  await vi.runAllTimersAsync();
  expect(loads).toEqual(['0 all a', '250 all bc']);
});

it('in a large team reloads an open record at once, and lists once in each pace at a random time', async () => {
  vi.spyOn(Math, 'random').mockReturnValue(0.5);
  const { loads, hear } = app();
  for (const id of 'abc') {
    hear(ticket(id), 10_250);
    await vi.advanceTimersByTimeAsync(3000);
  }
  await vi.runAllTimersAsync();
  expect(loads).toEqual(['0 named a', '3000 named b', '5000 all ab', '6000 named c', '15250 all c']);
});

it('reloads everything when the server cannot say what changed', async () => {
  const { loads, hear } = app();
  for (const changes of [ticket('a'), null, ticket('b')]) hear(changes, 0);
  await vi.runAllTimersAsync();
  expect(loads).toEqual(['0 all a', '250 all anything']);
});
