import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SyncNotices } from '@/components/library/sync-notices';
import { ItemDetailScreen } from '@/screens/library/item-detail-screen';
import { LibraryScreen } from '@/screens/library/library-screen';

import { createFakeApi } from '../../fakes/fake-api';
import { storeItem, storeShare } from '../../fakes/item-store';
import { respondWithProblem } from '../../fakes/route';
import { addTeam } from '../../fakes/routes/teams';
import { pressLabel } from '../../support/actions';
import { buildDrawingBody, buildPlanBody, buildUser } from '../../support/builders';
import { renderScreen } from '../../support/render-screen';

const Stack = createNativeStackNavigator();

function queryCard(title: string) {
  return screen.queryByLabelText(new RegExp(`^${title}, `));
}

async function renderLibrary() {
  const [api, user] = [createFakeApi(), buildUser()];
  const team = addTeam(api.state, user);
  const drill = storeItem(
    api.state,
    user,
    buildDrawingBody({ title: 'Pressão alta', tags: ['defence'] }),
  );
  storeItem(api.state, user, buildPlanBody({ title: 'Tuesday' }));
  const app = await renderScreen(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      </Stack.Navigator>
      <SyncNotices />
    </NavigationContainer>,
    { api, user },
  );
  await screen.findByLabelText(/^Tuesday, Plan · 15 min/);
  const edit = {
    id: drill.id,
    body: buildDrawingBody({ title: 'Edited' }),
    baseUpdatedAt: drill.updatedAt,
  };
  return { ...app, team, drill, edit };
}

test('a type chip narrows the list', async () => {
  await renderLibrary();

  await pressLabel('Drills');

  expect(queryCard('Tuesday')).not.toBeOnTheScreen();
  expect(queryCard('Pressão alta')).toBeOnTheScreen();
});

test('search works offline and ignores case and accents', async () => {
  const { device } = await renderLibrary();
  act(() => device.setOnline(false));

  fireEvent.changeText(screen.getByLabelText('Search My Library'), ' PRESSAO');

  await waitFor(() => expect(queryCard('Tuesday')).not.toBeOnTheScreen());
  expect(queryCard('Pressão alta')).toBeOnTheScreen();
});

test('marks a save that waits for a connection', async () => {
  const { device, services, edit } = await renderLibrary();
  act(() => device.setOnline(false));

  await act(() => services.drafts.queueWrite(edit));

  expect(screen.getByLabelText(/^Edited, .*Waiting to sync$/)).toBeOnTheScreen();
});

test('an item that was deleted elsewhere says so and leaves the list', async () => {
  const { api, drill } = await renderLibrary();
  api.state.deletedItemIds.add(drill.id);
  api.override('GET /items', () => respondWithProblem(503, 'service_unavailable'));

  await pressLabel(/^Pressão alta, /);
  await screen.findByText('No longer available');
  await pressLabel('Back');

  expect(queryCard('Tuesday')).toBeOnTheScreen();
  expect(queryCard('Pressão alta')).not.toBeOnTheScreen();
});

test('discarding a draft restores the saved version', async () => {
  const { services, edit } = await renderLibrary();
  await act(() => services.drafts.saveDraft(edit));

  await pressLabel(/^Edited, .*Draft$/);
  await pressLabel('More actions');
  await pressLabel('Discard changes');
  await pressLabel('Discard changes');

  expect(await screen.findByRole('heading', { name: 'Pressão alta' })).toBeOnTheScreen();
});

test('a failed delete keeps the item and says why', async () => {
  const { device, api, drill } = await renderLibrary();
  await pressLabel(/^Pressão alta, /);
  await pressLabel('More actions');
  await pressLabel('Delete');
  act(() => device.setOnline(false));

  await pressLabel('Delete');

  expect(await screen.findByText(/Can’t reach Drillside/)).toBeOnTheScreen();
  expect(api.state.items.has(drill.id)).toBe(true);
});

test('a save of a deleted item can be moved to a new item', async () => {
  const { api, services, edit } = await renderLibrary();
  api.state.deletedItemIds.add(edit.id);
  await act(() => services.drafts.queueWrite(edit));

  await pressLabel('Keep as a new item');

  await waitFor(() => expect(services.session.countUnsynced()).toBe(0));
  expect([...api.state.items.values()].at(-1)).toMatchObject({ title: 'Edited' });
});

test('stopping a share says first what it changes', async () => {
  const { api, drill, team } = await renderLibrary();
  storeShare(api.state, drill, team.id, 'team');
  await pressLabel(/^Pressão alta, /);
  await pressLabel('Share');

  await pressLabel('Nobody on this team');
  expect(screen.getByText('This leaves the library of U14 Red.')).toBeOnTheScreen();
  await pressLabel('Stop sharing');

  await screen.findByText('No longer shared with U14 Red');
  expect(api.state.shares).toEqual([]);
});
