import { open } from '../../navigation/navigate';
import { standardQueues, ticketsPlace, useSavedViews } from '../tickets';

/** The standard queues, then the saved views. */
export function useViewLinks(): { id: string; name: string; open: () => void }[] {
  const standard = standardQueues.map((queue) => ({ ...queue, id: queue.name }));
  return [...standard, ...(useSavedViews().data?.items ?? [])].map(({ id, name, filter }) => ({
    id,
    name,
    open: () => open(ticketsPlace, filter),
  }));
}
