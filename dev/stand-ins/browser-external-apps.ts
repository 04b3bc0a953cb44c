import type { ExternalApps } from '@/types/adapters';

export const browserExternalApps: ExternalApps = {
  async openMap(location) {
    window.alert(`A phone would open its map at: ${location}`);
  },
  async subscribeToCalendar(feedUrl) {
    window.alert(`A phone would subscribe to: ${feedUrl}`);
  },
};
