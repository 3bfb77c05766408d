import { memo, type ReactNode } from 'react';
import type { TimelineItem } from '@desk/core/model/timeline';
import { eventSentence } from '@desk/core/rules/event-sentence';
import { plainText } from '@desk/core/rules/rich-text';
import { Slot } from '../../../extend/slots';
import { formatMoment } from '../../../ui/format';
import { Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { space, useColors } from '../../../ui/tokens';

export const EventLine = memo(function EventLine({ item }: { item: TimelineItem }): ReactNode {
  const colors = useColors();
  const note = item.event?.note;
  return (
    <Stack gap="xs" style={{ paddingHorizontal: space.m, marginVertical: -2 }}>
      <Text size="caption" color="muted">
        <Text size="caption" color="muted" strong>
          {item.authorName}
        </Text>
        {` ${sentenceOf(item)} · ${formatMoment(item.createdAt)}`}
      </Text>
      {note && (
        <Text
          size="small"
          selectable
          style={{ paddingLeft: space.s, borderLeftWidth: 2, borderColor: colors.resolved }}
        >
          {note}
        </Text>
      )}
      <Slot name="eventFooter" with={{ item }} />
    </Stack>
  );
});

// The server has put the event into words, but only the device knows how to write a time.
function sentenceOf({ event, bodyHtml, authorId }: TimelineItem): string {
  if (event?.type === 'dueAt' && event.to)
    return eventSentence({ ...event, to: formatMoment(event.to) }, { actorId: authorId });
  if (event?.until)
    return eventSentence({ ...event, until: formatMoment(event.until) }, { actorId: authorId });
  return plainText(bodyHtml).split('\n')[0] ?? '';
}
