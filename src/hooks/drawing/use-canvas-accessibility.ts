import { useState } from 'react';
import { AccessibilityInfo, type AccessibilityProps } from 'react-native';

import { projectShapePoints } from '@/domain/drawing/canvas';
import { getHandles } from '@/domain/drawing/editing/handles';
import { isStrokeSymbol } from '@/domain/drawing/editing/tools';
import { createShapeAt, finishDrag, type Drag } from '@/domain/drawing/editing/touch';
import { translateVector, type Vector } from '@/domain/drawing/geometry';
import { describeShape, getSymbolName } from '@/domain/drawing/notation';
import { FITTED_VIEWPORT } from '@/domain/drawing/viewport';
import type { CanvasTouch } from '@/hooks/drawing/use-canvas-touch';

const STEP = 16;
const DIRECTIONS = {
  up: { x: 0, y: -STEP },
  down: { x: 0, y: STEP },
  left: { x: -STEP, y: 0 },
  right: { x: STEP, y: 0 },
};
const NEW_STROKE: Vector = { x: 40, y: -60 };
const WHOLE_SHAPE = -1;

interface CanvasAction {
  label: string;
  run: () => void;
}

/** Screen-reader actions that do what taps, drags and pinches do. */
export function useCanvasAccessibility({
  editor,
  context,
  viewport,
  setViewport,
}: CanvasTouch): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  const { canvas, tool, shapes, selectedShape } = context;
  const [handle, setHandle] = useState({ shapeId: '', index: WHOLE_SHAPE });
  const handleIndex = handle.shapeId === selectedShape?.id ? handle.index : WHOLE_SHAPE;
  const handleCount = selectedShape ? getHandles(selectedShape, canvas).length : 0;
  const origin = (selectedShape && projectShapePoints(selectedShape, canvas).at(-1)) ?? {
    x: canvas.width / 2,
    y: canvas.height / 2,
  };

  function applyDrag(drag: Drag, offset: Vector): void {
    const shape = finishDrag(drag, [origin, translateVector(origin, offset)], canvas);
    if (shape) editor.dispatch({ type: 'putShape', shape, shouldSelect: true });
  }

  function selectAdjacentShape(step: number): void {
    const currentIndex = selectedShape ? shapes.indexOf(selectedShape) : Math.min(0, -step);
    const shape = shapes.at((currentIndex + step) % shapes.length);
    if (!shape) return;
    editor.dispatch({ type: 'selectShape', id: shape.id });
    AccessibilityInfo.announceForAccessibility(describeShape(shape, canvas.sport));
  }

  const actions: CanvasAction[] = [];
  if (tool !== 'select') {
    actions.push({
      label: `Add ${getSymbolName(tool, canvas.sport).toLowerCase()}`,
      run: () => {
        const shape = createShapeAt(tool, origin, context);
        if (tool.type === 'text') editor.setLabelTarget(shape);
        else if (isStrokeSymbol(tool)) applyDrag({ kind: 'draw', shape }, NEW_STROKE);
        else applyDrag({ kind: 'move', shape }, { x: selectedShape ? 2 * STEP : 0, y: 0 });
      },
    });
  }
  if (shapes.length > 0) {
    actions.push(
      { label: 'Select next shape', run: () => selectAdjacentShape(1) },
      { label: 'Select previous shape', run: () => selectAdjacentShape(-1) },
    );
  }
  if (selectedShape) {
    const isWholeShape = handleIndex === WHOLE_SHAPE;
    const drag: Drag = isWholeShape
      ? { kind: 'move', shape: selectedShape }
      : { kind: 'reshape', shape: selectedShape, handleIndex };
    for (const [direction, offset] of Object.entries(DIRECTIONS)) {
      const label = isWholeShape
        ? `Move ${direction}`
        : `Move point ${handleIndex + 1} ${direction}`;
      actions.push({ label, run: () => applyDrag(drag, offset) });
    }
    if (handleCount > 0) {
      const nextIndex = handleIndex + 1 < handleCount ? handleIndex + 1 : WHOLE_SHAPE;
      actions.push({
        label:
          nextIndex === WHOLE_SHAPE
            ? 'Select whole shape'
            : `Select point ${nextIndex + 1} of ${handleCount}`,
        run: () => setHandle({ shapeId: selectedShape.id, index: nextIndex }),
      });
    }
  }
  if (canvas.surfaceLayer) {
    actions.push(
      viewport.zoom > 1
        ? { label: 'Zoom out', run: () => setViewport(FITTED_VIEWPORT) }
        : { label: 'Zoom in', run: () => setViewport({ zoom: 2, center: origin }) },
    );
  }

  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.run(),
  };
}
