import { contactRefusals, type Contact, type ContactEdit, type NewContact } from '@desk/core/model/contact';
import { emailKey } from '@desk/core/model/fields';
import { Refusal, requireVersion } from '@desk/core/model/refusal';
import { contactWords, fold, wordsOf } from '@desk/core/rules/search-words';
import type { SearchEntry } from '../../db/database';
import { insertRow } from '../../db/rows';
import type { Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { findContactByEmail, loadContact, presentContact, type StoredContact } from './access';

export async function createContact(
  write: Write,
  given: NewContact & { sample?: boolean },
): Promise<StoredContact> {
  await requireFreeAddress(write, given.email);
  const { name, email, phone = null, organization = null, sample = false } = given;
  const row = {
    id: newId(),
    workspaceId: write.workspaceId,
    name,
    email,
    phone,
    organization,
    ...keysOf(given),
    updatedAt: write.now,
    version: 1,
    sample: Number(sample),
  };
  const { key } = await insertRow(write, 'contacts', row, { returning: 'key' });
  return afterSave(write, null, presentContact({ ...row, key }));
}

export async function editContact(
  write: Write,
  id: string,
  { version, ...changes }: ContactEdit,
): Promise<StoredContact> {
  const before = await loadContact(write, id);
  requireVersion(before, version);
  if (changes.email) await requireFreeAddress(write, changes.email, id);
  const row = await write.db
    .updateTable('contacts')
    .set({ ...changes, ...keysOf({ ...before, ...changes }), updatedAt: write.now, version: version + 1 })
    .where('key', '=', before.key)
    .returningAll()
    .executeTakeFirstOrThrow();
  return afterSave(write, before, presentContact(row));
}

/** The contact's tickets must be gone first. */
export async function deleteContact(write: Write, contact: StoredContact): Promise<void> {
  await write.dialect.search.remove(write.db, 'contacts', searchEntry(contact));
  await write.db.deleteFrom('contacts').where('key', '=', contact.key).execute();
  write.announce({ topic: 'contacts', id: contact.id });
}

async function requireFreeAddress(write: Write, email: string, exceptId?: string): Promise<void> {
  const holder = await findContactByEmail(write, email);
  if (!holder || holder.id === exceptId) return;
  throw new Refusal(contactRefusals.knownAddress, {
    fields: { email: contactRefusals.knownAddress.message },
    details: { id: holder.id, name: holder.name },
  });
}

async function afterSave(
  write: Write,
  before: StoredContact | null,
  contact: StoredContact,
): Promise<StoredContact> {
  if (before) await write.dialect.search.remove(write.db, 'contacts', searchEntry(before));
  await write.dialect.search.add(write.db, 'contacts', searchEntry(contact));
  await write.happened('contactSaved', { before, contact });
  write.announce({ topic: 'contacts', id: contact.id });
  return contact;
}

export function searchEntry({ key, ...contact }: StoredContact): SearchEntry {
  const words = [...contactWords(contact), ...wordsOf(contact.organization ?? '')];
  return { key, scope: contact.workspaceId, part: 'title', words };
}

export function keysOf({ name, email }: Pick<Contact, 'name' | 'email'>): {
  sortName: string;
  emailKey: string;
} {
  return { sortName: fold(name).slice(0, 120).toWellFormed(), emailKey: emailKey(email) };
}
