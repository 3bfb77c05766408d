import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type SqlBool } from 'kysely';
import type { Contact } from '@desk/core/model/contact';
import { visibleToCustomer } from '@desk/core/rules/customer-view';
import { pagesByKey } from '../../db/paging';
import type { Read } from '../../desk/desk';
import type { ZipEntry } from '../../zip/write-zip';
import type { RecordOf } from './format';
import type { Packer } from './packer';
import { readRecords } from './read-records';

type TicketRecord = RecordOf<'tickets'>;
type Item = TicketRecord['timeline'][number];

/** Without `notes` it can be handed to the contact as it is. */
export async function* contactEntries(
  read: Read,
  packer: Packer,
  contact: Contact,
  { notes }: { notes: boolean },
): AsyncIterable<ZipEntry> {
  yield await packer.manifest('contact');
  yield packer.lines('contacts', readRecords(read, 'contacts', sql`id = ${contact.id}`));
  yield packer.lines('tickets', ownTickets(read, contact, notes));
  yield packer.lines('other-tickets', messagesElsewhere(read, contact));
  const sentByThem = sql<SqlBool>`"ticketId" is null and lower(sender) = lower(${contact.email})`;
  yield packer.lines('set-aside-mails', readRecords(read, 'set-aside-mails', sentByThem));
  yield* packer.files();
}

async function* ownTickets(read: Read, contact: Contact, notes: boolean): AsyncIterable<object[]> {
  for await (const page of readRecords(read, 'tickets', sql`"contactId" = ${contact.id}`))
    yield notes ? page : page.map(asCustomerSees);
}

function asCustomerSees(ticket: TicketRecord): object {
  const { subject, status, createdAt, resolvedAt, rating } = ticket;
  const isVisible = (item: Item): boolean =>
    visibleToCustomer({ ...item, ticketId: ticket.id, sendState: 'sent', attachments: [] });
  const score = rating && { score: rating.score, comment: rating.comment };
  return { ...withOnly(ticket, isVisible), subject, status, createdAt, resolvedAt, rating: score };
}

// No index knows on whose tickets someone has written, so all are looked at.
async function* messagesElsewhere(read: Read, contact: Contact): AsyncIterable<object[]> {
  const keys = read.db.selectFrom('tickets').select(['key', 'id']).orderBy('key').limit(500);
  for await (const slice of pagesByKey((key) => keys.where('key', '>', key).execute())) {
    const hits = await read.db
      .selectFrom('timeline_items')
      .select('ticketId')
      .distinct()
      .where(
        'ticketId',
        'in',
        slice.map(({ id }) => id),
      )
      .where('authorId', '=', contact.id)
      .execute();
    await nextTurn();
    if (hits.length === 0) continue;
    const among = sql<SqlBool>`id in (${sql.join(hits.map(({ ticketId }) => ticketId))}) and "contactId" <> ${contact.id}`;
    const isTheirs = ({ authorId, kind }: Item): boolean =>
      authorId === contact.id && kind === 'customer_message';
    for await (const page of readRecords(read, 'tickets', among))
      yield page.map((ticket) => withOnly(ticket, isTheirs));
  }
}

/** These messages with their files and mails, and nothing else that the ticket holds. */
function withOnly({ id, number, ...ticket }: TicketRecord, keeps: (item: Item) => boolean): object {
  const timeline = ticket.timeline.filter(keeps);
  const named = new Set(timeline.flatMap((item) => [item.id, item.envelope?.mailId]));
  return {
    id,
    number,
    timeline: timeline.map(({ delivery, event, ...item }) => item),
    attachments: ticket.attachments.filter(({ itemId }) => named.has(itemId)),
    mails: ticket.mails.filter((mail) => named.has(mail.id)),
  };
}
