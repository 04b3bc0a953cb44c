import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import { type LocalUpload, localUploadSchema } from '@/domain/video/local-upload';
import type { UserScopedService } from '@/services/account/user-scoped-service';
import type { Api } from '@/services/api/create-api';
import { StorageWriteError } from '@/services/storage/local-store';
import { createRecordStore, type RecordsById } from '@/services/storage/record-store';
import { createUploadRunner, type UploadRunner } from '@/services/video/upload-runner';
import { createUploadSteps } from '@/services/video/upload-steps';
import type { Adapters } from '@/types/adapters';

const KEEP_AWAKE_TAG = 'video-upload';

type FileDetails = Partial<
  Pick<LocalUpload, 'durationMs' | 'fileName' | 'thumbnailKey' | 'failureCode'>
>;

export interface UploadQueue
  extends UserScopedService, Pick<UploadRunner, 'connection' | 'activities'> {
  records: StoreApi<RecordsById<LocalUpload>>;
  /**
   * Moves the file at `uri` into the app's storage and returns its storage key. A video starts to
   * upload at once; a voiceover or thumbnail when a clip that uses it is saved. A file with a
   * `failureCode` is only stored. Rejects with StorageWriteError.
   */
  addFile(kind: LocalUpload['kind'], uri: string, details?: FileDetails): Promise<string>;
  pauseUpload(id: string): void;
  /** Also retries a failed upload. */
  resumeUpload(id: string): void;
  allowCellular(id: string): void;
  /** Deletes a video from the phone and, as soon as there is a connection, from the server. */
  deleteVideo(id: string): Promise<void>;
  /** Resolves to null when the phone does not hold the file. */
  getLocalUri(id: string): Promise<string | null>;
  /** Deletes the local files that are neither in `usedKeys` nor part of an unfinished import. */
  deleteUnusedFiles(usedKeys: Set<string | null | undefined>): Promise<void>;
}

interface QueueDependencies {
  api: Api;
  queryClient: QueryClient;
  adapters: Pick<Adapters, 'createUuid' | 'keepAwake' | 'mediaFileStore' | 'networkType'>;
}

function getUploadDirectory(userId: string): string {
  return `${userId}/uploads`;
}

function isUnfinishedVideo({ kind, status }: LocalUpload): boolean {
  return kind === 'video' && status !== 'ready';
}

export function createUploadQueue({ api, queryClient, adapters }: QueueDependencies): UploadQueue {
  const { createUuid, keepAwake, mediaFileStore: fileStore, networkType } = adapters;
  const uploads = createRecordStore({ name: 'uploads', version: 1, schema: localUploadSchema });
  const runner = createUploadRunner(
    uploads,
    createUploadSteps({ api, queryClient, fileStore, uploads }),
    networkType,
  );
  let directoryPath = '';
  let stopRunner: (() => void) | undefined;
  let isKeptAwake = false;

  // A locked phone suspends the app, and with it the upload.
  runner.activities.subscribe((activities) => {
    const isTransferring = Object.values(activities).some(
      (activity) => activity?.step === 'transfer',
    );
    if (isTransferring === isKeptAwake) return;
    isKeptAwake = isTransferring;
    if (isTransferring) void keepAwake.activate(KEEP_AWAKE_TAG);
    else void keepAwake.deactivate(KEEP_AWAKE_TAG);
  });

  function updateUpload(id: string, changes: Partial<LocalUpload>): void {
    const upload = uploads.get(id);
    // When the phone's storage is full, the change still applies until the app closes.
    if (upload) uploads.put({ ...upload, ...changes }).catch(() => undefined);
  }

  return {
    records: uploads.state,
    connection: runner.connection,
    activities: runner.activities,
    pauseUpload: (id) => updateUpload(id, { status: 'paused' }),
    allowCellular: (id) => updateUpload(id, { allowsCellular: true }),

    resumeUpload(id) {
      const upload = uploads.get(id);
      const changes = { status: 'queued', failureCode: null } as const;
      if (upload?.thumbnailKey && !upload.isRegistered) updateUpload(upload.thumbnailKey, changes);
      updateUpload(id, changes);
    },

    async addFile(kind, uri, details) {
      const id = createUuid();
      // The iOS player recognizes the format of a local file by its extension.
      const path = `${directoryPath}/${id}${uri.match(/\.\w{2,4}$/)?.[0] ?? ''}`;
      const sizeBytes = await fileStore.getSize(uri);
      await fileStore.moveFile(uri, path).catch((cause: unknown) => {
        throw new StorageWriteError(`Moving a ${kind} of ${sizeBytes} bytes failed`, { cause });
      });
      const initialStatus = kind === 'video' ? 'queued' : 'paused';
      await uploads.put({
        id,
        kind,
        path,
        sizeBytes,
        durationMs: null,
        fileName: null,
        thumbnailKey: null,
        allowsCellular: false,
        failureCode: null,
        ...details,
        createdAt: new Date().toISOString(),
        status: details?.failureCode ? 'failed' : initialStatus,
        isRegistered: false,
        uploadedBytes: 0,
      });
      return id;
    },

    async deleteVideo(id) {
      const upload = uploads.get(id);
      updateUpload(id, { status: 'cancelled' });
      if (upload) await fileStore.deleteFile(upload.path);
    },

    async getLocalUri(id) {
      const upload = uploads.get(id);
      return upload ? fileStore.getUri(upload.path) : null;
    },

    async deleteUnusedFiles(usedKeys) {
      const importKeys = uploads
        .list()
        .filter(isUnfinishedVideo)
        .flatMap(({ id, thumbnailKey }) => [id, thumbnailKey]);
      for (const { id } of uploads.list()) {
        if (!usedKeys.has(id) && !importKeys.includes(id)) await uploads.remove(id);
      }
      const usedPaths = uploads.list().map(({ path }) => path);
      for (const { name } of await fileStore.listFiles(directoryPath)) {
        const path = `${directoryPath}/${name}`;
        if (!usedPaths.includes(path)) await fileStore.deleteFile(path);
      }
    },

    async startService(userId) {
      directoryPath = getUploadDirectory(userId);
      await uploads.open(userId);
      stopRunner = runner.startRunner();
    },
    stopService() {
      stopRunner?.();
      uploads.close();
    },
    countUnsyncedChanges: () =>
      uploads.list().filter((upload) => isUnfinishedVideo(upload) && upload.status !== 'cancelled')
        .length,
    deleteUserFiles: (userId) => fileStore.deleteDirectory(getUploadDirectory(userId)),
  };
}
