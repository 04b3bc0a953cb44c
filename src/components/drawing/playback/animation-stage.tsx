import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { CanvasView } from '@/components/drawing/canvas-view';
import { MarkerSprite } from '@/components/drawing/playback/marker-sprite';
import { ZoomOutButton } from '@/components/drawing/zoom-out-button';
import type { Timeline } from '@/domain/drawing/animation/timeline';
import type { Canvas } from '@/domain/drawing/canvas';
import type { Size } from '@/domain/drawing/geometry';
import { sortByPaintOrder } from '@/domain/drawing/shape-elements';
import { FITTED_VIEWPORT } from '@/domain/drawing/viewport';
import type { Playback } from '@/hooks/drawing/use-playback';
import { createZoomGesture, useViewport } from '@/hooks/drawing/use-viewport';

interface AnimationStageProps extends Pick<Playback, 'time' | 'stepIndex'> {
  canvas: Canvas;
  timeline: Timeline;
  size: Size;
  /** The picture's accessible name. */
  description: string;
}

/** The current frame's arrows and equipment, under markers that follow `time`. */
export function AnimationStage({
  canvas,
  timeline,
  size,
  time,
  stepIndex,
  description,
}: AnimationStageProps): ReactElement | null {
  const viewport = useViewport(canvas, size);
  const { viewBox, setViewport } = viewport;
  const isZoomed = viewport.zoom > 1;
  // Unzoomed, one finger scrolls the screen.
  const gesture = createZoomGesture(viewport, { minPanPointerCount: isZoomed ? 1 : 2 });
  const step = timeline.steps[stepIndex];
  if (!step) return null;
  return (
    <>
      <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-y'}>
        <View accessible role="img" aria-label={description} style={styles.stage}>
          <CanvasView
            canvas={canvas}
            shapes={step.staticShapes}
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
        </View>
      </GestureDetector>
      {isZoomed && <ZoomOutButton onPress={() => setViewport(FITTED_VIEWPORT)} />}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
