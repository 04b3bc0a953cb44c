import type { Rectangle, Vector } from '@/domain/drawing/geometry';

/** Paths have round caps and joins unless `strokeLinecap` is set, and no default fill. */
export interface PathElement {
  kind: 'path';
  d: string;
  fill?: string;
  fillOpacity?: number;
  fillRule?: 'evenodd';
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: string;
  strokeLinecap?: 'butt';
}

/** One line of semibold text, centred on `x`, with its baseline at `y`. */
interface TextElement {
  kind: 'text';
  x: number;
  y: number;
  text: string;
  fontSize: number;
  fill: string;
}

export type SvgElement = PathElement | TextElement;

type PathStyle = Omit<PathElement, 'kind' | 'd'>;

const BASELINE_OFFSET_EM = 0.36;

export function formatNumber(value: number): string {
  return String(Math.round(value * 100) / 100);
}

/** Template tag for path data that rounds every interpolated number. */
export function formatPath(commands: TemplateStringsArray, ...values: number[]): string {
  return String.raw(commands, ...values.map(formatNumber));
}

export function formatViewBox({ x, y, width, height }: Rectangle): string {
  return formatPath`${x} ${y} ${width} ${height}`;
}

/** Subpaths of one style share an element, which keeps the native view count low. */
export function createPath(subpaths: string | readonly string[], style: PathStyle): PathElement {
  return { kind: 'path', d: typeof subpaths === 'string' ? subpaths : subpaths.join(''), ...style };
}

export function createText(
  text: string,
  center: Vector,
  fontSize: number,
  fill: string,
): TextElement {
  const y = center.y + fontSize * BASELINE_OFFSET_EM;
  return { kind: 'text', x: center.x, y, text, fontSize, fill };
}

export function traceLine(x1: number, y1: number, x2: number, y2: number): string {
  return formatPath`M${x1} ${y1}L${x2} ${y2}`;
}

export function tracePolyline(points: readonly Vector[]): string {
  return points
    .map(({ x, y }, index) => (index === 0 ? 'M' : 'L') + formatPath`${x} ${y}`)
    .join('');
}

export function tracePolygon(points: readonly Vector[]): string {
  return `${tracePolyline(points)}Z`;
}

export function traceCircle(x: number, y: number, radius: number): string {
  const arc = formatPath`A${radius} ${radius} 0 1 0 `;
  const left = formatPath`${x - radius} ${y}`;
  return `M${left}${arc}${formatPath`${x + radius} ${y}`}${arc}${left}Z`;
}

/** Rectangle between two opposite corners. */
export function traceBox(x1: number, y1: number, x2: number, y2: number): string {
  return formatPath`M${x1} ${y1}H${x2}V${y2}H${x1}Z`;
}

export function traceRoundedRectangle(
  { x, y, width, height }: Rectangle,
  cornerRadius: number,
): string {
  const radius = Math.min(cornerRadius, width / 2, height / 2);
  const [right, bottom] = [x + width, y + height];
  const traceCorner = (endX: number, endY: number): string =>
    formatPath`A${radius} ${radius} 0 0 1 ${endX} ${endY}`;
  return [
    formatPath`M${x + radius} ${y}H${right - radius}` + traceCorner(right, y + radius),
    formatPath`V${bottom - radius}` + traceCorner(right - radius, bottom),
    formatPath`H${x + radius}` + traceCorner(x, bottom - radius),
    formatPath`V${y + radius}` + traceCorner(x + radius, y),
    'Z',
  ].join('');
}
