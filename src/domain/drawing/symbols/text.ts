import type { Shape } from '@/contracts/api.gen';
import { projectPoint, type Canvas } from '@/domain/drawing/canvas';
import type { Rectangle } from '@/domain/drawing/geometry';
import {
  createPath,
  createText,
  traceRoundedRectangle,
  type SvgElement,
} from '@/domain/drawing/svg-elements';
import { clamp } from '@/domain/math';

const FONT_SIZE = 11.5;
const LINE_HEIGHT = 15;
const PADDING_X = 7;
const PADDING_Y = 3;
const MAX_LINE_LENGTH = 24;
const LINE_PATTERN = new RegExp(
  `\\S.{0,${MAX_LINE_LENGTH - 1}}(?=\\s|$)|\\S{${MAX_LINE_LENGTH}}`,
  'gu',
);

/** SVG text cannot be measured before it is drawn, so widths are estimated from Inter's glyphs. */
function estimateGlyphWidthEm(character: string): number {
  if (/[ ijlI.,:;!'|1]/.test(character)) return 0.3;
  if (/[ftr()-]/.test(character)) return 0.41;
  if (/[mwMW@%]/.test(character) || character > '\u2e7f') return 0.98;
  return /[A-Z]/.test(character) ? 0.7 : 0.61;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  return (
    fontSize * Array.from(text).reduce((sum, character) => sum + estimateGlyphWidthEm(character), 0)
  );
}

function wrapText(text: string): string[] {
  return text.match(LINE_PATTERN)?.map((line) => line.trim()) ?? [''];
}

/** The box behind a text shape, centred on its position and shifted to stay on the canvas. */
export function getTextBox(shape: Shape, canvas: Canvas): Rectangle {
  const lines = wrapText(shape.label ?? '');
  const textWidth = Math.max(...lines.map((line) => estimateTextWidth(line, FONT_SIZE)));
  const width = (textWidth + 2 * PADDING_X) * canvas.symbolScale;
  const height = (lines.length * LINE_HEIGHT + 2 * PADDING_Y) * canvas.symbolScale;
  const center = projectPoint(shape, canvas);
  return {
    x: clamp(center.x - width / 2, 0, canvas.width - width),
    y: clamp(center.y - height / 2, 0, canvas.height - height),
    width,
    height,
  };
}

export function createTextElements(shape: Shape, canvas: Canvas): SvgElement[] {
  const { palette, symbolScale: scale } = canvas;
  const box = getTextBox(shape, canvas);
  return [
    createPath(traceRoundedRectangle(box, 7 * scale), { fill: palette.textFill, fillOpacity: 0.9 }),
    ...wrapText(shape.label ?? '').map((line, index) => {
      const y = box.y + (PADDING_Y + (index + 0.5) * LINE_HEIGHT) * scale;
      return createText(line, { x: box.x + box.width / 2, y }, FONT_SIZE * scale, palette.text);
    }),
  ];
}
