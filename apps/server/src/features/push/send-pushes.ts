import { pushLimits, type SendResult } from '@desk/core/model/push';
import { later } from '@desk/core/model/time';
import { noticeFor } from '@desk/core/rules/alert-routing';
import { pushMessageOf } from '@desk/core/rules/push-message';
import type { Read } from '../../desk/desk';
import { readSetting } from '../../desk/settings';
import { enqueue, type Attempt } from '../../jobs/job';
import { countUnread, loadAlert, loadPrefs } from '../alerts';
import { receiptsReadyMs } from './check-receipts';
import { browserKeysOf, liveDevices } from './devices';
import { expoChannel } from './expo-channel';
import { receiptJob, type Batch } from './push-jobs';
import { pushesOf, recordProgress, type Progress, type PushRow } from './pushes';
import type { Outgoing, Sender } from './sender';
import { expoService, pushSetting } from './settings';
import { webChannel } from './web-channel';

/** A repeat sends only what is still open, so one device's failure brings no other a second push. */
export async function sendPushes(attempt: Attempt, { channel, pushIds }: Batch): Promise<void> {
  const read = attempt.desk.read(attempt.workspaceId);
  const { previews, expo, web } = await readSetting(read, pushSetting);
  const sender: Sender | null =
    channel === 'expo'
      ? expo && expoChannel(read.config, expoService(read, expo))
      : web && webChannel(read, web);
  const open = pushesOf(read).where('id', 'in', pushIds).where('state', 'in', ['waiting', 'retrying']);
  const progress: Progress[] = [];
  const ready: { push: PushRow; message: Outgoing }[] = [];
  for (const push of await open.execute()) {
    const message = sender ? await messageFor(read, push, previews) : 'An administrator turned push off.';
    if (typeof message === 'string') progress.push({ push, state: 'dropped', reason: message });
    else ready.push({ push: { ...push, silent: Number(message.data.silent) }, message });
  }
  const results = sender && ready.length > 0 ? await sender.send(ready.map(({ message }) => message)) : [];
  for (const [index, { push }] of ready.entries()) {
    const result = results[index];
    if (result) progress.push({ push, ...(attempt.isLast ? givenUp(result) : result) });
  }
  await recordProgress(attempt, progress, async (write) => {
    const promised = progress.filter(({ receiptId }) => receiptId).map(({ push }) => push.id);
    if (promised.length === 0) return;
    const runAt = later(write.now, receiptsReadyMs);
    await enqueue(write, receiptJob, { pushIds: promised, sentAt: write.now }, { runAt });
  });
  const unsent = progress.find(({ state }) => state === 'retrying');
  if (unsent) throw new Error(unsent.reason);
}

/** The message as things stand now, which on a retry may be long after the alert. Or why none should go. */
async function messageFor(read: Read, push: PushRow, preview: boolean): Promise<Outgoing | string> {
  const { recipientUid, alertId, deviceId } = push;
  const device = await liveDevices(read).where('push_devices.id', '=', deviceId).executeTakeFirst();
  if (device?.memberUid !== recipientUid) return 'The device had signed out.';
  const alert = await loadAlert(read, recipientUid, alertId);
  if (alert.read) return 'You had read it already.';
  if (read.now > later(alert.createdAt, pushLimits.freshMs)) return 'It was more than a day old.';
  const notice = noticeFor(alert.kind, await loadPrefs(read, recipientUid), read.now);
  if (notice === 'muted') return 'You had turned this kind off.';
  const how = {
    to: device.address,
    silent: notice === 'silent',
    badge: await countUnread(read, recipientUid),
  };
  return { ...pushMessageOf(alert, { ...how, preview }), keys: browserKeysOf(read, device) };
}

function givenUp(result: SendResult): SendResult {
  if (result.state !== 'retrying') return result;
  return { state: 'refused', reason: `Gave up after ${pushLimits.attempts} tries. ${result.reason}` };
}
