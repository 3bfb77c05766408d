import Lock from 'lucide-react-native/icons/lock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { emailKey } from '@desk/core/model/fields';
import type { Ticket } from '@desk/core/model/ticket';
import type { Envelope } from '@desk/core/model/timeline';
import { useAction } from '../../data/change';
import { useOffline } from '../../data/connection';
import type { Slots } from '../../extend/slots';
import { Button } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { Mark } from '../../ui/marks';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { DeliveryLine } from './delivery-line';
import { changeCc, useRecipients } from './queries';

const OriginalSheet = lazy(() => import('./original-sheet'));

export function MailFooter({ ticket, item }: Slots['itemFooter']): ReactNode {
  const { delivery, envelope } = item;
  return (
    <>
      {envelope?.newParticipant && <NewParticipant ticket={ticket} address={envelope.from} />}
      {envelope?.withoutContact && item.kind !== 'internal_note' && (
        <Mark icon={Lock} color="note" label="Hidden from the customer, who did not get it" />
      )}
      {delivery && <DeliveryLine {...{ ticket, item, delivery }} />}
      {!delivery && envelope?.mailId && <Origin envelope={envelope} mailId={envelope.mailId} />}
    </>
  );
}

function NewParticipant({ ticket, address }: { ticket: Ticket; address: string }): ReactNode {
  const { data } = useRecipients(ticket);
  const offline = useOffline();
  const add = useAction(() => changeCc(ticket, { add: [address] }));
  const isIn = data && [data.to, ...data.cc].map(emailKey).includes(emailKey(address));
  return (
    <Notice
      tone={isIn ? 'info' : 'warning'}
      icon={UserPlus}
      message={isIn ? 'New participant, who now gets replies' : 'New participant, who gets no replies'}
    >
      {!isIn && ticket.status !== 'closed' && (
        <Button look="quiet" label="Add to CC" disabled={offline} busy={add.busy} onPress={() => add.run()} />
      )}
    </Notice>
  );
}

// Anyone can put any name on a mail, so the address stands beside it.
function Origin({ envelope: { from, cc }, mailId }: { envelope: Envelope; mailId: string }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <Inline style={{ marginBottom: -space.m, marginTop: -space.s, marginRight: -space.m }}>
      <Text size="caption" color="muted" numberOfLines={2} style={{ flex: 1 }}>
        {cc.length > 0 ? `${from}\nCC ${cc.join(', ')}` : from}
      </Text>
      <Button look="quiet" label="Original" onPress={() => setOpen(true)} />
      {open && (
        <Suspense>
          <OriginalSheet mailId={mailId} onClose={() => setOpen(false)} />
        </Suspense>
      )}
    </Inline>
  );
}
