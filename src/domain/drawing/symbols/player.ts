import type { Shape } from '@/contracts/api.gen';
import { projectPoint, type Canvas } from '@/domain/drawing/canvas';
import { offsetVector, type Vector } from '@/domain/drawing/geometry';
import { getDefaultLabel } from '@/domain/drawing/notation';
import {
  createPath,
  createText,
  traceCircle,
  tracePolygon,
  traceRoundedRectangle,
  type SvgElement,
} from '@/domain/drawing/svg-elements';

export const PLAYER_RADIUS = 12;
/** Longer labels, such as names, go under the marker. */
const MAX_INNER_LABEL_LENGTH = 3;
const FONT_SIZES_BY_LABEL_LENGTH = [13, 13, 10, 7.5];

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
  const hasCaption = characters.length > MAX_INNER_LABEL_LENGTH;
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
  if (hasCaption) {
    elements.push(
      createText(
        label,
        { x: center.x, y: center.y + radius + 8 * scale },
        9.5 * scale,
        palette.movement,
      ),
    );
  }
  return elements;
}
