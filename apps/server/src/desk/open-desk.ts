import type { Config } from '../config/config';
import { openDataFolder } from '../config/data-folder';
import { keysFrom } from '../config/keys';
import type { Log } from '../config/log';
import { openDatabase } from '../db/open';
import { logChanges } from '../live/change-log';
import type { Commit, Desk, Reactions, Read, Write } from './desk';

export interface DeskOptions {
  config: Config;
  log: Log;
  /** Tests pass a clock that they move. */
  clock?: () => number;
}

export async function openDesk(
  { config, log, clock = Date.now }: DeskOptions,
  reactions: Reactions[],
): Promise<Desk> {
  const keys = keysFrom(openDataFolder(config.dataFolder));
  const database = await openDatabase(config, log);
  const listeners = new Set<(commit: Commit) => void>();
  let latest = { ms: NaN, text: '' };
  // A request asks several times within a millisecond, and writing a time out is slow.
  function now(): string {
    const ms = clock();
    if (ms !== latest.ms) latest = { ms, text: new Date(ms).toISOString() };
    return latest.text;
  }
  const read = (workspaceId: string): Read => ({
    db: database.db,
    dialect: database.dialect,
    workspaceId,
    now: now(),
    config,
    keys,
  });

  return {
    config,
    keys,
    log,
    database,
    now,
    read,
    async write({ workspaceId, actor }, work) {
      const commit: Commit = { workspaceId, changes: [], jobKinds: new Set() };
      const result = await database.transaction(`workspace ${workspaceId}`, async (db) => {
        const write: Write = {
          ...read(workspaceId),
          db,
          actor,
          async happened(name, happening) {
            for (const feature of reactions) if (feature[name]) await feature[name](this, happening);
          },
          announce: (change) => void commit.changes.push(change),
          wake: (jobKind) => void commit.jobKinds.add(jobKind),
        };
        const done = await work(write);
        await logChanges(write, commit.changes);
        return done;
      });
      for (const listener of listeners) listener(commit);
      return result;
    },
    onCommit(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
