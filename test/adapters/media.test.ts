import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { mediaFileStore } from '@/adapters/media-file-store';
import { mediaPicker } from '@/adapters/media-picker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test('the picker returns null for a missing file name', async () => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: 'file:///cache/a.mp4', duration: 5000 }],
  } as never);

  expect(await mediaPicker.pickVideo()).toEqual({
    uri: 'file:///cache/a.mp4',
    fileName: null,
    durationMs: 5000,
  });
});

test('the picker asks for H.264 at 720p, from iCloud if necessary', async () => {
  const launch = jest.mocked(ImagePicker.launchImageLibraryAsync);
  launch.mockResolvedValueOnce({ canceled: true, assets: null });

  await mediaPicker.pickVideo();

  expect(launch).toHaveBeenCalledWith({
    mediaTypes: ['videos'],
    videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
    shouldDownloadFromNetwork: true,
  });
});

test('a cancelled picker returns null', async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await mediaPicker.pickVideo()).toBeNull();
});

async function storeFile(path: string) {
  const pickedFile = new File('file:///cache/picked.mp4');
  pickedFile.create({ intermediates: true });
  pickedFile.write(new Uint8Array([1, 2, 3, 4, 5]));
  await mediaFileStore.moveFile(pickedFile.uri, path);
}

test('the file store reads a range of a file', async () => {
  await storeFile('user/uploads/a.mp4');

  expect([...(await mediaFileStore.readBytes('user/uploads/a.mp4', 1, 3))]).toEqual([2, 3, 4]);
});

test('the file store lists a directory with file sizes', async () => {
  await storeFile('user/listed/a.mp4');

  expect(await mediaFileStore.listFiles('user/listed')).toEqual([{ name: 'a.mp4', sizeBytes: 5 }]);
});

test('an interrupted download leaves no file in the store', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
    destination.create({ intermediates: true });
    throw new Error('Connection reset');
  });

  await expect(
    mediaFileStore.downloadFile('https://api.test/a', 'user/downloads/a.mp4', {}),
  ).rejects.toThrow('Connection reset');

  expect(await mediaFileStore.getUri('user/downloads/a.mp4')).toBeNull();
});

describe('deleting the temporary files', () => {
  function createFile(directoryName: 'cache' | 'document', path: string) {
    const file = new File(Paths[directoryName], path);
    file.create({ intermediates: true });
    return file;
  }

  test.each([
    ['a shared image', 'cache', 'Overlap.png'],
    ['a picked video', 'cache', 'ImagePicker/a.mp4'],
    ['a PDF', 'cache', 'Print/a.pdf'],
    ['a thumbnail', 'cache', 'VideoThumbnails/a.jpg'],
    ['an iOS recording', 'document', 'ExpoAudio/a.m4a'],
    ['an Android recording', 'document', 'Audio/a.m4a'],
  ] as const)('deletes %s', async (_description, directoryName, path) => {
    const file = createFile(directoryName, path);
    await mediaFileStore.deleteTemporaryFiles();
    expect(file.exists).toBe(false);
  });

  test.each([
    ['a font', 'cache', 'ExponentAsset-a.ttf'],
    ['a native cache', 'cache', 'http-cache/journal'],
    ['stored media', 'document', 'media/other-user/uploads/a.mp4'],
  ] as const)('keeps %s', async (_description, directoryName, path) => {
    const file = createFile(directoryName, path);
    await mediaFileStore.deleteTemporaryFiles();
    expect(file.exists).toBe(true);
  });
});
