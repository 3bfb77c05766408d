import type { ReactNode } from 'react';
import { z } from 'zod';
import {
  expoAddress,
  expoSettingsSchema,
  webSettingsSchema,
  type PushSettings,
  type PushSettingsChanges,
} from '@desk/core/model/push';
import { useViewer } from '../../../data/session/store';
import { emailInput, literalInput, TextField } from '../../../ui/field';
import { Sheet } from '../../../ui/sheet';
import { Submit } from '../../../ui/submit';
import { useForm } from '../../../ui/use-form';

interface Props {
  save: (changes: PushSettingsChanges) => Promise<unknown>;
  onClose: () => void;
}

export function WebPushSheet({ web, save, onClose }: Props & Pick<PushSettings, 'web'>): ReactNode {
  const { email } = useViewer().member;
  const form = useForm({
    schema: webSettingsSchema,
    initial: web ?? { contactEmail: email },
    onSubmit: (valid) => save({ web: valid }).then(onClose),
  });
  return (
    <Sheet title="Web Push" onClose={onClose}>
      <TextField
        label="Contact address"
        hint="Push services are given it, to report trouble."
        onSubmitEditing={form.submit}
        {...emailInput}
        {...form.field('contactEmail')}
      />
      <Submit form={form} label={web ? 'Save' : 'Turn on'} />
    </Sheet>
  );
}

// An empty token field means that the token is left as it is.
const expoForm = z.preprocess(
  ({ url, accessToken }: { url: string; accessToken: string }) => ({
    url,
    accessToken: accessToken || undefined,
  }),
  expoSettingsSchema,
);

export function ExpoSheet({ expo, save, onClose }: Props & Pick<PushSettings, 'expo'>): ReactNode {
  const form = useForm({
    schema: expoForm,
    initial: { url: expo?.url ?? expoAddress, accessToken: '' },
    onSubmit: (valid) => save({ expo: valid }).then(onClose),
  });
  return (
    <Sheet title="Expo push" onClose={onClose}>
      <TextField
        label="Address"
        hint="Change it only to go through a relay."
        {...literalInput}
        {...form.field('url')}
      />
      <TextField
        label="Access token"
        hint={
          expo?.hasAccessToken
            ? 'Leave it empty to keep the stored one.'
            : 'Needed only if the Expo project has enhanced push security.'
        }
        secureTextEntry
        autoComplete="off"
        onSubmitEditing={form.submit}
        {...form.field('accessToken')}
      />
      <Submit form={form} label={expo ? 'Save' : 'Turn on'} />
    </Sheet>
  );
}
