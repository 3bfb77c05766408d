import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** With TEST_DATABASE_URL set, a test gets a schema of its own on that PostgreSQL server. Otherwise it uses SQLite. */
export async function testDatabaseUrl(): Promise<string | undefined> {
  const server = process.env.TEST_DATABASE_URL;
  if (!server) return undefined;
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  await run(server, `create schema ${schema}`);
  onTestFinished(() => run(server, `drop schema ${schema} cascade`));
  const url = new URL(server);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return url.href;
}

async function run(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
