import type { ReactNode } from 'react';
import type { TicketType } from '@desk/core/model/ticket';
import { Segmented } from '../../../ui/choice';
import { Field, TextField } from '../../../ui/field';
import type { Form } from '../../../ui/use-form';
import { ContactField } from '../../contacts';
import { typeChoices } from '../looks';

export interface RequestValues {
  type: TicketType;
  subject: string;
  description: string;
  contactId: string;
}

/** The fields that creating and editing a ticket share. */
export function RequestFields({
  field,
  withDescription,
}: Pick<Form<RequestValues>, 'field'> & { withDescription: boolean }): ReactNode {
  return (
    <>
      <Field label="Type">
        <Segmented label="Type" choices={typeChoices} {...field('type')} />
      </Field>
      <TextField label="Subject" {...field('subject')} />
      {withDescription && (
        <TextField
          multiline
          label="Description"
          hint="The customer can see this."
          {...field('description')}
        />
      )}
      <ContactField {...field('contactId')} />
    </>
  );
}
