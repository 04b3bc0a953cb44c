import {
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
} from '@/domain/drawing/svg-elements';

const BOUNDARY = traceBox(-42, -25, 42, 25);
const PLANK_WIDTH = 1.25;
const PLANK_LENGTH = 14;
const LANE_MARK_POSITIONS = [30.92, 27.75, 24.58];

/** Every third plank of each row, staggered from row to row as on a laid floor. */
function tracePlanks(): string[] {
  const planks: string[] = [];
  for (let rowIndex = 0; rowIndex < 50 / PLANK_WIDTH; rowIndex++) {
    const top = -25 + rowIndex * PLANK_WIDTH;
    const stagger = (rowIndex * 17) % (3 * PLANK_LENGTH);
    for (let left = -42 - stagger; left < 42; left += 3 * PLANK_LENGTH) {
      const right = Math.min(left + PLANK_LENGTH, 42);
      if (right > -42) planks.push(traceBox(Math.max(left, -42), top, right, top + PLANK_WIDTH));
    }
  }
  return planks;
}

const PLANKS = tracePlanks();

function traceLane(sign: number): string {
  return traceBox(23 * sign, -6, 42 * sign, 6);
}

function traceArcs(sign: number): string[] {
  const sweepFlag = getSweepFlag(-sign);
  const [ringX, endLineX] = [36.75 * sign, 42 * sign];
  return [
    formatPath`M${23 * sign} -6A6 6 0 0 ${sweepFlag} ${23 * sign} 6`,
    formatPath`M${endLineX} -19.75H${ringX}A19.75 19.75 0 0 ${sweepFlag} ${ringX} 19.75H${endLineX}`,
  ];
}

/** US high-school court, 84 × 50 feet. */
export const createBasketballCourt: MarkingsFactory = (palette, lineWidth) => [
  createPath(BOUNDARY, { fill: palette.ground }),
  createPath(PLANKS, { fill: palette.texture }),
  createPath([...traceBothSigns(traceLane), traceCircle(0, 0, 6)], {
    fill: palette.paint,
    stroke: palette.line,
    strokeWidth: lineWidth,
  }),
  createPath(
    [
      BOUNDARY,
      traceLine(0, -25, 0, 25),
      ...traceBothSigns(traceArcs),
      ...traceQuadrants((signX, signY) =>
        LANE_MARK_POSITIONS.map((x) => traceLine(x * signX, 6 * signY, x * signX, 6.667 * signY)),
      ),
    ],
    { stroke: palette.line, strokeWidth: lineWidth },
  ),
  createPath(
    traceQuadrants((signX, signY) => traceBox(34 * signX, 6 * signY, 35 * signX, 6.75 * signY)),
    { fill: palette.line },
  ),
  createPath(
    traceBothSigns((sign) => [
      traceCircle(36.75 * sign, 0, 0.8),
      traceLine(37.55 * sign, 0, 38 * sign, 0),
    ]),
    { stroke: palette.accentLine, strokeWidth: lineWidth * 1.3 },
  ),
  createPath(
    traceBothSigns((sign) => traceLine(38 * sign, -3, 38 * sign, 3)),
    { stroke: palette.structure, strokeWidth: lineWidth * 1.8 },
  ),
];
