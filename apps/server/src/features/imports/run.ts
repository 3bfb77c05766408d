import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import { systemActor } from '@desk/core/model/actor';
import type { Notice, Progress, RecordKind, StoredOutcome } from '@desk/core/model/import';
import type { Desk, Read, Write } from '../../desk/desk';
import { shelvesOn, type Shelves } from './records';
import { Report } from './report';
import type { ImportRun } from './source';
import type { Stage } from './stage';

export interface RunOptions {
  workspaceId: string;
  dryRun: boolean;
  signal?: AbortSignal;
  onProgress?(progress: Progress): void;
}

// A process that waits for SQLite's lock tries again every 25 ms at first, so a gap this long lets it in.
const gapMs = 25;
const longestTurnMs = 10;

class Rehearsed<Result> extends Error {
  constructor(readonly result: Result) {
    super('The write of a dry run is rolled back');
  }
}

/** One import in progress: its pace, its stage and its report. */
export class Run implements ImportRun {
  readonly dryRun: boolean;
  readonly report: Report;
  readonly shelves: Shelves;
  private step = '';
  private lastCommit = 0;
  private lastTurn = 0;

  constructor(
    readonly desk: Desk,
    stage: Stage,
    readonly dataFolder: string,
    private readonly options: RunOptions,
  ) {
    this.dryRun = options.dryRun;
    this.report = new Report(stage);
    this.shelves = shelvesOn(stage);
  }

  read(): Read {
    return this.desk.read(this.options.workspaceId);
  }

  async write<Result>(work: (write: Write) => Promise<Result>): Promise<Result> {
    await this.giveWay(this.lastCommit);
    try {
      const scope = { workspaceId: this.options.workspaceId, actor: systemActor('The import') };
      return await this.desk.write(scope, async (write) => {
        const result = await work({ ...write, isHistory: true });
        if (this.dryRun) throw new Rehearsed(result);
        return result;
      });
    } catch (error) {
      if (error instanceof Rehearsed) return error.result as Result;
      throw error;
    } finally {
      this.lastCommit = performance.now();
    }
  }

  /** Leaves other writers a gap after a commit. */
  async giveWay(committedAt: number = performance.now()): Promise<void> {
    const wait = committedAt + gapMs - performance.now();
    if (wait > 0) await pause(wait);
    this.options.signal?.throwIfAborted();
  }

  /** Lets the server answer requests in the midst of long work. */
  async breathe(): Promise<void> {
    if (performance.now() < this.lastTurn + longestTurnMs) return;
    await nextTurn();
    this.options.signal?.throwIfAborted();
    this.lastTurn = performance.now();
  }

  /** True only the first time that it is asked about a key. */
  isFirst(key: string): boolean {
    if (this.shelves.seen.first(key) !== undefined) return false;
    this.shelves.seen.add(key, '');
    return true;
  }

  begin(step: string): void {
    this.step = step;
    this.progress(0);
  }

  progress(share: number): void {
    this.options.onProgress?.({ step: this.step, share: Math.min(share, 1) });
  }

  count(kind: RecordKind, outcome: StoredOutcome, amount?: number): void {
    this.report.count(kind, outcome, amount);
  }

  skip(notice: Omit<Notice, 'outcome'>): void {
    this.report.note({ ...notice, outcome: 'skipped' });
  }

  duplicate(notice: Omit<Notice, 'outcome'>): void {
    this.report.note({ ...notice, outcome: 'duplicate' });
  }

  remark(notice: Omit<Notice, 'outcome'>): void {
    this.report.note({ ...notice, outcome: 'changed' });
  }
}
