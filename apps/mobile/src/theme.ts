import type { TextStyle } from 'react-native';

/** Every text colour passes WCAG AA on `surface`, on `page` and on its own tint. */
export const colors = {
  primary: '#1B7D2C',
  primaryDark: '#146B32',
  primaryLight: '#2FA24A',
  primaryTint: '#E7F6EC',
  primaryPale: '#F3FBF5',
  forest: '#004E38',
  onForest: '#E3F4E8',
  heading: '#111827',
  body: '#374151',
  secondary: '#5F6673',
  inverse: '#FFFFFF',
  surface: '#FFFFFF',
  page: '#F7F8FA',
  fill: '#F3F4F6',
  border: '#E6E8EC',
  inputBorder: '#C9CED6',
  /** 3:1 on `surface`, since nothing else shows where an empty text box is. */
  textBoxBorder: '#8B929E',
  divider: '#EEF0F3',
  danger: '#B91C1C',
  warning: '#B23A0A',
  info: '#1D4ED8',
  star: '#E8A400',
  scrim: 'rgba(0, 0, 0, 0.45)',
  photoScrim: 'rgba(8, 20, 28, 0.72)',
  translucent: 'rgba(255, 255, 255, 0.14)',
  transparent: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

/** A solid colour on its pastel tint, for icon squares, pills and banners. */
export const tones = {
  green: { foreground: colors.primaryDark, background: colors.primaryTint },
  blue: { foreground: colors.info, background: '#E8F1FE' },
  orange: { foreground: colors.warning, background: '#FFF1E0' },
  purple: { foreground: '#6D28D9', background: '#F1E9FF' },
  red: { foreground: colors.danger, background: '#FDECEC' },
  grey: { foreground: '#4B5563', background: colors.fill },
} as const;
export type Tone = keyof typeof tones;

/** Ridge drawings, from the farthest layer to the nearest. */
export const ridgePalettes = {
  mist: ['#E8F2F8', '#D5E6F2', '#C5DCEC'],
  meadow: ['#C5DCEC', '#9CCFAA', '#4FA565'],
  forest: ['#085941', '#0F6448', '#166F4F'],
} as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = {
  badge: 6,
  small: 12,
  control: 14,
  card: 16,
  large: 20,
  sheet: 24,
  round: 999,
} as const;

export const sizes = { touchTarget: 44, control: 52, inputLine: 22 } as const;

export const shadows = {
  card: '0 4px 12px rgba(26, 26, 26, 0.07)',
  bar: '0 6px 16px rgba(26, 26, 26, 0.14)',
  focusRing: '0 0 0 3px rgba(27, 125, 44, 0.2)',
  raised: '0 8px 10px rgba(22, 122, 56, 0.28)',
} as const;

export const typography = {
  display: { fontSize: 32, lineHeight: 42, fontWeight: '900', letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 30, fontWeight: '800', letterSpacing: -0.2 },
  section: { fontSize: 18, lineHeight: 26, fontWeight: '800', letterSpacing: -0.2 },
  heading: { fontSize: 15, lineHeight: 22, fontWeight: '800' },
  strong: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  input: { fontSize: 16 },
  body: { fontSize: 14, lineHeight: 21 },
  label: { fontSize: 12, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 18 },
  pill: { fontSize: 11, lineHeight: 16, fontWeight: '800' },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

/** Large type grows less than body text, as in both platforms' own text styles. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  title: 1.5,
  section: 1.75,
};
