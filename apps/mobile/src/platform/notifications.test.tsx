const data = { alertId: 'a', kind: 'assigned', ticketId: 't', recipientUid: 'u', silent: false };

beforeEach(() => jest.resetModules());

it('tells of the tap that started the app', async () => {
  jest.requireMock('expo-notifications').system.tap({ data });
  const { notifications } = jest.requireActual('./notifications');
  expect(await new Promise((resolve) => notifications.onTap(resolve))).toEqual(data);
});

it('works on without the native module', async () => {
  jest.doMock('expo-notifications', () => {
    throw new Error("Cannot find native module 'ExpoPushTokenManager'");
  });
  const { notifications } = jest.requireActual('./notifications');
  notifications.onTap(() => undefined);
  notifications.screenWith(() => true);
  notifications.onReceive(() => undefined)();
  notifications.setBadge(1);
  await Promise.all([notifications.dismiss(), notifications.unsubscribe()]);
  expect([await notifications.permission(), await notifications.askPermission()]).toEqual([
    'unavailable',
    'unavailable',
  ]);
  await expect(notifications.subscribe({ expo: true })).rejects.toThrow('cannot show notifications');
});
