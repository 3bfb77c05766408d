import { memberActor, type Actor } from '@desk/core/model/actor';
import type { Change, Happenings } from '@desk/core/model/happening';
import type { Viewer } from '@desk/core/model/session';
import type { Config } from '../config/config';
import type { Keys } from '../config/keys';
import type { Log } from '../config/log';
import type { Database, Db, Dialect } from '../db/database';

/** All that a feature may depend on. It is passed in, never imported. */
export interface Desk {
  config: Config;
  keys: Keys;
  log: Log;
  database: Database;
  now(): string;
  read(workspaceId: string): Read;
  /** One transaction. Writes to one workspace run one after another, on either database. */
  write<Result>(scope: Scope, work: (write: Write) => Promise<Result>): Promise<Result>;
  /** Hears of each write of this process once it is on disk. Returns how to stop listening. */
  onCommit(listener: (commit: Commit) => void): () => void;
}

export interface Scope {
  workspaceId: string;
  actor: Actor;
}

export function scopeOf(viewer: Viewer): Scope {
  return { workspaceId: viewer.workspace.id, actor: memberActor(viewer) };
}

/** `Desk.write` with its scope chosen, for work that is more than one transaction or begins outside it. */
export type InWrite = <Result>(work: (write: Write) => Promise<Result>) => Promise<Result>;

/** A view of one workspace. */
export interface Read {
  db: Db;
  dialect: Dialect;
  workspaceId: string;
  now: string;
  config: Config;
  keys: Keys;
}

/** Nothing in a write may wait on the network: what leaves the server is a job. */
export interface Write extends Read {
  actor: Actor;
  /** It records what happened before the desk was there, so it alerts nobody and starts no SLA clock. */
  isHistory?: boolean;
  /** Runs the other features' reactions, inside this transaction. */
  happened<Name extends keyof Happenings>(name: Name, happening: Happenings[Name]): Promise<void>;
  /** Names something that apps should refresh after the commit. */
  announce(change: Change): void;
  /** Notes that a job was added, so that its worker wakes after the commit. */
  wake(jobKind: string): void;
}

export interface Commit {
  workspaceId: string;
  changes: Change[];
  jobKinds: Set<string>;
}

export type Reactions = {
  [Name in keyof Happenings]?: (write: Write, happening: Happenings[Name]) => Promise<void>;
};
