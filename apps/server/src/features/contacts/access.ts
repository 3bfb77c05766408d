import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Contact } from '@desk/core/model/contact';
import { emailKey } from '@desk/core/model/fields';
import { found } from '@desk/core/model/refusal';
import { findRow } from '../../db/rows';
import type { Schema } from '../../db/schema';
import type { Read } from '../../desk/desk';

export type ContactRow = Selectable<Schema['contacts']>;
export type StoredContact = Contact & { key: number };

export async function loadContact(read: Read, id: string): Promise<StoredContact> {
  return found(await findContact(read, id));
}

export async function findContact(read: Read, id: string): Promise<StoredContact | undefined> {
  const row = await findRow(read, 'contacts', { workspaceId: read.workspaceId, id });
  return row && presentContact(row);
}

export async function findContactByEmail(read: Read, email: string): Promise<StoredContact | undefined> {
  const row = await findRow(read, 'contacts', { workspaceId: read.workspaceId, emailKey: emailKey(email) });
  return row && presentContact(row);
}

export function contactsOf({ db, workspaceId }: Read): SelectQueryBuilder<Schema, 'contacts', ContactRow> {
  return db.selectFrom('contacts').selectAll().where('workspaceId', '=', workspaceId);
}

export function presentContact(row: ContactRow): StoredContact {
  const { key, id, workspaceId, name, email, phone, organization, updatedAt, version } = row;
  return {
    key,
    id,
    workspaceId,
    name,
    email,
    phone,
    organization,
    updatedAt,
    version,
    sample: row.sample === 1,
  };
}
