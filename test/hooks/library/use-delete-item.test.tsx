import { act, screen, waitFor } from '@testing-library/react-native';

import { useItemList } from '@/hooks/library/use-item-list';
import { useDeleteItem } from '@/hooks/library/use-item-mutations';

import { storeItem } from '../../fakes/item-store';
import { respondWithProblem } from '../../fakes/route';
import { libraryRoutes } from '../../fakes/routes/library';
import { buildDrawingBody, buildEdit } from '../../support/builders';
import { renderAppHook } from '../../support/render-screen';
import { startTestApp } from '../../support/test-app';

const SAVE_ROUTE = 'PUT /items/{id}';

test('deletes a new item with no connection', async () => {
  const edit = buildEdit();
  const { device, services, result } = await renderAppHook(() => useDeleteItem(edit.id));
  act(() => device.setOnline(false));
  await act(() => services.drafts.queueWrite(edit));

  await act(() => result.current.mutateAsync());

  expect(services.session.countUnsyncedChanges()).toBe(0);
});

test('deletes a new item on the server when its first write was in flight', async () => {
  const edit = buildEdit();
  const { api, services, result } = await renderAppHook(() => useDeleteItem(edit.id));
  let releaseWrite;
  const writeGate = new Promise((resolve) => (releaseWrite = resolve));
  api.overrideRoute(SAVE_ROUTE, async (request) => {
    await writeGate;
    return libraryRoutes[SAVE_ROUTE]!(request);
  });
  await act(() => services.drafts.queueWrite(edit));
  await waitFor(() => expect(api.listRequests(SAVE_ROUTE)).toHaveLength(1));

  await act(() => result.current.mutateAsync());
  releaseWrite();

  await waitFor(() => expect(api.state.deletedItemIds).toContain(edit.id));
});

/** Saves a new item, which the server stores without confirming it, and deletes it offline. */
async function deleteUnconfirmedItem() {
  const edit = buildEdit();
  const app = await renderAppHook(() => ({
    deletion: useDeleteItem(edit.id),
    list: useItemList(),
  }));
  app.api.overrideRoute(SAVE_ROUTE, async (request) => {
    await libraryRoutes[SAVE_ROUTE]!(request);
    return respondWithProblem(504, 'internal_error');
  });
  await act(() => app.services.drafts.queueWrite(edit));
  await act(() => app.services.drafts.syncWrites());
  act(() => app.device.setOnline(false));
  await act(() => app.result.current.deletion.mutateAsync());
  return { ...app, itemId: edit.id };
}

test('deletes an unconfirmed item on the server after a restart', async () => {
  const { api, device, user, services, itemId } = await deleteUnconfirmedItem();
  await screen.unmountAsync();
  services.session.stopServices();

  device.setOnline(true);
  await startTestApp({ api, device, user });

  await waitFor(() => expect(api.state.deletedItemIds).toContain(itemId));
});

test('omits an unconfirmed item from the library while its deletion is retried', async () => {
  const { api, device, user, result } = await deleteUnconfirmedItem();
  const otherItem = storeItem(api.state, user, buildDrawingBody());
  api.overrideRoute('DELETE /items/{id}', () => respondWithProblem(503, 'internal_error'));

  act(() => device.setOnline(true));

  await waitFor(() => expect(result.current.list.data).toMatchObject([{ id: otherItem.id }]));
});
