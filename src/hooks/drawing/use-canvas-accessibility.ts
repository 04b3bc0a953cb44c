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

/** In canvas units. */
const MOVE_DISTANCE = 16;
const DIRECTIONS = {
  up: { x: 0, y: -MOVE_DISTANCE },
  down: { x: 0, y: MOVE_DISTANCE },
  left: { x: -MOVE_DISTANCE, y: 0 },
  right: { x: MOVE_DISTANCE, y: 0 },
};
const NEW_STROKE_OFFSET: Vector = { x: 40, y: -60 };
const WHOLE_SHAPE_INDEX = -1;

interface CanvasAction {
  label: string;
  onPerform: () => void;
}

/** Screen-reader actions that do what taps, drags and pinches do. */
export function useCanvasAccessibility({
  editor,
  context,
  viewport: { zoom, setViewport },
}: CanvasTouch): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  const { canvas, tool, shapes, selectedShape } = context;
  const [handle, setHandle] = useState({ shapeId: '', index: WHOLE_SHAPE_INDEX });
  const handleIndex = handle.shapeId === selectedShape?.id ? handle.index : WHOLE_SHAPE_INDEX;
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
      onPerform: () => {
        const shape = createShapeAt(tool, origin, context);
        if (tool.type === 'text') editor.setLabelTarget(shape);
        else if (isStrokeSymbol(tool)) applyDrag({ kind: 'draw', shape }, NEW_STROKE_OFFSET);
        else applyDrag({ kind: 'move', shape }, { x: selectedShape ? 2 * MOVE_DISTANCE : 0, y: 0 });
      },
    });
  }
  if (shapes.length > 0) {
    actions.push(
      { label: 'Select next shape', onPerform: () => selectAdjacentShape(1) },
      { label: 'Select previous shape', onPerform: () => selectAdjacentShape(-1) },
    );
  }
  if (selectedShape) {
    const isWholeShape = handleIndex === WHOLE_SHAPE_INDEX;
    const drag: Drag = isWholeShape
      ? { kind: 'move', shape: selectedShape }
      : { kind: 'reshape', shape: selectedShape, handleIndex };
    for (const [direction, offset] of Object.entries(DIRECTIONS)) {
      const label = isWholeShape
        ? `Move ${direction}`
        : `Move point ${handleIndex + 1} ${direction}`;
      actions.push({ label, onPerform: () => applyDrag(drag, offset) });
    }
    if (handleCount > 0) {
      const nextIndex = handleIndex + 1 < handleCount ? handleIndex + 1 : WHOLE_SHAPE_INDEX;
      actions.push({
        label:
          nextIndex === WHOLE_SHAPE_INDEX
            ? 'Select whole shape'
            : `Select point ${nextIndex + 1} of ${handleCount}`,
        onPerform: () => setHandle({ shapeId: selectedShape.id, index: nextIndex }),
      });
    }
  }
  if (canvas.surfaceLayer) {
    actions.push(
      zoom > 1
        ? { label: 'Zoom out', onPerform: () => setViewport(FITTED_VIEWPORT) }
        : { label: 'Zoom in', onPerform: () => setViewport({ zoom: 2, center: origin }) },
    );
  }

  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPerform(),
  };
}
