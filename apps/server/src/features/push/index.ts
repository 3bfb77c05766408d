import { systemActor } from '@desk/core/model/actor';
import { hour } from '@desk/core/model/time';
import type { Desk } from '../../desk/desk';
import type { Feature } from '../../desk/feature';
import { handle } from '../../jobs/job';
import { workspaceIds } from '../members';
import { dropWaitingPushes } from './after-restore';
import { checkReceipts } from './check-receipts';
import { forgetSignedOutDevices } from './devices';
import { receiptJob, sendJob } from './push-jobs';
import { queuePushes } from './queue-pushes';
import { pushRoutes } from './routes';
import { sendPushes } from './send-pushes';
import { queueTeamPushes, teamPushHandler } from './team-pushes';

export const push: Feature = {
  routes: pushRoutes,
  reactions: { alertsRaised: queuePushes, teamAlerted: queueTeamPushes, deskRestored: dropWaitingPushes },
  jobs: [handle(sendJob, sendPushes), handle(receiptJob, checkReceipts), teamPushHandler],
  chores: [{ name: 'forget signed-out devices', everyMs: 6 * hour, run: tidyEveryWorkspace }],
};

async function tidyEveryWorkspace(desk: Desk): Promise<void> {
  for (const workspaceId of await workspaceIds(desk.database.db))
    await desk.write({ workspaceId, actor: systemActor() }, forgetSignedOutDevices);
}
