import type { Frame, Sport } from '@/contracts/api.gen';
import { getSymbolName, type ShapeSymbol } from '@/domain/drawing/notation';

interface LegendEntry extends ShapeSymbol {
  name: string;
}

/** Arrows come first, because their meaning differs between sports. */
const LEGEND_SYMBOLS: readonly ShapeSymbol[] = [
  ...(['run', 'carry', 'backward', 'pass', 'shot', 'screen', 'stop'] as const).map((style) => ({
    type: 'arrow' as const,
    style,
  })),
  ...(['home', 'away', 'goalie', 'coach'] as const).map((style) => ({
    type: 'player' as const,
    style,
  })),
  ...(['ball', 'cone', 'net', 'zone'] as const).map((type) => ({
    type,
    style: 'default' as const,
  })),
];

export function isSameSymbol(first: ShapeSymbol, second: ShapeSymbol): boolean {
  return first.type === second.type && first.style === second.style;
}

/** The symbols that `frames` use, in a fixed order. */
export function getLegendEntries(frames: readonly Frame[], sport: Sport): LegendEntry[] {
  return LEGEND_SYMBOLS.filter((symbol) =>
    frames.some(({ shapes }) => shapes.some((shape) => isSameSymbol(shape, symbol))),
  ).map((symbol) => ({ ...symbol, name: getSymbolName(symbol, sport) }));
}
