export const FAILURE_CODES = [
  'unsupported_format',
  'unsupported_codec',
  'missing_track',
  'damaged_file',
  'too_long',
  'source_unavailable',
  'range_out_of_bounds',
] as const;

export type FailureCode = (typeof FAILURE_CODES)[number];

export interface MediaProperties {
  contentType: string;
  durationMs?: number;
  /** Display size in pixels, after rotation. */
  width?: number;
  height?: number;
}

export type ProcessingResult = { properties: MediaProperties } | { failureCode: FailureCode };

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
