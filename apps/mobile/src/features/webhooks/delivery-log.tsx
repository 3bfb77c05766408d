import { useState, type ReactNode } from 'react';
import { webhookEndpoints } from '@desk/core/api/webhooks';
import { day } from '@desk/core/model/time';
import { webhookLimits, type DeliveryState, type Webhook } from '@desk/core/model/webhook';
import { change, useAction } from '../../data/change';
import { useOffline } from '../../data/connection';
import { useEndpoint, usePages } from '../../data/queries';
import { monospace } from '../../platform/monospace';
import { Button } from '../../ui/button';
import { Segmented, type Choice } from '../../ui/choice';
import { CopyField } from '../../ui/copy-field';
import { formatMoment } from '../../ui/format';
import { Stack } from '../../ui/layout';
import { Group, Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { logTopics } from './changes';
import { outcomeOf } from './wording';

const reading = { topics: logTopics, kept: false };

const views: Choice<DeliveryState | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'waiting', label: 'Waiting' },
  { value: 'failed', label: 'Failed' },
];

export function DeliveryLog({ webhook: { id } }: { webhook: Webhook }): ReactNode {
  const [state, setState] = useState<DeliveryState>();
  const [openedId, setOpenedId] = useState<string>();
  const log = usePages(webhookEndpoints.listWebhookDeliveries, { params: { id }, query: { state } }, reading);
  return (
    <Stack gap="s">
      <Text strong heading={2}>
        Deliveries of the last {webhookLimits.logKeptMs / day} days
      </Text>
      <Segmented label="Which deliveries" choices={views} value={state} onChange={setState} />
      <Loaded query={log}>
        {(deliveries) => (
          <Group>
            {deliveries.length === 0 && (
              <Row title="None" detail={state ? undefined : 'Send a test to see one here.'} />
            )}
            {deliveries.map((delivery) => {
              const { label, ...look } = outcomeOf(delivery);
              return (
                <Row
                  key={delivery.id}
                  {...look}
                  title={[delivery.type, delivery.about].filter(Boolean).join(' · ')}
                  detail={label}
                  trailing={
                    <Text size="caption" color="muted">
                      {formatMoment(delivery.createdAt)}
                    </Text>
                  }
                  onPress={() => setOpenedId(delivery.id)}
                />
              );
            })}
          </Group>
        )}
      </Loaded>
      {log.hasMore && <Button label="Show more" onPress={log.loadMore} />}
      {openedId && <DeliverySheet id={openedId} onClose={() => setOpenedId(undefined)} />}
    </Stack>
  );
}

function DeliverySheet({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const delivery = useEndpoint(webhookEndpoints.getWebhookDelivery, { params: { id } }, reading);
  const retry = useAction(() =>
    change(webhookEndpoints.retryWebhookDelivery, { params: { id } }, { topics: logTopics }),
  );
  const offline = useOffline();
  return (
    <Sheet title={delivery.data?.type ?? 'Delivery'} onClose={onClose}>
      <Loaded query={delivery}>
        {({ attempts, nextAttemptAt, body }) => (
          <>
            <Group title="Attempts">
              {attempts.map(({ at, status, problem }, index) => (
                <Row
                  key={index}
                  title={problem ?? `Delivered, with status ${status}`}
                  detail={formatMoment(at)}
                />
              ))}
              {nextAttemptAt && <Row title="Next attempt" detail={formatMoment(nextAttemptAt)} />}
            </Group>
            {attempts.length > 0 && (
              <Button
                label="Send again now"
                busy={retry.busy}
                disabled={offline}
                onPress={() => retry.run()}
              />
            )}
            <Text selectable size="caption" color="muted" style={{ fontFamily: monospace }}>
              webhook-id: {id}
            </Text>
            <CopyField label="Body" value={body} shown={JSON.stringify(JSON.parse(body), null, 2)} />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
