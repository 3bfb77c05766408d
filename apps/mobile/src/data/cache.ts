import { focusManager, QueryClient, type Query } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Change } from '@desk/core/model/happening';
import { day, second } from '@desk/core/model/time';
import { onSessionEnd } from './session/tokens';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The topics of the changes that make this query stale. */
      topics: string[];
      /** Set when it reads one record, so that a change to another leaves it alone. */
      id?: string;
      /** The endpoint that it reads. */
      path?: string;
      /** Whether its answer is stored on the device. */
      kept?: boolean;
    };
  }
}

export const cache = new QueryClient({
  defaultOptions: {
    // Our server's own answers say whether we are online, not the device's.
    queries: { networkMode: 'always', retry: false, staleTime: 5 * second, gcTime: day },
    mutations: { networkMode: 'always' },
  },
});

/** Reloads what the changes made stale, and resolves when the visible part of it is back. */
export function refresh(...changes: Change[]): Promise<void> {
  return reload(({ meta }) =>
    changes.some(({ topic, id }) => meta?.topics.includes(topic) && (!id || !meta.id || meta.id === id)),
  );
}

/** The same, for only the queries that read one of the very records that changed. */
export function refreshNamed(changes: Change[]): Promise<void> {
  return reload(({ meta }) =>
    changes.some(({ topic, id }) => meta?.topics.includes(topic) && id && meta.id === id),
  );
}

export function refreshAll(): Promise<void> {
  return reload(() => true);
}

function reload(isStale: (query: Query) => boolean): Promise<void> {
  // A first or a hidden request that is under way is not started again, and its answer may predate the change.
  for (const query of cache.getQueryCache().findAll({ predicate: isStale, fetchStatus: 'fetching' })) {
    if (query.isActive() && query.state.data !== undefined) continue;
    query.promise?.then(
      () => void cache.invalidateQueries({ predicate: (other) => other === query }, { cancelRefetch: false }),
      () => undefined,
    );
  }
  return cache.invalidateQueries({ predicate: isStale });
}

const onFocusChange = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** False while the app is in the background, or its tab is hidden. */
export function useAppIsInFront(): boolean {
  return useSyncExternalStore(onFocusChange, () => focusManager.isFocused());
}

AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
onSessionEnd(() => cache.clear());
