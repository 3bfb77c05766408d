import type { Contact, NewContact } from '@desk/core/model/contact';
import { emailKey } from '@desk/core/model/fields';
import { insertRows } from '../../db/insert-rows';
import { listOf } from '../../db/list-of';
import type { Read, Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { presentContact, type StoredContact } from './access';
import { keysOf, searchEntry } from './change-contact';

export type PastContact = NewContact & Partial<Pick<Contact, 'id' | 'updatedAt' | 'version' | 'sample'>>;

/** Stores up to some thousand contacts whose addresses are free, and gives them back in order. No feature reacts. */
export async function restoreContacts(write: Write, past: PastContact[]): Promise<StoredContact[]> {
  if (past.length === 0) return [];
  const rows = past.map((contact) => {
    const { id = newId(), name, email, phone = null, organization = null } = contact;
    const { updatedAt = write.now, version = 1, sample = false } = contact;
    const { workspaceId } = write;
    return {
      id,
      workspaceId,
      name,
      email,
      phone,
      organization,
      updatedAt,
      version,
      sample: Number(sample),
      ...keysOf(contact),
    };
  });
  await insertRows(write, 'contacts', rows);
  const found = await findContactsByEmail(
    write,
    past.map(({ email }) => email),
  );
  const stored = rows.flatMap((row) => found.get(row.emailKey) ?? []);
  for (const contact of stored) await write.dialect.search.add(write.db, 'contacts', searchEntry(contact));
  write.announce({ topic: 'contacts' });
  return stored;
}

/** By `emailKey`. */
export async function findContactsByEmail(
  { db, dialect, workspaceId }: Read,
  emails: string[],
): Promise<Map<string, StoredContact>> {
  const rows = await db
    .selectFrom('contacts')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('emailKey', 'in', listOf(dialect, emails.map(emailKey)))
    .execute();
  return new Map(rows.map((row) => [row.emailKey, presentContact(row)]));
}
