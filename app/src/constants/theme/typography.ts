import type { TextStyle } from 'react-native';

/** A weight is a family of its own, so styles never set `fontWeight`: Android would drop the font. */
export const fonts = {
  regular: 'Pretendard-Regular',
  bold: 'Pretendard-Bold',
  heading: 'GowunBatang-Bold',
  hanja: 'NotoSerifKR-Bold',
} as const;

export const typeScale = {
  display: { fontFamily: fonts.heading, fontSize: 40, lineHeight: 52 },
  title: { fontFamily: fonts.heading, fontSize: 25, lineHeight: 34 },
  headline: { fontFamily: fonts.heading, fontSize: 21, lineHeight: 30 },
  heading: { fontFamily: fonts.heading, fontSize: 18, lineHeight: 26 },
  figure: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  subtitle: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 23 },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  small: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 16 },
  hanja: { fontFamily: fonts.hanja, fontSize: 30, lineHeight: 38 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typeScale;
