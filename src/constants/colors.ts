import type { AttackColor } from '../domain/attack';

const SHARED_COLORS = {
  selectedFill: '#D4A843',
  onSelectedFill: '#0D0F1A',
  buttonGradientStart: '#E0B654',
  buttonGradientEnd: '#C39A33',
  logoCuff: '#F3E2B0',
  switchThumb: '#FFFFFF',
};

const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#0D0F1A',
  surface: '#1A1D2E',
  surfaceRaised: '#222639',
  border: '#272B40',
  outline: '#767C96',
  accentTint: '#26231F',
  textPrimary: '#FFFFFF',
  textSecondary: '#B4B8C7',
  textAccent: '#E8C468',
  chartMark: '#D4A843',
  temperature: '#8EC5F5',
  positive: '#7FD1A0',
  destructive: '#FF9C9C',
  figureFill: '#343A56',
};

export type ThemeColors = typeof DARK_COLORS;
export type ColorName = keyof ThemeColors;
export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS: ThemeColors = {
  ...SHARED_COLORS,
  background: '#F5F5F7',
  surface: '#FFFFFF',
  surfaceRaised: '#EAEAEF',
  border: '#E4E4EB',
  outline: '#83879C',
  accentTint: '#F1EBDB',
  textPrimary: '#1E2761',
  textSecondary: '#565B73',
  textAccent: '#7A5A0C',
  chartMark: '#9A7415',
  temperature: '#1B62A8',
  positive: '#1F6E3C',
  destructive: '#B42323',
  figureFill: '#DFE0E8',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  dark: DARK_COLORS,
  light: LIGHT_COLORS,
};

export const SKIN_COLORS: Record<Exclude<AttackColor, 'none_noticed'>, string> = {
  white: '#FFFFFF',
  blue: '#5B8DEF',
  red: '#E0605A',
};

export function getSeverityColor(severity: number): string {
  if (severity <= 3) return '#8EC5F5';
  if (severity <= 6) return '#E8C468';
  if (severity <= 8) return '#F5A25D';
  return '#FF8A8A';
}
