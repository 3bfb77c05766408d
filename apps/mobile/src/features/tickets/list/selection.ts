import { ticketLimits, type Ticket } from '@desk/core/model/ticket';
import { toast } from '../../../platform/toast';
import { readMarkOf } from '../unread/read-marks';
import { idsOf, nextPage, useQueue, type Queue } from './queue';

let anchorId: string | undefined;

/** Each ticket's last message when it was selected. One that arrives after that must not be buried unseen. */
let lastSeen = new Map<string, string | null | undefined>();

/** The selected tickets that are still in the list, in its order. */
export function selectedTickets({ tickets, selectedIds }: Queue = useQueue.getState()): Ticket[] {
  return selectedIds.size > 0 ? tickets.filter(({ id }) => selectedIds.has(id)) : [];
}

export function lastSeenOf(id: string): string | null | undefined {
  const seen = useQueue.getState().selectedIds.has(id) ? lastSeen.get(id) : undefined;
  return seen === undefined ? readMarkOf(id)?.lastMessageId : seen;
}

export function beginSelecting(): void {
  useQueue.setState({ selecting: true });
}

export function toggleSelected(id: string): void {
  const ids = idsOf(selectedTickets());
  anchorId = id;
  select(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);
}

/** Adds every row from the one toggled last to this one, as shift-click does. */
export function selectUpTo(id: string): void {
  const [order, selected] = [idsOf(useQueue.getState().tickets), idsOf(selectedTickets())];
  const [from, to] = [order.indexOf(anchorId ?? id), order.indexOf(id)];
  if (selected.length === 0 || from < 0) toggleSelected(id);
  else select([...selected, ...order.slice(Math.min(from, to), Math.max(from, to) + 1)]);
}

/** Also those not loaded yet, up to as many as one change can take. */
export async function selectAll(): Promise<void> {
  const { key } = useQueue.getState();
  const wantsMore = ({ hasMore, tickets }: Queue): boolean => hasMore && tickets.length < ticketLimits.inBulk;
  while (wantsMore(useQueue.getState()) && (await nextPage()));
  const now = useQueue.getState();
  if (now.key !== key) return;
  select(idsOf(now.tickets).slice(0, ticketLimits.inBulk));
  const count = selectedTickets().length;
  if (now.hasMore || count < now.tickets.length) toast(`The first ${count} tickets are selected`);
}

export function clearSelection(): void {
  select([]);
}

export function select(ids: string[]): void {
  const distinct = [...new Set(ids)];
  if (distinct.length > ticketLimits.inBulk) toast(`At most ${ticketLimits.inBulk} tickets can be selected`);
  lastSeen = new Map(distinct.slice(0, ticketLimits.inBulk).map((id) => [id, lastSeenOf(id)]));
  useQueue.setState({ selectedIds: new Set(lastSeen.keys()), selecting: lastSeen.size > 0 });
}
