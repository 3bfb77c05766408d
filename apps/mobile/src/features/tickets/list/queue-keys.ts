import type { Ticket } from '@desk/core/model/ticket';
import { useViewer } from '../../../data/session/store';
import { useCommand } from '../../../extend/commands';
import { shortcuts } from '../../../extend/shortcuts';
import { highlight, ticketAfter, ticketBefore, useQueue } from './queue';
import { openFromQueue } from './queue-row';
import { folderAction, takeAction } from './quick-actions';
import { selectAll, toggleSelected } from './selection';

/** The list's keys. It is a component, so that a move of the highlight renders nothing else. An open ticket has its own. */
export function QueueKeys({ hasOpenTicket }: { hasOpenTicket: boolean }): null {
  const viewer = useViewer();
  const any = useQueue(({ tickets }) => tickets.length > 0);
  const marked = useQueue(({ tickets, highlightedId }) => tickets.find(({ id }) => id === highlightedId));
  const own = hasOpenTicket ? undefined : marked;
  const moves = any && !hasOpenTicket;
  const from = (): string | undefined => useQueue.getState().highlightedId;
  const move = (to: Ticket | undefined): void =>
    highlight((to ?? marked ?? useQueue.getState().tickets[0])?.id);

  useCommand(shortcuts.next, moves && (async () => move(await ticketAfter(from()))));
  useCommand(shortcuts.previous, moves && (() => move(ticketBefore(from()))));
  useCommand(shortcuts.open, own && (() => openFromQueue(own)));
  useCommand(shortcuts.take, own && takeAction(own, viewer)?.run);
  useCommand(shortcuts.snooze, own?.folder === 'inbox' && folderAction(own, viewer)?.run);
  useCommand(shortcuts.select, marked && (() => toggleSelected(marked.id)));
  useCommand(shortcuts.selectAll, any && selectAll);
  return null;
}
