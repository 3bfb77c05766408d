import Inbox from 'lucide-react-native/icons/inbox';
import { screen, section, type AppFeature } from '../../extend/feature';
import { TicketScreen } from './detail/ticket-screen';
import { EditTicketScreen } from './form/edit-ticket-screen';
import { NewTicketScreen } from './form/new-ticket-screen';
import { RecentTickets } from './list/recent-tickets';
import { TicketList } from './list/ticket-list';
import { editTicketPlace, newTicketPlace, ticketPlace, ticketsPlace } from './places';
import { holdRecentNotes } from './sheets/recent-notes';

export { useAssigneeChoices } from './assignees';
export { confirmDiscard } from './composer/confirm-discard';
export { messageLooks, sendingLooks } from './composer/looks';
export { askForComposer } from './composer/use-open-composer';
export { useDescribeChanges } from './describe-changes';
export { editTicket } from './edit-ticket';
export { highlight } from './list/queue';
export { TicketRow } from './list/ticket-row';
export { priorityLooks, statusLooks } from './looks';
export { moveOn, showInstead, useIsInQueue } from './move-on';
export { newTicketPlace, ticketPlace, ticketsPlace, type TicketListParams } from './places';
export { useTicket, useTickets, useTimeline } from './queries';
export { moveResolutionDraft, SnoozeSheet } from './sheets';
export { TagSheet } from './tags';
export { EventLine } from './timeline/event-line';
export { Message } from './timeline/message';
export { noteRead, useFollowReadMarks } from './unread/read-marks';
export { useNeedsReply, useSavedViews } from './views/queries';
export { needsReplyQueue, standardQueues } from './views/standard-queues';

holdRecentNotes();

export const tickets: AppFeature = {
  sections: [
    section({
      place: ticketsPlace,
      title: 'Tickets',
      icon: Inbox,
      tab: true,
      Component: TicketList,
      beside: 'Choose a ticket',
    }),
  ],
  screens: [
    screen({ place: newTicketPlace, title: 'New ticket', Component: NewTicketScreen, within: ticketsPlace }),
    screen({ place: ticketPlace, title: 'Ticket', Component: TicketScreen, within: ticketsPlace }),
    screen({
      place: editTicketPlace,
      title: 'Edit ticket',
      Component: EditTicketScreen,
      within: ticketsPlace,
    }),
  ],
  fills: { contactPart: RecentTickets },
};
