import type { LocalNotifications } from '@/types/local-notifications';

let timeoutIds: ReturnType<typeof setTimeout>[] = [];

/** Writes each notification to the console when it is due. */
export const browserLocalNotifications: LocalNotifications = {
  requestPermission: async () => true,
  hasPermission: async () => true,
  async replaceScheduled(notifications) {
    timeoutIds.forEach(clearTimeout);
    timeoutIds = notifications.map(({ title, body, showAtMs }) =>
      setTimeout(() => console.info(`Notification: ${title}. ${body}`), showAtMs - Date.now()),
    );
  },
};
