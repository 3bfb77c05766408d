import type { LucideIcon, LucideProps } from 'lucide-react-native';
import type { Color, Colors } from './tokens';

/** Import each from its own file, `lucide-react-native/icons/inbox`, or the bundle gets them all. */
export type Glyph = LucideIcon;

export interface IconProps {
  of: Glyph;
  size?: number;
  color?: Color;
}

export function shapeProps({ size = 20, color = 'muted' }: IconProps, colors: Colors): LucideProps {
  return { size, color: colors[color], strokeWidth: size < 18 ? 2.2 : 1.9 };
}
