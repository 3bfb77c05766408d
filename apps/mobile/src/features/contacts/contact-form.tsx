import type { ReactNode } from 'react';
import { contactEndpoints } from '@desk/core/api/contacts';
import { contactRefusals, newContactSchema, type Contact } from '@desk/core/model/contact';
import { isRefusal } from '@desk/core/model/refusal';
import { change } from '../../data/change';
import { useOffline } from '../../data/connection';
import { Button } from '../../ui/button';
import { emailInput, TextField } from '../../ui/field';
import { Submit } from '../../ui/submit';
import { editedPart, useForm, type Form } from '../../ui/use-form';

type Values = Record<'name' | 'email' | 'phone' | 'organization', string>;

const effects = { topics: ['contacts', 'tickets'], done: 'Contact saved' };

/** Edits the contact if `start` is a stored one, and otherwise adds one. */
export function useContactForm(start: Partial<Contact>, onSaved: (id: string) => void): Form<Values> {
  const { id } = start;
  return useForm({
    schema: newContactSchema,
    initial: {
      name: start.name ?? '',
      email: start.email ?? '',
      phone: start.phone ?? '',
      organization: start.organization ?? '',
    },
    version: start.version,
    async onSubmit(valid, { typed, version }) {
      const saved = await (id
        ? change(
            contactEndpoints.editContact,
            { params: { id }, body: { ...editedPart(valid, typed), version } },
            effects,
          )
        : change(contactEndpoints.createContact, { body: valid }, effects));
      onSaved(saved.id);
    },
  });
}

export function ContactFields({
  form,
  onExisting,
}: {
  form: Form<Values>;
  onExisting: (id: string) => void;
}): ReactNode {
  const email = form.field('email');
  const { id, name } =
    (email.error && isRefusal(form.error, contactRefusals.knownAddress) && form.error.body.details) || {};
  return (
    <>
      <TextField label="Name" autoCapitalize="words" {...form.field('name')} />
      <TextField label="Email" {...emailInput} {...email} />
      {id && <Button label={`Use ${name}`} onPress={() => onExisting(id)} />}
      <TextField label="Phone" inputMode="tel" {...form.field('phone')} />
      <TextField label="Organization" onSubmitEditing={form.submit} {...form.field('organization')} />
      <Submit form={form} label="Save contact" disabled={useOffline()} />
    </>
  );
}
