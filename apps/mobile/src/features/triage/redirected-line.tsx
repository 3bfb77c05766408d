import Merge from 'lucide-react-native/icons/merge';
import type { ReactNode } from 'react';
import { mergeEvents } from '@desk/core/rules/ticket-merge';
import type { Slots } from '../../extend/slots';
import { Mark } from '../../ui/marks';

export function RedirectedLine({ ticket, item: { event } }: Slots['itemFooter']): ReactNode {
  if (event?.type !== mergeEvents.redirected) return null;
  const label = `Sent to #${event.number}`;
  return event.to === ticket.contactId ? (
    <Mark icon={Merge} label={label} />
  ) : (
    <Mark icon={Merge} color="note" label={`${label} · Hidden from ${ticket.contact.name}`} />
  );
}
