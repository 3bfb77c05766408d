import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { authEndpoints } from '@desk/core/api/auth';
import { systemActor } from '@desk/core/model/actor';
import { features } from '../app';
import { authenticate } from '../features/auth';
import { loadMember, removeMember, saveMember, saveWorkspace } from '../features/members';
import { idFieldsOf } from '../testing/access/example';
import { furnish } from '../testing/access/furnish';
import { whoMayCall } from '../testing/access/policy';
import { allRows, idsIn, namesRecord, rowsNotIn } from '../testing/access/records';
import { idChoices, idParamsOf, requestFor, targetsOf } from '../testing/access/requests';
import { join } from '../testing/team';
import { callerWith, password, signIn } from '../testing/test-client';
import { emptyDesk } from '../testing/test-desk';
import { createHttp } from './server';

// Some endpoints test a connection. Here none may leave the process.
vi.mock('node:dns/promises', () => ({ lookup: () => Promise.reject(new Error('No network')) }));
beforeEach(() => void vi.stubGlobal('fetch', () => Promise.reject(new Error('No network'))));

const nameOf = ({ method, path }) => `${method} ${path}`;
const guarded = (target) => whoMayCall(target) !== 'public';
const isCareless = ({ path }) => path.startsWith('/api/careless');
const send = ({ http }, token, request) =>
  http.inject({
    ...request,
    headers: { ...request.headers, ...(token && { authorization: `Bearer ${token}` }) },
  });
// The answer to a HEAD has no code.
const outcomeOf = ({ statusCode, body }) =>
  `${statusCode} ${/^\{"code":"(\w+)"/.exec(body)?.[1] ?? ''}`.trim();

