import { z } from 'zod';
import { systemActor } from '@desk/core/model/actor';
import { attachmentLimits } from '@desk/core/model/attachment';
import type { Happenings } from '@desk/core/model/happening';
import { hour, later } from '@desk/core/model/time';
import type { Desk, Write } from '../../desk/desk';
import { markLoose, sweep } from '../../files/loose-files';
import { isNamed } from '../../files/named-files';
import { shelfOf } from '../../files/store';
import { enqueue, handle, type Chore, type Job, type JobHandler } from '../../jobs/job';
import { attachmentsOf } from './access';

const loosening: Job<string[]> = { kind: 'loosen files', payload: z.array(z.string()), attempts: 10 };

/** Another message may hold the same content, so the sweep decides once the rows are gone. */
export async function letGoOfFiles(write: Write, { ticket }: Happenings['ticketDeleting']): Promise<void> {
  const rows = await attachmentsOf(write).where('ticketId', '=', ticket.id).execute();
  if (rows.length > 0)
    await enqueue(
      write,
      loosening,
      rows.map(({ hash }) => hash),
    );
}

export const loosenFiles: JobHandler = handle(loosening, async ({ desk }, hashes) => {
  for (const hash of hashes) await markLoose(shelfOf(desk.config, 'attachments'), hash);
});

export const clearAway: Chore = {
  name: 'clear away unused files',
  everyMs: hour,
  async run(desk) {
    await forgetUnclaimedUploads(desk);
    await sweep(shelfOf(desk.config, 'attachments'), (hash) =>
      isNamed(desk.database.db, { shelf: 'attachments', hash }),
    );
  },
};

async function forgetUnclaimedUploads(desk: Desk): Promise<void> {
  const waitingSince = later(desk.now(), -attachmentLimits.unclaimedMs);
  const rows = await desk.database.db
    .selectFrom('attachments')
    .select('workspaceId')
    .distinct()
    .where('ticketId', 'is', null)
    .where('createdAt', '<', waitingSince)
    .execute();
  // In the workspace's own lane, so that no message claims an upload while it is deleted.
  for (const { workspaceId } of rows) {
    await desk.write({ workspaceId, actor: systemActor() }, async (write) => {
      const forgotten = await write.db
        .deleteFrom('attachments')
        .where('ticketId', 'is', null)
        .where('createdAt', '<', waitingSince)
        .where('workspaceId', '=', workspaceId)
        .returning('hash')
        .execute();
      await enqueue(
        write,
        loosening,
        forgotten.map(({ hash }) => hash),
      );
    });
  }
}
