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
  traceRoundedRectangle,
} from '@/domain/drawing/svg-elements';

const BOARDS = traceRoundedRectangle({ x: -100, y: -42.5, width: 200, height: 85 }, 28);

function traceFaceOffCircle(x: number, y: number): string[] {
  return [
    traceCircle(x, y, 15),
    ...traceQuadrants((signX, signY) =>
      traceLine(x + 2.875 * signX, y + 14.72 * signY, x + 2.875 * signX, y + 16.72 * signY),
    ),
  ];
}

function traceFaceOffBrackets(x: number, y: number): string[] {
  return traceQuadrants(
    (signX, signY) =>
      formatPath`M${x + 6 * signX} ${y + 0.75 * signY}H${x + 2 * signX}V${y + 3.75 * signY}`,
  );
}

function traceCrease(sign: number): string {
  const x = 84.528 * sign;
  return formatPath`M${89 * sign} -4H${x}A6 6 0 0 ${getSweepFlag(-sign)} ${x} 4H${89 * sign}Z`;
}

function traceGoal(sign: number): string {
  const [mouth, side, back] = [89 * sign, 90.67 * sign, 92.333 * sign];
  return formatPath`M${mouth} -3L${side} -3.667Q${back} -3.667 ${back} -2V2Q${back} 3.667 ${side} 3.667L${mouth} 3`;
}

/** NHL rink, 200 × 85 feet. */
export const createHockeyRink: MarkingsFactory = (palette, lineWidth) => [
  createPath(BOARDS, { fill: palette.ground }),
  createPath(traceBox(-25, -42.5, 25, 42.5), { fill: palette.texture }),
  createPath(traceBothSigns(traceCrease), {
    fill: palette.paint,
    stroke: palette.line,
    strokeWidth: lineWidth,
  }),
  createPath(
    [
      ...traceBothSigns((sign) => traceLine(89 * sign, -36.749, 89 * sign, 36.749)),
      ...traceQuadrants((signX, signY) =>
        traceLine(89 * signX, 11 * signY, 100 * signX, 14 * signY),
      ),
      ...traceQuadrants((signX, signY) => traceFaceOffCircle(69 * signX, 22 * signY)),
      'M-10 -42.5A10 10 0 0 0 10 -42.5',
    ],
    { stroke: palette.line, strokeWidth: lineWidth },
  ),
  createPath(
    traceQuadrants((signX, signY) => [
      ...traceFaceOffBrackets(69 * signX, 22 * signY),
      traceLine(85 * signX, 4 * signY, 85 * signX, 3.4 * signY),
    ]),
    { stroke: palette.line, strokeWidth: lineWidth * 0.65 },
  ),
  createPath(
    [
      traceBox(-0.6, -42.5, 0.6, 42.5),
      ...traceQuadrants((signX, signY) => [
        traceCircle(20 * signX, 22 * signY, 1),
        traceCircle(69 * signX, 22 * signY, 1),
      ]),
    ],
    { fill: palette.line },
  ),
  createPath(traceLine(0, -41.5, 0, 42.5), {
    stroke: palette.ground,
    strokeWidth: 0.45,
    strokeDasharray: '1.5 2.5',
    strokeLinecap: 'butt',
  }),
  createPath(traceCircle(0, 0, 15), { stroke: palette.accentLine, strokeWidth: lineWidth }),
  createPath(
    [
      traceCircle(0, 0, 0.9),
      ...traceBothSigns((sign) => traceBox(25 * sign, -42.5, 26.2 * sign, 42.5)),
    ],
    { fill: palette.accentLine },
  ),
  createPath(traceBothSigns(traceGoal), {
    fill: palette.structure,
    fillOpacity: 0.18,
    stroke: palette.structure,
    strokeWidth: lineWidth * 1.2,
  }),
  createPath(BOARDS, { stroke: palette.structure, strokeWidth: lineWidth * 2.2 }),
];
