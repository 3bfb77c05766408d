import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import Clock from 'lucide-react-native/icons/clock';
import Inbox from 'lucide-react-native/icons/inbox';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { Viewer } from '@desk/core/model/session';
import type { Ticket, TicketEdit } from '@desk/core/model/ticket';
import { canChange } from '@desk/core/rules/ticket-changes';
import { toast } from '../../../platform/toast';
import type { SwipeAction } from '../../../ui/swipeable';
import { askToSnooze } from '../bulk/asking';
import { editTicket } from '../edit-ticket';

/** What a swipe to the right does. A colleague's ticket is never taken by a slip of the thumb. */
export function takeAction(ticket: Ticket, viewer: Viewer): SwipeAction | undefined {
  const changes = { assigneeUid: viewer.member.uid };
  if (ticket.assigneeUid !== null || ticket.folder === 'spam' || !canChange(ticket, changes, viewer))
    return undefined;
  return {
    label: 'Take',
    icon: UserPlus,
    color: 'accent',
    run: () => editFromList(ticket, changes, 'is yours'),
  };
}

/** What a swipe to the left does: out of the inbox, or back into it. */
export function folderAction(ticket: Ticket, viewer: Viewer): SwipeAction | undefined {
  if (!canChange(ticket, { folder: ticket.folder === 'inbox' ? 'snoozed' : 'inbox' }, viewer))
    return undefined;
  if (ticket.folder === 'inbox')
    return { label: 'Snooze', icon: Clock, color: 'pending', run: () => askToSnooze(ticket) };
  const look =
    ticket.folder === 'spam' ? { label: 'Not spam', icon: Inbox } : { label: 'Wake', icon: AlarmClockOff };
  return {
    ...look,
    color: 'accent',
    run: () => editFromList(ticket, { folder: 'inbox' }, 'is back in the queue'),
  };
}

export function editFromList(ticket: Ticket, changes: Omit<TicketEdit, 'version'>, done: string): void {
  editTicket(ticket, changes, `#${ticket.number} ${done}`).catch(({ message }: Error) =>
    toast(`#${ticket.number}: ${message}`, 'error'),
  );
}
