import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { createLog } from '../../apps/server/src/config/log';
import { outageOf } from '../../apps/server/src/db/outage';
import { openPostgres } from '../../apps/server/src/db/postgres/open';
import { Postgres } from '../support/postgres';

it('loses no place in its pool to connections that break while they are set up', async () => {
  const postgres = new Postgres();
  onTestFinished(() => postgres.remove());
  await postgres.start();
  let breaks = false;
  const relay = createServer((near) => {
    const far = connect(postgres.port, '127.0.0.1');
    const end = () => [near, far].forEach((socket) => socket.destroy());
    near.on('data', (bytes) => (breaks && bytes.includes('tcp_keepalives') ? end() : far.write(bytes)));
    far.pipe(near);
    for (const socket of [near, far]) socket.on('error', end).on('close', end);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  const url = `postgres://postgres@127.0.0.1:${relay.address().port}/postgres`;
  const database = await openPostgres(url, createLog('silent'));
  const write = () => database.transaction('test', (db) => sql`select 1 as one`.execute(db));

  breaks = true;
  // More often than the pool has places.
  for (let count = 0; count < 12; count++)
    expect(await write().catch(outageOf)).toMatchObject({ code: 'database_down' });
  breaks = false;
  expect((await write()).rows).toEqual([{ one: 1 }]);
  await database.close();
});
