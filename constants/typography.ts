export const fontFamilies = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  extraBold: 'Pretendard-ExtraBold',
  display: 'Jua-Regular',
} as const;

// Each weight is its own family and no style sets fontWeight, which would make Android synthesise bold.
export const textStyles = {
  hero: { fontFamily: fontFamilies.display, fontSize: 44, lineHeight: 54 },
  display: { fontFamily: fontFamilies.display, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: fontFamilies.display, fontSize: 26, lineHeight: 34 },
  subtitle: { fontFamily: fontFamilies.display, fontSize: 21, lineHeight: 28 },
  heading: { fontFamily: fontFamilies.extraBold, fontSize: 20, lineHeight: 27 },
  section: { fontFamily: fontFamilies.extraBold, fontSize: 17, lineHeight: 23 },
  lead: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 26 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: fontFamilies.extraBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: fontFamilies.extraBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 15 },
  labelBold: { fontFamily: fontFamilies.extraBold, fontSize: 11, lineHeight: 15 },
} as const;

export type TextVariant = keyof typeof textStyles;

export const MAX_FONT_SCALE = 2;
/** For text that is already large, or that sits in a control of fixed size. */
export const COMPACT_FONT_SCALE = 1.3;
