import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useId, useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps, type TextStyle, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { fontFamily, radius, space, target, textSizes, useColors, type Colors } from './tokens';
import { Touchable } from './touchable';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  helpId,
  children,
}: FieldProps & { helpId?: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap="xs">
      <Text size="small" style={{ fontWeight: '500' }}>
        {label}
      </Text>
      {children}
      {Boolean(error ?? hint) && (
        <Text id={helpId} role={error ? 'alert' : undefined} size="small" color={error ? 'danger' : 'muted'}>
          {error ?? hint}
        </Text>
      )}
    </Stack>
  );
}

export function boxStyle(
  colors: Colors,
  { error, focused }: { error?: string; focused?: boolean },
): ViewStyle & TextStyle {
  const edge = error ? colors.danger : focused ? colors.accent : colors.outline;
  return {
    minHeight: target,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: edge,
    backgroundColor: colors.page,
    ...(focused && { outlineStyle: 'solid', outlineWidth: 1, outlineColor: edge, outlineOffset: 0 }),
  };
}

/** Props for text that a keyboard must not "correct". */
export const literalInput = { autoCapitalize: 'none', autoCorrect: false } as const;
export const emailInput = { ...literalInput, inputMode: 'email' } as const;

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange' | 'value'> {
  value: string;
  onChange: (text: string) => void;
}

export function TextField({
  label,
  hint,
  error,
  onChange,
  multiline,
  style,
  ...rest
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const helpId = useId();
  return (
    <Field {...{ label, hint, error, helpId }}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={(error ?? hint) && helpId}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        multiline={multiline}
        placeholderTextColor={colors.muted}
        style={[
          boxStyle(colors, { error, focused }),
          { fontFamily, fontSize: textSizes.body.fontSize, color: colors.text },
          multiline && { minHeight: 112, textAlignVertical: 'top' },
          style,
        ]}
        {...rest}
      />
    </Field>
  );
}

/** Looks like a text field, and opens a picker. */
export function PickerField({
  shown,
  placeholder,
  onPress,
  ...field
}: FieldProps & { shown?: string; placeholder?: string; onPress: () => void }): ReactNode {
  const colors = useColors();
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown ?? placeholder}`}
        ground="page"
        onPress={onPress}
        style={[boxStyle(colors, field), { flexDirection: 'row', alignItems: 'center', gap: space.s }]}
      >
        <Text color={shown ? 'text' : 'muted'} numberOfLines={1} style={{ flex: 1 }}>
          {shown ?? placeholder}
        </Text>
        <Icon of={ChevronDown} size={18} />
      </Touchable>
    </Field>
  );
}
