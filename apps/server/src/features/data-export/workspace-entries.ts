import { sql, type Expression, type SqlBool } from 'kysely';
import type { Read } from '../../desk/desk';
import type { ZipEntry } from '../../zip/write-zip';
import { anchorOf, readSender } from '../outgoing-mail';
import type { RecordName, RecordOf } from './format';
import type { Packer } from './packer';
import { readRecords } from './read-records';
import { exportedSettings, sources } from './tables';

const conditions: Partial<Record<RecordName, Expression<SqlBool>>> = {
  settings: sql`name in (${sql.join(Object.keys(exportedSettings))})`,
  'set-aside-mails': sql`"ticketId" is null`,
};

/** The desk stays in use meanwhile. Contacts come after tickets, so that a new ticket's contact is there too. */
export async function* workspaceEntries(read: Read, packer: Packer): AsyncIterable<ZipEntry> {
  yield await packer.manifest('workspace');
  for (const name of Object.keys(sources) as RecordName[])
    yield packer.lines(
      name,
      name === 'tickets' ? threadedTickets(read) : readRecords(read, name, conditions[name]),
    );
  yield* packer.files();
}

// This desk knows an answer by a signature that no other can check, so the Message-ID that bears it goes along.
async function* threadedTickets(read: Read): AsyncIterable<RecordOf<'tickets'>[]> {
  const sender = await readSender(read);
  for await (const page of readRecords(read, 'tickets')) {
    if (sender)
      for (const ticket of page)
        ticket.threads.push({ messageId: anchorOf(read, ticket, sender).slice(1, -1), citedBy: '' });
    yield page;
  }
}
