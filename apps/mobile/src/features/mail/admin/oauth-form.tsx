import type { ReactNode } from 'react';
import { mailboxEndpoints } from '@desk/core/api/mailbox';
import { oauthMailboxSchema, type MailProvider, type MailSetup } from '@desk/core/model/mailbox';
import { call } from '../../../data/call';
import { useLeaveGuard } from '../../../navigation/use-leave-guard';
import { leaveFor } from '../../../platform/leave-for';
import { Field, literalInput, TextField } from '../../../ui/field';
import { Submit } from '../../../ui/submit';
import { Text } from '../../../ui/text';
import { useForm } from '../../../ui/use-form';
import { AddressFields, IntakeFields, sharedValues } from './shared-fields';

const providers = {
  google: {
    name: 'Google',
    register:
      'Create an OAuth client of the type Web application in the Google Cloud console, and give it this address.',
  },
  microsoft: {
    name: 'Microsoft',
    register: 'Register an application of the platform Web in Microsoft Entra, and give it this address.',
  },
};

export function OauthForm({ setup, provider }: { setup: MailSetup; provider: MailProvider }): ReactNode {
  const { name, register } = providers[provider];
  const stored = setup.mailbox?.oauth?.provider === provider ? setup.mailbox.oauth : undefined;
  const form = useForm({
    schema: oauthMailboxSchema,
    initial: {
      ...sharedValues(setup.mailbox),
      clientId: '',
      clientSecret: '',
      tenant: '',
      ...stored,
      provider,
    },
    onSubmit: async (body) => leaveFor((await call(mailboxEndpoints.authorizeMailbox, { body })).url),
  });
  useLeaveGuard(form);
  return (
    <>
      <AddressFields field={form.field} />
      <Field label="Redirect address" hint={register}>
        <Text selectable>{setup.redirectUri}</Text>
      </Field>
      <TextField label="Client ID" {...literalInput} {...form.field('clientId')} />
      <TextField
        secureTextEntry
        autoComplete="new-password"
        label="Client secret"
        hint={stored && 'Leave it empty to keep the stored one.'}
        {...literalInput}
        {...form.field('clientSecret')}
      />
      {provider === 'microsoft' && (
        <TextField
          label="Tenant ID"
          hint="Empty for an application that is open to any organization."
          {...literalInput}
          {...form.field('tenant')}
        />
      )}
      <IntakeFields field={form.field} fetches />
      <Submit form={form} label={`Continue with ${name}`} />
    </>
  );
}
