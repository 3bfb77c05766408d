import { beforeEach, expect, it, vi } from 'vitest';
import { hour } from '@desk/core/model/time';
import { features } from '../../../apps/server/src/app';
import { authenticate } from '../../../apps/server/src/features/auth';
import { createHttp } from '../../../apps/server/src/http/server';
import { furnish } from '../../../apps/server/src/testing/access/furnish';
import { allRows } from '../../../apps/server/src/testing/access/records';
import { idChoices, requestFor, targetsOf } from '../../../apps/server/src/testing/access/requests';
import { codeChallenge } from '../../../apps/server/src/testing/provider-trips';
import { password } from '../../../apps/server/src/testing/test-client';
import { emptyDesk } from '../../../apps/server/src/testing/test-desk';
import { sampler } from './hostile';
import { spoiled } from './requests';
import { keepOffTheNetwork, Watch } from './watch';

vi.mock('node:dns/promises', () => ({ lookup: () => Promise.reject(new Error('No network')) }));
vi.setConfig({ testTimeout: 900_000 });
beforeEach(keepOffTheNetwork);

/** Goes through the routes as the server has them, so a new one is covered without being named. */
async function throwAt(test, chosen) {
  const [watch, sample] = [new Watch(test), sampler()];
  const reached = new Set();
  let workspaces = 0;
  let side, viewer;
  const viewerNow = () =>
    side.admin
      .token()
      .then((token) => authenticate(test.desk, token))
      .then(({ sessionId, ...seen }) => JSON.stringify(seen), String);
  async function moveIn() {
    side = await furnish(test, `acme${++workspaces}`);
    viewer = await viewerNow();
  }
  async function send(target, request) {
    const name = `${target.method} ${target.path}`;
    const authorization = `Bearer ${await side.admin.token().catch(String)}`;
    const answer = await watch.send(name, { ...request, headers: { authorization, ...request.headers } });
    if (answer.statusCode < 400) reached.add(name);
    if (answer.statusCode === 429) test.advance(hour);
    return answer;
  }
  // The ids with which the route finds its record, and at best a body with which it succeeds.
  async function goodRequest(target, isReadable) {
    let best = requestFor(target, side, []);
    for (const ids of idChoices(target, side.rows)) {
      const request = requestFor(target, side, ids);
      const { statusCode } = await send(target, request);
      if (statusCode < 400) return request;
      if (statusCode !== 404) best = request;
    }
    const { workspace, admin } = side;
    const stored = isReadable ? (await send({ ...target, method: 'GET' }, { url: best.url })).json() : {};
    const known = {
      workspace,
      email: admin.email,
      password,
      currentPassword: password,
      codeChallenge,
      ...stored,
    };
    const body =
      best.body &&
      Object.fromEntries(Object.entries(best.body).map(([name, value]) => [name, known[name] ?? value]));
    return { ...best, url: best.url.replace(/workspace=[^&]*/, `workspace=${workspace}`), body };
  }
  // An edit that has succeeded would otherwise leave the next with nothing but a conflict.
  async function versionAt(url) {
    const record = (await allRows(test.desk)).find(
      ({ columns }) => columns.version && url.includes(columns.id),
    );
    return record?.columns.version;
  }

  // Reads follow the writes that may have stored something odd, and deleting comes last.
  const turn = ({ method }) => ['GET', 'DELETE'].indexOf(method);
  const targets = targetsOf(test)
    .filter((it) => it.method !== 'HEAD' && chosen(it))
    .sort((a, b) => turn(a) - turn(b));
  await moveIn();
  for (const target of targets) {
    if ((await viewerNow()) !== viewer) await moveIn();
    const reader = targets.find(({ method, path }) => method === 'GET' && path === target.path);
    const good = await goodRequest(target, reader && target.body);
    let version = good.body?.version && (await versionAt(good.url));
    for (const request of spoiled(target, side, good, sample)) {
      if (version && typeof request.body === 'string')
        request.body = request.body.replace(/"version":1\b(?![.e])/, `"version":${version}`);
      if ((await send(target, request)).statusCode >= 400 || target.method === 'GET') continue;
      version &&= await versionAt(good.url);
      if (reader) await send(reader, { url: good.url });
    }
  }
  test.advance(hour);
  await test.runJobs();
  watch.readLog('background work', 'what was stored');
  return { faults: watch.faults, share: reached.size / targets.length };
}

it('answers malformed input to every route with a refusal', async () => {
  const { faults, share } = await throwAt(await emptyDesk({ DESK_TRUSTED_PROXIES: 'loopback' }), () => true);
  expect(faults).toEqual([]);
  // The rest need a secret or a state that no example has. Far fewer would mean that all are refused at the door.
  expect(share).toBeGreaterThan(0.5);
});

it('finds a route that trusts its input', async () => {
  const test = await emptyDesk();
  const careless = {
    mount(http) {
      http.get('/api/careless/:name', { config: { access: {} } }, ({ params }) => ({
        url: new URL(`http://${params.name}`),
      }));
    },
  };
  test.http = await createHttp(test.desk, { features: [...features, careless], authenticate });
  const { faults } = await throwAt(test, ({ path }) => path.includes('careless'));
  expect(faults).toEqual([expect.stringContaining('GET /api/careless/:name: TypeError: Invalid URL')]);
});
