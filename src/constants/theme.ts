import type { TextStyle } from 'react-native';

export const colors = {
  brand: '#FFA500',
  onBrand: '#0C0C1B',
  brandContainer: '#FFF4E6',
  primary: '#0073E6',
  primaryText: '#0069D2',
  primaryContainer: '#E0EEFC',
  primarySurface: '#F4F8FD',
  headerForeground: '#4E3975',
  priceText: '#AB5C00',
  textHeading: '#0F172A',
  textPrimary: '#424242',
  textSecondary: '#627289',
  success: '#027A3A',
  successContainer: '#E8F8EF',
  warning: '#AD5B14',
  warningSurface: '#FFB020',
  error: '#C0392B',
  errorText: '#B91C1C',
  errorContainer: '#FEE2E2',
  neutral: '#6B7280',
  track: '#EDEFF3',
  segmentTrack: '#EFEBE9',
  divider: '#E3E3E5',
  inputBorder: '#94949C',
  inputFill: '#F8FAFC',
  surface: '#FFFFFF',
  onColor: '#FFFFFF',
  darkSurface: '#0C0C1B',
  darkControl: '#22223A',
  onDarkSecondary: '#B8B8C8',
  scrim: 'rgba(0, 0, 0, 0.5)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** The status palette: every stripe, badge and dot takes one of these. */
export type Tone = 'success' | 'warning' | 'error' | 'neutral' | 'primary';

/** Only `textPrimary` and `headerForeground` have enough contrast directly on it. */
export const pageGradient = {
  colors: ['#FFFFFF', '#FFF4E6', '#FFCB70'],
  locations: [0, 0.38, 1],
} as const;

/** Suggestions for a venue's booking widget. */
export const widgetColors = {
  blue: colors.primary,
  orange: colors.brand,
  green: colors.success,
  red: colors.error,
  purple: colors.headerForeground,
  black: colors.darkSurface,
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

export const typography = {
  hero: { fontFamily: fonts.extrabold, fontSize: 36, lineHeight: 44, letterSpacing: -0.5 },
  display: { fontFamily: fonts.extrabold, fontSize: 28, lineHeight: 34, letterSpacing: -0.3 },
  tagline: { fontFamily: fonts.regular, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: fonts.extrabold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  metadataStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  metadata: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { small: 8, control: 12, card: 16, sheet: 20, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 50, stripe: 5, contentMaxWidth: 720 } as const;

export const shadows = {
  card: '0 2px 6px rgba(15, 23, 42, 0.08)',
  floating: '0 6px 16px rgba(15, 23, 42, 0.28)',
} as const;

export const breakpoints = { tablet: 700, desktop: 1200 } as const;
