import type { Happenings } from '@desk/core/model/happening';
import { pageLimits } from '@desk/core/model/page';
import type { TimelineItem } from '@desk/core/model/timeline';
import { plainText } from '@desk/core/rules/rich-text';
import { contactWords, wordsOf } from '@desk/core/rules/search-words';
import type { SearchEntry } from '../../db/database';
import type { Write } from '../../desk/desk';
import { presentTicket, ticketsOf, type StoredTicket } from './access';
import { facetsOf, timeFacetOf } from './search-facets';
import { itemsOf, presentItem } from './timeline';

/** Replaces the title and the facets where they changed. The messages' words stay as they are. */
export async function reindexTicket(
  write: Write,
  before: StoredTicket | null,
  after: StoredTicket | null,
): Promise<void> {
  const { db, dialect } = write;
  const sameTitle =
    before && after && before.subject === after.subject && isSameContact(before.contact, after.contact);
  const changes = [...(sameTitle ? [] : [titleEntry]), facetsEntry, timeEntry]
    .map((entryOf) => ({ old: before && entryOf(before), fresh: after && entryOf(after) }))
    .filter(({ old, fresh }) => old?.words.join() !== fresh?.words.join());
  for (const { old } of changes) if (old) await dialect.search.remove(db, 'tickets', old);
  for (const { fresh } of changes) if (fresh) await dialect.search.add(db, 'tickets', fresh);
}

export async function indexItems(
  { db, dialect }: Write,
  ticket: StoredTicket,
  items: TimelineItem[],
): Promise<void> {
  for (const item of items) await dialect.search.add(db, 'tickets', bodyEntry(ticket, item));
}

/** For the rare change that takes words away: they may stand in other messages too, so all are indexed again. */
export async function reindexingTimeline(
  write: Write,
  ticket: StoredTicket,
  change: () => Promise<void>,
): Promise<void> {
  const { db, dialect } = write;
  for (const entry of await bodyEntries(write, ticket)) await dialect.search.remove(db, 'tickets', entry);
  await change();
  for (const entry of await bodyEntries(write, ticket)) await dialect.search.add(db, 'tickets', entry);
}

// A ticket is also found by the subjects and messages of those that were merged into it.
async function bodyEntries(write: Write, ticket: StoredTicket): Promise<SearchEntry[]> {
  const merged = await write.db
    .selectFrom('tickets')
    .select(['id', 'subject'])
    .where('mergedIntoId', '=', ticket.id)
    .execute();
  const entries = merged.map(({ subject }) => bodyOf(ticket, subject));
  for (const { id } of [ticket, ...merged])
    for (const row of await itemsOf(write, id).execute()) entries.push(bodyEntry(ticket, presentItem(row)));
  return entries;
}

export async function reindexContact(
  write: Write,
  { before, contact }: Happenings['contactSaved'],
): Promise<void> {
  if (!before || isSameContact(before, contact)) return;
  const rows = await ticketsOf(write).where('contactId', '=', contact.id).orderBy('activity').execute();
  for (const ticket of rows.map(presentTicket))
    await reindexTicket(write, { ...ticket, contact: before }, ticket);
  // Naming no ticket makes every app fetch all that it holds again, which pays only for many.
  if (rows.length > pageLimits.usual) write.announce({ topic: 'tickets' });
  else for (const { id } of rows) write.announce({ topic: 'tickets', id });
}

function isSameContact(one: StoredTicket['contact'], other: StoredTicket['contact']): boolean {
  return one.name === other.name && one.email === other.email && one.phone === other.phone;
}

function titleEntry({ key, workspaceId: scope, subject, contact }: StoredTicket): SearchEntry {
  return { key, scope, part: 'title', words: [...wordsOf(subject), ...contactWords(contact)] };
}

function facetsEntry(ticket: StoredTicket): SearchEntry {
  return { key: ticket.key, scope: ticket.workspaceId, part: 'facets', words: facetsOf(ticket) };
}

// Apart from the other facets, because every change moves it. It starts with a letter that they do not.
function timeEntry({ key, workspaceId: scope, activity }: StoredTicket): SearchEntry {
  return { key, scope, part: 'facets', words: [timeFacetOf(activity)] };
}

function bodyEntry(ticket: StoredTicket, { kind, bodyHtml, event }: TimelineItem): SearchEntry {
  return bodyOf(ticket, kind === 'event' ? (event?.note ?? '') : plainText(bodyHtml));
}

function bodyOf({ key, workspaceId: scope }: StoredTicket, text: string): SearchEntry {
  return { key, scope, part: 'body', words: wordsOf(text) };
}
