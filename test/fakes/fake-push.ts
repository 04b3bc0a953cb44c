import type { PushGateway, PushNotification, PushPermission } from '@/types/push';

export function createFakePush() {
  const listeners = new Set<(notification: PushNotification) => void>();
  const phone = {
    permission: 'undetermined' as PushPermission,
    /** What the user answers when the system asks. */
    answer: 'granted' as PushPermission,
    /** The tapped notification that starts the app. */
    launchNotification: undefined as PushNotification | undefined,
    fireNotification: (notification: PushNotification) =>
      listeners.forEach((listener) => listener(notification)),
  };
  const gateway: PushGateway = {
    getPermission: async () => phone.permission,
    async register() {
      if (phone.permission === 'undetermined') phone.permission = phone.answer;
      return phone.permission === 'granted' ? 'test-push-token' : null;
    },
    onReceive(listener) {
      listeners.add(listener);
      if (phone.launchNotification) listener(phone.launchNotification);
      return () => void listeners.delete(listener);
    },
  };
  return { phone, gateway };
}
