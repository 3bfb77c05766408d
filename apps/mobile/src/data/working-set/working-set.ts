import { create } from 'zustand';
import type { Answer, Endpoint, Input } from '@desk/core/api/endpoint';
import type { Update } from '@desk/core/model/live';
import { cache } from '../cache';
import { restBetweenSyncs } from '../live/pace';
import {
  isWithheld,
  itemsOf,
  pagedReading,
  reading,
  type Described,
  type ItemOf,
  type ListEndpoint,
  type Reading,
} from '../reads';
import { noteStocked, pruneCache, stock } from '../stored-cache';

/** How a feature names what the device should hold. Inputs must be the ones that its screens use. */
export interface Keeper {
  /** Asks the server only if the answer is missing or one of the part's topics has made it stale. */
  read<E extends Endpoint>(this: void, endpoint: E, input: Input<E>): Promise<Answer<E>>;
  /** The same for a list that a screen reads with `usePages`. */
  pages<E extends ListEndpoint>(
    this: void,
    endpoint: E,
    input: Input<E>,
    count?: number,
  ): Promise<ItemOf<E>[]>;
  /** Keeps an answer that came as part of another, such as a record from its list. */
  put<E extends Endpoint>(this: void, endpoint: E, input: Input<E>, answer: Answer<E>): void;
  /** For a query with a description of its own. */
  query<Data>(this: void, query: Reading<Data>): Promise<Data>;
  /** Marks a query as part of the set without reading it. */
  hold(this: void, query: Described): void;
}

interface Part {
  topics: string[];
  sync(keep: Keeper): Promise<unknown>;
  stale: boolean;
  held: Set<string>;
}

const parts: Part[] = [];
const syncedAtQuery = { queryKey: ['synced at'], meta: { topics: [], kept: true } };

/** When the device last held everything that the server had. */
export const useSyncedAt = create<number | undefined>(() => undefined);

/** Adds a feature's records to what is readable offline. `sync` runs at launch and after changes to `topics`. */
export function joinWorkingSet(topics: string[], sync: Part['sync']): void {
  parts.push({ topics, sync, stale: true, held: new Set() });
}

/** Drops every answer that is not on screen, and has each part read its own again. */
export function startWorkingSetOver(): void {
  cache.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  for (const part of parts) part.stale = true;
}

export interface WorkingSet {
  hear(this: void, changes: Update['changes'], paceMs: number): void;
  stop(this: void): void;
}

export function keepWorkingSet(restored: Promise<void>): WorkingSet {
  let [running, stopped] = [false, false];
  let restMs = restBetweenSyncs(0);
  let rest: ReturnType<typeof setTimeout> | undefined;
  const ready = restored.then(() =>
    useSyncedAt.setState(cache.getQueryData<number>(syncedAtQuery.queryKey), true),
  );

  async function run(): Promise<void> {
    if (running || stopped) return;
    running = true;
    await ready;
    const startedAt = Date.now();
    const stale = parts.filter((part) => part.stale);
    const results = await Promise.allSettled(stale.map((part) => syncPart(part, () => stopped)));
    if (stopped) return;
    if (results.every(({ status }) => status === 'fulfilled')) {
      stock(syncedAtQuery, startedAt, startedAt);
      useSyncedAt.setState(startedAt, true);
      if (stale.length > 0)
        pruneCache(new Set([...parts.flatMap(({ held }) => [...held]), syncedAtQuery.queryKey.join()]));
    }
    noteStocked();
    rest = setTimeout(afterRest, stale.length > 0 ? restMs : 0);
  }

  function afterRest(): void {
    running = false;
    if (parts.some(({ stale }) => stale)) void run();
  }

  return {
    hear(changes, paceMs) {
      restMs = restBetweenSyncs(paceMs);
      for (const part of parts)
        part.stale ||= changes?.some(({ topic }) => part.topics.includes(topic)) ?? true;
      void run();
    },
    stop() {
      stopped = true;
      clearTimeout(rest);
    },
  };
}

async function syncPart(part: Part, isStopped: () => boolean): Promise<void> {
  const held = new Set<string>();
  const startedAt = Date.now();
  const how = { topics: part.topics };
  function holding<Query extends Described>(query: Query): Query & { staleTime: number } {
    // An answer that arrives after a sign-out must not find its way back into the cache.
    if (isStopped()) throw new Error('The session has ended');
    held.add(query.queryKey.join());
    return { ...query, staleTime: Infinity };
  }
  part.stale = false;
  try {
    await part.sync({
      hold: holding,
      query: (query) => cache.fetchQuery(holding(query)),
      read: (endpoint, input) => cache.fetchQuery(holding(reading(endpoint, input, how))),
      put: (endpoint, input, answer) => void stock(holding(reading(endpoint, input, how)), answer, startedAt),
      pages: async (endpoint, input, pages) =>
        itemsOf(
          await cache.fetchInfiniteQuery({
            ...holding(pagedReading(endpoint, input, how)),
            ...(pages && { pages }),
          }),
        ),
    });
    part.held = held;
  } catch (error) {
    // A part that the member's role or plan leaves out has nothing to wait for.
    if (isWithheld(error)) return;
    part.stale = true;
    throw error;
  }
}
