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
  displayedRange: TimeRange;
  /** The edge that the trim panel's controls move. */
  selectedEdge: Edge;
  /** Leaves the playhead where it is, so that the edge can be moved there. */
  selectEdge: (edge: Edge) => void;
  /** Both select `edge` and show its frame. */
  previewRange: (range: TimeRange, edge: Edge) => void;
  commitRange: (range: TimeRange, edge: Edge) => void;
}

/** Null when the clip cannot be trimmed. */
export function useTrimming({
  clip,
  setClip,
  timingWarning: { changeTiming },
  source: { sourceMs },
  session: { playback },
}: ClipEditor): Trimming | null {
  const [draggedRange, setDraggedRange] = useState<TimeRange | null>(null);
  const [selectedEdge, selectEdge] = useState<Edge>('startMs');
  if (sourceMs === null) return null;

  return {
    sourceMs,
    range: clip,
    displayedRange: draggedRange ?? clip,
    selectedEdge,
    selectEdge,
    previewRange(range, edge) {
      selectEdge(edge);
      setDraggedRange(range);
      playback.showFrame(range[edge]);
    },
    commitRange(range, edge) {
      selectEdge(edge);
      setDraggedRange(null);
      playback.showFrame(range[edge]);
      if (range.startMs === clip.startMs && range.endMs === clip.endMs) return;
      changeTiming(() => setClip((previous) => trimClip(previous, range)));
    },
  };
}
