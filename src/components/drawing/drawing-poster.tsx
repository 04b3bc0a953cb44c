import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CanvasView } from '@/components/drawing/canvas-view';
import { DrawingLegend } from '@/components/drawing/drawing-legend';
import { AppText } from '@/components/ui/app-text';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { DrawingBody } from '@/contracts/api.gen';
import { selectOrientation } from '@/domain/drawing/canvas';
import type { SurfaceSpec } from '@/domain/drawing/surface';
import { useSurfaceCanvas } from '@/hooks/drawing/use-surface-canvas';

export type TitledDrawing = SurfaceSpec & Pick<DrawingBody, 'title' | 'frames'>;

interface DrawingPosterProps {
  drawing: TitledDrawing;
  /** The one frame to show; all of them when undefined. */
  frameIndex: number | undefined;
}

/** A drawing laid out to be captured as an image: title, frames and legend, at a fixed text size. */
export function DrawingPoster({ drawing, frameIndex }: DrawingPosterProps): ReactElement {
  const styles = useStyles();
  const isGrid = frameIndex === undefined;
  const canvas = useSurfaceCanvas(
    drawing,
    selectOrientation(drawing, !isGrid && drawing.surface === 'full'),
    isGrid ? 1.3 : 1,
  );
  const frames = drawing.frames
    .map(({ shapes }, index) => ({ shapes, index }))
    .filter(({ index }) => isGrid || index === frameIndex);
  return (
    <View style={styles.poster}>
      {drawing.title !== '' && (
        <AppText variant="heading" allowFontScaling={false}>
          {drawing.title}
        </AppText>
      )}
      <View style={styles.frames}>
        {frames.map(({ shapes, index }) => (
          <View key={index} style={[styles.frame, isGrid && styles.gridFrame]}>
            <View style={[styles.picture, { aspectRatio: canvas.width / canvas.height }]}>
              <CanvasView canvas={canvas} shapes={shapes} />
            </View>
            {drawing.frames.length > 1 && (
              <AppText variant="caption" color="textSecondary" allowFontScaling={false}>
                Frame {index + 1} of {drawing.frames.length}
              </AppText>
            )}
          </View>
        ))}
      </View>
      <DrawingLegend frames={frames} sport={drawing.sport} variant="poster" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  poster: { gap: SPACING.md, padding: SPACING.md, backgroundColor: colors.card },
  frames: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
  },
  frame: { width: '100%', gap: SPACING.xs },
  gridFrame: { width: '49%' },
  picture: { overflow: 'hidden', borderRadius: RADIUS.small },
}));
