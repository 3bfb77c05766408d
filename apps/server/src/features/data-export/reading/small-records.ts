import { insertMissing } from '../../../db/insert-rows';
import type { AnyRow } from '../../../db/tables';
import type { Write } from '../../../desk/desk';
import { restoreMacro } from '../../macros';
import { rowFrom } from '../columns';
import { records, type RecordName, type RecordOf } from '../format';
import { sources } from '../tables';
import { storeMails } from './files';
import { heldIds, notHeld } from './parts';
import type { Reading } from './reading';

/** The audit log is not read back: it would no longer be this desk's own account. */
export async function storeSmallRecords(reading: Reading): Promise<void> {
  await storeAll(reading, 'calendar', async (write, batch) =>
    insert(write, 'calendar', await linkedTo(write, 'tickets', 'ticketId', batch)),
  );
  await storeAll(reading, 'imported-names', async (write, batch) =>
    insert(write, 'imported-names', await linkedTo(write, 'contacts', 'contactId', batch)),
  );
  await storeAll(reading, 'views', (write, batch) => insert(write, 'views', batch));
  await storeAll(reading, 'blocked-senders', (write, batch) => insert(write, 'blocked-senders', batch));
  await storeAll(reading, 'macros', async (write, batch) => {
    const fresh = await notHeld(write, 'macros', batch);
    for (const macro of fresh) await restoreMacro(write, macro);
    return fresh.length;
  });

  for await (const batch of reading.batches('set-aside-mails', 'other')) {
    const held = await heldIds(
      reading.run.read(),
      'received_mails',
      batch.map(({ id }) => id),
    );
    const mails = await storeMails(
      reading,
      'no ticket',
      batch.filter(({ id }) => !held.has(id)),
    );
    const added = await reading.run.write((write) => insert(write, 'set-aside-mails', mails));
    reading.tally('other', added, held.size + mails.length);
  }
  await reading.run.write(async (write) => {
    for (const topic of topics) write.announce({ topic });
  });
}

const topics = [
  'calendar',
  'views',
  'blocked-senders',
  'ledger',
  'sla',
  'portal',
  'mailbox',
  'attachment-settings',
  'routing',
];

async function storeAll<Name extends RecordName>(
  reading: Reading,
  name: Name,
  store: (write: Write, batch: RecordOf<Name>[]) => Promise<number>,
): Promise<void> {
  for await (const batch of reading.batches(name, 'other')) {
    const owned = batch.filter(({ id, ownerUid }: AnyRow) => {
      const isOwned = typeof ownerUid !== 'string' || reading.members.has(ownerUid);
      if (!isOwned) reading.skip('other', `${String(id)} in ${name}.jsonl`, 'Its owner is not in the export');
      return isOwned;
    });
    reading.tally('other', await reading.run.write((write) => store(write, owned)), owned.length);
  }
}

function insert(write: Write, name: RecordName, batch: AnyRow[]): Promise<number> {
  const { workspaceId } = write;
  const rows = batch.map((record) => ({ ...rowFrom(records[name], record), workspaceId }));
  return insertMissing(write, sources[name].table, rows);
}

/** Cuts each link that leads to nothing in this workspace. */
async function linkedTo(write: Write, table: string, field: string, batch: AnyRow[]): Promise<AnyRow[]> {
  const held = await heldIds(
    write,
    table,
    batch.map((record) => record[field] as string | null),
  );
  return batch.map((record) => (held.has(record[field]) ? record : { ...record, [field]: null }));
}
