import { existsSync, readdirSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { describe, expect, it } from 'vitest';
import { day } from '@desk/core/model/time';
import { readConfig } from '../config/config';
import { createLog } from '../config/log';
import { scratchFolder } from '../testing/scratch-folder';
import { testDatabaseUrl } from '../testing/test-database';
import { emptyDesk } from '../testing/test-desk';
import { appliedMigrations, migrate } from './migrate';
import { migrations } from './migrations';
import { connectDatabase } from './open';
import { tableNames } from './tables';

const names = Object.keys(migrations);
const acme = {
  id: 'acme',
  name: 'Acme',
  plan: 'basic',
  mfaRequired: 0,
  ssoEnabled: 0,
  aiEnabled: 0,
  allowedSignIn: 'password',
  timeZone: 'UTC',
} as const;

/** Data as the first migration left it. */
async function oldDesk(databaseUrl?: string) {
  // A snapshot of PostgreSQL needs its own tools, so that is tested with the services.
  const settings = {
    DESK_DATA: scratchFolder(),
    DESK_DATABASE_URL: databaseUrl,
    DESK_UPGRADE_SNAPSHOT: databaseUrl && 'off',
  };
  async function inspect(work) {
    const database = await connectDatabase(readConfig(settings), createLog('silent'));
    return work(database).finally(() => database.close());
  }
  await inspect(async (database) => {
    await migrate(database, { steps: Object.fromEntries(Object.entries(migrations).slice(0, 1)) });
    await database.transaction('test', (db) => db.insertInto('workspaces').values(acme).execute());
  });
  return { settings, inspect, snapshots: join(settings.DESK_DATA, 'snapshots') };
}

describe('an upgrade', () => {
  it('goes from the first migration to the last in one step, after a snapshot that lasts 30 days', async () => {
    const { settings, snapshots } = await oldDesk();
    const test = await emptyDesk(settings);
    expect(await appliedMigrations(test.desk.database.db)).toEqual(names);
    await test.restart();

    const file = join(snapshots, 'before-0002-sign-in.sqlite');
    expect(readdirSync(snapshots)).toHaveLength(1);
    expect(statSync(file).mode & 0o777).toBe(0o600);
    const snapshot = new Sqlite(file, { readonly: true });
    expect(
      snapshot.prepare('select name from workspaces union all select name from migrations').pluck().all(),
    ).toEqual(['Acme', names[0]]);
    snapshot.close();

    utimesSync(file, new Date(test.desk.now()), new Date(test.desk.now()));
    for (const [days, isKept] of [
      [29, true],
      [2, false],
    ] as const) {
      test.advance(days * day);
      await test.runJobs();
      expect(existsSync(file)).toBe(isKept);
    }
  });

  it('leaves the data untouched when a migration fails midway, and says what to do', async () => {
    const { settings, inspect } = await oldDesk(await testDatabaseUrl());
    const stateOf = async ({ db, dialect }) => [
      await tableNames(db, dialect.name),
      await appliedMigrations(db),
    ];
    await inspect((database) =>
      database.transaction('test', (db) =>
        db.schema.createTable('ticket_counters').addColumn('x', 'text').execute(),
      ),
    );
    const before = await inspect(stateOf);

    await expect(emptyDesk(settings)).rejects.toThrow(
      /^Migration 0003-tickets failed: .*ticket_counters.* unchanged.* go back to the release/,
    );
    expect(await inspect(stateOf)).toEqual(before);
  });

  it('does not begin without its snapshot', async () => {
    const { settings, inspect, snapshots } = await oldDesk();
    writeFileSync(snapshots, '');
    await expect(emptyDesk(settings)).rejects.toThrow('DESK_UPGRADE_SNAPSHOT=off');
    expect(await inspect(({ db }) => appliedMigrations(db))).toHaveLength(1);
  });

  it('is not undone by an older program', async () => {
    const { settings, inspect } = await oldDesk(await testDatabaseUrl());
    await inspect((database) =>
      database.transaction('test', (db) =>
        db.insertInto('migrations').values({ name: '9999-later' }).execute(),
      ),
    );
    await expect(emptyDesk(settings)).rejects.toThrow(/newer release .*9999-later.* Upgrade this program/);
    expect(await inspect(({ db }) => appliedMigrations(db))).toHaveLength(2);
  });
});
