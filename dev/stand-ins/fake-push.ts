import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PushGateway, PushNotification, PushPermission } from '@/types/push';

const TOKEN = 'fake-push-token';
/** Set this key to `denied` to try the app with notifications refused. */
const PERMISSION_KEY = 'dev/push-permission';

declare global {
  /** Call it from the browser's console or from React Native DevTools. */
  function fireTestNotification(notification?: Partial<PushNotification>): void;
}

const listeners = new Set<(notification: PushNotification) => void>();

globalThis.fireTestNotification = (notification) => {
  const defaults = { title: 'Drillside', body: 'This is a test.', data: null, isTapped: false };
  listeners.forEach((listener) => listener({ ...defaults, ...notification }));
};

async function getPermission(): Promise<PushPermission> {
  const permission = await AsyncStorage.getItem(PERMISSION_KEY);
  return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
}

/** Grants permission without a prompt, and delivers only what `fireTestNotification` fires. */
export const fakePush: PushGateway = {
  getPermission,
  async requestToken() {
    if ((await getPermission()) === 'denied') return null;
    await AsyncStorage.setItem(PERMISSION_KEY, 'granted');
    return TOKEN;
  },
  onReceive(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
