import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import type { Ticket } from '@desk/core/model/ticket';
import { messageKinds } from '@desk/core/model/timeline';
import { messageDraftIn } from '../../data/drafts/draft';
import { inOrder, needsAttention } from '../../data/outbox/order';
import { useUnsent } from '../../data/unsent';
import { Mark } from '../../ui/marks';
import { sendingLooks } from '../tickets';

export function UnsentMarks({ ticket: { id } }: { ticket: Ticket }): ReactNode {
  const hasDraft = useUnsent((unsent) => messageKinds.some((kind) => messageDraftIn(unsent, kind, id)));
  const state = useUnsent((unsent) => {
    const rows = inOrder(unsent).filter((row) => row.ticket.id === id && row.state !== 'sent');
    return (rows.find(needsAttention) ?? rows[0])?.state;
  });
  return (
    <>
      {hasDraft && <Mark label="Draft" icon={Pencil} color="accent" />}
      {state && <Mark {...sendingLooks[state]} />}
    </>
  );
}
