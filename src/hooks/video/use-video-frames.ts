import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { ClipVideo } from '@/contracts/api.gen';
import type { ClipPlayback } from '@/services/video/clip-playback';
import type { VideoFrame } from '@/types/playback-adapters';

const MEASURING_WIDTH = 640;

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

const FIRST_FRAME = [0];

/** Width over height of the upright picture. A file that the server has not probed is measured. */
export function useAspectRatio(
  playback: ClipPlayback,
  { width, height }: Pick<ClipVideo, 'width' | 'height'>,
): number | null {
  const probedRatio = width && height ? width / height : null;
  const [frame] = useVideoFrames(
    playback,
    probedRatio ? null : FIRST_FRAME,
    MEASURING_WIDTH,
  ).frames;
  return probedRatio ?? (frame ? frame.width / frame.height : null);
}
