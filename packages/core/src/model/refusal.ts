import { z } from 'zod';

/** A way in which the desk says no. `message` is what the app shows. */
export interface Reason {
  status: number;
  code: string;
  message: string;
}

/** The reasons that every feature shares. A feature's own reasons sit beside its entity. */
export const refusals = {
  invalid: { status: 400, code: 'invalid', message: 'That input is not valid' },
  signInAgain: { status: 401, code: 'sign_in_again', message: 'Sign in again' },
  accessRemoved: { status: 401, code: 'access_removed', message: 'Access removed' },
  notPermitted: { status: 403, code: 'not_permitted', message: 'Not permitted' },
  notFound: { status: 404, code: 'not_found', message: 'Not found' },
  changed: { status: 409, code: 'changed', message: 'Changed by someone else' },
  tooLarge: { status: 413, code: 'too_large', message: 'That is too large' },
  tooFast: { status: 429, code: 'too_fast', message: 'Too many requests, try again shortly' },
  fault: { status: 500, code: 'server_fault', message: 'Something went wrong on the server' },
  databaseDown: { status: 503, code: 'database_down', message: 'The database does not answer' },
  diskFull: { status: 507, code: 'disk_full', message: "The server's disk is full" },
} satisfies Record<string, Reason>;

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional().describe('What is wrong, by field name'),
  details: z.record(z.string(), z.string()).optional().describe('Values that help to recover'),
});
export type RefusalBody = z.infer<typeof refusalSchema>;

export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor({ status, code, message }: Reason, extra: Partial<Omit<RefusalBody, 'code'>> = {}) {
    super(extra.message ?? message);
    this.name = 'Refusal';
    this.status = status;
    this.body = { code, message, ...extra };
  }
}

export function isRefusal(error: unknown, reason?: Reason): error is Refusal {
  return error instanceof Refusal && (reason === undefined || error.body.code === reason.code);
}

export function invalidField(field: string, message: string): Refusal {
  return new Refusal(refusals.invalid, { message, fields: { [field]: message } });
}

export function found<Found>(record: Found | undefined | null): Found {
  if (record === undefined || record === null) throw new Refusal(refusals.notFound);
  return record;
}

export function requireVersion(record: { version: number }, version: number): void {
  if (record.version !== version) throw new Refusal(refusals.changed);
}
