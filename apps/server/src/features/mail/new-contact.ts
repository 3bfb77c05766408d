import type { Happenings } from '@desk/core/model/happening';
import { pageLimits } from '@desk/core/model/page';
import type { Ticket } from '@desk/core/model/ticket';
import type { Envelope, TimelineItem } from '@desk/core/model/timeline';
import { visibleToAddressees } from '@desk/core/rules/customer-view';
import type { Write } from '../../desk/desk';
import { changeCc, participantsOf } from '../outgoing-mail';
import { amendItem, readTimeline } from '../tickets';
import { isAmong, markedFor } from './people';

/** A ticket that moves to another contact shows them none of the former one's messages, and copies none of their people. */
export async function partFromFormerContact(
  write: Write,
  { before, ticket }: Happenings['ticketSaved'],
): Promise<void> {
  if (!before || before.contactId === ticket.contactId || write.isHistory) return;
  let cursor: string | undefined;
  do {
    const page = await readTimeline(write, ticket, { cursor, limit: pageLimits.most });
    for (const item of page.items.filter(visibleToAddressees)) {
      // A description that an agent typed has gone over to the new contact.
      if (!item.envelope && item.authorId === ticket.contactId) continue;
      await amendItem(write, item, { envelope: markedFor(ticket.contact.email, partiesTo(item, before)) });
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  const [, ...cc] = await participantsOf(write, before);
  if (!isAmong(cc, ticket.contact.email)) await changeCc(write, before, { add: [], remove: cc });
}

// What came by the form or an import names nobody, and was between the team and the contact of that time.
function partiesTo({ envelope, kind }: TimelineItem, { contact, subject }: Ticket): Envelope {
  const parties =
    kind === 'agent_reply' ? { from: '', to: [contact.email] } : { from: contact.email, to: [] };
  return envelope ?? { ...parties, cc: [], subject };
}
