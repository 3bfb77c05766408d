import { statfs } from 'node:fs/promises';
import type { Health } from '@desk/core/model/health';
import { operationLimits } from '@desk/core/model/operations';
import { later } from '@desk/core/model/time';
import type { Desk } from '../../desk/desk';
import { countGivenUpJobs, nextJobs } from '../../jobs/backlog';
import { readBackupState } from '../backups';
import { readMailbox, readOutages } from '../mail-account';
import { workspaceIds } from '../members';

export type Parts = Omit<Health, 'status' | 'database'>;

export async function lookAtParts(desk: Desk): Promise<Parts> {
  const { ok, down } = await countMailboxes(desk);
  const backups = await readBackupState(desk);
  return {
    disk: (await freeBytes(desk)) < operationLimits.lowDiskBytes ? 'low' : 'ok',
    jobs: await stateOfJobs(desk),
    backups: !backups.nextAt ? 'off' : backups.failedAt ? 'failed' : 'ok',
    mailboxes: down > 0 ? 'down' : ok > 0 ? 'ok' : 'none',
  };
}

/** A folder that has gone, as a network disk may, has no room. */
export function freeBytes({ config }: Desk): Promise<number> {
  return statfs(config.dataFolder).then(
    ({ bavail, bsize }) => bavail * bsize,
    () => 0,
  );
}

/** A workspace that sends through the operator's mail server counts as having a mailbox. */
export async function countMailboxes(desk: Desk): Promise<{ ok: number; down: number }> {
  const counts = { ok: 0, down: 0 };
  for (const id of await workspaceIds(desk.database.db)) {
    const read = desk.read(id);
    if (!desk.config.smtpUrl && !(await readMailbox(read))) continue;
    const { fetching, sending } = await readOutages(read);
    counts[fetching || sending ? 'down' : 'ok']++;
  }
  return counts;
}

async function stateOfJobs(desk: Desk): Promise<Health['jobs']> {
  const ago = (milliseconds: number): string => later(desk.now(), -milliseconds);
  if ((await nextJobs(desk.database.db)).some(({ runAt }) => runAt < ago(operationLimits.lateMs)))
    return 'late';
  return (await countGivenUpJobs(desk.database, ago(operationLimits.failureShownMs))).length > 0
    ? 'failed'
    : 'ok';
}
