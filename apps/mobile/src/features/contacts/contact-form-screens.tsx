import type { ReactNode } from 'react';
import type { Contact } from '@desk/core/model/contact';
import { goBack, open, replace } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/place';
import { useLeaveGuard } from '../../navigation/use-leave-guard';
import { Body, Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { ContactFields, useContactForm } from './contact-form';
import { contactPlace } from './places';
import { useContact } from './queries';

export function NewContactScreen(): ReactNode {
  return (
    <Screen title="New contact">
      <ContactFormBody start={{}} onSaved={(id) => replace(contactPlace, { id })} />
    </Screen>
  );
}

export function EditContactScreen({ params }: ScreenProps<{ id: string }>): ReactNode {
  return (
    <Screen title="Edit contact">
      <Loaded query={useContact(params.id)}>
        {(contact) => <ContactFormBody start={contact} onSaved={goBack} />}
      </Loaded>
    </Screen>
  );
}

function ContactFormBody({
  start,
  onSaved,
}: {
  start: Partial<Contact>;
  onSaved: (id: string) => void;
}): ReactNode {
  const form = useContactForm(start, onSaved);
  useLeaveGuard(form);
  return (
    <Body width="form">
      <ContactFields form={form} onExisting={(id) => open(contactPlace, { id })} />
    </Body>
  );
}
