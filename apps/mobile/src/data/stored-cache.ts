import type { InfiniteData, Query, QueryKey, QueryMeta } from '@tanstack/react-query';
import { create } from 'zustand';
import { openStorage } from '../platform/storage';
import type { Edits } from '../platform/storage-contract';
import { cache } from './cache';
import { isWithheld, type Described } from './reads';
import { onSessionEnd } from './session/tokens';

// Raising it drops what older releases stored, which is always safe: the server has it all.
const format = 1;
const writeAfterMs = 200;
const restoredAtOnce = 200;
/** How many answers are kept beyond the working set. */
const mostOthers = 300;
/** Of a list. Storing all that was scrolled past would stall the scrolling, and the next start would read it all again. */
const mostPages = 10;

interface Stored {
  queryKey: string[];
  meta: QueryMeta;
  data: unknown;
  updatedAt: number;
}

const storage = openStorage('cache');
let stopStoring: (() => void) | undefined;

/** Counts the times that answers came from somewhere other than a screen's own request. */
export const useStockings = create(() => 0);

/** Puts an answer into the cache and returns its query, unless a newer one is there. */
export function stock(
  { queryKey, meta }: Pick<Described, 'queryKey' | 'meta'>,
  data: unknown,
  updatedAt: number,
): Query | undefined {
  const query = cache
    .getQueryCache()
    .build<unknown, Error, unknown, QueryKey>(cache, { queryKey, meta, gcTime: Infinity });
  if (query.state.dataUpdatedAt > updatedAt) return undefined;
  query.setData(data, { updatedAt, manual: true });
  return query;
}

export function noteStocked(): void {
  useStockings.setState((count) => count + 1);
}

/** Brings back the account's stored answers, then stores each new one. Any other account's are dropped. */
export function storeCache(account: string): { restored: Promise<void>; stop(this: void): void } {
  const prefix = `${format} ${account} `;
  const changed = new Map<string, Query | null>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let [restoring, stopped] = [false, false];

  function write(): void {
    const batch = [...changed];
    const edits: Edits = new Map(batch.map(([hash, query]) => [prefix + hash, query && encode(query)]));
    timer = undefined;
    changed.clear();
    // What a full device refused goes with the next write, so that no stored answer runs ahead of the others.
    storage.write(edits).catch(() => {
      for (const [hash, query] of batch) if (!changed.has(hash)) changed.set(hash, query);
    });
  }

  const unsubscribe = cache.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    const answered = event.type === 'updated' && event.action.type === 'success';
    const gone = event.type === 'removed' || (event.type === 'updated' && isWithheld(query.state.error));
    if (restoring || !query.meta?.kept || !(answered || gone)) return;
    if (answered && isBeyondStored(query)) return;
    changed.set(query.queryHash, answered ? query : null);
    timer ??= setTimeout(write, writeAfterMs);
  });

  // The first screen's own answers come first, so that it does not wait for the whole working set.
  async function restore(): Promise<void> {
    const shown = cache.getQueryCache().findAll({ predicate: ({ meta }) => Boolean(meta?.kept) });
    const first = shown.map(({ queryHash }) => prefix + queryHash);
    await bringBack((await Promise.all(first.map((key) => storage.read(key)))).flatMap((rows) => [...rows]));
    const rows = [...(await storage.read(''))];
    const rest = rows.filter(([key]) => key.startsWith(prefix) && !first.includes(key));
    while (rest.length > 0) await bringBack(rest.splice(0, restoredAtOnce));
    if (stopped) return;
    noteStocked();
    await storage.write(new Map(rows.flatMap(([key]) => (key.startsWith(prefix) ? [] : [[key, null]]))));
  }

  async function bringBack(rows: [key: string, text: string][]): Promise<void> {
    if (stopped) return;
    restoring = true;
    try {
      for (const [, text] of rows) {
        const stored = JSON.parse(text) as Stored;
        // Anything may have changed since it was stored.
        stock(stored, stored.data, stored.updatedAt)?.invalidate();
      }
    } finally {
      restoring = false;
    }
    // Frames and taps get their turn.
    await new Promise((resolve) => setTimeout(resolve));
  }

  stopStoring = () => {
    stopped = true;
    unsubscribe();
    clearTimeout(timer);
  };
  // The app works without a stored cache, only not offline.
  return { restored: restore().catch(noteStocked), stop: stopStoring };
}

/** Drops the least recently read answers that are neither on screen nor named. */
export function pruneCache(keep: Set<string>): void {
  const queries = cache.getQueryCache();
  const others = queries
    .findAll({ predicate: (query) => Boolean(query.meta?.kept) && query.getObserversCount() === 0 })
    .filter(({ queryKey }) => !keep.has(queryKey.join()))
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt);
  for (const query of others.slice(mostOthers)) queries.remove(query);
}

/** A further page of a long list changes nothing that is stored. */
function isBeyondStored({ state }: Query): boolean {
  return (
    Boolean(state.fetchMeta?.fetchMore) && (state.data as InfiniteData<unknown>).pages.length > mostPages
  );
}

function encode({ queryKey, meta, state }: Query): string {
  const data = queryKey[1] === 'pages' ? firstPagesOf(state.data as InfiniteData<unknown>) : state.data;
  return JSON.stringify({ queryKey, meta, data, updatedAt: state.dataUpdatedAt });
}

function firstPagesOf({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, mostPages), pageParams: pageParams.slice(0, mostPages) };
}

onSessionEnd(() => {
  stopStoring?.();
  return storage.update('', (rows) => new Map([...rows.keys()].map((key) => [key, null])));
});
