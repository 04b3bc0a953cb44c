import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../fakes/fake-api';
import { storeItem } from '../fakes/item-store';
import { addTeam } from '../fakes/routes/teams';
import { pressButton } from '../support/actions';
import { buildPlanBlock, buildPlanBody, buildUser } from '../support/builders';
import { renderApp } from '../support/render-app';

const pendingRejections: ((error: Error) => void)[] = [];

/** Restarts online, against a server that never answers, once `cachedText` has been persisted. */
async function restartWithStalledServer({ api, device }, cachedText: string) {
  await waitFor(() => expect(device.files.get('query-cache.json')).toContain(cachedText));
  screen.unmount();
  const fetch = () => new Promise<Response>((_resolve, reject) => pendingRejections.push(reject));
  await renderApp({ api, device, adapters: { fetch } });
}

// A pending request's timeout would keep Jest alive.
afterEach(() => pendingRejections.splice(0).forEach((reject) => reject(new Error('Test ended'))));

test('a Hub seen before has its content on the first render', async () => {
  const [api, user] = [createFakeApi(), buildUser()];
  addTeam(api.state, user);
  const app = await renderApp({ api, user });
  await pressButton(/^U14 Red/);
  await restartWithStalledServer(app, 'upcomingEvents');

  fireEvent.press(await screen.findByRole('button', { name: /^U14 Red/ }));

  expect(screen.getByText('No upcoming events')).toBeOnTheScreen();
});

test('a plan seen before has its blocks on the first render', async () => {
  const [api, user] = [createFakeApi(), buildUser()];
  const blocks = [buildPlanBlock({ name: 'Passing square' })];
  storeItem(api.state, user, buildPlanBody({ title: 'Tuesday', blocks }));
  const app = await renderApp({ api, user });
  await pressButton(/^Tuesday/);
  await screen.findByText('Passing square');
  await restartWithStalledServer(app, 'Passing square');

  fireEvent.press(await screen.findByRole('button', { name: /^Tuesday/ }));

  expect(screen.getByText('Passing square')).toBeOnTheScreen();
});
