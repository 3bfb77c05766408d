import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Inline } from './layout';
import { Text } from './text';
import { radius, space, useColors, type Color } from './tokens';

const mark = StyleSheet.create({ box: { flexShrink: 1 }, label: { fontWeight: '500' } });

/** A small fact in a row. It always has words, so colour never carries the meaning alone. */
export const Mark = memo(function Mark({
  label,
  icon,
  color = 'muted',
}: {
  label: string;
  icon?: Glyph;
  color?: Color;
}): ReactNode {
  return (
    <Inline gap="xs" style={mark.box}>
      {icon && <Icon of={icon} size={13} color={color} />}
      <Text size="caption" color={color} numberOfLines={1} style={mark.label}>
        {label}
      </Text>
    </Inline>
  );
});

export function CountBadge({ count }: { count: number }): ReactNode {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View
      style={{
        minWidth: 18,
        paddingHorizontal: space.xs,
        paddingVertical: 1,
        borderRadius: radius.round,
        backgroundColor: colors.accent,
      }}
    >
      <Text
        size="caption"
        strong
        color="onAccent"
        maxFontSizeMultiplier={1.3}
        style={{ textAlign: 'center' }}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

export function Avatar({
  name,
  size = 32,
  ours,
}: {
  name: string;
  size?: number;
  ours?: boolean;
}): ReactNode {
  const colors = useColors();
  const initials = (name.match(/(?:^|\s)[\p{L}\p{N}]/gu) ?? []).slice(0, 2).map((start) => start.trim());
  return (
    <View
      aria-hidden
      style={[
        {
          width: size,
          height: size,
          borderRadius: radius.round,
          alignItems: 'center',
          justifyContent: 'center',
        },
        { backgroundColor: colors[ours ? 'accentSoft' : 'pressed'] },
      ]}
    >
      <Text
        size={size > 40 ? 'title' : 'caption'}
        strong
        color={ours ? 'accent' : 'muted'}
        allowFontScaling={false}
      >
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}
