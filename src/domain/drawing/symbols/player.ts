import type { Shape } from '@/contracts/api.gen';
import { projectPoint, type Canvas } from '@/domain/drawing/canvas';
import { offsetVector, type Size, type Vector } from '@/domain/drawing/geometry';
import { getDefaultLabel } from '@/domain/drawing/notation';
import {
  createPath,
  createText,
  traceCircle,
  tracePolygon,
  traceRoundedRectangle,
  type SvgElement,
} from '@/domain/drawing/svg-elements';
import { estimateTextWidth } from '@/domain/drawing/symbols/text';

export const PLAYER_RADIUS = 12;
/** A longer label, such as a name, is drawn as a caption under the marker. */
const MAX_INNER_LABEL_LENGTH = 3;
const FONT_SIZES_BY_LABEL_LENGTH = [13, 13, 10, 7.5];
const CAPTION_FONT_SIZE = 9;
const CAPTION_HEIGHT = 13;
const CAPTION_PADDING = 4;
/** Distance from the marker's centre to the caption's centre. */
const CAPTION_OFFSET = 20;
/** Covers a marker's outline and shadow. */
const MARKER_MARGIN = 4;

/** Roles differ in outline or fill as well as colour, so they survive a black-and-white print. */
function traceBody(style: Shape['style'], center: Vector, radius: number): string {
  if (style === 'goalie') {
    const side = radius * 1.8;
    return traceRoundedRectangle(
      { x: center.x - side / 2, y: center.y - side / 2, width: side, height: side },
      radius * 0.45,
    );
  }
  if (style === 'coach') {
    return tracePolygon(
      Array.from({ length: 6 }, (_, index) =>
        offsetVector(center, (index * Math.PI) / 3, radius * 1.08),
      ),
    );
  }
  return traceCircle(center.x, center.y, radius);
}

function isCaption(label: string): boolean {
  return Array.from(label).length > MAX_INNER_LABEL_LENGTH;
}

function getCaptionWidth(label: string): number {
  return estimateTextWidth(label, CAPTION_FONT_SIZE) + 2 * CAPTION_PADDING;
}

/** A box centred on a marker that contains it and its caption, at symbol scale 1. */
export function getMarkerSize(label = ''): Size {
  const side = 2 * (PLAYER_RADIUS + MARKER_MARGIN);
  if (!isCaption(label)) return { width: side, height: side };
  return {
    width: Math.max(side, getCaptionWidth(label)),
    height: 2 * CAPTION_OFFSET + CAPTION_HEIGHT,
  };
}

/** The opaque background keeps a name legible over arrows and markings. */
function createCaption(label: string, markerCenter: Vector, canvas: Canvas): SvgElement[] {
  const { palette, symbolScale: scale } = canvas;
  const center = { x: markerCenter.x, y: markerCenter.y + CAPTION_OFFSET * scale };
  const width = getCaptionWidth(label) * scale;
  const height = CAPTION_HEIGHT * scale;
  const box = { x: center.x - width / 2, y: center.y - height / 2, width, height };
  return [
    createPath(traceRoundedRectangle(box, height / 2), { fill: palette.textFill }),
    createText(label, center, CAPTION_FONT_SIZE * scale, palette.text),
  ];
}

export function createPlayerElements(player: Shape, canvas: Canvas): SvgElement[] {
  const { palette, symbolScale: scale } = canvas;
  const { style } = player;
  const colors =
    style === 'away' || style === 'goalie' || style === 'coach' ? palette[style] : palette.home;
  const center = projectPoint(player, canvas);
  const outlineWidth = (style === 'away' ? 2.4 : 1.6) * scale;
  const radius = PLAYER_RADIUS * scale;
  const label = player.label?.trim() || getDefaultLabel(style, canvas.sport);
  const characters = Array.from(label);
  const hasCaption = isCaption(label);
  const innerCharacters = hasCaption ? characters.slice(0, 1) : characters;

  const elements: SvgElement[] = [
    createPath(traceBody(style, { x: center.x, y: center.y + 1.2 * scale }, radius + 0.6 * scale), {
      fill: palette.shadow,
      fillOpacity: 0.25,
    }),
    createPath(traceBody(style, center, radius - outlineWidth / 2), {
      fill: colors.fill,
      stroke: colors.outline,
      strokeWidth: outlineWidth,
    }),
  ];
  if (label) {
    const fontSize = (FONT_SIZES_BY_LABEL_LENGTH[innerCharacters.length] ?? 0) * scale;
    elements.push(createText(innerCharacters.join(''), center, fontSize, colors.label));
  }
  if (hasCaption) elements.push(...createCaption(label, center, canvas));
  return elements;
}
