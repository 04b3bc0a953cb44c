import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { ClipVideo } from '@/contracts/api.gen';
import type { ClipPlayback } from '@/services/video/clip-playback';
import type { VideoFrame } from '@/types/playback-adapters';

const NO_FRAMES: VideoFrame[] = [];
const MEASURING_WIDTH = 640;

/**
 * The frames at `videoTimesMs` (memoised) of the source video. The previous frames stay until the
 * new ones are decoded, and also when decoding fails.
 */
export function useVideoFrames(
  playback: ClipPlayback,
  videoTimesMs: readonly number[] | null,
  maxWidth: number,
): VideoFrame[] {
  const video = useStore(playback.store, (state) => state.video);
  const [frames, setFrames] = useState(NO_FRAMES);

  useEffect(() => {
    if (!video || !videoTimesMs) return;
    let isCurrent = true;
    const fileTimesMs = videoTimesMs.map((videoMs) => Math.max(0, videoMs - video.fileStartMs));
    video.track.captureFrames(fileTimesMs, maxWidth).then(
      (capturedFrames) => isCurrent && setFrames(capturedFrames),
      () => undefined,
    );
    return () => {
      isCurrent = false;
    };
  }, [video, videoTimesMs, maxWidth]);

  return frames;
}

const FIRST_FRAME = [0];

/** Width over height of the upright picture. A file that the server has not probed is measured. */
export function useAspectRatio(
  playback: ClipPlayback,
  { width, height }: Pick<ClipVideo, 'width' | 'height'>,
): number | null {
  const probedRatio = width && height ? width / height : null;
  const [frame] = useVideoFrames(playback, probedRatio ? null : FIRST_FRAME, MEASURING_WIDTH);
  return probedRatio ?? (frame ? frame.width / frame.height : null);
}
