import type { DrawingBody, Point, Shape } from '@/contracts/api.gen';
import { normalizePoint } from '@/domain/drawing/canvas';
import { getSurfaceExtent } from '@/domain/drawing/surface';

/** In the surface's own unit, from its centre: along its length, then across it. */
type Position = [x: number, y: number];

/** A frame keeps the previous frame's values, except for `arrows` and `caption`. */
interface DiagramFrame {
  /** Positions by marker label. */
  home?: Record<string, Position>;
  away?: Record<string, Position>;
  goalie?: Position;
  coach?: Position;
  ball?: Position;
  cones?: Position[];
  zone?: [Position, Position];
  arrows?: [style: Shape['style'], ...path: Position[]][];
  caption?: [text: string, position: Position];
}

/** A drawing in a notation that is much shorter than its shapes. */
export interface Diagram extends Omit<DrawingBody, 'itemType' | 'frames'> {
  frames: DiagramFrame[];
}

function mergeFrames(previous: DiagramFrame, next: DiagramFrame): DiagramFrame {
  return {
    ...previous,
    ...next,
    home: { ...previous.home, ...next.home },
    away: { ...previous.away, ...next.away },
    arrows: next.arrows,
    caption: next.caption,
  };
}

function createShapes(diagram: Diagram, frame: DiagramFrame, frameIndex: number): Shape[] {
  const extent = getSurfaceExtent(diagram);
  const shapes: Shape[] = [];

  function toPoint([x, y]: Position): Point {
    return normalizePoint({ x: (x - extent.x) / extent.width, y: (y - extent.y) / extent.height });
  }

  function addShape(fields: Omit<Shape, 'x' | 'y'>, ...positions: (Position | undefined)[]): void {
    const points = positions.filter((position) => position !== undefined).map(toPoint);
    if (points[0]) shapes.push({ ...fields, ...points[0], ...(points.length > 1 && { points }) });
  }

  addShape({ id: 'zone', type: 'zone', style: 'default' }, ...(frame.zone ?? []));
  frame.cones?.forEach((position, index) => {
    addShape({ id: `cone-${index}`, type: 'cone', style: 'default' }, position);
  });
  for (const style of ['home', 'away'] as const) {
    for (const [label, position] of Object.entries(frame[style] ?? {})) {
      addShape({ id: `${style}-${label}`, type: 'player', style, label }, position);
    }
  }
  addShape({ id: 'goalie', type: 'player', style: 'goalie' }, frame.goalie);
  addShape({ id: 'coach', type: 'player', style: 'coach' }, frame.coach);
  addShape({ id: 'ball', type: 'ball', style: 'default' }, frame.ball);
  frame.arrows?.forEach(([style, ...path], index) => {
    addShape({ id: `arrow-${frameIndex}-${index}`, type: 'arrow', style }, ...path);
  });
  const [label, position] = frame.caption ?? [];
  addShape({ id: `caption-${frameIndex}`, type: 'text', style: 'default', label }, position);
  return shapes;
}

export function toDrawingBody(diagram: Diagram): DrawingBody {
  let currentFrame: DiagramFrame = {};
  const frames = diagram.frames.map((frame, frameIndex) => {
    currentFrame = mergeFrames(currentFrame, frame);
    return { shapes: createShapes(diagram, currentFrame, frameIndex) };
  });
  return { ...diagram, itemType: 'drawing', frames };
}
