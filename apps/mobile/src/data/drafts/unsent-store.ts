import { produce } from 'immer';
import pLimit from 'p-limit';
import type { LocalFile } from '@desk/core/model/attachment';
import type { Edits, Rows, Storage } from '../../platform/storage-contract';
import { isBlank, keyOf } from './draft';
import { decode, encode, type Draft, type Outgoing, type Shelf, type Unsent } from './format';

export interface UnsentState extends Unsent {
  /** The device refused the last write. What was typed is still in memory, and goes with the next one. */
  saveFailed: boolean;
}

type Typed = Map<string, Draft | null>;

const shelves: Shelf[] = ['drafts', 'outbox'];

/** One member's drafts and outbox. Storage is the truth, since other tabs write to it too. */
export class UnsentStore {
  private stored: Unsent = { drafts: {}, outbox: {} };
  private state: UnsentState = { ...this.stored, saveFailed: false };
  /** Drafts as typed, until they are stored. Null is a draft that was emptied. */
  private readonly typed: Typed = new Map();
  /** Rows by their stored text, so that one that has not changed stays the same object. */
  private decoded = new Map<string, Draft | Outgoing | undefined>();
  private readonly listeners = new Set<() => void>();
  private readonly inTurn = pLimit(1);
  private saveIsWaiting = false;

  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
    /** Told of the files that no draft or message holds any more. */
    private readonly releaseFiles: (files: LocalFile[]) => void,
  ) {}

  readonly snapshot = (): UnsentState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Reads what is stored, and stores what has been typed. */
  sync(): Promise<void> {
    return this.change(() => undefined).catch(() => undefined);
  }

  saveDraft(draft: Draft): void {
    this.type(keyOf(draft), isBlank(draft) ? null : draft);
  }

  dropDraft(key: string): void {
    this.type(key, null);
  }

  /** Applies `recipe` to what is stored right now, in one transaction, and resolves once that is on disk. */
  change(recipe: (unsent: Unsent) => void): Promise<void> {
    return this.inTurn(() => this.transact(recipe));
  }

  // A keystroke is written at once, or with the others that arrived during the write before it.
  private type(key: string, draft: Draft | null): void {
    this.typed.set(key, draft);
    this.publish(this.state.saveFailed);
    if (this.saveIsWaiting) return;
    this.saveIsWaiting = true;
    void this.sync();
  }

  private async transact(recipe: (unsent: Unsent) => void): Promise<void> {
    this.saveIsWaiting = false;
    const typed = new Map(this.typed);
    let [before, after] = [this.stored, this.stored];
    try {
      await this.storage.update(this.prefix, (rows) => {
        before = this.decodeAll(rows);
        after = produce(withTyped(before, typed), (unsent) => void recipe(unsent));
        return this.editsBetween(before, after);
      });
    } catch (error) {
      this.publish(true);
      throw error;
    }
    this.stored = after;
    for (const [key, draft] of typed) if (this.typed.get(key) === draft) this.typed.delete(key);
    this.publish(false);
    const kept = new Set(filesIn(this.state).map(({ id }) => id));
    const released = filesIn(before).filter(({ id }) => !kept.has(id));
    if (released.length > 0) this.releaseFiles(released);
  }

  private decodeAll(rows: Rows): Unsent {
    const known = this.decoded;
    this.decoded = new Map();
    const rowsOn = (shelf: Shelf): unknown => {
      const start = `${this.prefix}${shelf}/`;
      const entries = [...rows].flatMap(([key, text]): [string, Draft | Outgoing][] => {
        if (!key.startsWith(start)) return [];
        const row = known.get(text) ?? decode(shelf, text);
        this.decoded.set(text, row);
        return row ? [[key.slice(start.length), row]] : [];
      });
      return Object.fromEntries(entries);
    };
    return { drafts: rowsOn('drafts'), outbox: rowsOn('outbox') } as Unsent;
  }

  private editsBetween(before: Unsent, after: Unsent): Edits {
    const edits: Edits = new Map();
    for (const shelf of shelves) {
      for (const key of Object.keys({ ...before[shelf], ...after[shelf] })) {
        const row = after[shelf][key];
        if (row === before[shelf][key]) continue;
        const text = row ? encode(row) : null;
        if (text) this.decoded.set(text, row);
        edits.set(`${this.prefix}${shelf}/${key}`, text);
      }
    }
    return edits;
  }

  private publish(saveFailed: boolean): void {
    this.state = { ...withTyped(this.stored, this.typed), saveFailed };
    for (const listener of this.listeners) listener();
  }
}

function filesIn({ drafts, outbox }: Unsent): LocalFile[] {
  return [...Object.values(drafts), ...Object.values(outbox)].flatMap(({ files }) => files);
}

function withTyped(unsent: Unsent, typed: Typed): Unsent {
  return produce(unsent, ({ drafts }) => {
    for (const [key, draft] of typed) {
      if (draft) drafts[key] = draft;
      else delete drafts[key];
    }
  });
}
