import type { TextStyle } from 'react-native';

// One family name per weight: Android falls back to the system font when fontWeight is set on a
// runtime-loaded family.
export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  extraBold: 'Inter_800ExtraBold',
};

const { regular, semiBold, extraBold } = FONT_FAMILY;

export const TEXT_STYLES = {
  hero: { fontFamily: extraBold, fontSize: 42, lineHeight: 48, letterSpacing: -1 },
  display: { fontFamily: extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  metric: { fontFamily: extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  header: { fontFamily: extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  title: { fontFamily: extraBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  input: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: extraBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  axis: { fontFamily: regular, fontSize: 11, lineHeight: 14 },
  option: { fontFamily: semiBold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
