import type { Frame, Shape, Sport } from '@/contracts/api.gen';
import type { Tool } from '@/domain/drawing/editing/tools';
import { findNearest } from '@/domain/drawing/geometry';
import { getSymbolName } from '@/domain/drawing/notation';

/** Fractions of the drawing area's height that avoid both goals. The last one has precedence. */
const HINT_POSITIONS = [0.25, 0.75, 0.375, 0.625, 0.5];
/** A shape at least this fraction of the height away from a hint is not covered by it. */
const HINT_CLEARANCE = 0.1;

/** How to use `tool`, until the first frame has a shape of its type or there is a second frame. */
export function getToolHint(
  tool: Tool,
  frames: readonly Frame[],
  sport: Sport,
): string | undefined {
  if (tool === 'select' || frames.length > 1) return undefined;
  const hasShape = (type: Shape['type']): boolean =>
    frames.some(({ shapes }) => shapes.some((shape) => shape.type === type));
  if (hasShape(tool.type)) return undefined;
  const hints: Partial<Record<Shape['type'], string>> = {
    player: 'Tap to add players,\nor pick a formation in Board',
    arrow: hasShape('player') ? 'Drag from a player' : 'Drag to draw an arrow',
    ball: hasShape('player')
      ? `Tap a player to give them the ${getSymbolName(tool, sport).toLowerCase()}`
      : undefined,
    text: 'Tap where the note goes',
    zone: 'Drag to shade an area',
  };
  return hints[tool.type];
}

/** The vertical position that is farthest from `shapePositions`. All are fractions of the height. */
export function selectHintPosition(shapePositions: readonly number[]): number {
  const getClearance = (position: number): number =>
    Math.min(HINT_CLEARANCE, ...shapePositions.map((other) => Math.abs(other - position)));
  return findNearest(HINT_POSITIONS, (position) => -getClearance(position)) ?? 0.5;
}
