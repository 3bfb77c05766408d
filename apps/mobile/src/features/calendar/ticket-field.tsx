import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactNode } from 'react';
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
import { useTicket, useTickets } from '../tickets';

type Props = FieldState<string | null>;

export function TicketField({ value, onChange, error }: Props): ReactNode {
  const [picking, setPicking] = useState(false);
  const picker = { label: 'Ticket', error, onPress: () => setPicking(true) };
  const pick = (id: string | null): void => {
    setPicking(false);
    onChange(id);
  };
  return (
    <>
      {value ? <ChosenTicket id={value} {...picker} /> : <PickerField {...picker} placeholder="None" />}
      {picking && <TicketSheet value={value} onChange={pick} onClose={() => setPicking(false)} />}
    </>
  );
}

function ChosenTicket({ id, ...picker }: { id: string } & Parameters<typeof PickerField>[0]): ReactNode {
  const { data: ticket } = useTicket(id);
  return (
    <PickerField {...picker} placeholder="Linked" shown={ticket && `#${ticket.number} ${ticket.subject}`} />
  );
}

function TicketSheet({
  value,
  onChange,
  onClose,
}: Omit<Props, 'error'> & { onClose: () => void }): ReactNode {
  const [q, setQ] = useState('');
  const found = useTickets({ q });
  return (
    <Sheet tall flush title="Choose a ticket" onClose={onClose}>
      <Stack style={{ paddingHorizontal: space.l, paddingBottom: space.s }}>
        <SearchField autoFocus label="Search tickets" value={q} onChange={setQ} />
      </Stack>
      {value && <Row icon={Unlink} title="No ticket" onPress={() => onChange(null)} />}
      <Loaded query={found}>
        {(tickets) =>
          tickets.map(({ id, number, subject, contact }) => (
            <Row
              key={id}
              title={subject}
              detail={`#${number} · ${contact.name}`}
              selected={id === value}
              onPress={() => onChange(id)}
            />
          ))
        }
      </Loaded>
      {found.data?.length === 0 && (
        <Text color="muted" style={{ padding: space.l }}>
          No tickets match
        </Text>
      )}
      {found.hasMore && <Button look="quiet" label="Show more" onPress={found.loadMore} />}
    </Sheet>
  );
}
