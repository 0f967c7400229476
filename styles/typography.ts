import { StyleSheet, type TextStyle } from 'react-native';

/** Each weight is its own family, so `fontWeight` is never set. */
export const fontFamilies = {
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
  condensedSemiBold: 'BarlowCondensed_600SemiBold',
  condensedBold: 'BarlowCondensed_700Bold',
} as const;

/** `lineHeight` stays at Barlow's own 1.2, so a caller can override `fontSize` alone. */
function createTextStyle(fontFamily: string, fontSize: number): TextStyle {
  return { fontFamily, fontSize, fontVariant: ['tabular-nums'], includeFontPadding: false };
}

const UPPERCASE: TextStyle = { textTransform: 'uppercase', letterSpacing: 1 };

export const typography = StyleSheet.create({
  display: createTextStyle(fontFamilies.condensedBold, 40),
  title: createTextStyle(fontFamilies.condensedBold, 30),
  heading: createTextStyle(fontFamilies.condensedBold, 25),
  label: { ...createTextStyle(fontFamilies.condensedSemiBold, 13), ...UPPERCASE },
  badge: { ...createTextStyle(fontFamilies.condensedBold, 13), ...UPPERCASE, letterSpacing: 0.7 },
  chip: createTextStyle(fontFamilies.condensedSemiBold, 15),
  button: createTextStyle(fontFamilies.bold, 18),
  body: createTextStyle(fontFamilies.medium, 16),
  bodyStrong: createTextStyle(fontFamilies.semiBold, 16),
  caption: createTextStyle(fontFamilies.medium, 14),
  captionStrong: createTextStyle(fontFamilies.semiBold, 14),
  numberSmall: createTextStyle(fontFamilies.condensedBold, 20),
  number: createTextStyle(fontFamilies.condensedBold, 25),
  numberLarge: createTextStyle(fontFamilies.condensedBold, 32),
  score: createTextStyle(fontFamilies.condensedBold, 64),
});

export type TextVariant = keyof typeof typography;

/** The upper limit of the system text size. Variants that are already large scale the least. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  display: 1.2,
  title: 1.3,
  heading: 1.3,
  label: 1.3,
  badge: 1.2,
  chip: 1.2,
  button: 1.25,
  body: 1.6,
  bodyStrong: 1.5,
  caption: 1.5,
  captionStrong: 1.4,
  numberSmall: 1.25,
  number: 1.2,
  numberLarge: 1.1,
  score: 1,
};
