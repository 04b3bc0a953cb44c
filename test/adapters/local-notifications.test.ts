import * as Notifications from 'expo-notifications';

import { localNotifications } from '@/adapters/local-notifications';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

// The adapter sets its handler at import, and Jest clears the recorded calls before each test.
const handler = jest.mocked(Notifications.setNotificationHandler).mock.lastCall![0]!;

test('scheduling replaces the earlier notifications', async () => {
  await localNotifications.replaceScheduled([{ title: 'Warm-up', body: 'Next', showAtMs: 5_000 }]);

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Warm-up', body: 'Next', sound: true },
    trigger: { type: 'date', date: 5_000, channelId: 'timer' },
  });
});

test('a rejected notification does not fail the scheduling of the others', async () => {
  jest
    .mocked(Notifications.scheduleNotificationAsync)
    .mockRejectedValueOnce(new Error('time interval must be greater than 0'));
  const notifications = [500, 60_000].map((showAtMs) => ({ title: '', body: '', showAtMs }));

  await expect(localNotifications.replaceScheduled(notifications)).resolves.toBeUndefined();
});

test.each([
  ['date', true],
  ['push', false],
])('in the foreground, a %s notification is shown: %s', async (type, isShown) => {
  const notification = { request: { trigger: { type } } } as Notifications.Notification;
  expect(await handler.handleNotification(notification)).toMatchObject({
    shouldShowBanner: isShown,
    shouldPlaySound: isShown,
  });
});
