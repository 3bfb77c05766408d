import type { ReactNode } from 'react';
import { outgoingMailEndpoints } from '@desk/core/api/outgoing-mail';
import { signatureSchema } from '@desk/core/model/mail';
import { change } from '../../data/change';
import { useLeaveGuard } from '../../navigation/use-leave-guard';
import { TextField } from '../../ui/field';
import { Body, Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { Submit } from '../../ui/submit';
import { useForm } from '../../ui/use-form';
import { useSignature } from './queries';

export default function SignatureScreen(): ReactNode {
  return (
    <Screen title="Signature">
      <Loaded query={useSignature()}>{(stored) => <SignatureForm stored={stored} />}</Loaded>
    </Screen>
  );
}

function SignatureForm({ stored }: { stored: { signature: string } }): ReactNode {
  const form = useForm({
    schema: signatureSchema,
    initial: stored,
    onSubmit: (body) =>
      change(
        outgoingMailEndpoints.saveSignature,
        { body },
        { topics: ['signature'], done: 'Signature saved' },
      ),
  });
  useLeaveGuard(form);
  return (
    <Body width="form">
      <TextField
        multiline
        label="Your signature"
        hint="Added under each of your replies when it is mailed. Leave it empty for none."
        {...form.field('signature')}
      />
      <Submit form={form} label="Save signature" />
    </Body>
  );
}
