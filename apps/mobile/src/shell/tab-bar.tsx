import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Section } from '../extend/feature';
import { open } from '../navigation/navigate';
import { Icon } from '../ui/icon';
import { CountBadge } from '../ui/marks';
import { Text } from '../ui/text';
import { space, useColors } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { more, useAllowedSections } from './places';

export function TabBar({ current }: { current: string | undefined }): ReactNode {
  const colors = useColors();
  const tabs = useAllowedSections().filter(({ tab }) => tab);
  const marked = tabs.find(({ place }) => place.name === current) ?? more;
  return (
    <View
      role="tablist"
      style={{
        flexDirection: 'row',
        borderTopWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.page,
      }}
    >
      {[...tabs, more].map((tab) => (
        <Tab key={tab.place.name} tab={tab} selected={tab === marked} />
      ))}
    </View>
  );
}

const Tab = memo(function Tab({
  tab,
  selected,
}: {
  tab: Pick<Section, 'place' | 'title' | 'icon' | 'useBadge'>;
  selected: boolean;
}): ReactNode {
  const count = tab.useBadge?.() ?? 0;
  const color = selected ? 'accent' : 'muted';
  return (
    <Touchable
      dims
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? `${tab.title}, ${count} unread` : tab.title}
      onPress={() => open(tab.place)}
      style={{
        flex: 1,
        minHeight: 56,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        paddingVertical: space.xs,
      }}
    >
      <Icon of={tab.icon} size={22} color={color} />
      <Text size="caption" strong={selected} color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {tab.title}
      </Text>
      <View style={{ position: 'absolute', top: space.xs, left: '54%' }}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
});
