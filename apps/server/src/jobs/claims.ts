import { sql, type Selectable, type Updateable } from 'kysely';
import { later, minute } from '@desk/core/model/time';
import type { Schema } from '../db/schema';
import type { Desk } from '../desk/desk';
import { newId } from '../desk/ids';

export type ClaimedJob = Selectable<Schema['jobs']>;

/** A claim moves `runAt` ahead by this much, so the job of a process that died simply falls due again. */
export const leaseMs = minute;

export async function claimJobs(desk: Desk, kind: string, most: number): Promise<ClaimedJob[]> {
  const now = desk.now();
  const due = await desk.database.db
    .selectFrom('jobs')
    .select('id')
    .where('kind', '=', kind)
    .where('runAt', '<=', now)
    .orderBy('runAt')
    .limit(sql.lit(most))
    .execute();
  if (due.length === 0) return [];
  const ids = due.map(({ id }) => id);
  return desk.database.transaction('jobs', (db) =>
    db
      .updateTable('jobs')
      .set((eb) => ({ claim: newId(), runAt: later(now, leaseMs), attempts: eb('attempts', '+', 1) }))
      .where('id', 'in', ids)
      .where('runAt', '<=', now)
      .returningAll()
      .execute(),
  );
}

/** Does nothing if the job was replaced, or claimed by another process, in the meantime. */
export async function updateClaimed(
  desk: Desk,
  job: ClaimedJob,
  changes: Updateable<Schema['jobs']>,
): Promise<void> {
  await desk.database.transaction('jobs', (db) =>
    db.updateTable('jobs').set(changes).where('id', '=', job.id).where('claim', '=', job.claim).execute(),
  );
}

export async function finishClaimed(desk: Desk, job: ClaimedJob): Promise<void> {
  await desk.database.transaction('jobs', (db) =>
    db.deleteFrom('jobs').where('id', '=', job.id).where('claim', '=', job.claim).execute(),
  );
}
