import { rm, stat } from 'node:fs/promises';
import { systemActor } from '@desk/core/model/actor';
import { purgeDeleted } from '../../db/purge';
import type { Desk, Write } from '../../desk/desk';
import { markLoose } from '../../files/loose-files';
import { unlessMissing } from '../../files/missing';
import { isNamed, type ShelvedFile } from '../../files/named-files';
import { pathOfFile, shelfOf } from '../../files/store';
import type { Attempt } from '../../jobs/job';
import { deleteContact, findContact, loadContact, type StoredContact } from '../contacts';
import { findErasure, saveProgress, type ErasureRow } from './erasures';
import { clearOthersTickets } from './others-tickets';
import { eraseSomeTickets } from './own-tickets';
import { clearRecords, findInLedger } from './records';
import { tracesOf } from './traces';

const allSearched = Number.MAX_SAFE_INTEGER;

type Progress = Partial<Pick<ErasureRow, 'ticketsErased' | 'searchedTo'>> & { freed: ShelvedFile[] };

/**
 * One short write at a time: the contact's tickets, their traces on the tickets of others, then the rest.
 * Files go at the start of the next step, when the rows that named them are surely gone.
 */
export async function takeStep({ desk, workspaceId }: Attempt, contactId: string): Promise<void> {
  const scope = { workspaceId, actor: systemActor() };
  const read = desk.read(workspaceId);
  const before = await findErasure(read, contactId);
  if (!before || before.finishedAt) return;
  for (const file of JSON.parse(before.files) as ShelvedFile[]) await removeFile(desk, file, before.begunMs);

  const contact = await findContact(read, contactId);
  if (!contact) await purgeDeleted(desk.database, desk.config);
  const isLast = contact && before.searchedTo === allSearched;
  const mailIds = isLast ? await findInLedger(read, tracesOf(contact)) : [];

  await desk.write(scope, async (write) => {
    // Another process took this step meanwhile.
    if (JSON.stringify(await findErasure(write, contactId)) !== JSON.stringify(before)) return;
    if (!contact) return saveProgress(write, contactId, { files: '[]', finishedAt: write.now });
    const { freed, ...progress } = await eraseMore(
      write,
      await loadContact(write, contactId),
      before,
      mailIds,
    );
    await saveProgress(write, contactId, { ...progress, files: JSON.stringify(freed) });
  });
}

async function eraseMore(
  write: Write,
  contact: StoredContact,
  { ticketsErased, searchedTo }: ErasureRow,
  mailIds: string[],
): Promise<Progress> {
  const { count, freed } = await eraseSomeTickets(write, contact.id);
  if (count > 0) return { freed, ticketsErased: ticketsErased + count };

  const traces = tracesOf(contact);
  if (searchedTo !== allSearched) {
    const { freed, lastKey = allSearched } = await clearOthersTickets(write, traces, searchedTo);
    return { freed, searchedTo: lastKey };
  }

  await write.happened('contactErasing', { contact });
  const originals = await clearRecords(write, traces, mailIds);
  await deleteContact(write, contact);
  return { freed: originals };
}

async function removeFile({ config, database }: Desk, file: ShelvedFile, begunMs: number): Promise<void> {
  if (await isNamed(database.db, file)) return;
  const shelf = shelfOf(config, file.shelf);
  const path = pathOfFile(shelf, file.hash);
  const storedMs = (await stat(path).catch(unlessMissing))?.mtimeMs ?? 0;
  // Someone may have just sent the same content, whose row is still to come. The sweep will know.
  if (file.shelf === 'attachments' && Math.floor(storedMs) > begunMs) await markLoose(shelf, file.hash);
  else await rm(path, { force: true });
}
