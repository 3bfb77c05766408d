import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { radius, space, useColors, type Color } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

export interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string;
  icon?: Glyph;
  color?: Color;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shows that a tap leads to another screen. */
  leads?: boolean;
  selected?: boolean;
}

const frame = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.m,
  minHeight: 52,
  paddingHorizontal: space.l,
  paddingVertical: space.s,
} as const;

export function Row({
  title,
  detail,
  icon,
  color,
  leading,
  trailing,
  leads,
  selected,
  ...touch
}: RowProps): ReactNode {
  const content = (
    <>
      {icon ? <Icon of={icon} color={color} /> : leading}
      <Stack grow>
        <Text color={color === 'danger' ? color : 'text'}>{title}</Text>
        {Boolean(detail) && (
          <Text size="small" color="muted">
            {detail}
          </Text>
        )}
      </Stack>
      {trailing}
      {leads && <Icon of={ChevronRight} size={18} />}
    </>
  );
  if (!touch.onPress) return <View style={frame}>{content}</View>;
  return (
    <Touchable ground={selected ? 'accentSoft' : undefined} style={frame} {...touch}>
      {content}
    </Touchable>
  );
}

/** Rows that belong together, under a heading. */
export function Group({
  title,
  action,
  children,
}: {
  title?: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const colors = useColors();
  return (
    <Stack gap="s">
      {title && (
        <Inline>
          <Text size="small" strong color="muted" heading={2} style={{ flex: 1 }}>
            {title}
          </Text>
          {action && <View style={{ marginVertical: -space.m, marginRight: -space.m }}>{action}</View>}
        </Inline>
      )}
      <View style={{ borderWidth: 1, borderColor: colors.line, borderRadius: radius.m, overflow: 'hidden' }}>
        {/* Hides the line under the last of rows that draw their own. */}
        <View style={{ marginBottom: -1 }}>{children}</View>
      </View>
    </Stack>
  );
}
