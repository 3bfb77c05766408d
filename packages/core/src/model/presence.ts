import { z } from 'zod';
import { second } from './time';

export const presenceLimits = { renewMs: 10 * second, lastsMs: 25 * second };

/** From the least to the most worth knowing. */
export const activities = ['viewing', 'noting', 'replying'] as const;
export type Activity = (typeof activities)[number];

export const presenceSchema = z.object({
  uid: z.string(),
  displayName: z.string(),
  activity: z.enum(activities),
});
export type Presence = z.infer<typeof presenceSchema>;
