import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '@/types/adapters';

export const network: NetworkStatus = {
  // `isConnected` is null while unknown, which counts as online.
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
