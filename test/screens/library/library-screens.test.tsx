import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SyncNotices } from '@/components/library/sync-notices';
import { ItemDetailScreen } from '@/screens/library/item-detail-screen';
import { LibraryScreen } from '@/screens/library/library-screen';

import { createFakeApi } from '../../fakes/fake-api';
import { storeItem } from '../../fakes/item-store';
import { respondWithProblem } from '../../fakes/route';
import { addTeam } from '../../fakes/routes/teams';
import { pressLabel } from '../../support/actions';
import { buildDrawingBody, buildPlanBody, buildUser } from '../../support/builders';
import { renderScreen } from '../../support/render-screen';

const Stack = createNativeStackNavigator();

function queryCard(title: string) {
  return screen.queryByLabelText(new RegExp(`^${title}, `));
}

async function openDeleteSheet() {
  await pressLabel('More actions');
  await pressLabel('Delete');
}

async function renderLibrary() {
  const [api, user] = [createFakeApi(), buildUser()];
  addTeam(api.state, user);
  const drill = storeItem(
    api.state,
    user,
    buildDrawingBody({ title: 'Pressão alta', tags: ['defence'] }),
  );
  storeItem(api.state, user, buildPlanBody({ title: 'Tuesday', date: '2027-03-02' }));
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
  return { ...app, drill, edit };
}

test("a plan's card shows its date", async () => {
  await renderLibrary();

  expect(screen.getByText('Tue 2 Mar')).toBeOnTheScreen();
});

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

test('an item that was deleted elsewhere leaves the list once opened', async () => {
  const { api, drill } = await renderLibrary();
  api.state.deletedItemIds.add(drill.id);
  api.overrideRoute('GET /items', () => respondWithProblem(503, 'service_unavailable'));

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

test('duplicating stores a copy', async () => {
  const { api } = await renderLibrary();
  await pressLabel(/^Pressão alta, /);
  await pressLabel('More actions');

  await pressLabel('Duplicate');

  await screen.findByText('Copy added to My Library');
  expect(
    [...api.state.items.values()].filter(({ title }) => title === 'Pressão alta'),
  ).toHaveLength(2);
});

test('deleting returns to the library, without the item', async () => {
  await renderLibrary();
  await pressLabel(/^Pressão alta, /);
  await openDeleteSheet();

  await pressLabel('Delete');

  await screen.findByLabelText(/^Tuesday, /);
  expect(queryCard('Pressão alta')).not.toBeOnTheScreen();
});

test('a failed delete keeps the item and shows the error', async () => {
  const { device, api, drill } = await renderLibrary();
  await pressLabel(/^Pressão alta, /);
  await openDeleteSheet();
  act(() => device.setOnline(false));

  await pressLabel('Delete');

  expect(await screen.findByText(/Can’t reach Drillside/)).toBeOnTheScreen();
  expect(api.state.items.has(drill.id)).toBe(true);
});

test('the error of a failed delete is cleared when its sheet closes', async () => {
  const { device } = await renderLibrary();
  await pressLabel(/^Pressão alta, /);
  await openDeleteSheet();
  act(() => device.setOnline(false));
  await pressLabel('Delete');
  await screen.findByText(/Can’t reach Drillside/);

  await pressLabel('Cancel');
  await openDeleteSheet();

  expect(screen.queryByText(/Can’t reach Drillside/)).not.toBeOnTheScreen();
});

test('a save of a deleted item can be moved to a new item', async () => {
  const { api, services, edit } = await renderLibrary();
  api.state.deletedItemIds.add(edit.id);
  await act(() => services.drafts.queueWrite(edit));

  await pressLabel('Keep as a new item');

  await waitFor(() => expect(services.session.countUnsyncedChanges()).toBe(0));
  expect([...api.state.items.values()].at(-1)).toMatchObject({ title: 'Edited' });
});
