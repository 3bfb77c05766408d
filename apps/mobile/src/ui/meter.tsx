import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, useColors, type Color } from './tokens';

/** A bar that repeats a figure beside it, so screen readers skip it. */
export function Meter({ share, color }: { share: number; color: Color }): ReactNode {
  const colors = useColors();
  const bar = { height: 4, borderRadius: radius.round };
  return (
    <View aria-hidden style={[bar, { backgroundColor: colors.line }]}>
      <View style={[bar, { width: `${Math.min(share, 1) * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
