import type { Frame, Shape } from '@/contracts/api.gen';
import { advanceShapes, isMovingMarker } from '@/domain/drawing/animation/frame-motion';
import { LINK_RADIUS } from '@/domain/drawing/animation/routes';
import { normalizePoint, projectPoint, type Projection } from '@/domain/drawing/canvas';
import { isSamePosition, moveAttachments } from '@/domain/drawing/editing/attachments';
import { getDistance, subtractVectors, translateVector } from '@/domain/drawing/geometry';

/** A marker this near to where the previous frame left it was not moved manually. */
const FOLLOW_RADIUS = LINK_RADIUS / 2;

/** The same frame before and after an edit. */
interface FrameEdit {
  shapesBeforeEdit: readonly Shape[];
  shapesAfterEdit: readonly Shape[];
}

function findShape(shapes: readonly Shape[], { id }: Shape): Shape | undefined {
  return shapes.find((shape) => shape.id === id);
}

function isSameShape(first: Shape, second: Shape): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

/** `shapes`, the frame after the edited one, with the shapes that it inherited from that frame updated. */
function followEdit(shapes: readonly Shape[], edit: FrameEdit, projection: Projection): Shape[] {
  const oldEnds = advanceShapes(edit.shapesBeforeEdit, projection);
  const newEnds = advanceShapes(edit.shapesAfterEdit, projection);

  function followShape(shape: Shape): Shape | undefined {
    const [oldEnd, newEnd] = [findShape(oldEnds, shape), findShape(newEnds, shape)];
    if (!oldEnd || oldEnd === newEnd) return shape;
    if (!isMovingMarker(shape)) return isSameShape(shape, oldEnd) ? newEnd : shape;
    if (!newEnd) return undefined;
    const gap = getDistance(projectPoint(shape, projection), projectPoint(oldEnd, projection));
    if (gap > FOLLOW_RADIUS || isSamePosition(oldEnd, newEnd)) return shape;
    return { ...shape, ...normalizePoint(translateVector(shape, subtractVectors(newEnd, oldEnd))) };
  }

  // A note that is added afterwards is about its own frame.
  const addedShapes = newEnds.filter(
    (shape) =>
      shape.type !== 'text' &&
      shape.type !== 'pen' &&
      !findShape(oldEnds, shape) &&
      !findShape(shapes, shape),
  );
  const retainedShapes = shapes.flatMap((shape) => followShape(shape) ?? []);
  return moveAttachments(shapes, [...retainedShapes, ...addedShapes], projection);
}

function hasChanges({ shapesBeforeEdit, shapesAfterEdit }: FrameEdit): boolean {
  return (
    shapesBeforeEdit.length !== shapesAfterEdit.length ||
    shapesBeforeEdit.some((shape, index) => shape !== shapesAfterEdit[index])
  );
}

/**
 * Completes the edit that turned `previousFrames` into `frames` at `frameIndex`, so that the
 * animation stays continuous: attachments move with their players, and later frames follow.
 */
export function propagateEdit<EditedFrame extends Frame>(
  previousFrames: readonly Frame[],
  frames: readonly EditedFrame[],
  frameIndex: number,
  projection: Projection,
): EditedFrame[] {
  let edit: FrameEdit = { shapesBeforeEdit: [], shapesAfterEdit: [] };
  return frames.map((frame, index) => {
    if (index !== frameIndex && !hasChanges(edit)) return frame;
    const shapesBeforeEdit =
      index === frameIndex ? (previousFrames[index]?.shapes ?? []) : frame.shapes;
    const shapesAfterEdit =
      index === frameIndex
        ? moveAttachments(shapesBeforeEdit, frame.shapes, projection)
        : followEdit(shapesBeforeEdit, edit, projection);
    edit = { shapesBeforeEdit, shapesAfterEdit };
    return hasChanges(edit) ? { ...frame, shapes: shapesAfterEdit } : frame;
  });
}
