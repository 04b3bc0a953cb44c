import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MediaUrl } from '@/contracts/api.gen';
import type { UserScopedService } from '@/services/account/user-scoped-service';
import type { RecordsById } from '@/services/storage/record-store';
import type { DownloadOptions, MediaFileStore, StoredFile } from '@/types/media-adapters';

// The iOS player recognizes the format of a local file by its extension.
const EXTENSION_BY_CONTENT_TYPE: Partial<Record<string, string>> = {
  'audio/mp4': 'm4a',
  'audio/webm': 'webm',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'video/quicktime': 'mov',
};

/** Downloaded media by storage key. The directory listing is the only index. */
export interface DownloadCache extends UserScopedService {
  files: StoreApi<RecordsById<StoredFile>>;
  getUri(key: string): Promise<string | null>;
  addFile(
    key: string,
    source: Pick<MediaUrl, 'url' | 'contentType' | 'sizeBytes'>,
    options: DownloadOptions,
  ): Promise<void>;
  removeFile(key: string): Promise<void>;
}

function getDownloadDirectory(userId: string): string {
  return `${userId}/downloads`;
}

export function createDownloadCache(fileStore: MediaFileStore): DownloadCache {
  const files = createStore<RecordsById<StoredFile>>(() => ({}));
  let directoryPath: string | null = null;

  return {
    files,

    async getUri(key) {
      const file = files.getState()[key];
      return file ? fileStore.getUri(`${directoryPath}/${file.name}`) : null;
    },

    async addFile(key, { url, contentType, sizeBytes }, options) {
      const targetDirectoryPath = directoryPath;
      const name = `${key}.${EXTENSION_BY_CONTENT_TYPE[contentType] ?? 'mp4'}`;
      const path = `${targetDirectoryPath}/${name}`;
      await fileStore.downloadFile(url, path, options);
      // The user may have signed out during the download.
      if (directoryPath && directoryPath === targetDirectoryPath)
        files.setState({ [key]: { name, sizeBytes } });
      else await fileStore.deleteFile(path);
    },

    async removeFile(key) {
      const file = files.getState()[key];
      if (!file) return;
      files.setState(({ [key]: _removed, ...remaining }) => remaining, true);
      await fileStore.deleteFile(`${directoryPath}/${file.name}`);
    },

    async startService(userId) {
      directoryPath = getDownloadDirectory(userId);
      const storedFiles = await fileStore.listFiles(directoryPath);
      files.setState(
        Object.fromEntries(storedFiles.map((file) => [file.name.split('.')[0], file])),
        true,
      );
    },
    stopService() {
      directoryPath = null;
      files.setState({}, true);
    },
    deleteUserFiles: (userId) => fileStore.deleteDirectory(getDownloadDirectory(userId)),
  };
}
