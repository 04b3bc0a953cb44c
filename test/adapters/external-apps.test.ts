import { Linking, Platform } from 'react-native';

import { externalApps } from '@/adapters/external-apps';

const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

test('a location stays text in the URL of the platform map', async () => {
  await externalApps.openMap('Rink #2 & Gym');
  const prefix = Platform.OS === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0';
  expect(openUrl).toHaveBeenCalledWith(`${prefix}?q=Rink%20%232%20%26%20Gym`);
});

test('a feed opens under the webcal scheme', async () => {
  await externalApps.subscribeToCalendar('https://api.drillside.test/feed.ics');
  expect(openUrl).toHaveBeenCalledWith('webcal://api.drillside.test/feed.ics');
});
