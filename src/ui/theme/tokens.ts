import type { TextStyle } from 'react-native';

/** Never combine these with `fontWeight`: Android then falls back to the system font. */
export const fonts = {
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  figure: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.3 },
  statistic: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 26, letterSpacing: -0.3 },
  header: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  hint: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export const spacing = {
  xxs: 2,
  xs: 4,
  inline: 6,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { hero: 28, card: 20, control: 16, small: 12, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, row: 56, iconSquare: 40, tabBar: 64 } as const;

export const shadows = {
  card: '0px 2px 10px rgba(7, 47, 43, 0.05)',
  floating: '0px 8px 24px rgba(4, 24, 22, 0.14)',
} as const;

export const motion = {
  shortDurationMs: 160,
  mediumDurationMs: 260,
  spring: { damping: 22, stiffness: 380, mass: 0.7 },
  pressedScale: 0.97,
  pressedOpacity: 0.8,
} as const;

export const DISABLED_OPACITY = 0.45;

/** Two presses within this time are taken as one gesture. */
export const DOUBLE_TAP_MS = 450;
