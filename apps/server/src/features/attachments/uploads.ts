import { attachmentRefusals } from '@desk/core/model/attachment';
import type { Happenings } from '@desk/core/model/happening';
import { Refusal } from '@desk/core/model/refusal';
import { timelineRefusals, type Attachment } from '@desk/core/model/timeline';
import { filesProblem } from '@desk/core/rules/attachments';
import type { Write } from '../../desk/desk';
import { readSetting } from '../../desk/settings';
import type { AttachmentFile } from '../../files/store-attachment';
import { amendItem } from '../tickets';
import { attachmentsOf, presentAttachment } from './access';
import { rowOf } from './attach-files';
import { attachmentSettings } from './settings';

/** However often an id arrives with the same bytes, it is stored once. A repeat starts its wait anew. */
export async function saveUpload(write: Write, id: string, file: AttachmentFile): Promise<Attachment> {
  const row = rowOf(write, { ...file, id });
  const saved = await write.db
    .insertInto('attachments')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ createdAt: write.now })
        .where('attachments.uploaderUid', '=', write.actor.id)
        .where('attachments.hash', '=', row.hash),
    )
    .returningAll()
    .executeTakeFirst();
  if (!saved) throw new Refusal(timelineRefusals.idTaken);
  return presentAttachment(saved);
}

/** A file belongs to one message for good, which is why a note's file can never travel on a reply. */
export async function claimUploads(
  write: Write,
  { message, attachmentIds }: Happenings['ticketSaved'],
): Promise<void> {
  if (!message || attachmentIds.length === 0) return;
  const ids = [...new Set(attachmentIds.map((id) => id.toLowerCase()))];
  const rows = await attachmentsOf(write).where('id', 'in', ids).execute();
  const attachments = ids.map((id) => {
    const row = rows.find((it) => it.id === id);
    if (row?.itemId) throw new Refusal(attachmentRefusals.taken);
    if (row?.uploaderUid !== write.actor.id) throw new Refusal(attachmentRefusals.notUploaded);
    return presentAttachment(row);
  });
  const problem = filesProblem(attachments, message.kind, await readSetting(write, attachmentSettings));
  if (problem) throw new Refusal(attachmentRefusals.tooLarge, { message: problem });
  await write.db
    .updateTable('attachments')
    .set({ ticketId: message.ticketId, itemId: message.id })
    .where('id', 'in', ids)
    .execute();
  await amendItem(write, message, { attachments });
}

/** Undo returns a reply to the composer, so its files wait for the next one. */
export async function releaseUploads(write: Write, { reply }: Happenings['replyWithdrawn']): Promise<void> {
  await write.db
    .updateTable('attachments')
    .set({ ticketId: null, itemId: null, createdAt: write.now })
    .where('ticketId', '=', reply.ticketId)
    .where('itemId', '=', reply.id)
    .execute();
}
