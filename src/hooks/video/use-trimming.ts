import { useState } from 'react';

import { trimClip } from '@/domain/video/clip-editing';
import type { Edge } from '@/domain/video/clip-range';
import type { TimeRange } from '@/domain/video/played-ranges';
import type { ClipEditor } from '@/hooks/video/use-clip-editor';

export interface Trimming {
  sourceMs: number;
  /** The clip's range, which a drag does not change until it ends. */
  range: TimeRange;
  /** The range under the finger during a drag, otherwise `range`. */
  shownRange: TimeRange;
  /** Both show the frame at `edge`. */
  preview: (range: TimeRange, edge: Edge) => void;
  commit: (range: TimeRange, edge: Edge) => void;
}

/** Null when the clip cannot be trimmed. */
export function useTrimming({
  clip,
  setClip,
  changeTiming,
  source: { sourceMs },
  session: { playback },
}: ClipEditor): Trimming | null {
  const [draggedRange, setDraggedRange] = useState<TimeRange | null>(null);
  if (sourceMs === null) return null;

  return {
    sourceMs,
    range: clip,
    shownRange: draggedRange ?? clip,
    preview(range, edge) {
      setDraggedRange(range);
      playback.showFrame(range[edge]);
    },
    commit(range, edge) {
      setDraggedRange(null);
      if (range.startMs === clip.startMs && range.endMs === clip.endMs) return;
      changeTiming(() => {
        playback.showFrame(range[edge]);
        setClip((previous) => trimClip(previous, range));
      });
    },
  };
}
