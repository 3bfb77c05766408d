import type { Selectable, Updateable } from 'kysely';
import { z } from 'zod';
import { emailKey } from '@desk/core/model/fields';
import { erasureRefusals, type Erasure } from '@desk/core/model/erasure';
import { Refusal } from '@desk/core/model/refusal';
import { findRow, insertRow } from '../../db/rows';
import type { Schema } from '../../db/schema';
import type { Read, Write } from '../../desk/desk';
import { enqueue, type Job } from '../../jobs/job';
import { recordAudit } from '../audit';
import { findContact, loadContact } from '../contacts';

export type ErasureRow = Selectable<Schema['erasures']>;

export const erasingJob: Job<string> = {
  kind: 'erase contact',
  payload: z.string(),
  attempts: 50,
  concurrency: 1,
};

export async function readErasure(read: Read, contactId: string): Promise<Erasure> {
  const row = await findErasure(read, contactId);
  if (row && !row.finishedAt) return { ...row, state: 'erasing' };
  // An import can bring an erased contact back.
  if (row && !(await findContact(read, contactId))) return { ...row, state: 'erased' };
  const { id } = await loadContact(read, contactId);
  const { count } = await read.db
    .selectFrom('tickets')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('contactId', '=', id)
    .executeTakeFirstOrThrow();
  return { state: 'not_begun', tickets: count, ticketsErased: 0 };
}

/** The work is a job, so that it holds up nobody and a restart cannot leave it half done. */
export async function beginErasure(write: Write, contactId: string, typed: string): Promise<Erasure> {
  const erasure = await readErasure(write, contactId);
  if (erasure.state !== 'not_begun') return erasure;
  if (emailKey((await loadContact(write, contactId)).email) !== emailKey(typed))
    throw new Refusal(erasureRefusals.otherAddress, {
      fields: { email: erasureRefusals.otherAddress.message },
    });

  const { tickets } = erasure;
  // By the machine's clock, since it is compared with the times of files.
  const begun = {
    tickets,
    ticketsErased: 0,
    searchedTo: 0,
    files: '[]',
    begunMs: Date.now(),
    finishedAt: null,
  };
  const row = { contactId, workspaceId: write.workspaceId, ...begun };
  await insertRow(write, 'erasures', row, { replacing: ['contactId'] });
  await recordAudit(write, 'Erased a contact', `With ${tickets} ${tickets === 1 ? 'ticket' : 'tickets'}`);
  await saveProgress(write, contactId, begun);
  return { ...erasure, state: 'erasing' };
}

export function findErasure(read: Read, contactId: string): Promise<ErasureRow | undefined> {
  return findRow(read, 'erasures', { contactId, workspaceId: read.workspaceId });
}

/** Also asks for the next step, unless this was the last. */
export async function saveProgress(
  write: Write,
  contactId: string,
  progress: Updateable<Schema['erasures']>,
): Promise<void> {
  await write.db.updateTable('erasures').set(progress).where('contactId', '=', contactId).execute();
  if (!progress.finishedAt) await enqueue(write, erasingJob, contactId, { name: contactId });
  write.announce({ topic: 'erasures', id: contactId });
}
