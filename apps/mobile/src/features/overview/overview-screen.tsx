import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { openStatuses, unresolvedStatuses, type Status, type Ticket } from '@desk/core/model/ticket';
import { cache } from '../../data/cache';
import { Slot } from '../../extend/slots';
import { open } from '../../navigation/navigate';
import { Button, IconButton } from '../../ui/button';
import { formatNumber } from '../../ui/format';
import { Inline, Stack } from '../../ui/layout';
import { Mark } from '../../ui/marks';
import { Group } from '../../ui/row';
import { Body, Screen } from '../../ui/screen';
import { Empty, Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import {
  newTicketPlace,
  statusLooks,
  TicketRow,
  ticketsPlace,
  useFollowReadMarks,
  type TicketListParams,
} from '../tickets';
import { NeedsReplyCard } from './needs-reply-card';
import { useOverview } from './queries';

export function OverviewScreen(): ReactNode {
  return (
    <Screen
      title="Overview"
      actions={
        <IconButton label="New ticket" icon={Plus} color="accent" onPress={() => open(newTicketPlace)} />
      }
    >
      <Loaded query={useOverview()}>
        {({ counts, assignedToMe }) => (
          <Body refresh={() => cache.refetchQueries({ type: 'active' })}>
            <Slot name="overviewTop" />
            <Stack gap="s">
              <NeedsReplyCard />
              <Inline style={{ alignItems: 'stretch' }}>
                <Tile label="New" status="new" count={counts.new} filter={{ status: 'new' }} />
                <Tile
                  label="Open"
                  status="open"
                  count={counts.open}
                  filter={{ status: openStatuses.join() }}
                />
                <Tile
                  label="Resolved today"
                  status="resolved"
                  count={counts.resolvedToday}
                  filter={{ resolvedToday: 'true' }}
                />
              </Inline>
            </Stack>
            <AssignedToMe tickets={assignedToMe} someAreNew={counts.new > 0} />
            <Slot name="overviewPart" />
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}

function Tile({
  label,
  status,
  count,
  filter,
}: {
  label: string;
  status: Status;
  count: number;
  filter: TicketListParams;
}): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={`${label}: ${count}`}
      onPress={() => open(ticketsPlace, filter)}
      style={{
        flexGrow: 1,
        flexShrink: 1,
        minWidth: 84,
        gap: space.xs,
        padding: space.m,
        borderRadius: radius.m,
        borderWidth: 1,
        borderColor: colors.line,
      }}
    >
      <Mark {...statusLooks[status]} label={label} />
      <Text size="display">{formatNumber(count)}</Text>
    </Touchable>
  );
}

function AssignedToMe({ tickets, someAreNew }: { tickets: Ticket[]; someAreNew: boolean }): ReactNode {
  useFollowReadMarks(tickets);
  const seeAll = (): void => open(ticketsPlace, { assignee: 'me', status: unresolvedStatuses.join() });
  const next = someAreNew
    ? { label: 'See new tickets', onPress: () => open(ticketsPlace, { status: 'new' }) }
    : { label: 'Create a ticket', onPress: () => open(newTicketPlace) };
  return (
    <Group
      title="Assigned to me"
      action={tickets.length > 0 && <Button look="quiet" label="See all" onPress={seeAll} />}
    >
      {tickets.map((ticket) => (
        <TicketRow key={ticket.id} ticket={ticket} />
      ))}
      {tickets.length === 0 && <Empty icon={Inbox} title="Nothing is assigned to you" action={next} />}
    </Group>
  );
}
