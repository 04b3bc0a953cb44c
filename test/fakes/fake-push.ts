import type { PushGateway, PushNotification, PushPermission } from '@/types/push';

export function createFakePush() {
  const listeners = new Set<(notification: PushNotification) => void>();
  const controls = {
    permission: 'undetermined' as PushPermission,
    /** The result of the system's permission prompt. */
    promptResult: 'granted' as PushPermission,
    /** The tapped notification that starts the app. */
    launchNotification: undefined as PushNotification | undefined,
    fireNotification: (notification: PushNotification) =>
      listeners.forEach((listener) => listener(notification)),
  };
  const gateway: PushGateway = {
    getPermission: async () => controls.permission,
    async requestToken() {
      if (controls.permission === 'undetermined') controls.permission = controls.promptResult;
      return controls.permission === 'granted' ? 'test-push-token' : null;
    },
    onReceive(listener) {
      listeners.add(listener);
      if (controls.launchNotification) listener(controls.launchNotification);
      return () => void listeners.delete(listener);
    },
  };
  return { controls, gateway };
}
