import { expect, it } from 'vitest';
import { z } from 'zod';
import { later, minute, second } from '@desk/core/model/time';
import { teamDesk } from '../testing/team';
import { claimJobs } from './claims';
import { enqueue, handle } from './job';
import { Worker } from './worker';

const job = { kind: 'greet', payload: z.string(), attempts: 3 };
const work = (test, run) =>
  new Worker(test.desk, [handle(job, async (attempt, payload) => run(payload, attempt))], []).catchUp();

it('runs a job when its time comes, also after a restart, and not if its write failed', async () => {
  const test = await teamDesk();
  const ran = [];
  const failing = test.write(async (write) => {
    await enqueue(write, job, 'never');
    throw new Error('undone');
  });
  const kept = test.write((write) => enqueue(write, job, 'later', { runAt: later(write.now, minute) }));
  await Promise.all([expect(failing).rejects.toThrow('undone'), kept]);
  await work(test, (payload) => ran.push(payload));
  expect(ran).toEqual([]);
  await test.restart();
  test.advance(minute);
  await work(test, (payload) => ran.push(payload));
  expect(ran).toEqual(['later']);
});

it('backs off, and keeps a job that has failed for good', async () => {
  const test = await teamDesk();
  await test.write((write) => enqueue(write, job, 'doomed'));
  const tries = [];
  for (let elapsed = 0; elapsed <= 120; elapsed += 10, test.advance(10 * second)) {
    await work(test, (_, { isLast }) => {
      tries.push([elapsed, isLast]);
      throw new Error('no luck');
    });
  }
  expect(tries).toEqual([
    [0, false],
    [10, false],
    [30, true],
  ]);
  const rows = await test.desk.database.db
    .selectFrom('jobs')
    .selectAll()
    .where('kind', '=', job.kind)
    .execute();
  expect(rows).toMatchObject([{ runAt: null, lastError: 'no luck' }]);
});

it('gives each job to one of several workers', async () => {
  const test = await teamDesk();
  const names = Array.from({ length: 30 }, (_, index) => `job ${index}`);
  for (const name of names) await test.write((write) => enqueue(write, job, name));
  const ran = [];
  await Promise.all([1, 2, 3].map(() => work(test, (payload) => ran.push(payload))));
  expect(ran.sort()).toEqual(names.sort());
});

it('takes over the job of a process that died', async () => {
  const test = await teamDesk();
  await test.write((write) => enqueue(write, job, 'orphan'));
  await claimJobs(test.desk, job.kind, 1);
  const ran = [];
  await work(test, (payload) => ran.push(`early ${payload}`));
  test.advance(minute);
  await work(test, (payload) => ran.push(payload));
  expect(ran).toEqual(['orphan']);
});
