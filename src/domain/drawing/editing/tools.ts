import type { Shape, Sport } from '@/contracts/api.gen';
import type { ShapeSymbol } from '@/domain/drawing/notation';

/** The symbol that touches create, or `select` to only move and edit what is there. */
export type Tool = ShapeSymbol | 'select';

export type ToolGroupName = 'players' | 'arrows' | 'gear' | 'notes';

export interface ToolGroup {
  name: ToolGroupName;
  symbols: readonly [ShapeSymbol, ...ShapeSymbol[]];
}

const STROKE_TYPES: readonly Shape['type'][] = ['arrow', 'pen', 'zone', 'circle', 'spotlight'];

const EXTRA_ARROW_STYLES: Record<Sport, readonly Shape['style'][]> = {
  hockey: ['backward', 'stop', 'screen'],
  soccer: ['screen'],
  basketball: ['screen'],
  lacrosse: ['screen'],
};

/** True for a symbol that is drawn by dragging, false for one that is placed by tapping. */
export function isStrokeSymbol({ type }: ShapeSymbol): boolean {
  return STROKE_TYPES.includes(type);
}

export function getToolGroups(sport: Sport): ToolGroup[] {
  const createPlayer = (style: Shape['style']): ShapeSymbol => ({ type: 'player', style });
  const createArrow = (style: Shape['style']): ShapeSymbol => ({ type: 'arrow', style });
  const createDefaultSymbol = (type: Shape['type']): ShapeSymbol => ({ type, style: 'default' });
  return [
    {
      name: 'players',
      symbols: [
        createPlayer('home'),
        createPlayer('away'),
        createPlayer('goalie'),
        createPlayer('coach'),
      ],
    },
    {
      name: 'arrows',
      symbols: [
        createArrow('run'),
        createArrow('pass'),
        createArrow('carry'),
        createArrow('shot'),
        ...EXTRA_ARROW_STYLES[sport].map(createArrow),
      ],
    },
    {
      name: 'gear',
      symbols: [
        createDefaultSymbol('ball'),
        createDefaultSymbol('cone'),
        createDefaultSymbol('net'),
      ],
    },
    {
      name: 'notes',
      symbols: [
        createDefaultSymbol('pen'),
        createDefaultSymbol('text'),
        createDefaultSymbol('zone'),
      ],
    },
  ];
}
