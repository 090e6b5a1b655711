// Each weight is its own family: Android ignores a bundled font when `fontWeight` is also set.
export const fonts = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
  extraBold: 'Outfit-ExtraBold',
};

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 48, lineHeight: 56, letterSpacing: -1.2 },
  hero: { fontFamily: fonts.extraBold, fontSize: 38, lineHeight: 44, letterSpacing: -1 },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  headline: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  badge: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 16 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
};
