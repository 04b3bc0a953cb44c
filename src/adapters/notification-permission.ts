import * as Notifications from 'expo-notifications';

import type { PushPermission } from '@/types/push';

/**
 * From Android 13, `granted` is only the runtime permission. `status` also covers the app's switch
 * in the system settings, and is `denied` before the first prompt.
 */
function toPermission(response: Notifications.NotificationPermissionsStatus): PushPermission {
  const { status, granted, canAskAgain } = response;
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export async function getNotificationPermission(): Promise<PushPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

/** Creates `channel` first, because Android shows no prompt for an app without one. */
export async function requestNotificationPermission(channel: {
  id: string;
  name: string;
}): Promise<boolean> {
  await Notifications.setNotificationChannelAsync(channel.id, {
    name: channel.name,
    importance: Notifications.AndroidImportance.HIGH,
  });
  return toPermission(await Notifications.requestPermissionsAsync()) === 'granted';
}
