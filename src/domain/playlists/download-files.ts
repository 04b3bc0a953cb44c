import type { Clip } from '@/contracts/api.gen';

/** A clip states only its video's size. A voiceover is counted at 64 kbit/s. */
const VOICEOVER_BYTES_PER_MS = 8;

type DownloadedFiles = Readonly<Partial<Record<string, { sizeBytes: number }>>>;

/** The storage keys that the clip needs to play. A clip that is not cut has none. */
export function getClipKeys({ videoStatus, videoKey, voiceoverKey }: Clip): string[] {
  return videoStatus === 'ready' ? [videoKey, voiceoverKey].filter((key) => key !== null) : [];
}

export function listMissingClips(clips: readonly Clip[], files: DownloadedFiles): Clip[] {
  return clips.filter((clip) => getClipKeys(clip).some((key) => !files[key]));
}

export function estimateDownloadBytes(clips: readonly Clip[]): number {
  return clips.reduce(
    (total, { video, voiceoverMs }) =>
      total + video.sizeBytes + (voiceoverMs ?? 0) * VOICEOVER_BYTES_PER_MS,
    0,
  );
}

export function getStoredBytes(keys: readonly string[], files: DownloadedFiles): number {
  return [...new Set(keys)].reduce((total, key) => total + (files[key]?.sizeBytes ?? 0), 0);
}
