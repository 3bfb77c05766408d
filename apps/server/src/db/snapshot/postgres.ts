import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { OperatorError, reasonOf } from '../../config/operator-error';
import type { Db } from '../database';
import type { Schema } from '../schema';

// The tools refuse a parameter that only Node's driver knows.
const sharedParameters = ['host', 'port', 'user', 'options', 'sslmode', 'sslcert', 'sslkey', 'sslrootcert'];

export function dumpPostgres<Result>(
  url: string,
  file: string,
  use: (db: Db) => Promise<Result>,
): Promise<Result> {
  const pool = new pg.Pool({ connectionString: url, max: 1, connectionTimeoutMillis: 10_000 });
  pool.on('connect', (client) => client.on('error', () => undefined));
  const connection = new Kysely<Schema>({ dialect: new PostgresDialect({ pool }) });
  return connection
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (db) => {
      const { rows } = await sql<{ id: string }>`select pg_export_snapshot() as id`.execute(db);
      const choices = [`--snapshot=${rows[0]?.id}`, `--schema="${await currentSchema(db)}"`];
      await runTool('pg_dump', url, ['--format=custom', '--compress=1', ...choices, `--file=${file}`]);
      return use(db);
    })
    .finally(() => connection.destroy());
}

/** All of it or nothing. The tables then belong to the user in `url`, whoever had them before. */
export function loadPostgres(url: string, file: string, schema: string): Promise<void> {
  const choices = ['--single-transaction', '--no-owner', '--no-privileges', '--no-tablespaces'];
  return runTool('pg_restore', url, [...choices, `--schema=${schema}`, file]);
}

export async function currentSchema(db: Db): Promise<string> {
  const { rows } = await sql<{ name: string | null }>`select current_schema() as name`.execute(db);
  return rows[0]?.name ?? '';
}

/** The password goes through the environment, which other users of the machine cannot list. */
function toolConnection(url: string): { address: string; environment: Record<string, string> } {
  // A socket's address may have a user and no host, which `URL` refuses.
  const [, user, typed, place = '', query] =
    /^\w+:\/\/(?:([^:/?]*)(?::([^/?]*))?@)?([^?]*)(?:\?(.*))?$/.exec(url) ?? [];
  const given = new URLSearchParams(query);
  const password = given.get('password') ?? decodeURIComponent(typed ?? '');
  if (['true', '1'].includes(given.get('ssl') ?? '') && !given.has('sslmode'))
    given.set('sslmode', 'verify-full');
  if (given.get('sslmode') === 'no-verify') given.set('sslmode', 'require');
  const parameters = [...given]
    .filter(([name]) => sharedParameters.includes(name))
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  const trustsSystem = given.get('sslmode') === 'verify-full' && !process.env.PGSSLROOTCERT;
  return {
    address: `postgresql://${user ? `${user}@` : ''}${place}${parameters.length > 0 ? '?' : ''}${parameters.join('&')}`,
    environment: {
      ...(password && { PGPASSWORD: password }),
      ...(trustsSystem && { PGSSLROOTCERT: 'system' }),
    },
  };
}

async function runTool(tool: string, url: string, args: string[]): Promise<void> {
  const { address, environment } = toolConnection(url);
  try {
    await promisify(execFile)(tool, ['--no-password', `--dbname=${address}`, ...args], {
      env: { ...process.env, ...environment },
    });
  } catch (error) {
    const { code, stderr } = error as NodeJS.ErrnoException & { stderr?: string };
    throw new OperatorError(
      code === 'ENOENT'
        ? `${tool} is not on the PATH. Install PostgreSQL's client programs, of the server's version or newer`
        : reasonOf(stderr ? new Error(stderr) : error),
    );
  }
}
