import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import type { Services } from '@/services/create-services';

import { createFakeApi } from '../../fakes/fake-api';
// What version 1.0.0 stored for a coach who worked offline. Do not edit it: add a migration.
import fixture from '../../fixtures/device-1.0.0.json';
import { pressButton } from '../../support/actions';
import { renderApp } from '../../support/render-app';
import { createTestDevice } from '../../support/test-adapters';
import { startTestApp } from '../../support/test-app';

const user = fixture.asyncStorage['session/user'];

const RECORD_GETTERS: Record<string, (services: Services) => unknown> = {
  drafts: ({ drafts }) => drafts.drafts.getState(),
  'item-writes': ({ drafts }) => drafts.writes.getState(),
  'plan-links': ({ planLinks }) => planLinks.links.getState(),
  outbox: ({ chat }) => chat.outbox.state.getState(),
  'composer-drafts': ({ chat }) => chat.composerDrafts.state.getState(),
  uploads: ({ uploads }) => uploads.records.getState(),
  rsvps: ({ rsvpQueue }) => rsvpQueue.rsvps.getState(),
  timer: ({ timer }) => timer.records.getState(),
  'playlist-downloads': ({ playlistDownloads }) => playlistDownloads.records.getState(),
  'watched-marks': ({ watchedMarks }) => watchedMarks.pendingMarks.getState(),
};

function listFixtureRecords(storeName: string) {
  return Object.entries(fixture.asyncStorage)
    .filter(([key]) => key.startsWith(`user/${user.id}/${storeName}/`))
    .map(([, record]) => record);
}

/** The options that start the app on an offline device with the fixture's data. */
async function restoreDevice() {
  const api = createFakeApi();
  const device = createTestDevice(api);
  device.setOnline(false);
  await device.adapters.tokenStore.writeToken(api.createToken(user));
  for (const [key, value] of Object.entries(fixture.asyncStorage))
    await AsyncStorage.setItem(key, JSON.stringify(value));
  for (const [name, value] of Object.entries(fixture.files))
    device.files.set(name, JSON.stringify(value));
  for (const uri of fixture.mediaUris) device.mediaFiles.set(uri, new Uint8Array(8));
  return { api, device };
}

test.each(Object.entries(RECORD_GETTERS))(
  'opens every record of the store %s whole',
  async (storeName, getRecords) => {
    const { services } = await startTestApp(await restoreDevice());

    const records = listFixtureRecords(storeName);
    expect(getRecords(services)).toEqual(
      Object.fromEntries(records.map((record) => [record.id, record])),
    );
  },
);

test('finds the uploads’ and downloads’ files', async () => {
  const { services } = await startTestApp(await restoreDevice());
  const keys = fixture.mediaUris.map((uri) => uri.replace(/^.*\/|\.\w+$/g, ''));

  const uris = await Promise.all(keys.map((key) => services.mediaSources.getUri(key)));

  expect(uris).toEqual(fixture.mediaUris);
});

test('sends the queued writes once it is online', async () => {
  const { api, device } = await startTestApp(await restoreDevice());

  device.setOnline(true);

  await waitFor(() =>
    expect([...api.state.items.values()].map(({ title }) => title).sort()).toEqual([
      'High press',
      'Tuesday practice',
    ]),
  );
});

test('renders the Hub from the stored query cache', async () => {
  await renderApp(await restoreDevice());

  await pressButton(/^U14 Red/);

  expect(await screen.findByRole('button', { name: /^Next: Practice/ })).toBeOnTheScreen();
  expect(screen.getByText('Sam Okafor: Bring water')).toBeOnTheScreen();
});
