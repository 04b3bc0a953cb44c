import type { NetworkStatus } from '@/types/adapters';

export const browserNetwork: NetworkStatus = {
  subscribe(listener) {
    const reportStatus = (): void => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', reportStatus, { signal: subscription.signal });
    window.addEventListener('offline', reportStatus, { signal: subscription.signal });
    reportStatus();
    return () => subscription.abort();
  },
};
