// Stands in for expo-notifications and the system behind it. `system` is the test's handle on the phone.
jest.mock('expo-notifications', () => {
  const received = new Set();
  const tapped = new Set();
  const subscribe = (listeners) => (listener) => (
    listeners.add(listener),
    { remove: () => listeners.delete(listener) }
  );
  const permission = async () => ({ status: system.status, granted: system.status === 'granted' });
  let handler;

  const system = {
    status: 'undetermined',
    /** What the user answers when asked. */
    answer: 'granted',
    /** Null in a build that cannot get one. */
    token: 'ExponentPushToken[phone]',
    registered: false,
    channels: {},
    tray: [],
    badge: 0,
    lastTap: null,
    /** Delivers to the app in front, whose handler decides. */
    async arrive(content, channelId, identifier = String(Math.random())) {
      const notification = { request: { identifier, content } };
      const { shouldShowList, shouldPlaySound } = await handler.handleNotification(notification);
      if (shouldShowList) system.tray.push({ ...notification, channelId, sounded: shouldPlaySound });
      for (const listener of received) listener(notification);
    },
    tap(content) {
      system.lastTap = { notification: { request: { content } } };
      for (const listener of tapped) listener(system.lastTap);
    },
  };

  return {
    __esModule: true,
    system,
    AndroidImportance: { LOW: 4, HIGH: 6 },
    IosAuthorizationStatus: { PROVISIONAL: 3 },
    PermissionStatus: { UNDETERMINED: 'undetermined' },
    getPermissionsAsync: permission,
    requestPermissionsAsync() {
      if (system.status === 'undetermined') system.status = system.answer;
      return permission();
    },
    async getExpoPushTokenAsync() {
      if (!system.token) throw new Error('No "projectId" found.');
      system.registered = true;
      return { type: 'expo', data: system.token };
    },
    unregisterForNotificationsAsync: async () => void (system.registered = false),
    setNotificationChannelAsync: async (id, channel) => void (system.channels[id] = channel),
    setNotificationHandler: (given) => void (handler = given),
    scheduleNotificationAsync: ({ identifier, content, trigger }) =>
      system.arrive(content, trigger.channelId, identifier),
    addNotificationReceivedListener: subscribe(received),
    addNotificationResponseReceivedListener: subscribe(tapped),
    getLastNotificationResponse: () => system.lastTap,
    clearLastNotificationResponse: () => void (system.lastTap = null),
    getPresentedNotificationsAsync: async () => system.tray,
    dismissNotificationAsync: async (id) =>
      void (system.tray = system.tray.filter(({ request }) => request.identifier !== id)),
    dismissAllNotificationsAsync: async () => void (system.tray = []),
    setBadgeCountAsync: async (count) => void (system.badge = count),
  };
});
