import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

/** Black on white in both themes, since many scanners read nothing else. */
export default function QrSquares({ text, size }: { text: string; size: number }): ReactNode {
  const { data, size: side } = encode(text, { border: 4 });
  const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
      <Rect width={side} height={side} fill="white" />
      <Path d={squares.join('')} fill="black" />
    </Svg>
  );
}
