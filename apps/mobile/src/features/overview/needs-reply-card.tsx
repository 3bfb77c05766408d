import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { open } from '../../navigation/navigate';
import { formatSpan, useNow } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { needsReplyQueue, ticketsPlace, useNeedsReply } from '../tickets';

/** It has its full height before the count arrives, so the tiles below it stay put. */
export function NeedsReplyCard(): ReactNode {
  const waiting = useNeedsReply();
  const now = useNow();
  const { name, icon, filter, empty } = needsReplyQueue;
  const since = waiting?.waitingSince;
  const detail = since
    ? `Longest wait: ${formatSpan(now - Date.parse(since))}`
    : waiting
      ? empty.title
      : 'Longest waiting first';
  return (
    <Touchable
      aria-label={waiting ? `${name}: ${waiting.shown}. ${detail}` : name}
      ground="accentSoft"
      onPress={() => open(ticketsPlace, filter)}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.m,
        padding: space.m,

        borderRadius: radius.m,
      }}
    >
      <Icon of={icon} color="accent" />
      <Stack grow>
        <Text strong>{name}</Text>
        <Text size="small" color="muted">
          {detail}
        </Text>
      </Stack>
      <Text size="display" color="accent">
        {waiting?.shown}
      </Text>
      <Icon of={ChevronRight} size={18} color="accent" />
    </Touchable>
  );
}
