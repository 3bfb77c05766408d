import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Icon, type Glyph } from './icon';
import { Inline } from './layout';
import { Text } from './text';
import { radius, space, target, useColors, type Color } from './tokens';

const tones = {
  info: { ground: 'accentSoft', ink: 'accent', icon: Info },
  warning: { ground: 'noteSoft', ink: 'note', icon: TriangleAlert },
  error: { ground: 'dangerSoft', ink: 'danger', icon: CircleAlert },
} satisfies Record<string, { ground: Color; ink: Color; icon: Glyph }>;

interface Props {
  /** Nothing is shown without it. */
  message: string | undefined;
  tone?: keyof typeof tones;
  icon?: Glyph;
  /** Runs from edge to edge, across the top of the app. */
  banner?: boolean;
  /** A quiet button or two. */
  children?: ReactNode;
}

export function Notice({ message, tone = 'info', icon, banner, children }: Props): ReactNode {
  const colors = useColors();
  if (!message) return null;
  const look = tones[tone];
  return (
    <Inline
      role={tone === 'error' ? 'alert' : 'status'}
      style={[
        { minHeight: target, backgroundColor: colors[look.ground], borderRadius: banner ? 0 : radius.m },
        { paddingLeft: banner ? space.l : space.m, paddingRight: children ? space.xs : space.m },
      ]}
    >
      <Icon of={icon ?? look.icon} size={18} color={look.ink} />
      <Text size="small" style={{ flex: 1, paddingVertical: space.s }}>
        {message}
      </Text>
      {children}
    </Inline>
  );
}
