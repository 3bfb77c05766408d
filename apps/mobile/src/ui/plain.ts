import type { TextProps } from 'react-native';

// What `Stack` and `Text` are drawn with. A browser has lighter ones, in plain.web.tsx.
export { Text as Words, View as Box } from 'react-native';

export type WordsProps = Pick<
  TextProps,
  | 'children'
  | 'style'
  | 'id'
  | 'role'
  | 'aria-hidden'
  | 'numberOfLines'
  | 'selectable'
  | 'ellipsizeMode'
  | 'allowFontScaling'
  | 'maxFontSizeMultiplier'
> & { 'aria-level'?: 1 | 2 | 3 };
