import Clock from 'lucide-react-native/icons/clock';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import type { ReactNode } from 'react';
import type { Ticket } from '@desk/core/model/ticket';
import { useAction } from '../../data/change';
import { useOffline } from '../../data/connection';
import { useCommand } from '../../extend/commands';
import { Button } from '../../ui/button';
import { formatMoment } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { editTicket } from '../tickets';

/** Why the ticket is in no queue, and the way back. */
export function FolderNotice({ ticket }: { ticket: Ticket }): ReactNode {
  const { folder, snoozedUntil } = ticket;
  const offline = useOffline();
  const back = useAction(() => editTicket(ticket, { folder: 'inbox' }));
  const isSpam = folder === 'spam';
  const isAway = isSpam || folder === 'snoozed';
  const label = isSpam ? 'Not spam' : 'Wake now';
  useCommand({ group: 'Ticket', label }, isAway && !offline && (() => back.run()));
  if (!isAway) return null;
  const until = snoozedUntil ? formatMoment(snoozedUntil) : 'the customer answers';
  return (
    <Notice
      banner
      tone={isSpam ? 'warning' : 'info'}
      icon={isSpam ? OctagonX : Clock}
      message={isSpam ? 'Marked as spam' : `Snoozed until ${until}`}
    >
      <Button look="quiet" label={label} disabled={offline} busy={back.busy} onPress={() => back.run()} />
    </Notice>
  );
}
