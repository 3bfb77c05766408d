import type { Notice, RecordKind, Summary, Tally } from '@desk/core/model/import';
import { sortable, type Shelf, type Stage } from './stage';

/** What a run did. There may be a notice for every record, so they wait on the stage. */
export class Report implements Summary {
  counts: Summary['counts'] = {};
  readonly files: Summary['files'] = [];
  private readonly shelf: Shelf<Notice>;
  private serial = 0;

  constructor(stage: Stage) {
    this.shelf = stage.shelf('notices');
  }

  count(kind: RecordKind, outcome: keyof Tally, amount: number = 1): void {
    if (amount === 0) return;
    (this.counts[kind] ??= { added: 0, updated: 0, unchanged: 0, duplicate: 0, skipped: 0 })[outcome] +=
      amount;
  }

  note({ outcome, kind, file, record, reason }: Notice): void {
    if (outcome !== 'changed') this.count(kind, outcome);
    this.shelf.add(sortable(this.serial++), { outcome, kind, file, record, reason });
  }

  noticeCount(): number {
    return this.shelf.size();
  }

  *notices(): Generator<Notice> {
    for (const { values } of this.shelf.groups()) yield* values;
  }
}
