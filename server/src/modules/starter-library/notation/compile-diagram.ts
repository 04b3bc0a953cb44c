import type { Action, Diagram, DrawingBody, Position, Shape, SurfaceSpec } from './diagram.js';
import { applyMove, applyPass, createPlayState, type PlayState } from './play-state.js';
import { getExtent, normalizePosition } from './surface-extent.js';

/** A shape whose geometry is still in the surface's unit. */
type UnscaledShape = Omit<Shape, 'x' | 'y' | 'points'> & { positions: Position[] };

function createFixedShapes({ zone, cones = [], nets = [], queue = [] }: Diagram): UnscaledShape[] {
  const shapes: UnscaledShape[] = [];
  if (zone) shapes.push({ id: 'zone', type: 'zone', style: 'default', positions: zone });
  cones.forEach((position, index) => {
    shapes.push({ id: `cone-${index}`, type: 'cone', style: 'default', positions: [position] });
  });
  nets.forEach(([position, rotation], index) => {
    const id = `net-${index}`;
    shapes.push({ id, type: 'net', style: 'default', rotation, positions: [position] });
  });
  queue.forEach((position, index) => {
    shapes.push({ id: `queue-${index}`, type: 'player', style: 'home', positions: [position] });
  });
  return shapes;
}

function createMarkers({ players, balls }: PlayState): UnscaledShape[] {
  const shapes: UnscaledShape[] = [];
  for (const [name, { style, position }] of players) {
    const label = style === 'home' || style === 'away' ? { label: name } : {};
    shapes.push({ id: `${style}-${name}`, type: 'player', style, ...label, positions: [position] });
  }
  balls.forEach(({ position }, index) => {
    shapes.push({ id: `ball-${index}`, type: 'ball', style: 'default', positions: [position] });
  });
  return shapes;
}

/** Updates `state` and returns the arrow or text that depicts the action. */
function applyAction(state: PlayState, action: Action, id: string): UnscaledShape {
  switch (action[0]) {
    case 'note':
      return { id, type: 'text', style: 'default', label: action[1], positions: [action[2]] };
    case 'pass':
    case 'shot':
      return { id, type: 'arrow', style: action[0], positions: applyPass(state, action) };
    default:
      return { id, type: 'arrow', style: action[0], positions: applyMove(state, action) };
  }
}

function normalizeShape({ positions, ...fields }: UnscaledShape, spec: SurfaceSpec): Shape {
  const points = positions.map((position) => normalizePosition(position, getExtent(spec)));
  const [firstPoint] = points;
  if (!firstPoint) throw new Error(`Shape ${fields.id} has no position`);
  return { ...fields, ...firstPoint, ...(points.length > 1 && { points }) };
}

/** The drawing fields of an item. Each frame has its markers where the previous frame's arrows end. */
export function compileDiagram(
  diagram: Diagram,
): SurfaceSpec & Pick<DrawingBody, 'itemType' | 'frames'> {
  const { sport, surface, fieldVariant } = diagram;
  const state = createPlayState(diagram);
  const frames = diagram.frames.map((actions, frameIndex) => {
    const shapes = [...createFixedShapes(diagram), ...createMarkers(state)];
    actions.forEach((action, index) => {
      shapes.push(applyAction(state, action, `action-${frameIndex}-${index}`));
    });
    return { shapes: shapes.map((shape) => normalizeShape(shape, diagram)) };
  });
  return { itemType: 'drawing', sport, surface, ...(fieldVariant && { fieldVariant }), frames };
}
