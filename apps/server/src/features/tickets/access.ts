import type { Selectable, SelectQueryBuilder } from 'kysely';
import { found } from '@desk/core/model/refusal';
import type { Ticket } from '@desk/core/model/ticket';
import { prepared } from '../../db/prepared';
import type { Schema } from '../../db/schema';
import type { Read } from '../../desk/desk';

export type StoredTicket = Ticket & { key: number; activity: number };
export type TicketRow = Selectable<Schema['tickets']> & Ticket['contact'];

const contactColumns = ['contacts.name', 'contacts.email', 'contacts.phone'] as const;

export async function loadTicket(read: Read, id: string): Promise<StoredTicket> {
  return found(await findTicket(read, id));
}

export async function findTicket(read: Read, id: string): Promise<StoredTicket | undefined> {
  const [row] = await ticketWith(read, { workspaceId: read.workspaceId, value: id }, 'tickets.id');
  return row && presentTicket(row);
}

export async function findTicketByNumber(read: Read, number: number): Promise<StoredTicket | undefined> {
  const [row] = await ticketWith(read, { workspaceId: read.workspaceId, value: number }, 'tickets.number');
  return row && presentTicket(row);
}

const ticketWith = prepared(
  (
    { db },
    { workspaceId, value }: { workspaceId: string; value: string | number },
    column: 'tickets.id' | 'tickets.number',
  ) => ticketsOf({ db, workspaceId }).where(column, '=', value),
);

/** Where a query for tickets starts. It cannot see another workspace. */
export function ticketsOf({
  db,
  workspaceId,
}: Pick<Read, 'db' | 'workspaceId'>): SelectQueryBuilder<Schema, 'tickets' | 'contacts', TicketRow> {
  return db
    .selectFrom('tickets')
    .innerJoin('contacts', 'contacts.id', 'tickets.contactId')
    .selectAll('tickets')
    .select(contactColumns)
    .where('tickets.workspaceId', '=', workspaceId);
}

export function presentTicket(row: TicketRow): StoredTicket {
  return {
    key: row.key,
    activity: row.activity,
    id: row.id,
    number: row.number,
    workspaceId: row.workspaceId,
    type: row.type,
    subject: row.subject,
    description: row.description,
    status: row.status,
    priority: row.priority,
    contactId: row.contactId,
    contact: { name: row.name, email: row.email, phone: row.phone },
    assigneeUid: row.assigneeUid,
    dueAt: row.dueAt,
    dueSetByHand: row.dueSetByHand === 1,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    resolvedAt: row.resolvedAt,
    resolutionNote: row.resolutionNote,
    version: row.version,
    channel: row.channel,
    followsTicketId: row.followsTicketId,
    sample: row.sample === 1,
    tags: row.tags === '[]' ? [] : (JSON.parse(row.tags) as string[]),
    waitingSince: row.waitingSince,
    folder: row.folder,
    snoozedUntil: row.snoozedUntil,
    mergedIntoId: row.mergedIntoId,
  };
}
