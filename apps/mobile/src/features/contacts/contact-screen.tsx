import Building from 'lucide-react-native/icons/building';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import type { Contact } from '@desk/core/model/contact';
import { gates } from '@desk/core/rules/permissions';
import { useAction } from '../../data/change';
import { useAllowed } from '../../data/session/store';
import { Slot } from '../../extend/slots';
import { open } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/place';
import { IconButton } from '../../ui/button';
import { Inline, Stack } from '../../ui/layout';
import { Avatar, Mark } from '../../ui/marks';
import { Group, Row } from '../../ui/row';
import { Body, Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { phoneLink } from './phone-link';
import { editContactPlace } from './places';
import { useContact } from './queries';

export function ContactScreen({ params: { id } }: ScreenProps<{ id: string }>): ReactNode {
  const query = useContact(id);
  const mayEdit = useAllowed(gates.editContacts) && query.data !== undefined;
  return (
    <Screen
      title="Contact"
      actions={
        mayEdit && (
          <IconButton label="Edit contact" icon={Pencil} onPress={() => open(editContactPlace, { id })} />
        )
      }
    >
      <Loaded query={query}>
        {(contact) => (
          <Body refresh={query.refetch}>
            <Inline gap="l">
              <Avatar name={contact.name} size={56} />
              <Stack grow>
                <Text size="display" heading={2} selectable>
                  {contact.name}
                </Text>
                {contact.sample && <Mark label="Sample" />}
              </Stack>
            </Inline>
            <Details contact={contact} />
            <Slot name="contactPart" with={{ contact }} />
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}

function Details({ contact: { email, phone, organization } }: { contact: Contact }): ReactNode {
  const dial = useAction((number: string) => Linking.openURL(phoneLink(number)));
  return (
    <Group>
      <Row icon={Mail} title={email} detail="Email" />
      {phone && (
        <Row icon={Phone} title={phone} detail="Phone · tap to call" onPress={() => dial.run(phone)} />
      )}
      {organization && <Row icon={Building} title={organization} detail="Organization" />}
    </Group>
  );
}
