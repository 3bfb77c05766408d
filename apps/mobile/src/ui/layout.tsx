import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { stylesFor } from './fixed-styles';
import { Box } from './plain';
import { space, useColors } from './tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  pad?: keyof typeof space;
  /** Takes the room that is left. */
  grow?: boolean;
}

const gaps = stylesFor(space, (gap) => ({ gap }));
const pads = stylesFor(space, (padding) => ({ padding }));
const flow = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

/** To hold a child that is placed absolutely, it needs `position: 'relative'` on the web. */
export function Stack({ gap, pad, grow, style, ...rest }: Props): ReactNode {
  return <Box style={[gap && gaps[gap], pad && pads[pad], grow && flow.grow, style]} {...rest} />;
}

export function Inline({
  gap = 's',
  pad,
  grow,
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }): ReactNode {
  return (
    <Box
      style={[gaps[gap], pad && pads[pad], grow && flow.grow, flow.row, wrap && flow.wrap, style]}
      {...rest}
    />
  );
}

export function Divider(): ReactNode {
  return <Box style={{ height: 1, backgroundColor: useColors().line }} />;
}
