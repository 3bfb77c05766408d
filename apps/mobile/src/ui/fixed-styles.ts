import { StyleSheet, type TextStyle } from 'react-native';
import { palettes, type Color, type Colors } from './tokens';

// On the web a registered style is a class, worked out once. Any other is worked out at each render of
// each element, so the parts that every screen has by the hundred take theirs from here.

/** A style for each token of a scale. */
export function stylesFor<Name extends string, Value, Style extends TextStyle>(
  scale: Record<Name, Value>,
  styleOf: (value: Value) => Style,
): Record<Name, Style> {
  const styles = Object.entries<Value>(scale).map(([name, value]) => [name, styleOf(value)] as const);
  return StyleSheet.create(Object.fromEntries(styles)) as Record<Name, Style>;
}

/** A style for each colour of a theme. */
export function colorStyles<Style extends TextStyle>(
  styleOf: (color: string) => Style,
): (colors: Colors) => Record<Color, Style> {
  const [light, dark] = [stylesFor(palettes.light, styleOf), stylesFor(palettes.dark, styleOf)];
  return (colors) => (colors === palettes.dark ? dark : light);
}

export const grounds = colorStyles((backgroundColor) => ({ backgroundColor }));
