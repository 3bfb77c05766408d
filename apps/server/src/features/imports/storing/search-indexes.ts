import { mergeWhole, segmentedIndexes } from '../../../db/merge-indexes';
import type { Run } from '../run';

const searched = ['contacts', 'tickets', 'articles'] as const;
const pagesAtOnce = 300;
// Merging costs as much as the whole index is large, which a small import should not pay.
const leastShare = 0.1;

/**
 * An import leaves large segments where SQLite expects the small ones of single writes. The first replies
 * after it would each have to merge some of them at once, and hold every request for seconds.
 */
export async function settleSearchIndexes(run: Run): Promise<void> {
  if (run.dryRun) return;
  const { database } = run.desk;
  const indexes = await segmentedIndexes(database);
  for (const table of searched.filter((name) => indexes.includes(`${name}_search`))) {
    // What is unchanged may come from a run that was cut short.
    const { added = 0, unchanged = 0 } = run.report.counts[table] ?? {};
    const last = await database.db
      .selectFrom(table)
      .select('key')
      .orderBy('key', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (!last || added + unchanged < last.key * leastShare) continue;
    run.begin('Putting the search index in order');
    await mergeWhole(database, `${table}_search`, pagesAtOnce, () => run.giveWay());
  }
}
