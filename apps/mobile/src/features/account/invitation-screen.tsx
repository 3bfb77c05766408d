import type { ReactNode } from 'react';
import { z } from 'zod';
import { invitationEndpoints } from '@desk/core/api/account';
import { ownNameSchema, type InvitationOffer } from '@desk/core/model/account';
import { newPasswordField } from '@desk/core/model/session';
import { call } from '../../data/call';
import type { ScreenProps } from '../../navigation/place';
import { TextField } from '../../ui/field';
import { Doorway } from '../../ui/screen';
import { Submit } from '../../ui/submit';
import { useForm } from '../../ui/use-form';
import { enter } from './leave';
import { LinkPage, OwnerField } from './link-page';
import { NewPasswordField } from './new-password-field';
import type { LinkParams } from './places';

const schema = ownNameSchema.extend({
  password: z.preprocess((typed) => typed || undefined, newPasswordField.optional()),
});

export default function InvitationScreen({ params }: ScreenProps<LinkParams>): ReactNode {
  return (
    <LinkPage
      token={params.token}
      read={(token) => call(invitationEndpoints.readInvitation, { body: { token } })}
    >
      {(offer, token) => <Acceptance {...{ offer, token }} />}
    </LinkPage>
  );
}

function Acceptance({ offer, token }: { offer: InvitationOffer; token: string }): ReactNode {
  const form = useForm({
    schema,
    initial: { displayName: '', password: '' },
    async onSubmit(given) {
      await call(invitationEndpoints.acceptInvitation, { body: { ...given, token } });
      await enter(offer, given.password);
    },
  });
  return (
    <Doorway
      title={`Join ${offer.workspaceName}`}
      intro={`The workspace to sign in to is “${offer.workspace}”.`}
    >
      <OwnerField {...offer} />
      <TextField
        autoFocus
        label="Your name"
        autoComplete="name"
        onSubmitEditing={offer.password === 'unused' ? form.submit : undefined}
        {...form.field('displayName')}
      />
      {offer.password !== 'unused' && (
        <NewPasswordField
          label={offer.password === 'optional' ? 'Password (optional)' : 'Password'}
          onSubmit={form.submit}
          {...form.field('password')}
        />
      )}
      <Submit form={form} label="Join" />
    </Doorway>
  );
}
