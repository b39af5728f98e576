const LIGHT_COLORS = {
  background: '#F3F5F9',
  surface: '#FFFFFF',
  surfaceMuted: '#E8ECF4',
  text: '#0C1424',
  textSecondary: '#566178',
  border: '#E1E6EF',
  accent: '#1F55E0',
  onAccent: '#FFFFFF',
  success: '#0A7442',
  warning: '#935000',
  danger: '#C01F2B',
  hotel: '#7440D6',
  ground: '#0A7382',
  meeting: '#B4306E',
  gate: '#FFD23F',
  onGate: '#14120A',
  scrim: '#070B1480',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: '#070B14',
  surface: '#121927',
  surfaceMuted: '#1D2739',
  text: '#F2F5FB',
  textSecondary: '#9AA6BE',
  border: '#232D42',
  accent: '#7AA2FF',
  onAccent: '#07112B',
  success: '#45D68C',
  warning: '#FFB547',
  danger: '#FF7A80',
  hotel: '#B99BFF',
  ground: '#56CFE1',
  meeting: '#FF8FC0',
  gate: '#FFD23F',
  onGate: '#14120A',
  scrim: '#000000A6',
};

/** The colours that carry a meaning, for chips, icon tiles and banners. `ground` is for rail and cars. */
export type Tone =
  'accent' | 'success' | 'warning' | 'danger' | 'hotel' | 'ground' | 'meeting' | 'text' | 'textSecondary';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS },
};

export const GLOBE_COLORS = { sea: '#0B1A3A', land: '#1F3563', route: '#9DBBFF', marker: '#FFFFFF' };

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { tile: 12, control: 15, card: 20, sheet: 28, pill: 999 };
export const MIN_TARGET_SIZE = 44;

/** `color` (#RRGGBB) at 10% opacity. */
export function getTint(color: string): string {
  return `${color}1A`;
}
