import type { ReactNode } from 'react';
import { newInvitationSchema, type NewInvitation } from '@desk/core/model/account';
import { emailInput, TextField } from '../../../ui/field';
import { Sheet } from '../../../ui/sheet';
import { Submit } from '../../../ui/submit';
import { useForm } from '../../../ui/use-form';
import { invite } from './changes';
import type { ShownLink } from './link-sheet';
import { RoleField } from './role-field';

interface Props {
  initial: NewInvitation;
  onInvited: (link: ShownLink) => void;
  onClose: () => void;
}

export function InviteSheet({ initial, onInvited, onClose }: Props): ReactNode {
  const form = useForm({
    schema: newInvitationSchema,
    initial,
    onSubmit: (given) => invite(given).then(onInvited),
  });
  return (
    <Sheet title="Invite a member" onClose={onClose}>
      <TextField
        autoFocus
        label="Email"
        {...emailInput}
        onSubmitEditing={form.submit}
        {...form.field('email')}
      />
      <RoleField {...form.field('role')} />
      <Submit form={form} label="Create invitation" />
    </Sheet>
  );
}
