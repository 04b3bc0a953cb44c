import type { Frame, Point, Shape } from '@/contracts/api.gen';
import { normalizePoint } from '@/domain/drawing/canvas';
import { getBounds, translateVector, type Vector } from '@/domain/drawing/geometry';
import type { ShapeSymbol } from '@/domain/drawing/notation';
import { clamp } from '@/domain/math';

const DUPLICATE_OFFSET: Vector = { x: -0.03, y: 0.07 };

/** An id that no frame uses. Ids are short because every frame repeats them. */
export function createShapeId(frames: readonly Frame[]): string {
  const usedIds = new Set(frames.flatMap(({ shapes }) => shapes.map(({ id }) => id)));
  let number = usedIds.size + 1;
  while (usedIds.has(`s${number}`)) number++;
  return `s${number}`;
}

/** The lowest number that no player of the same `style` has as a label in any frame. */
function getNextLabel(
  { type, style }: ShapeSymbol,
  frames: readonly Frame[],
  prefix = '',
): string | undefined {
  if (type !== 'player' || (style !== 'home' && style !== 'away')) return undefined;
  const usedLabels = new Set(
    frames.flatMap(({ shapes }) =>
      shapes.filter((shape) => shape.style === style).map(({ label }) => label),
    ),
  );
  let number = 1;
  while (usedLabels.has(`${prefix}${number}`)) number++;
  return `${prefix}${number}`;
}

export function createShape(
  { type, style }: ShapeSymbol,
  position: Point,
  frames: readonly Frame[],
): Shape {
  const label = getNextLabel({ type, style }, frames, style === 'away' ? 'X' : '');
  return { id: createShapeId(frames), type, style, ...position, ...(label && { label }) };
}

/** `shape` with new `points`, the first of which is also its position. */
export function replacePoints(shape: Shape, points: Point[]): Shape {
  return { ...shape, ...points[0], points };
}

export function mapShapePoints(shape: Shape, transformPoint: (point: Point) => Vector): Shape {
  const mapPoint = (point: Point): Point => normalizePoint(transformPoint(point));
  return {
    ...shape,
    ...mapPoint(shape),
    ...(shape.points && { points: shape.points.map(mapPoint) }),
  };
}

/** Moves by `offset`, in 0–1 coordinates, and stops at the edge without distorting the shape. */
export function moveShape(shape: Shape, offset: Vector): Shape {
  const { x, y, width, height } = getBounds([shape, ...(shape.points ?? [])]);
  const allowedOffset = {
    x: clamp(offset.x, -x, 1 - x - width),
    y: clamp(offset.y, -y, 1 - y - height),
  };
  return mapShapePoints(shape, (point) => translateVector(point, allowedOffset));
}

/** A copy beside `shape`. A numbered player's copy takes the next number: F2 after F1. */
export function duplicateShape(shape: Shape, frames: readonly Frame[]): Shape {
  const prefix = shape.label?.match(/^(\D?)\d+$/)?.[1];
  const label = prefix === undefined ? undefined : getNextLabel(shape, frames, prefix);
  const offset = {
    x: DUPLICATE_OFFSET.x,
    y: shape.y > 0.85 ? -DUPLICATE_OFFSET.y : DUPLICATE_OFFSET.y,
  };
  return { ...moveShape(shape, offset), id: createShapeId(frames), ...(label && { label }) };
}

export function rotateShape(shape: Shape, degrees: number): Shape {
  return { ...shape, rotation: ((((shape.rotation ?? 0) + degrees) % 360) + 360) % 360 };
}
