import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { gates } from '@desk/core/rules/permissions';
import { useAllowed } from '../../data/session/store';
import type { ListProps } from '../../extend/feature';
import { replace } from '../../navigation/navigate';
import { IconButton } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Empty } from '../../ui/states';
import { space } from '../../ui/tokens';
import { ContactRow } from './contact-row';
import { contactPlace, newContactPlace } from './places';
import { useContacts } from './queries';

export function ContactList({ params: { q }, setParams, selectedId }: ListProps<{ q?: string }>): ReactNode {
  const add = useAllowed(gates.editContacts) && {
    label: 'Add a contact',
    onPress: () => replace(newContactPlace),
  };
  return (
    <Screen
      title="Contacts"
      actions={add && <IconButton {...add} label="New contact" icon={Plus} color="accent" />}
    >
      <Stack style={{ paddingHorizontal: space.l, paddingBottom: space.s }}>
        <SearchField
          label="Search contacts"
          value={q ?? ''}
          onChange={(text) => setParams({ q: text || undefined })}
        />
      </Stack>
      <List
        pages={useContacts(q)}
        row={(contact) => (
          <ContactRow
            contact={contact}
            selected={contact.id === selectedId}
            onPress={() => replace(contactPlace, { id: contact.id })}
          />
        )}
        empty={
          <Empty
            icon={Users}
            title={q ? 'No contacts match' : 'No contacts yet'}
            hint="Everyone who writes to the desk becomes one."
            action={add}
          />
        }
      />
    </Screen>
  );
}
