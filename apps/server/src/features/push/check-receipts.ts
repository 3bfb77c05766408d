import { day, hour, later, minute } from '@desk/core/model/time';
import { readSetting } from '../../desk/settings';
import { enqueue, type Attempt } from '../../jobs/job';
import { expoReceipts } from './expo-channel';
import { receiptJob, sendJob, type ReceiptCheck } from './push-jobs';
import { pushesOf, recordProgress, type Progress } from './pushes';
import { expoService, pushSetting } from './settings';

export const receiptsReadyMs = 15 * minute;
const receiptsKeptMs = day;

/** Expo learns only later whether Apple or Google took a push, and leaves out the receipts that it lacks. */
export async function checkReceipts(attempt: Attempt, { pushIds, sentAt }: ReceiptCheck): Promise<void> {
  const read = attempt.desk.read(attempt.workspaceId);
  const { expo } = await readSetting(read, pushSetting);
  const pushes = await pushesOf(read).where('id', 'in', pushIds).where('state', '=', 'accepted').execute();
  if (!expo || pushes.length === 0) return;
  const receiptIds = pushes.flatMap(({ receiptId }) => receiptId ?? []);
  const receipts = await expoReceipts(read.config, expoService(read, expo), receiptIds);
  const progress = pushes.flatMap((push): Progress[] => {
    const receipt = receipts.get(push.receiptId ?? '');
    if (!receipt) return [];
    return [receipt.state === 'accepted' ? { push, state: 'confirmed' } : { push, ...receipt }];
  });
  await recordProgress(attempt, progress, async (write) => {
    const again = progress.filter(({ state }) => state === 'retrying').map(({ push }) => push.id);
    if (again.length > 0) await enqueue(write, sendJob, { channel: 'expo', pushIds: again });
    const missing = pushes.filter(({ receiptId }) => !receipts.has(receiptId ?? '')).map(({ id }) => id);
    const runAt = later(write.now, hour);
    if (missing.length > 0 && runAt < later(sentAt, receiptsKeptMs))
      await enqueue(write, receiptJob, { pushIds: missing, sentAt }, { runAt });
  });
}
