import type { Shape } from '@/contracts/api.gen';
import { projectShapePoints, type Canvas } from '@/domain/drawing/canvas';
import { getAngle, offsetVector, type Vector } from '@/domain/drawing/geometry';
import { getLinePattern, type LinePattern } from '@/domain/drawing/notation';
import {
  createCurve,
  samplePolyline,
  truncatePolyline,
  type Polyline,
} from '@/domain/drawing/polyline';
import {
  createPath,
  formatPath,
  tracePolygon,
  tracePolyline,
  type PathElement,
} from '@/domain/drawing/svg-elements';
import { clamp } from '@/domain/math';

const STROKE_WIDTH = 2.2;
const HEAD_LENGTH = 10;
const WAVE_LENGTH = 16;
const WAVE_AMPLITUDE = 3.4;
const ARC_SPACING = 8;

function offsetSample(line: Polyline, distance: number, lateral: number): Vector {
  const sample = samplePolyline(line, distance);
  return offsetVector(sample, sample.angle, 0, lateral);
}

/** A sine wave along `line`; four samples a period make it a zigzag. It ends with a straight lead-in to the head. */
function traceOscillation(line: Polyline, scale: number, samplesPerPeriod: number): string {
  const length = Math.max(0, line.length - 4 * scale);
  const halfPeriodCount = Math.max(1, Math.round((2 * length) / (WAVE_LENGTH * scale)));
  const stepCount = (halfPeriodCount * samplesPerPeriod) / 2;
  const points = Array.from({ length: stepCount + 1 }, (_, index) => {
    const lateral = Math.sin((2 * Math.PI * index) / samplesPerPeriod) * WAVE_AMPLITUDE * scale;
    return offsetSample(line, (length * index) / stepCount, lateral);
  });
  return tracePolyline([...points, samplePolyline(line, line.length)]);
}

function traceArcChain(line: Polyline, scale: number): string[] {
  const arcCount = Math.max(1, Math.round(line.length / (ARC_SPACING * scale)));
  const radius = 3.8 * scale;
  return Array.from({ length: arcCount }, (_, index) => {
    const distance = (line.length * (index + 0.2)) / arcCount;
    const start = offsetSample(line, distance, -radius);
    const end = offsetSample(line, distance, radius);
    return formatPath`M${start.x} ${start.y}A${radius} ${radius} 0 0 1 ${end.x} ${end.y}`;
  });
}

function createShaft(
  line: Polyline,
  pattern: LinePattern,
  stroke: string,
  scale: number,
): PathElement {
  const style = { stroke, strokeWidth: STROKE_WIDTH * scale };
  const thinStyle = { stroke, strokeWidth: STROKE_WIDTH * scale * 0.78 };
  switch (pattern) {
    case 'solid':
      return createPath(tracePolyline(line.points), style);
    case 'dashed':
      return createPath(tracePolyline(line.points), {
        ...style,
        strokeDasharray: formatPath`${5 * scale} ${5.5 * scale}`,
      });
    case 'wave':
      return createPath(traceOscillation(line, scale, 12), style);
    case 'zigzag':
      return createPath(traceOscillation(line, scale, 4), style);
    case 'arcs':
      return createPath(traceArcChain(line, scale), thinStyle);
    case 'double':
      return createPath(
        [-2 * scale, 2 * scale].map((lateral) =>
          tracePolyline(line.distances.map((distance) => offsetSample(line, distance, lateral))),
        ),
        thinStyle,
      );
  }
}

function getArrowColor({ style }: Shape, { palette }: Canvas): string {
  return style === 'pass' || style === 'shot' ? palette[style] : palette.movement;
}

/** `endInset` shortens the arrow, so that its head stops at the edge of a marker it points at. */
export function createArrowElements(arrow: Shape, canvas: Canvas, endInset: number): PathElement[] {
  const scale = canvas.symbolScale;
  const color = getArrowColor(arrow, canvas);
  const curve = createCurve(projectShapePoints(arrow, canvas));
  const length = clamp(curve.length - endInset, curve.length / 3, curve.length);
  const tip = samplePolyline(curve, length);
  const angle = getAngle(samplePolyline(curve, length - HEAD_LENGTH * scale), tip);
  const locatePoint = (forward: number, lateral: number): Vector =>
    offsetVector(tip, angle, forward * scale, lateral * scale);
  const createShaftUpTo = (gap: number): PathElement =>
    createShaft(
      truncatePolyline(curve, length - gap * scale),
      getLinePattern(arrow.style, canvas.sport),
      color,
      scale,
    );

  if (arrow.style === 'screen' || arrow.style === 'stop') {
    const barOffsets = arrow.style === 'stop' ? [0, -5] : [0];
    const bars = barOffsets.map((forward) =>
      tracePolyline([locatePoint(forward, -7.5), locatePoint(forward, 7.5)]),
    );
    return [
      createShaftUpTo(arrow.style === 'stop' ? 5 : 0),
      createPath(bars, { stroke: color, strokeWidth: STROKE_WIDTH * scale * 1.15 }),
    ];
  }
  const halfWidth = arrow.style === 'shot' ? 5.8 : 4.4;
  const head = [
    locatePoint(-1, 0),
    locatePoint(-HEAD_LENGTH, halfWidth),
    locatePoint(1.5 - HEAD_LENGTH, 0),
    locatePoint(-HEAD_LENGTH, -halfWidth),
  ];
  return [
    createShaftUpTo(HEAD_LENGTH - 2),
    createPath(tracePolygon(head), { fill: color, stroke: color, strokeWidth: 1.4 * scale }),
  ];
}
