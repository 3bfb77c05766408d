import { memo, type ReactNode } from 'react';
import { shapeProps, type IconProps } from './glyph';
import { useColors } from './tokens';

export type { Glyph } from './glyph';

// No stroke leaves its box, and a clip around each icon slows every frame of a list.
const box = { flexShrink: 0, overflow: 'visible' } as const;

export const Icon = memo(function Icon(props: IconProps): ReactNode {
  return <props.of aria-hidden style={box} {...shapeProps(props, useColors())} />;
});
