import { found } from '@desk/core/model/refusal';
import { unresolvedStatuses } from '@desk/core/model/ticket';
import { imageAttributes } from '@desk/core/rules/mail-markup';
import { listOf } from '../../../db/list-of';
import type { Write } from '../../../desk/desk';
import { sanitizeStoredHtml } from '../../../html/sanitize-mail';
import { scheduleWarning } from '../../sla';
import {
  findTicket,
  reindexingTimeline,
  reserveNumbers,
  restoreTickets,
  type PastItem,
  type PastTicket,
} from '../../tickets';
import type { RecordOf } from '../format';
import { storeAttachments, storeMails } from './files';
import { heldIds, notHeld, storeParts } from './parts';
import type { Reading } from './reading';

type TicketRecord = RecordOf<'tickets'>;

const shownFile = new RegExp(`(?<=${imageAttributes.attachment}=")[^"]+`, 'g');
const stillWaiting = {
  state: 'unknown',
  reason: 'It was still waiting when the workspace was exported',
} as const;

/** A ticket comes whole or not at all, and one that the workspace has is left alone. */
export async function storeTickets(reading: Reading): Promise<void> {
  // A ticket whose number is taken must not get one that a later ticket brings along.
  await reading.run.write((write) => reserveNumbers(write, reading.manifest.lastTicketNumber));
  const merged: TicketRecord[] = [];
  for await (const batch of reading.batches('tickets', 'tickets')) {
    merged.push(...batch.filter(({ mergedIntoId }) => mergedIntoId));
    await storeBatch(
      reading,
      batch.filter(({ mergedIntoId }) => !mergedIntoId),
    );
  }
  // These come last, when the tickets that they lead to are there.
  for (const ticket of merged) await storeBatch(reading, [ticket]);
}

async function storeBatch(reading: Reading, batch: TicketRecord[]): Promise<void> {
  const read = reading.run.read();
  const missing = await notHeld(read, 'tickets', batch);
  reading.tally('tickets', 0, batch.length - missing.length);
  const contacts = await heldIds(
    read,
    'contacts',
    batch.map(({ contactId }) => contactId),
  );
  const fresh = missing.filter(({ number, contactId }) => {
    const isPossible = contacts.has(contactId) || reading.tried.has(contactId);
    if (!isPossible) reading.skip('tickets', `ticket ${number}`, 'Its contact is not in the export');
    return isPossible;
  });
  const ready = await Promise.all(fresh.map((ticket) => withFilesStored(reading, ticket)));
  if (ready.length > 0 && !reading.run.dryRun) await reading.run.write((write) => add(reading, write, ready));

  const messages = ready.flatMap(({ timeline }) => timeline).filter(({ kind }) => kind !== 'event').length;
  const files = ready.flatMap(({ attachments }) => attachments).length;
  reading.tally('tickets', ready.length, ready.length);
  reading.tally('messages', messages, messages);
  reading.tally('attachments', files, files);
}

async function withFilesStored(reading: Reading, ticket: TicketRecord): Promise<TicketRecord> {
  const which = `ticket ${ticket.number}`;
  const items = new Set(ticket.timeline.map(({ id }) => id));
  const { now } = reading.run.read();
  const assignee = reading.members.get(ticket.assigneeUid ?? '');
  const assigneeUid =
    assignee && !(assignee.removed && unresolvedStatuses.includes(ticket.status)) ? assignee.uid : null;
  if (assigneeUid !== ticket.assigneeUid)
    reading.remark('tickets', which, 'Unassigned, since its assignee is no member');
  const [attachments, mails] = await Promise.all([
    storeAttachments(
      reading,
      which,
      ticket.attachments.filter(({ itemId }) => items.has(itemId)),
    ),
    storeMails(reading, which, ticket.mails),
  ]);
  return {
    ...ticket,
    assigneeUid,
    attachments,
    mails,
    undelivered: ticket.undelivered.filter(({ itemId }) => items.has(itemId)),
    // A follow-up is linked to its closed ticket by that one's id.
    threads: ticket.threads.map((link) => ({
      ...link,
      messageId: link.messageId.replace(/(?<=^follows ).+/, (id) => reading.idHere(id)),
    })),
    clocks: ticket.clocks.map((clock) => ({
      ...clock,
      assigneeUid: clock.endedAt ? clock.assigneeUid : assigneeUid,
      // An import alerts nobody.
      warnAt: clock.warnAt && clock.warnAt > now ? clock.warnAt : null,
    })),
  };
}

async function add(reading: Reading, write: Write, batch: TicketRecord[]): Promise<void> {
  const contacts = await write.db
    .selectFrom('contacts')
    .select(['id', 'name', 'email', 'phone'])
    .where(
      'id',
      'in',
      listOf(
        write.dialect,
        batch.map(({ contactId }) => contactId),
      ),
    )
    .execute();
  const contactsById = new Map(contacts.map((contact) => [contact.id, contact]));
  const survivor = batch[0]?.mergedIntoId ? await findTicket(write, batch[0].mergedIntoId) : undefined;
  const past = batch.map((ticket): PastTicket => ({
    ...ticket,
    contact: found(contactsById.get(ticket.contactId)),
    items: ticket.timeline.map((item) => pastItem(reading, ticket, item)),
    mergedIntoId: survivor?.id ?? null,
    folder: survivor ? 'merged' : ticket.folder === 'merged' ? 'inbox' : ticket.folder,
  }));

  async function store(): Promise<void> {
    for (const [index, ticket] of (await restoreTickets(write, past)).entries()) {
      const { number, clocks = [] } = batch[index] ?? {};
      if (ticket.number !== number)
        reading.remark('tickets', `ticket ${number}`, `Its number is taken, so it is #${ticket.number}`);
      const [warnAt] = clocks.flatMap((clock) => clock.warnAt ?? []).sort();
      if (warnAt) await scheduleWarning(write, ticket, warnAt);
    }
  }
  await (survivor ? reindexingTimeline(write, survivor, store) : store());
  await storeParts(write, 'tickets', batch);
}

function pastItem(reading: Reading, ticket: TicketRecord, item: TicketRecord['timeline'][number]): PastItem {
  const safe = (html: string): string =>
    sanitizeStoredHtml(html.replace(shownFile, (id) => reading.idHere(id)));
  const files = ticket.attachments.filter(({ itemId }) => itemId === item.id);
  return {
    ...item,
    author: { id: item.authorId, name: item.authorName },
    isDescription: item.isRequest,
    bodyHtml: safe(item.bodyHtml),
    quotedHtml: item.quotedHtml && safe(item.quotedHtml),
    delivery: item.delivery?.state === 'waiting' ? stillWaiting : item.delivery,
    attachments: files.map(({ id, name, size, contentType, inline }) => ({
      id,
      name,
      size,
      contentType,
      inline,
    })),
  };
}
