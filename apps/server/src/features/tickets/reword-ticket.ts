import type { Ticket } from '@desk/core/model/ticket';
import type { Write } from '../../desk/desk';
import { findTicket, type StoredTicket } from './access';
import { saveRow } from './save-row';
import { reindexingTimeline, reindexTicket } from './search-entries';

type Wording = Pick<Ticket, 'subject' | 'description' | 'resolutionNote'>;

/** Takes words out of a ticket and its timeline, even a closed one's. It leaves no event, and no feature reacts. */
export async function rewordTicket(
  write: Write,
  ticket: StoredTicket,
  wording: Wording,
  rewordItems: () => Promise<void>,
): Promise<void> {
  const reword = (): Promise<void> =>
    reindexingTimeline(write, ticket, async () => {
      await rewordItems();
      if (Object.entries(wording).every(([name, text]) => ticket[name as keyof Wording] === text)) return;
      const after = await saveRow(write, ticket, { ...ticket, ...wording, version: ticket.version + 1 });
      await reindexTicket(write, ticket, after);
    });
  const mergedInto = ticket.mergedIntoId && (await findTicket(write, ticket.mergedIntoId));
  await (mergedInto ? reindexingTimeline(write, mergedInto, reword) : reword());
  write.announce({ topic: 'tickets', id: ticket.id });
}
