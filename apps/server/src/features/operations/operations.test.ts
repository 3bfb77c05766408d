import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { auditEndpoints } from '@desk/core/api/audit';
import { operationEndpoints } from '@desk/core/api/operations';
import { operationLimits } from '@desk/core/model/operations';
import { day, hour, later } from '@desk/core/model/time';
import { enqueue, handle } from '../../jobs/job';
import { Worker } from '../../jobs/worker';
import { mailDesk } from '../../testing/mail-desk';
import { addTicket, join, reply, teamDesk } from '../../testing/team';
import { backUpIfDue } from '../backups/schedule';
import { sendNotice } from '../outgoing-mail';

const failedJobs = async (admin, query = {}) =>
  (await admin.call(operationEndpoints.listFailedJobs, { query })).items;
const retry = async (admin, id?) =>
  (await admin.call(operationEndpoints.retryFailedJobs, { body: { id } })).retried;

const chore = { kind: 'chore', payload: z.null(), attempts: 1 };
const work = (test, run) => new Worker(test.desk, [handle(chore, run)], []).catchUp();
async function giveUp(test, count = 1, reason = 'CANARY broke') {
  for (let at = 0; at < count; at++) await test.write((write) => enqueue(write, chore, null));
  await work(test, () => Promise.reject(new Error(reason)));
}

describe('/health', () => {
  async function healthOf(test) {
    test.advance(operationLimits.healthKeptMs);
    const answer = await test.http.inject('/health');
    expect(answer.statusCode).toBe(200);
    return answer.json();
  }
  const well = { status: 'ok', database: 'ok', disk: 'ok', jobs: 'ok', backups: 'ok', mailboxes: 'none' };

  it('tells of late jobs, and for a day of failed ones, without their reason', async () => {
    const test = await teamDesk();
    const runAt = later(test.desk.now(), hour);
    await test.write((write) => enqueue(write, { ...chore, kind: 'a' }, null, { runAt: '2099' }));
    await test.write((write) => enqueue(write, chore, null, { runAt }));
    test.advance(hour);
    expect(await healthOf(test)).toEqual(well);
    test.advance(operationLimits.lateMs);
    expect(await healthOf(test)).toEqual({ ...well, status: 'degraded', jobs: 'late' });
    await giveUp(test, 0);
    expect(await healthOf(test)).toEqual({ ...well, status: 'degraded', jobs: 'failed' });
    test.advance(operationLimits.failureShownMs);
    expect(await healthOf(test)).toEqual(well);
  });

  it('tells of a backup that failed, without its reason', async () => {
    const test = await teamDesk();
    for (let days = 0; days < 2; days++) {
      test.advance(day);
      await backUpIfDue(test.desk, () => Promise.reject(new Error('CANARY')));
    }
    expect(await healthOf(test)).toEqual({ ...well, status: 'degraded', backups: 'failed' });
  });

  it('still answers 200 while mail is down', async () => {
    const test = await mailDesk();
    expect(await healthOf(test)).toEqual({ ...well, mailboxes: 'ok' });
    await test.sink.close();
    await reply(test.agent, await addTicket(test.agent), 'Hello');
    await test.deliver();
    await test.deliver(hour);
    expect(await healthOf(test)).toEqual({ ...well, status: 'degraded', mailboxes: 'down' });
  });
});

