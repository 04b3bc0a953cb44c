import NetInfo from '@react-native-community/netinfo';

import type { NetworkType } from '@/types/media-adapters';

export const networkType: NetworkType = {
  subscribe: (listener) => NetInfo.addEventListener(({ type }) => listener(type === 'cellular')),
};
