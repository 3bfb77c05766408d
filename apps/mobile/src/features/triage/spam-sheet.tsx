import type { ReactNode } from 'react';
import { z } from 'zod';
import { triageEndpoints } from '@desk/core/api/triage';
import type { Ticket } from '@desk/core/model/ticket';
import { gates } from '@desk/core/rules/permissions';
import { change } from '../../data/change';
import { useAllowed } from '../../data/session/store';
import { toast } from '../../platform/toast';
import { Group } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Submit } from '../../ui/submit';
import { Text } from '../../ui/text';
import { Toggle } from '../../ui/toggle';
import { useForm } from '../../ui/use-form';
import { editTicket, moveOn } from '../tickets';

const schema = z.object({ block: z.boolean() });

export function SpamSheet({ ticket, onClose }: { ticket: Ticket; onClose: () => void }): ReactNode {
  const { id, number, contact, channel } = ticket;
  const mayBlock = useAllowed(gates.resolve);
  const form = useForm({
    schema,
    initial: { block: false },
    async onSubmit({ block }) {
      await editTicket(ticket, { folder: 'spam' });
      if (block) await change(triageEndpoints.blockSender, { params: { id } }, { topics: ['tickets'] });
      toast(`#${number} marked as spam`);
      onClose();
      await moveOn(id);
    },
  });
  const doubt = channel === 'form' ? ' Anyone can type an address into the form, so it may be innocent.' : '';
  return (
    <Sheet title={`Mark #${number} as spam`} onClose={onClose}>
      <Text color="muted">
        It leaves every queue, and no mail goes to its sender. You can restore it from Spam.
      </Text>
      {mayBlock && (
        <Group>
          <Toggle
            label="Block the sender"
            detail={`Mail from ${contact.email} will make no ticket.${doubt}`}
            {...form.field('block')}
          />
        </Group>
      )}
      <Submit form={form} label="Mark as spam" />
    </Sheet>
  );
}
