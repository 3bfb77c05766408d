import { z } from 'zod';
import { pushLimits, remoteChannels } from '@desk/core/model/push';
import type { Job } from '../../jobs/job';

const batch = z.object({ channel: z.enum(remoteChannels), pushIds: z.array(z.string()) });
export type Batch = z.infer<typeof batch>;

export const sendJob: Job<Batch> = { kind: 'push', payload: batch, attempts: pushLimits.attempts };

const receiptCheck = z.object({ pushIds: z.array(z.string()), sentAt: z.string() });
export type ReceiptCheck = z.infer<typeof receiptCheck>;

export const receiptJob: Job<ReceiptCheck> = {
  kind: 'push receipts',
  payload: receiptCheck,
  attempts: pushLimits.attempts,
};
