import type { Selectable } from 'kysely';
import type { Ticket } from '@desk/core/model/ticket';
import { insertRow, updateChanged, updateRow } from '../../db/rows';
import type { Schema } from '../../db/schema';
import type { Write } from '../../desk/desk';
import type { StoredTicket } from './access';
import { latestActivity } from './latest-activity';
import { reindexTicket } from './search-entries';
import { saveTagRows, updateTagRows } from './tag-rows';

type Row = Omit<Selectable<Schema['tickets']>, 'key'>;

export async function saveRow(
  write: Write,
  before: StoredTicket | null,
  ticket: Ticket,
): Promise<StoredTicket> {
  const stored = await saveColumns(write, before, ticket);
  await saveTagRows(write, before, stored);
  return stored;
}

/** Sets what the desk works out for itself. It is no edit: version and order stay. */
export async function saveComputed(
  write: Write,
  ticket: Ticket,
  computed: Partial<Pick<Ticket, 'dueAt' | 'waitingSince'>>,
): Promise<void> {
  await updateRow(write, 'tickets', ['id', ticket.id], computed);
  await updateTagRows(write, ticket, computed);
  write.announce({ topic: 'tickets', id: ticket.id });
}

/** Searches filter by the wait, so the index follows it. */
export async function saveWaiting(
  write: Write,
  ticket: StoredTicket,
  waitingSince: string | null,
): Promise<void> {
  await saveComputed(write, ticket, { waitingSince });
  await reindexTicket(write, ticket, { ...ticket, waitingSince });
}

async function saveColumns(write: Write, before: StoredTicket | null, ticket: Ticket): Promise<StoredTicket> {
  const activity = await activityAt(write, ticket.updatedAt);
  const row = rowOf(ticket, activity);
  if (!before) {
    const { key } = await insertRow(write, 'tickets', row, { returning: 'key' });
    return { ...ticket, key, activity };
  }
  await updateChanged(write, 'tickets', ['key', before.key], [rowOf(before, before.activity), row]);
  return { ...ticket, key: before.key, activity };
}

export function rowOf(ticket: Ticket, activity: number): Row {
  return {
    activity,
    id: ticket.id,
    number: ticket.number,
    workspaceId: ticket.workspaceId,
    type: ticket.type,
    subject: ticket.subject,
    description: ticket.description,
    status: ticket.status,
    priority: ticket.priority,
    contactId: ticket.contactId,
    assigneeUid: ticket.assigneeUid,
    dueAt: ticket.dueAt,
    dueSetByHand: Number(ticket.dueSetByHand),
    createdAt: ticket.createdAt,
    updatedAt: ticket.updatedAt,
    resolvedAt: ticket.resolvedAt,
    resolutionNote: ticket.resolutionNote,
    version: ticket.version,
    channel: ticket.channel,
    followsTicketId: ticket.followsTicketId,
    sample: Number(ticket.sample),
    tags: JSON.stringify(ticket.tags),
    waitingSince: ticket.waitingSince,
    folder: ticket.folder,
    snoozedUntil: ticket.snoozedUntil,
    mergedIntoId: ticket.mergedIntoId,
  };
}

async function activityAt(write: Write, updatedAt: string): Promise<number> {
  const first = Date.parse(updatedAt) * 1000;
  return Math.max(first, (await latestActivity(write, 'inbox', first + 1000)) + 1);
}
