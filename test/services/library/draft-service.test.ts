import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ItemBody } from '@/contracts/api.gen';

import { storeItem, storeShare } from '../../fakes/item-store';
import { respondWithProblem } from '../../fakes/route';
import { libraryRoutes } from '../../fakes/routes/library';
import { addMember, addTeam } from '../../fakes/routes/teams';
import {
  buildClipBody,
  buildDrawingBody,
  buildPlanBlock,
  buildPlanBody,
  buildPlaylistBody,
  buildUser,
  buildEdit,
} from '../../support/builders';
import { startTestApp, type TestApp } from '../../support/test-app';

const SAVE_ROUTE = 'PUT /items/{id}';

async function saveAndSync({ services: { drafts } }: TestApp, edit) {
  await drafts.queueWrite(edit);
  await drafts.syncWrites();
}

function listSavedIds({ api }: TestApp) {
  return api.listRequests(SAVE_ROUTE).map(({ path }) => path.replace('/items/', ''));
}

/** Stores `body` as the item of a colleague who shares it with the user's team. */
function storeColleagueItem({ api, user }: TestApp, body: ItemBody) {
  const colleague = buildUser({ displayName: 'Sam Staff' });
  const team = addTeam(api.state, user);
  addMember(api.state, team, colleague, 'staff');
  const item = storeItem(api.state, colleague, body);
  return { colleague, team, item, share: storeShare(api.state, item, team.id, 'team') };
}

afterEach(() => jest.useRealTimers());

test('a draft is never sent', async () => {
  const app = await startTestApp();

  await app.services.drafts.saveDraft(buildEdit());
  await app.services.drafts.syncWrites();

  expect(listSavedIds(app)).toEqual([]);
});

test('a draft that breaks a limit survives a restart', async () => {
  const { api, device, services } = await startTestApp();
  const edit = buildEdit(buildPlanBody({ title: '', blocks: [buildPlanBlock({ minutes: 0 })] }));
  await services.drafts.saveDraft(edit);

  const restartedApp = await startTestApp({ api, device });

  expect(restartedApp.services.drafts.drafts.getState()[edit.id]).toMatchObject(edit);
});

test('a draft with a broken structure is skipped, and the others load', async () => {
  const { api, device, services } = await startTestApp();
  const validEdit = buildEdit();
  await services.drafts.saveDraft(validEdit);
  await services.drafts.saveDraft(buildEdit(buildDrawingBody({ frames: 'none' as never })));

  const restartedApp = await startTestApp({ api, device });

  expect(Object.keys(restartedApp.services.drafts.drafts.getState())).toEqual([validEdit.id]);
});

test('after an offline restart, reconnecting sends the drill before its plan', async () => {
  const { api, device, services, stopServices } = await startTestApp();
  device.setOnline(false);
  const drill = buildEdit();
  const plan = buildEdit(buildPlanBody({ blocks: [buildPlanBlock({ drawingId: drill.id })] }));
  await services.drafts.queueWrite(plan);
  await services.drafts.queueWrite(drill);
  stopServices();
  const restartedApp = await startTestApp({ api, device });

  device.setOnline(true);
  await restartedApp.services.drafts.syncWrites();

  expect(listSavedIds(restartedApp)).toEqual([drill.id, plan.id]);
  expect(restartedApp.services.session.countUnsyncedChanges()).toBe(0);
});

test('sends the saved version and keeps a later draft of the same item', async () => {
  const { api, device, services } = await startTestApp();
  const edit = buildEdit();
  device.setOnline(false);
  await services.drafts.queueWrite(edit);
  await services.drafts.saveDraft({ ...edit, body: buildDrawingBody({ title: 'Half done' }) });

  device.setOnline(true);
  await services.drafts.syncWrites();

  expect(api.state.items.get(edit.id)?.title).toBe('Rondo');
  expect(services.drafts.drafts.getState()[edit.id]?.body.title).toBe('Half done');
});

test('a save made while an earlier one is in flight is sent too', async () => {
  const app = await startTestApp();
  const edit = buildEdit();
  const restoreRoute = app.api.overrideRoute(SAVE_ROUTE, async (request) => {
    restoreRoute();
    await app.services.drafts.queueWrite({ ...edit, body: buildDrawingBody({ title: 'Newer' }) });
    return libraryRoutes[SAVE_ROUTE]!(request);
  });

  await saveAndSync(app, edit);

  expect(app.api.state.items.get(edit.id)?.title).toBe('Newer');
});

