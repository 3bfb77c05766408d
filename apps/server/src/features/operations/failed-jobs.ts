import { z } from 'zod';
import { operationLimits, type FailedJob } from '@desk/core/model/operations';
import type { Page, PageQuery } from '@desk/core/model/page';
import { hour, later } from '@desk/core/model/time';
import { pageFrom, readCursor, rowsFor } from '../../db/paging';
import type { Read, Write } from '../../desk/desk';
import type { Chore } from '../../jobs/job';
import { recordAudit } from '../audit';

/** A job's payload is never shown: it may hold a link that signs someone in. */
export async function listFailedJobs({ db, workspaceId }: Read, query: PageQuery): Promise<Page<FailedJob>> {
  const after = readCursor(query, z.tuple([z.string(), z.string()]));
  let jobs = db
    .selectFrom('jobs')
    .select(['id', 'kind', 'lastError', 'failedAt', 'attempts', 'runAt', 'claim'])
    .where('workspaceId', '=', workspaceId)
    .where('failedAt', 'is not', null)
    .$narrowType<{ failedAt: string; lastError: string }>();
  if (after) jobs = jobs.where((eb) => eb(eb.refTuple('failedAt', 'id'), '<', eb.tuple(...after)));
  const rows = await jobs.orderBy('failedAt', 'desc').orderBy('id', 'desc').limit(rowsFor(query)).execute();
  return pageFrom(rows, query, {
    keyOf: ({ failedAt, id }) => [failedAt, id],
    present: ({ lastError, runAt, claim, ...job }): FailedJob => ({
      ...job,
      reason: lastError,
      state: claim ? 'running' : runAt ? 'waiting' : 'given_up',
      retryAt: claim ? null : runAt,
    }),
  });
}

/** A job that was given up gets all its attempts again. One that is running is left alone, or it would run twice. */
export async function retryFailedJobs(write: Write, id?: string): Promise<number> {
  const retried = await write.db
    .updateTable('jobs')
    .set((eb) => ({
      runAt: write.now,
      attempts: eb.case().when('runAt', 'is', null).then(eb.lit(0)).else(eb.ref('attempts')).end(),
    }))
    .where('workspaceId', '=', write.workspaceId)
    .where('failedAt', 'is not', null)
    .where('claim', 'is', null)
    .$if(id !== undefined, (jobs) => jobs.where('id', '=', id ?? ''))
    .returning('kind')
    .execute();
  if (retried.length === 0) return 0;
  const kinds = new Set(retried.map(({ kind }) => kind));
  for (const kind of kinds) write.wake(kind);
  const what = retried.length === 1 ? 'a failed job' : `${retried.length} failed jobs`;
  await recordAudit(write, `Retried ${what}`, [...kinds].join(', '));
  return retried.length;
}

export const forgetOldFailures: Chore = {
  name: 'forget old failed jobs',
  everyMs: hour,
  async run(desk) {
    const before = later(desk.now(), -operationLimits.failureKeptMs);
    await desk.database.transaction('jobs', (db) =>
      db.deleteFrom('jobs').where('failedAt', '<', before).where('runAt', 'is', null).execute(),
    );
  },
};
