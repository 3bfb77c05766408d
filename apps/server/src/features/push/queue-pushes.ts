import type { Happenings } from '@desk/core/model/happening';
import { remoteChannels } from '@desk/core/model/push';
import { notifies } from '@desk/core/rules/alert-routing';
import type { Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { enqueue } from '../../jobs/job';
import { liveDevices } from './devices';
import { sendJob } from './push-jobs';

/** A row for each device, and a job for each channel, so that one slow service does not hold up the other. */
export async function queuePushes(write: Write, { alerts }: Happenings['alertsRaised']): Promise<void> {
  const alertIds = new Map(
    alerts.filter(({ notice }) => notifies(notice)).map(({ recipientUid, id }) => [recipientUid, id]),
  );
  if (alertIds.size === 0) return;
  const devices = await liveDevices(write)
    .where('push_devices.memberUid', 'in', [...alertIds.keys()])
    .execute();
  const pushes = devices.flatMap(({ id: deviceId, memberUid: recipientUid, name: deviceName, channel }) => {
    const alertId = alertIds.get(recipientUid);
    return alertId ? { id: newId(), recipientUid, alertId, deviceId, deviceName, channel } : [];
  });
  if (pushes.length === 0) return;
  const waiting = {
    workspaceId: write.workspaceId,
    state: 'waiting',
    silent: 0,
    updatedAt: write.now,
  } as const;
  await write.db
    .insertInto('pushes')
    .values(pushes.map((push) => ({ ...push, ...waiting })))
    .execute();
  for (const channel of remoteChannels) {
    const pushIds = pushes.filter((push) => push.channel === channel).map(({ id }) => id);
    if (pushIds.length > 0) await enqueue(write, sendJob, { channel, pushIds });
  }
}
