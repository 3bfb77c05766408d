import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import type { Ticket } from '@desk/core/model/ticket';
import { useAction } from '../../data/change';
import { useOffline } from '../../data/connection';
import type { Outgoing } from '../../data/drafts/format';
import { inOrder } from '../../data/outbox/order';
import { useUnsent } from '../../data/unsent';
import { useCommand } from '../../extend/commands';
import { goBack } from '../../navigation/navigate';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { askForComposer, moveOn, showInstead, useIsInQueue } from '../tickets';

/** Keeps Undo within reach after a reply has led on to this ticket. */
export function UndoNotice({ ticket }: { ticket: Ticket }): ReactNode {
  const offline = useOffline();
  const last = useUnsent((unsent) => inOrder(unsent).at(-1));
  const row = last && last.ticket.id !== ticket.id && !offline && canBeUndone(last) ? last : undefined;
  const undo = useAction(async ({ id, ticket: earlier }: Outgoing) => {
    await useUnsent.getState().sending?.outbox.recall(id);
    showInstead(earlier.id);
    askForComposer(earlier.id, 'agent_reply');
  });
  useCommand({ group: 'Ticket', label: 'Undo the last reply' }, row && (() => undo.run(row)));
  if (!row) return null;
  const { number } = row.ticket;
  const outcome = row.changes?.status === 'resolved' ? 'resolved' : 'set pending';
  return (
    <Notice
      banner
      icon={Send}
      message={row.state === 'sent' ? `#${number} answered and ${outcome}` : `Answering #${number}…`}
    >
      <Button
        look="quiet"
        label="Undo"
        aria-label={`Undo the reply on #${number}`}
        onPress={() => undo.run(row)}
      />
    </Notice>
  );
}

/** After Resolve, the way on through the queue. */
export function NextNotice({ ticket: { id, status } }: { ticket: Ticket }): ReactNode {
  const next = useAction(async () => (await moveOn(id)) || goBack());
  if (!useIsInQueue(id) || status !== 'resolved') return null;
  return (
    <Notice banner icon={Check} message="Nothing more to do here">
      <Button look="quiet" label="Next ticket" onPress={() => next.run()} />
    </Notice>
  );
}

function canBeUndone({ kind, state, changes }: Outgoing): boolean {
  const ledOn = changes?.status === 'pending' || changes?.status === 'resolved';
  return ledOn && kind === 'agent_reply' && (state === 'queued' || state === 'sent');
}
