import pg from 'pg';
import type { Log } from '../../config/log';
import type { Duties } from '../duties';
import { keepAlive } from './keep-alive';

interface Session {
  client: pg.Client;
  held: Set<string>;
}

const lock = 'hashtextextended(current_schema() || $1, 1)';

/** A duty is an advisory lock of a session, so it ends with its process. Calls must not overlap. */
export function postgresDuties(url: string, log: Log): Duties {
  let session: Session | undefined;

  async function connected(): Promise<Session> {
    if (session) return session;
    const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000, keepAlive: true });
    client.on('error', (err) => log.warn({ err }, 'database connection lost'));
    client.on('end', () => (session = session?.client === client ? undefined : session));
    await client.connect();
    session = { client, held: new Set() };
    await client.query(keepAlive);
    return session;
  }

  return {
    async take(name) {
      const { client, held } = await connected();
      if (held.has(name)) return true;
      const { rows } = await client.query<{ taken: boolean }>(
        `select pg_try_advisory_lock(${lock}) as taken`,
        [name],
      );
      if (rows[0]?.taken) held.add(name);
      return held.has(name);
    },
    async giveUp(name) {
      if (session?.held.delete(name))
        await session.client.query(`select pg_advisory_unlock(${lock})`, [name]);
    },
    close: async () => session?.client.end(),
  };
}
