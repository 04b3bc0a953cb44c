import { shareAsync } from 'expo-sharing';

import { shareFile } from '@/adapters/share-file';

const mockFileUris = new Set(['file:///cache/Print/1234.pdf']);

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    async move(destination: { uri: string }) {
      if (mockFileUris.delete(this.uri)) mockFileUris.add(destination.uri);
    }
  },
}));

test('a temporary file is shared under its given name', async () => {
  const mimeType = 'application/pdf';
  await shareFile({ uri: 'file:///cache/Print/1234.pdf', fileName: 'Tuesday.pdf', mimeType });

  expect([...mockFileUris]).toEqual(['file:///cache/Tuesday.pdf']);
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Tuesday.pdf', {
    mimeType,
    UTI: 'com.adobe.pdf',
  });
});
