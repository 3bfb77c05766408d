import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CalendarItem } from '@desk/core/model/calendar';
import type { Ticket } from '@desk/core/model/ticket';
import { open } from '../../navigation/navigate';
import { IconButton } from '../../ui/button';
import { dayOf, nearName, spanOf, type Day } from '../../ui/days';
import { formatDay, formatTime, useNow } from '../../ui/format';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, useColors, type Color } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { ticketPlace } from '../tickets';
import type { TicketMoment } from './entries';
import { itemPlace } from './places';

/** Under a day's heading it shows the hours on that day; without `day`, the day that it starts. */
export function ItemRow({ item, day }: { item: CalendarItem; day?: Day }): ReactNode {
  const today = dayOf(useNow());
  const { id, title, ticket, ticketId, startAt } = item;
  const edit = (): void => open(itemPlace, { id });
  return (
    <EntryRow
      when={
        day
          ? hoursOn(day, item)
          : [formatTime(startAt), nearName(dayOf(startAt), today) ?? formatDay(startAt)]
      }
      color="accent"
      title={title}
      detail={ticket ? `#${ticket.number} · ${ticket.subject}` : undefined}
      onPress={ticketId ? () => open(ticketPlace, { id: ticketId }) : edit}
      trailing={ticketId && <IconButton label={`Edit ${title}`} icon={Pencil} onPress={edit} />}
    />
  );
}

const momentLooks = {
  due: ['Due', 'high'],
  overdue: ['Overdue', 'danger'],
  snoozed: ['Wakes', 'muted'],
} as const;

export function TicketMomentRow({
  kind,
  ticket,
  at,
}: {
  kind: TicketMoment;
  ticket: Ticket;
  at: string;
}): ReactNode {
  const isPast = Date.parse(at) < useNow();
  const [word, color] = momentLooks[kind === 'due' && isPast ? 'overdue' : kind];
  const { id, number, subject, contact, assigneeUid } = ticket;
  return (
    <EntryRow
      when={[formatTime(at), word]}
      color={color}
      title={subject}
      detail={`#${number} · ${assigneeUid ? '' : 'Unassigned · '}${contact.name}`}
      onPress={() => open(ticketPlace, { id })}
    />
  );
}

function hoursOn(day: Day, { startAt, endAt }: CalendarItem): [string, string?] {
  const { start, end } = spanOf(day);
  if (startAt <= start && endAt >= end) return ['All day'];
  if (startAt < start) return ['Until', formatTime(endAt)];
  return [formatTime(startAt), endAt > end ? `to ${formatDay(endAt)}` : formatTime(endAt)];
}

interface Props {
  when: [string, string?];
  color: Color;
  title: string;
  detail?: string;
  onPress: () => void;
  trailing?: ReactNode;
}

function EntryRow({ when: [first, second], color, title, detail, onPress, trailing }: Props): ReactNode {
  const colors = useColors();
  return (
    <Inline style={{ gap: 0, borderBottomWidth: 1, borderColor: colors.line }}>
      <Touchable
        onPress={onPress}
        style={{
          flex: 1,
          flexDirection: 'row',
          alignItems: 'center',
          gap: space.m,
          minHeight: 64,
          paddingHorizontal: space.l,
          paddingVertical: space.s + 2,
        }}
      >
        <Stack style={{ minWidth: 64 }}>
          <Text size="small" strong style={{ fontVariant: ['tabular-nums'] }}>
            {first}
          </Text>
          {second && (
            <Text size="caption" color={color === 'accent' ? 'muted' : color}>
              {second}
            </Text>
          )}
        </Stack>
        <View
          style={{
            width: 3,
            alignSelf: 'stretch',
            borderRadius: radius.round,
            backgroundColor: colors[color],
          }}
        />
        <Stack grow>
          <Text numberOfLines={2} style={{ fontWeight: '500' }}>
            {title}
          </Text>
          {detail && (
            <Text size="small" color="muted" numberOfLines={1}>
              {detail}
            </Text>
          )}
        </Stack>
      </Touchable>
      {trailing && <View style={{ paddingRight: space.s }}>{trailing}</View>}
    </Inline>
  );
}
