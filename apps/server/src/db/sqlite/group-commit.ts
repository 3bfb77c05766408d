import { setImmediate as nextTurn } from 'node:timers/promises';
import type Sqlite from 'better-sqlite3';
import type { Checkpoints } from './checkpoints';
import type { IndexQueue } from './index-queue';

interface Waiting {
  /** Does the work and returns how to hand over its result once it is on disk. */
  work(): Promise<() => void>;
  reject(error: unknown): void;
}

export interface GroupCommits {
  run<Result>(work: () => Promise<Result>): Promise<Result>;
  idle(): Promise<void>;
}

// A group holds the event loop, so it is cut short to let reads through.
const longestGroupMs = 25;

/** Writes that arrive together share one sync to disk. Each fails alone. */
export function groupCommits(
  sqlite: Sqlite.Database,
  indexQueue: IndexQueue,
  checkpoints: Checkpoints,
): GroupCommits {
  const queue: Waiting[] = [];
  const [savepoint, release] = [sqlite.prepare('SAVEPOINT write'), sqlite.prepare('RELEASE write')];
  let draining: Promise<void> | undefined;

  async function drain(): Promise<void> {
    do {
      await nextTurn();
      await checkpoints.around(commitGroup);
    } while (queue.length > 0);
    draining = undefined;
  }

  async function commitGroup(): Promise<void> {
    const group: Waiting[] = [];
    const answers: (() => void)[] = [];
    const until = performance.now() + longestGroupMs;
    try {
      for (let next = queue.shift(); next; next = performance.now() < until ? queue.shift() : undefined) {
        group.push(next);
        answers.push(await (sqlite.inTransaction ? inSavepoint(next) : asFirst(next)));
      }
      indexQueue.flush();
      if (sqlite.inTransaction) sqlite.exec('COMMIT');
      for (const answer of answers) answer();
    } catch (error) {
      indexQueue.changes.length = 0;
      if (sqlite.inTransaction) sqlite.exec('ROLLBACK');
      for (const waiting of group) waiting.reject(error);
    }
  }

  // It needs no savepoint, under which SQLite takes ever longer for each statement of a large write.
  async function asFirst(waiting: Waiting): Promise<() => void> {
    sqlite.exec('BEGIN IMMEDIATE');
    try {
      return await standing(waiting);
    } catch (error) {
      if (sqlite.inTransaction) sqlite.exec('ROLLBACK');
      indexQueue.changes.length = 0;
      return () => waiting.reject(error);
    }
  }

  // Work that caught the error of a full disk has been rolled back all the same.
  async function standing(waiting: Waiting): Promise<() => void> {
    const answer = await waiting.work();
    if (!sqlite.inTransaction) throw new Error('The transaction was rolled back');
    return answer;
  }

  async function inSavepoint(waiting: Waiting): Promise<() => void> {
    const queuedBefore = indexQueue.changes.length;
    savepoint.run();
    try {
      const answer = await standing(waiting);
      release.run();
      return answer;
    } catch (error) {
      // A full disk rolls the whole transaction back, and the group with it.
      if (!sqlite.inTransaction) throw error;
      sqlite.exec('ROLLBACK TO write; RELEASE write');
      indexQueue.changes.length = queuedBefore;
      return () => waiting.reject(error);
    }
  }

  return {
    run: (work) =>
      new Promise((resolve, reject) => {
        queue.push({ work: () => work().then((result) => () => resolve(result)), reject });
        draining ??= drain();
      }),
    idle: () => draining ?? Promise.resolve(),
  };
}
