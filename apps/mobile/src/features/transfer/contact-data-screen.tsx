import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState, type ReactNode } from 'react';
import { erasureEndpoints } from '@desk/core/api/erasures';
import type { Contact } from '@desk/core/model/contact';
import { erasureRequestSchema, type Erasure } from '@desk/core/model/erasure';
import { change } from '../../data/change';
import { useEndpoint } from '../../data/queries';
import { open } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/place';
import { Button } from '../../ui/button';
import { emailInput, TextField } from '../../ui/field';
import { formatCount, formatNumber } from '../../ui/format';
import { Divider, Inline, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Body, Screen } from '../../ui/screen';
import { Empty, Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { Toggle } from '../../ui/toggle';
import { useForm } from '../../ui/use-form';
import { contactsPlace, useContact } from '../contacts';
import { DownloadButton } from './download-button';
import { Part } from './part';

export default function ContactDataScreen({ params: { id } }: ScreenProps<{ id: string }>): ReactNode {
  const erasure = useEndpoint(
    erasureEndpoints.getErasure,
    { params: { id } },
    { topics: ['erasures', 'tickets'] },
  );
  return (
    <Screen title="Export or erase">
      <Loaded query={erasure}>
        {(it) => (it.state === 'not_begun' ? <Choices id={id} tickets={it.tickets} /> : <Progress {...it} />)}
      </Loaded>
    </Screen>
  );
}

function Choices({ id, tickets }: { id: string; tickets: number }): ReactNode {
  const [withNotes, setWithNotes] = useState(false);
  return (
    <Loaded query={useContact(id)}>
      {(contact) => (
        <Body width="form">
          <Stack>
            <Text size="display">{contact.name}</Text>
            <Text color="muted">
              {contact.email} · {formatCount(tickets, 'ticket')}
            </Text>
          </Stack>
          <Part title="Export" intro="A zip of their details, tickets, files and original mails.">
            <Toggle
              label="Include internal notes"
              detail={
                withNotes
                  ? 'Read it before you pass it on'
                  : 'Without them it holds only what the contact may see'
              }
              value={withNotes}
              onChange={setWithNotes}
            />
            <DownloadButton
              label="Export this contact"
              choice={{ of: 'contact', contactId: id, notes: withNotes ? 'with' : 'without' }}
            />
          </Part>
          <Divider />
          <EraseForm contact={contact} tickets={tickets} />
        </Body>
      )}
    </Loaded>
  );
}

function EraseForm({ contact, tickets }: { contact: Contact; tickets: number }): ReactNode {
  const form = useForm({
    schema: erasureRequestSchema,
    initial: { email: '' },
    onSubmit: (body) =>
      change(erasureEndpoints.eraseContact, { params: { id: contact.id }, body }, { topics: ['erasures'] }),
  });
  return (
    <Part
      title="Erase"
      intro={`Deletes the contact and their ${formatCount(tickets, 'ticket')}, with every note, file, original mail and appointment. Their messages and their address also go from other people's tickets.`}
    >
      <Notice
        tone="warning"
        message="This cannot be undone. Earlier backups and exports still hold the data."
      />
      <TextField
        label="To confirm, type their email"
        hint={contact.email}
        {...emailInput}
        autoComplete="off"
        {...form.field('email')}
      />
      <Notice tone="error" message={form.problem} />
      <Inline>
        <Button label="Erase for good" look="danger" icon={Eraser} busy={form.busy} onPress={form.submit} />
      </Inline>
    </Part>
  );
}

function Progress({ state, tickets, ticketsErased }: Erasure): ReactNode {
  if (state === 'erased') {
    const action = { label: 'Go to contacts', onPress: () => open(contactsPlace) };
    return (
      <Empty
        icon={CircleCheck}
        title="The contact is erased"
        hint={`With ${formatCount(ticketsErased, 'ticket')}.`}
        action={action}
      />
    );
  }
  const step =
    ticketsErased < tickets
      ? `${formatNumber(ticketsErased)} of ${formatCount(tickets, 'ticket')} so far`
      : 'Looking for other traces';
  return <Empty icon={Eraser} title="Erasing" hint={`${step}. It goes on if you leave this page.`} />;
}
