import { waitFor } from '@testing-library/react-native';

import { storeCutClip, storePlaylist } from '../../support/playlists';
import { startTestApp } from '../../support/test-app';

async function startWithClips() {
  const app = await startTestApp();
  const { api, user, services, adapters } = app;
  const clips = [storeCutClip(api, user), storeCutClip(api, user)];
  return {
    ...app,
    clips,
    playlist: storePlaylist(api, user, clips),
    downloads: services.playlistDownloads,
    downloadFile: adapters.mediaFileStore.downloadFile,
    listStoredKeys: () => Object.keys(services.mediaSources.downloads.getState()),
  };
}

test('keeps a clip that another downloaded playlist needs', async () => {
  const { api, user, clips, playlist, downloads, listStoredKeys } = await startWithClips();
  await downloads.downloadPlaylist(playlist);
  await downloads.downloadPlaylist(storePlaylist(api, user, [clips[1]]));

  await downloads.removeDownload(playlist.id);

  expect(listStoredKeys()).toEqual([clips[1].videoKey]);
});

test('fetches a shared clip once when two playlists download together', async () => {
  const { api, user, clips, playlist, downloads, downloadFile } = await startWithClips();

  await Promise.all([playlist, storePlaylist(api, user, clips)].map(downloads.downloadPlaylist));

  expect(downloadFile).toHaveBeenCalledTimes(2);
});

test('deletes the file of a clip that left the playlist when it is updated', async () => {
  const { api, user, clips, playlist, downloads, listStoredKeys } = await startWithClips();
  await downloads.downloadPlaylist(playlist);

  await downloads.downloadPlaylist(storePlaylist(api, user, [clips[0]], playlist.id));

  expect(listStoredKeys()).toEqual([clips[0].videoKey]);
});

test('continues after the last finished clip when a download failed', async () => {
  const { playlist, downloads, downloadFile, listStoredKeys } = await startWithClips();
  downloadFile.mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(downloads.downloadPlaylist(playlist)).rejects.toMatchObject({
    code: 'download_failed',
  });
  expect(downloads.progress.getState()).toEqual({});

  await downloads.downloadPlaylist(playlist);

  expect(downloadFile).toHaveBeenCalledTimes(3);
  expect(listStoredKeys()).toHaveLength(2);
});

test('leaves no file when a playlist is removed during its download', async () => {
  const { playlist, downloads, downloadFile, listStoredKeys } = await startWithClips();
  let finishFile;
  downloadFile.mockReturnValueOnce(new Promise((resolve) => (finishFile = resolve)));
  const outcome = downloads.downloadPlaylist(playlist);
  await waitFor(() => expect(downloadFile).toHaveBeenCalled());

  await downloads.removeDownload(playlist.id);
  finishFile();

  expect(await outcome).toBe(false);
  expect(listStoredKeys()).toEqual([]);
});
