import { useMemo, type ReactElement } from 'react';

import { CanvasView } from '@/components/drawing/canvas-view';
import { MarkerSprite } from '@/components/drawing/playback/marker-sprite';
import type { Timeline } from '@/domain/drawing/animation/timeline';
import type { Canvas } from '@/domain/drawing/canvas';
import type { Size } from '@/domain/drawing/geometry';
import { sortByPaintOrder } from '@/domain/drawing/shape-elements';
import { getViewBox } from '@/domain/drawing/viewport';
import type { Playback } from '@/hooks/drawing/use-playback';

interface AnimationStageProps extends Pick<Playback, 'time' | 'stepIndex'> {
  canvas: Canvas;
  timeline: Timeline;
  size: Size;
}

/** The current frame's arrows and equipment, under markers that follow `time`. */
export function AnimationStage({
  canvas,
  timeline,
  size,
  time,
  stepIndex,
}: AnimationStageProps): ReactElement | null {
  const viewBox = useMemo(() => getViewBox(canvas, size), [canvas, size]);
  const step = timeline.steps[stepIndex];
  if (!step) return null;
  return (
    <>
      <CanvasView
        canvas={canvas}
        shapes={step.scenery}
        obstacles={step.markers}
        viewBox={viewBox}
      />
      {sortByPaintOrder(step.markers).map(({ id, type, style, label }) => (
        <MarkerSprite
          key={id}
          {...{ id, type, style, label, time, canvas }}
          track={timeline.tracks.get(id) ?? []}
          stageViewBox={viewBox}
          pointsPerUnit={size.width / viewBox.width}
        />
      ))}
    </>
  );
}
