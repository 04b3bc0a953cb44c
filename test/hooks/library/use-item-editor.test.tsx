import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { useItemEditor } from '@/hooks/library/use-item-editor';

import { createFakeApi } from '../../fakes/fake-api';
import { storeItem } from '../../fakes/item-store';
import { buildDrawingBody, buildUser } from '../../support/builders';
import { renderAppHook } from '../../support/render-screen';
import { startTestApp } from '../../support/test-app';

const editedBody = buildDrawingBody({ title: 'Edited' });

function openEditor(itemId?: string, options = {}) {
  return renderAppHook(
    () => useItemEditor({ itemType: 'drawing', itemId, createBody: buildDrawingBody }),
    options,
  );
}

async function readDraftsAfterRestart({ api, device }) {
  const { services } = await startTestApp({ api, device });
  return Object.values(services.drafts.drafts.getState()).map((draft) => draft?.body);
}

afterEach(() => {
  jest.useRealTimers();
  focusManager.setFocused(undefined);
});

test('autosaves within 10 seconds while edits continue', async () => {
  const { result } = await openEditor();
  jest.useFakeTimers();

  for (let second = 0; second < 10; second += 1) {
    result.current.updateBody(buildDrawingBody({ title: `Edit ${second}` }));
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }

  expect(result.current.hasDraft).toBe(true);
});

test('writes the draft when the app goes to the background', async () => {
  const { result } = await openEditor();
  result.current.updateBody(editedBody);

  await act(async () => focusManager.setFocused(false));

  expect(result.current.hasDraft).toBe(true);
});

test('writes the draft when the editor closes', async () => {
  const app = await openEditor();
  app.result.current.updateBody(editedBody);

  app.unmount();

  expect(await readDraftsAfterRestart(app)).toEqual([editedBody]);
});

test('writes the draft when the session expires', async () => {
  const { result, services, user } = await openEditor();
  result.current.updateBody(editedBody);

  await act(() => services.session.expireToken());
  await act(() => services.account.signIn(user.email));

  expect(result.current.hasDraft).toBe(true);
});

test('leaves no draft when nothing changed', async () => {
  const app = await openEditor();
  app.result.current.updateBody(buildDrawingBody());

  app.unmount();

  expect(await readDraftsAfterRestart(app)).toEqual([]);
});

test('leaves no draft after a save', async () => {
  const app = await openEditor();
  app.result.current.updateBody(editedBody);

  await act(() => app.result.current.saveBody(editedBody));
  app.unmount();

  expect(await readDraftsAfterRestart(app)).toEqual([]);
});

test('opens an existing item with the body that the server stored', async () => {
  const [api, user] = [createFakeApi(), buildUser()];
  const { id } = storeItem(api.state, user, editedBody);

  const { result } = await openEditor(id, { api, user });

  await waitFor(() => expect(result.current.query.data).toEqual(editedBody));
});

test('reopens the draft instead of the stored item', async () => {
  const [api, user] = [createFakeApi(), buildUser()];
  const { id } = storeItem(api.state, user, buildDrawingBody());
  const first = await openEditor(id, { api, user });
  first.result.current.updateBody(editedBody);
  first.unmount();

  const { result } = await openEditor(id, { api, device: first.device });

  expect(result.current.query.data).toEqual(editedBody);
});

test('a save fails when the phone is offline and its storage is full', async () => {
  const { result, device } = await openEditor();
  act(() => device.setOnline(false));
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  const isSaved = await act(() => result.current.saveBody(editedBody));

  expect(isSaved).toBe(false);
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});
