import type { ReactNode } from 'react';
import { accountEndpoints } from '@desk/core/api/account';
import { ownNameSchema } from '@desk/core/model/account';
import { change } from '../../data/change';
import { useViewer } from '../../data/session/store';
import { goBack } from '../../navigation/navigate';
import { useLeaveGuard } from '../../navigation/use-leave-guard';
import { TextField } from '../../ui/field';
import { Body, Screen } from '../../ui/screen';
import { Submit } from '../../ui/submit';
import { useForm } from '../../ui/use-form';

export default function NameScreen(): ReactNode {
  const form = useForm({
    schema: ownNameSchema,
    initial: { displayName: useViewer().member.displayName },
    onSubmit: (body) =>
      change(accountEndpoints.renameSelf, { body }, { topics: ['members'], done: 'Saved' }).then(goBack),
  });
  useLeaveGuard(form);
  return (
    <Screen title="Change name">
      <Body width="form">
        <TextField
          label="Your name"
          hint="Colleagues and customers see it."
          autoComplete="name"
          onSubmitEditing={form.submit}
          {...form.field('displayName')}
        />
        <Submit form={form} label="Save" />
      </Body>
    </Screen>
  );
}
