import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { ShapeCanvas } from '@/components/drawing/shape-canvas';
import { AppText } from '@/components/ui/app-text';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import { isMovingMarker } from '@/domain/drawing/animation/frame-motion';
import type { Orientation } from '@/domain/drawing/canvas';
import type { Tool } from '@/domain/drawing/editing/tools';
import type { BoardEditor } from '@/hooks/drawing/use-drawing-editor';
import { useSurfaceCanvas } from '@/hooks/drawing/use-surface-canvas';
import { useLayoutSize } from '@/hooks/use-layout-size';

interface BoardCanvasProps {
  editor: BoardEditor;
  tool: Tool;
  orientation: Orientation;
  isPreviousFrameShown: boolean;
}

/** What to do next, until the coach has drawn with that tool. */
function getHint({ content: { frames }, shapes }: BoardEditor, tool: Tool): string | undefined {
  if (tool === 'select' || frames.length > 1) return undefined;
  if (tool.type === 'player' && shapes.length === 0)
    return 'Tap to add players, or pick a formation in Board';
  if (tool.type === 'arrow' && shapes.every(({ type }) => type !== 'arrow'))
    return 'Drag from a player to draw an arrow';
  return undefined;
}

export function BoardCanvas({
  editor,
  tool,
  orientation,
  isPreviousFrameShown,
}: BoardCanvasProps): ReactElement {
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  const canvas = useSurfaceCanvas(editor.content, orientation);
  const previousFrame = isPreviousFrameShown
    ? editor.content.frames[editor.frameIndex - 1]
    : undefined;
  const faintShapes = useMemo(
    () => previousFrame?.shapes.filter((shape) => isMovingMarker(shape) || shape.type === 'arrow'),
    [previousFrame],
  );
  const hint = getHint(editor, tool);
  return (
    <View testID="board-canvas" onLayout={handleLayout} style={styles.area}>
      {size && <ShapeCanvas {...{ editor, canvas, tool, size, faintShapes }} />}
      {hint && (
        <View style={styles.hint}>
          <AppText variant="caption" color="onScrim" align="center" maxFontSizeMultiplier={1.4}>
            {hint}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  hint: {
    margin: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    backgroundColor: colors.scrim,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
}));
