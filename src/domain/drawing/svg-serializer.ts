import { DRAWING_PALETTES, type PaletteScheme } from '@/constants/drawing-palettes';
import type { Shape, Sport } from '@/contracts/api.gen';
import type { Canvas } from '@/domain/drawing/canvas';
import { createSampleElements, SAMPLE_SIZE } from '@/domain/drawing/samples';
import type { ShapeSymbol } from '@/domain/drawing/notation';
import {
  createShapeElements,
  getEndInset,
  sortByPaintOrder,
} from '@/domain/drawing/shape-elements';
import { formatNumber, formatViewBox, type SvgElement } from '@/domain/drawing/svg-elements';
import { createShadeElements } from '@/domain/drawing/symbols/highlights';
import { escapeMarkup } from '@/domain/escape-markup';
import { getPaddedBounds, type PaddedSize } from '@/domain/drawing/viewport';

const INHERITED_ATTRIBUTES =
  'fill="none" stroke-linecap="round" stroke-linejoin="round" text-anchor="middle" ' +
  'font-family="Inter, Helvetica, Arial, sans-serif" font-weight="600"';

function serializeAttributes(attributes: Record<string, string | number>): string {
  return Object.entries(attributes)
    .map(([name, value]) => {
      const attributeName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
      return `${attributeName}="${typeof value === 'number' ? formatNumber(value) : escapeMarkup(value)}"`;
    })
    .join(' ');
}

function serializeElement(element: SvgElement): string {
  if (element.kind === 'text') {
    const { kind, text, ...attributes } = element;
    return `<${kind} ${serializeAttributes(attributes)}>${escapeMarkup(text)}</${kind}>`;
  }
  const { kind, ...attributes } = element;
  return `<${kind} ${serializeAttributes(attributes)}/>`;
}

function serializeDocument(size: PaddedSize, content: string): string {
  const bounds = getPaddedBounds(size);
  const { width, height } = bounds;
  const viewBox = `0 0 ${formatNumber(width)} ${formatNumber(height)}`;
  // The inner element clips a half surface when CSS gives the outer one another aspect ratio.
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" ${INHERITED_ATTRIBUTES}>` +
    `<svg ${serializeAttributes({ width, height })} viewBox="${formatViewBox(bounds)}">${content}</svg></svg>`
  );
}

/** One frame as an SVG document without a fixed size, safe to inline in HTML. */
export function serializeFrame(shapes: readonly Shape[], canvas: Canvas): string {
  const { surfaceLayer } = canvas;
  const surface = surfaceLayer
    ? `<g transform="${surfaceLayer.transform}">${surfaceLayer.elements.map(serializeElement).join('')}</g>`
    : '';
  const elements = [
    ...createShadeElements(shapes, canvas),
    ...sortByPaintOrder(shapes).flatMap((shape) =>
      createShapeElements(shape, canvas, getEndInset(shape, shapes, canvas)),
    ),
  ];
  return serializeDocument(canvas, surface + elements.map(serializeElement).join(''));
}

/** The sample of a legend entry as an SVG document. */
export function serializeSample(symbol: ShapeSymbol, sport: Sport, scheme: PaletteScheme): string {
  const elements = createSampleElements(symbol, {
    sport,
    palette: DRAWING_PALETTES[sport][scheme].symbols,
  });
  return serializeDocument(SAMPLE_SIZE, elements.map(serializeElement).join(''));
}
