import type { Shape, Sport } from '@/contracts/api.gen';
import { projectPoint, type Canvas } from '@/domain/drawing/canvas';
import { offsetVector, type Vector } from '@/domain/drawing/geometry';
import {
  createPath,
  formatPath,
  traceCircle,
  traceLine,
  tracePolygon,
  tracePolyline,
  type PathElement,
} from '@/domain/drawing/svg-elements';

export const BALL_RADIUS = 5.5;
/** Distance from a player's centre to the ball they hold. */
export const BALL_HOLD_DISTANCE = 17;
export const CONE_RADIUS = 8;
export const NET_RADIUS = 17;

type Outline = readonly (readonly [depth: number, lateral: number])[];

/** Net frames seen from above, from one post around the back to the other. */
const NET_OUTLINES: Record<Exclude<Sport, 'basketball'>, Outline> = {
  hockey: [
    [-6, -12],
    [0, -13.5],
    [4, -12.5],
    [6.3, -10],
    [7, -6],
    [7, 6],
    [6.3, 10],
    [4, 12.5],
    [0, 13.5],
    [-6, 12],
  ],
  soccer: [
    [-5, -16],
    [5, -16],
    [5, 16],
    [-5, 16],
  ],
  lacrosse: [
    [-7, -10],
    [10, 0],
    [-7, 10],
  ],
};

function createBallDetail(
  center: Vector,
  radius: number,
  { sport, palette }: Canvas,
): PathElement[] {
  const { x, y } = center;
  if (sport === 'soccer') {
    const pentagon = Array.from({ length: 5 }, (_, index) =>
      offsetVector(center, (index * 0.4 - 0.5) * Math.PI, radius * 0.52),
    );
    return [createPath(tracePolygon(pentagon), { fill: palette.ballOutline })];
  }
  if (sport === 'basketball') {
    const seams = [
      traceLine(x - radius, y, x + radius, y),
      traceLine(x, y - radius, x, y + radius),
    ];
    return [createPath(seams, { stroke: palette.ballOutline, strokeWidth: radius * 0.14 })];
  }
  return [];
}

export function createBallElements(ball: Shape, canvas: Canvas): PathElement[] {
  const { palette, sport, symbolScale: scale } = canvas;
  const center = projectPoint(ball, canvas);
  const radius = BALL_RADIUS * scale * (sport === 'hockey' || sport === 'lacrosse' ? 0.85 : 1);
  return [
    createPath(traceCircle(center.x, center.y, radius), {
      fill: palette.ball,
      stroke: palette.ballOutline,
      strokeWidth: 1.1 * scale,
    }),
    ...createBallDetail(center, radius, canvas),
  ];
}

export function createConeElements(cone: Shape, canvas: Canvas): PathElement[] {
  const { palette, symbolScale: scale } = canvas;
  const { x, y } = projectPoint(cone, canvas);
  const baseY = y + 5.5 * scale;
  return [
    createPath(
      [
        formatPath`M${x} ${y - 6.5 * scale}L${x + 4.6 * scale} ${baseY}H${x - 4.6 * scale}Z`,
        traceLine(x - 6.5 * scale, baseY, x + 6.5 * scale, baseY),
      ],
      { fill: palette.cone, stroke: palette.cone, strokeWidth: 2 * scale },
    ),
    createPath(traceLine(x - 3.2 * scale, y, x + 3.2 * scale, y), {
      stroke: palette.home.label,
      strokeWidth: 2 * scale,
      strokeLinecap: 'butt',
    }),
  ];
}

/** Direction from a net's mouth to its back, in radians. At rotation 0 it is the goal at `x` = 1. */
export function getNetAngle(net: Shape, { orientation }: Canvas): number {
  return (((net.rotation ?? 0) - (orientation === 'upright' ? 90 : 0)) * Math.PI) / 180;
}

export function createNetElements(net: Shape, canvas: Canvas): PathElement[] {
  const { palette, sport, symbolScale: scale } = canvas;
  const center = projectPoint(net, canvas);
  const locatePoint = ([depth, lateral]: Outline[number]): Vector =>
    offsetVector(center, getNetAngle(net, canvas), depth * scale, lateral * scale);
  const frameStyle = { stroke: palette.movement, strokeWidth: 2 * scale };

  if (sport === 'basketball') {
    const ring = locatePoint([-2.5, 0]);
    return [
      createPath(traceCircle(ring.x, ring.y, 6 * scale), { ...frameStyle, stroke: palette.shot }),
      createPath(tracePolyline([locatePoint([5, -13]), locatePoint([5, 13])]), {
        ...frameStyle,
        strokeWidth: 2.8 * scale,
      }),
    ];
  }
  const outline = NET_OUTLINES[sport].map(locatePoint);
  const posts = [...outline.slice(0, 1), ...outline.slice(-1)];
  return [
    createPath(tracePolyline(outline), {
      ...frameStyle,
      fill: palette.movement,
      fillOpacity: 0.22,
    }),
    createPath(
      posts.map(({ x, y }) => traceCircle(x, y, 2.3 * scale)),
      { fill: palette.movement },
    ),
  ];
}
