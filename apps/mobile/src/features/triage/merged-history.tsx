import { useState, type ReactNode } from 'react';
import type { Ticket } from '@desk/core/model/ticket';
import type { TimelineItem } from '@desk/core/model/timeline';
import { mergeEvents } from '@desk/core/rules/ticket-merge';
import { isWithheld } from '../../data/reads';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/tokens';
import { EventLine, Message, useTicket, useTimeline } from '../tickets';

const drawn = { atFirst: 10, more: 50 };

/** Under "merged #20 into this", all that happened on #20. */
export function MergedHistory({ item: { event, ticketId } }: { item: TimelineItem }): ReactNode {
  return event?.type === mergeEvents.into && event.from && <History id={event.from} intoId={ticketId} />;
}

function History({ id, intoId }: { id: string; intoId: string }): ReactNode {
  const colors = useColors();
  const query = useTicket(id);
  const timeline = useTimeline(id);
  const into = useTicket(intoId).data;
  const [count, setCount] = useState(drawn.atFirst);
  // It has been erased.
  if (isWithheld(query.error)) return null;

  function showEarlier(): void {
    setCount(count + drawn.more);
    if (timeline.hasMore) timeline.loadMore();
  }

  const items = timeline.data?.filter(({ event }) => event?.type !== mergeEvents.away) ?? [];
  const data = timeline.data && query.data;
  return (
    <Loaded query={{ ...timeline, data, error: timeline.error ?? query.error }}>
      {(ticket) => (
        <Stack
          role="group"
          aria-label={`History of #${ticket.number}`}
          gap="m"
          style={{
            marginTop: space.xs,
            marginRight: -space.m,
            paddingLeft: space.m,
            borderLeftWidth: 2,
            borderColor: colors.line,
          }}
        >
          <Heading {...{ ticket, into }} />
          {(items.length > count || timeline.hasMore) && (
            <Button label={`Show earlier on #${ticket.number}`} onPress={showEarlier} />
          )}
          {items
            .slice(-count)
            .map((item) =>
              item.kind === 'event' ? (
                <EventLine key={item.id} item={item} />
              ) : (
                <Message key={item.id} {...{ ticket, item }} />
              ),
            )}
        </Stack>
      )}
    </Loaded>
  );
}

function Heading({ ticket, into }: { ticket: Ticket; into: Ticket | undefined }): ReactNode {
  const apart = into && into.contactId !== ticket.contactId ? ` · Hidden from ${into.contact.name}` : '';
  return (
    <Stack>
      <Text size="small" strong>{`#${ticket.number} ${ticket.subject}`}</Text>
      <Text size="caption" color="muted">{`${ticket.contact.name}, ${ticket.contact.email}${apart}`}</Text>
    </Stack>
  );
}
