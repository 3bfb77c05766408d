import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform } from 'react-native';
import { ListCell } from './list-cell';
import { PullToRefresh } from './pull-to-refresh';
import { Loaded, type Loadable } from './states';

export interface Pages<Item> extends Loadable<Item[]> {
  hasMore: boolean;
  loadMore(this: void): void;
}

export interface ListHandle {
  /** Scrolls just far enough to show this row whole. */
  reveal(id: string): void;
}

interface Props<Item> {
  ref?: Ref<ListHandle>;
  pages: Pages<Item>;
  row: (item: Item, index: number) => ReactElement;
  empty: ReactElement;
  /** The list returns to its top when this changes. */
  resetOn?: string;
  /** For rows with nothing to press: a keyboard can then scroll the list itself. */
  focusable?: boolean;
}

/** A long list with its loading, error and empty states, pull-to-refresh and paging. */
export function List<Item extends { id: string }>({
  ref,
  pages,
  row,
  empty,
  resetOn,
  focusable,
}: Props<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [resetOn]);
  useImperativeHandle(ref, () => ({
    reveal(id) {
      const rows = list.current;
      const index = pages.data?.findIndex((item) => item.id === id) ?? -1;
      const place = index < 0 ? undefined : rows?.getLayout(index);
      if (!rows || !place) return;
      const top = rows.getAbsoluteLastScrollOffset();
      const offset = Math.min(place.y, Math.max(top, place.y + place.height - rows.getWindowSize().height));
      if (offset !== top) rows.scrollToOffset({ offset, animated: false });
    },
  }));
  return (
    <Loaded query={pages}>
      {(items) => (
        <FlashList
          ref={list}
          data={items}
          tabIndex={focusable ? 0 : undefined}
          CellRendererComponent={ListCell}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => row(item, index)}
          ListEmptyComponent={empty}
          onEndReached={pages.loadMore}
          // In screens. A flick must not reach the end before the next page does, or a screenful is drawn at once.
          onEndReachedThreshold={3}
          // New rows arrive at the top, where they should be seen and not scrolled past.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          // On the web any scroll counts as a drag, and would take the focus from a field that is being typed in.
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          refreshControl={<PullToRefresh refreshing={false} refresh={() => pages.refetch()} />}
        />
      )}
    </Loaded>
  );
}
