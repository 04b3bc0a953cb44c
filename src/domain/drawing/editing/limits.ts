import type { Frame } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';

export type DrawingLimit = 'frameCount' | 'shapeCount' | 'bodySize';

/** Bytes reserved in the request body for the longest title, description and tags, fully escaped. */
const DETAILS_RESERVE_BYTES = 32 * 1024;

export const LIMIT_MESSAGES: Record<DrawingLimit, string> = {
  frameCount: `A drawing can have up to ${LIMITS.frameMaxCount} frames.`,
  shapeCount: `A frame can hold up to ${LIMITS.frameShapeMaxCount} shapes. Delete one to add another.`,
  bodySize: 'This drawing has reached its 1 MB size limit. Delete a frame or some pen lines first.',
};

function measureBytes(frames: readonly Frame[]): number {
  return new TextEncoder().encode(JSON.stringify(frames)).length;
}

/** The server limit that editing `previousFrames` into `frames` would exceed. Shrinking is always allowed. */
export function findExceededLimit(
  frames: readonly Frame[],
  previousFrames: readonly Frame[],
): DrawingLimit | null {
  if (frames.length > LIMITS.frameMaxCount) return 'frameCount';
  if (frames.some(({ shapes }) => shapes.length > LIMITS.frameShapeMaxCount)) return 'shapeCount';
  const sizeBytes = measureBytes(frames);
  const isTooLarge = sizeBytes > LIMITS.jsonBodyMaxBytes - DETAILS_RESERVE_BYTES;
  return isTooLarge && sizeBytes > measureBytes(previousFrames) ? 'bodySize' : null;
}
