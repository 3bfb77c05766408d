import { contactLimits } from '@desk/core/model/contact';
import { emailKey } from '@desk/core/model/fields';
import { found } from '@desk/core/model/refusal';
import { unresolvedStatuses, type Ticket } from '@desk/core/model/ticket';
import { lineOf, type FitContact } from '@desk/core/rules/imported-contact';
import { insertRows } from '../../../db/insert-rows';
import { listOf } from '../../../db/list-of';
import type { Write } from '../../../desk/desk';
import { rememberThread } from '../../mail';
import { joinConversation } from '../../outgoing-mail';
import { findTicket, restoreTickets, reviseTicket, type PastTicket } from '../../tickets';
import { sourceId, type SourceTicket } from '../records';
import type { Run } from '../run';
import { contactsFor } from './contacts';
import { standInDomain } from './people';
import type { History, Stored } from './ticket-history';
import { importEvent, itemId, type Cast, type DraftItem } from './ticket-items';

/** A ticket made ready outside the write, which only has to store it. */
export interface Draft extends History, Cast {
  items: DraftItem[];
}
export type NewDraft = Draft & { source: SourceTicket };
export type KnownDraft = Draft & { stored: Stored };

type Changeable = Pick<
  Ticket,
  | 'subject'
  | 'status'
  | 'priority'
  | 'type'
  | 'tags'
  | 'folder'
  | 'assigneeUid'
  | 'dueAt'
  | 'dueSetByHand'
  | 'updatedAt'
  | 'resolvedAt'
>;

export async function addTickets(
  run: Run,
  write: Write,
  given: NewDraft[],
  numberFor: (id: string) => number | undefined,
): Promise<void> {
  const drafts = await stillMissing(write, given);
  const contacts = await contactsFor(
    run,
    write,
    new Map(drafts.map((draft) => [emailKey(draft.requester.email), contactOf(draft)])),
  );
  const past = drafts.map((draft): PastTicket => {
    const { ticketId: id, createdAt, source, requester } = draft;
    const contact = found(contacts.get(emailKey(requester.email)));
    const [fields, number] = [fieldsOf(draft, source), numberFor(source.id)];
    const renumbered = importEvent(
      itemId(id, 'number'),
      fields.updatedAt,
      `brought this from ${source.desk}, where it was #${source.id}`,
    );
    const items = [...signed(draft.items, contact.id), ...(number ? [] : [renumbered])];
    return { id, number, createdAt, contact, items, channel: 'import', ...fields };
  });
  const tickets = await restoreTickets(write, past);
  const links = drafts.map(({ ticketId, source }) => ({
    ticketId,
    workspaceId: write.workspaceId,
    sourceId: sourceId(source.desk, 'ticket', source.id),
    sourceCreatedAt: source.createdAt ?? '',
    sourceUpdatedAt: source.updatedAt ?? '',
  }));
  await insertRows(write, 'imported_tickets', links);
  for (const [index, draft] of drafts.entries()) {
    await continueByMail(write, found(tickets[index]), draft);
    run.count('messages', 'added', draft.items.filter(({ kind }) => kind !== 'event').length);
    const { name, email } = draft.requester;
    if (email.endsWith(standInDomain) && run.isFirst(`stand-in ${email}`))
      run.remark({
        ...draft.source,
        kind: 'contacts',
        reason: `No file has an address for ${name}, who gets ${email}`,
      });
  }
  run.count('tickets', 'added', drafts.length);
  run.count('tickets', 'unchanged', given.length - drafts.length);
}

export function isNewer({ source, stored }: KnownDraft): boolean {
  return (source?.updatedAt ?? '') > stored.sourceUpdatedAt;
}

