import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { Viewer } from '@desk/core/model/session';
import type { Ticket } from '@desk/core/model/ticket';
import { replace } from '../../../navigation/navigate';
import { Icon } from '../../../ui/icon';
import { Swipeable } from '../../../ui/swipeable';
import { space, target, useColors } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { ticketPlace } from '../places';
import { Matched, PassageLine } from './passage';
import { highlight, useQueue } from './queue';
import { folderAction, takeAction } from './quick-actions';
import { selectUpTo, toggleSelected } from './selection';
import { TicketRow } from './ticket-row';

interface Props {
  ticket: Ticket;
  viewer: Viewer;
  assigneeName: string | undefined;
  /** It is open beside the list. */
  isOpen: boolean;
  desktop: boolean;
  byWait: boolean;
  /** In a search: its words, and the tickets whose passages come in one request. */
  q: string | undefined;
  neighbourIds: string | undefined;
}

export function openFromQueue({ id }: Ticket): void {
  highlight(id);
  replace(ticketPlace, { id });
}

/** A row of the Tickets list, which can also be swiped and selected. */
export const QueueRow = memo(function QueueRow({
  ticket,
  viewer,
  assigneeName,
  isOpen,
  desktop,
  byWait,
  q,
  neighbourIds,
}: Props): ReactNode {
  const colors = useColors();
  const { id } = ticket;
  const selecting = useQueue((queue) => queue.selecting);
  const checked = useQueue(({ selectedIds }) => selectedIds.has(id));
  const highlighted = useQueue(({ highlightedId }) => highlightedId === id);
  const [right, left] = selecting ? [] : [takeAction(ticket, viewer), folderAction(ticket, viewer)];
  const boxed = desktop || selecting;
  const toggle = (event?: GestureResponderEvent): void =>
    (keysOf(event).shiftKey ? selectUpTo : toggleSelected)(id);
  // For screen readers, which take swipes for themselves.
  const actions = [right, left, { label: 'Select', run: () => toggle() }].filter(
    (action) => action !== undefined,
  );

  function press(event: GestureResponderEvent): void {
    const { shiftKey, ctrlKey, metaKey } = keysOf(event);
    if ([shiftKey, ctrlKey, metaKey, selecting && !desktop].includes(true)) toggle(event);
    else openFromQueue(ticket);
  }

  return (
    <Swipeable {...{ right, left }}>
      {boxed && (
        <Touchable
          dims
          role="checkbox"
          aria-label={`Select #${ticket.number}`}
          aria-checked={checked}
          onPress={toggle}
          style={{
            position: 'absolute',
            zIndex: 1,
            top: 0,
            bottom: 0,
            width: target,
            paddingTop: space.m,
            paddingLeft: space.l - 2,
          }}
        >
          <Icon of={checked ? SquareCheck : Square} color={checked ? 'accent' : 'outline'} />
        </Touchable>
      )}
      <TicketRow
        {...{ ticket, assigneeName, byWait }}
        subject={q && <Matched text={ticket.subject} q={q} />}
        aria-current={isOpen || highlighted || undefined}
        ground={isOpen || checked ? 'accentSoft' : undefined}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ label }) => label === nativeEvent.actionName)?.run()
        }
        onPress={press}
        onLongPress={() => toggle()}
        style={[unselectable, boxed && { paddingLeft: target }]}
      >
        {q && neighbourIds ? <PassageLine ticketId={id} q={q} ticketIds={neighbourIds} /> : null}
      </TicketRow>
      {highlighted && (
        <View style={{ position: 'absolute', top: 0, bottom: 1, width: 3, backgroundColor: colors.accent }} />
      )}
    </Swipeable>
  );
});

// A long press or a shift-click would also select the row's text.
const { unselectable } = StyleSheet.create({ unselectable: { userSelect: 'none' } });

function keysOf(
  event: GestureResponderEvent | undefined,
): Partial<Record<'shiftKey' | 'ctrlKey' | 'metaKey', boolean>> {
  return (event?.nativeEvent ?? {}) as object;
}
