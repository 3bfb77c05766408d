import type * as Expo from 'expo-notifications';
import { Linking } from 'react-native';
import { androidChannels, pushDataSchema, type PushData } from '@desk/core/model/push';
import type { Notifications, Permission } from './notifications-types';

// Without its native module, as in some builds of Expo Go, the import itself throws.
const loaded: Promise<typeof Expo | undefined> = import('expo-notifications')
  .then(withChannels)
  .catch(() => undefined);

/** For upkeep that the app can do without. */
function ifAble(work: (expo: typeof Expo) => unknown): Promise<void> {
  return loaded
    .then((expo) => expo && work(expo))
    .then(
      () => undefined,
      () => undefined,
    );
}

async function required(): Promise<typeof Expo> {
  const expo = await loaded;
  if (!expo) throw new Error(notifications.whyUnavailable);
  return expo;
}

export const notifications: Notifications = {
  whyUnavailable: 'This build of the app cannot show notifications',
  permission: () => permissionFrom((expo) => expo.getPermissionsAsync()),
  askPermission: () => permissionFrom((expo) => expo.requestPermissionsAsync()),
  openSettings: () => void Linking.openSettings(),

  async show({ title, body, data }) {
    const expo = await required();
    await expo.scheduleNotificationAsync({
      identifier: data.alertId,
      content: { title, body, data, sound: !data.silent },
      trigger: { channelId: androidChannels[data.silent ? 'silent' : 'audible'] },
    });
  },

  async subscribe(offer) {
    if (!offer.expo) return null;
    const { data: token } = await (await required()).getExpoPushTokenAsync();
    return { channel: 'expo', token };
  },
  unsubscribe: async () => (await loaded)?.unregisterForNotificationsAsync(),

  screenWith: (admits) =>
    void ifAble((expo) =>
      expo.setNotificationHandler({
        async handleNotification(notification) {
          const data = dataOf(notification);
          const shown = data !== undefined && admits(data);
          const shouldPlaySound = shown && !data.silent;
          return { shouldShowBanner: shown, shouldShowList: shown, shouldPlaySound, shouldSetBadge: false };
        },
      }),
    ),

  onReceive(listener) {
    const subscription = loaded.then((expo) => expo?.addNotificationReceivedListener(telling(listener)));
    return () => void subscription.then((held) => held?.remove());
  },
  onTap: (listener) =>
    void ifAble((expo) => {
      expo.addNotificationResponseReceivedListener(({ notification }) => telling(listener)(notification));
      const atStart = expo.getLastNotificationResponse();
      if (atStart) telling(listener)(atStart.notification);
    }),
  tapHandled: () => void ifAble((expo) => expo.clearLastNotificationResponse()),

  dismiss: (alertId) =>
    ifAble(async (expo) => {
      if (!alertId) return expo.dismissAllNotificationsAsync();
      for (const shown of await expo.getPresentedNotificationsAsync())
        if (dataOf(shown)?.alertId === alertId) await expo.dismissNotificationAsync(shown.request.identifier);
    }),
  setBadge: (count) => void ifAble((expo) => expo.setBadgeCountAsync(count)),
};

// Android 13 asks for permission only once a channel exists. On iOS these calls do nothing.
async function withChannels(expo: typeof Expo): Promise<typeof Expo> {
  const { HIGH, LOW } = expo.AndroidImportance;
  await Promise.allSettled([
    expo.setNotificationChannelAsync(androidChannels.audible, { name: 'Alerts', importance: HIGH }),
    expo.setNotificationChannelAsync(androidChannels.silent, {
      name: 'Alerts in quiet hours',
      importance: LOW,
      sound: null,
      enableVibrate: false,
    }),
  ]);
  return expo;
}

async function permissionFrom(
  ask: (expo: typeof Expo) => Promise<Expo.NotificationPermissionsStatus>,
): Promise<Permission> {
  const expo = await loaded;
  if (!expo) return 'unavailable';
  const { granted, status, ios } = await ask(expo);
  if (granted || ios?.status === expo.IosAuthorizationStatus.PROVISIONAL) return 'granted';
  return status === expo.PermissionStatus.UNDETERMINED ? 'undecided' : 'denied';
}

function telling(listener: (data: PushData) => void): (notification: Expo.Notification) => void {
  return (notification) => {
    const data = dataOf(notification);
    if (data) listener(data);
  };
}

function dataOf({ request }: Expo.Notification): PushData | undefined {
  return pushDataSchema.safeParse(request.content.data).data;
}
