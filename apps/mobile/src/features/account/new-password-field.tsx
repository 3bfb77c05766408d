import { useState, type ReactNode } from 'react';
import { passwordLimits } from '@desk/core/model/session';
import { Button } from '../../ui/button';
import { literalInput, TextField } from '../../ui/field';
import { Stack } from '../../ui/layout';
import type { FieldState } from '../../ui/use-form';

interface Props extends FieldState<string> {
  label: string;
  onSubmit: () => void;
}

/** It can be shown, which catches a slip better than typing a long password twice. */
export function NewPasswordField({ onSubmit, ...field }: Props): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <Stack style={{ position: 'relative' }}>
      <TextField
        hint={`At least ${passwordLimits.least} characters. A few words work well.`}
        secureTextEntry={!shown}
        autoComplete="new-password"
        onSubmitEditing={onSubmit}
        style={{ paddingRight: 64 }}
        {...literalInput}
        {...field}
      />
      <Button
        look="quiet"
        label={shown ? 'Hide' : 'Show'}
        onPress={() => setShown(!shown)}
        style={{ position: 'absolute', top: 24, right: 0 }}
      />
    </Stack>
  );
}
