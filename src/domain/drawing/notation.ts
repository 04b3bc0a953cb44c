import type { DrawingBody, Shape, Sport } from '@/contracts/api.gen';

/** What a shape depicts, regardless of where it is. */
export type ShapeSymbol = Pick<Shape, 'type' | 'style'>;

export type LinePattern = 'solid' | 'dashed' | 'wave' | 'zigzag' | 'double' | 'arcs';

const RUN_NAMES: Record<Sport, string> = {
  hockey: 'Skate',
  soccer: 'Run',
  basketball: 'Cut',
  lacrosse: 'Run',
};
const CARRY_NAMES: Record<Sport, string> = {
  hockey: 'Carry',
  soccer: 'Dribble',
  basketball: 'Dribble',
  lacrosse: 'Carry',
};
const SCREEN_NAMES: Record<Sport, string> = {
  hockey: 'Screen',
  soccer: 'Block',
  basketball: 'Screen',
  lacrosse: 'Pick',
};
const SURFACE_NAMES: Record<Sport, string> = {
  hockey: 'ice',
  soccer: 'pitch',
  basketball: 'court',
  lacrosse: 'field',
};
const PLAYER_NAMES: Partial<Record<Shape['style'], string>> = { away: 'Opponent', coach: 'Coach' };

/** Soccer reverses the other sports' convention: its runs are dashed and its passes solid. */
export function getLinePattern(style: Shape['style'], sport: Sport): LinePattern {
  switch (style) {
    case 'pass':
      return sport === 'soccer' ? 'solid' : 'dashed';
    case 'shot':
      return 'double';
    case 'carry':
      return sport === 'basketball' ? 'zigzag' : 'wave';
    case 'backward':
      return 'arcs';
    case 'run':
      return sport === 'soccer' ? 'dashed' : 'solid';
    default:
      return 'solid';
  }
}

function getArrowName(style: Shape['style'], sport: Sport): string {
  switch (style) {
    case 'pass':
      return 'Pass';
    case 'shot':
      return 'Shot';
    case 'carry':
      return CARRY_NAMES[sport];
    case 'backward':
      return 'Backward';
    case 'stop':
      return 'Stop';
    case 'screen':
      return SCREEN_NAMES[sport];
    case 'run':
      return RUN_NAMES[sport];
    default:
      return 'Arrow';
  }
}

/** The term that coaches of `sport` use for a symbol. */
export function getSymbolName({ type, style }: ShapeSymbol, sport: Sport): string {
  switch (type) {
    case 'player':
      if (style === 'goalie') return sport === 'soccer' ? 'Keeper' : 'Goalie';
      return PLAYER_NAMES[style] ?? 'Player';
    case 'arrow':
      return getArrowName(style, sport);
    case 'ball':
      return sport === 'hockey' ? 'Puck' : 'Ball';
    case 'net':
      return sport === 'basketball' ? 'Hoop' : 'Net';
    case 'cone':
      return 'Cone';
    case 'pen':
      return 'Pen';
    case 'text':
      return 'Text';
    case 'zone':
      return 'Zone';
    case 'circle':
      return 'Circle';
    case 'spotlight':
      return 'Spotlight';
  }
}

export function getSurfaceName({ sport, surface }: Pick<DrawingBody, 'sport' | 'surface'>): string {
  return `${surface === 'full' ? 'Full' : 'Half'} ${SURFACE_NAMES[sport]}`;
}

/** What a player marker shows when it has no label of its own. */
export function getDefaultLabel(style: Shape['style'], sport: Sport): string {
  if (style === 'goalie') return sport === 'soccer' ? 'GK' : 'G';
  if (style === 'coach') return 'C';
  return style === 'away' ? 'X' : '';
}

/** Passes and shots move only the ball; every other arrow moves a player. */
export function isBallArrow({ type, style }: ShapeSymbol): boolean {
  return type === 'arrow' && (style === 'pass' || style === 'shot');
}

/** A text description of a shape, for screen readers. */
export function describeShape(shape: Shape, sport: Sport): string {
  return [getSymbolName(shape, sport), shape.label].filter(Boolean).join(' ');
}

/** How many of each symbol `shapes` has, for screen readers. */
export function summarizeShapes(shapes: readonly Shape[], sport: Sport): string {
  const counts = new Map<string, number>();
  for (const shape of shapes) {
    const name = getSymbolName(shape, sport);
    counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  return [...counts].map(([name, count]) => `${name} ×${count}`).join(', ') || 'Empty';
}

export function hasEditableLabel({ type }: ShapeSymbol): boolean {
  return type === 'player' || type === 'text';
}
