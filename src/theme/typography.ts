import type { TextStyle } from 'react-native';

// One family per weight, because `fontWeight` makes Android use the system font.
export const fontFamilies = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
} as const;

const { regular, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  display: {
    fontFamily: extraBold,
    fontSize: 56,
    lineHeight: 64,
    letterSpacing: -1.5,
  },
  largeTitle: {
    fontFamily: extraBold,
    fontSize: 34,
    lineHeight: 40,
    letterSpacing: -0.7,
  },
  title: {
    fontFamily: extraBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.4,
  },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  bodyLarge: { fontFamily: regular, fontSize: 20, lineHeight: 26 },
  bodyStrong: { fontFamily: bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: regular, fontSize: 17, lineHeight: 23 },
  calloutStrong: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  callout: { fontFamily: regular, fontSize: 15, lineHeight: 20 },
  captionStrong: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Titles scale less than body text, as the system's own text styles do. */
export function getMaxFontScale(fontSize: number): number {
  return fontSize >= typography.title.fontSize ? 1.25 : 2;
}
