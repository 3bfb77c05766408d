import { Readable } from 'node:stream';
import type { ExportChoice } from '@desk/core/api/exports';
import { csvFile, csvLines, csvType } from '../../csv/write-csv';
import type { Desk, Read, Scope } from '../../desk/desk';
import { zipOf } from '../../zip/write-zip';
import { recordAudit } from '../audit';
import { loadContact } from '../contacts';
import { contactEntries } from './contact-entries';
import { Packer } from './packer';
import { readRecords } from './read-records';
import { workspaceEntries } from './workspace-entries';

export interface OpenExport {
  name: string;
  type: string;
  /** Made as it is read. */
  content: Readable;
  /** Once the content has been read: the files that the desk has lost. */
  missing: string[];
}

const actions = {
  workspace: 'Exported the workspace',
  contacts: 'Exported the contacts',
  contact: 'Exported a contact',
};

export async function openExport(
  desk: Desk,
  scope: Scope,
  { of, contactId = '', notes }: ExportChoice,
): Promise<OpenExport> {
  const read = desk.read(scope.workspaceId);
  const contact = of === 'contact' ? await loadContact(read, contactId) : undefined;
  // The entry outlives an erasure, so it does not say whom.
  await desk.write(scope, (write) =>
    recordAudit(write, actions[of], contact && `${notes === 'with' ? 'With' : 'Without'} notes`),
  );

  const stem = `${read.workspaceId}-${of === 'workspace' ? 'export' : of}-${read.now.slice(0, 10)}`;
  if (of === 'contacts')
    return { name: `${stem}.csv`, type: csvType, content: Readable.from(contactSheet(read)), missing: [] };
  const packer = new Packer(read);
  const entries = contact
    ? contactEntries(read, packer, contact, { notes: notes === 'with' })
    : workspaceEntries(read, packer);
  return { name: `${stem}.zip`, type: 'application/zip', content: zipOf(entries), missing: packer.missing };
}

async function* contactSheet(read: Read): AsyncIterable<string> {
  yield csvFile([['Name', 'Email', 'Phone', 'Organization']]);
  for await (const page of readRecords(read, 'contacts'))
    yield csvLines(
      page.map(({ name, email, phone = null, organization = null }) => [name, email, phone, organization]),
    );
}
