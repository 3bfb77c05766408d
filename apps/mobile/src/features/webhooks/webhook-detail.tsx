import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState, type ReactNode } from 'react';
import type { Webhook, WebhookWithSecret } from '@desk/core/model/webhook';
import { useAction } from '../../data/change';
import { useOffline } from '../../data/connection';
import { Button } from '../../ui/button';
import { CopyField } from '../../ui/copy-field';
import { formatMoment } from '../../ui/format';
import { Inline, Stack } from '../../ui/layout';
import { Group, Row } from '../../ui/row';
import { Body } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { deleteWebhook, replaceSecret, sendTest } from './changes';
import { DeliveryLog } from './delivery-log';
import { WebhookSheet } from './webhook-sheet';
import { healthOf } from './wording';

interface Props {
  webhook: Webhook;
  /** Known only just after it was made. */
  secret?: string;
  onSecret: (webhook: WebhookWithSecret) => void;
  onClose: () => void;
}

export function WebhookDetail({ webhook, secret, onSecret, onClose }: Props): ReactNode {
  const [editing, setEditing] = useState(false);
  const disabled = useOffline();
  const test = useAction(sendTest);
  const remove = useAction(deleteWebhook);
  const rotate = useAction(async () => {
    const rotated = await replaceSecret(webhook);
    if (rotated) onSecret(rotated);
  });
  const { label, ...look } = healthOf(webhook);
  return (
    <Body>
      <Stack gap="m">
        <Inline style={{ marginLeft: -space.m }}>
          <Button look="quiet" icon={ArrowLeft} label="All webhooks" onPress={onClose} />
        </Inline>
        <Group>
          <Row {...look} title={webhook.url} detail={label} />
        </Group>
        <Inline wrap>
          <Button
            label="Send a test"
            busy={test.busy}
            disabled={disabled}
            onPress={() => test.run(webhook)}
          />
          <Button label="Edit" onPress={() => setEditing(true)} />
          <Button label="Replace the secret" disabled={disabled} onPress={() => rotate.run()} />
          <Button look="danger" label="Delete" disabled={disabled} onPress={() => remove.run(webhook)} />
        </Inline>
        {secret && (
          <CopyField label="Signing secret" hint="Copy it now. It is not shown again." value={secret} />
        )}
        {webhook.oldSecretUntil && (
          <Text size="small" color="muted">
            The old secret signs too until {formatMoment(webhook.oldSecretUntil)}.
          </Text>
        )}
      </Stack>
      <DeliveryLog webhook={webhook} />
      {editing && <WebhookSheet webhook={webhook} onClose={() => setEditing(false)} />}
    </Body>
  );
}
