export type Rows = Map<string, string>;

/** Null deletes the row. */
export type Edits = Map<string, string | null>;

/** The cache may lose its last writes in a power cut. Unsent work may not. */
export type StorageName = 'cache' | 'unsent';

/** Text by key, on the device. */
export interface Storage {
  read(prefix: string): Promise<Rows>;
  /** All of the edits, or none. */
  write(edits: Edits): Promise<void>;
  /** Reads and writes in one transaction, which no other tab can come between. */
  update(prefix: string, decide: (rows: Rows) => Edits): Promise<void>;
  /** Hears of another tab's `update`. Returns how to stop listening. */
  onOtherTab(listener: () => void): () => void;
}

/** Sorts after every key that starts with the prefix. */
export function endOf(prefix: string): string {
  return `${prefix}\uffff`;
}
