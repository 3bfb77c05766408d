import type { Readable } from 'node:stream';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { attachmentRefusals } from '@desk/core/model/attachment';
import { found, Refusal } from '@desk/core/model/refusal';
import type { Attachment, TimelineItem } from '@desk/core/model/timeline';
import type { Schema } from '../../db/schema';
import type { Read } from '../../desk/desk';
import { unlessMissing } from '../../files/missing';
import { openFile, shelfOf } from '../../files/store';

export type AttachmentRow = Selectable<Schema['attachments']>;
export type StoredAttachment = Attachment & { hash: string };

/** The files of one item, in the order of its list. Code that faces customers passes only items they may see. */
export async function filesOf(
  read: Read,
  item: Pick<TimelineItem, 'id' | 'ticketId' | 'attachments'>,
): Promise<StoredAttachment[]> {
  if (item.attachments.length === 0) return [];
  const rows = await attachmentsOf(read)
    .where('ticketId', '=', item.ticketId)
    .where('itemId', '=', item.id)
    .execute();
  const hashes = new Map(rows.map(({ id, hash }) => [id, hash]));
  return item.attachments.map((file) => ({ ...file, hash: found(hashes.get(file.id)) }));
}

/** Every member sees every ticket's files; an upload that is on no message yet is its uploader's alone. */
export async function loadForMember(read: Read, uid: string, id: string): Promise<StoredAttachment> {
  const row = found(await attachmentsOf(read).where('id', '=', id).executeTakeFirst());
  return found(
    row.itemId !== null || row.uploaderUid === uid ? { ...presentAttachment(row), hash: row.hash } : null,
  );
}

export async function openAttachment(
  { config }: Pick<Read, 'config'>,
  { hash }: Pick<StoredAttachment, 'hash'>,
): Promise<Readable> {
  const stream = await openFile(shelfOf(config, 'attachments'), hash).catch(unlessMissing);
  if (!stream) throw new Refusal(attachmentRefusals.lost);
  return stream;
}

export function attachmentsOf({
  db,
  workspaceId,
}: Read): SelectQueryBuilder<Schema, 'attachments', AttachmentRow> {
  return db.selectFrom('attachments').selectAll().where('workspaceId', '=', workspaceId);
}

export function presentAttachment({ id, name, size, contentType, inline }: AttachmentRow): Attachment {
  return { id, name, size, contentType, inline: inline === 1 };
}
