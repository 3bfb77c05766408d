import type { ReactNode } from 'react';
import { providerEndpoints } from '@desk/core/api/providers';
import type { Provider, ProviderState } from '@desk/core/model/provider';
import { methodNames } from '@desk/core/rules/sign-in';
import { change, useAction } from '../../../data/change';
import { useViewer } from '../../../data/session/store';
import { Button } from '../../../ui/button';
import { Segmented, type Choice } from '../../../ui/choice';
import { CopyField } from '../../../ui/copy-field';
import { literalInput, TextField } from '../../../ui/field';
import { Inline } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Body } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { useForm, type Form } from '../../../ui/use-form';
import { mayLeave, useLeaveGuard } from '../../../navigation/use-leave-guard';
import { providerFormSchema, valuesOf, type ProviderValues } from './provider-values';
import { SamlFields } from './saml-fields';
import { beginTest, removeProvider, topics } from './sign-in-changes';

const protocols: Choice<Provider['kind']>[] = [
  { value: 'oidc', label: 'OpenID Connect' },
  { value: 'saml', label: 'SAML' },
];

const instructions: Record<Provider['kind'], string> = {
  google:
    'In the Google Cloud console, create an OAuth client of type "Web application" with this redirect URI.',
  microsoft:
    'In Microsoft Entra, register an app with this Web redirect URI, and add the optional ID token claims email and xms_edov.',
  oidc: 'At your provider, register a web client with this redirect URI and the scopes openid, email and profile.',
  saml: "At your provider, add an application with these addresses, and have it send each member's email address.",
};

export function ProviderForm({ state, onClose }: { state: ProviderState; onClose: () => void }): ReactNode {
  const { method, callbackUrl, entityId } = state;
  const saved = state.draft ?? state.live;
  const { email } = useViewer().member;
  const form = useForm({
    schema: providerFormSchema,
    initial: valuesOf(state),
    async onSubmit(body) {
      if (form.dirty || !saved) await change(providerEndpoints.saveProvider, { body }, { topics });
      await beginTest(method);
    },
  });
  useLeaveGuard(form);
  const remove = useAction(async () => (await removeProvider(method)) && onClose());
  const cancel = useAction(async () => (await mayLeave(form)) && onClose());
  const { kind } = form.values;
  return (
    <Body width="form">
      <Text size="title" heading={2}>
        {methodNames[method]}
      </Text>
      {method === 'sso' && <Segmented label="Protocol" choices={protocols} {...form.field('kind')} />}
      <Text color="muted">{instructions[kind]}</Text>
      {kind === 'saml' && <CopyField label="This desk's entity ID and metadata" value={entityId} />}
      <CopyField label={kind === 'saml' ? 'Reply (ACS) URL' : 'Redirect URI'} value={callbackUrl} />
      {kind === 'saml' ? (
        <SamlFields form={form} />
      ) : (
        <OpenIdFields form={form} hasSecret={saved?.kind === kind} />
      )}
      <Notice
        message={`The test has you sign in there as ${email}. Nothing changes for members until it passes.`}
      />
      <Notice tone="error" message={form.problem} />
      <Inline wrap>
        <Button label="Save and test" look="primary" busy={form.busy} onPress={form.submit} />
        <Button label="Cancel" onPress={() => cancel.run()} />
        {saved && <Button label="Remove" look="danger" busy={remove.busy} onPress={() => remove.run()} />}
      </Inline>
    </Body>
  );
}

function OpenIdFields({ form, hasSecret }: { form: Form<ProviderValues>; hasSecret: boolean }): ReactNode {
  const { kind, issuer = '' } = form.values;
  return (
    <>
      {kind === 'oidc' && (
        <TextField
          label="Issuer"
          placeholder="https://login.example.com"
          inputMode="url"
          {...literalInput}
          {...form.field('issuer')}
          value={issuer}
        />
      )}
      <TextField label="Client ID" autoComplete="off" {...literalInput} {...form.field('clientId')} />
      <TextField
        label="Client secret"
        hint={hasSecret ? 'Leave it empty to keep the saved one' : undefined}
        secureTextEntry
        autoComplete="new-password"
        {...form.field('clientSecret')}
      />
      {kind === 'google' && (
        <TextField
          label="Domains"
          hint="Optional. Admits only these Google Workspace domains"
          placeholder="example.com"
          {...literalInput}
          {...form.field('domains')}
        />
      )}
      {kind === 'microsoft' && (
        <TextField
          label="Tenant ID"
          hint="Separate several with commas. Any other tenant is refused"
          {...literalInput}
          {...form.field('tenants')}
        />
      )}
    </>
  );
}
