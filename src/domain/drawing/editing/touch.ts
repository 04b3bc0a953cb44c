import type { Frame, Shape } from '@/contracts/api.gen';
import {
  projectPoint,
  projectShapePoints,
  unprojectOffset,
  unprojectPoint,
  type Canvas,
} from '@/domain/drawing/canvas';
import { getHandles, moveHandle } from '@/domain/drawing/editing/handles';
import { findShapeAt } from '@/domain/drawing/editing/hit-testing';
import { createShape, moveShape, replacePoints } from '@/domain/drawing/editing/shape-factory';
import { fitArrowPoints, simplifyPenStroke } from '@/domain/drawing/editing/stroke';
import { isStrokeSymbol, type Tool } from '@/domain/drawing/editing/tools';
import {
  findNearest,
  getDistance,
  offsetVector,
  subtractVectors,
  translateVector,
  type Vector,
} from '@/domain/drawing/geometry';
import { hasEditableLabel, type ShapeSymbol } from '@/domain/drawing/notation';
import { createPolyline } from '@/domain/drawing/polyline';
import { BALL_HOLD_DISTANCE } from '@/domain/drawing/symbols/equipment';

const SNAP_RADIUS = 20;
const MIN_STROKE_LENGTH = 14;
const PREVIEW_TOLERANCE = 2;

export interface TouchContext {
  canvas: Canvas;
  tool: Tool;
  frames: readonly Frame[];
  shapes: readonly Shape[];
  selectedShape: Shape | undefined;
  /** How far from a shape a touch still hits it, in canvas units. */
  tolerance: number;
}

export type Drag =
  { kind: 'move' | 'draw'; shape: Shape } | { kind: 'reshape'; shape: Shape; handleIndex: number };

/** The shape of `editLabel` is a new text, or a player or text that was already selected. */
type TapResult =
  { kind: 'select'; shape: Shape | undefined } | { kind: 'create' | 'editLabel'; shape: Shape };

/** The shape under a placing tool. Lines and areas do not count, so markers can be put on them. */
function findTarget(
  position: Vector,
  { tool, shapes, selectedShape, canvas, tolerance }: TouchContext,
): Shape | undefined {
  if (tool === 'select' || isStrokeSymbol(tool))
    return findShapeAt(shapes, position, canvas, tolerance);
  const candidates = shapes.filter((shape) => !isStrokeSymbol(shape) || shape === selectedShape);
  return findShapeAt(candidates, position, canvas, tolerance / 2);
}

export function createShapeAt(
  symbol: ShapeSymbol,
  position: Vector,
  { canvas, frames }: TouchContext,
): Shape {
  return createShape(symbol, unprojectPoint(position, canvas), frames);
}

export function resolveTap(position: Vector, context: TouchContext): TapResult {
  const { tool, canvas, selectedShape } = context;
  const target = findTarget(position, context);
  const selection: TapResult =
    target && target === selectedShape && hasEditableLabel(target)
      ? { kind: 'editLabel', shape: target }
      : { kind: 'select', shape: target };
  if (tool === 'select' || isStrokeSymbol(tool)) return selection;
  if (tool.type === 'ball' && target?.type === 'player') {
    const ballPosition = offsetVector(
      projectPoint(target, canvas),
      -Math.PI / 4,
      BALL_HOLD_DISTANCE,
    );
    return { kind: 'create', shape: createShapeAt(tool, ballPosition, context) };
  }
  if (target) return selection;
  const shape = createShapeAt(tool, position, context);
  return { kind: tool.type === 'text' ? 'editLabel' : 'create', shape };
}

/** Starts an arrow on the player or the arrowhead under the finger, which links them in the animation. */
function snapArrowStart(position: Vector, { shapes, canvas }: TouchContext): Vector {
  const anchors = shapes
    .filter(({ type }) => type === 'player' || type === 'arrow')
    .flatMap((shape) => projectShapePoints(shape, canvas).slice(-1));
  return findNearest(anchors, (anchor) => getDistance(anchor, position), SNAP_RADIUS) ?? position;
}

function findHandleDrag(
  position: Vector,
  { selectedShape, canvas, tolerance }: TouchContext,
): Drag | undefined {
  if (!selectedShape) return undefined;
  const handles = getHandles(selectedShape, canvas);
  const handle = findNearest(
    handles,
    (candidate) => getDistance(candidate, position),
    tolerance * 1.5,
  );
  return handle && { kind: 'reshape', shape: selectedShape, handleIndex: handles.indexOf(handle) };
}

/** What a drag from `position` does; undefined when it has nothing to act on. */
export function beginDrag(position: Vector, context: TouchContext): Drag | undefined {
  const { tool, selectedShape } = context;
  const handleDrag = findHandleDrag(position, context);
  if (handleDrag) return handleDrag;

  const target = findTarget(position, context);
  if (tool !== 'select' && isStrokeSymbol(tool)) {
    // An arrow from a selected player is still an arrow; any other selection moves.
    if (target && target === selectedShape && target.type !== 'player')
      return { kind: 'move', shape: target };
    const start = tool.type === 'arrow' ? snapArrowStart(position, context) : position;
    return { kind: 'draw', shape: createShapeAt(tool, start, context) };
  }
  if (target) return { kind: 'move', shape: target };
  if (tool === 'select' || tool.type === 'text') return undefined;
  return { kind: 'move', shape: createShapeAt(tool, position, context) };
}

function getStrokePoints(
  shape: Shape,
  path: readonly Vector[],
  canvas: Canvas,
  isFinal: boolean,
): Vector[] {
  const start = projectPoint(shape, canvas);
  if (shape.type === 'pen') return simplifyPenStroke(path);
  if (shape.type !== 'arrow') return [start, ...path.slice(-1)];
  // Points around a snapped start would put a hook in the arrow.
  const exitIndex = path.findIndex((point) => getDistance(point, start) > SNAP_RADIUS);
  const stroke = [start, ...path.slice(exitIndex)];
  return isFinal ? fitArrowPoints(stroke) : simplifyPenStroke(stroke, PREVIEW_TOLERANCE);
}

/** The dragged shape after the finger has travelled along `path`, in canvas units. */
export function previewDrag(
  drag: Drag,
  path: readonly Vector[],
  canvas: Canvas,
  isFinal = false,
): Shape {
  const { shape } = drag;
  const [start, end] = [path[0], path.at(-1)];
  if (!start || !end) return shape;
  switch (drag.kind) {
    case 'move':
      return moveShape(shape, unprojectOffset(subtractVectors(end, start), canvas));
    case 'reshape': {
      const handle = getHandles(shape, canvas)[drag.handleIndex] ?? start;
      return moveHandle(
        shape,
        drag.handleIndex,
        translateVector(handle, subtractVectors(end, start)),
        canvas,
      );
    }
    case 'draw':
      return replacePoints(
        shape,
        getStrokePoints(shape, path, canvas, isFinal).map((point) => unprojectPoint(point, canvas)),
      );
  }
}

/** The shape to store when the finger lifts; undefined for a stroke below the minimum length. */
export function finishDrag(drag: Drag, path: readonly Vector[], canvas: Canvas): Shape | undefined {
  const shape = previewDrag(drag, path, canvas, true);
  if (drag.kind !== 'draw' || shape.type === 'pen') return shape;
  return createPolyline(projectShapePoints(shape, canvas)).length < MIN_STROKE_LENGTH
    ? undefined
    : shape;
}
