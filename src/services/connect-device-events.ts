import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { NetworkStatus } from '@/types/adapters';

/** Makes React Query's managers the app's one source of network and foreground status. */
export function connectDeviceEvents(network: NetworkStatus): () => void {
  const unsubscribeNetwork = network.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    unsubscribeNetwork();
    appStateSubscription.remove();
  };
}
