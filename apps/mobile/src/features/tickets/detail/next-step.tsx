import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import type { Ticket } from '@desk/core/model/ticket';
import { canChange } from '@desk/core/rules/ticket-changes';
import { useAction } from '../../../data/change';
import { useOffline } from '../../../data/connection';
import { useViewer } from '../../../data/session/store';
import { useCommand } from '../../../extend/commands';
import { Button } from '../../../ui/button';
import { useIsDesktop } from '../../../ui/tokens';
import { editTicket } from '../edit-ticket';

/** The move that usually comes next, within reach of a thumb. */
export function NextStep({ ticket, onResolve }: { ticket: Ticket; onResolve: () => void }): ReactNode {
  const viewer = useViewer();
  const offline = useOffline();
  // Four buttons share a phone's width.
  const hasRoom = useIsDesktop();
  const reopen = useAction(() => editTicket(ticket, { status: 'open' }));
  const isResolved = ticket.status === 'resolved';
  useCommand({ group: 'Ticket', label: 'Reopen' }, isResolved && !offline && (() => reopen.run()));
  if (isResolved)
    return (
      <Button
        label="Reopen"
        icon={hasRoom ? RotateCcw : undefined}
        disabled={offline}
        busy={reopen.busy}
        onPress={() => reopen.run()}
      />
    );
  return (
    canChange(ticket, { status: 'resolved' }, viewer) && (
      <Button label="Resolve" icon={hasRoom ? Check : undefined} disabled={offline} onPress={onResolve} />
    )
  );
}
