import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { DownloadRow } from '@/components/playlists/download-row';
import { PlaylistPlayer } from '@/components/playlists/playlist-player';
import { WatchedGrid } from '@/components/playlists/watched/watched-grid';
import { usePlaylistDownloads } from '@/hooks/playlists/use-playlist-downloads';
import { PlaylistBuilderScreen } from '@/screens/playlists/playlist-builder-screen';

import { createFakeApi } from '../../fakes/fake-api';
import { addTeam } from '../../fakes/routes/teams';
import { pressButton } from '../../support/actions';
import { buildUser } from '../../support/builders';
import { storeCutClip, storePlaylist } from '../../support/playlists';
import { renderAppHook, renderScreen } from '../../support/render-screen';

function createPlaylist(titles) {
  const [api, user] = [createFakeApi(), buildUser()];
  const clips = titles.map((title) => storeCutClip(api, user, title));
  return { api, user, clips, playlist: storePlaylist(api, user, clips) };
}

async function renderBuilder(titles) {
  const { api, user, clips, playlist } = createPlaylist(titles);
  const navigation = { goBack: jest.fn() };
  const route = { params: { itemId: playlist.id } };
  const { services } = await renderScreen(
    <NavigationContainer>
      <PlaylistBuilderScreen {...{ navigation, route }} />
    </NavigationContainer>,
    {
      api,
      user,
    },
  );
  return { api, services, clips, playlist, navigation };
}

describe('builder', () => {
  test('saves the order that the accessibility actions set', async () => {
    const { api, clips, playlist } = await renderBuilder(['Press', 'Finish']);

    fireEvent(await screen.findByLabelText('Reorder clip 2'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    fireEvent.press(screen.getByLabelText('Save'));

    await waitFor(() =>
      expect(api.state.items.get(playlist.id).clipIds).toEqual([clips[1].id, clips[0].id]),
    );
  });

  test('does not save a playlist without clips', async () => {
    const { navigation } = await renderBuilder(['Press']);

    fireEvent.press(await screen.findByLabelText('Remove clip 1'));
    fireEvent.press(screen.getByLabelText('Save'));

    expect(await screen.findByText('Add at least one clip')).toBeOnTheScreen();
    expect(navigation.goBack).not.toHaveBeenCalled();
  });

  test('offers to share with a team of the playlist’s sport, not the current team', async () => {
    const { api, user, playlist } = createPlaylist(['Press']);
    addTeam(api.state, user, { name: 'A Wolves', sport: 'hockey' });
    addTeam(api.state, user, { name: 'U14 Red', sport: playlist.sport });
    await renderScreen(
      <NavigationContainer>
        <PlaylistBuilderScreen navigation={{}} route={{ params: { itemId: playlist.id } }} />
      </NavigationContainer>,
      { api, user },
    );

    await pressButton('Share');

    expect(await screen.findByRole('radio', { name: /^U14 Red/ })).toBeChecked();
  });

  test('asks about unsaved changes on Android’s back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderBuilder(['Press', 'Finish']);
    await pressButton('Remove clip 1');
    const [, handleBackPress] = addListener.mock.lastCall;

    act(() => void handleBackPress());

    expect(await screen.findByText('Unsaved changes')).toBeOnTheScreen();
  });

  test('keeps unsaved changes as a draft when it closes', async () => {
    const { services, clips, playlist } = await renderBuilder(['Press', 'Finish']);
    const { drafts } = services.drafts;
    const onDraftChange = jest.fn();
    drafts.subscribe((records) => onDraftChange(records[playlist.id]?.body.clipIds));
    fireEvent.press(await screen.findByLabelText('Remove clip 1'));

    screen.rerender(<></>);

    await waitFor(() => expect(onDraftChange).toHaveBeenCalledWith([clips[1].id]));
  });
});

test('loads the next clip, and no later one, while the first plays', async () => {
  const { api, user, clips, playlist } = createPlaylist(['Press', 'Switch', 'Finish']);

  const { device } = await renderScreen(
    <NavigationContainer>
      <PlaylistPlayer playlist={playlist} isLandscape={false} onClose={jest.fn()} />
    </NavigationContainer>,
    { api, user },
  );

  await waitFor(() =>
    expect(device.tracks).toMatchObject([
      { uri: expect.stringContaining(clips[0].videoKey), rate: 1 },
      { uri: expect.stringContaining(clips[1].videoKey), rate: 0 },
    ]),
  );
});

test('renders one page of a grid of 100 clips and 200 players', async () => {
  const clipIds = Array.from({ length: 100 }, (_, index) => `clip-${index}`);
  const players = Array.from({ length: 200 }, (_, index) => ({
    userId: `user-${index}`,
    displayName: `Player ${index}`,
    jerseyNumber: null,
    watchedIndexes: [0, 20],
  }));
  await renderScreen(<WatchedGrid team={{ clipIds, players }} clips={[]} onRefresh={jest.fn()} />);

  fireEvent.press(await screen.findByLabelText('Later clips'));

  expect(screen.getByLabelText('Player 0, clip 21: Watched')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Player 0, clip 1: Watched')).toBeNull();
  expect(screen.queryByText('Player 199')).toBeNull();
});

test('stops listing a download when its files are evicted', async () => {
  const { api, user, clips, playlist } = createPlaylist(['Press']);
  const { result, services } = await renderAppHook(usePlaylistDownloads, { api, user });
  await act(() => services.playlistDownloads.downloadPlaylist(playlist));
  expect(result.current).toHaveLength(1);

  await act(() => services.mediaSources.removeDownloads([clips[0].videoKey]));

  expect(result.current).toEqual([]);
});

test('asks before it downloads over mobile data', async () => {
  const { api, user, playlist } = createPlaylist(['Press']);
  const { adapters, device } = await renderScreen(<DownloadRow playlist={playlist} />, {
    api,
    user,
  });
  act(() => device.setCellular(true));

  fireEvent.press(await screen.findByRole('button', { name: /^Download,/ }));
  const confirmButton = await screen.findByRole('button', { name: 'Use mobile data' });
  expect(adapters.mediaFileStore.downloadFile).not.toHaveBeenCalled();
  fireEvent.press(confirmButton);

  await waitFor(() => expect(adapters.mediaFileStore.downloadFile).toHaveBeenCalled());
});
