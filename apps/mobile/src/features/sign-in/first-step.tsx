import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { z } from 'zod';
import { passwordSignInSchema } from '@desk/core/api/auth';
import { setupEndpoints } from '@desk/core/api/setup';
import { parsed } from '@desk/core/model/fields';
import { providerMethods, type ProviderMethod } from '@desk/core/model/provider';
import { useEndpoint } from '../../data/queries';
import { useSession } from '../../data/session/store';
import { Slot } from '../../extend/slots';
import { ownServer } from '../../platform/device';
import { Button } from '../../ui/button';
import { emailInput, literalInput, TextField } from '../../ui/field';
import { Notice } from '../../ui/notice';
import { Doorway } from '../../ui/screen';
import { useForm } from '../../ui/use-form';
import { destinationSchema } from './connect-link';
import type { Prefill } from './places';
import { ProviderButtons } from './provider-buttons';
import { ScanSheet } from './scan-sheet';
import { signInWithPassword, signInWithProvider } from './sign-in';
import { useOfferedMethods } from './use-offered-methods';

type Typed = Required<Prefill> & { password: string };

const withPassword = destinationSchema.extend(
  passwordSignInSchema.pick({ email: true, password: true }).shape,
);

export function FirstStep({ prefill }: { prefill: Prefill }): ReactNode {
  const { server, workspace, email, notice } = useSession();
  const setup = useEndpoint(
    setupEndpoints.getSetupState,
    {},
    { topics: [], enabled: ownServer !== undefined },
  );
  const [scanning, setScanning] = useState(false);
  const [chosen, setChosen] = useState<ProviderMethod>();
  const form = useForm({
    // A provider needs fewer of the fields than a password does, so each way checks its own.
    schema: z.custom<Typed>(),
    initial: { server, workspace, email, password: '' },
    onEdit: remember,
    onSubmit(typed) {
      setChosen(undefined);
      const { server: address, ...given } = parsed(withPassword, typed);
      return signInWithPassword(address, given);
    },
  });
  const offered = useOfferedMethods(form.values);

  function fillIn(given: Prefill): void {
    const filled = { ...form.values };
    for (const name of ['server', 'workspace', 'email'] as const) {
      const value = given[name];
      if (value && !(name === 'server' && ownServer)) form.field(name).onChange((filled[name] = value));
    }
    // A password that was typed for one server must not go to another that a link names.
    if (filled.server !== form.values.server) form.field('password').onChange('');
    remember(filled);
  }
  const fillInFromLink = useEffectEvent(() => fillIn(prefill));
  useEffect(() => fillInFromLink(), [prefill.server, prefill.workspace, prefill.email]);

  function choose(method: ProviderMethod): void {
    setChosen(method);
    form.tryOut((typed) => signInWithProvider(parsed(destinationSchema, typed), method));
  }

  return (
    <Doorway title="Sign in">
      <Notice tone="warning" message={notice} />
      {setup.data?.needed && (
        <Notice message="This desk is not set up yet. Open the one-time link that the server printed when it started." />
      )}
      {!ownServer && (
        <>
          <Button label="Scan your desk's QR code" icon={ScanQrCode} onPress={() => setScanning(true)} />
          <TextField
            label="Server address"
            placeholder="https://desk.example.com"
            hint={prefill.server && 'This came from a link. Check that it is your own desk.'}
            inputMode="url"
            {...literalInput}
            {...form.field('server')}
          />
        </>
      )}
      <TextField label="Workspace" {...literalInput} {...form.field('workspace')} />
      {offered.includes('password') && (
        <>
          <TextField label="Email" autoComplete="username" {...emailInput} {...form.field('email')} />
          <TextField
            label="Password"
            secureTextEntry
            autoComplete="current-password"
            onSubmitEditing={form.submit}
            {...form.field('password')}
          />
        </>
      )}
      <Notice tone="error" message={form.problem} />
      {offered.includes('password') && (
        <>
          <Button label="Sign in" look="primary" busy={form.busy && !chosen} onPress={form.submit} />
          <Slot name="signInLink" />
        </>
      )}
      <ProviderButtons
        methods={providerMethods.filter((method) => offered.includes(method))}
        alone={!offered.includes('password')}
        busy={form.busy ? chosen : undefined}
        onChoose={choose}
      />
      {scanning && <ScanSheet onFound={fillIn} onClose={() => setScanning(false)} />}
    </Doorway>
  );
}

// "Forgot password" starts from these, and so does the form after a visit to a provider.
function remember({ server, workspace, email }: Typed): void {
  useSession.setState({
    server: destinationSchema.shape.server.safeParse(server).data ?? '',
    workspace,
    email,
  });
}
