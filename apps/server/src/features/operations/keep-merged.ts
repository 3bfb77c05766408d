import { setTimeout as sleep } from 'node:timers/promises';
import { mergeSome, segmentedIndexes } from '../../db/merge-indexes';
import type { Desk } from '../../desk/desk';

const afterWriteMs = 250;
// A step takes a few milliseconds, and requests get three times as long before the next.
const step = { pages: 24, rest: 3 };

/**
 * Left to itself, SQLite merges a search index only inside writes, hundreds of pages at a time, and all
 * of a level at once when it has fallen behind. Every request waits meanwhile.
 */
export async function keepIndexesMerged(desk: Desk): Promise<() => Promise<void>> {
  const { database, log } = desk;
  const indexes = await segmentedIndexes(database);
  let [isDue, isStopping] = [false, false];
  let merging: Promise<void> | undefined;

  async function mergeWhileDue(): Promise<void> {
    while (isDue && !isStopping) {
      await sleep(afterWriteMs);
      isDue = false;
      for (const index of indexes) while (!isStopping && (await stepAndRest(index)));
    }
  }

  async function stepAndRest(index: string): Promise<boolean> {
    const start = performance.now();
    const hasMore = await mergeSome(database, index, step.pages);
    if (hasMore) await sleep(Math.min(step.rest * (performance.now() - start), afterWriteMs));
    return hasMore;
  }

  const stopListening = desk.onCommit(({ changes }) => {
    if (!changes.some(({ topic }) => indexes.includes(`${topic}_search`))) return;
    isDue = true;
    merging ??= mergeWhileDue()
      .catch((err: unknown) => log.warn({ err }, 'a search index could not be merged'))
      .finally(() => (merging = undefined));
  });
  return async () => {
    isStopping = true;
    stopListening();
    await merging;
  };
}
