import BellOff from 'lucide-react-native/icons/bell-off';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Alert } from '@desk/core/model/alert';
import { alertTitle } from '@desk/core/rules/push-message';
import { IconButton } from '../../ui/button';
import { formatAgo } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { Mark } from '../../ui/marks';
import { Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { lookOf } from './kinds';
import { openAlert } from './open-alert';

interface Props {
  alert: Alert;
  now: number;
  onExplain: (alert: Alert) => void;
}

export function AlertRow({ alert, now, onExplain }: Props): ReactNode {
  const colors = useColors();
  const { id, kind, text, read, notice, createdAt } = alert;
  const { icon, color } = lookOf(kind);
  const ago = formatAgo(createdAt, now);
  return (
    <Inline gap="xs" style={{ borderBottomWidth: 1, borderColor: colors.line, paddingRight: space.s }}>
      <Touchable
        aria-label={`${read ? '' : 'Unread. '}${alertTitle(kind)}. ${text}. ${ago}`}
        onPress={() => openAlert({ ...alert, alertId: id })}
        style={{
          flex: 1,
          flexDirection: 'row',
          gap: space.m,
          padding: space.m,
          paddingLeft: space.l,
          paddingRight: 0,
        }}
      >
        <View style={{ paddingTop: 2 }}>
          <Icon of={icon} color={read ? 'muted' : color} />
        </View>
        <Stack grow gap="xs">
          <Text strong={!read} color={read ? 'muted' : 'text'} numberOfLines={3} size="small">
            {text}
          </Text>
          <Inline wrap>
            {!read && (
              <View
                style={{ width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.accent }}
              />
            )}
            <Mark label={`${alertTitle(kind)} · ${ago}`} />
            {notice === 'muted' && <Mark icon={BellOff} label="Muted" />}
            {notice === 'silent' && <Mark icon={Moon} label="Quiet hours" />}
          </Inline>
        </Stack>
      </Touchable>
      <IconButton
        label="What happened to this alert"
        icon={CircleQuestionMark}
        onPress={() => onExplain(alert)}
      />
    </Inline>
  );
}
