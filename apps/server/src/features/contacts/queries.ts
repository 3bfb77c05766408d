import { z } from 'zod';
import type { Contact } from '@desk/core/model/contact';
import type { Page, PageQuery } from '@desk/core/model/page';
import { searchTerms } from '@desk/core/rules/search-words';
import { pageFrom, readCursor, rowsFor } from '../../db/paging';
import type { Read } from '../../desk/desk';
import { contactsOf, presentContact } from './access';

export function listContacts(read: Read, query: PageQuery & { q?: string }): Promise<Page<Contact>> {
  return query.q ? searchContacts(read, query.q, query) : contactsByName(read, query);
}

async function contactsByName(read: Read, page: PageQuery): Promise<Page<Contact>> {
  const [name, key] = readCursor(page, z.tuple([z.string(), z.int()])) ?? ['', 0];
  const rows = await contactsOf(read)
    .where((eb) => eb(eb.refTuple('sortName', 'key'), '>', eb.tuple(name, key)))
    .orderBy('sortName')
    .orderBy('key')
    .limit(rowsFor(page))
    .execute();
  return pageFrom(rows, page, { keyOf: (row) => [row.sortName, row.key], present: presentContact });
}

// Newest first is the index's own order, so one letter costs no more than a whole name.
async function searchContacts(
  { db, dialect, workspaceId }: Read,
  text: string,
  page: PageQuery,
): Promise<Page<Contact>> {
  const terms = searchTerms(text);
  if (terms.length === 0) return { items: [], nextCursor: null };
  const [before] = readCursor(page, z.tuple([z.int()])) ?? [Number.MAX_SAFE_INTEGER];
  const patterns = dialect.search.patternsOf({
    terms,
    titleOnly: true,
    scope: workspaceId,
    facets: [],
  });
  const rows = await db
    .selectFrom(dialect.search.matching('contacts', patterns).as('contacts'))
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('matchKey', '<', before)
    .orderBy('matchKey', 'desc')
    .limit(rowsFor(page))
    .execute();
  return pageFrom(rows, page, { keyOf: (row) => [row.key], present: presentContact });
}
