import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Merge from 'lucide-react-native/icons/merge';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import { useState, type ReactNode } from 'react';
import { unresolvedStatuses, type Ticket } from '@desk/core/model/ticket';
import { gates } from '@desk/core/rules/permissions';
import { isWorked } from '@desk/core/rules/ticket-folders';
import { useAction } from '../../data/change';
import { useOffline } from '../../data/connection';
import { useAllowed } from '../../data/session/store';
import { useCommand } from '../../extend/commands';
import { shortcuts } from '../../extend/shortcuts';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { editTicket, moveOn, SnoozeSheet } from '../tickets';
import { MergeSheet } from './merge-sheet';
import { SpamSheet } from './spam-sheet';

type Shown = 'menu' | 'snooze' | 'merge' | 'spam';

export function MoreActions({ ticket }: { ticket: Ticket }): ReactNode {
  const [shown, setShown] = useState<Shown>();
  const offline = useOffline();
  const isOpen = isWorked(ticket.folder) && ticket.status !== 'closed';
  const maySnooze = isOpen && unresolvedStatuses.includes(ticket.status);
  const mayMerge = useAllowed(gates.resolve) && isOpen;
  const show = (sheet: Shown) => (): void => setShown(sheet);
  const onClose = (): void => setShown(undefined);
  const snooze = useAction(async (snoozedUntil: string | null) => {
    await editTicket(ticket, { folder: 'snoozed', snoozedUntil }, `#${ticket.number} snoozed`);
    await moveOn(ticket.id);
  });
  useCommand(shortcuts.snooze, !offline && maySnooze && show('snooze'));
  useCommand({ group: 'Ticket', label: 'Merge' }, !offline && mayMerge && show('merge'));
  useCommand({ group: 'Ticket', label: 'Mark as spam' }, !offline && isOpen && show('spam'));
  return (
    <>
      {isOpen && (
        <IconButton
          label="More actions"
          icon={Ellipsis}
          disabled={offline}
          busy={snooze.busy}
          onPress={show('menu')}
        />
      )}
      {shown === 'menu' && (
        <Sheet flush title={`#${ticket.number}`} onClose={onClose}>
          {maySnooze && (
            <Row icon={Clock} title="Snooze" detail="Out of the queue for a while" onPress={show('snooze')} />
          )}
          {mayMerge && (
            <Row icon={Merge} title="Merge" detail="Join it to another ticket" onPress={show('merge')} />
          )}
          <Row icon={OctagonX} color="danger" title="Mark as spam" onPress={show('spam')} />
        </Sheet>
      )}
      {shown === 'snooze' && (
        <SnoozeSheet
          title={`Snooze #${ticket.number}`}
          dueAt={ticket.dueAt}
          onChoose={snooze.run}
          onClose={onClose}
        />
      )}
      {shown === 'merge' && <MergeSheet {...{ ticket, onClose }} />}
      {shown === 'spam' && <SpamSheet {...{ ticket, onClose }} />}
    </>
  );
}
