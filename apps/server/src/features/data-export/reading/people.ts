import { emailKey } from '@desk/core/model/fields';
import type { Member } from '@desk/core/model/member';
import type { Write } from '../../../desk/desk';
import { findContactsByEmail, restoreContacts } from '../../contacts';
import { addMember, findMemberByEmail, removeMember, saveMember } from '../../members';
import type { RecordOf } from '../format';
import { notHeld, storeParts } from './parts';
import type { Reading } from './reading';

/** Someone with a member's address is that member. The others join without any way to sign in. */
export async function storeMembers(reading: Reading): Promise<void> {
  for await (const batch of reading.batches('members', 'agents')) {
    for (const record of batch) {
      const known = await findMemberByEmail(reading.run.read(), record.email);
      const member = known ?? (await reading.run.write((write) => join(write, record)));
      reading.match(record.uid, member.uid);
      reading.members.set(member.uid, member);
      reading.tally('agents', Number(!known), 1);
      if (!known && !member.removed && !member.sample)
        reading.remark('agents', member.email, `Joins as ${member.role}, without a password or second step`);
    }
  }
}

async function join(write: Write, record: RecordOf<'members'>): Promise<Member> {
  const member = await saveMember(write, await addMember(write, record), { permissions: record.permissions });
  await storeParts(write, 'members', [{ ...record, uid: member.uid }]);
  if (record.removed) await removeMember(write, member);
  return { ...member, removed: record.removed };
}

/** Someone with a contact's address is that contact. */
export async function storeContacts(reading: Reading): Promise<void> {
  for await (const batch of reading.batches('contacts', 'contacts')) {
    const added = await reading.run.write(async (write) => {
      const holders = new Map<string, { id: string }>(
        await findContactsByEmail(
          write,
          batch.map(({ email }) => email),
        ),
      );
      const fresh = (await notHeld(write, 'contacts', batch)).filter((contact) => {
        const holder = holders.get(emailKey(contact.email));
        if (holder) reading.match(contact.id, holder.id);
        else holders.set(emailKey(contact.email), contact);

        return !holder;
      });
      return restoreContacts(write, fresh);
    });
    if (reading.run.dryRun) for (const { id } of added) reading.tried.add(id);
    reading.tally('contacts', added.length, batch.length);
  }
}
