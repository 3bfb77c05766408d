import { z } from 'zod';
import { requiredLine } from './fields';

const apiTokenLimits = { name: 80, days: 3650 };

/** Lets a secret scanner, and the server, tell an API token from other strings. */
export const apiTokenPrefix = 'desk_';

export const apiTokenSchema = z.object({
  id: z.string(),
  name: z.string(),
  memberUid: z.string().describe('The token acts as this member, with whatever role they have now'),
  memberName: z.string(),
  createdAt: z.string(),
  expiresAt: z.string().nullable(),
  lastUsedAt: z.string().nullable(),
});
export type ApiToken = z.infer<typeof apiTokenSchema>;

export const newApiTokenSchema = z.object({
  name: requiredLine('Name', apiTokenLimits.name),
  expiresInDays: z.int().min(1).max(apiTokenLimits.days).nullable().default(90).describe('Null for never'),
});
export type NewApiToken = z.infer<typeof newApiTokenSchema>;
