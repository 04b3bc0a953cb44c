import { Linking, Platform } from 'react-native';

import type { ExternalApps } from '@/types/adapters';

export const externalApps: ExternalApps = {
  async openMap(location) {
    const prefix = Platform.OS === 'ios' ? 'https://maps.apple.com/?q=' : 'geo:0,0?q=';
    await Linking.openURL(prefix + encodeURIComponent(location));
  },
  async subscribeToCalendar(feedUrl) {
    await Linking.openURL(feedUrl.replace(/^https?:/, 'webcal:'));
  },
};
