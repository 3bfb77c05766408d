import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { gates } from '@desk/core/rules/permissions';
import { useAllowed } from '../../data/session/store';
import { Button } from '../../ui/button';
import { PickerField } from '../../ui/field';
import { Stack } from '../../ui/layout';
import { Row } from '../../ui/row';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import type { FieldState } from '../../ui/use-form';
import { ContactFields, useContactForm } from './contact-form';
import { ContactRow } from './contact-row';
import { useContact, useContacts } from './queries';

/** Picks a contact by id, or adds one on the spot. */
export function ContactField({ value, onChange, error }: FieldState<string>): ReactNode {
  const [picking, setPicking] = useState(false);
  const { data: chosen } = useContact(value);
  const pick = (id: string): void => {
    setPicking(false);
    onChange(id);
  };
  return (
    <>
      <PickerField
        label="Contact"
        placeholder="Choose a contact"
        shown={chosen && `${chosen.name} (${chosen.email})`}
        error={error}
        onPress={() => setPicking(true)}
      />
      {picking && <ContactSheet onPick={pick} onClose={() => setPicking(false)} />}
    </>
  );
}

function ContactSheet({ onPick, onClose }: { onPick: (id: string) => void; onClose: () => void }): ReactNode {
  const [q, setQ] = useState('');
  const [adding, setAdding] = useState(false);
  const found = useContacts(q);
  const mayAdd = useAllowed(gates.editContacts);
  const form = useContactForm(q.includes('@') ? { email: q } : { name: q }, onPick);
  return (
    <Sheet
      tall
      flush={!adding}
      title={adding ? 'New contact' : 'Choose a contact'}
      onClose={adding ? () => setAdding(false) : onClose}
    >
      {adding ? (
        <ContactFields form={form} onExisting={onPick} />
      ) : (
        <>
          <Stack style={{ paddingHorizontal: space.l, paddingBottom: space.s }}>
            <SearchField autoFocus label="Search contacts" value={q} onChange={setQ} />
          </Stack>
          {mayAdd && (
            <Row icon={UserPlus} color="accent" title="Add a new contact" onPress={() => setAdding(true)} />
          )}
          <Loaded query={found}>
            {(items) =>
              items.length > 0 ? (
                items.map((contact) => (
                  <ContactRow key={contact.id} contact={contact} onPress={() => onPick(contact.id)} />
                ))
              ) : (
                <Text color="muted" style={{ padding: space.l }}>
                  {q ? 'No contacts match' : 'No contacts yet'}
                </Text>
              )
            }
          </Loaded>
          {found.hasMore && <Button look="quiet" label="Show more" onPress={found.loadMore} />}
        </>
      )}
    </Sheet>
  );
}
