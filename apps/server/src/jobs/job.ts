import type { z } from 'zod';
import { minute, second } from '@desk/core/model/time';
import { insertRow } from '../db/rows';
import type { Desk, Write } from '../desk/desk';
import { newId } from '../desk/ids';

/** A kind of work that outlives a restart. It runs at least once, so its handler must bear a repeat. */
export interface Job<Payload> {
  kind: string;
  payload: z.ZodType<Payload>;
  /** How many tries it gets before it is kept as failed. */
  attempts: number;
  /** How many may run at once in a process. */
  concurrency?: number;
}

export interface Attempt {
  desk: Desk;
  workspaceId: string;
  /** Counts from 1. */
  number: number;
  isLast: boolean;
}

/** Returning ends the job. Throwing retries it with backoff. */
export interface JobHandler {
  job: Job<unknown>;
  run(attempt: Attempt, payload: unknown): Promise<void>;
}

/** Upkeep that every serving process does now and then. It must be safe to run in two at once. */
export interface Chore {
  name: string;
  everyMs: number;
  run(desk: Desk): Promise<void>;
}

export function handle<Payload>(
  job: Job<Payload>,
  run: (attempt: Attempt, payload: Payload) => Promise<void>,
): JobHandler {
  return { job, run: (attempt, payload) => run(attempt, job.payload.parse(payload)) };
}

/** A job with a `name` replaces the waiting one of that kind and name. */
export async function enqueue<Payload>(
  write: Write,
  { kind }: Job<Payload>,
  payload: Payload,
  { runAt = write.now, name = newId() }: { runAt?: string; name?: string } = {},
): Promise<void> {
  const job = {
    id: jobId(write, kind, name),
    workspaceId: write.workspaceId,
    kind,
    payload: JSON.stringify(payload),
    runAt,
    attempts: 0,
    claim: null,
    lastError: null,
    failedAt: null,
  };
  await insertRow(write, 'jobs', job, { replacing: ['id'] });
  if (runAt <= write.now) write.wake(kind);
}

export async function cancelJob(write: Write, { kind }: Job<unknown>, name: string): Promise<void> {
  await write.db
    .deleteFrom('jobs')
    .where('id', '=', jobId(write, kind, name))
    .execute();
}

export function backoffMs(failedAttempts: number): number {
  return Math.min(10 * second * 2 ** (failedAttempts - 1), 30 * minute);
}

function jobId({ workspaceId }: Write, kind: string, name: string): string {
  return `${kind}/${workspaceId}/${name}`;
}
