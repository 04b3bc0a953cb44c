import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { ClipPlayback } from '@/services/video/clip-playback';
import type { VideoFrame } from '@/types/playback-adapters';

interface VideoFrames {
  frames: VideoFrame[];
  hasFailed: boolean;
}

/**
 * The frames at `videoTimesMs` (memoised) of the source video. The previous frames stay until the
 * new ones are decoded, and also when decoding fails.
 */
export function useVideoFrames(
  playback: ClipPlayback,
  videoTimesMs: readonly number[] | null,
  maxWidth: number,
): VideoFrames {
  const video = useStore(playback.store, (state) => state.video);
  const [result, setResult] = useState<VideoFrames>({ frames: [], hasFailed: false });

  useEffect(() => {
    if (!video || !videoTimesMs) return;
    let isCurrent = true;
    const fileTimesMs = videoTimesMs.map((videoMs) => Math.max(0, videoMs - video.fileStartMs));
    video.track.captureFrames(fileTimesMs, maxWidth).then(
      (frames) => isCurrent && setResult({ frames, hasFailed: false }),
      () => isCurrent && setResult(({ frames }) => ({ frames, hasFailed: true })),
    );
    return () => {
      isCurrent = false;
    };
  }, [video, videoTimesMs, maxWidth]);

  return result;
}
