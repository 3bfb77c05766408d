import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useState, type ReactNode } from 'react';
import { ticketChangesSchema, unresolvedStatuses, type Ticket } from '@desk/core/model/ticket';
import { day, hour } from '@desk/core/model/time';
import { useAction } from '../../../data/change';
import { useOffline } from '../../../data/connection';
import { Slot } from '../../../extend/slots';
import { Button } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import { useNow } from '../../../ui/format';
import { Stack } from '../../../ui/layout';
import { MomentField } from '../../../ui/moment-field';
import { Notice } from '../../../ui/notice';
import { Sheet } from '../../../ui/sheet';
import { useForm } from '../../../ui/use-form';
import { dueOf } from '../due';
import { editTicket } from '../edit-ticket';

export function DueChip({ ticket }: { ticket: Ticket }): ReactNode {
  const [open, setOpen] = useState(false);
  const offline = useOffline();
  const due = dueOf(ticket, useNow());
  if (!unresolvedStatuses.includes(ticket.status)) return null;
  return (
    <>
      <Chip
        {...(due ?? { label: 'Due date', icon: AlarmClock, color: 'muted' })}
        disabled={offline}
        onPress={() => setOpen(true)}
      />
      {open && <DueSheet ticket={ticket} onClose={() => setOpen(false)} />}
    </>
  );
}

function DueSheet({ ticket, onClose }: { ticket: Ticket; onClose: () => void }): ReactNode {
  const tomorrow = new Date(Math.ceil(useNow() / hour) * hour + day).toISOString();
  const form = useForm({
    schema: ticketChangesSchema,
    initial: { dueAt: ticket.dueAt ?? tomorrow },
    onSubmit: (valid) => editTicket(ticket, valid, 'Due date set').then(onClose),
  });
  const clear = useAction(() => editTicket(ticket, { dueAt: null }).then(onClose));
  return (
    <Sheet title="Due date" onClose={onClose}>
      <Slot name="dueDetail" with={{ ticket }} />
      <MomentField label="Due" {...form.field('dueAt')} />
      <Notice tone="error" message={form.problem} />
      <Stack gap="s">
        <Button label="Set due date" look="primary" busy={form.busy} onPress={form.submit} />
        {ticket.dueSetByHand && (
          <Button label="Remove due date" busy={clear.busy} onPress={() => clear.run()} />
        )}
      </Stack>
    </Sheet>
  );
}
