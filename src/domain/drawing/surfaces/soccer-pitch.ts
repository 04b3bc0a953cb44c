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
} from '@/domain/drawing/svg-elements';

function traceEnd(sign: number): string[] {
  return [
    traceBox(36 * sign, -20.16, 52.5 * sign, 20.16),
    traceBox(47 * sign, -9.16, 52.5 * sign, 9.16),
    formatPath`M${36 * sign} -7.312A9.15 9.15 0 0 ${getSweepFlag(-sign)} ${36 * sign} 7.312`,
  ];
}

function traceCorner(signX: number, signY: number): string[] {
  const sweepFlag = getSweepFlag(signX * signY);
  return [
    formatPath`M${51.5 * signX} ${34 * signY}A1 1 0 0 ${sweepFlag} ${52.5 * signX} ${33 * signY}`,
    traceLine(52.5 * signX, 23.85 * signY, 53.1 * signX, 23.85 * signY),
    traceLine(42.35 * signX, 34 * signY, 42.35 * signX, 34.6 * signY),
  ];
}

/** Full-size pitch, 105 × 68 metres. */
export const createSoccerPitch: MarkingsFactory = (palette, lineWidth) => [
  ...createTurf(palette, 52.5, 34, 18),
  createPath(
    [
      traceBox(-52.5, -34, 52.5, 34),
      traceLine(0, -34, 0, 34),
      traceCircle(0, 0, 9.15),
      ...traceBothSigns(traceEnd),
      ...traceQuadrants(traceCorner),
    ],
    { stroke: palette.line, strokeWidth: lineWidth },
  ),
  createPath(
    [0, 41.5, -41.5].map((x) => traceCircle(x, 0, lineWidth * 1.4)),
    { fill: palette.line },
  ),
  createPath(
    traceBothSigns((sign) => formatPath`M${52.5 * sign} -3.66H${54.5 * sign}V3.66H${52.5 * sign}`),
    {
      fill: palette.structure,
      fillOpacity: 0.25,
      stroke: palette.structure,
      strokeWidth: lineWidth * 1.2,
    },
  ),
];
