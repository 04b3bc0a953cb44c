import type { ItemBody } from '@/contracts/api.gen';
import { isInProgress, type LocalUpload } from '@/domain/video/local-upload';
import type { UserScopedService } from '@/services/account/user-scoped-service';
import type { DraftService } from '@/services/library/draft-service';
import { listRecords } from '@/services/storage/record-store';
import type { UploadQueue } from '@/services/video/upload-queue';

function getAttachmentKeys(body: ItemBody): string[] {
  if (body.itemType !== 'clip') return [];
  return [body.voiceoverKey, body.thumbnailKey].filter((key) => typeof key === 'string');
}

function getSourceVideoId(body: ItemBody): string | null | undefined {
  return body.itemType === 'clip' ? body.sourceVideoId : null;
}

function isAwaitingRegistration(source: LocalUpload | undefined): boolean {
  return source?.isRegistered === false && source.status !== 'cancelled';
}

/**
 * Saving a clip uploads its voiceover and thumbnail, and the clip is sent only after them. Its
 * source only has to be registered. Start `uploads` first, then `drafts`, then this.
 */
export function createClipUploadSync(
  uploads: UploadQueue,
  drafts: DraftService,
): UserScopedService {
  drafts.addSyncGate((body) => {
    const records = uploads.records.getState();
    const sourceId = getSourceVideoId(body);
    if (sourceId && isAwaitingRegistration(records[sourceId])) return false;
    return !getAttachmentKeys(body).some((key) => isInProgress(records[key]));
  });

  // Each save queues them again: the server deletes a file as soon as no clip uses it.
  drafts.writes.subscribe((writes, previousWrites) => {
    listRecords(writes)
      .filter((write) => write !== previousWrites[write.id] && !write.refusal)
      .flatMap(({ body }) => getAttachmentKeys(body))
      .forEach((key) => uploads.resumeUpload(key));
  });

  uploads.records.subscribe((records, previousRecords) => {
    const hasAdvanced = listRecords(previousRecords).some(
      ({ id, status, isRegistered }) =>
        records[id]?.status !== status || records[id].isRegistered !== isRegistered,
    );
    if (hasAdvanced) void drafts.syncWrites();
  });

  return {
    // At start no editor is open, so a file that no stored edit names is no longer needed.
    async startService() {
      const edits = [drafts.drafts, drafts.writes].flatMap((store) =>
        listRecords(store.getState()),
      );
      const usedKeys = edits.flatMap(({ body }) => [
        getSourceVideoId(body),
        ...getAttachmentKeys(body),
      ]);
      // A file that cannot be deleted must not keep the app from opening.
      await uploads.deleteUnusedFiles(new Set(usedKeys)).catch(() => undefined);
    },
    stopService: () => undefined,
  };
}
