import type { MediaFailureCode } from '../../../db/schema/media.js';

interface MediaProperties {
  contentType: string;
  sizeBytes?: number;
  durationMs?: number;
  /** Display size in pixels, after rotation. */
  width?: number;
  height?: number;
}

export type ProcessingResult = { properties: MediaProperties } | { failureCode: MediaFailureCode };

export interface ProbeTask {
  kind: 'video' | 'voiceover' | 'thumbnail';
  path: string;
}

export interface CutTask {
  sourcePath: string;
  outputPath: string;
  startMs: number;
  endMs: number;
}
