import type { TextStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { sm: 8, md: 12, button: 14, card: 16, sheet: 20, full: 999 } as const;

export const layout = {
  touchTarget: 44,
  controlHeight: 52,
  rowHeight: 56,
  tabBarHeight: 58,
  tabletBreakpoint: 768,
  contentMaxWidth: 640,
  wideContentMaxWidth: 1120,
} as const;

/** Limits on the system's text size. `compact` is for a single line in a slot that cannot widen. */
export const maxFontScales = { large: 1.3, compact: 1.5, regular: 2 } as const;

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24, xl: 32 } as const;

export const opacity = { disabled: 0.45, pressed: 0.85 } as const;

export const shadows = {
  card: '0 1px 4px rgba(15, 23, 42, 0.05)',
  raised: '0 2px 6px rgba(15, 23, 42, 0.14)',
  floating: '0 8px 24px rgba(15, 23, 42, 0.2)',
} as const;

/** Android resolves a custom font by family alone, so each weight is its own family. */
export const fontFamilies = {
  medium: 'ZenMaruGothic_500Medium',
  bold: 'ZenMaruGothic_700Bold',
  figure: 'Outfit_700Bold',
} as const;

/** The `figure` variants use Outfit, which has no Japanese glyphs: use them for numbers only. */
export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 38 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 28 },
  subheading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 22 },
  bodyBold: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  labelBold: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 17 },
  captionBold: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 17 },
  figureScore: { fontFamily: fontFamilies.figure, fontSize: 84, lineHeight: 92 },
  figureHero: { fontFamily: fontFamilies.figure, fontSize: 34, lineHeight: 42 },
  figureDisplay: { fontFamily: fontFamilies.figure, fontSize: 28, lineHeight: 36 },
  figureLarge: { fontFamily: fontFamilies.figure, fontSize: 20, lineHeight: 26 },
  figure: { fontFamily: fontFamilies.figure, fontSize: 15, lineHeight: 20 },
  figureSmall: { fontFamily: fontFamilies.figure, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
