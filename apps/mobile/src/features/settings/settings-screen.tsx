import Building from 'lucide-react-native/icons/building';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useAction } from '../../data/change';
import { useSession, useViewer } from '../../data/session/store';
import { signOut } from '../../data/session/tokens';
import { countUnsent } from '../../data/unsent';
import { Slot } from '../../extend/slots';
import { confirm } from '../../ui/confirm';
import { capitalized } from '../../ui/format';
import { Avatar, Mark } from '../../ui/marks';
import { Group, Row } from '../../ui/row';
import { Body, Screen } from '../../ui/screen';

export function SettingsScreen(): ReactNode {
  const { member, workspace } = useViewer();
  const server = useSession((session) => session.server);
  const leave = useAction(async () => (await mayLoseUnsent()) && signOut());
  return (
    <Screen title="Settings">
      <Body width="form">
        <Group title="Account">
          <Row
            title={member.displayName}
            detail={member.email}
            leading={<Avatar ours name={member.displayName} size={40} />}
            trailing={<Mark label={capitalized(member.role)} />}
          />
          <Slot name="accountRow" />
        </Group>
        <Group title="Preferences">
          <Slot name="preferenceRow" />
        </Group>
        <Group title="Workspace">
          <Row
            icon={Building}
            title={workspace.name}
            detail={`${workspace.id} · ${capitalized(workspace.plan)} plan · ${server}`}
          />
          <Slot name="workspaceRow" />
        </Group>
        <Group>
          <Row
            icon={LogOut}
            color="danger"
            title="Sign out"
            disabled={leave.busy}
            onPress={() => leave.run()}
          />
        </Group>
      </Body>
    </Screen>
  );
}

async function mayLoseUnsent(): Promise<boolean> {
  const count = countUnsent();
  if (count === 0) return true;
  return confirm({
    title: 'Sign out and lose unsent work?',
    message: `${count === 1 ? 'A draft or unsent message is' : `${count} drafts and unsent messages are`} kept only on this device, and will be deleted. See Drafts.`,
    yes: 'Sign out and delete',
    no: 'Stay signed in',
    danger: true,
  });
}
