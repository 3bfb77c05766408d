import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { boxStyle } from '../../../ui/field';
import { Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { fontFamily, textSizes, useColors } from '../../../ui/tokens';

export function Part({
  title,
  hint,
  children,
}: {
  title: string;
  hint: string;

  children: ReactNode;
}): ReactNode {
  return (
    <Stack gap="s">
      <Stack>
        <Text strong heading={2}>
          {title}
        </Text>
        <Text size="small" color="muted">
          {hint}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}

/** A text field in a table, whose headings say what it is. */
export function Cell({
  label,
  error,
  ...input
}: TextInputProps & { label: string; error?: string }): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      placeholderTextColor={colors.muted}
      style={[
        boxStyle(colors, { error }),
        { flex: 1, minWidth: 0, outlineColor: colors.accent },
        { fontFamily, fontSize: textSizes.body.fontSize, color: colors.text },
      ]}
      {...input}
    />
  );
}

/** The first problem of a table's row, below it. */
export function RowError({ among }: { among: (string | undefined)[] }): ReactNode {
  const error = among.find(Boolean);
  return (
    error && (
      <Text role="alert" size="small" color="danger">
        {error}
      </Text>
    )
  );
}
