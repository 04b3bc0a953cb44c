import type { SurfacePalette } from '@/constants/drawing-palettes';
import { offsetVector, type Vector } from '@/domain/drawing/geometry';
import {
  createTurf,
  getSweepFlag,
  traceBothSigns,
  traceQuadrants,
  type MarkingsFactory,
} from '@/domain/drawing/surfaces/markings';
import {
  createPath,
  formatPath,
  traceBox,
  traceCircle,
  traceLine,
  tracePolyline,
  type PathElement,
} from '@/domain/drawing/svg-elements';

const YARDS_PER_METER = 1 / 0.9144;
export const MENS_GOAL_X = 40;
export const WOMENS_GOAL_X = 50;
const ARC_RADIUS = 10.6 * YARDS_PER_METER;
const FAN_RADIUS = 14.6 * YARDS_PER_METER;
/** Hash marks lie 4 m apart along the 8 m arc, whose radius is 10.6 m. */
const HASH_MARK_ANGLES = [-3, -2, -1, 0, 1, 2, 3].map((index) => (index * 4) / 10.6);

function createGoals(
  palette: SurfacePalette,
  lineWidth: number,
  goalX: number,
  creaseRadius: number,
): PathElement[] {
  return [
    createPath(
      traceBothSigns((sign) => traceCircle(goalX * sign, 0, creaseRadius)),
      { fill: palette.paint, stroke: palette.line, strokeWidth: lineWidth },
    ),
    createPath(
      traceBothSigns(
        (sign) => formatPath`M${goalX * sign} -1L${(goalX + 2.333) * sign} 0L${goalX * sign} 1Z`,
      ),
      {
        fill: palette.structure,
        fillOpacity: 0.35,
        stroke: palette.structure,
        strokeWidth: lineWidth,
      },
    ),
  ];
}

/** Men's field, 110 × 60 yards. */
export const createMensLacrosseField: MarkingsFactory = (palette, lineWidth) => [
  ...createTurf(palette, 55, 30, 22),
  createPath(
    [
      traceBox(-55, -30, 55, 30),
      ...[-20, 0, 20].map((x) => traceLine(x, -30, x, 30)),
      ...traceBothSigns((sign) => [
        traceLine(-10, 20 * sign, 10, 20 * sign),
        traceLine(10 * sign, 30, 10 * sign, 32),
      ]),
      ...traceQuadrants((signX, signY) => [
        traceLine(20 * signX, 20 * signY, 55 * signX, 20 * signY),
        traceLine(0, 0, 0.8 * signX, 0.8 * signY),
      ]),
    ],
    { stroke: palette.line, strokeWidth: lineWidth },
  ),
  ...createGoals(palette, lineWidth, MENS_GOAL_X, 3),
];

/** Converts metres from the centre of a women's goal line to field yards. */
function locateFromGoal(sign: number, towardMidfield: number, lateralMetres: number): Vector {
  return {
    x: (WOMENS_GOAL_X - towardMidfield * YARDS_PER_METER) * sign,
    y: lateralMetres * YARDS_PER_METER,
  };
}

function traceCriticalScoringArea(sign: number): string[] {
  const goal = locateFromGoal(sign, 0, 0);
  const sweepFlag = getSweepFlag(-sign);
  const creaseY = 2.6 * YARDS_PER_METER;
  const arcEnd = locateFromGoal(sign, 6.08, 8.68);
  const midfieldAngle = sign > 0 ? Math.PI : 0;
  return [
    formatPath`M${goal.x} ${-creaseY}L${arcEnd.x} ${-arcEnd.y}`,
    formatPath`A${ARC_RADIUS} ${ARC_RADIUS} 0 0 ${sweepFlag} ${arcEnd.x} ${arcEnd.y}L${goal.x} ${creaseY}`,
    formatPath`M${goal.x} ${-creaseY}V${-FAN_RADIUS}`,
    formatPath`A${FAN_RADIUS} ${FAN_RADIUS} 0 0 ${sweepFlag} ${goal.x} ${FAN_RADIUS}V${creaseY}`,
    ...HASH_MARK_ANGLES.map((angle) =>
      tracePolyline(
        [-0.45, 0.45].map((offset) =>
          offsetVector(goal, midfieldAngle + angle, ARC_RADIUS + offset),
        ),
      ),
    ),
  ];
}

/** Women's field, 120 × 65 yards. */
export const createWomensLacrosseField: MarkingsFactory = (palette, lineWidth) => [
  ...createTurf(palette, 60, 32.5, 24),
  createPath(
    [
      traceBox(-60, -32.5, 60, 32.5),
      traceCircle(0, 0, 9 * YARDS_PER_METER),
      traceLine(0, -1.5 * YARDS_PER_METER, 0, 1.5 * YARDS_PER_METER),
      ...traceBothSigns((sign) => traceLine(20 * sign, -32.5, 20 * sign, 32.5)),
      ...traceBothSigns(traceCriticalScoringArea),
    ],
    { stroke: palette.line, strokeWidth: lineWidth },
  ),
  createPath(
    traceQuadrants((signX, signY) => {
      const { x, y } = locateFromGoal(signX, -4.57, 13.87 * signY);
      return traceCircle(x, y, lineWidth * 1.4);
    }),
    { fill: palette.line },
  ),
  ...createGoals(palette, lineWidth, WOMENS_GOAL_X, 2.6 * YARDS_PER_METER),
];
