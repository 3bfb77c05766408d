import type { Config } from '../config/config';
import { OperatorError, reasonOf } from '../config/operator-error';
import type { Log } from '../config/log';
import type { Database } from './database';
import { migrate } from './migrate';
import { openPostgres } from './postgres/open';
import { sqliteFileOf } from './snapshot';
import { snapshotBefore } from './snapshot/before-upgrade';
import { openSqlite } from './sqlite/open';

export async function openDatabase(config: Config, log: Log): Promise<Database> {
  const database = await connectDatabase(config, log);

  async function keepSnapshot(firstMissing: string): Promise<string> {
    const snapshot = await snapshotBefore(config, firstMissing);
    log.info({ snapshot }, 'upgrading the database');
    return snapshot;
  }

  try {
    await migrate(database, config.upgradeSnapshot ? { keepSnapshot } : {});
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Leaves the tables as they are, whichever release they are from. */
export async function connectDatabase(config: Config, log: Log): Promise<Database> {
  const file = sqliteFileOf(config);
  try {
    return config.databaseUrl ? await openPostgres(config.databaseUrl, log) : openSqlite(file, log);
  } catch (error) {
    const place = config.databaseUrl ? 'PostgreSQL (DESK_DATABASE_URL)' : `the database ${file}`;
    throw new OperatorError(`Cannot open ${place}: ${reasonOf(error)}`);
  }
}
