import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { day } from '@desk/core/model/time';
import { furnish as furnishEveryKind } from '../../apps/server/src/testing/access/furnish';
import { idChoices, requestFor, targetsOf } from '../../apps/server/src/testing/access/requests';
import { signIn } from '../../apps/server/src/testing/test-client';
import { emptyDesk } from '../../apps/server/src/testing/test-desk';
import { questionsByEndpoint } from '../../bench/growth/questions';
import { furnish, worldSettings } from '../../bench/growth/world';
import { history } from '../../bench/seeds/history';
import { growingTables, scansIn, unindexedReferences } from '../support/query-plans';

// Without statistics, which the desk never gathers, SQLite plans alike for ten rows and a million.
async function watchedDesk(settings = {}) {
  const prepare = vi.spyOn(Sqlite.prototype, 'prepare');
  onTestFinished(() => prepare.mockRestore());
  const test = await emptyDesk({ DESK_DATABASE_URL: '', ...settings });
  // Migrations may scan.
  prepare.mockClear();
  const db = new Sqlite(join(test.desk.config.dataFolder, 'desk.sqlite'), { readonly: true });
  onTestFinished(() => void db.close());
  return { test, db, statements: () => [...new Set(prepare.mock.calls.map(([text]) => text))] };
}

// Some endpoints test a connection. Here only a webhook's receiver on loopback can be reached.
vi.mock('node:dns/promises', () => ({
  lookup: async (address) =>
    address === '127.0.0.1' ? [{ address, family: 4 }] : Promise.reject(new Error('No network')),
}));
beforeEach(() => void vi.unstubAllGlobals());

// The tests' own way to list every row.
const isTheDesks = (statement) => !/^select \* from "\w+"$/.test(statement);

it('reads no growing table whole for any list, filter or search', async () => {
  const { test, db, statements } = await watchedDesk(worldSettings);
  const url = await test.listen();
  async function signInTo(email, workspaceId = 'acme') {
    const agent = await signIn(test, { email, workspaceId }, 'web');
    return { ...agent, accessToken: await agent.token() };
  }
  const world = await furnish(
    { url, signIn: signInTo },
    await history.fill(test.desk, 1200),
    test.desk.now(),
    3,
  );
  for (const [, questions] of questionsByEndpoint())
    for (const question of questions) await world.ask((await question.prepare(world))(0), question.as);
  expect(statements().length).toBeGreaterThan(100);
  expect(scansIn(db, statements())).toEqual([]);
});

it('reads no growing table whole in any other endpoint, job or chore', async () => {
  vi.stubGlobal('fetch', () => Promise.reject(new Error('No network')));
  const { test, db, statements } = await watchedDesk();
  const acme = await furnishEveryKind(test, 'acme');
  const headers = { authorization: `Bearer ${await acme.admin.token()}` };
  const targets = targetsOf(test).filter(({ method }) => method !== 'HEAD');
  // Deleting comes last, so that the others still find their records.
  for (const target of targets.toSorted(
    (a, b) => Number(a.method === 'DELETE') - Number(b.method === 'DELETE'),
  )) {
    const choices = idChoices(
      target,
      acme.rows.filter(({ table }) => table !== 'sessions'),
    );
    for (const ids of choices)
      if ((await test.http.inject({ ...requestFor(target, acme, ids), headers })).statusCode !== 404) break;
  }
  for (const wait of [0, day, 400 * day]) {
    test.advance(wait);
    await test.runJobs();
  }
  expect(statements().length).toBeGreaterThan(200);
  expect(scansIn(db, statements().filter(isTheDesks))).toEqual([]);
});

it('finds by an index whatever goes when a ticket or contact is deleted', async () => {
  const { db } = await watchedDesk();
  expect(growingTables(db)).toEqual(expect.arrayContaining(['timeline_items', 'sla_clocks', 'pushes']));
  expect(unindexedReferences(db)).toEqual([]);
});

it.each([
  'select * from timeline_items as item where "authorId" = ?',
  'select id from tickets where "workspaceId" = ? and subject = ?',
  'select id from tickets where "workspaceId" = ? order by subject limit 50',
])('would notice %s', async (statement) => {
  expect(scansIn((await watchedDesk()).db, [statement])).toHaveLength(1);
});
