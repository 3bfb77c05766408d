import { accountEndpoints, invitationEndpoints } from '@desk/core/api/account';
import { memberEndpoints } from '@desk/core/api/members';
import type { Invitation, NewInvitation } from '@desk/core/model/account';
import type { Member, MemberEdit } from '@desk/core/model/member';
import { change } from '../../../data/change';
import { confirm } from '../../../ui/confirm';
import type { ShownLink } from './link-sheet';

export const topics = ['members'];

export async function invite(body: NewInvitation): Promise<ShownLink> {
  return { title: 'Invitation', ...(await change(invitationEndpoints.invite, { body }, { topics })) };
}

export async function withdrawInvitation({ id }: Invitation): Promise<void> {
  await change(
    invitationEndpoints.revokeInvitation,
    { params: { id } },
    { topics, done: 'Invitation withdrawn' },
  );
}

export async function makeResetLink({ uid, email }: Member): Promise<ShownLink> {
  const link = await change(accountEndpoints.issueResetLink, { params: { uid } }, { topics: [] });
  return { title: 'Password reset', email, ...link };
}

export async function editMember({ uid }: Member, body: MemberEdit): Promise<void> {
  await change(memberEndpoints.editMember, { params: { uid }, body }, { topics, done: 'Saved' });
}

export async function removeMember({ uid, displayName }: Member): Promise<void> {
  const sure = await confirm({
    title: `Remove ${displayName}?`,
    message:
      'They are signed out everywhere, and their unresolved tickets become unassigned. Their name stays on timelines.',
    yes: 'Remove member',
    danger: true,
  });
  if (sure)
    await change(
      memberEndpoints.removeMember,
      { params: { uid } },
      { topics: [...topics, 'tickets'], done: 'Member removed' },
    );
}
