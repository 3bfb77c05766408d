import type { Encoding, Mapping, Notice, RecordKind, StoredOutcome } from '@desk/core/model/import';
import type { Read, Write } from '../../desk/desk';

export interface GivenFile extends Omit<ImportFile, 'size'> {
  /** Used only where the text is not Unicode. */
  encoding?: Encoding;
  mapping?: Mapping;
}

export interface ImportFile {
  path: string;
  /** What the report calls it. */
  name: string;
  size: number;
}

/**
 * A kind of file that stores itself, such as a desk's own export. A run may be killed at any moment
 * and is then started again from the top, so a source adds only what the workspace does not hold yet.
 */
export interface ImportSource {
  /** As the report names it. */
  format: string;
  /** `head` is the file's first 64 KB. */
  recognises(head: Buffer): boolean;
  /** What it throws is reported as the reason why the file could not be imported. */
  store(run: ImportRun, file: ImportFile): Promise<void>;
}

export interface ImportRun {
  /** Each write of a dry run is rolled back, so a later one cannot build on it. */
  dryRun: boolean;
  /** Where to put files. In a dry run it is a scratch folder. */
  dataFolder: string;
  read(): Read;
  /** One transaction, marked as history, with a pause that lets other writers in. Keep it to some 50 ms. */
  write<Result>(work: (write: Write) => Promise<Result>): Promise<Result>;
  count(kind: RecordKind, outcome: StoredOutcome, amount?: number): void;
  /** Reports a record that is left out, and counts it. */
  skip(notice: Omit<Notice, 'outcome'>): void;
  /** Reports a record that is kept, but not just as the file has it. */
  remark(notice: Omit<Notice, 'outcome'>): void;
  /** How much of the work in hand is done, from 0 to 1. */
  progress(share: number): void;
}