describe('at the door', () => {
  async function personas(test, { admin }) {
    const within = (workspaceId, work) => test.desk.write({ workspaceId, actor: systemActor() }, work);
    async function member(name, role, permissions) {
      const agent = await join(test, name, role);
      await test.write(async (write) =>
        saveMember(write, await loadMember(write, agent.uid), { permissions }),
      );
      return agent.token();
    }
    async function administratorWhere(workspace, settings) {
      const token = await (await join(test, 'Ada', 'admin', workspace)).token();
      await within(workspace, (write) => saveWorkspace(write, settings));
      return token;
    }
    const removed = await join(test, 'Rex', 'admin');
    await test.write((write) => removeMember(write, removed));
    const beforeMfa = await administratorWhere('strict', { mfaRequired: true });
    const { challenge } = await callerWith(test)(authEndpoints.signInWithPassword, {
      body: { workspace: 'strict', email: 'ada@strict.test', password, client: 'web' },
    });
    expect(challenge).toBeTypeOf('string');
    const [header, claims] = (await admin.token()).split('.');
    return {
      nobody: { refusal: '401 sign_in_again' },
      'an unsigned token': { token: `${header}.${claims}.`, refusal: '401 sign_in_again' },
      'half signed in': { token: challenge, refusal: '401 sign_in_again' },
      'signed in before MFA was required': { token: beforeMfa, refusal: '401 sign_in_again' },
      'a removed administrator': { token: await removed.token(), refusal: '401 access_removed' },
      agent: { token: await member('Sam', 'agent') },
      'agent without permissions': { token: await member('Bo', 'agent', []) },
      'knowledge editor': { token: await member('Kim', 'agent', ['kb.edit', 'contacts.edit', 'ai.use']) },
      lead: { token: await member('Lou', 'lead') },
      'administrator on a phone': { token: await (await signIn(test, admin, 'phone')).token() },
      administrator: { token: await admin.token() },
      'administrator with AI off': { token: await administratorWhere('manual', { aiEnabled: false }) },
      'administrator on the basic plan': { token: await administratorWhere('small', { plan: 'basic' }) },
    };
  }

  async function faultsAtTheDoor(test, chosen = guarded) {
    const acme = await furnish(test, 'acme');
    const everyone = Object.entries(await personas(test, acme));
    const faults = [];
    for (const target of targetsOf(test).filter(chosen)) {
      const request = requestFor(target, acme, await realIdsFor(test, target, acme));
      const isWelcome = ([who]) => whoMayCall(target).includes(who);
      const before = await allRows(test.desk);
      for (const [who, { token, refusal = '403 not_permitted' }] of everyone.filter((it) => !isWelcome(it))) {
        const got = outcomeOf(await send(test, token, request));
        if (!refusal.startsWith(got)) faults.push(`${nameOf(target)} as ${who}: ${got}, not ${refusal}`);
      }
      for (const { table } of rowsNotIn(before, await allRows(test.desk)))
        faults.push(`${nameOf(target)} changed ${table}`);
      // A broken body shows that they got in, and leaves the workspace fit for the next route.
      const broken = { ...request, body: '{', headers: { 'content-type': 'application/json' } };
      for (const [who, { token }] of everyone.filter(isWelcome)) {
        const got = outcomeOf(await send(test, token, broken));
        if (/^(401|403|5)/.test(got)) faults.push(`${nameOf(target)} as ${who}: ${got}, not let in`);
      }
    }
    return faults;
  }

  // Those with which the record can be read, so that a refusal is not merely "Not found".
  async function realIdsFor(test, target, side) {
    const record = { method: 'GET', path: target.path.replace(/(:\w+).*/, '$1') };
    for (const ids of idChoices(record, side.rows).reverse()) {
      const { statusCode } = await send(test, await side.admin.token(), requestFor(record, side, ids));
      if (statusCode === 200) return ids;
    }
    return [side.admin.uid];
  }

  it('every route lets in those whom testing/access/policy.ts names, and refuses the rest', async () => {
    const test = await emptyDesk();
    const contract = features.flatMap(({ routes = [] }) => routes.map(({ endpoint }) => endpoint));
    expect(targetsOf(test).map(nameOf)).toEqual(expect.arrayContaining(contract.map(nameOf)));
    expect(await faultsAtTheDoor(test)).toEqual([]);
  });

  it('every route names its access, without which it has no rate limit', async () => {
    expect(
      targetsOf(await emptyDesk())
        .filter(({ access }) => !access)
        .map(nameOf),
    ).toEqual([]);
  });

  it('a route that forgets its gate or takes the wrong one is found, in or outside the contract', async () => {
    const test = await emptyDesk();
    const careless = {
      mount(http) {
        http.register(async (scope) => scope.post('/api/careless/forgotten', () => ({})));
        http.post('/api/careless/too-open', { config: { access: {} } }, () => ({}));
      },
    };
    test.http = await createHttp(test.desk, { features: [...features, careless], authenticate });
    expect(await faultsAtTheDoor(test, isCareless)).toEqual(
      expect.arrayContaining([
        'POST /api/careless/forgotten as nobody: 200, not 401 sign_in_again',
        'POST /api/careless/too-open as lead: 200, not 403 not_permitted',
      ]),
    );
  });

  it('no public route gives out a record for its id', async () => {
    const test = await emptyDesk();
    const acme = await furnish(test, 'acme');
    const faults = new Set();
    for (const target of targetsOf(test).filter((it) => whoMayCall(it) === 'public')) {
      for (const id of target.path.includes(':') ? idsIn(acme.rows) : ['']) {
        const path = target.path.replace(/:(?!workspace\b|method\b)\w+/g, id);
        const { statusCode, body } = await send(
          test,
          undefined,
          requestFor({ ...target, path }, { ...acme, rows: [] }, []),
        );
        if (statusCode >= 500 || body.includes('Secret of acme'))
          faults.add(`${nameOf(target)}: ${statusCode}`);
      }
    }
    expect([...faults]).toEqual([]);
  });
});

