import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactNode } from 'react';
import type { Ticket } from '@desk/core/model/ticket';
import { useOffline } from '../../data/connection';
import { open } from '../../navigation/navigate';
import { ToolButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { dayOf } from '../../ui/days';
import { formatDay, formatMoment, formatTime, useNow } from '../../ui/format';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { itemPlace, newItemPlace } from './places';
import { useTicketItems } from './queries';

export function ScheduleButton({ ticket }: { ticket: Ticket }): ReactNode {
  return (
    <ToolButton
      label="Schedule"
      icon={CalendarPlus}
      disabled={useOffline()}
      onPress={() => schedule(ticket)}
    />
  );
}

function schedule({ id }: Ticket): void {
  open(newItemPlace, { ticketId: id });
}

/** Says when the ticket is next on one's calendar. */
export function ScheduledChip({ ticket }: { ticket: Ticket }): ReactNode {
  const [listing, setListing] = useState(false);
  const [now, disabled] = [useNow(), useOffline()];
  const ahead = useTicketItems(ticket.id).filter(({ endAt }) => Date.parse(endAt) > now);
  const leaving = (go: () => void) => (): void => {
    setListing(false);
    go();
  };
  const [next] = ahead;
  if (!next) return null;
  return (
    <>
      <Chip
        label={(dayOf(next.startAt) === dayOf(now) ? formatTime : formatDay)(next.startAt)}
        name={`On your calendar: ${formatMoment(next.startAt)}`}
        icon={CalendarClock}
        color="accent"
        onPress={() => setListing(true)}
      />
      {listing && (
        <Sheet flush title="On your calendar" onClose={() => setListing(false)}>
          {ahead.map(({ id, title, startAt }) => (
            <Row
              key={id}
              leads
              {...{ icon: CalendarClock, title, detail: formatMoment(startAt) }}
              onPress={leaving(() => open(itemPlace, { id }))}
            />
          ))}
          <Row
            icon={CalendarPlus}
            color="accent"
            title="Add another"
            disabled={disabled}
            onPress={leaving(() => schedule(ticket))}
          />
        </Sheet>
      )}
    </>
  );
}
