import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Glyph } from './icon';
import { Row } from './row';
import { radius, useColors } from './tokens';

interface Props {
  label: string;
  detail?: string;
  /** For a switch among rows that have one. */
  icon?: Glyph;
  value: boolean;
  onChange: (on: boolean) => void;
  disabled?: boolean;
}

/** A row that is a switch from edge to edge. */
export function Toggle({ label, detail, icon, value, onChange, disabled }: Props): ReactNode {
  const colors = useColors();
  return (
    <Row
      {...{ title: label, detail, icon, disabled }}
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            {
              width: 44,
              padding: 3,
              borderRadius: radius.round,
              alignItems: value ? 'flex-end' : 'flex-start',
            },
            { backgroundColor: colors[value ? 'accent' : 'outline'] },
          ]}
        >
          <View style={{ width: 20, height: 20, borderRadius: radius.round, backgroundColor: colors.page }} />
        </View>
      }
    />
  );
}
