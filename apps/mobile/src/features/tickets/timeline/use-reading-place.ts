import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { NativeScrollEvent, ScrollView, ScrollViewProps } from 'react-native';
import type { TimelineItem } from '@desk/core/model/timeline';
import { mergeEvents } from '@desk/core/rules/ticket-merge';
import { toast } from '../../../platform/toast';
import { space } from '../../../ui/tokens';

export const timelineSpacing = { gap: space.m, padding: space.l };

const nearEnd = 80;

interface Place {
  /** What stays in view as things arrive or change size: the newest message's start, the end, or neither. */
  follows: 'start' | 'end' | undefined;
  offset: number;
  contentHeight: number;
  viewHeight: number;
  prepending: boolean;
}

export interface ReadingPlace {
  scrolling: Pick<ScrollViewProps, 'onScroll' | 'onContentSizeChange' | 'onLayout'> & {
    ref: RefObject<ScrollView | null>;
  };
  measured(this: void, id: string, height: number): void;
  /** Call before earlier items are added, so that what is in view stays there. */
  expectEarlier(this: void): void;
}

/**
 * Rests at the end, or at the start of the newest message where that would be out of sight, until
 * the reader scrolls away. A message that is being sent brings its end into view, where its state is.
 */
export function useReadingPlace(items: TimelineItem[], sendingIds: string[]): ReadingPlace {
  const ref = useRef<ScrollView>(null);
  const heights = useRef(new Map<string, number>());
  const place = useRef<Place>({
    follows: 'start',
    offset: 0,
    contentHeight: 0,
    viewHeight: 0,
    prepending: false,
  });
  // A merge brings the other ticket's messages with it.
  const newest = items.findLastIndex(
    ({ kind, event }) => kind !== 'event' || event?.type === mergeEvents.into,
  );
  const { id: newestId, authorName } = items[newest] ?? {};
  const tail = items.slice(Math.max(0, newest));
  const beingSent = newestId !== undefined && sendingIds.includes(newestId);
  const followedId = useRef<string>(undefined);

  useLayoutEffect(() => {
    if (followedId.current === newestId) return;
    followedId.current = newestId;
    // Resolving counts it as seen, so a reader who has scrolled away must hear of it.
    if (!beingSent && !place.current.follows) toast(`New message from ${authorName} below`);
    place.current.follows = beingSent ? 'end' : place.current.follows && 'start';
  }, [newestId, authorName, beingSent]);

  function scrollTo(offset: number): void {
    place.current.offset = offset;
    ref.current?.scrollTo({ y: offset, animated: false });
  }

  function settle(): void {
    const { follows, contentHeight, viewHeight } = place.current;
    if (!follows || viewHeight === 0 || tail.some(({ id }) => !heights.current.has(id))) return;
    const tailHeight = tail.reduce(
      (sum, { id }) => sum + timelineSpacing.gap + (heights.current.get(id) ?? 0),
      timelineSpacing.padding,
    );
    const fromEnd = follows === 'start' ? Math.max(viewHeight, tailHeight) : viewHeight;
    scrollTo(Math.max(0, contentHeight - fromEnd));
  }

  function track({ contentOffset: { y }, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const { offset, contentHeight, viewHeight } = place.current;
    // A change of size scrolls too, and so does `settle`. Neither is the reader's doing.
    if (differ(contentSize.height, contentHeight) || differ(layoutMeasurement.height, viewHeight)) return;
    if (!differ(y, offset)) return;
    place.current.offset = y;
    place.current.follows = contentHeight - viewHeight - y < nearEnd ? 'end' : undefined;
  }

  function resize(contentHeight: number): void {
    const { offset, contentHeight: last, prepending } = place.current;
    Object.assign(place.current, { contentHeight, prepending: false });
    if (prepending) scrollTo(offset + contentHeight - last);
    else settle();
  }

  return {
    scrolling: {
      ref,
      onScroll: ({ nativeEvent }) => track(nativeEvent),
      onContentSizeChange: (_, height) => resize(height),
      onLayout({ nativeEvent }) {
        place.current.viewHeight = nativeEvent.layout.height;
        settle();
      },
    },
    measured(id, height) {
      heights.current.set(id, height);
      settle();
    },
    expectEarlier: () => void Object.assign(place.current, { prepending: true, follows: undefined }),
  };
}

// Layout and scrolling round their pixels differently.
function differ(one: number, other: number): boolean {
  return Math.abs(one - other) > 1;
}
