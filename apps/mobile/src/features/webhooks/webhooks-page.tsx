import Plus from 'lucide-react-native/icons/plus';
import WebhookIcon from 'lucide-react-native/icons/webhook';
import { useState, type ReactNode } from 'react';
import { webhookEndpoints } from '@desk/core/api/webhooks';
import type { Webhook, WebhookWithSecret } from '@desk/core/model/webhook';
import { useEndpoint } from '../../data/queries';
import { Button } from '../../ui/button';
import { Group, Row } from '../../ui/row';
import { Body } from '../../ui/screen';
import { Empty, Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { topics } from './changes';
import { WebhookDetail } from './webhook-detail';
import { WebhookSheet } from './webhook-sheet';
import { healthOf } from './wording';

export default function WebhooksPage(): ReactNode {
  const webhooks = useEndpoint(webhookEndpoints.listWebhooks, {}, { topics, kept: false });
  const [opened, setOpened] = useState<Pick<WebhookWithSecret, 'id'> & { secret?: string }>();
  const [adding, setAdding] = useState(false);
  const webhook = webhooks.data?.items.find(({ id }) => id === opened?.id);
  return (
    <>
      {webhook ? (
        <WebhookDetail
          webhook={webhook}
          secret={opened?.secret}
          onSecret={setOpened}
          onClose={() => setOpened(undefined)}
        />
      ) : (
        <Loaded query={webhooks}>
          {({ items }) => <WebhookList webhooks={items} onOpen={setOpened} onAdd={() => setAdding(true)} />}
        </Loaded>
      )}
      {adding && <WebhookSheet onCreated={setOpened} onClose={() => setAdding(false)} />}
    </>
  );
}

interface ListProps {
  webhooks: Webhook[];
  onOpen: (webhook: Webhook) => void;
  onAdd: () => void;
}

function WebhookList({ webhooks, onOpen, onAdd }: ListProps): ReactNode {
  const about = 'A webhook posts each event to your address, signed by the Standard Webhooks specification.';
  if (webhooks.length === 0)
    return (
      <Empty
        icon={WebhookIcon}
        title="No webhooks yet"
        hint={about}
        action={{ label: 'Add a webhook', onPress: onAdd }}
      />
    );
  return (
    <Body>
      <Text color="muted">{about}</Text>
      <Group
        title="Webhooks"
        action={<Button look="quiet" icon={Plus} label="Add a webhook" onPress={onAdd} />}
      >
        {webhooks.map((webhook) => {
          const { label, ...look } = healthOf(webhook);
          return (
            <Row
              key={webhook.id}
              leads
              {...look}
              title={webhook.url}
              detail={label}
              onPress={() => onOpen(webhook)}
            />
          );
        })}
      </Group>
    </Body>
  );
}
