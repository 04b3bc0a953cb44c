import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Annotation, Frame } from '@/contracts/api.gen';
import type { Tool } from '@/domain/drawing/editing/tools';
import {
  addFreezeFrame,
  changeFreezeFrame,
  clampToClip,
  removeFreezeFrame,
} from '@/domain/video/clip-editing';
import { useShapeEditor, type ShapeEditor } from '@/hooks/drawing/use-shape-editor';
import type { ClipEditor } from '@/hooks/video/use-clip-editor';

interface FreezeFrameContent {
  /** Identifies the freeze-frame that `frames[0]` belongs to. */
  videoMs: number | null;
  frames: Frame[];
}

const NO_CONTENT: FreezeFrameContent = { videoMs: null, frames: [] };

export interface FreezeFrameEditor {
  /** The freeze-frame that playback is paused on. */
  current: (Annotation & { videoMs: number }) | null;
  shapeEditor: ShapeEditor;
  tool: Tool;
  setTool: (tool: Tool) => void;
  addFreezeFrame: () => void;
  setHold: (holdMs: number) => void;
  removeFreezeFrame: () => void;
}

export function useFreezeFrameEditor({
  clip,
  setClip,
  timingWarning: { changeTiming },
  session: { playback },
}: ClipEditor): FreezeFrameEditor {
  const [tool, setTool] = useState<Tool>({ type: 'arrow', style: 'run' });
  const shapeEditor = useShapeEditor(NO_CONTENT);
  const { content, dispatch } = shapeEditor;
  const videoMs = useStore(playback.store, (state) =>
    state.freezeFrame && !state.isPlaying ? state.videoMs : null,
  );
  const annotation = clip.annotations.find(({ atMs }) => clip.startMs + atMs === videoMs);
  const currentFreezeFrame = annotation && videoMs !== null ? { ...annotation, videoMs } : null;

  const loadShapes = useEffectEvent(() => {
    const frames = currentFreezeFrame ? [{ shapes: currentFreezeFrame.shapes }] : [];
    dispatch({ type: 'resetContent', content: { videoMs, frames } });
  });
  useLayoutEffect(() => loadShapes(), [videoMs]);

  const storeShapes = useEffectEvent(
    ({ videoMs: editedMs, frames: [frame] }: FreezeFrameContent) => {
      if (editedMs === null || !frame || frame.shapes === currentFreezeFrame?.shapes) return;
      setClip((previous) => changeFreezeFrame(previous, editedMs, { shapes: frame.shapes }));
    },
  );
  useEffect(() => storeShapes(content), [content]);

  return {
    current: currentFreezeFrame,
    shapeEditor,
    tool,
    setTool(nextTool) {
      setTool(nextTool);
      dispatch({ type: 'selectShape', id: null });
    },
    addFreezeFrame() {
      const frameMs = clampToClip(clip, playback.store.getState().videoMs);
      playback.showFrame(frameMs);
      changeTiming(() => setClip((previous) => addFreezeFrame(previous, frameMs)));
    },
    setHold(holdMs) {
      if (videoMs === null) return;
      changeTiming(() => setClip((previous) => changeFreezeFrame(previous, videoMs, { holdMs })));
    },
    removeFreezeFrame() {
      if (videoMs === null) return;
      changeTiming(() => setClip((previous) => removeFreezeFrame(previous, videoMs)));
    },
  };
}
