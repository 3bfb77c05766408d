import type { ReactNode } from 'react';
import type { Mailbox } from '@desk/core/model/mailbox';
import { emailInput, literalInput, TextField } from '../../../ui/field';
import { Group } from '../../../ui/row';
import { Toggle } from '../../../ui/toggle';
import type { Form } from '../../../ui/use-form';

export interface SharedValues {
  address: string;
  name: string;
  folder: string;
  taggedReplies: boolean;
  takeExisting: boolean;
}

type Props = Pick<Form<SharedValues>, 'field'>;

export function sharedValues(mailbox: Mailbox | null): SharedValues {
  const { address = '', name = '', folder = 'INBOX', taggedReplies = true } = mailbox ?? {};
  return { address, name, folder, taggedReplies, takeExisting: false };
}

export function AddressFields({ field }: Props): ReactNode {
  return (
    <>
      <TextField
        label="Support address"
        placeholder="support@example.com"
        {...emailInput}
        {...field('address')}
      />
      <TextField
        label="Sender name"
        hint="Customers see the workspace's name if this is empty."
        {...field('name')}
      />
    </>
  );
}

export function IntakeFields({ field, fetches }: Props & { fetches: boolean }): ReactNode {
  return (
    <>
      {fetches && (
        <TextField
          label="Folder"
          hint="The desk only reads it. No mail is deleted, moved or marked."
          {...literalInput}
          {...field('folder')}
        />
      )}
      <Group>
        {fetches && (
          <Toggle
            label="Take the mail already there"
            detail="Otherwise only new mail becomes tickets"
            {...field('takeExisting')}
          />
        )}
        <Toggle
          label="Tagged answers"
          detail="Customers answer to address+tag@domain. Turn this off if your server has no plus addressing"
          {...field('taggedReplies')}
        />
      </Group>
    </>
  );
}