/** New messages are always added. Fields follow the other desk only until someone here has changed the ticket. */
export async function updateTicket(run: Run, write: Write, draft: KnownDraft): Promise<void> {
  const before = await findTicket(write, draft.ticketId);
  if (!before) return;
  const source = isNewer(draft) ? draft.source : undefined;
  const isOurs = before.version > 1;
  if (source && isOurs)
    run.remark({
      ...source,
      kind: 'tickets',
      reason: `It was changed here as #${before.number}, so it keeps its status and fields`,
    });
  const changes = source && !isOurs ? fieldsOf(draft, source) : {};
  await continueByMail(
    write,
    await reviseTicket(write, before, changes, signed(draft.items, before.contactId)),
    draft,
  );
  if (source?.updatedAt)
    await write.db
      .updateTable('imported_tickets')
      .set({ sourceUpdatedAt: source.updatedAt })
      .where('ticketId', '=', before.id)
      .execute();
  run.count('tickets', 'updated');
  run.count('messages', 'added', draft.items.filter(({ kind }) => kind !== 'event').length);
}

// Another import of the same files may have got there since the drafts were made.
async function stillMissing({ db, dialect, workspaceId }: Write, drafts: NewDraft[]): Promise<NewDraft[]> {
  const idOf = ({ desk, id }: Draft): string => sourceId(desk, 'ticket', id);
  const links = await db
    .selectFrom('imported_tickets')
    .select(['sourceId', 'sourceCreatedAt'])
    .where('workspaceId', '=', workspaceId)
    .where('sourceId', 'in', listOf(dialect, drafts.map(idOf)))
    .execute();
  const taken = new Set(links.map((link) => `${link.sourceId} ${link.sourceCreatedAt}`));
  return drafts.filter((draft) => !taken.has(`${idOf(draft)} ${draft.source.createdAt ?? ''}`));
}

function fieldsOf({ who, items, createdAt }: Draft, source: SourceTicket): Changeable {
  const { desk, subject, priority, type, tags, assigneeId, dueAt = null } = source;
  const assigneeUid = (assigneeId && who(desk, assigneeId, 'agent').member?.uid) || null;
  const updatedAt = source.updatedAt ?? items.at(-1)?.createdAt ?? createdAt;
  const resolving = items.findLast(({ event }) => event?.to === 'resolved');
  return {
    subject,
    priority,
    type,
    tags,
    assigneeUid,
    updatedAt,
    dueAt,
    dueSetByHand: dueAt !== null,
    status: source.status === 'new' && assigneeUid ? 'open' : source.status,
    folder: source.isSpam ? 'spam' : 'inbox',
    resolvedAt: unresolvedStatuses.includes(source.status)
      ? null
      : (source.resolvedAt ?? resolving?.createdAt ?? updatedAt),
  };
}

function contactOf({ requester: { name, email, phone = '' }, source }: NewDraft): FitContact {
  return {
    name,
    email,
    phone: (phone.length <= contactLimits.phone && lineOf(phone)) || null,
    organization: lineOf(source.organization ?? '', contactLimits.organization) || null,
  };
}

function signed(items: DraftItem[], contactId: string): DraftItem[] {
  return items.map((item) =>
    item.byRequester && item.author ? { ...item, author: { ...item.author, id: contactId } } : item,
  );
}

// The customer's answer to an old mail finds the ticket, and our next reply reaches those in CC.
async function continueByMail(
  write: Write,
  ticket: Ticket,
  { items, source, desk, who }: Draft,
): Promise<void> {
  const messageIds = items.flatMap(({ messageId }) => messageId ?? []);
  const unaddressed = { references: [], to: [], cc: [], deliveredTo: [], sender: '' };
  for (const messageId of messageIds) await rememberThread(write, ticket, { ...unaddressed, messageId });
  const copied = (source?.ccIds ?? [])
    .map((id) => who(desk, id, 'user').email)
    .concat(source?.ccEmails ?? []);
  const others = copied.filter((address) => !address.endsWith(standInDomain));
  const publicIds = items.flatMap(({ kind, messageId }) => (kind === 'customer_message' && messageId) || []);
  if (ticket.status !== 'closed' && others.length + publicIds.length > 0)
    await joinConversation(write, ticket, { others, messageIds: publicIds });
}
