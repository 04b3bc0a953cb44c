import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;
export const SCREEN_GUTTER = SPACING.lg;
export const MIN_TOUCH_TARGET = 44;
export const DURATION_MS = { fast: 120, normal: 220, slow: 300 } as const;

/** Each weight is a family of its own: Android ignores `fontWeight` for fonts loaded at run time. */
export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILY.semibold, fontSize: 30, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: FONT_FAMILY.semibold, fontSize: 22, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: FONT_FAMILY.semibold, fontSize: 18, lineHeight: 26, letterSpacing: -0.2 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 20 },
  smallStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 13, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILY.medium, fontSize: 12, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

const LIGHT_COLORS = {
  background: '#F7F8FB',
  card: '#FFFFFF',
  /** Fill of icon tiles, tracks and skeletons; distinct from both `background` and `card`. */
  muted: '#EBEEF3',
  border: '#E5E7EB',
  /** Outline of controls, which need 3:1 contrast against their surroundings. */
  borderStrong: '#8792A2',
  text: '#0F172A',
  textSecondary: '#475467',
  primary: '#0F172A',
  /** Text on `primary`, and on a solid status colour or sport accent. */
  onPrimary: '#FFFFFF',
  success: '#15734D',
  successTint: '#E3F4EC',
  warning: '#8A5A00',
  warningTint: '#FDF3D8',
  error: '#C03E47',
  errorTint: '#FEF1F2',
  info: '#2563EB',
  infoTint: '#EEF4FF',
  /** Darkens a picture or video under `onScrim` text. */
  scrim: 'rgba(15, 23, 42, 0.72)',
  onScrim: '#FFFFFF',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: '#0F172A',
  card: '#1E293B',
  muted: '#2A374B',
  border: '#334155',
  borderStrong: '#64748B',
  text: '#E2E8F0',
  textSecondary: '#94A3B8',
  primary: '#E2E8F0',
  onPrimary: '#0F172A',
  success: '#34D399',
  successTint: '#12362F',
  warning: '#FBBF24',
  warningTint: '#382F1A',
  error: '#F87171',
  errorTint: '#3A202C',
  info: '#60A5FA',
  infoTint: '#172C4D',
  scrim: 'rgba(2, 6, 23, 0.72)',
  onScrim: '#FFFFFF',
};

/** `color` has 4.5:1 contrast on `tint`, `card` and `background`. */
export interface Accent {
  color: string;
  tint: string;
}

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
  sportAccents: Record<'hockey' | 'soccer' | 'basketball' | 'lacrosse', Accent>;
  eventAccents: Record<'practice' | 'game' | 'meeting' | 'other', Accent>;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: LIGHT_COLORS,
    sportAccents: {
      hockey: { color: '#0369A1', tint: '#E0F2FE' },
      soccer: { color: '#21702F', tint: '#E2F5E1' },
      basketball: { color: '#9A4E0A', tint: '#FDEED7' },
      lacrosse: { color: '#6D35D0', tint: '#EFE9FE' },
    },
    eventAccents: {
      practice: { color: '#1D4ED8', tint: '#E4EDFF' },
      game: { color: '#B93C0B', tint: '#FFEBDC' },
      meeting: { color: '#8B2BB9', tint: '#F6E8FD' },
      other: { color: '#0F6B66', tint: '#D9F3F0' },
    },
  },
  dark: {
    scheme: 'dark',
    colors: DARK_COLORS,
    sportAccents: {
      hockey: { color: '#7DD3FC', tint: '#14344D' },
      soccer: { color: '#86DB8B', tint: '#183829' },
      basketball: { color: '#F5B566', tint: '#3D2E1E' },
      lacrosse: { color: '#C4B5FD', tint: '#2F2859' },
    },
    eventAccents: {
      practice: { color: '#7FB2FF', tint: '#1E3762' },
      game: { color: '#FDA065', tint: '#4A2F22' },
      meeting: { color: '#DDAAFA', tint: '#402A5A' },
      other: { color: '#5ED9CB', tint: '#15434A' },
    },
  },
};
