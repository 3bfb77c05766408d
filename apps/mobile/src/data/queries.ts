import { keepPreviousData, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Parts } from '@desk/core/api/client';
import type { Answer, Endpoint, Input } from '@desk/core/api/endpoint';
import type { Page } from '@desk/core/model/page';
import type { Pages } from '../ui/list';
import { useOffline } from './connection';
import { useOfflineAnswer } from './offline-answers';
import {
  isWithheld,
  itemsOf,
  pagedReading,
  reading,
  type ItemOf,
  type ListEndpoint,
  type Topics,
} from './reads';

export interface ReadOptions extends Topics {
  enabled?: boolean;
}

/** The one way to read. A feature wraps it in a hook named for its query. */
export function useEndpoint<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  { topics, kept, ...options }: ReadOptions & { placeholderData?: () => Answer<E> | undefined },
): UseQueryResult<Answer<E>> {
  const result = useQuery<Answer<E>>({
    ...reading(endpoint, input, { topics, kept }),
    ...(options as Pick<ReadOptions, 'enabled'>),
  });
  const data = useOfflineAnswer(
    endpoint,
    input,
    useOffline() && options.enabled !== false && result.data === undefined,
  );
  if (isWithheld(result.error)) return { ...result, data: undefined } as UseQueryResult<Answer<E>>;
  return data === undefined ? result : ({ ...result, data, error: null } as UseQueryResult<Answer<E>>);
}

/** A list that grows page by page. While a new filter loads, it shows what the device holds, or else its last rows. */
export function usePages<E extends ListEndpoint>(
  endpoint: E,
  input: Input<E>,
  { enabled, ...how }: ReadOptions,
): Pages<ItemOf<E>> {
  const { params, query } = input as Parts;
  const offline = useOffline();
  const result = useInfiniteQuery({
    ...pagedReading(endpoint, input, how),
    placeholderData: params || offline ? undefined : keepPreviousData,
    enabled,
  });
  const pages = result.data?.pages;
  const fetched = useMemo(() => pages && itemsOf({ pages }), [pages]);
  const waiting = !query?.q && !result.error && (!pages || result.isPlaceholderData);
  const held = useOfflineAnswer(endpoint, input, enabled !== false && (offline || waiting)) as
    Page<ItemOf<E>> | undefined;
  const instead = held && (offline || held.items.length > 0) ? held : undefined;
  return {
    data: isWithheld(result.error) ? undefined : (instead?.items ?? fetched),
    error: result.error,
    refetch: result.refetch,
    hasMore: instead ? instead.nextCursor !== null : result.hasNextPage,
    loadMore: () => void (!instead && result.hasNextPage && result.fetchNextPage({ cancelRefetch: false })),
  };
}
