import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import Tag from 'lucide-react-native/icons/tag';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { gates } from '@desk/core/rules/permissions';
import { useOffline } from '../../../data/connection';
import { useAllowed, useViewer } from '../../../data/session/store';
import { useCommand, type Command } from '../../../extend/commands';
import { shortcuts } from '../../../extend/shortcuts';
import { Icon, type Glyph } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { space, useColors } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { useQueue } from '../list/queue';
import { selectedTickets } from '../list/selection';
import { askAboutSelection, seenSelection, useAsking, type Question } from './asking';
import { startChange } from './change-tickets';

interface Action {
  label: string;
  icon: Glyph;
  command?: Command;
  run: () => void;
}

const asks = (about: Question['about']) => (): void => askAboutSelection(about);
const restore = (): void => startChange(seenSelection(), { folder: 'inbox' }, 'back in the queue');
const outranks = { outranks: true };

export function BulkBar(): ReactNode {
  const colors = useColors();
  const { uid } = useViewer().member;
  const [mayAssign, mayResolve] = [useAllowed(gates.assign), useAllowed(gates.resolve)];
  const any = useQueue((queue) => selectedTickets(queue).length > 0);
  const folder = useQueue((queue) => {
    const [first, ...others] = selectedTickets(queue);
    return others.every((other) => other.folder === first?.folder) ? first?.folder : undefined;
  });
  const [offline, busy] = [useOffline(), useAsking((asking) => asking.busy)];
  const disabled = offline || !any || Boolean(busy);
  const take = (): void => startChange(seenSelection(), { assigneeUid: uid }, 'assigned to you');
  // A key that does nothing now must not fall through to the open ticket.
  const guarded = (run: () => void) => (): unknown => !disabled && run();
  useCommand(shortcuts.take, guarded(take), outranks);
  useCommand(shortcuts.snooze, guarded(asks('snooze')), outranks);

  const actions: (Action | false)[] =
    folder === 'spam'
      ? [{ label: 'Not spam', icon: Inbox, run: restore }]
      : [
          folder === 'snoozed' && { label: 'Wake', icon: AlarmClockOff, run: restore },
          {
            label: mayAssign ? 'Assign' : 'Take',
            icon: UserPlus,
            command: shortcuts.assign,
            run: mayAssign ? asks('assignee') : take,
          },
          { label: 'Status', icon: CircleDot, command: shortcuts.status, run: asks('status') },
          { label: 'Priority', icon: Flag, command: shortcuts.priority, run: asks('priority') },
          { label: 'Tag', icon: Tag, command: shortcuts.tag, run: asks('tags') },
          mayResolve && {
            label: 'Resolve',
            icon: CircleCheck,
            command: shortcuts.resolve,
            run: asks('resolution'),
          },
          { label: 'More', icon: Ellipsis, run: asks('more') },
        ];
  return (
    <View
      role="toolbar"
      aria-label="Change the selected tickets"
      aria-busy={busy}
      style={{
        flexDirection: 'row',
        borderTopWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.sunken,
      }}
    >
      {actions.map(
        (action) =>
          action && (
            <BarButton key={action.label} {...action} run={guarded(action.run)} disabled={disabled} />
          ),
      )}
    </View>
  );
}

function BarButton({ label, icon, command, run, disabled }: Action & { disabled: boolean }): ReactNode {
  useCommand(command ?? { group: 'Selection', label }, run, outranks);
  return (
    <Touchable
      dims
      disabled={disabled}
      onPress={run}
      style={{ flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.s }}
    >
      <Icon of={icon} color="accent" />
      <Text size="caption" strong color="accent" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}
