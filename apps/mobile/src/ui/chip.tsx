import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Inline } from './layout';
import { Text } from './text';
import { radius, space, target, useColors, useIsDesktop, type Color } from './tokens';
import { Touchable } from './touchable';

interface Props {
  label: string;
  /** What a screen reader says, where the label alone is not enough. */
  name?: string;
  icon?: Glyph;
  color?: Color;
  selected?: boolean;
  /** Shows that a tap offers choices. */
  opens?: boolean;
  disabled?: boolean;
  /** Without it the chip only informs. */
  onPress?: () => void;
}

export function Chip({ label, name, icon, color, selected, opens, disabled, onPress }: Props): ReactNode {
  const colors = useColors();
  const ink = selected ? 'accent' : color;
  const face = (
    <Inline
      gap="xs"
      style={[
        {
          minHeight: 32,
          maxWidth: 300,
          paddingHorizontal: space.s + 2,
          borderRadius: radius.m,
          borderWidth: 1,
        },
        {
          borderColor: colors[selected ? 'accentSoft' : 'line'],
          backgroundColor: colors[selected ? 'accentSoft' : 'page'],
        },
      ]}
    >
      {icon && <Icon of={icon} size={15} color={ink} />}
      <Text size="small" color={ink} numberOfLines={1} style={{ fontWeight: '500' }}>
        {label}
      </Text>
      {opens && onPress && <Icon of={ChevronDown} size={14} color={selected ? 'accent' : 'muted'} />}
    </Inline>
  );
  const frame = { minHeight: target, justifyContent: 'center', borderRadius: radius.m } as const;
  if (!onPress) return <View style={frame}>{face}</View>;
  return (
    <Touchable
      dims
      aria-label={name}
      aria-pressed={opens ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      style={frame}
    >
      {face}
    </Touchable>
  );
}

/** One line that a thumb scrolls sideways. With a mouse, or where none may be out of sight, the chips wrap. */
export function ChipRow({ wraps, children }: { wraps?: boolean; children: ReactNode }): ReactNode {
  const spacing = { paddingHorizontal: space.l, columnGap: space.s };
  if (useIsDesktop() && wraps !== false)
    return <View style={[spacing, { flexDirection: 'row', flexWrap: 'wrap' }]}>{children}</View>;
  // On a phone it is one element either way, so that a chip's open sheet outlives a change of `wraps`.
  return (
    <ScrollView
      horizontal
      tabIndex={wraps ? undefined : 0}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={[spacing, wraps && { width: '100%', flexWrap: 'wrap' }]}
    >
      {children}
    </ScrollView>
  );
}
