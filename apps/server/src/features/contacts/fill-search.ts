import { pagesByKey } from '../../db/paging';
import type { Write } from '../../desk/desk';
import { contactsOf, presentContact, type ContactRow } from './access';
import { searchEntry } from './change-contact';

export async function fillSearch(write: Write): Promise<void> {
  const after = (key: number): Promise<ContactRow[]> =>
    contactsOf(write).where('key', '>', key).orderBy('key').limit(500).execute();
  for await (const page of pagesByKey(after))
    for (const row of page)
      await write.dialect.search.add(write.db, 'contacts', searchEntry(presentContact(row)));
}
