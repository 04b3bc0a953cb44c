import * as Notifications from 'expo-notifications';

import type { LocalNotifications } from '@/types/local-notifications';

const CHANNEL_ID = 'timer';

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
  async requestPermission() {
    // Android shows no permission prompt for an app without a channel. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Practice timer',
      importance: Notifications.AndroidImportance.HIGH,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async replaceScheduled(notifications) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Promise.all(
      notifications.map(({ title, body, showAtMs }) =>
        Notifications.scheduleNotificationAsync({
          content: { title, body, sound: true },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: showAtMs,
            channelId: CHANNEL_ID,
          },
        }),
      ),
    );
  },
};
