import { act, waitFor } from '@testing-library/react-native';

import { useDeleteItem } from '@/hooks/library/use-item-mutations';

import { libraryRoutes } from '../../fakes/routes/library';
import { buildEdit } from '../../support/builders';
import { renderAppHook } from '../../support/render-screen';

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
