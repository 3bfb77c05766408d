import { z } from 'zod';

/** Paths and causes are left out: they are the operator's, who may run other workspaces too. */
export const backupStatusSchema = z.object({
  nextAt: z.string().nullable().describe('Null when the daily backup is off'),
  keep: z.int().describe('How many are kept'),
  succeededAt: z.string().nullable(),
  failedAt: z.string().nullable().describe('Set while the last try is one that failed'),
});
export type BackupStatus = z.infer<typeof backupStatusSchema>;
