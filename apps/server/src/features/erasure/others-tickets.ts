import type { Selectable } from 'kysely';
import type { Envelope, TicketEvent } from '@desk/core/model/timeline';
import { textToHtml } from '@desk/core/rules/rich-text';
import { findRow } from '../../db/rows';
import type { Schema } from '../../db/schema';
import type { Write } from '../../desk/desk';
import type { ShelvedFile } from '../../files/named-files';
import { loadTicket, rewordTicket } from '../tickets';
import { shelved } from './own-tickets';
import { erasedMark, type Traces } from './traces';

type ItemRow = Selectable<Schema['timeline_items']>;

const ticketsAtOnce = 300;
const itemColumns = [
  'authorId',
  'authorName',
  'event',
  'delivery',
  'envelope',
  'bodyHtml',
  'quotedHtml',
] as const;

/** No index knows where someone was copied in or quoted, so this reads every ticket, some at a call. */
export async function clearOthersTickets(
  write: Write,
  traces: Traces,
  afterKey: number,
): Promise<{ freed: ShelvedFile[]; lastKey?: number }> {
  const { db, workspaceId } = write;
  // The workspace is not in the query, or the planner would sort all of its tickets for each slice.
  const slice = await db
    .selectFrom('tickets')
    .select(['key', 'id', 'workspaceId', traces.mayBeIn('subject', 'resolutionNote').as('isNamed')])
    .where('key', '>', afterKey)
    .orderBy('key')
    .limit(ticketsAtOnce)
    .execute();
  const own = slice.filter((ticket) => ticket.workspaceId === workspaceId);
  const hits = new Set(own.filter(({ isNamed }) => isNamed).map(({ id }) => id));
  const searched = [
    ['timeline_items', itemColumns],
    ['conversations', ['cc', 'dropped']],
    ['ratings', ['comment']],
  ] as const;
  for (const [table, columns] of own.length > 0 ? searched : []) {
    const rows = db
      .selectFrom(table)
      .select('ticketId')
      .where(
        'ticketId',
        'in',
        own.map(({ id }) => id),
      );
    for (const { ticketId } of await rows.where(traces.mayBeIn(...columns)).execute()) hits.add(ticketId);
  }

  const freed: ShelvedFile[] = [];
  for (const ticketId of hits) freed.push(...(await clearTicket(write, traces, ticketId)));
  return { freed, lastKey: slice.at(-1)?.key };
}

async function clearTicket(write: Write, traces: Traces, ticketId: string): Promise<ShelvedFile[]> {
  const { db } = write;
  const ticket = await loadTicket(write, ticketId);
  const all = await db.selectFrom('timeline_items').selectAll().where('ticketId', '=', ticketId).execute();
  const items = all.filter((item) => itemColumns.some((column) => traces.areIn(item[column])));
  const theirs = items.filter((item) => isTheirs(traces, item));

  const wording = {
    subject: traces.removeFrom(ticket.subject),
    description: theirs.some(({ position }) => position === 0)
      ? erasedMark
      : traces.removeFrom(ticket.description),
    resolutionNote: ticket.resolutionNote && traces.removeFrom(ticket.resolutionNote),
  };
  await rewordTicket(write, ticket, wording, async () => {
    for (const item of items)
      await db
        .updateTable('timeline_items')
        .set(withoutTraces(traces, item))
        .where('id', '=', item.id)
        .execute();
  });
  await clearAround(write, traces, ticketId, { told: items.length > 0 });

  const freed: ShelvedFile[] = [];
  for (const item of items) {
    const files = db.deleteFrom('attachments').where((eb) => eb.and({ ticketId, itemId: item.id }));
    // A mail as it arrived cannot lose one address and stay the original.
    const mailId = (JSON.parse(item.envelope ?? '{}') as Partial<Envelope>).mailId ?? '';
    const mails = db
      .deleteFrom('received_mails')
      .where((eb) => eb.and({ id: mailId, workspaceId: write.workspaceId }));
    const hashes = theirs.includes(item) ? await files.returning('hash').execute() : [];
    freed.push(...shelved(hashes, await mails.returning('fileHash').execute()));
  }
  return freed;
}

// An automatic reply is signed with the bare address.
function isTheirs(traces: Traces, { authorId, authorName }: ItemRow): boolean {
  return authorId === traces.contactId || (authorId === 'system' && traces.areIn(authorName));
}

function withoutTraces(traces: Traces, item: ItemRow): Partial<ItemRow> {
  const cleared = (json: string | null): string | null => json && clearedJson(traces, json);
  if (isTheirs(traces, item)) {
    const signed = { authorId: 'system', authorName: 'An erased contact', event: cleared(item.event) };
    if (item.kind === 'event' && item.authorId === traces.contactId) return signed;
    const bodyHtml = item.kind === 'event' ? erasedMark : textToHtml(erasedMark);
    return { ...signed, bodyHtml, quotedHtml: null, envelope: null, attachments: null };
  }
  const event = JSON.parse(item.event ?? 'null') as TicketEvent | null;
  const namesThem = event?.type === 'contactId' && event.to === traces.contactId;
  const { mailId, ...envelope } = JSON.parse(item.envelope ?? '{}') as Partial<Envelope>;
  return {
    bodyHtml: namesThem ? 'changed the contact' : traces.removeFrom(item.bodyHtml),
    // History that names them holds their words.
    quotedHtml: traces.areIn(item.quotedHtml) ? null : item.quotedHtml,
    event: cleared(item.event),
    delivery: cleared(item.delivery),
    envelope: cleared(item.envelope && JSON.stringify(envelope)),
  };
}

/** A list of addresses loses theirs, since it may still be mailed to. Other text gets the mark. */
function clearedJson(traces: Traces, json: string): string {
  const value: unknown = JSON.parse(json, (_name, part: unknown) => {
    if (Array.isArray(part)) return (part as unknown[]).filter((member) => member !== erasedMark);
    return typeof part === 'string' ? traces.removeFrom(part) : part;
  });
  return JSON.stringify(value);
}

/** What other features keep about the ticket. `told` says that alerts and webhooks may have repeated a trace. */
async function clearAround(
  write: Write,
  traces: Traces,
  ticketId: string,
  { told }: { told: boolean },
): Promise<void> {
  const { db } = write;
  const conversation = await findRow(write, 'conversations', { ticketId });
  if (conversation) {
    const lists = {
      cc: clearedJson(traces, conversation.cc),
      dropped: clearedJson(traces, conversation.dropped),
    };
    await db.updateTable('conversations').set(lists).where('ticketId', '=', ticketId).execute();
  }
  const queued = await db
    .selectFrom('outgoing_replies')
    .select(['key', 'reached'])
    .where('ticketId', '=', ticketId)
    .execute();
  for (const { key, reached } of queued)
    await db
      .updateTable('outgoing_replies')
      .set({ reached: clearedJson(traces, reached) })
      .where('key', '=', key)
      .execute();
  const rating = await findRow(write, 'ratings', { ticketId });
  if (rating?.comment)
    await db
      .updateTable('ratings')
      .set({ comment: traces.removeFrom(rating.comment) })
      .where('ticketId', '=', ticketId)
      .execute();
  await db
    .deleteFrom('mail_threads')
    .where((eb) => eb.and({ ticketId, citedBy: traces.addressKey }))
    .execute();

  if (!told) return;
  for (const table of ['alerts', 'team_alerts', 'webhook_deliveries'] as const)
    await db.deleteFrom(table).where('ticketId', '=', ticketId).execute();
  write.announce({ topic: 'alerts' });
}
