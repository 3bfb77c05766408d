import type { ReactNode } from 'react';
import { accountEndpoints } from '@desk/core/api/account';
import { resetSchema, type LinkOwner } from '@desk/core/model/account';
import { call } from '../../data/call';
import type { ScreenProps } from '../../navigation/place';
import { Doorway } from '../../ui/screen';
import { Submit } from '../../ui/submit';
import { useForm } from '../../ui/use-form';
import { enter } from './leave';
import { LinkPage, OwnerField } from './link-page';
import { NewPasswordField } from './new-password-field';
import type { LinkParams } from './places';

export default function ResetScreen({ params }: ScreenProps<LinkParams>): ReactNode {
  return (
    <LinkPage
      token={params.token}
      read={(token) => call(accountEndpoints.readResetLink, { body: { token } })}
    >
      {(owner, token) => <NewPassword {...{ owner, token }} />}
    </LinkPage>
  );
}

function NewPassword({ owner, token }: { owner: LinkOwner; token: string }): ReactNode {
  const form = useForm({
    schema: resetSchema,
    initial: { token, password: '' },
    async onSubmit(body) {
      await call(accountEndpoints.resetPassword, { body });
      await enter(owner, body.password);
    },
  });
  return (
    <Doorway
      title="Choose a new password"
      intro={`For ${owner.workspaceName}. All your devices will be signed out.`}
    >
      <OwnerField {...owner} />
      <NewPasswordField label="New password" onSubmit={form.submit} {...form.field('password')} />
      <Submit form={form} label="Save password" />
    </Doorway>
  );
}
