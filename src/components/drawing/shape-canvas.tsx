import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { CanvasView } from '@/components/drawing/canvas-view';
import { LabelSheet } from '@/components/drawing/label-sheet';
import { ZoomOutButton } from '@/components/drawing/zoom-out-button';
import type { Shape } from '@/contracts/api.gen';
import type { Canvas } from '@/domain/drawing/canvas';
import { createSelectionElements } from '@/domain/drawing/editing/handles';
import type { Tool } from '@/domain/drawing/editing/tools';
import type { Size } from '@/domain/drawing/geometry';
import { summarizeShapes } from '@/domain/drawing/notation';
import { FITTED_VIEWPORT } from '@/domain/drawing/viewport';
import { useCanvasAccessibility } from '@/hooks/drawing/use-canvas-accessibility';
import { useCanvasGesture } from '@/hooks/drawing/use-canvas-gesture';
import { useCanvasTouch } from '@/hooks/drawing/use-canvas-touch';
import type { ShapeEditor } from '@/hooks/drawing/use-shape-editor';

const NO_SHAPES: readonly Shape[] = [];

interface ShapeCanvasProps {
  editor: ShapeEditor;
  canvas: Canvas;
  tool: Tool;
  /** The size of the parent, in points. Keep its identity between renders. */
  size: Size;
  /** Drawn faintly under the shapes, and not editable. */
  faintShapes?: readonly Shape[];
}

/** Edits the editor's current frame by touch, over the whole of its parent. */
export function ShapeCanvas({
  editor,
  canvas,
  tool,
  size,
  faintShapes = NO_SHAPES,
}: ShapeCanvasProps): ReactElement {
  const touch = useCanvasTouch(editor, canvas, tool, size);
  const { gesture, draggedShape } = useCanvasGesture(touch);
  const accessibilityProps = useCanvasAccessibility(touch);
  const { shapes, selectedShape } = editor;
  const { viewBox, zoom, setViewport } = touch.viewport;
  const draggedId = draggedShape?.id;
  const staticShapes = useMemo(
    () => shapes.filter(({ id }) => id !== draggedId),
    [shapes, draggedId],
  );
  const summary = useMemo(() => summarizeShapes(shapes, canvas.sport), [shapes, canvas.sport]);
  const activeShape = draggedShape ?? selectedShape;
  const highlightedShape = activeShape?.id === selectedShape?.id ? activeShape : undefined;

  // A native SVG view repaints as a whole, so what follows the finger has a layer of its own.
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={`Drawing area: ${summary}`}
          {...accessibilityProps}
          style={StyleSheet.absoluteFill}
        >
          {canvas.surfaceLayer && (
            <CanvasView canvas={canvas} viewBox={viewBox} shapes={NO_SHAPES} />
          )}
          {faintShapes.length > 0 && (
            <View style={styles.faintLayer}>
              <CanvasView canvas={canvas} viewBox={viewBox} shapes={faintShapes} isOverlay />
            </View>
          )}
          <CanvasView
            canvas={canvas}
            viewBox={viewBox}
            shapes={staticShapes}
            obstacles={shapes}
            isOverlay
          />
          <CanvasView
            canvas={canvas}
            viewBox={viewBox}
            shapes={draggedShape ? [draggedShape] : NO_SHAPES}
            obstacles={shapes}
            decorations={
              highlightedShape ? createSelectionElements(highlightedShape, canvas, zoom) : undefined
            }
            isOverlay
          />
        </View>
      </GestureDetector>
      {zoom > 1 && <ZoomOutButton onPress={() => setViewport(FITTED_VIEWPORT)} />}
      <LabelSheet editor={editor} />
    </>
  );
}

const styles = StyleSheet.create({
  faintLayer: { position: 'absolute', inset: 0, opacity: 0.28, pointerEvents: 'none' },
});
