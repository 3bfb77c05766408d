import { v7 } from 'uuid';

/** Ordered by time, so that new rows land together at the end of an index. Not for secrets. */
export function newId(): string {
  return v7();
}
