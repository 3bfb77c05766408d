import { memo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { radius, space, target, useColors, useIsDesktop, type Color } from './tokens';
import { Touchable, type TouchableProps } from './touchable';
import { useSteady } from './use-steady';

const looks = {
  primary: { ground: 'accent', ink: 'onAccent' },
  note: { ground: 'note', ink: 'noteSoft' },
  secondary: { ink: 'text', outlined: true },
  danger: { ink: 'danger', outlined: true },
  quiet: { ink: 'accent' },
} satisfies Record<string, Look>;

interface Look {
  ground?: Color;
  ink: Color;
  outlined?: boolean;
}

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  look?: keyof typeof looks;
  icon?: Glyph;
  busy?: boolean;
}

const shapes = StyleSheet.create({
  any: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.m },
  labelled: { flexDirection: 'row', gap: space.s, minHeight: target },
  square: { width: target, height: target },
});

// A form renders at every key, and its buttons need not follow.

export function Button(props: ButtonProps): ReactNode {
  return <SteadyButton {...props} onPress={useSteady(props.onPress)} />;
}

export function IconButton(props: IconButtonProps): ReactNode {
  return <SteadyIconButton {...props} onPress={useSteady(props.onPress)} />;
}

const SteadyButton = memo(function SteadyButton({
  label,
  look = 'secondary',
  icon,
  busy,
  onPress,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { ground, ink, outlined }: Look = looks[look];
  return (
    <Touchable
      ground={ground}
      // Ctrl+Enter presses it in a sheet.
      {...(ground && { dataSet: { mainAction: '' } })}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[
        shapes.any,
        shapes.labelled,
        { paddingHorizontal: look === 'quiet' ? space.m : space.l },
        outlined && { borderWidth: 1, borderColor: colors.line },
        ground && { outlineOffset: 2 },
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon of={icon} size={18} color={ink} />
      )}
      <Text size="small" strong color={ink}>
        {label}
      </Text>
    </Touchable>
  );
});

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: Glyph;
  color?: Color;
  busy?: boolean;
}

const SteadyIconButton = memo(function SteadyIconButton({
  label,
  icon,
  color = 'muted',
  busy,
  onPress,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[shapes.any, shapes.square, style]}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[color]} /> : <Icon of={icon} color={color} />}
    </Touchable>
  );
});

/** For a bar of tools: its name is spelled out only where there is room. */
export function ToolButton(props: Omit<IconButtonProps, 'color'>): ReactNode {
  return useIsDesktop() ? <Button look="quiet" {...props} /> : <IconButton color="accent" {...props} />;
}
