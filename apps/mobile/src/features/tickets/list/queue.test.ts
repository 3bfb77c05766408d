import { beforeEach, expect, it } from 'vitest';
import type { Ticket } from '@desk/core/model/ticket';
import { closeQueue, highlight, showQueue, ticketAfter, ticketBefore, useQueue } from './queue';

/** A ticket for each letter. `next` is what the list holds once more has loaded. */
function show(letters: string, next?: string, key = 'one') {
  const tickets = [...letters].map((id) => ({ id }) as Ticket);
  showQueue({ key, tickets, hasMore: Boolean(next), loadMore: () => void setTimeout(() => show(next!)) });
}
const around = async (id: string) => [ticketBefore(id)?.id, (await ticketAfter(id))?.id];

beforeEach(closeQueue);

it.each([
  ['stays', 'abcd', ['a', 'c']],
  ['moves to the top', 'bacd', ['a', 'c']],
  ['moves to the end', 'acdb', ['a', 'c']],
  ['leaves', 'acd', ['a', 'c']],
  ['leaves with the next', 'ad', ['a', 'd']],
  ['leaves with all below it, as one arrives above', 'xa', ['a', undefined]],
])('knows the neighbours of a ticket that %s', async (_, after, neighbours) => {
  show('abcd');
  highlight('b');
  show(after);
  expect(await around('b')).toEqual(neighbours);
});

it('reaches rows that arrived above and below since', async () => {
  show('b');
  highlight('b');
  show('abc');
  expect(await around('b')).toEqual(['a', 'c']);
});

it('loads more at the end of what it holds', async () => {
  show('ab', 'abcd');
  highlight('b');
  expect(await around('b')).toEqual(['a', 'c']);
});

it('leads nowhere from a ticket that is not in the queue', async () => {
  show('ab');
  expect(await around('x')).toEqual([undefined, undefined]);
});

it('forgets the highlight with the filter', () => {
  show('ab');
  highlight('b');
  show('ab', undefined, 'another');
  expect(useQueue.getState().highlightedId).toBeUndefined();
});
