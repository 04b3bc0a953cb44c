import type { LocalNotifications } from '@/types/local-notifications';

import { fakePush } from './fake-push';

let timeoutIds: ReturnType<typeof setTimeout>[] = [];

async function hasPermission(): Promise<boolean> {
  return (await fakePush.getPermission()) !== 'denied';
}

/** Writes each notification to the console when it is due. */
export const browserLocalNotifications: LocalNotifications = {
  requestPermission: hasPermission,
  hasPermission,
  async replaceScheduled(notifications) {
    timeoutIds.forEach(clearTimeout);
    timeoutIds = notifications.map(({ title, body, showAtMs }) =>
      setTimeout(() => console.info(`Notification: ${title}. ${body}`), showAtMs - Date.now()),
    );
  },
};
