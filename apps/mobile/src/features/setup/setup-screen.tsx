import type { ReactNode } from 'react';
import { setupEndpoints, setupSchema } from '@desk/core/api/setup';
import { passwordLimits } from '@desk/core/model/session';
import { call } from '../../data/call';
import { useSession } from '../../data/session/store';
import type { ScreenProps } from '../../navigation/place';
import { deviceTimeZone } from '../../platform/device';
import { Segmented } from '../../ui/choice';
import { emailInput, Field, literalInput, TextField } from '../../ui/field';
import { Doorway } from '../../ui/screen';
import { Submit } from '../../ui/submit';
import { useForm } from '../../ui/use-form';
import { signInWithPassword } from '../sign-in';

const starts = [
  { value: false, label: 'Empty' },
  { value: true, label: 'Sample data' },
];

const offOrOn = [
  { value: false, label: 'Off' },
  { value: true, label: 'On' },
];

export function SetupScreen({ params }: ScreenProps<{ token?: string }>): ReactNode {
  const form = useForm({
    schema: setupSchema.omit({ token: true, timeZone: true }),
    initial: {
      workspaceName: '',
      workspace: '',
      displayName: '',
      email: '',
      password: '',
      sampleData: false,
      customerPages: false,
    },
    async onSubmit(given) {
      await call(setupEndpoints.setUp, {
        body: { ...given, token: params.token ?? '', timeZone: deviceTimeZone() },
      });
      await signInWithPassword(useSession.getState().server, given);
    },
  });
  return (
    <Doorway title="Set up your desk" intro="Create the workspace and its administrator.">
      <TextField label="Workspace name" placeholder="Acme Support" {...form.field('workspaceName')} />
      <TextField
        label="Workspace identifier"
        placeholder="acme"
        hint="Your team types this to sign in."
        {...literalInput}
        {...form.field('workspace')}
      />
      <TextField label="Your name" autoComplete="name" {...form.field('displayName')} />
      <TextField label="Email" autoComplete="username" {...emailInput} {...form.field('email')} />
      <TextField
        label="Password"
        hint={`At least ${passwordLimits.least} characters. A few words work well.`}
        secureTextEntry
        autoComplete="new-password"
        {...form.field('password')}
      />
      <Field
        label="Start with"
        hint="Sample data is marked, is never mailed, and can be removed in one step."
      >
        <Segmented label="Start with" choices={starts} {...form.field('sampleData')} />
      </Field>
      <Field
        label="Pages for customers"
        hint="A public request form, private ticket links, a help centre and ratings. They work without a mail server."
      >
        <Segmented label="Pages for customers" choices={offOrOn} {...form.field('customerPages')} />
      </Field>
      <Submit form={form} label="Create workspace" />
    </Doorway>
  );
}
