import { appendClip, createPlaylistBody } from '@/domain/playlists/playlist-body';

import { buildPlaylistBody } from '../../support/builders';

function createIds(idCount) {
  return Array.from({ length: idCount }, (_, index) => `clip-${index}`);
}

test('starts a playlist with at most 100 clips', () => {
  expect(createPlaylistBody({ sport: 'soccer', clipIds: createIds(101) }).clipIds).toEqual(
    createIds(100),
  );
});

test.each([
  ['clip_in_playlist', ['new']],
  ['playlist_full', createIds(100)],
])('refuses to append a clip with %s', (code, clipIds) => {
  expect(() => appendClip(buildPlaylistBody({ clipIds }), 'new')).toThrow(
    expect.objectContaining({ code }),
  );
});
