import { useMemo } from 'react';
import type { Answer, Endpoint, Input } from '@desk/core/api/endpoint';
import { useStockings } from './stored-cache';

const answerers = new Map<Endpoint, (input: never) => unknown>();

/** Says how to answer an endpoint from what the device holds (see `answersOf`), so that its filters and search work offline. */
export function answerOffline<E extends Endpoint>(
  endpoint: E,
  answer: (input: Input<E>) => Answer<E> | undefined,
): void {
  answerers.set(endpoint, answer);
}

export function useOfflineAnswer<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  wanted: boolean,
): Answer<E> | undefined {
  const answer = wanted ? answerers.get(endpoint) : undefined;
  const stockings = useStockings((count) => (answer ? count : 0));
  const asked = answer && JSON.stringify(input);
  return useMemo(
    () => (answer && asked && stockings > 0 ? (answer(JSON.parse(asked) as never) as Answer<E>) : undefined),
    [answer, asked, stockings],
  );
}
