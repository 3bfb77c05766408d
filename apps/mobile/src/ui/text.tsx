import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colorStyles, stylesFor } from './fixed-styles';
import { Words, type WordsProps } from './plain';
import { fontFamily, textSizes, useColors, type Color } from './tokens';

interface Props extends WordsProps {
  size?: keyof typeof textSizes;
  color?: Color;
  strong?: boolean;
  /** Makes the text a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

const sizes = stylesFor(textSizes, (size) => ({ ...size, fontFamily, flexShrink: 1 }));
const inks = colorStyles((color) => ({ color }));
const weights = StyleSheet.create({ strong: { fontWeight: '600' } });

export function Text({ size = 'body', color = 'text', strong, heading, style, ...rest }: Props): ReactNode {
  const colors = useColors();
  return (
    <Words
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[sizes[size], inks(colors)[color], strong && weights.strong, style]}
      {...rest}
    />
  );
}
