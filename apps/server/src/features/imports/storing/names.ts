import { emailKey } from '@desk/core/model/fields';
import { judgeContact, nameOrLocalPart } from '@desk/core/rules/imported-contact';
import { insertRows } from '../../../db/insert-rows';
import { listOf } from '../../../db/list-of';
import type { Write } from '../../../desk/desk';
import {
  deleteContact,
  editContact,
  findContactByEmail,
  findContactsByEmail,
  type StoredContact,
} from '../../contacts';
import { activeMembers } from '../../members';
import { presentTicket, reviseTicket, ticketsOf } from '../../tickets';
import type { Named } from '../records';
import type { Run } from '../run';
import { batchesOf } from './batches';
import { findNames, standInAddress, standInDomain } from './people';

const namesAtOnce = 500;

/** Tickets that came before their users were given stand-ins, which now get their real names and addresses. */
export async function mendStandIns(run: Run): Promise<void> {
  for await (const batch of batchesOf(run, 'Matching users', run.shelves.names, namesAtOnce)) {
    const standIns = await findContactsByEmail(
      run.read(),
      batch.map(({ key }) => standInAddress(key)),
    );
    const ids = batch.map(({ key }) => key).filter((id) => standIns.has(standInAddress(id)));
    const named = [...(await findNames(run, ids))].filter(
      ([, { email }]) => email && !email.endsWith(standInDomain),
    );
    for (let start = 0; start < named.length; start += 20) {
      await run.write(async (write) => {
        for (const [id, person] of named.slice(start, start + 20)) {
          const standIn = await findContactByEmail(write, standInAddress(id));
          if (!standIn) continue;
          await replaceStandIn(write, standIn, person);
          run.count('contacts', 'updated');
        }
      });
    }
  }
}

async function replaceStandIn(write: Write, standIn: StoredContact, person: Named): Promise<void> {
  const verdict = judgeContact({ ...person, emails: [person.email ?? ''] });
  if ('problem' in verdict) return;
  const { email, phone } = verdict.contact;
  const real = { email, name: nameOrLocalPart(verdict.contact), phone: standIn.phone ?? phone };
  const contact =
    (await findContactByEmail(write, email)) ??
    (await editContact(write, standIn.id, { ...real, version: standIn.version }));
  for (const row of await ticketsOf(write).where('contactId', '=', standIn.id).execute()) {
    if (contact.id !== standIn.id)
      await reviseTicket(write, presentTicket(row), { contactId: contact.id, contact });
    await write.db
      .updateTable('timeline_items')
      .set({ authorId: contact.id, authorName: contact.name })
      .where('ticketId', '=', row.id)
      .where('authorId', '=', standIn.id)
      .execute();
  }
  if (contact.id !== standIn.id) await deleteContact(write, standIn);
}

/** Keeps who is who for the files of a later run, and reports on agents and organizations. */
export async function storeNames(run: Run): Promise<void> {
  const members = new Set((await activeMembers(run.read())).map(({ email }) => emailKey(email)));
  for await (const batch of batchesOf(run, 'Storing users', run.shelves.names, namesAtOnce)) {
    const names = await findNames(
      run,
      batch.map(({ key }) => key),
    );
    const known = await run.write((write) => keepNames(write, names));
    for (const { key, values } of batch) {
      const [, kind, id] = key.split(' ');
      if (kind === 'organization') run.count('organizations', known.has(key) ? 'unchanged' : 'added');
      const agent = kind === 'agent' && values[0];
      if (!agent) continue;
      const { name, email = 'no address' } = names.get(key) ?? agent;
      const reason = `${name} (${email}) is not a member here. Their messages keep the name, and their tickets are unassigned.`;
      if (members.has(emailKey(email))) run.count('agents', 'unchanged');
      else run.skip({ kind: 'agents', file: agent.file ?? '', record: `agent ${id}`, reason });
    }
  }
}

// Returns the ids that were known before.
async function keepNames(write: Write, names: Map<string, Named>): Promise<Set<string>> {
  const { db, workspaceId } = write;
  const contacts = await findContactsByEmail(
    write,
    [...names].map(([id, { email }]) => email ?? standInAddress(id)),
  );
  const rows = [...names].map(([sourceId, { name, email = null, phone = null }]) => {
    const contactId = contacts.get(emailKey(email ?? standInAddress(sourceId)))?.id ?? null;
    return { workspaceId, sourceId, name, email, phone, contactId };
  });
  const before = await db
    .deleteFrom('imported_names')
    .where('workspaceId', '=', workspaceId)
    .where('sourceId', 'in', listOf(write.dialect, [...names.keys()]))
    .returning('sourceId')
    .execute();
  await insertRows(write, 'imported_names', rows);
  return new Set(before.map(({ sourceId }) => sourceId));
}
