import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import type { NewInvitation } from '@desk/core/model/account';
import type { Member } from '@desk/core/model/member';
import { useAction } from '../../../data/change';
import { useMembers } from '../../../data/members';
import { Button } from '../../../ui/button';
import { formatCount } from '../../../ui/format';
import { Inline, Stack } from '../../../ui/layout';
import { Avatar, Mark } from '../../../ui/marks';
import { Group, Row } from '../../../ui/row';
import { Body } from '../../../ui/screen';
import { SearchField } from '../../../ui/search-field';
import { Loading } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { makeResetLink, removeMember } from './changes';
import { InvitationList } from './invitation-list';
import { InviteSheet } from './invite-sheet';
import { LinkSheet, type ShownLink } from './link-sheet';
import { roleLooks } from './looks';
import { MemberSheet } from './member-sheet';

/** One sheet is open at a time. */
type Open = { inviting?: NewInvitation; uid?: string; link?: ShownLink };

export default function MembersSection(): ReactNode {
  const everyone = useMembers();
  const [search, setSearch] = useState('');
  const [{ inviting, uid, link }, show] = useState<Open>({});
  const close = (): void => show({});
  const resetLink = useAction(async (member: Member) => show({ link: await makeResetLink(member) }));
  const remove = useAction((member: Member) => {
    close();
    return removeMember(member);
  });

  const wanted = search.trim().toLowerCase();
  const matches = everyone.filter(({ displayName, email }) =>
    `${displayName} ${email}`.toLowerCase().includes(wanted),
  );
  const present = matches.filter(({ removed }) => !removed);
  const former = matches.filter(({ removed, sample }) => removed && !sample);
  const editing = everyone.find((member) => member.uid === uid && !member.removed);
  return (
    <Body>
      <Inline>
        <Stack grow>
          <SearchField label="Search members" value={search} onChange={setSearch} />
        </Stack>
        <Button
          label="Invite"
          icon={UserPlus}
          look="primary"
          onPress={() => show({ inviting: { email: '', role: 'agent' } })}
        />
      </Inline>
      {!wanted && <InvitationList onRenew={({ email, role }) => show({ inviting: { email, role } })} />}
      {present.length === 0 &&
        (everyone.length === 0 ? <Loading /> : <Text color="muted">No members match</Text>)}
      <MemberRows
        title={formatCount(present.length, 'member')}
        members={present}
        onPress={(member) => show({ uid: member.uid })}
      />
      <MemberRows
        title="Former members"
        members={former}
        onPress={({ email, role }) => show({ inviting: { email, role } })}
      />

      {inviting && (
        <InviteSheet initial={inviting} onInvited={(made) => show({ link: made })} onClose={close} />
      )}
      {link && <LinkSheet {...link} onClose={close} />}
      {editing && (
        <MemberSheet
          member={editing}
          onResetLink={() => resetLink.run(editing)}
          onRemove={() => remove.run(editing)}
          onClose={close}
        />
      )}
    </Body>
  );
}

function MemberRows({
  title,
  members,
  onPress,
}: {
  title: string;
  members: Member[];
  onPress: (member: Member) => void;
}): ReactNode {
  if (members.length === 0) return null;
  return (
    <Group title={title}>
      {members.map((member) => (
        <Row
          key={member.uid}
          leads
          title={member.displayName}
          detail={member.sample ? `${member.email} · Sample` : member.email}
          leading={<Avatar name={member.displayName} ours={!member.removed} />}
          trailing={<Mark label={member.removed ? 'Invite again' : roleLooks[member.role].label} />}
          onPress={() => onPress(member)}
        />
      ))}
    </Group>
  );
}
