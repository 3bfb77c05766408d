import type { ReactNode } from 'react';
import { webhookEndpoints } from '@desk/core/api/webhooks';
import {
  webhookEvents,
  webhookInputSchema,
  type Webhook,
  type WebhookInput,
  type WebhookWithSecret,
} from '@desk/core/model/webhook';
import { change } from '../../data/change';
import { useOffline } from '../../data/connection';
import { mayLeave } from '../../navigation/use-leave-guard';
import { ChipsField } from '../../ui/chips-field';
import { literalInput, TextField } from '../../ui/field';
import { Group } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Submit } from '../../ui/submit';
import { Toggle } from '../../ui/toggle';
import { editedPart, useForm } from '../../ui/use-form';
import { topics } from './changes';
import { eventNames } from './wording';

const blank: WebhookInput = {
  url: '',
  events: ['ticket.created', 'ticket.resolved'],
  includeNotes: false,
  enabled: true,
};
const eventChoices = webhookEvents.map((value) => ({ value, label: eventNames[value] }));

interface Props {
  webhook?: Webhook;
  onCreated?: (webhook: WebhookWithSecret) => void;
  onClose: () => void;
}

export function WebhookSheet({ webhook, onCreated, onClose }: Props): ReactNode {
  const form = useForm({
    schema: webhookInputSchema,
    initial: webhook ?? blank,
    async onSubmit(body, { typed }) {
      if (webhook) {
        const input = { params: { id: webhook.id }, body: editedPart(body, typed) };
        await change(webhookEndpoints.editWebhook, input, { topics, done: 'Webhook saved' });
      } else {
        const created = await change(webhookEndpoints.createWebhook, { body }, { topics });
        onCreated?.(created);
      }
      onClose();
    },
  });
  return (
    <Sheet
      title={webhook ? 'Edit webhook' : 'New webhook'}
      onClose={() => void mayLeave(form).then((may) => may && onClose())}
    >
      <TextField
        label="Address"
        placeholder="https://example.com/hooks"
        inputMode="url"
        {...literalInput}
        {...form.field('url')}
      />
      <ChipsField label="Events" choices={eventChoices} {...form.field('events')} />
      <Group>
        <Toggle
          label="Include notes"
          detail="Internal notes and resolution notes then leave the desk."
          {...form.field('includeNotes')}
        />
        <Toggle label="Send events" {...form.field('enabled')} />
      </Group>
      <Submit form={form} label="Save" disabled={useOffline()} />
    </Sheet>
  );
}
