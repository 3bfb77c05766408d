import { emailKey } from '@desk/core/model/fields';
import type { Member } from '@desk/core/model/member';
import type { Read } from '../../../desk/desk';
import { activeMembers } from '../../members';
import { isOwnAddress } from '../../outgoing-mail';
import { ownerKey } from '../records';
import type { Run } from '../run';

/** The addresses on our side of a mailbox: the desk's, its members', and those that the mail was delivered to. */
export interface Team {
  has(this: void, address: string): boolean;
  member(address: string): Member | undefined;
}

export async function teamOf(run: Run, read: Read): Promise<Team> {
  const isOwn = await isOwnAddress(read);
  const members = new Map((await activeMembers(read)).map((member) => [emailKey(member.email), member]));
  return {
    has: (address) =>
      isOwn(address) ||
      members.has(emailKey(address)) ||
      run.shelves.seen.first(ownerKey(address)) !== undefined,
    member: (address) => members.get(emailKey(address)),
  };
}
