import { z } from 'zod';

/** Anyone may read it, so it holds no name, number or reason. */
export const healthSchema = z.object({
  status: z.enum(['ok', 'degraded']).describe('Degraded when a part below needs attention'),
  database: z.literal('ok').describe('When the database does not answer, the status is 503'),
  disk: z.enum(['ok', 'low']),
  jobs: z.enum(['ok', 'late', 'failed']),
  backups: z.enum(['ok', 'failed', 'off']),
  mailboxes: z.enum(['ok', 'down', 'none']),
});
export type Health = z.infer<typeof healthSchema>;

/** The other states of a part mean that it works, or is not in use. */
export function needsAttention(state: string): boolean {
  return ['low', 'late', 'failed', 'down'].includes(state);
}
