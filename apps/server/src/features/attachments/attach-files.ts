import type { Attachment, TimelineItem } from '@desk/core/model/timeline';
import { insertRows } from '../../db/insert-rows';
import type { Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import type { AttachmentFile } from '../../files/store-attachment';
import { amendItem } from '../tickets';
import { presentAttachment, type AttachmentRow } from './access';

/** `inline` marks a picture that the message's own HTML shows, where it is named by `id`. */
export type NewFile = AttachmentFile & { id?: string; inline?: boolean };

/** Gives a stored item its files, which `storeAttachment` has put on disk. */
export async function attachFiles(
  write: Write,
  item: Pick<TimelineItem, 'id' | 'ticketId'>,
  files: NewFile[],
): Promise<Attachment[]> {
  if (files.length === 0) return [];
  const rows = files.map((file) => ({ ...rowOf(write, file), ticketId: item.ticketId, itemId: item.id }));
  await insertRows(write, 'attachments', rows);
  const attachments = rows.map(presentAttachment);
  await amendItem(write, item, { attachments });
  return attachments;
}

export function rowOf({ workspaceId, now, actor }: Write, file: NewFile): AttachmentRow {
  const { id = newId(), hash, name, size, contentType, inline = false } = file;
  return {
    id,
    hash,
    name,
    size,
    contentType,
    inline: Number(inline),
    workspaceId,
    ticketId: null,
    itemId: null,
    createdAt: now,
    uploaderUid: actor.kind === 'member' ? actor.id : null,
  };
}
