export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#FAFAF9',
  card: '#FFFFFF',
  foreground: '#1C1917',
  muted: '#F5F5F4',
  mutedForeground: '#57534E',
  border: '#E7E5E4',
  inputBorder: '#8F8983',
  primary: '#15803D',
  primaryForeground: '#FFFFFF',
  primaryTint: '#EAF8EE',
  destructive: '#B91C1C',
  destructiveForeground: '#FFFFFF',
  destructiveTint: '#FEF2F2',
  amber: '#B45309',
  amberTint: '#FEF3DC',
  sky: '#0369A1',
  skyTint: '#E5F3FC',
  violet: '#6D28D9',
  violetTint: '#F1ECFE',
  highlight: '#FEF6DD',
  selectedSegment: '#FFFFFF',
  switchThumb: '#FFFFFF',
  backdrop: '#00000099',
  summaryBackground: '#14532D',
  summaryForeground: '#FFFFFF',
  summaryMutedForeground: '#BBF7D0',
  summaryHighlight: '#356B4A',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#0C0A09',
  card: '#1C1917',
  foreground: '#F5F5F4',
  muted: '#292524',
  mutedForeground: '#A8A29E',
  border: '#2E2A27',
  inputBorder: '#78716C',
  primary: '#4ADE80',
  primaryForeground: '#052E16',
  primaryTint: '#12291B',
  destructive: '#F87171',
  destructiveForeground: '#450A0A',
  destructiveTint: '#331616',
  amber: '#FBBF24',
  amberTint: '#33270D',
  sky: '#38BDF8',
  skyTint: '#0F2836',
  violet: '#A78BFA',
  violetTint: '#261D3D',
  highlight: '#33290F',
  selectedSegment: '#44403C',
  backdrop: '#000000B3',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** An accent color that has a matching `<name>Tint` background token. */
export type AccentName = 'primary' | 'destructive' | 'amber' | 'sky' | 'violet';
