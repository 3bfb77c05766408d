import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useOffline } from '../../data/connection';
import { open } from '../../navigation/navigate';
import { Button } from '../../ui/button';
import { useNow } from '../../ui/format';
import { Group, Row } from '../../ui/row';
import { useOverview } from '../overview';
import { ItemRow } from './entry-row';
import { calendarPlace, newItemPlace } from './places';

export function Upcoming(): ReactNode {
  const [now, offline] = [useNow(), useOffline()];
  const items = useOverview().data?.upcoming.filter(({ endAt }) => Date.parse(endAt) > now) ?? [];
  return (
    <Group
      title="Up next"
      action={<Button look="quiet" label="Open calendar" onPress={() => open(calendarPlace)} />}
    >
      {items.map((item) => (
        <ItemRow key={item.id} item={item} />
      ))}
      {items.length === 0 && (
        <Row
          icon={CalendarPlus}
          title="Nothing planned"
          detail="Add a call-back or a visit"
          disabled={offline}
          onPress={() => open(newItemPlace)}
        />
      )}
    </Group>
  );
}
