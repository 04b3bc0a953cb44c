import type { ClipVideo } from '@/contracts/api.gen';
import { useVideoFrames } from '@/hooks/video/use-video-frames';
import type { ClipPlayback } from '@/services/video/clip-playback';

const MEASURING_WIDTH = 640;
const FIRST_FRAME_TIMES_MS = [0];

/** Width over height of the upright picture. A file that the server has not probed is measured. */
export function useAspectRatio(
  playback: ClipPlayback,
  { width, height }: Pick<ClipVideo, 'width' | 'height'>,
): number | null {
  const probedRatio = width && height ? width / height : null;
  const timesMs = probedRatio ? null : FIRST_FRAME_TIMES_MS;
  const [frame] = useVideoFrames(playback, timesMs, MEASURING_WIDTH).frames;
  return probedRatio ?? (frame ? frame.width / frame.height : null);
}
