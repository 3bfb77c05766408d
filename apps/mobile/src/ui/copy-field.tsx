import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { copyText } from '../platform/clipboard';
import { monospace } from '../platform/monospace';
import { IconButton } from './button';
import { Field } from './field';
import { Inline } from './layout';
import { Text } from './text';
import { radius, space, useColors } from './tokens';

interface Props {
  label: string;
  hint?: string;
  value: string;
  /** How it is shown, where that is not how it is copied. */
  shown?: string;
}

/** A value that is to be taken somewhere else. */
export function CopyField({ label, hint, value, shown = value }: Props): ReactNode {
  const { sunken, line } = useColors();

  return (
    <Field {...{ label, hint }}>
      <Inline
        gap="xs"
        style={{
          alignItems: 'flex-start',
          backgroundColor: sunken,
          borderColor: line,
          borderWidth: 1,
          borderRadius: radius.m,
        }}
      >
        <Text
          selectable
          size="small"
          style={{ flex: 1, minWidth: 0, fontFamily: monospace, padding: space.m, paddingRight: 0 }}
        >
          {shown}
        </Text>
        <IconButton label={`Copy: ${label}`} icon={Copy} onPress={() => void copyText(value)} />
      </Inline>
    </Field>
  );
}
