import type { Sport } from '@/contracts/api.gen';

export type PaletteScheme = 'light' | 'dark' | 'print';

export interface SurfacePalette {
  /** Area outside the boundary. */
  surround: string;
  ground: string;
  /** Mowing stripes, floor boards or the neutral zone. */
  texture: string;
  /** Painted areas: creases and lanes. */
  paint: string;
  line: string;
  /** Blue lines on ice, the ring on a court. */
  accentLine: string;
  /** Boards, goal frames and backboards. */
  structure: string;
}

interface MarkerColors {
  fill: string;
  outline: string;
  label: string;
}

export interface SymbolPalette {
  movement: string;
  pass: string;
  shot: string;
  pen: string;
  zone: string;
  cone: string;
  ball: string;
  ballOutline: string;
  shadow: string;
  textFill: string;
  text: string;
  selection: string;
  home: MarkerColors;
  away: MarkerColors;
  goalie: MarkerColors;
  coach: MarkerColors;
}

interface DrawingPalette {
  surface: SurfacePalette;
  symbols: SymbolPalette;
}

const ON_LIGHT_GROUND: SymbolPalette = {
  movement: '#0F172A',
  pass: '#1D4ED8',
  shot: '#BE123C',
  pen: '#6D28D9',
  zone: '#D97706',
  cone: '#F97316',
  ball: '#0F172A',
  ballOutline: '#FFFFFF',
  shadow: '#0F172A',
  textFill: '#0F172A',
  text: '#FFFFFF',
  selection: '#2563EB',
  home: { fill: '#1D4ED8', outline: '#FFFFFF', label: '#FFFFFF' },
  away: { fill: '#FFFFFF', outline: '#DC2626', label: '#B91C1C' },
  goalie: { fill: '#FBBF24', outline: '#FFFFFF', label: '#0F172A' },
  coach: { fill: '#0F172A', outline: '#FFFFFF', label: '#FFFFFF' },
};

const ON_DARK_GROUND: SymbolPalette = {
  ...ON_LIGHT_GROUND,
  movement: '#FFFFFF',
  pass: '#FDE047',
  shot: '#FFC2B3',
  pen: '#A5F3FC',
  zone: '#FDE047',
  ball: '#FFFFFF',
  ballOutline: '#0F172A',
  shadow: '#020617',
  textFill: '#FFFFFF',
  text: '#0F172A',
  selection: '#FFFFFF',
  home: { fill: '#2563EB', outline: '#FFFFFF', label: '#FFFFFF' },
};

const BASKETBALL = { ball: '#F97316', ballOutline: '#431407' };

/** Saturated colours that stay visible over any footage. */
export const VIDEO_SYMBOLS: SymbolPalette = {
  ...ON_DARK_GROUND,
  movement: '#FACC15',
  pass: '#22D3EE',
  shot: '#FB4D6D',
  pen: '#FACC15',
  zone: '#FACC15',
};

/** Symbols for toolbar buttons, which stand on the theme's card colour instead of a surface. */
export function getToolbarSymbols(sport: Sport, scheme: 'light' | 'dark'): SymbolPalette {
  const { ball, ballOutline } = DRAWING_PALETTES[sport][scheme].symbols;
  return { ...(scheme === 'light' ? ON_LIGHT_GROUND : ON_DARK_GROUND), ball, ballOutline };
}

const PRINT: DrawingPalette = {
  surface: {
    surround: '#FFFFFF',
    ground: '#FFFFFF',
    texture: '#FFFFFF',
    paint: '#F0F0F0',
    line: '#A3A3A3',
    accentLine: '#8A8A8A',
    structure: '#525252',
  },
  symbols: {
    movement: '#000000',
    pass: '#000000',
    shot: '#000000',
    pen: '#525252',
    zone: '#737373',
    cone: '#A3A3A3',
    ball: '#000000',
    ballOutline: '#FFFFFF',
    shadow: 'none',
    textFill: '#EDEDED',
    text: '#000000',
    selection: '#000000',
    home: { fill: '#000000', outline: '#000000', label: '#FFFFFF' },
    away: { fill: '#FFFFFF', outline: '#000000', label: '#000000' },
    goalie: { fill: '#D4D4D4', outline: '#000000', label: '#000000' },
    coach: { fill: '#525252', outline: '#000000', label: '#FFFFFF' },
  },
};

export const DRAWING_PALETTES: Record<Sport, Record<PaletteScheme, DrawingPalette>> = {
  hockey: {
    light: {
      surface: {
        surround: '#C9DFF2',
        ground: '#F8FCFF',
        texture: '#EEF6FD',
        paint: '#C4E2FA',
        line: '#E8909A',
        accentLine: '#74A9EA',
        structure: '#46648A',
      },
      symbols: ON_LIGHT_GROUND,
    },
    dark: {
      surface: {
        surround: '#13233D',
        ground: '#223C60',
        texture: '#1F3758',
        paint: '#2E5F96',
        line: '#B5647A',
        accentLine: '#4C8BDC',
        structure: '#9DB9DC',
      },
      symbols: { ...ON_DARK_GROUND, ball: '#020617', ballOutline: '#FFFFFF' },
    },
    print: PRINT,
  },
  soccer: {
    light: {
      surface: {
        surround: '#27753F',
        ground: '#2F8549',
        texture: '#358E50',
        paint: '#2F8549',
        line: '#A9D6B5',
        accentLine: '#A9D6B5',
        structure: '#F0FDF4',
      },
      symbols: ON_DARK_GROUND,
    },
    dark: {
      surface: {
        surround: '#143F28',
        ground: '#1A5033',
        texture: '#1E5839',
        paint: '#1A5033',
        line: '#6FA584',
        accentLine: '#6FA584',
        structure: '#CFE8D8',
      },
      symbols: ON_DARK_GROUND,
    },
    print: PRINT,
  },
  basketball: {
    light: {
      surface: {
        surround: '#D9A35F',
        ground: '#F3D5A4',
        texture: '#EECB95',
        paint: '#E5AC62',
        line: '#A9743A',
        accentLine: '#DC4A0C',
        structure: '#5C3A17',
      },
      symbols: { ...ON_LIGHT_GROUND, ...BASKETBALL, zone: '#2563EB' },
    },
    dark: {
      surface: {
        surround: '#3B2613',
        ground: '#634222',
        texture: '#6B4827',
        paint: '#85511C',
        line: '#C29A68',
        accentLine: '#FB923C',
        structure: '#F3E3CC',
      },
      symbols: { ...ON_DARK_GROUND, ...BASKETBALL, ballOutline: '#FFEDD5' },
    },
    print: PRINT,
  },
  lacrosse: {
    light: {
      surface: {
        surround: '#54429B',
        ground: '#237A64',
        texture: '#28836C',
        paint: '#6A55BD',
        line: '#A5D5C7',
        accentLine: '#A5D5C7',
        structure: '#FFB27A',
      },
      symbols: ON_DARK_GROUND,
    },
    dark: {
      surface: {
        surround: '#2C2359',
        ground: '#154A40',
        texture: '#185247',
        paint: '#483A8F',
        line: '#68A093',
        accentLine: '#68A093',
        structure: '#FDBA8C',
      },
      symbols: ON_DARK_GROUND,
    },
    print: PRINT,
  },
};
