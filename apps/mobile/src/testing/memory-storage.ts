import type { Edits, Rows, Storage } from '../platform/storage-contract';

/** Stands in for SQLite and IndexedDB, which Node lacks. Storages over the same `rows` are tabs of one device. */
export function memoryStorage(rows: Rows = new Map()): Storage {
  const read = (prefix: string): Rows => new Map([...rows].filter(([key]) => key.startsWith(prefix)));
  function write(edits: Edits): void {
    for (const [key, value] of edits) {
      if (value === null) rows.delete(key);
      else rows.set(key, value);
    }
  }
  return {
    read: async (prefix) => read(prefix),
    write: async (edits) => write(edits),
    update: async (prefix, decide) => write(decide(read(prefix))),
    onOtherTab: () => () => undefined,
  };
}
