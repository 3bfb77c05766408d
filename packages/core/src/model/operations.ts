import { z } from 'zod';
import { day, minute, second } from './time';

export const operationLimits = {
  /** A due job that nobody has started by then is late. */
  lateMs: 5 * minute,
  /** For so long, a job that was given up shows in the health. */
  failureShownMs: day,
  failureKeptMs: 30 * day,
  /** Two of the largest mails, each with its attachments. */
  lowDiskBytes: 200 * 1024 * 1024,
  /** The health has no rate limit, so its parts are looked at no more often than this. */
  healthKeptMs: 5 * second,
  reason: 500,
};

export const failedJobSchema = z.object({
  id: z.string(),
  kind: z.string(),
  reason: z.string().describe('Why the last attempt failed'),
  failedAt: z.string(),
  attempts: z.number(),
  state: z.enum(['given_up', 'waiting', 'running']),
  retryAt: z.string().nullable().describe('When a waiting job is tried again'),
});
export type FailedJob = z.infer<typeof failedJobSchema>;
