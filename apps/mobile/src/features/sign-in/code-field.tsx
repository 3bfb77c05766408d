import type { ReactNode } from 'react';
import { TextField } from '../../ui/field';
import { textSizes } from '../../ui/tokens';
import type { FieldState } from '../../ui/use-form';

interface Props extends FieldState<string> {
  /** A recovery code has letters, so it needs the whole keyboard. */
  takes?: 'code' | 'recovery code' | 'either';
  hint?: string;
  autoFocus?: boolean;
  onSubmit: () => void;
}

export function CodeField({ takes = 'code', onSubmit, ...field }: Props): ReactNode {
  const digits = takes === 'code';
  return (
    <TextField
      label={takes === 'recovery code' ? 'Recovery code' : 'Code'}
      inputMode={digits ? 'numeric' : 'text'}
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      onSubmitEditing={onSubmit}
      style={digits && { fontSize: textSizes.display.fontSize, letterSpacing: 6, textAlign: 'center' }}
      {...field}
    />
  );
}
