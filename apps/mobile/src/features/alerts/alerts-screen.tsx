import Bell from 'lucide-react-native/icons/bell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import type { Alert } from '@desk/core/model/alert';
import { useAction } from '../../data/change';
import { useOffline } from '../../data/connection';
import { open } from '../../navigation/navigate';
import { Button, IconButton } from '../../ui/button';
import { useNow } from '../../ui/format';
import { Stack } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { widths } from '../../ui/tokens';
import { AlertRow } from './alert-row';
import { DeliverySheet } from './delivery-sheet';
import { markAllRead } from './open-alert';
import { PermissionBanner } from './permission-banner';
import { preferencesPlace } from './places';
import { useAlerts, useUnreadCount } from './queries';

export function AlertsScreen(): ReactNode {
  const alerts = useAlerts();
  const anyUnread = useUnreadCount() > 0;
  const offline = useOffline();
  const now = useNow();
  const [explained, setExplained] = useState<Alert>();
  const readAll = useAction(() => markAllRead(alerts.data?.[0]?.id));
  const actions = (
    <>
      {anyUnread && (
        <Button
          look="quiet"
          label="Mark all read"
          busy={readAll.busy}
          disabled={offline}
          onPress={() => readAll.run()}
        />
      )}
      <IconButton
        label="Notification preferences"
        icon={SlidersHorizontal}
        onPress={() => open(preferencesPlace)}
      />
    </>
  );
  return (
    <Stack grow style={{ maxWidth: widths.reading }}>
      <Screen title="Alerts" actions={actions}>
        <PermissionBanner banner />
        <List
          pages={alerts}
          row={(alert) => <AlertRow alert={alert} now={now} onExplain={setExplained} />}
          empty={
            <Empty
              icon={Bell}
              title="No alerts"
              hint="Assignments, customer replies and mentions will appear here."
            />
          }
        />
        {explained && <DeliverySheet alert={explained} onClose={() => setExplained(undefined)} />}
      </Screen>
    </Stack>
  );
}
