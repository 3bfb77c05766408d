import { useEffect } from 'react';

/** For an answer that changes without the server announcing it. */
export function useRefetchEvery(milliseconds: number, refetch: () => Promise<unknown>): void {
  useEffect(() => {
    const timer = setInterval(() => void refetch(), milliseconds);
    return () => clearInterval(timer);
  }, [milliseconds, refetch]);
}
