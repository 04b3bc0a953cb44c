import * as Notifications from 'expo-notifications';

import { push } from '@/adapters/push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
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
  ['granted', 'device-token'],
  ['denied', null],
])('with the permission %s, register resolves to %s', async (status, expectedToken) => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status });
  expect(await push.requestToken()).toBe(expectedToken);
});

test('register creates the Android channel before it prompts', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });
  await push.requestToken();
  const [channelCallIndex] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [promptCallIndex] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelCallIndex).toBeLessThan(promptCallIndex);
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  // Android 13 before the first prompt, then with the permission but notifications switched off.
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('maps the permission %j to %s', async (status, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);
  expect(await push.getPermission()).toBe(expectedPermission);
});

test.each([
  ['APNs', buildNotification({ type: 'push', payload: data })],
  ['FCM', buildNotification({ type: 'push' }, data)],
])('reports and clears the launching tap of a notification from %s', (_name, notification) => {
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
