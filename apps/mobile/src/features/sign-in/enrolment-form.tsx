import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { codeSchema } from '@desk/core/api/mfa';
import type { Enrolment } from '@desk/core/model/mfa';
import { toast } from '../../platform/toast';
import { Button } from '../../ui/button';
import { CopyField } from '../../ui/copy-field';
import { QrCode } from '../../ui/qr-code';
import { Submit } from '../../ui/submit';
import { Text } from '../../ui/text';
import { useIsDesktop } from '../../ui/tokens';
import { useForm } from '../../ui/use-form';
import { CodeField } from './code-field';

interface Props {
  offer: Enrolment;
  onConfirm: (enrolment: string, code: string) => Promise<void>;
}

export function EnrolmentForm({ offer: { key, uri, enrolment }, onConfirm }: Props): ReactNode {
  const form = useForm({
    schema: codeSchema,
    initial: { code: '' },
    onSubmit: ({ code }) => onConfirm(enrolment, code),
  });
  // A phone cannot scan its own screen.
  const onPhone = !useIsDesktop();
  const openApp = (): void =>
    void Linking.openURL(uri).catch(() =>
      toast('No authenticator app was found. Install one, or copy the key', 'error'),
    );
  return (
    <>
      <Text size="small" color="muted">
        {onPhone
          ? 'Add the desk to an authenticator app on this phone, or scan the code with another.'
          : 'Scan this with an authenticator app, or type the key into it.'}
      </Text>
      {onPhone && <Button label="Open in authenticator app" icon={ExternalLink} onPress={openApp} />}
      <QrCode label="QR code for an authenticator app" text={uri} />
      <CopyField label="Key" value={key} shown={key.replace(/.{4}(?!$)/g, '$& ')} />
      <CodeField hint="The first code that the app shows" onSubmit={form.submit} {...form.field('code')} />
      <Submit form={form} label="Verify" />
    </>
  );
}
