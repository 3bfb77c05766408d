import { pagesByKey } from '../../db/paging';
import type { Write } from '../../desk/desk';
import { presentTicket, ticketsOf } from './access';
import { reindexingTimeline, reindexTicket } from './search-entries';

export async function fillSearch(write: Write): Promise<void> {
  const pageAfter = (key: number): ReturnType<ReturnType<typeof ticketsOf>['execute']> =>
    ticketsOf(write).where('tickets.key', '>', key).orderBy('tickets.key').limit(200).execute();
  for await (const page of pagesByKey(pageAfter)) {
    for (const ticket of page.map(presentTicket)) {
      await reindexTicket(write, null, ticket);
      await reindexingTimeline(write, ticket, () => Promise.resolve());
    }
  }
}
