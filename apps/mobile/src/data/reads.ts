import type { InfiniteData, QueryMeta } from '@tanstack/react-query';
import type { z } from 'zod';
import { pathOf, type Parts } from '@desk/core/api/client';
import type { Answer, Endpoint, Input } from '@desk/core/api/endpoint';
import { pageLimits, type Page } from '@desk/core/model/page';
import { isRefusal } from '@desk/core/model/refusal';
import { minute } from '@desk/core/model/time';
import { cache } from './cache';
import { call } from './call';

export type ListEndpoint = Endpoint & { response: z.ZodType<Page<unknown>> };
export type ItemOf<E extends ListEndpoint> = Answer<E> extends Page<infer Item> ? Item : never;

export interface Topics {
  /** The topics, as the server announces them, whose changes make the answer stale. */
  topics: string[];
  /** False for an answer that must not be stored on the device: a secret, or something fleeting. */
  kept?: boolean;
}

/** A query as the cache knows it. Screens and the working set describe theirs alike, and so share them. */
export interface Described {
  queryKey: string[];
  meta: QueryMeta;
  gcTime: number;
}

export interface Reading<Data> extends Described {
  queryFn(this: void): Promise<Data>;
}

export interface PagedReading<Item> extends Described {
  queryFn(this: void, context: { pageParam: string | null }): Promise<Page<Item>>;
  /** Null for the first page, since a list is stored as JSON, which has no undefined. */
  initialPageParam: string | null;
  getNextPageParam(this: void, page: Page<Item>): string | null;
}

export function reading<E extends Endpoint>(endpoint: E, input: Input<E>, how: Topics): Reading<Answer<E>> {
  return { ...described(endpoint, input as Parts, how), queryFn: () => call(endpoint, input) };
}

export function pagedReading<E extends ListEndpoint>(
  endpoint: E,
  input: Input<E>,
  how: Topics,
): PagedReading<ItemOf<E>> {
  const parts = input as Parts;
  const { queryKey, ...rest } = described(endpoint, parts, how);
  return {
    ...rest,
    queryKey: [...queryKey, 'pages'],
    queryFn: ({ pageParam }) =>
      call(endpoint, { ...input, query: { ...parts.query, cursor: pageParam ?? undefined } }) as Promise<
        Page<ItemOf<E>>
      >,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** Reads a short list to its end. */
export async function allItemsOf<E extends ListEndpoint>(endpoint: E): Promise<ItemOf<E>[]> {
  const items: ItemOf<E>[] = [];
  let cursor: string | undefined;
  do {
    const input = { query: { cursor, limit: pageLimits.most } } as Input<E>;
    const page = (await call(endpoint, input)) as Page<ItemOf<E>>;
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

export function itemsOf<Item>({ pages }: Pick<InfiniteData<Page<Item>>, 'pages'>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** The server has said that the record is gone or hidden, so what the device holds of it must not be shown. */
export function isWithheld(error: unknown): boolean {
  return isRefusal(error) && (error.status === 403 || error.status === 404);
}

/** Every answer of an endpoint that the device holds, or got after `since`, oldest first. A list's pages count one by one. */
export function answersOf<E extends Endpoint>(endpoint: E, since: number = 0): Answer<E>[] {
  return cache
    .getQueryCache()
    .findAll({
      predicate: ({ meta, state }) =>
        meta?.path === endpoint.path && state.dataUpdatedAt > since && !isWithheld(state.error),
    })
    .sort((one, other) => one.state.dataUpdatedAt - other.state.dataUpdatedAt)
    .flatMap(({ queryKey, state }) =>
      queryKey[1] === 'pages' ? (state.data as InfiniteData<Answer<E>>).pages : [state.data as Answer<E>],
    );
}

// Searches and the administration are not stored. What is stored leaves the cache only by being pruned.
function described(endpoint: Endpoint, parts: Parts, { topics, kept = true }: Topics): Described {
  const isAdministration = endpoint.access !== 'public' && endpoint.access.notOnPhones;
  const stored = kept && !isAdministration && !parts.query?.q;
  // The same filter must give the same key however it was put together.
  const query = Object.fromEntries(Object.entries(parts.query ?? {}).sort());
  return {
    queryKey: [pathOf(endpoint, { ...parts, query })],
    meta: { topics, id: parts.params?.id, path: endpoint.path, kept: stored },
    gcTime: stored ? Infinity : 5 * minute,
  };
}
