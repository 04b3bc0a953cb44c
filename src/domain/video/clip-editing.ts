import type { Annotation, ClipBody, Sport } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import { clamp } from '@/domain/math';
import { getFreezeFrames, getPlayedMs } from '@/domain/video/clip-timeline';
import type { TimeRange } from '@/domain/video/played-ranges';

/*
 * While a clip is edited, a trim may leave freeze-frames outside it and a voiceover longer than it.
 * Both are retained, so that trimming back restores them; `toStorableClip` drops the excess.
 */

const DEFAULT_HOLD_MS = 3000;

export type Voiceover = Pick<ClipBody, 'voiceoverKey' | 'voiceoverMs'>;
export const NO_VOICEOVER: Voiceover = { voiceoverKey: null, voiceoverMs: null };

export function createClipBody(sourceVideoId: string, sport: Sport, range: TimeRange): ClipBody {
  return {
    itemType: 'clip',
    sourceVideoId,
    sport,
    ...range,
    ...NO_VOICEOVER,
    title: '',
    description: '',
    tags: [],
    annotations: [],
    thumbnailKey: null,
  };
}

/** Freeze-frames stay on their frames of the video. */
export function trimClip(clip: ClipBody, { startMs, endMs }: TimeRange): ClipBody {
  const annotations = clip.annotations.map((annotation) => ({
    ...annotation,
    atMs: annotation.atMs + clip.startMs - startMs,
  }));
  return { ...clip, startMs, endMs, annotations };
}

export function canAddFreezeFrame(clip: ClipBody): boolean {
  return clip.annotations.length < LIMITS.freezeFrameMaxCount;
}

/** The frame of the clip that is nearest to `videoMs`, in whole milliseconds. */
export function clampToClip({ startMs, endMs }: TimeRange, videoMs: number): number {
  return clamp(Math.round(videoMs), startMs, endMs);
}

/** Returns `clip` when it is at the limit, or already holds that frame. */
export function addFreezeFrame(clip: ClipBody, videoMs: number): ClipBody {
  const atMs = clampToClip(clip, videoMs) - clip.startMs;
  if (!canAddFreezeFrame(clip) || clip.annotations.some((other) => other.atMs === atMs))
    return clip;
  const annotations = [...clip.annotations, { atMs, holdMs: DEFAULT_HOLD_MS, shapes: [] }];
  return { ...clip, annotations: annotations.sort((first, second) => first.atMs - second.atMs) };
}

export function changeFreezeFrame(
  clip: ClipBody,
  videoMs: number,
  changes: Partial<Pick<Annotation, 'holdMs' | 'shapes'>>,
): ClipBody {
  const annotations = clip.annotations.map((annotation) =>
    clip.startMs + annotation.atMs === videoMs ? { ...annotation, ...changes } : annotation,
  );
  return { ...clip, annotations };
}

export function removeFreezeFrame(clip: ClipBody, videoMs: number): ClipBody {
  const annotations = clip.annotations.filter(({ atMs }) => clip.startMs + atMs !== videoMs);
  return { ...clip, annotations };
}

export function countExcludedFreezeFrames(clip: ClipBody): number {
  return clip.annotations.length - getFreezeFrames(clip).length;
}

export function toStorableClip(clip: ClipBody): ClipBody {
  return {
    ...clip,
    annotations: getFreezeFrames(clip),
    voiceoverMs: clip.voiceoverMs && Math.min(clip.voiceoverMs, getPlayedMs(clip)),
  };
}

/** The source video time of the first freeze-frame, or without one, of the clip's midpoint. */
export function getCoverMs(clip: ClipBody): number {
  const [freezeFrame] = getFreezeFrames(clip);
  return clip.startMs + (freezeFrame?.atMs ?? (clip.endMs - clip.startMs) / 2);
}
