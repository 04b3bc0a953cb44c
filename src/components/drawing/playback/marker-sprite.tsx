import { memo, useMemo, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { CanvasView } from '@/components/drawing/canvas-view';
import type { Shape } from '@/contracts/api.gen';
import { sampleTrack, type Keyframe } from '@/domain/drawing/animation/timeline';
import type { Canvas } from '@/domain/drawing/canvas';
import type { Rectangle } from '@/domain/drawing/geometry';
import { getMarkerSize } from '@/domain/drawing/symbols/player';

interface MarkerSpriteProps extends Pick<Shape, 'id' | 'type' | 'style' | 'label'> {
  track: readonly Keyframe[];
  time: SharedValue<number>;
  canvas: Canvas;
  stageViewBox: Rectangle;
  pointsPerUnit: number;
}

/** A player or ball that is drawn once and then only translated, on the UI thread. */
export const MarkerSprite = memo(function MarkerSprite({
  id,
  type,
  style,
  label,
  track,
  time,
  canvas,
  stageViewBox,
  pointsPerUnit,
}: MarkerSpriteProps): ReactElement {
  const shapes = useMemo(
    () => [{ id, type, style, label, x: 0.5, y: 0.5 }],
    [id, type, style, label],
  );
  // A native SVG view allocates a bitmap of its full size, which grows with the square of the zoom.
  const spriteSize = getMarkerSize(label);
  const width = spriteSize.width * canvas.symbolScale;
  const height = spriteSize.height * canvas.symbolScale;
  const originX = stageViewBox.x + width / 2;
  const originY = stageViewBox.y + height / 2;
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = sampleTrack(track, time.get());
    return {
      transform: [
        { translateX: (x - originX) * pointsPerUnit },
        { translateY: (y - originY) * pointsPerUnit },
      ],
    };
  });
  return (
    <Animated.View
      testID={`marker-${id}`}
      style={[
        {
          position: 'absolute',
          left: 0,
          top: 0,
          width: width * pointsPerUnit,
          height: height * pointsPerUnit,
        },
        positionStyle,
      ]}
    >
      <CanvasView
        canvas={canvas}
        shapes={shapes}
        viewBox={{ x: (canvas.width - width) / 2, y: (canvas.height - height) / 2, width, height }}
        isOverlay
      />
    </Animated.View>
  );
});
