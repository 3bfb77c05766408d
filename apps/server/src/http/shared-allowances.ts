import { LRUCache } from 'lru-cache';
import type { Desk } from '../desk/desk';
import { addToThrottle, type Throttle } from '../desk/throttle';

/** Counts a request. Returns the seconds to wait if the processes together have let through too many. */
export type CountTogether = (sender: string) => number | undefined;

const steps = 20;

/**
 * Holds a rate limit across processes without a query for each request. A process reports a sender's
 * requests in steps of a twentieth of the limit, which most never reach, and no request waits for that.
 */
export function shareAllowances(
  desk: Desk,
  { limit, windowMs, senders }: Omit<Throttle, 'name'> & { senders: number },
): CountTogether {
  const step = Math.ceil(limit / steps);
  const unreported = new LRUCache<string, number>({ max: senders, ttl: windowMs, noUpdateTTL: true });
  const spentUntil = new LRUCache<string, number>({ max: senders, ttl: windowMs });

  async function report(sender: string): Promise<void> {
    const throttle = { name: `requests ${sender}`, limit, windowMs };
    const { count, endsAt } = await desk.database.transaction(throttle.name, (db) =>
      addToThrottle({ db, now: desk.now() }, throttle, step),
    );
    if (count >= limit) spentUntil.set(sender, Date.parse(endsAt));
  }

  return (sender) => {
    const until = spentUntil.get(sender);
    const waitMs = until ? until - Date.parse(desk.now()) : 0;
    if (waitMs > 0) return Math.ceil(waitMs / 1000);
    const count = (unreported.get(sender) ?? 0) + 1;
    unreported.set(sender, count % step);
    if (count === step)
      report(sender).catch((err: unknown) => desk.log.warn({ err }, 'requests could not be counted'));
    return undefined;
  };
}
