import { replace } from '../../navigation/navigate';
import { highlight, ticketAfter, ticketBefore, useQueue } from './list/queue';
import { ticketPlace } from './places';

/** Whether this ticket was opened from the list, which then knows what comes after it. */
export function useIsInQueue(ticketId: string): boolean {
  return useQueue(({ highlightedId }) => highlightedId === ticketId);
}

/** On to the next ticket of the queue. At its end, or outside one, the agent stays where they are. */
export async function moveOn(ticketId: string): Promise<boolean> {
  const isCurrent = (): boolean => useQueue.getState().highlightedId === ticketId;
  const next = isCurrent() ? await ticketAfter(ticketId) : undefined;
  if (!next || !isCurrent()) return false;
  showInstead(next.id);
  return true;
}

export async function showNeighbour(ticketId: string, side: 'next' | 'previous'): Promise<void> {
  const neighbour = side === 'next' ? await ticketAfter(ticketId) : ticketBefore(ticketId);
  if (neighbour) showInstead(neighbour.id);
}

export function showInstead(id: string): void {
  highlight(id);
  replace(ticketPlace, { id });
}
