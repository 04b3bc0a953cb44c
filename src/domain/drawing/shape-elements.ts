import type { Shape } from '@/contracts/api.gen';
import { projectPoint, type Canvas } from '@/domain/drawing/canvas';
import { getDistance } from '@/domain/drawing/geometry';
import type { SvgElement } from '@/domain/drawing/svg-elements';
import { createArrowElements } from '@/domain/drawing/symbols/arrow';
import {
  createBallElements,
  createConeElements,
  createNetElements,
} from '@/domain/drawing/symbols/equipment';
import {
  createCircleElements,
  createPenElements,
  createSpotlightElements,
  createZoneElements,
} from '@/domain/drawing/symbols/highlights';
import { createPlayerElements, PLAYER_RADIUS } from '@/domain/drawing/symbols/player';
import { createTextElements } from '@/domain/drawing/symbols/text';

type ElementFactory = (shape: Shape, canvas: Canvas, endInset: number) => SvgElement[];

const ELEMENT_FACTORIES: Record<Shape['type'], ElementFactory> = {
  player: createPlayerElements,
  ball: createBallElements,
  cone: createConeElements,
  net: createNetElements,
  arrow: createArrowElements,
  pen: createPenElements,
  text: createTextElements,
  zone: createZoneElements,
  circle: createCircleElements,
  spotlight: createSpotlightElements,
};

const PAINT_ORDER: readonly Shape['type'][] = [
  'spotlight',
  'zone',
  'circle',
  'net',
  'cone',
  'pen',
  'arrow',
  'text',
  'player',
  'ball',
];

const ARROW_CLEARANCE = 2;

/** Back to front. Shapes of one type keep their stored order. */
export function sortByPaintOrder(shapes: readonly Shape[]): Shape[] {
  return PAINT_ORDER.flatMap((type) => shapes.filter((shape) => shape.type === type));
}

/** How much shorter to draw an arrow whose head a player marker among `shapes` would cover. */
export function getEndInset(shape: Shape, shapes: readonly Shape[], canvas: Canvas): number {
  const endPoint = shape.type === 'arrow' ? shape.points?.at(-1) : undefined;
  if (!endPoint) return 0;
  const end = projectPoint(endPoint, canvas);
  const clearance = (PLAYER_RADIUS + ARROW_CLEARANCE) * canvas.symbolScale;
  return shapes.reduce(
    (inset, other) =>
      other.type === 'player'
        ? Math.max(inset, clearance - getDistance(end, projectPoint(other, canvas)))
        : inset,
    0,
  );
}

export function createShapeElements(shape: Shape, canvas: Canvas, endInset = 0): SvgElement[] {
  return ELEMENT_FACTORIES[shape.type](shape, canvas, endInset);
}
