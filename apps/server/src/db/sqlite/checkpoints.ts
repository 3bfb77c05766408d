import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import type Sqlite from 'better-sqlite3';
import type { Log } from '../../config/log';
import { startThread } from '../../threads/start-thread';

export const pagesPerCheckpoint = 3000;

/** Copies SQLite's log into its main file on another thread, since that takes as long as a hundred requests. */
export class Checkpoints {
  // While it is set, no write may begin. It never rejects.
  private lastPass: Promise<unknown> | undefined;
  private running: Promise<void> | undefined;
  private thread: Worker | undefined;
  private closed = false;
  private pagesAtLastTry = 0;
  private readonly logSize: Sqlite.Statement<[], { log: number }>;

  constructor(
    private readonly writer: Sqlite.Database,
    private readonly log: Log,
  ) {
    // The writer still steps in if the thread falls far behind.
    writer.pragma(`wal_autocheckpoint = ${5 * pagesPerCheckpoint}`);
    this.logSize = writer.prepare('pragma wal_checkpoint(noop)');
  }

  /** Runs a transaction once the log may be written to, and then starts a checkpoint if one is due. */
  async around(transaction: () => Promise<void>): Promise<void> {
    await this.lastPass;
    await transaction();
    if (this.closed) return;
    this.running ??= this.checkpointIfDue()
      .catch((err: unknown) => this.log.warn({ err }, 'a checkpoint failed'))
      .finally(() => (this.running = this.lastPass = undefined));
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.running;
    await this.thread?.terminate();
  }

  private async checkpointIfDue(): Promise<void> {
    const pages = this.logSize.get()?.log ?? 0;
    if (pages < this.pagesAtLastTry) this.pagesAtLastTry = 0;
    // Counted from the last try, because a long read keeps the log from starting over.
    if (pages - this.pagesAtLastTry < pagesPerCheckpoint) return;
    this.pagesAtLastTry = pages;
    await this.pass();
    // The log starts over only once all of it is copied. So writes wait for a second, short pass.
    const pass = this.pass();
    this.lastPass = pass.catch(() => undefined);
    await pass;
  }

  private async pass(): Promise<void> {
    const thread = (this.thread ??= startThread(new URL('checkpoint.thread.ts', import.meta.url), {
      workerData: this.writer.name,
      resourceLimits: { maxYoungGenerationSizeMb: 1 },
    }).once('error', () => (this.thread = undefined)));
    thread.ref();
    thread.postMessage('copy');
    await once(thread, 'message');
    thread.unref();
  }
}
