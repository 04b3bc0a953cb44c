import type { Shape } from '@/contracts/api.gen';
import { projectPoint, projectShapePoints, type Canvas } from '@/domain/drawing/canvas';
import { traceCircleUnion, type Circle } from '@/domain/drawing/circle-union';
import { getBounds, getDistance } from '@/domain/drawing/geometry';
import { createCurve } from '@/domain/drawing/polyline';
import {
  createPath,
  formatPath,
  traceBox,
  traceCircle,
  tracePolyline,
  traceRoundedRectangle,
  type PathElement,
} from '@/domain/drawing/svg-elements';

const DEFAULT_CIRCLE_RADIUS = 36;

/** A circle or spotlight is centred on its position, and its last point lies on the rim. */
export function getCircle(shape: Shape, canvas: Canvas): Circle {
  const center = projectPoint(shape, canvas);
  const rim = shape.points?.at(-1);
  return {
    ...center,
    radius: rim ? getDistance(center, projectPoint(rim, canvas)) : DEFAULT_CIRCLE_RADIUS,
  };
}

export function createPenElements(stroke: Shape, canvas: Canvas): PathElement[] {
  const { points } = createCurve(projectShapePoints(stroke, canvas));
  return [
    createPath(tracePolyline(points), {
      stroke: canvas.palette.pen,
      strokeWidth: 2.4 * canvas.symbolScale,
    }),
  ];
}

/** A zone's points are two opposite corners. */
export function createZoneElements(zone: Shape, canvas: Canvas): PathElement[] {
  const { palette, symbolScale: scale } = canvas;
  return [
    createPath(traceRoundedRectangle(getBounds(projectShapePoints(zone, canvas)), 6 * scale), {
      fill: palette.zone,
      fillOpacity: 0.18,
      stroke: palette.zone,
      strokeOpacity: 0.8,
      strokeWidth: 1.3 * scale,
      strokeDasharray: formatPath`${2 * scale} ${3.5 * scale}`,
    }),
  ];
}

export function createCircleElements(shape: Shape, canvas: Canvas): PathElement[] {
  const { x, y, radius } = getCircle(shape, canvas);
  return [
    createPath(traceCircle(x, y, radius), {
      stroke: canvas.palette.pen,
      strokeWidth: 2.4 * canvas.symbolScale,
    }),
  ];
}

export function createSpotlightElements(shape: Shape, canvas: Canvas): PathElement[] {
  const { x, y, radius } = getCircle(shape, canvas);
  return [
    createPath(traceCircle(x, y, radius), {
      fill: canvas.palette.textFill,
      fillOpacity: 0.08,
      stroke: canvas.palette.textFill,
      strokeWidth: 1.2 * canvas.symbolScale,
    }),
  ];
}

/** One shade for all the spotlights among `shapes`, so that none darkens another's opening. */
export function createShadeElements(shapes: readonly Shape[], canvas: Canvas): PathElement[] {
  const openings = shapes
    .filter(({ type }) => type === 'spotlight')
    .map((shape) => getCircle(shape, canvas));
  if (openings.length === 0) return [];
  return [
    createPath([traceBox(0, 0, canvas.width, canvas.height), ...traceCircleUnion(openings)], {
      fill: canvas.palette.shadow,
      fillOpacity: 0.55,
      fillRule: 'evenodd',
    }),
  ];
}
