import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import type { Contact } from '@desk/core/model/contact';
import { open } from '../../../navigation/navigate';
import { Button } from '../../../ui/button';
import { Group, Row } from '../../../ui/row';
import { Empty, Loaded } from '../../../ui/states';
import { newTicketPlace, ticketsPlace } from '../places';
import { useTickets } from '../queries';
import { useFollowReadMarks } from '../unread/read-marks';
import { TicketRow } from './ticket-row';

const recentCount = 10;

export function RecentTickets({ contact: { id: contactId } }: { contact: Contact }): ReactNode {
  const recent = useTickets({ contactId }, recentCount);
  useFollowReadMarks(recent.data);
  return (
    <Group
      title="Recent tickets"
      action={<Button look="quiet" label="New ticket" onPress={() => open(newTicketPlace, { contactId })} />}
    >
      <Loaded query={recent}>
        {(tickets) =>
          tickets.length > 0 ? (
            tickets.map((ticket) => <TicketRow key={ticket.id} ticket={ticket} />)
          ) : (
            <Empty icon={Inbox} title="No tickets yet" />
          )
        }
      </Loaded>
      {recent.hasMore && (
        <Row leads title="All their tickets" onPress={() => open(ticketsPlace, { contactId })} />
      )}
    </Group>
  );
}
