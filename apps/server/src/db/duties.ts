import type { Config } from '../config/config';
import type { Log } from '../config/log';
import { postgresDuties } from './postgres/duties';

/** Standing work that only one of the serving processes should do, such as watching a mailbox. */
export interface Duties {
  /** Whether the duty is this process's: it was already, or nobody had it. Ask again now and then. */
  take(name: string): Promise<boolean>;
  giveUp(name: string): Promise<void>;
  close(): Promise<void>;
}

// On SQLite one process serves.
const allOurs: Duties = {
  take: async () => true,
  giveUp: async () => undefined,
  close: async () => undefined,
};

export function openDuties({ databaseUrl }: Config, log: Log): Duties {
  return databaseUrl ? postgresDuties(databaseUrl, log) : allOurs;
}
