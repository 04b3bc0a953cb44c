import * as Notifications from 'expo-notifications';

import { push } from '@/adapters/push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  addNotificationReceivedListener: jest.fn(() => ({ remove() {} })),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));

const data = { subject: 'message', teamId: 'team' };

function buildNotification(trigger, contentData = null) {
  return { request: { trigger, content: { title: 'U14 Red', body: 'Hello', data: contentData } } };
}

test.each([
  [true, 'device-token'],
  [false, null],
])('with permission granted = %s, register gives %s', async (granted, expectedToken) => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
  expect(await push.register()).toBe(expectedToken);
});

test.each([
  [{ granted: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (status, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);
  expect(await push.getPermission()).toBe(expectedPermission);
});

test.each([
  ['APNs', buildNotification({ type: 'push', payload: data })],
  ['FCM', buildNotification({ type: 'push' }, data)],
])('reports and clears the launching tap of a notification from %s', (_name, notification) => {
  Notifications.clearLastNotificationResponse.mockClear();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });
  const listener = jest.fn();
  push.onReceive(listener);
  expect(listener).toHaveBeenCalledWith({ title: 'U14 Red', body: 'Hello', data, isTapped: true });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('ignores a local notification', () => {
  const listener = jest.fn();
  push.onReceive(listener);
  const [receive] = Notifications.addNotificationReceivedListener.mock.lastCall;
  receive(buildNotification({ type: 'timeInterval' }));
  expect(listener).not.toHaveBeenCalled();
});
