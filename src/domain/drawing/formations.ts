import type { Frame, Shape, Sport } from '@/contracts/api.gen';
import { FORMATIONS, type Formation } from '@/constants/formations';
import { normalizePoint } from '@/domain/drawing/canvas';
import { createShapeId } from '@/domain/drawing/editing/shape-factory';
import { isWomensLacrosse, type SurfaceSpec } from '@/domain/drawing/surface';
import { locateOnSurface } from '@/domain/drawing/transforms';

function getFormationSet(spec: SurfaceSpec): Sport | 'womensLacrosse' {
  return isWomensLacrosse(spec) ? 'womensLacrosse' : spec.sport;
}

/** The formations that fit on the surface. */
export function getFormations(spec: SurfaceSpec): Formation[] {
  return FORMATIONS[getFormationSet(spec)].filter(
    ({ home }) => spec.surface === 'full' || home.every(([, x]) => x >= 0),
  );
}

/** The formation's players and ball, with ids that `frames` do not use. */
export function createFormationShapes(
  formation: Formation,
  spec: SurfaceSpec,
  frames: readonly Frame[],
): Shape[] {
  const shapes: Shape[] = [];
  const addShape = (
    fields: Pick<Shape, 'type' | 'style' | 'label'>,
    x: number,
    y: number,
  ): void => {
    const id = createShapeId([...frames, { shapes }]);
    shapes.push({ id, ...fields, ...normalizePoint(locateOnSurface({ x, y }, spec)) });
  };
  for (const style of ['home', 'away'] as const) {
    for (const [label, x, y] of formation[style] ?? [])
      addShape({ type: 'player', style, label }, x, y);
  }
  for (const x of formation.goalieXs ?? []) addShape({ type: 'player', style: 'goalie' }, x, 0);
  if (formation.ball) addShape({ type: 'ball', style: 'default' }, ...formation.ball);
  return shapes;
}
