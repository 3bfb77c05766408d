import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { emailField } from '@desk/core/model/fields';
import type { Recipients } from '@desk/core/model/mail';
import type { Ticket } from '@desk/core/model/ticket';
import { addressesIn } from '@desk/core/rules/imported-contact';
import { useAction } from '../../data/change';
import { IconButton } from '../../ui/button';
import { emailInput, TextField } from '../../ui/field';
import { Group, Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Submit } from '../../ui/submit';
import { space } from '../../ui/tokens';
import { useForm } from '../../ui/use-form';
import { changeCc } from './queries';

interface Props {
  ticket: Ticket;
  recipients: Recipients;
  onClose: () => void;
}

// Mail programs copy an address as "Kim <kim@example.com>".
const schema = z.object({
  add: z
    .string()
    .transform((text) => addressesIn(text).join())
    .pipe(emailField),
});

export default function CcSheet({ ticket, recipients, onClose }: Props): ReactNode {
  const form = useForm({
    schema,
    initial: { add: '' },
    onSubmit: ({ add }) => changeCc(ticket, { add: [add] }),
  });
  const remove = useAction((address: string) => changeCc(ticket, { remove: [address] }));
  return (
    <Sheet title="Who gets replies" onClose={onClose}>
      <Group>
        <Row title={recipients.to} detail="The contact" />
        {recipients.cc.map((address) => (
          <Row
            key={address}
            title={address}
            detail="CC"
            trailing={
              <IconButton
                label={`Remove ${address}`}
                icon={X}
                disabled={remove.busy}
                onPress={() => remove.run(address)}
                style={{ marginRight: -space.s }}
              />
            }
          />
        ))}
      </Group>
      <TextField
        label="Address to copy"
        hint="They get every reply on this ticket from now on, and never a note."
        {...emailInput}
        onSubmitEditing={form.submit}
        {...form.field('add')}
      />
      <Submit form={form} label="Add to CC" />
    </Sheet>
  );
}
