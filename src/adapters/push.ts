import * as Notifications from 'expo-notifications';

import {
  getNotificationPermission,
  requestNotificationPermission,
} from '@/adapters/notification-permission';
import type { PushGateway, PushNotification } from '@/types/push';

/** The id is the `defaultChannel` of the expo-notifications plugin in app.json. */
const CHANNEL = { id: 'team', name: 'Team updates' };

/** Returns undefined for a local notification, such as the practice timer's. */
function readPushNotification(
  { request: { content, trigger } }: Notifications.Notification,
  isTapped: boolean,
): PushNotification | undefined {
  if (!trigger || !('type' in trigger) || trigger.type !== 'push') return undefined;
  // On iOS, `content.data` is filled only for the payloads of Expo's own push service.
  const data = trigger.payload ?? content.data;
  return { title: content.title ?? '', body: content.body ?? '', data, isTapped };
}

export const push: PushGateway = {
  async requestToken() {
    if (!(await requestNotificationPermission(CHANNEL))) return null;
    return String((await Notifications.getDevicePushTokenAsync()).data);
  },

  onReceive(listener) {
    function reportNotification(notification: Notifications.Notification, isTapped: boolean): void {
      const pushNotification = readPushNotification(notification, isTapped);
      if (pushNotification) listener(pushNotification);
    }
    function reportTap(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      reportNotification(response.notification, true);
    }

    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        reportNotification(notification, false),
      ),
      Notifications.addNotificationResponseReceivedListener(reportTap),
    ];
    reportTap(Notifications.getLastNotificationResponse());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  getPermission: getNotificationPermission,
};
