import MessageSquare from 'lucide-react-native/icons/message-square';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Ticket } from '@desk/core/model/ticket';
import type { TimelineItem } from '@desk/core/model/timeline';
import { Button } from '../../../ui/button';
import { Stack } from '../../../ui/layout';
import type { Pages } from '../../../ui/list';
import { PullToRefresh } from '../../../ui/pull-to-refresh';
import { Empty, Loaded } from '../../../ui/states';
import { widths } from '../../../ui/tokens';
import { refresh } from '../../../data/cache';
import { stuckBehind } from '../../../data/outbox/order';
import { useViewer } from '../../../data/session/store';
import { EventLine } from './event-line';
import { Message } from './message';
import { SendingLine } from './sending-line';
import { itemFor, useOwnMessages } from './use-own-messages';
import { timelineSpacing, useReadingPlace } from './use-reading-place';

// The device may hold hundreds of items. Drawing only the newest is what opens a long thread at once.
const drawn = { inFirstFrame: 4, atFirst: 20, more: 50 };
const none: TimelineItem[] = [];

/** Opens at the newest message, and follows new ones unless the reader has scrolled away. */
export function Timeline({ ticket, pages }: { ticket: Ticket; pages: Pages<TimelineItem> }): ReactNode {
  const { member } = useViewer();
  const stored = pages.data ?? none;
  const rows = useOwnMessages(ticket.id, stored);
  const [wanted, setWanted] = useState(drawn.atFirst);
  const count = useDeferredValue(wanted, drawn.inFirstFrame);
  // Counting back from a fixed item keeps the top in place when new ones arrive below.
  const [anchorId, setAnchorId] = useState(stored.at(-1)?.id);
  const anchor = stored.findLastIndex(({ id }) => id === anchorId);
  if (anchor < 0 && stored.length > 0) setAnchorId(stored.at(-1)?.id);
  const first = Math.max(0, (anchor < 0 ? stored.length : anchor + 1) - count);
  const pending = rows.filter((row) => !stored.some(({ id }) => id === row.id));
  const items = [...stored.slice(first), ...pending.map((row) => itemFor(row, member))];
  const place = useReadingPlace(
    items,
    rows.map(({ id }) => id),
  );

  function message(item: TimelineItem): ReactNode {
    const row = rows.find(({ id }) => id === item.id);
    return (
      <Message {...{ ticket, item }}>
        {row && <SendingLine {...{ ticket, row }} items={stored} blocked={Boolean(stuckBehind(row, rows))} />}
      </Message>
    );
  }

  function showEarlier(): void {
    place.expectEarlier();
    setWanted(anchor + 1 - first + drawn.more);
    if (first < drawn.more && pages.hasMore) pages.loadMore();
  }

  return (
    <Loaded query={rows.length > 0 ? { ...pages, data: stored } : pages}>
      {() => (
        <ScrollView
          {...place.scrolling}
          role="region"
          aria-label="Timeline"
          tabIndex={0}
          style={{ flex: 1 }}
          scrollEventThrottle={32}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            <PullToRefresh refreshing={false} refresh={() => refresh({ topic: 'tickets', id: ticket.id })} />
          }
        >
          <Stack style={{ ...timelineSpacing, width: '100%', maxWidth: widths.reading }}>
            {count >= drawn.atFirst && (first > 0 || pages.hasMore) && (
              <Button label="Show earlier" onPress={showEarlier} />
            )}
            {items.map((item) => (
              <View
                key={item.id}
                onLayout={({ nativeEvent }) => place.measured(item.id, nativeEvent.layout.height)}
              >
                {item.kind === 'event' ? <EventLine item={item} /> : message(item)}
              </View>
            ))}
            {items.length === 0 && (
              <Empty
                icon={MessageSquare}
                title="No messages yet"
                hint="Reply to the customer, or leave a note for your team."
              />
            )}
          </Stack>
        </ScrollView>
      )}
    </Loaded>
  );
}
