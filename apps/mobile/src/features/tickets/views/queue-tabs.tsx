import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ListParams } from '@desk/core/model/queue';
import type { ScreenProps } from '../../../navigation/place';
import { Icon } from '../../../ui/icon';
import { Inline } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { space, target, useColors } from '../../../ui/tokens';
import { Touchable, type TouchableProps } from '../../../ui/touchable';
import { useNeedsReply, useSavedViews } from './queries';
import {
  inPlaceOfAll,
  mainQueues,
  needsReplyQueue,
  queueShown,
  standardQueues,
  type NamedFilter,
} from './standard-queues';

const ViewsSheet = lazy(() => import('./views-sheet'));

export function QueueTabs({ params, setParams }: ScreenProps<ListParams>): ReactNode {
  const colors = useColors();
  const [choosing, setChoosing] = useState(false);
  const waiting = useNeedsReply();
  const current = queueShown<NamedFilter>(params, [
    ...standardQueues,
    ...(useSavedViews().data?.items ?? []),
  ]);
  const further = mainQueues.some((queue) => queue === current) ? undefined : current;
  const show = ({ filter }: NamedFilter): void => setParams(inPlaceOfAll(filter));
  return (
    <Inline style={{ gap: 0, paddingHorizontal: space.s, borderBottomWidth: 1, borderColor: colors.line }}>
      <View role="tablist" aria-label="Queues" style={{ flexDirection: 'row', flexShrink: 1 }}>
        {mainQueues.map((queue) => (
          <Tab
            key={queue.name}
            role="tab"
            aria-selected={queue === current}
            label={queue.name}
            current={queue === current}
            onPress={() => show(queue)}
          >
            {queue === needsReplyQueue && Boolean(waiting?.count) && (
              <Text size="small" strong color="accent" numberOfLines={1} style={{ flexShrink: 0 }}>
                {waiting?.shown}
              </Text>
            )}
          </Tab>
        ))}
      </View>
      <View style={{ flex: 1, minWidth: 80, flexDirection: 'row' }}>
        <Tab
          aria-label={further ? `Views: ${further.name}` : 'Views'}
          label={further?.name ?? 'Views'}
          current={Boolean(further)}
          onPress={() => setChoosing(true)}
        >
          <Icon of={ChevronDown} size={14} color={further ? 'text' : 'muted'} />
        </Tab>
      </View>
      {choosing && (
        <Suspense>
          <ViewsSheet {...{ params, current }} onChoose={show} onClose={() => setChoosing(false)} />
        </Suspense>
      )}
    </Inline>
  );
}

function Tab({
  label,
  current,
  children,
  ...touch
}: TouchableProps & { label: string; current: boolean }): ReactNode {
  const { accent } = useColors();
  return (
    <Touchable
      dims
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: 'center',
          flexShrink: 1,
          gap: space.xs,
        },
        { minHeight: target, minWidth: target, paddingHorizontal: space.s + 2, marginBottom: -1 },
        { borderBottomWidth: 2, borderColor: current ? accent : 'transparent' },
      ]}
      {...touch}
    >
      <Text size="small" strong color={current ? 'text' : 'muted'} numberOfLines={1}>
        {label}
      </Text>
      {children}
    </Touchable>
  );
}
