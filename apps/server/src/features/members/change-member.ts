import { emailKey } from '@desk/core/model/fields';
import { memberRefusals, type Member, type MemberEdit, type NewMember } from '@desk/core/model/member';
import { invalidField, Refusal } from '@desk/core/model/refusal';
import { defaultPermissions, permissionsAs } from '@desk/core/rules/permissions';
import type { Read, Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { activeMembers, findMemberByEmail } from './access';

/** Someone who was removed comes back under their old uid, so their history stays theirs. */
export async function addMember(write: Write, given: NewMember & { sample?: boolean }): Promise<Member> {
  const former = await requireNotMember(write, given.email);
  return store(write, null, {
    uid: former?.uid ?? newId(),
    workspaceId: write.workspaceId,
    displayName: given.displayName,
    email: given.email,
    role: given.role,
    permissions: defaultPermissions[given.role],
    removed: false,
    sample: given.sample ?? false,
  });
}

/** Returns the former member who had the address, if one did. */
export async function requireNotMember(read: Read, email: string): Promise<Member | undefined> {
  const member = await findMemberByEmail(read, email);
  if (member && !member.removed) throw invalidField('email', `${email} is already a member`);
  return member;
}

export async function saveMember(write: Write, before: Member, changes: MemberEdit): Promise<Member> {
  const { displayName = before.displayName, role = before.role } = changes;
  const member = {
    ...before,
    displayName,
    role,
    permissions: changes.permissions ?? permissionsAs(role, before),
  };
  if (member.role !== 'admin') await requireAnotherAdministrator(write, before);
  return store(write, before, member);
}

export async function removeMember(write: Write, member: Member): Promise<void> {
  await requireAnotherAdministrator(write, member);
  await write.db.updateTable('members').set({ removedAt: write.now }).where('uid', '=', member.uid).execute();
  await write.happened('memberRemoved', { member: { ...member, removed: true } });
  write.announce({ topic: 'members', id: member.uid });
}

async function requireAnotherAdministrator(write: Write, leaving: Member): Promise<void> {
  if (leaving.role !== 'admin') return;
  const others = (await activeMembers(write)).filter(({ uid, sample }) => uid !== leaving.uid && !sample);
  if (!others.some(({ role }) => role === 'admin')) throw new Refusal(memberRefusals.lastAdministrator);
}

async function store(write: Write, before: Member | null, member: Member): Promise<Member> {
  const { removed, permissions, sample, ...fields } = member;
  const row = {
    ...fields,
    emailKey: emailKey(member.email),
    permissions: permissions.join(),
    sample: Number(sample),
    ...(removed ? {} : { removedAt: null }),
  };
  // Setting the key, even to itself, has the database look through every ticket for its holder.
  const { uid, ...changeable } = row;
  const known = await write.db
    .updateTable('members')
    .set(changeable)
    .where('uid', '=', uid)
    .executeTakeFirst();
  if (known.numUpdatedRows === 0n) await write.db.insertInto('members').values(row).execute();
  await write.happened('memberSaved', { before, member });
  write.announce({ topic: 'members', id: member.uid });
  return member;
}
