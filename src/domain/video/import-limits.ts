import { LIMITS } from '@/contracts/limits.gen';

/** Returns the code that the server would refuse the video with, or null when it is within limits. */
export function findExceededLimit(
  sizeBytes: number,
  durationMs: number | null,
): 'upload_too_large' | 'upload_too_long' | null {
  if (sizeBytes > LIMITS.videoMaxBytes) return 'upload_too_large';
  const maxDurationMs = LIMITS.videoMaxDurationMs + LIMITS.videoDurationToleranceMs;
  return (durationMs ?? 0) > maxDurationMs ? 'upload_too_long' : null;
}