test('a save made while a new item is in flight is based on the stored item', async () => {
  const app = await startTestApp();
  const edit = buildEdit();
  app.api.overrideRoute(SAVE_ROUTE, async (request) => {
    await app.services.drafts.queueWrite({ ...edit, body: buildDrawingBody({ title: 'Newer' }) });
    app.device.setOnline(false);
    return libraryRoutes[SAVE_ROUTE]!(request);
  });

  await saveAndSync(app, edit);

  expect(app.services.drafts.writes.getState()[edit.id]?.baseUpdatedAt).toBe(
    app.api.state.items.get(edit.id)!.updatedAt,
  );
});

test('retries automatically after a server error', async () => {
  const app = await startTestApp();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const restoreRoute = app.api.overrideRoute(SAVE_ROUTE, () =>
    respondWithProblem(503, 'service_unavailable'),
  );
  await saveAndSync(app, buildEdit());

  restoreRoute();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(app.api.state.items.size).toBe(1);
});

test('a gate blocks a clip and its playlist, but not other items', async () => {
  const app = await startTestApp();
  const [clip, drill] = [buildEdit(buildClipBody()), buildEdit()];
  app.services.drafts.addSyncGate(({ itemType }) => itemType !== 'clip');

  for (const edit of [clip, buildEdit(buildPlaylistBody({ clipIds: [clip.id] })), drill]) {
    await saveAndSync(app, edit);
  }

  expect(listSavedIds(app)).toEqual([drill.id]);
});

test('names the colleague whose edit a save replaced', async () => {
  const app = await startTestApp();
  const { colleague, item } = storeColleagueItem(app, buildDrawingBody());
  storeItem(app.api.state, colleague, buildDrawingBody({ title: 'Sam’s version' }), item.id);

  await saveAndSync(app, buildEdit(buildDrawingBody(), item));

  expect(app.services.drafts.notice.getState()).toMatchObject({
    type: 'overwrote',
    edit: { editorName: 'Sam Staff' },
  });
});

test('replacing the user’s own earlier save is no conflict', async () => {
  const app = await startTestApp();
  const edit = buildEdit(
    buildDrawingBody(),
    storeItem(app.api.state, app.user, buildDrawingBody()),
  );

  await saveAndSync(app, edit);
  await saveAndSync(app, edit);

  expect(app.services.drafts.notice.getState()).toBeNull();
});

test('a refused write stays stored and is not sent again', async () => {
  const app = await startTestApp();
  const edit = buildEdit();
  app.api.state.deletedItemIds.add(edit.id);

  await saveAndSync(app, edit);
  await app.services.drafts.syncWrites();

  expect(listSavedIds(app)).toEqual([edit.id]);
  expect(app.services.drafts.writes.getState()[edit.id]?.refusal?.status).toBe(410);
});

test('a write survives a session that expires while it is sent', async () => {
  const app = await startTestApp();
  app.api.state.userIdsByToken.clear();
  await saveAndSync(app, buildEdit());

  await app.services.account.signIn(app.user.email);
  await app.services.drafts.syncWrites();

  expect(app.api.state.items.size).toBe(1);
});

test('with full storage, a save still succeeds through the server', async () => {
  const app = await startTestApp();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await app.services.drafts.queueWrite(buildEdit());

  expect(app.api.state.items.size).toBe(1);
});

test('a drill added to a colleague’s plan is reported and not shared automatically', async () => {
  const app = await startTestApp();
  const { item: plan } = storeColleagueItem(app, buildPlanBody());
  const drill = storeItem(app.api.state, app.user, buildDrawingBody());

  await saveAndSync(
    app,
    buildEdit(buildPlanBody({ blocks: [buildPlanBlock({ drawingId: drill.id })] }), plan),
  );

  expect(app.services.drafts.notice.getState()?.type).toBe('addedOwnChildren');
  expect(app.api.listRequests('POST /shares')).toEqual([]);
});

test('a draft with a newer store version counts as unsynced', async () => {
  const { api, device, user } = await startTestApp();
  await AsyncStorage.setItem(`user/${user.id}/drafts/2/${randomUUID()}`, '{}');

  const restartedApp = await startTestApp({ api, device });

  expect(restartedApp.services.session.countUnsyncedChanges()).toBe(1);
});

test('a response that arrives after sign-out stays out of the cache', async () => {
  const app = await startTestApp();
  app.api.overrideRoute(SAVE_ROUTE, async (request) => {
    const response = await libraryRoutes[SAVE_ROUTE]!(request);
    await app.services.account.signOut();
    return response;
  });

  await saveAndSync(app, buildEdit());

  expect(app.services.queryClient.getQueryCache().getAll()).toEqual([]);
});