describe('failed jobs', () => {
  it('lists a mail that could not leave, and sends it once on Retry', async () => {
    const test = await mailDesk();
    const { admin, sink } = test;
    sink.behaviour.onRecipient = () => '451 Try later';
    await test.write((write) => sendNotice(write, { to: 'sam@acme.test', subject: 'Hi', text: 'CANARY' }));
    await test.deliver(0);
    const [waiting] = await failedJobs(admin);
    expect(waiting).toEqual({
      id: expect.any(String),
      kind: 'send notice',
      reason: expect.stringContaining('451 Try later'),
      failedAt: test.desk.now(),
      attempts: 1,
      state: 'waiting',
      retryAt: later(test.desk.now(), 10_000),
    });
    for (let attempt = 1; attempt < 12; attempt++) await test.deliver(hour);
    expect(await failedJobs(admin)).toMatchObject([{ state: 'given_up', attempts: 12, retryAt: null }]);

    sink.behaviour = {};
    expect(await retry(admin, waiting.id)).toBe(1);
    expect(await failedJobs(admin)).toMatchObject([{ state: 'waiting', attempts: 0 }]);
    await test.deliver(0);
    expect([await retry(admin, waiting.id), await failedJobs(admin), sink.mails.length]).toEqual([0, [], 1]);
    const log = await admin.call(auditEndpoints.listAuditLog, { query: { kind: 'change' } });
    expect(log.items[0]).toMatchObject({ action: 'Retried a failed job', detail: 'send notice' });
  });

  it('pages, retries one or all, and keeps workspaces apart', async () => {
    const test = await teamDesk();
    const stranger = await join(test, 'Olga', 'admin', 'other');
    await giveUp(test, 3);
    const first = await test.admin.call(operationEndpoints.listFailedJobs, { query: { limit: 2 } });
    const ids = [...first.items, ...(await failedJobs(test.admin, { cursor: first.nextCursor }))].map(
      ({ id }) => id,
    );
    expect(ids).toEqual([...new Set(ids)]);
    expect(ids).toHaveLength(3);
    expect([await failedJobs(stranger), await retry(stranger), await retry(stranger, ids[0])]).toEqual([
      [],
      0,
      0,
    ]);
    expect([await retry(test.admin, ids[0]), await retry(test.admin)]).toEqual([1, 3]);
  });

  it('leaves a running job alone', async () => {
    const test = await teamDesk();
    await giveUp(test);
    await retry(test.admin);
    const seen = [];
    await work(
      test,
      async () => void seen.push((await failedJobs(test.admin))[0].state, await retry(test.admin)),
    );
    expect(seen).toEqual(['running', 0]);
  });

  it('keeps any reason that a remote server gives, for 30 days', async () => {
    const test = await teamDesk();
    await giveUp(test, 1, `a\0${'b'.repeat(9000)}`);
    test.advance(operationLimits.failureKeptMs);
    await test.runJobs();
    expect((await failedJobs(test.admin))[0].reason).toMatch(/^ab{400,499}$/);
    test.advance(1);
    await test.runJobs();
    expect(await failedJobs(test.admin)).toEqual([]);
  });
});

describe('/metrics', () => {
  const token = 'a-token-for-prometheus';
  const scrape = ({ http }, bearer) =>
    http.inject({ url: '/metrics', headers: { authorization: `Bearer ${bearer}` } });

  it('is off without a token', async () => {
    expect((await scrape(await teamDesk(), token)).statusCode).toBe(404);
  });

  it("takes only the operator's token, and names routes by their pattern", async () => {
    const test = await teamDesk({ DESK_METRICS_TOKEN: token });
    for (const wrong of ['', `${token}x`, await test.admin.token()])
      expect((await scrape(test, wrong)).statusCode).toBe(401);
    const ticket = await addTicket(test.agent);
    await reply(test.agent, ticket, 'Hello');
    await test.http.inject('/help/acme/tickets/CANARY');
    await giveUp(test, 2);
    await test.write((write) => enqueue(write, chore, null));
    test.advance(3000);
    const { body } = await scrape(test, token);
    expect(body.split('\n')).toEqual(
      expect.arrayContaining([
        'desk_http_request_duration_seconds_count{method="POST",route="/api/tickets",status="201"} 1',
        'desk_http_request_duration_seconds_count{method="GET",route="/help/:workspace/tickets/:token",status="404"} 1',
        'desk_jobs_due{kind="chore"} 1',
        'desk_job_delay_seconds{kind="chore"} 3',
        'desk_jobs_given_up{kind="chore"} 2',
        'desk_mailboxes{state="down"} 0',
        'desk_database_up 1',
        expect.stringMatching(/^process_resident_memory_bytes \d+$/),
      ]),
    );
    expect(body).not.toMatch(new RegExp(`CANARY|acme|${ticket.id}`));
  });
});
