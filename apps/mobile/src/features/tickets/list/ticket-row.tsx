import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Merge from 'lucide-react-native/icons/merge';
import Tag from 'lucide-react-native/icons/tag';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ticket } from '@desk/core/model/ticket';
import { isWorked } from '@desk/core/rules/ticket-folders';
import { Slot } from '../../../extend/slots';
import { open } from '../../../navigation/navigate';
import { colorStyles, grounds } from '../../../ui/fixed-styles';
import { formatAgo, formatMoment, formatSpan, useNow } from '../../../ui/format';
import { Inline } from '../../../ui/layout';
import { Mark } from '../../../ui/marks';
import { Text } from '../../../ui/text';
import { radius, space, useColors } from '../../../ui/tokens';
import { Touchable, type TouchableProps } from '../../../ui/touchable';
import { dueOf } from '../due';
import { lookOf, priorityLooks, statusLooks } from '../looks';
import { ticketPlace } from '../places';
import { useIsUnread } from '../unread/read-marks';
import { highlight } from './queue';

interface Props extends TouchableProps {
  ticket: Ticket;
  /** In place of the plain subject. */
  subject?: ReactNode;
  assigneeName?: string;
  /** The list is in the order of the wait, which then stands where the time of the last change does. */
  byWait?: boolean;
  /** A line under the contact. */
  children?: ReactNode;
}

const tagsInRow = 3;

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: space.l, paddingVertical: space.m - 2, borderBottomWidth: 1 },
  fills: { flex: 1 },
  unread: { fontWeight: '700' },
  dot: { width: 8, height: 8, borderRadius: radius.round },
  time: { flexShrink: 0 },
  assignee: { maxWidth: '35%' },
  marks: { rowGap: 0, paddingTop: 2 },
});
const borders = colorStyles((borderColor) => ({ borderColor }));

export const TicketRow = memo(function TicketRow({
  ticket,
  subject,
  assigneeName,
  byWait,
  children,
  style,
  ...touch
}: Props): ReactNode {
  const colors = useColors();
  const now = useNow();
  const unread = useIsUnread(ticket.id);
  const since = ticket.folder === 'inbox' && ticket.waitingSince;
  const wait = since ? `Waiting ${formatSpan(now - Date.parse(since))}` : undefined;
  return (
    <Touchable
      onPress={() => {
        highlight(undefined);
        open(ticketPlace, { id: ticket.id });
      }}
      style={[styles.row, borders(colors).line, style]}
      {...touch}
    >
      <Inline>
        <Text numberOfLines={1} style={[styles.fills, unread && styles.unread]}>
          {subject ?? ticket.subject}
        </Text>
        {unread && <View role="img" aria-label="Unread" style={[styles.dot, grounds(colors).accent]} />}
        <Text size="caption" color="muted" style={styles.time}>
          {byWait && wait ? wait : formatAgo(ticket.updatedAt, now)}
        </Text>
      </Inline>
      <Inline>
        <Text size="small" color="muted" numberOfLines={1} style={styles.fills}>
          {[
            `#${ticket.number}`,
            ticket.contact.name,
            ticket.type === 'request' && 'Request',
            ticket.sample && 'Sample',
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {assigneeName !== undefined && (
          <Text size="caption" color="muted" numberOfLines={1} style={styles.assignee}>
            {assigneeName}
          </Text>
        )}
      </Inline>
      {children}
      <Marks ticket={ticket} now={now} wait={byWait ? undefined : wait} />
    </Touchable>
  );
});

function Marks({ ticket, now, wait }: { ticket: Ticket; now: number; wait?: string }): ReactNode {
  const { folder, snoozedUntil, tags } = ticket;
  const due = dueOf(ticket, now);
  const moreTags = tags.length > tagsInRow ? ` +${tags.length - tagsInRow}` : '';
  return (
    <Inline gap="m" wrap style={styles.marks}>
      <Mark {...lookOf(statusLooks, ticket.status)} />
      <Mark {...lookOf(priorityLooks, ticket.priority)} />
      {wait !== undefined && <Mark icon={Hourglass} label={wait} />}
      {folder === 'snoozed' && (
        <Mark
          icon={Clock}
          color="pending"
          label={`Snoozed until ${snoozedUntil ? formatMoment(snoozedUntil) : 'they answer'}`}
        />
      )}
      {folder === 'spam' && <Mark icon={Ban} color="danger" label="Spam" />}
      {folder === 'merged' && <Mark icon={Merge} label="Merged" />}
      {isWorked(folder) && due?.near && <Mark {...due} />}
      <Slot name="ticketMark" with={{ ticket }} />
      {tags.length > 0 && <Mark icon={Tag} label={tags.slice(0, tagsInRow).join(', ') + moreTags} />}
    </Inline>
  );
}
