import type { Write } from '../../desk/desk';
import type { ShelvedFile } from '../../files/named-files';
import { deleteTicket, loadTicket } from '../tickets';

const ticketsAtOnce = 25;

export async function eraseSomeTickets(
  write: Write,
  contactId: string,
): Promise<{ count: number; freed: ShelvedFile[] }> {
  const { db } = write;
  const rows = await db
    .selectFrom('tickets')
    .select('id')
    .where('contactId', '=', contactId)
    .limit(ticketsAtOnce)
    .execute();
  const ids = rows.map(({ id }) => id);
  if (ids.length === 0) return { count: 0, freed: [] };

  // A message can move to another ticket with its files. Those then stay named, and so on disk.
  const files = await db.selectFrom('attachments').select('hash').where('ticketId', 'in', ids).execute();
  const mails = await db
    .selectFrom('received_mails')
    .select('fileHash')
    .where('ticketId', 'in', ids)
    .execute();
  // An appointment would otherwise outlive its ticket, and its title names the customer as often as not.
  const planned = await db
    .deleteFrom('calendar_items')
    .where('ticketId', 'in', ids)
    .returning('id')
    .execute();
  if (planned.length > 0) write.announce({ topic: 'calendar' });

  // Deleting one can change another that was merged with it.
  for (const id of ids) await deleteTicket(write, await loadTicket(write, id));
  return { count: ids.length, freed: shelved(files, mails) };
}

export function shelved(files: { hash: string }[], mails: { fileHash: string | null }[]): ShelvedFile[] {
  return [
    ...files.map(({ hash }) => ({ shelf: 'attachments', hash }) as const),
    ...mails.flatMap(({ fileHash: hash }) => (hash ? ({ shelf: 'originals', hash } as const) : [])),
  ];
}
