import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { colorStyles, grounds } from './fixed-styles';
import { useColors, type Color } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  ground?: Color;
  /** Dims while pressed instead of taking a ground, for a target that is larger than it looks. */
  dims?: boolean;
  children?: ReactNode;
}

const outlines = colorStyles((outlineColor) => ({ outlineColor, outlineOffset: -2 }));

/** Whatever can be tapped. It shows that it is hovered, pressed or disabled. */
export function Touchable({ style, ground, dims, disabled, ...rest }: TouchableProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        ground && grounds(colors)[ground],
        !ground && !dims && (pressed || hovered) && !disabled && grounds(colors).pressed,
        outlines(colors).accent,
        (ground || dims) && pressed && { opacity: 0.7 },
        disabled && { opacity: 0.45 },
        style,
      ]}
      {...rest}
    />
  );
}
