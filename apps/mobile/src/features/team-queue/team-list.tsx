import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ListProps } from '../../extend/feature';
import { replace } from '../../navigation/navigate';
import { Icon } from '../../ui/icon';
import { Divider, Inline, Stack } from '../../ui/layout';
import { List } from '../../ui/list';
import { Avatar } from '../../ui/marks';
import { Meter } from '../../ui/meter';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { AwayMark } from '../routing';
import { loadInWords, RiskMarks } from './load';
import { heldPlace } from './places';
import { useLoads, type NamedLoad } from './queries';

export default function TeamList({ selectedId }: ListProps): ReactNode {
  const loads = useLoads();
  const heaviest = Math.max(1, ...(loads.data ?? []).map(({ active }) => active));
  return (
    <Screen title="Team queue">
      <Divider />
      <List
        pages={{ ...loads, hasMore: false, loadMore: () => undefined }}
        row={(load) => (
          <LoadRow load={load} share={load.active / heaviest} selected={load.id === selectedId} />
        )}
        empty={<></>}
      />
    </Screen>
  );
}

function LoadRow({
  load,
  share,
  selected,
}: {
  load: NamedLoad;
  share: number;
  selected: boolean;
}): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-current={selected || undefined}
      ground={selected ? 'accentSoft' : undefined}
      onPress={() => replace(heldPlace, { id: load.id })}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.m,
        minHeight: 64,
        paddingHorizontal: space.l,
        paddingVertical: space.m,
        borderBottomWidth: 1,
        borderColor: colors.line,
      }}
    >
      {load.assigneeUid ? (
        <Avatar ours name={load.name} />
      ) : (
        <View style={{ width: 32, alignItems: 'center' }}>
          <Icon of={Inbox} color="new" />
        </View>
      )}
      <Stack grow gap="xs">
        <Inline>
          <Text numberOfLines={1} style={{ flex: 1, fontWeight: '500' }}>
            {load.name}
          </Text>
          <Text size="small" color="muted">
            {loadInWords(load)}
          </Text>
        </Inline>
        {load.active > 0 && <Meter share={share} color={load.assigneeUid ? 'accent' : 'new'} />}
        <RiskMarks load={load} />
        {load.assigneeUid && <AwayMark uid={load.assigneeUid} />}
      </Stack>
    </Touchable>
  );
}
