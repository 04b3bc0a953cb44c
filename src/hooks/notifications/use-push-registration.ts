import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useAdapters, useServices } from '@/context/services-context';
import { usePushPermission } from '@/hooks/notifications/use-push-permission';
import { unwrap } from '@/services/api/unwrap';

const MAX_RETRY_COUNT = 5;

/** Gives the server this phone's token once permission is granted, and again at each launch. */
export function usePushRegistration(): void {
  const { api } = useServices();
  const { push } = useAdapters();
  const { permission } = usePushPermission();
  const { mutate: registerToken } = useMutation({
    async mutationFn() {
      const token = await push.requestToken();
      if (token === null) return;
      const platform = Platform.OS === 'ios' ? 'ios' : 'android';
      await unwrap(api.PUT('/me/push-token', { body: { token, platform } }));
    },
    networkMode: 'online',
    retry: MAX_RETRY_COUNT,
  });

  useEffect(() => {
    if (permission === 'granted') registerToken();
  }, [permission, registerToken]);
}
