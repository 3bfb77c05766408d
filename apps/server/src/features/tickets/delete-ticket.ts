import type { Write } from '../../desk/desk';
import { findTicket, type StoredTicket } from './access';
import { moveCount } from './counters';
import { reindexingTimeline, reindexTicket } from './search-entries';

/** Rows of other tables that belong to the ticket go with it. */
export async function deleteTicket(write: Write, ticket: StoredTicket): Promise<void> {
  await write.happened('ticketDeleting', { ticket });
  await moveCount(write, ticket, null);
  await reindexTicket(write, ticket, null);
  const remove = (): Promise<void> =>
    reindexingTimeline(write, ticket, async () => {
      await write.db.deleteFrom('tickets').where('key', '=', ticket.key).execute();
    });
  const mergedInto = ticket.mergedIntoId && (await findTicket(write, ticket.mergedIntoId));
  await (mergedInto ? reindexingTimeline(write, mergedInto, remove) : remove());
  write.announce({ topic: 'tickets', id: ticket.id });
}
