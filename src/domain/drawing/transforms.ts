import type { Frame, Shape } from '@/contracts/api.gen';
import { mapShapePoints, rotateShape } from '@/domain/drawing/editing/shape-factory';
import type { Vector } from '@/domain/drawing/geometry';
import { getSurfaceDefinition, getSurfaceExtent, type SurfaceSpec } from '@/domain/drawing/surface';

/** Positions such as LW, RD and LCB, which change sides in a mirrored drill. */
const SIDED_LABEL_PATTERN = /^[LR](?=(W|D|B|M|CB|CM|WB)$)/;

function mapFrameShapes<EditedFrame extends Frame>(
  frames: readonly EditedFrame[],
  transformShape: (shape: Shape) => Shape,
): EditedFrame[] {
  return frames.map((frame) => ({ ...frame, shapes: frame.shapes.map(transformShape) }));
}

function mirrorShape(shape: Shape): Shape {
  const mirrored = mapShapePoints(shape, ({ x, y }) => ({ x, y: 1 - y }));
  if (shape.rotation) return rotateShape(mirrored, -2 * shape.rotation);
  if (shape.type !== 'player' || !shape.label) return mirrored;
  return {
    ...mirrored,
    label: shape.label.replace(SIDED_LABEL_PATTERN, (side) => (side === 'L' ? 'R' : 'L')),
  };
}

/** The same drill on the other wing. */
export function mirrorFrames<EditedFrame extends Frame>(
  frames: readonly EditedFrame[],
): EditedFrame[] {
  return mapFrameShapes(frames, mirrorShape);
}

/** Converts surface units, measured from the centre, to 0–1 coordinates. The result is not clamped. */
export function locateOnSurface({ x, y }: Vector, spec: SurfaceSpec): Vector {
  const extent = getSurfaceExtent(spec);
  return { x: (x - extent.x) / extent.width, y: (y - extent.y) / extent.height };
}

function convertPoint(point: Vector, from: SurfaceSpec, to: SurfaceSpec): Vector {
  const extent = getSurfaceExtent(from);
  const [source, target] = [getSurfaceDefinition(from), getSurfaceDefinition(to)];
  // Scaling by the goals' positions keeps a play around the net when the field itself changes.
  const x = ((extent.x + point.x * extent.width) * target.goalX) / source.goalX;
  const y = ((extent.y + point.y * extent.height) * target.width) / source.width;
  return locateOnSurface({ x, y }, to);
}

/** Keeps every shape at the same position on the surface. Points outside a half are clamped to its edge. */
export function convertFrames<EditedFrame extends Frame>(
  frames: readonly EditedFrame[],
  from: SurfaceSpec,
  to: SurfaceSpec,
): EditedFrame[] {
  return mapFrameShapes(frames, (shape) =>
    mapShapePoints(shape, (point) => convertPoint(point, from, to)),
  );
}

/** True when changing `spec` to a half would move a shape of `frames`. */
export function hasShapesOutsideHalf(frames: readonly Frame[], spec: SurfaceSpec): boolean {
  const halfSpec: SurfaceSpec = { ...spec, surface: 'half' };
  return frames.some(({ shapes }) =>
    shapes.some((shape) =>
      [shape, ...(shape.points ?? [])].some(
        (point) => convertPoint(point, spec, halfSpec).x < -0.001,
      ),
    ),
  );
}
