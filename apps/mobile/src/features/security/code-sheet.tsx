import type { ReactNode } from 'react';
import { codeSchema } from '@desk/core/api/mfa';
import { Sheet } from '../../ui/sheet';
import { Submit } from '../../ui/submit';
import { Text } from '../../ui/text';
import { useForm } from '../../ui/use-form';
import { CodeField } from '../sign-in';

/** A change to the second step, which takes a code so that an unattended device cannot make it. */
export interface GuardedChange {
  title: string;
  consequence: string;
  make: (code: string) => Promise<unknown>;
}

export function CodeSheet({
  title,
  consequence,
  make,
  onClose,
}: GuardedChange & { onClose: () => void }): ReactNode {
  const form = useForm({
    schema: codeSchema,
    initial: { code: '' },
    onSubmit: ({ code }) => make(code).then(onClose),
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{consequence}</Text>
      <CodeField
        autoFocus
        takes="either"
        hint="From your authenticator, or a recovery code"
        onSubmit={form.submit}
        {...form.field('code')}
      />
      <Submit form={form} label="Continue" />
    </Sheet>
  );
}
