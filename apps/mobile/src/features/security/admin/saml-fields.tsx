import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { providerEndpoints } from '@desk/core/api/providers';
import { call } from '../../../data/call';
import { Button } from '../../../ui/button';
import { ChoiceField, type Choice } from '../../../ui/choice';
import { literalInput, TextField } from '../../../ui/field';
import type { Form } from '../../../ui/use-form';
import type { ProviderValues } from './provider-values';

const signatures: Choice<ProviderValues['signed']>[] = [
  { value: 'both', label: 'Response and assertion' },
  { value: 'assertion', label: 'Only the assertion' },
  { value: 'response', label: 'Only the response' },
];

export function SamlFields({ form }: { form: Form<ProviderValues> }): ReactNode {
  const [metadata, setMetadata] = useState('');
  const read = useMutation({
    mutationFn: () => call(providerEndpoints.readSamlMetadata, { body: { metadata } }),
    onSuccess(found) {
      for (const name of ['entityId', 'signInUrl', 'certificates'] as const)
        form.field(name).onChange(found[name]);
    },
  });
  return (
    <>
      <TextField
        multiline
        label="Provider's metadata"
        hint="Its address or its XML, to fill in the next three fields"
        error={read.error?.message}
        value={metadata}
        onChange={setMetadata}
        style={{ minHeight: 64 }}
        {...literalInput}
      />
      <Button label="Read the metadata" busy={read.isPending} onPress={() => read.mutate()} />
      <TextField label="Entity ID" {...literalInput} {...form.field('entityId')} />
      <TextField label="Sign-in URL" inputMode="url" {...literalInput} {...form.field('signInUrl')} />
      <TextField
        multiline
        label="Certificate"
        hint="Give both while one replaces another"
        {...literalInput}
        {...form.field('certificates')}
      />
      <ChoiceField label="The provider signs" choices={signatures} {...form.field('signed')} />
      <TextField
        label="Email attribute"
        hint="Optional. Otherwise the usual attributes are tried, and then the NameID"
        {...literalInput}
        {...form.field('emailAttribute')}
      />
    </>
  );
}
