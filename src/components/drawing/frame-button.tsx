import { useMemo, type ReactElement } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { CanvasView } from '@/components/drawing/canvas-view';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { Shape } from '@/contracts/api.gen';
import { selectOrientation } from '@/domain/drawing/canvas';
import type { SurfaceSpec } from '@/domain/drawing/surface';
import { getViewBox } from '@/domain/drawing/viewport';
import { useSurfaceCanvas } from '@/hooks/drawing/use-surface-canvas';

const PICTURE_SIZE = { width: 54, height: 40 };
const RING_WIDTH = 2;
const SYMBOL_SCALE = 2.2;

export const FRAME_BUTTON_SIZE = {
  width: PICTURE_SIZE.width + 4 * RING_WIDTH,
  height: PICTURE_SIZE.height + 4 * RING_WIDTH,
};

interface FrameButtonProps extends Pick<AccessibilityProps, 'accessibilityHint'> {
  drawing: SurfaceSpec;
  shapes: readonly Shape[];
  frameIndex: number;
  isCurrent: boolean;
  /** Marks a button that opens a menu. */
  hasMenu?: boolean;
  onPress: () => void;
}

export function FrameButton({
  drawing,
  shapes,
  frameIndex,
  isCurrent,
  hasMenu = false,
  ...touchableProps
}: FrameButtonProps): ReactElement {
  const styles = useStyles();
  const canvas = useSurfaceCanvas(drawing, selectOrientation(drawing, true), SYMBOL_SCALE);
  const viewBox = useMemo(() => getViewBox(canvas, PICTURE_SIZE), [canvas]);
  // At this size a note is illegible and covers the markers.
  const visibleShapes = useMemo(() => shapes.filter(({ type }) => type !== 'text'), [shapes]);
  return (
    <Touchable
      {...touchableProps}
      role="tab"
      aria-selected={isCurrent}
      label={`Frame ${frameIndex + 1}`}
      style={[styles.ring, isCurrent && styles.currentRing]}
    >
      <View style={styles.picture}>
        <CanvasView canvas={canvas} shapes={visibleShapes} viewBox={viewBox} />
        <View style={styles.number}>
          <AppText
            variant="caption"
            color="onScrim"
            isTabular
            allowFontScaling={false}
            style={styles.numberText}
          >
            {frameIndex + 1}
          </AppText>
          {hasMenu && <Icon name="chevron-down" size={10} color="onScrim" />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    padding: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
    borderWidth: RING_WIDTH,
  },
  currentRing: { borderColor: colors.primary },
  picture: { ...PICTURE_SIZE, overflow: 'hidden', borderRadius: RADIUS.small },
  number: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    paddingHorizontal: 5,
    backgroundColor: colors.scrim,
    borderTopRightRadius: 6,
  },
  numberText: { fontSize: 11, lineHeight: 15 },
}));
