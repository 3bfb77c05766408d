import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { statuses, type Status, type Ticket, type TicketEdit } from '@desk/core/model/ticket';
import { gates } from '@desk/core/rules/permissions';
import { canChange } from '@desk/core/rules/ticket-changes';
import { isReadOnly } from '@desk/core/rules/ticket-folders';
import { useAction } from '../../../data/change';
import { useOffline } from '../../../data/connection';
import { useAllowed, useViewer } from '../../../data/session/store';
import { useCommand } from '../../../extend/commands';
import { shortcuts } from '../../../extend/shortcuts';
import { Slot } from '../../../extend/slots';
import { open } from '../../../navigation/navigate';
import { Chip, ChipRow } from '../../../ui/chip';
import { Stack } from '../../../ui/layout';
import { space, useIsDesktop } from '../../../ui/tokens';
import { useIsCramped } from '../../../ui/use-is-cramped';
import { useAssigneeChoices, useAssigneeName } from '../assignees';
import { editTicket } from '../edit-ticket';
import { lookOf, priorityChoices, priorityLooks, statusLooks } from '../looks';
import { ticketPlace } from '../places';
import { DueChip } from './due-chip';
import { Heading } from './heading';
import { KeyedChip } from './keyed-chip';

interface Props {
  ticket: Ticket;
  lastSeenItemId: string | null;
  onResolve: () => void;
  /** The composer is open. */
  writing: boolean;
}

const statusDetails: Partial<Record<Status, string>> = {
  pending: 'Waiting for the customer',
  closed: 'Read-only for good',
};

export function TicketHeader({ ticket, lastSeenItemId, onResolve, writing }: Props): ReactNode {
  const viewer = useViewer();
  const { uid } = viewer.member;
  const { run: edit, busy } = useAction((changes: Omit<TicketEdit, 'version'>) =>
    editTicket(ticket, changes),
  );
  const offline = useOffline();
  const disabled = offline || busy;
  const closed = isReadOnly(ticket);
  const moves = statuses.filter(
    (status) => status === ticket.status || canChange(ticket, { status }, viewer),
  );
  const assignees = useAssigneeChoices();
  const assigneeName = useAssigneeName(ticket.assigneeUid);
  const mayAssign = useAllowed(gates.assign) && !closed;
  const mayTake = ticket.assigneeUid === null && canChange(ticket, { assigneeUid: uid }, viewer);
  const mayResolve = canChange(ticket, { status: 'resolved' }, viewer);
  const takes =
    !disabled && canChange(ticket, { assigneeUid: uid }, viewer) && (() => edit({ assigneeUid: uid }));
  useCommand(shortcuts.take, takes);
  // Without the right to assign, taking it is the one choice there is.
  useCommand(shortcuts.assign, !mayAssign && takes);
  useCommand(shortcuts.resolve, !offline && mayResolve && onResolve);
  const { followsTicketId } = ticket;
  // With the keyboard up, the conversation needs the room more.
  const cramped = useIsCramped();
  // Between a full header and the composer, a phone has no room for the message being answered.
  const brief = !useIsDesktop() && writing;
  return (
    <Stack style={{ paddingBottom: space.xs, display: cramped ? 'none' : 'flex' }}>
      <Heading ticket={ticket} brief={brief} />
      <ChipRow wraps={!brief}>
        <KeyedChip
          command={shortcuts.status}
          label="Status"
          choices={moves.map((value) => ({
            value,
            ...lookOf(statusLooks, value),
            detail: statusDetails[value],
          }))}
          value={ticket.status}
          onChange={(status) => (status === 'resolved' ? onResolve() : edit({ status, lastSeenItemId }))}
          readOnly={moves.length === 1}
          disabled={disabled}
        />
        <KeyedChip
          command={shortcuts.priority}
          label="Priority"
          choices={priorityChoices}
          shown={lookOf(priorityLooks, ticket.priority)}
          value={ticket.priority}
          onChange={(priority) => edit({ priority })}
          readOnly={closed}
          disabled={disabled}
        />
        <DueChip ticket={ticket} />
        {(mayAssign || !mayTake) && (
          <KeyedChip
            command={shortcuts.assign}
            label="Assignee"
            choices={assignees}
            shown={{ label: assigneeName, icon: User }}
            value={ticket.assigneeUid}
            onChange={(assigneeUid) => edit({ assigneeUid })}
            readOnly={!mayAssign}
            disabled={disabled}
          />
        )}
        {mayTake && (
          <Chip
            label="Assign to me"
            icon={UserPlus}
            color="accent"
            disabled={disabled}
            onPress={() => edit({ assigneeUid: uid })}
          />
        )}
        {followsTicketId && (
          <Chip
            label="Earlier ticket"
            icon={CornerUpLeft}
            onPress={() => open(ticketPlace, { id: followsTicketId })}
          />
        )}
        <Slot name="ticketChip" with={{ ticket }} />
      </ChipRow>
    </Stack>
  );
}
