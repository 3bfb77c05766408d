import type { NewContact } from '@desk/core/model/contact';
import { nameOrLocalPart, type FitContact } from '@desk/core/rules/imported-contact';
import type { Write } from '../../../desk/desk';
import { editContact, findContactsByEmail, restoreContacts, type StoredContact } from '../../contacts';
import type { SourceContact } from '../records';
import type { Run } from '../run';
import { batchesOf } from './batches';
import { findNames } from './people';

const contactsAtOnce = 1000;

export async function storeContacts(run: Run): Promise<void> {
  for await (const batch of batchesOf(run, 'Storing contacts', run.shelves.contacts, contactsAtOnce)) {
    const ids = batch.flatMap(({ values }) => values.flatMap(({ organizationId }) => organizationId ?? []));
    const organizations = await findNames(run, ids);
    const given = batch.map(({ key, values }) => ({
      key,
      contact: merged(values, (id) => organizations.get(id)?.name),
    }));
    await run.write(async (write) => {
      const known = await findContactsByEmail(
        write,
        given.map(({ key }) => key),
      );
      const fresh = [];
      for (const { key, contact } of given) {
        const stored = known.get(key);
        if (stored)
          run.count('contacts', (await fillBlanks(write, stored, contact)) ? 'updated' : 'unchanged');
        else fresh.push({ ...contact, name: nameOrLocalPart(contact) });
      }
      await restoreContacts(write, fresh);
      run.count('contacts', 'added', fresh.length);
    });
  }
}

// The first record that says something about a field decides it.
function merged(
  records: [SourceContact, ...SourceContact[]],
  nameOf: (id: string) => string | undefined,
): FitContact {
  const first = (pick: (record: SourceContact) => string | null | undefined): string | null =>
    records.map(pick).find(Boolean) ?? null;
  return {
    email: records[0].email,
    name: first(({ name }) => name) ?? '',
    phone: first(({ phone }) => phone),
    organization: first(({ organization, organizationId }) => organization ?? nameOf(organizationId ?? '')),
  };
}

// What the team has entered is never overwritten. A name made from the address counts as none.
async function fillBlanks(
  write: Write,
  stored: StoredContact,
  { name, phone, organization }: FitContact,
): Promise<boolean> {
  const isNameless = stored.name === nameOrLocalPart({ name: '', email: stored.email });
  const changes: Partial<NewContact> = {
    ...(isNameless && name && name !== stored.name && { name }),
    ...(!stored.phone && phone && { phone }),
    ...(!stored.organization && organization && { organization }),
  };
  if (Object.keys(changes).length === 0) return false;
  await editContact(write, stored.id, { ...changes, version: stored.version });
  return true;
}

/**
 * The contacts of these people by `emailKey`, made where they are missing. A dry run makes them anew
 * in each write, but counts each once.
 */
export async function contactsFor(
  run: Run,
  write: Write,
  people: Map<string, FitContact>,
): Promise<Map<string, StoredContact>> {
  const contacts = await findContactsByEmail(write, [...people.keys()]);
  const missing = [...people].filter(([key]) => !contacts.has(key));
  const made = await restoreContacts(
    write,
    missing.map(([, person]) => ({ ...person, name: nameOrLocalPart(person) })),
  );
  missing.forEach(([key], index) => {
    contacts.set(key, made[index] as StoredContact);
    if (!run.dryRun || (!run.shelves.contacts.first(key) && run.isFirst(`contact ${key}`)))
      run.count('contacts', 'added');
  });
  return contacts;
}
