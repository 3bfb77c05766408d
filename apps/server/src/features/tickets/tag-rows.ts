import type { Ticket } from '@desk/core/model/ticket';
import { insertRows } from '../../db/insert-rows';
import { updateChanged } from '../../db/rows';
import type { Schema } from '../../db/schema';
import type { Write } from '../../desk/desk';
import type { StoredTicket } from './access';

type Copied = Omit<Schema['ticket_tags'], 'tag'>;

/** A tag's list is read from its own rows, which repeat what lists filter and sort by. */
export async function saveTagRows(
  write: Write,
  before: StoredTicket | null,
  ticket: StoredTicket,
): Promise<void> {
  if (!before?.tags.length) return addTagRows(write, [ticket]);
  if (JSON.stringify(before.tags) === JSON.stringify(ticket.tags))
    return updateChanged(write, 'ticket_tags', ['key', ticket.key], [copiedFrom(before), copiedFrom(ticket)]);
  await write.db.deleteFrom('ticket_tags').where('key', '=', ticket.key).execute();
  await addTagRows(write, [ticket]);
}

export function addTagRows(write: Write, tickets: StoredTicket[]): Promise<void> {
  const rows = tickets.flatMap((ticket) => ticket.tags.map((tag) => ({ tag, ...copiedFrom(ticket) })));
  return insertRows(write, 'ticket_tags', rows);
}

export async function updateTagRows({ db }: Write, ticket: Ticket, changes: Partial<Copied>): Promise<void> {
  if (ticket.tags.length === 0) return;
  const key = db.selectFrom('tickets').select('key').where('id', '=', ticket.id);
  await db.updateTable('ticket_tags').set(changes).where('key', '=', key).execute();
}

function copiedFrom(ticket: StoredTicket): Copied {
  const { key, workspaceId, folder, status, type, priority, assigneeUid, activity, waitingSince, dueAt } =
    ticket;
  return { key, workspaceId, folder, status, type, priority, assigneeUid, activity, waitingSince, dueAt };
}
