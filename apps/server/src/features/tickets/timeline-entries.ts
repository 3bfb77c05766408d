import type { TicketEvent, TimelineItem } from '@desk/core/model/timeline';
import { eventSentence } from '@desk/core/rules/event-sentence';
import { escapeHtml, textToHtml } from '@desk/core/rules/rich-text';
import { prepared } from '../../db/prepared';
import { insertRow, updateRow } from '../../db/rows';
import type { Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { loadContact } from '../contacts';
import { loadMember } from '../members';
import { presentItem, type ItemRow } from './timeline';

/** A timeline item before it is stored. Its author is the write's actor unless it names one. */
export type Entry = Pick<TimelineItem, 'kind' | 'bodyHtml'> &
  Partial<Pick<TimelineItem, 'id' | 'createdAt' | 'quotedHtml' | 'event' | 'attachments' | 'envelope'>> & {
    author?: { id: string; name: string };
    /** The request itself, which comes first whenever it is written. */
    isDescription?: boolean;
  };

export const descriptionPosition = 0;

export async function appendItems(write: Write, ticketId: string, entries: Entry[]): Promise<TimelineItem[]> {
  if (entries.length === 0) return [];
  const [standing] = await lastPosition(write, { ticketId });
  const last = standing?.last ?? descriptionPosition;
  const rows = entries.map((entry, index) =>
    itemRow(write, ticketId, entry.isDescription ? descriptionPosition : last + 1 + index, entry),
  );
  for (const row of rows) await insertRow(write, 'timeline_items', row);
  return rows.map(presentItem);
}

const lastPosition = prepared(({ db }, { ticketId }: { ticketId: string }) =>
  db
    .selectFrom('timeline_items')
    .select((eb) => eb.fn.max<number | null>('position').as('last'))
    .where('ticketId', '=', ticketId),
);

export function itemRow(write: Write, ticketId: string, position: number, entry: Entry): ItemRow {
  const { author = write.actor } = entry;
  return {
    id: entry.id ?? newId(),
    ticketId,
    position,
    kind: entry.kind,
    authorId: author.id,
    authorName: author.name,
    createdAt: entry.createdAt ?? write.now,
    withdrawnAt: null,
    event: jsonOf(entry.event),
    attachments: jsonOf(entry.attachments),
    delivery: null,
    envelope: jsonOf(entry.envelope),
    bodyHtml: entry.bodyHtml,
    quotedHtml: entry.quotedHtml ?? null,
  };
}

export async function eventEntry(write: Write, event: TicketEvent): Promise<Entry> {
  const sentence = eventSentence(event, { actorId: write.actor.id, target: await targetName(write, event) });
  return { kind: 'event', event, bodyHtml: escapeHtml(sentence) + textToHtml(event.note ?? '') };
}

/** A quiet line from another feature. It changes nothing about the ticket. `sentence` follows the actor's name. */
export async function addEvent(
  write: Write,
  ticketId: string,
  type: string,
  sentence: string,
): Promise<void> {
  await appendItems(write, ticketId, [{ kind: 'event', event: { type }, bodyHtml: escapeHtml(sentence) }]);
  write.announce({ topic: 'tickets', id: ticketId });
}

/** Lets the features that own these parts keep them on the item, so that reading a timeline is one query. */
export async function amendItem(
  write: Write,
  { id, ticketId }: Pick<TimelineItem, 'id' | 'ticketId'>,
  parts: Partial<Pick<TimelineItem, 'attachments' | 'delivery' | 'envelope'>>,
): Promise<void> {
  const columns = Object.fromEntries(Object.entries(parts).map(([name, value]) => [name, jsonOf(value)]));
  await updateRow(write, 'timeline_items', ['id', id], columns);
  write.announce({ topic: 'tickets', id: ticketId });
}

async function targetName(write: Write, { type, to }: TicketEvent): Promise<string | undefined> {
  if (!to || to === write.actor.id) return undefined;
  if (type === 'assigneeUid') return (await loadMember(write, to)).displayName;
  return type === 'contactId' ? (await loadContact(write, to)).name : undefined;
}

function jsonOf(value: object | null | undefined): string | null {
  return value ? JSON.stringify(value) : null;
}
