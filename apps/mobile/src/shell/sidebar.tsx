import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useViewer } from '../data/session/store';
import type { Section } from '../extend/feature';
import { PaletteButton } from '../features/keyboard';
import { open } from '../navigation/navigate';
import { Icon } from '../ui/icon';
import { Inline, Stack } from '../ui/layout';
import { Logo } from '../ui/logo';
import { Avatar, CountBadge } from '../ui/marks';
import { Text } from '../ui/text';
import { radius, space, target, useColors, widths } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import { useAllowedSections } from './places';

export function Sidebar({ current }: { current: Section | undefined }): ReactNode {
  const colors = useColors();
  const { member, workspace } = useViewer();
  return (
    <View
      role="navigation"
      style={{
        width: widths.sidebar,
        backgroundColor: colors.sunken,
        borderRightWidth: 1,
        borderColor: colors.line,
      }}
    >
      <Inline gap="m" style={{ minHeight: 56, paddingHorizontal: space.l }}>
        <Logo size={28} />
        <Text strong numberOfLines={1}>
          {workspace.name}
        </Text>
      </Inline>
      <ScrollView contentContainerStyle={{ paddingHorizontal: space.s }}>
        {useAllowedSections().map((section) => (
          <Entry key={section.place.name} section={section} selected={section === current} />
        ))}
      </ScrollView>
      <PaletteButton />
      <Inline gap="m" pad="l">
        <Avatar ours name={member.displayName} />
        <Stack grow>
          <Text size="small" strong numberOfLines={1}>
            {member.displayName}
          </Text>
          <Text size="caption" color="muted" numberOfLines={1}>
            {member.email}
          </Text>
        </Stack>
      </Inline>
    </View>
  );
}

function Entry({ section, selected }: { section: Section; selected: boolean }): ReactNode {
  return (
    <Touchable
      aria-current={selected ? 'page' : undefined}
      ground={selected ? 'accentSoft' : undefined}
      onPress={() => open(section.place)}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.m,
        minHeight: target,
        paddingHorizontal: space.m,
        borderRadius: radius.m,
      }}
    >
      <Icon of={section.icon} color={selected ? 'accent' : 'muted'} />
      <Text size="small" strong={selected} color={selected ? 'accent' : 'text'} style={{ flex: 1 }}>
        {section.title}
      </Text>
      <CountBadge count={section.useBadge?.() ?? 0} />
    </Touchable>
  );
}
