import { memo, useMemo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { CanvasView } from '@/components/drawing/canvas-view';
import { useTheme } from '@/context/theme-context';
import type { Shape } from '@/contracts/api.gen';
import type { SurfaceSpec } from '@/domain/drawing/surface';
import { layOutThumbnail } from '@/domain/drawing/thumbnail';

interface DrawingThumbnailProps {
  drawing: SurfaceSpec;
  shapes: readonly Shape[];
  aspectRatio?: number;
  style?: StyleProp<ViewStyle>;
}

/** A still picture of one frame, cropped to its shapes. */
export const DrawingThumbnail = memo(function DrawingThumbnail({
  drawing,
  shapes,
  aspectRatio = 4 / 3,
  style,
}: DrawingThumbnailProps): ReactElement {
  const { scheme } = useTheme();
  const { sport, surface, fieldVariant } = drawing;
  const { canvas, viewBox } = useMemo(
    () => layOutThumbnail({ sport, surface, fieldVariant }, shapes, aspectRatio, scheme),
    [sport, surface, fieldVariant, shapes, aspectRatio, scheme],
  );
  return (
    <View style={[{ aspectRatio, overflow: 'hidden' }, style]}>
      <CanvasView canvas={canvas} shapes={shapes} viewBox={viewBox} />
    </View>
  );
});
