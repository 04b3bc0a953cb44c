import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { buildDrawingBody, buildUser } from '../../support/builders';
import { createTestApp, startTestApp } from '../../support/test-app';

async function startWithDraft() {
  const app = await startTestApp();
  await app.services.drafts.saveDraft({
    id: randomUUID(),
    body: buildDrawingBody(),
    baseUpdatedAt: null,
  });
  return app;
}

async function expireSession({ api, services }) {
  api.state.userIdsByToken.clear();
  await services.api.GET('/me');
}

test('opens signed in without a connection', async () => {
  const { api, device, user, stopServices } = await startTestApp();
  stopServices();
  device.setOnline(false);

  const { services } = await startTestApp({ api, device });

  expect(services.session.store.getState()).toEqual({ status: 'signedIn', user });
});

test('an expired session signs out and remembers the address', async () => {
  const app = await startTestApp();

  await expireSession(app);

  expect(app.services.session.store.getState()).toEqual({
    status: 'signedOut',
    expiredEmail: app.user.email,
  });
});

test('no service keeps running when the session expires while services start', async () => {
  const { session } = (await createTestApp()).services;
  const laterService = { startService: jest.fn(async () => {}), stopService: jest.fn() };
  session.registerServices(
    { startService: session.expireToken, stopService: jest.fn() },
    laterService,
  );

  await session.restoreUser();

  expect(laterService.startService).not.toHaveBeenCalled();
  expect(session.store.getState().status).toBe('signedOut');
});

test('drafts return when the user of an expired session signs in again', async () => {
  const app = await startWithDraft();
  await expireSession(app);

  await app.services.account.signIn(app.user.email);

  expect(app.services.session.countUnsyncedChanges()).toBe(1);
});

test('another user sees none of the drafts of an expired session', async () => {
  const app = await startWithDraft();
  const otherUser = buildUser();
  await expireSession(app);
  app.api.createToken(otherUser);

  await app.services.account.signIn(otherUser.email);

  expect(app.services.drafts.drafts.getState()).toEqual({});
});

test('signing out offline deletes everything of the user from the phone', async () => {
  const { services, device } = await startWithDraft();
  services.queryClient.setQueryData(['teams'], []);
  await waitFor(() => expect(device.files.size).toBe(1));
  device.setOnline(false);

  await services.account.signOut();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await device.adapters.tokenStore.readToken()).toBeNull();
  expect(device.files.size).toBe(0);
  expect(services.queryClient.getQueryCache().getAll()).toEqual([]);
});

test('signing out revokes the token on the server', async () => {
  const { services, api } = await startTestApp();

  await services.account.signOut();

  await waitFor(() => expect(api.state.userIdsByToken.size).toBe(0));
});
