import { z } from 'zod';
import { requiredText } from './fields';
import { sessionLimits } from './session';
import { second } from './time';

export const liveLimits = {
  /** The server speaks at least this often, so a longer silence means that the socket is dead. */
  heartbeatMs: 20 * second,
  /** How often an app without a socket asks what has changed. */
  pollMs: 5 * second,
  /** How many writes back the server can still name what changed. */
  remembered: 2000,
  /** Past this many records of one topic, a write names the topic alone. */
  namedRecords: 100,
  /** Every change concerns every app, so the more there are, the longer each waits between reloads. */
  paceMsPerApp: 30,
};

export const socketPath = '/api/live';

/** The close code of a socket whose token is no longer good. A REST call then tells why. */
export const socketRefused = 4401;

export const changeCursorField = z.coerce
  .number<number>()
  .int()
  .min(0)
  .optional()
  .describe('The cursor of the last answer');

/** A socket's first message. The token is not in the address, which proxies log. */
export const helloSchema = z.object({
  accessToken: requiredText('Access token', sessionLimits.token),
  after: changeCursorField,
});
export type Hello = z.infer<typeof helloSchema>;

export const updateSchema = z.object({
  cursor: z.int(),
  changes: z
    .array(z.object({ topic: z.string(), id: z.string().optional() }))
    .nullable()
    .describe('Null when the server cannot say: anything may have changed'),
  paceMs: z.int().optional().describe('Lists and counts should be read again no more often than this'),
});
export type Update = z.infer<typeof updateSchema>;
