import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { shapeProps, type IconProps } from './glyph';
import { useColors } from './tokens';

export type { Glyph } from './glyph';

export const Icon = memo(function Icon(props: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <props.of {...shapeProps(props, useColors())} />
    </View>
  );
});
