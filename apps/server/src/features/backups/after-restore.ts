import { systemActor } from '@desk/core/model/actor';
import type { Desk } from '../../desk/desk';
import type { Feature } from '../../desk/feature';
import { Worker } from '../../jobs/worker';
import { recordAudit } from '../audit';
import { workspaceIds } from '../members';
import type { Manifest } from './manifest';

/**
 * The old desk went on after the backup, so any job in it may have been done. By kind, a job
 * - is `dropped`, if it sends something;
 * - is `caught up` in silence, if it has fallen due since and would have someone told;
 * - is `kept`, if doing it twice harms nobody.
 */
export const restoredJobs: Record<string, 'dropped' | 'caught up' | 'kept'> = {
  'send reply': 'dropped',
  'send notice': 'dropped',
  'ask for a rating': 'dropped',
  push: 'dropped',
  webhook: 'dropped',
  'push receipts': 'dropped',
  'push to the team': 'dropped',
  'sla-warning': 'caught up',
  'sla-retiming': 'caught up',
  'loosen files': 'kept',
  import: 'kept',
  'erase contact': 'kept',
};

export async function sendNothingAgain(desk: Desk, features: Feature[]): Promise<void> {
  const handlers = features.flatMap(({ jobs = [] }) => jobs);
  await new Worker(
    desk,
    handlers.filter(({ job }) => restoredJobs[job.kind] === 'caught up'),
    // Snoozes end and tickets close by these, which has been told once already.
    features.flatMap(({ chores = [] }) => chores),
  ).catchUp();

  for (const workspaceId of await workspaceIds(desk.database.db)) {
    await desk.write({ workspaceId, actor: systemActor('The operator') }, async (write) => {
      await write.happened('deskRestored', {});
      await recordAudit(write, 'Restored the desk from a backup');
    });
  }
  const dropped = Object.keys(restoredJobs).filter((kind) => restoredJobs[kind] === 'dropped');
  await desk.database.transaction('jobs', (db) =>
    db.deleteFrom('jobs').where('kind', 'in', dropped).execute(),
  );
}

/** Otherwise every later backup would fail on them. */
export function forgetAbsentFiles({ database }: Desk, { absent }: Manifest): Promise<void> {
  return database.transaction('backups', async (db) => {
    for (const { shelf, hash } of absent) {
      if (shelf === 'attachments') await db.deleteFrom('attachments').where('hash', '=', hash).execute();
      else await db.deleteFrom('received_mails').where('fileHash', '=', hash).execute();
    }
  });
}
