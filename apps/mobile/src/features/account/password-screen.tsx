import type { ReactNode } from 'react';
import { accountEndpoints } from '@desk/core/api/account';
import { passwordChangeSchema } from '@desk/core/model/account';
import { change } from '../../data/change';
import { goBack } from '../../navigation/navigate';
import { TextField } from '../../ui/field';
import { Body, Screen } from '../../ui/screen';
import { Submit } from '../../ui/submit';
import { Text } from '../../ui/text';
import { useForm } from '../../ui/use-form';
import { NewPasswordField } from './new-password-field';

export default function PasswordScreen(): ReactNode {
  const form = useForm({
    schema: passwordChangeSchema,
    initial: { currentPassword: '', password: '' },
    onSubmit: (body) =>
      change(
        accountEndpoints.changePassword,
        { body },
        { topics: ['sessions'], done: 'Password changed' },
      ).then(goBack),
  });
  return (
    <Screen title="Change password">
      <Body width="form">
        <TextField
          label="Current password"
          hint="If you never had one, sign out and choose “Forgot password?”."
          secureTextEntry
          autoComplete="current-password"
          {...form.field('currentPassword')}
        />
        <NewPasswordField label="New password" onSubmit={form.submit} {...form.field('password')} />
        <Text size="small" color="muted">
          Your other devices will be signed out.
        </Text>
        <Submit form={form} label="Change password" />
      </Body>
    </Screen>
  );
}
