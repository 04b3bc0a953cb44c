import { randomUUID } from 'node:crypto';

import { act, waitFor } from '@testing-library/react-native';

import { useItem } from '@/hooks/library/use-item';
import { type ItemListOptions, useItemList } from '@/hooks/library/use-item-list';
import { getCachedItem } from '@/services/library/item-cache';

import { createFakeApi } from '../../fakes/fake-api';
import { storeItem } from '../../fakes/item-store';
import {
  buildDrawingBody,
  buildPlanBlock,
  buildPlanBody,
  buildUser,
  buildEdit,
} from '../../support/builders';
import { renderAppHook } from '../../support/render-screen';

/** Loads My Library with the drill "Rondo", then goes offline. */
async function renderOfflineList(options?: ItemListOptions) {
  const [api, user] = [createFakeApi(), buildUser()];
  const storedItem = storeItem(api.state, user, buildDrawingBody());
  const renderedTitles: (string[] | undefined)[] = [];
  const app = await renderAppHook(
    () => renderedTitles.push(useItemList(options).data?.map(({ title }) => title)),
    { api, user },
  );
  await waitFor(() => expect(getCachedItem(app.services.queryClient, storedItem.id)).toBeDefined());
  act(() => app.device.setOnline(false));
  return { ...app, storedItem, renderedTitles };
}

test('a drill saved offline is listed first', async () => {
  const { services, renderedTitles } = await renderOfflineList();

  await act(() => services.drafts.queueWrite(buildEdit(buildDrawingBody({ title: 'Overlap' }))));

  expect(renderedTitles.at(-1)).toEqual(['Overlap', 'Rondo']);
});

test('a new drill never leaves the list while it syncs', async () => {
  const { services, device, renderedTitles } = await renderOfflineList();
  await act(() => services.drafts.queueWrite(buildEdit(buildDrawingBody({ title: 'Overlap' }))));
  renderedTitles.length = 0;

  await act(async () => {
    device.setOnline(true);
    await services.drafts.syncWrites();
  });
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));

  expect(new Set(renderedTitles.map(String))).toEqual(new Set(['Overlap,Rondo']));
});

test('a draft replaces the entry of its item', async () => {
  const { services, storedItem, renderedTitles } = await renderOfflineList();

  await act(() =>
    services.drafts.saveDraft(buildEdit(buildDrawingBody({ title: 'Renamed' }), storedItem)),
  );

  expect(renderedTitles.at(-1)).toEqual(['Renamed']);
});

test('a picker omits a draft that was never saved', async () => {
  const { services, renderedTitles } = await renderOfflineList({ isSavedOnly: true });

  await act(() => services.drafts.saveDraft(buildEdit(buildDrawingBody({ title: 'Unsaved' }))));

  expect(renderedTitles.at(-1)).toEqual(['Rondo']);
});

test('an offline plan includes an offline drill and a cached one', async () => {
  const planId = randomUUID();
  const [api, user] = [createFakeApi(), buildUser()];
  const storedItem = storeItem(api.state, user, buildDrawingBody());
  const { services, device, result } = await renderAppHook(
    () => ({ plan: useItem(planId), drill: useItem(storedItem.id) }),
    { api, user },
  );
  await waitFor(() => expect(result.current.drill.data).toBeDefined());
  const drill = buildEdit(buildDrawingBody({ title: 'Overlap' }));
  const blocks = [drill.id, storedItem.id].map((drawingId) => buildPlanBlock({ drawingId }));

  await act(async () => {
    device.setOnline(false);
    await services.drafts.queueWrite(drill);
    await services.drafts.queueWrite({ ...buildEdit(buildPlanBody({ blocks })), id: planId });
  });

  expect(result.current.plan.data).toMatchObject({
    drawings: [{ title: 'Overlap' }, { title: 'Rondo' }],
  });
});
