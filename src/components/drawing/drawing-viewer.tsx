import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DrawingLegend } from '@/components/drawing/drawing-legend';
import { DrawingPlayer } from '@/components/drawing/drawing-player';
import type { TitledDrawing } from '@/components/drawing/drawing-poster';
import { ShareImageSheet } from '@/components/drawing/share-image-sheet';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { RADIUS, SCREEN_GUTTER } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import { getSurfaceCanvasSize } from '@/domain/drawing/canvas';
import { fitSize } from '@/domain/drawing/geometry';

/** Leaves the controls in view under the tallest surfaces. */
const MAX_STAGE_HEIGHT_RATIO = 0.57;

interface DrawingViewerProps {
  drawing: TitledDrawing;
}

/** A drawing to read, for a scrolling screen with the usual gutter. */
export function DrawingViewer({ drawing }: DrawingViewerProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [sharedFrameIndex, setSharedFrameIndex] = useState<number | null>(null);
  const stageSize = fitSize(getSurfaceCanvasSize(drawing, 'upright'), {
    width: width - 2 * SCREEN_GUTTER,
    height: height * MAX_STAGE_HEIGHT_RATIO,
  });
  return (
    <View style={styles.card}>
      <DrawingPlayer
        drawing={drawing}
        orientation="upright"
        stageHeight={Math.round(stageSize.height)}
        hasFrameStrip
        renderAccessory={(frameIndex, isStatic) => {
          const action = {
            icon: 'image-outline',
            label: 'Share as image',
            onPress: () => setSharedFrameIndex(frameIndex),
          } as const;
          return isStatic ? (
            <Button {...action} variant="ghost" size="compact" style={styles.fill} />
          ) : (
            <IconButton {...action} />
          );
        }}
      />
      <DrawingLegend frames={drawing.frames} sport={drawing.sport} variant="strip" />
      <ShareImageSheet
        drawing={drawing}
        frameIndex={sharedFrameIndex}
        onClose={() => setSharedFrameIndex(null)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  card: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
}));
