import type { Shape } from '@/contracts/api.gen';
import type { Canvas } from '@/domain/drawing/canvas';
import {
  beginDrag,
  finishDrag,
  previewDrag,
  type Drag,
  type TouchContext,
} from '@/domain/drawing/editing/touch';
import type { Vector } from '@/domain/drawing/geometry';

/** The state of the touch in progress, which changes too often to be React state. Positions are in canvas units. */
export class DragTracker {
  isCancelled = false;
  private drag: Drag | undefined;
  private path: Vector[] = [];

  beginTouch(position: Vector, context: TouchContext): void {
    this.isCancelled = false;
    this.drag = beginDrag(position, context);
    this.path = [position];
  }

  /** The dragged shape with the finger at `position`; undefined when no shape is being dragged. */
  extendTouch(position: Vector, canvas: Canvas): Shape | undefined {
    if (!this.drag) return undefined;
    this.path.push(position);
    return previewDrag(this.drag, this.path, canvas);
  }

  /** The shape to store, if any. */
  finishTouch(canvas: Canvas): Shape | undefined {
    const { drag } = this;
    this.drag = undefined;
    return drag && finishDrag(drag, this.path, canvas);
  }

  cancelTouch(): void {
    this.drag = undefined;
    this.isCancelled = true;
  }
}
