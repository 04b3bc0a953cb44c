import * as Notifications from 'expo-notifications';

import {
  getNotificationPermission,
  requestNotificationPermission,
} from '@/adapters/notification-permission';
import type { LocalNotifications } from '@/types/local-notifications';

const CHANNEL = { id: 'timer', name: 'Practice timer' };

// In the foreground the app presents a push itself, so only local notifications are shown.
Notifications.setNotificationHandler({
  async handleNotification({ request: { trigger } }) {
    const isLocal = !(trigger && 'type' in trigger && trigger.type === 'push');
    return {
      shouldShowBanner: isLocal,
      shouldPlaySound: isLocal,
      shouldShowList: false,
      shouldSetBadge: false,
    };
  },
});

export const localNotifications: LocalNotifications = {
  requestPermission: () => requestNotificationPermission(CHANNEL),

  hasPermission: async () => (await getNotificationPermission()) === 'granted',

  async replaceScheduled(notifications) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Promise.all(
      notifications.map(({ title, body, showAtMs }) =>
        Notifications.scheduleNotificationAsync({
          content: { title, body, sound: true },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: showAtMs,
            channelId: CHANNEL.id,
          },
        }),
      ),
    );
  },
};
