import { useCallback, useInsertionEffect, useRef } from 'react';

/** A function that stays the same and calls the latest handler, so that a new closure renders nothing. */
export function useSteady<Given extends unknown[]>(
  handler: ((...given: Given) => unknown) | null | undefined,
): (...given: Given) => void {
  const latest = useRef(handler);
  useInsertionEffect(() => void (latest.current = handler));
  return useCallback((...given) => void latest.current?.(...given), []);
}
