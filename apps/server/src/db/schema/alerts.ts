import type { Alert } from '@desk/core/model/alert';
import type { Push, RemoteChannel } from '@desk/core/model/push';

export interface AlertsTables {
  alerts: Omit<Alert, 'read'> & { read: number };
  /** Alerts to the whole team. A member's row in `alerts` with the same id takes one's place. */
  team_alerts: Omit<Alert, 'recipientUid' | 'read' | 'notice'> & {
    workspaceId: string;
    causedBy: string;
    sample: number;
  };
  /** `formerPrefs` is JSON. */
  alert_readers: { memberUid: string; readUpTo: string; formerPrefs: string };
  /** A member without a row has every kind on and no quiet hours. */
  notification_prefs: {
    memberUid: string;
    /** Comma-separated, so that a kind added later starts on. */
    mutedKinds: string;
    quietStart: string | null;
    quietEnd: string | null;
    timeZone: string;
  };
  /** A session has at most one, and an address belongs to the session that registered it last. */
  push_devices: {
    id: string;
    workspaceId: string;
    memberUid: string;
    sessionId: string;
    channel: RemoteChannel;
    address: string;
    sealedKeys: string | null;
  };
  pushes: Omit<Push, 'silent'> & {
    workspaceId: string;
    alertId: string;
    /** Outlives the device, so that the alert can still be explained. */
    deviceId: string;
    silent: number;
    receiptId: string | null;
  };
}
