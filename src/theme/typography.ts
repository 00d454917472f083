// One family per weight, because Android does not select a weight within a loaded family.
export const fontFamily = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamily.bold, fontSize: 36, lineHeight: 43, letterSpacing: -0.9 },
  title: { fontFamily: fontFamily.bold, fontSize: 26, lineHeight: 33, letterSpacing: -0.5 },
  figure: { fontFamily: fontFamily.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamily.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: fontFamily.semibold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fontFamily.regular, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: fontFamily.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
  tabLabel: { fontFamily: fontFamily.semibold, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 1.5;
