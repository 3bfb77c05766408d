import type { Kysely } from 'kysely';
import { OperatorError, reasonOf } from '../config/operator-error';
import type { Database, Db } from './database';
import { migrations } from './migrations';

export interface Upgrade {
  /** The migrations by name, in order. */
  steps?: typeof migrations;
  /** Runs before the first change to existing data, and returns where it put a copy of them. */
  keepSnapshot?(firstMissing: string): Promise<string>;
}

/**
 * Applies what is missing in one transaction, so a failure leaves the data as it was.
 * Kysely's own migrator uses no transaction on SQLite, and no lock between processes there.
 */
export async function migrate(database: Database, upgrade: Upgrade = {}): Promise<void> {
  const { steps = migrations } = upgrade;
  await database.transaction('migrations', async (db) => {
    await db.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', (column) => column.primaryKey())
      .execute();
    const applied = await appliedMigrations(db);
    requireKnown(applied, 'The data', steps);

    const missing = Object.entries(steps).filter(([name]) => !applied.includes(name));
    const snapshot = applied.length > 0 && missing[0] && (await upgrade.keepSnapshot?.(missing[0][0]));
    for (const [name, up] of missing) {
      await up(db as unknown as Kysely<unknown>, database.dialect).catch((error: unknown) => {
        throw new OperatorError(
          `Migration ${name} failed: ${reasonOf(error)}. The data is unchanged${snapshot ? `, and a copy is in ${snapshot}` : ''}. ` +
            'Mend the cause and start again, or go back to the release that you ran before',
        );
      });
      await db.insertInto('migrations').values({ name }).execute();
    }
  });
}

export async function appliedMigrations(db: Db): Promise<string[]> {
  return (await db.selectFrom('migrations').select('name').orderBy('name').execute()).map(({ name }) => name);
}

/** An older program would misread newer data, and damage it by writing. */
export function requireKnown(applied: string[], what: string, steps: object = migrations): void {
  const unknown = applied.find((name) => !Object.hasOwn(steps, name));
  if (unknown)
    throw new OperatorError(
      `${what} is from a newer release (it has migration ${unknown}), and was left as it is. Upgrade this program to open it`,
    );
}
