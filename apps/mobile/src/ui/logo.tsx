import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from './tokens';

export function Logo({ size }: { size: number }): ReactNode {
  const { accent, onAccent } = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={14} fill={accent} />
        <Path
          d="M16 19h32a4 4 0 0 1 4 4v4a5 5 0 0 0 0 10v4a4 4 0 0 1-4 4H16a4 4 0 0 1-4-4v-4a5 5 0 0 0 0-10v-4a4 4 0 0 1 4-4z"
          fill={onAccent}
        />
        <Path
          d="m25 32 5 5 10-10"
          fill="none"
          stroke={accent}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