describe("another workspace's administrator", () => {
  async function faultsAcrossWorkspaces(test, chosen = guarded) {
    const acme = await furnish(test, 'acme');
    const other = await furnish(test, 'other');
    const acmeIds = idsIn(acme.rows);
    const faults = new Set();

    async function attempt(target, ids, named = {}) {
      const request = requestFor(target, other, ids, named);
      let answer = await send(test, await other.admin.token(), request);
      if (answer.statusCode === 401) {
        other.admin = await signIn(test, other.admin, 'web');
        answer = await send(test, await other.admin.token(), request);
      }
      const sent = [...ids, ...Object.values(named)];
      const rest = sent.reduce((body, id) => body.replaceAll(id, ''), answer.body);
      if (acmeIds.some((id) => rest.includes(id))) faults.add(`${nameOf(target)} leaks`);
      if (answer.statusCode === 500) faults.add(`${nameOf(target)} fails`);
      return outcomeOf(answer);
    }

    // The same request must work on a record of their own, or its refusal would prove nothing.
    async function ownIdsFor(target) {
      for (const ids of idChoices(target, other.rows))
        if (!/^(400 invalid|401|403|404 not_found)/.test(await attempt(target, ids))) return ids;
      if (idParamsOf(target).length + idFieldsOf(target.body).length > 0)
        faults.add(
          `${nameOf(target)} is untested: it needs a record in furnish.ts or an input in example.ts`,
        );
      return [];
    }

    // Reads follow the writes that may have planted a link, and deleting comes last.
    const turn = ({ method }) => ['GET', 'DELETE'].indexOf(method);
    const targets = targetsOf(test).filter((target) => chosen(target) && target.method !== 'HEAD');
    const choosingIds = [];
    for (const target of targets.sort((a, b) => turn(a) - turn(b))) {
      const idsInPath = idParamsOf(target).length;
      if (
        target.method === 'PUT' &&
        idsInPath === 1 &&
        (await attempt(target, [randomUUID()])).startsWith('2')
      ) {
        choosingIds.push(target);
        continue;
      }
      const unknown = new Map();
      for (const ids of idChoices(target, acme.rows, [...acme.rows, ...other.rows])) {
        const own = ids.filter((id) => !acmeIds.includes(id));
        if (!unknown.has(own.join())) unknown.set(own.join(), await attempt(target, [...own, randomUUID()]));
        if (ids.length > 0 && (await attempt(target, ids)) !== unknown.get(own.join()))
          faults.add(`${nameOf(target)} tells a foreign id from an unknown one`);
      }
      const ids = await ownIdsFor(target);
      for (const field of [...idFieldsOf(target.query), ...idFieldsOf(target.body)]) {
        if (field === 'id') choosingIds.push(target);
        else for (const id of acmeIds) await attempt(target, ids, { [field]: id });
      }
    }
    for (const { table, columns } of rowsNotIn(acme.rows, await allRows(test.desk))) {
      for (const [name, value] of Object.entries(columns)) {
        if (namesRecord(name) && acmeIds.includes(value)) faults.add(`${table}.${name} was linked`);
      }
    }
    // A client may give a new record any id, also one that a foreign record has. After that, ids are ambiguous.
    for (const target of choosingIds) {
      const ids = target.method === 'PUT' ? undefined : await ownIdsFor(target);
      for (const id of acmeIds) await attempt(target, ids ?? [id], { id });
    }
    for (const { table } of rowsNotIn(await allRows(test.desk), acme.rows))
      faults.add(`${table} was changed`);
    return [...faults];
  }

  it('can neither read, change, link to nor detect any record, given its real id', async () => {
    expect(await faultsAcrossWorkspaces(await emptyDesk())).toEqual([]);
  });

  it('is found out on a route that forgets the workspace', async () => {
    const test = await emptyDesk();
    const { db } = test.desk.database;
    const careless = {
      mount: (http) =>
        void http.get('/api/careless/:id', { config: { access: {} } }, ({ params }) =>
          db.selectFrom('tickets').selectAll().where('id', '=', params.id).execute(),
        ),
    };
    test.http = await createHttp(test.desk, { features: [...features, careless], authenticate });
    expect(await faultsAcrossWorkspaces(test, isCareless)).toContain('GET /api/careless/:id leaks');
  });
});
