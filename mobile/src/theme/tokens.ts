/** Every design value. Tailwind reads these names, and `useTheme` gives the raw values. */

const SHARED_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  primary: '#4F46E5',
  'primary-start': '#5B54EC',
  'primary-end': '#4338CA',
  'hero-end': '#6D28D9',
  alarm: '#C81E1E',
  'alarm-end': '#7F1D1D',
  'white-faint': 'rgba(255, 255, 255, 0.18)',
  scrim: 'rgba(15, 23, 42, 0.55)',
}

const LIGHT_PALETTE = {
  ...SHARED_COLORS,
  'backdrop-top': '#E0E7FF',
  'backdrop-middle': '#F3E8FF',
  'backdrop-bottom': '#FFEDE3',
  glow: '#FED7C3',
  'hill-far': '#C7D2FE',
  'hill-near': '#A5B4FC',
  card: 'rgba(255, 255, 255, 0.85)',
  'card-edge': '#FFFFFF',
  bar: 'rgba(255, 255, 255, 0.7)',
  surface: '#FFFFFF',
  divider: '#E2E8F0',
  'control-edge': '#CBD5E1',
  outline: '#8794A8',
  shadow: 'rgba(67, 56, 202, 0.08)',
  default: '#0F172A',
  secondary: '#475569',
  link: '#4F46E5',
  info: '#4338CA',
  'info-fill': '#E0E7FF',
  success: '#166534',
  'success-fill': '#DCFCE7',
  warning: '#92400E',
  'warning-fill': '#FEF3C7',
  danger: '#B91C1C',
  'danger-fill': '#FEE2E2',
  neutral: '#334155',
  'neutral-fill': '#E8EDF4',
}

export type Palette = typeof LIGHT_PALETTE
export type ColorName = keyof Palette
export type ColorScheme = 'light' | 'dark'
export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'neutral'

const DARK_PALETTE: Palette = {
  ...SHARED_COLORS,
  scrim: 'rgba(0, 0, 0, 0.65)',
  'backdrop-top': '#0B1020',
  'backdrop-middle': '#171538',
  'backdrop-bottom': '#241A3A',
  glow: '#312E81',
  'hill-far': '#312E81',
  'hill-near': '#1E1B4B',
  card: 'rgba(30, 41, 59, 0.85)',
  'card-edge': 'rgba(255, 255, 255, 0.08)',
  bar: 'rgba(15, 23, 42, 0.7)',
  surface: '#1E293B',
  divider: '#334155',
  'control-edge': '#4B5B73',
  outline: '#718199',
  shadow: 'rgba(0, 0, 0, 0.2)',
  default: '#F1F5F9',
  secondary: '#B6C2D4',
  link: '#A5B4FC',
  info: '#C7D2FE',
  'info-fill': '#312E81',
  success: '#86EFAC',
  'success-fill': '#14432A',
  warning: '#FCD34D',
  'warning-fill': '#4A2F0B',
  danger: '#FCA5A5',
  'danger-fill': '#541A1A',
  neutral: '#CBD5E1',
  'neutral-fill': '#334155',
}

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE }

/** Each has a contrast of at least 4.5:1 with white initials. */
export const AVATAR_COLORS = ['#B45309', '#0F766E', '#0369A1', '#7E22CE', '#BE185D', '#4D7C0F']

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
}

export const RADII = { badge: '12px', input: '16px', button: '18px', card: '20px', sheet: '24px' }

export const GUTTER = 16
