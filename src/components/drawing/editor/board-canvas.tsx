import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToolHint } from '@/components/drawing/editor/tool-hint';
import { ShapeCanvas } from '@/components/drawing/shape-canvas';
import { isMovingMarker } from '@/domain/drawing/animation/frame-motion';
import type { Orientation } from '@/domain/drawing/canvas';
import { getToolHint } from '@/domain/drawing/editing/hints';
import type { Tool } from '@/domain/drawing/editing/tools';
import type { BoardEditor } from '@/hooks/drawing/use-drawing-editor';
import { useSurfaceCanvas } from '@/hooks/drawing/use-surface-canvas';
import { useLayoutSize } from '@/hooks/use-layout-size';

interface BoardCanvasProps {
  editor: BoardEditor;
  tool: Tool;
  orientation: Orientation;
  isPreviousFrameVisible: boolean;
}

export function BoardCanvas({
  editor,
  tool,
  orientation,
  isPreviousFrameVisible,
}: BoardCanvasProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const canvas = useSurfaceCanvas(editor.content, orientation);
  const previousFrame = isPreviousFrameVisible
    ? editor.content.frames[editor.frameIndex - 1]
    : undefined;
  const faintShapes = useMemo(
    () => previousFrame?.shapes.filter((shape) => isMovingMarker(shape) || shape.type === 'arrow'),
    [previousFrame],
  );
  const hint = getToolHint(tool, editor.content.frames, canvas.sport);
  return (
    <View testID="board-canvas" onLayout={handleLayout} style={styles.area}>
      {size && <ShapeCanvas {...{ editor, canvas, tool, size, faintShapes }} />}
      {size && hint && <ToolHint text={hint} shapes={editor.shapes} canvas={canvas} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: 'hidden' } });
