import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { Text } from 'react-native';

import { ItemBrowser } from '@/components/library/item-browser';
import { ItemPicture } from '@/components/library/item-picture';
import { ErrorBoundary } from '@/components/ui/error-boundary';
import { summarizeItem } from '@/domain/library/item-summary';
import { useItemEditor } from '@/hooks/library/use-item-editor';

import { createFakeApi } from '../../fakes/fake-api';
import { storeItem } from '../../fakes/item-store';
import { respondWithList } from '../../fakes/route';
import { buildDrawingBody, buildUser } from '../../support/builders';
import { renderScreen } from '../../support/render-screen';

jest.mock('@/components/library/item-picture', () => ({ ItemPicture: jest.fn(() => null) }));

const library = <ItemBrowser emptyView={<Text>Empty</Text>} onPressItem={() => {}} />;

async function renderLibrary(itemCount: number) {
  const [api, user] = [createFakeApi(), buildUser()];
  const items = Array.from({ length: itemCount }, (_, index) =>
    storeItem(api.state, user, buildDrawingBody({ title: `Drill ${index}` })),
  );
  api.overrideRoute('GET /items', () => respondWithList(items.map(summarizeItem)));
  // Prefetching is not under test, and would request every item.
  const fetch = (request: Request) =>
    /\/items\/[\da-f]{8}/.test(request.url)
      ? Promise.reject(new Error('Offline'))
      : api.fetch(request);
  const app = await renderScreen(library, { api, user, adapters: { fetch } });
  await screen.findByText('Drill 0');
  return { ...app, items };
}

test('a library of 2,000 items mounts only the cards near the viewport', async () => {
  await renderLibrary(2000);

  expect(screen.getAllByText(/^Drill \d+$/).length).toBeLessThan(50);
});

test('an autosave re-renders only the card of its item', async () => {
  const { services, items } = await renderLibrary(6);
  const { id, updatedAt } = items[0]!;
  jest.mocked(ItemPicture).mockClear();

  await act(() =>
    services.drafts.saveDraft({ id, body: buildDrawingBody(), baseUpdatedAt: updatedAt }),
  );

  const renderedIds = jest.mocked(ItemPicture).mock.calls.map(([{ item }]) => item.id);
  expect(new Set(renderedIds)).toEqual(new Set([id]));
});

test('after a restart with no signal, the first render shows the library', async () => {
  const { api, device } = await renderLibrary(1);
  await waitFor(() => expect(device.files.get('query-cache.json')).toContain('Drill 0'));
  screen.unmount();
  device.setOnline(false);

  await renderScreen(library, { api, device });

  expect(screen.getByText('Drill 0')).toBeOnTheScreen();
});

test('a render error in an editor shows the recovery screen and keeps the draft', async () => {
  function FaultyEditor() {
    const { updateBody } = useItemEditor({
      itemType: 'drawing',
      itemId: undefined,
      createBody: buildDrawingBody,
    });
    const [hasFault, setHasFault] = useState(false);
    useEffect(() => updateBody(buildDrawingBody({ title: 'Edited' })), [updateBody]);
    if (hasFault) throw new Error('Render failed');
    return <Text onPress={() => setHasFault(true)}>Fail</Text>;
  }
  const { services } = await renderScreen(
    <ErrorBoundary onError={() => {}}>
      <FaultyEditor />
    </ErrorBoundary>,
  );
  // React logs an error that a boundary caught.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  await act(async () => fireEvent.press(screen.getByText('Fail')));

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(Object.values(services.drafts.drafts.getState())).toMatchObject([
    { body: { title: 'Edited' } },
  ]);
});
