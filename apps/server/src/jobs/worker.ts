import { storable } from '@desk/core/model/fields';
import { operationLimits } from '@desk/core/model/operations';
import { later, second } from '@desk/core/model/time';
import { reasonOf } from '../config/operator-error';
import type { Desk } from '../desk/desk';
import { claimJobs, finishClaimed, leaseMs, updateClaimed, type ClaimedJob } from './claims';
import { backoffMs, type Chore, type JobHandler } from './job';

// Finds jobs whose time has come, and those that another process added.
const pollMs = second;
const usualConcurrency = 4;

/** Each kind of job has its own runners, so a slow mail server holds up no push. */
export class Worker {
  private readonly runners = new Map<string, Set<Promise<void>>>();
  private readonly choresRunning = new Map<string, Promise<void>>();
  private readonly stoppers: (() => void)[] = [];
  private stopping = false;

  constructor(
    private readonly desk: Desk,
    private readonly handlers: JobHandler[],
    private readonly chores: Chore[],
  ) {}

  start(): void {
    const every = (milliseconds: number, work: () => void): void => {
      const timer = setInterval(work, milliseconds);
      this.stoppers.push(() => clearInterval(timer));
      work();
    };
    every(pollMs, () => this.wake());
    for (const chore of this.chores) every(chore.everyMs, () => void this.runChore(chore));
    this.stoppers.push(this.desk.onCommit(({ jobKinds }) => this.wake(jobKinds)));
  }

  /** Lets running work finish, and claims no more. */
  async stop(): Promise<void> {
    this.stopping = true;
    for (const stop of this.stoppers) stop();
    await Promise.all([...this.running(), ...this.choresRunning.values()]);
  }

  /** Does every chore once, then all that is due, with whatever that adds. */
  async catchUp(): Promise<void> {
    for (const chore of this.chores) await this.runChore(chore);
    const stopListening = this.desk.onCommit(({ jobKinds }) => this.wake(jobKinds));
    this.wake();
    while (this.running().length > 0) await Promise.all(this.running());
    stopListening();
  }

  private running(): Promise<void>[] {
    return [...this.runners.values()].flatMap((runners) => [...runners]);
  }

  private wake(kinds?: Set<string>): void {
    for (const handler of this.handlers) if (!kinds || kinds.has(handler.job.kind)) this.addRunner(handler);
  }

  private addRunner(handler: JobHandler): void {
    const { kind, concurrency = usualConcurrency } = handler.job;
    const runners = this.runners.get(kind) ?? new Set();
    if (this.stopping || runners.size >= concurrency) return;
    const runner: Promise<void> = this.runWhileDue(handler)
      .catch((err: unknown) => this.desk.log.error({ err, kind }, 'jobs could not be claimed'))
      .finally(() => runners.delete(runner));
    this.runners.set(kind, runners.add(runner));
  }

  private async runWhileDue(handler: JobHandler): Promise<void> {
    while (!this.stopping) {
      const [job] = await claimJobs(this.desk, handler.job.kind, 1);
      if (!job) return;
      this.addRunner(handler);
      await this.runJob(handler, job);
    }
  }

  private async runJob(handler: JobHandler, job: ClaimedJob): Promise<void> {
    const { desk } = this;
    const isLast = job.attempts >= handler.job.attempts;
    const heartbeat = setInterval(() => {
      updateClaimed(desk, job, { runAt: later(desk.now(), leaseMs) }).catch((err: unknown) =>
        desk.log.warn({ err, kind: job.kind }, 'a claim could not be renewed'),
      );
    }, leaseMs / 3);
    try {
      await handler.run(
        { desk, workspaceId: job.workspaceId, number: job.attempts, isLast },
        JSON.parse(job.payload),
      );
      await finishClaimed(desk, job);
    } catch (error) {
      // The reason may quote a remote server or an address, so it goes into the job's row and not the log.
      desk.log.warn({ job: job.id, attempt: job.attempts, isLast }, 'job failed');
      const runAt = isLast ? null : later(desk.now(), backoffMs(job.attempts));
      const lastError = storable(reasonOf(error).slice(0, operationLimits.reason));
      await updateClaimed(desk, job, { runAt, claim: null, lastError, failedAt: desk.now() });
    } finally {
      clearInterval(heartbeat);
    }
  }

  private runChore(chore: Chore): Promise<void> {
    const running =
      this.choresRunning.get(chore.name) ??
      chore
        .run(this.desk)
        .catch((err: unknown) => this.desk.log.error({ err, chore: chore.name }, 'chore failed'))
        .finally(() => this.choresRunning.delete(chore.name));
    this.choresRunning.set(chore.name, running);
    return running;
  }
}
