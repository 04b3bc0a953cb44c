import { format } from 'date-fns/format';

import type { SourceVideo, User } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import { formatTimeOfDay } from '@/domain/format-time';
import type { LocalUpload } from '@/domain/video/local-upload';

/** A source video from the server, from a local upload, or merged from both. */
export interface VideoEntry extends Omit<SourceVideo, 'storageKey' | 'failureCode'> {
  failureCode: string | null;
  /** Present while this phone has work left to do for the video. */
  upload?: LocalUpload;
}

export type ClippableVideo = VideoEntry & { durationMs: number };

export function isClippable(video: VideoEntry): video is ClippableVideo {
  const isPlayable =
    video.status === 'ready' || (video.status !== 'failed' && video.upload !== undefined);
  return isPlayable && (video.durationMs ?? 0) >= LIMITS.clipMinDurationMs;
}

const EXTENSION_PATTERN = /\.(mp4|m4v|mov|mkv|webm|m2ts|mts|avi|3gp)$/i;
/** Pickers name an exported or recorded file with a UUID or a media store number. */
const GENERATED_NAME_PATTERN = /^([\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|\d+)$/i;

export function getVideoTitle({ fileName, createdAt }: VideoEntry): string {
  const name = fileName?.replace(EXTENSION_PATTERN, '');
  const isGenerated = name !== fileName && GENERATED_NAME_PATTERN.test(name ?? '');
  return name && !isGenerated
    ? name
    : `Video, ${format(createdAt, 'd MMM')}, ${formatTimeOfDay(createdAt)}`;
}

/** The phone's record of its own upload is never older than the server's. */
export function applyUpload(
  storedVideo: SourceVideo | undefined,
  upload: LocalUpload,
  user: User,
): VideoEntry {
  const { id, fileName, sizeBytes, durationMs, thumbnailKey, createdAt, status } = upload;
  const details = storedVideo ?? {
    id,
    fileName,
    sizeBytes,
    createdAt,
    ownerId: user.id,
    ownerName: user.displayName,
    teamId: null,
    width: null,
    height: null,
    thumbnailUrl: null,
  };
  const isTransferring = status === 'queued' || status === 'paused' || status === 'cancelled';
  return {
    ...details,
    durationMs,
    thumbnailKey,
    status: isTransferring ? 'uploading' : status,
    failureCode: upload.failureCode,
    upload: status === 'ready' ? undefined : upload,
  };
}

/** Newest first. An entry without a local upload keeps its identity, so its row does not re-render. */
export function mergeVideos(
  storedVideos: SourceVideo[],
  uploads: LocalUpload[],
  user: User,
): VideoEntry[] {
  const uploadIds = new Set(uploads.map(({ id }) => id));
  const localEntries = uploads
    .filter(({ kind, status }) => kind === 'video' && status !== 'cancelled')
    .map((upload) =>
      applyUpload(
        storedVideos.find(({ id }) => id === upload.id),
        upload,
        user,
      ),
    );
  return [...localEntries, ...storedVideos.filter(({ id }) => !uploadIds.has(id))].sort(
    (first, second) => second.createdAt.localeCompare(first.createdAt),
  );
}
