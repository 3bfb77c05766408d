import { z } from 'zod';
import { day } from './time';

export const auditLimits = { detail: 1000, signInsKeptMs: 365 * day };

export const auditKinds = ['change', 'sign_in'] as const;
export type AuditKind = (typeof auditKinds)[number];

export const auditEntrySchema = z.object({
  id: z.string(),
  kind: z.enum(auditKinds),
  actorId: z.string().describe('A member\'s uid, or "system"'),
  actorName: z.string().describe('Their name at the time'),
  action: z.string(),
  detail: z.string().nullable(),
  createdAt: z.string(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
