import { z } from 'zod';
import { systemActor } from '@desk/core/model/actor';
import type { Alert } from '@desk/core/model/alert';
import type { Happenings } from '@desk/core/model/happening';
import { pushLimits } from '@desk/core/model/push';
import { notifies } from '@desk/core/rules/alert-routing';
import type { Write } from '../../desk/desk';
import { enqueue, handle, type Attempt, type Job, type JobHandler } from '../../jobs/job';
import { prepared } from '../../db/prepared';
import { findTeamAlert, storeAlerts } from '../alerts';
import { liveDevices } from './devices';
import { queuePushes } from './queue-pushes';

const teamJob: Job<string> = {
  kind: 'push to the team',
  payload: z.string(),
  attempts: pushLimits.attempts,
  concurrency: 1,
};

// Other writes get their turn between these.
const membersAtOnce = 25;

const anyDevice = prepared(({ db }, { workspaceId }: { workspaceId: string }) =>
  db
    .selectFrom('push_devices')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .limit((eb) => eb.lit(1)),
);

export const teamPushHandler: JobHandler = handle(teamJob, pushToTeam);

/** The work grows with the team, so the write that raised the alert only leaves a job. */
export async function queueTeamPushes(write: Write, { alertId }: Happenings['teamAlerted']): Promise<void> {
  if ((await anyDevice(write, write)).length > 0) await enqueue(write, teamJob, alertId);
}

// A member who has their copy is not found again, so a repeat pushes to nobody twice.
async function pushToTeam({ desk, workspaceId }: Attempt, alertId: string): Promise<void> {
  const devices = await liveDevices(desk.read(workspaceId)).execute();
  const uids = [...new Set(devices.map(({ memberUid }) => memberUid))];
  while (uids.length > 0) {
    await desk.write({ workspaceId, actor: systemActor() }, async (write) => {
      const alerts: Alert[] = [];
      for (const uid of uids.splice(0, membersAtOnce)) {
        const alert = await findTeamAlert(write, uid, alertId);
        if (alert && notifies(alert.notice)) alerts.push(alert);
      }
      await storeAlerts(write, alerts);
      await queuePushes(write, { alerts });
    });
  }
}
