import type { ReactNode } from 'react';
import { mailEndpoints } from '@desk/core/api/mail';
import { blockedReason, type ReceivedMail } from '@desk/core/model/mail';
import { change, useAction } from '../../../data/change';
import { open } from '../../../navigation/navigate';
import { Button } from '../../../ui/button';
import { emailInput, TextField } from '../../../ui/field';
import { Divider, Inline } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { useForm } from '../../../ui/use-form';
import { ticketPlace } from '../../tickets';
import { OriginalMail } from '../original-mail';
import { blockSender } from './queries';

export function ReceivedMailSheet({ mail, onClose }: { mail: ReceivedMail; onClose: () => void }): ReactNode {
  const { id, ticketId, reason, kept } = mail;
  const { recoverMail } = mailEndpoints;
  const needsSender = mail.from === '';
  const block = useAction(() => blockSender(mail.from));
  const form = useForm({
    schema: recoverMail.body,
    initial: { from: needsSender ? '' : undefined },
    async onSubmit(body) {
      await change(
        recoverMail,
        { params: { id }, body },
        { topics: ['ledger', 'tickets'], done: 'Mail recovered' },
      );
      onClose();
    },
  });
  function openTicket(id: string): void {
    onClose();
    open(ticketPlace, { id });
  }
  const recoverable = reason !== null && kept;
  return (
    <Sheet tall={kept} title="Received mail" onClose={onClose}>
      <Notice tone="warning" message={reason ?? undefined} />
      {recoverable && needsSender && (
        <TextField
          label="Who sent it"
          {...emailInput}
          {...form.field('from')}
          value={form.values.from ?? ''}
        />
      )}
      <Notice tone="error" message={form.problem} />
      <Inline wrap>
        {recoverable && <Button look="primary" label="Recover" busy={form.busy} onPress={form.submit} />}
        {ticketId !== null && <Button label="Open ticket" onPress={() => openTicket(ticketId)} />}
        {!needsSender && reason !== blockedReason && (
          <Button label="Block sender" busy={block.busy} onPress={() => block.run()} />
        )}
      </Inline>
      <Divider />
      {kept ? (
        <OriginalMail mailId={id} />
      ) : (
        <Text color="muted">The desk has no copy. If it came through your mailbox, it is still there.</Text>
      )}
    </Sheet>
  );
}
