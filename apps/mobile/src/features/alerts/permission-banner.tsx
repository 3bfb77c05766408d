import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { notifications } from '../../platform/notifications';
import type { Permission } from '../../platform/notifications-types';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { askPermission, useThisDevice } from './this-device';

export const permissionTexts: Record<Permission, string> = {
  granted: 'Notifications are allowed.',
  denied: 'Notifications off — enable in Settings',
  undecided: 'Get notified of new alerts',
  unavailable: notifications.whyUnavailable,
};

export function PermissionBanner({ banner }: { banner?: boolean }): ReactNode {
  const permission = useThisDevice((device) => device.permission);
  // Over the list it would be a notice that nobody can act on, for ever.
  if (!permission || permission === 'granted' || (permission === 'unavailable' && banner)) return null;
  const message = permissionTexts[permission];
  if (permission === 'undecided') {
    return (
      <Notice {...{ message, banner }} icon={Bell}>
        <Button look="quiet" label="Turn on" onPress={() => void askPermission()} />
      </Notice>
    );
  }
  return (
    <Notice {...{ message, banner }} tone="warning" icon={BellOff}>
      {permission === 'denied' && notifications.openSettings && (
        <Button look="quiet" label="Open Settings" onPress={notifications.openSettings} />
      )}
    </Notice>
  );
}
