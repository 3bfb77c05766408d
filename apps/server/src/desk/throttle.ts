import { later } from '@desk/core/model/time';
import type { Db } from '../db/database';
import type { Connected } from '../db/prepared';
import { findRow } from '../db/rows';

/** At most `limit` of something in a window that starts with the first. It holds across restarts and processes. */
export interface Throttle {
  name: string;
  limit: number;
  windowMs: number;
}

interface Store {
  db: Db;
  now: string;
}

export async function isThrottled(store: Store & Connected, { name, limit }: Throttle): Promise<boolean> {
  const row = await findRow(store, 'throttles', { name });
  return (row && row.endsAt > store.now ? row.count : 0) >= limit;
}

/** Counts one more, and says whether that was still within the limit. */
export async function countAgainst(store: Store, throttle: Throttle): Promise<boolean> {
  return (await addToThrottle(store, throttle, 1)).count <= throttle.limit;
}

export async function addToThrottle(
  { db, now }: Store,
  { name, windowMs }: Throttle,
  amount: number,
): Promise<{ count: number; endsAt: string }> {
  await db.deleteFrom('throttles').where('name', '=', name).where('endsAt', '<=', now).execute();
  return db
    .insertInto('throttles')
    .values({ name, count: amount, endsAt: later(now, windowMs) })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet((eb) => ({ count: eb('throttles.count', '+', amount) })),
    )
    .returning(['count', 'endsAt'])
    .executeTakeFirstOrThrow();
}

export async function forgetEndedThrottles({ db, now }: Store): Promise<void> {
  await db.deleteFrom('throttles').where('endsAt', '<=', now).execute();
}
