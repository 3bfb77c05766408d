import type { ReactNode } from 'react';
import type { Alert } from '@desk/core/model/alert';
import type { AlertDelivery } from '@desk/core/model/push';
import { formatMoment } from '../../ui/format';
import { Stack } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { useDelivery } from './queries';
import { Steps } from './steps';

const outcomes: Record<AlertDelivery['outcome'], string> = {
  pushed: 'Pushed',
  quiet_hours: 'Pushed without sound',
  waiting: 'On its way',
  refused: 'Push refused',
  no_device: 'No device to push to',
  muted: 'Muted',
  not_sent: 'Not pushed',
};

export function DeliverySheet({ alert, onClose }: { alert: Alert; onClose: () => void }): ReactNode {
  const delivery = useDelivery(alert.id);
  return (
    <Sheet title={(delivery.data && outcomes[delivery.data.outcome]) ?? 'What happened'} onClose={onClose}>
      <Stack>
        <Text>{alert.text}</Text>
        <Text size="small" color="muted">
          {formatMoment(alert.createdAt)}
        </Text>
      </Stack>
      <Loaded query={delivery}>{({ steps }) => <Steps steps={steps} />}</Loaded>
    </Sheet>
  );
}
