import { useState, type ReactNode } from 'react';
import { accountEndpoints } from '@desk/core/api/account';
import { request } from '@desk/core/api/client';
import { resetRequestSchema } from '@desk/core/model/account';
import { serverField } from '@desk/core/model/server-address';
import { useSession } from '../../data/session/store';
import { ownServer } from '../../platform/device';
import { Button } from '../../ui/button';
import { emailInput, literalInput, TextField } from '../../ui/field';
import { Doorway } from '../../ui/screen';
import { Submit } from '../../ui/submit';
import { useForm } from '../../ui/use-form';
import { leaveToSignIn } from './leave';

const schema = resetRequestSchema.extend({ server: serverField });

export default function ForgotScreen(): ReactNode {
  const { server, workspace, email } = useSession();
  const [sent, setSent] = useState(false);
  const form = useForm({
    schema,
    initial: { server, workspace, email },
    async onSubmit({ server: address, ...body }) {
      await request({ server: address }, accountEndpoints.requestReset, { body });
      useSession.setState({ server: address, ...body });
      setSent(true);
    },
  });
  const back = <Button look={sent ? 'primary' : 'quiet'} label="Back to sign-in" onPress={leaveToSignIn} />;
  if (sent) {
    return (
      <Doorway
        title="Check your mail"
        intro={`If ${email} is a member of “${workspace}”, a link is on its way. It works for an hour.`}
      >
        {back}
      </Doorway>
    );
  }
  return (
    <Doorway title="Forgot password" intro="We will mail you a link to choose a new one.">
      {!ownServer && (
        <TextField label="Server address" inputMode="url" {...literalInput} {...form.field('server')} />
      )}
      <TextField label="Workspace" {...literalInput} {...form.field('workspace')} />
      <TextField
        label="Email"
        autoComplete="username"
        onSubmitEditing={form.submit}
        {...emailInput}
        {...form.field('email')}
      />
      <Submit form={form} label="Send link" />
      {back}
    </Doorway>
  );
}
