import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import {
  getNotificationPermission,
  requestNotificationPermission,
} from '@/adapters/notification-permission';
import type { LocalNotifications } from '@/types/local-notifications';

const CHANNEL = { id: 'timer', name: 'Practice timer' };
/** From Android 14, SCHEDULE_EXACT_ALARM is denied by default, and expo-notifications cannot query it. */
const EXACT_ALARM_OPT_IN_API_LEVEL = 34;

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
    // iOS rejects a time that is less than a second away. The other requests must still complete
    // before the next call cancels them.
    await Promise.allSettled(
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

  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_OPT_IN_API_LEVEL
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : undefined,
};
