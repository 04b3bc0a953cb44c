import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { PlaylistBuilderScreen } from '@/screens/playlists/playlist-builder-screen';

import { createFakeApi } from '../../fakes/fake-api';
import { pressButton } from '../../support/actions';
import { buildUser } from '../../support/builders';
import { storeCutClip, storePlaylist } from '../../support/playlists';
import { renderScreen } from '../../support/render-screen';

const mockRenderedTitles = new Set<string>();

// Each row has one summary, so its renders are those of its row.
jest.mock('@/components/playlists/clip-row', () => ({
  ClipSummary({ clip }) {
    mockRenderedTitles.add(clip.title);
    return null;
  },
}));

test('removing a clip renders only the rows whose number changes', async () => {
  const [api, user] = [createFakeApi(), buildUser()];
  const clips = ['Press', 'Overlap', 'Finish'].map((title) => storeCutClip(api, user, title));
  const route = { params: { itemId: storePlaylist(api, user, clips).id } };
  await renderScreen(
    <NavigationContainer>
      <PlaylistBuilderScreen {...{ navigation: {}, route }} />
    </NavigationContainer>,
    { api, user },
  );
  await screen.findByLabelText('Remove clip 3');
  mockRenderedTitles.clear();

  await pressButton('Remove clip 2');

  expect([...mockRenderedTitles]).toEqual(['Finish']);
});
