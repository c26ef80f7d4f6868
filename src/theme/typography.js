import {StyleSheet} from 'react-native';

export const FONTS = {
  serif: 'Fraunces-SemiBold',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

/** Limits for the variants in which one word at 200% would not fit its line. */
export const MAX_FONT_SCALES = {
  display: 1.3,
  headline: 1.3,
  title: 1.6,
  name: 1.6,
  tabLabel: 1.3,
};

export const typography = StyleSheet.create({
  display: {fontFamily: FONTS.serif, fontSize: 30, lineHeight: 35},
  headline: {fontFamily: FONTS.serif, fontSize: 24, lineHeight: 28},
  title: {fontFamily: FONTS.serif, fontSize: 20, lineHeight: 25},
  name: {fontFamily: FONTS.serif, fontSize: 18, lineHeight: 23},
  heading: {fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22},
  button: {fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21},
  body: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21},
  bodyMedium: {fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21},
  bodyStrong: {fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21},
  caption: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  captionStrong: {fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18},
  footnote: {fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16},
  tabLabel: {fontFamily: FONTS.semiBold, fontSize: 11.5, lineHeight: 14},
  eyebrow: {
    fontFamily: FONTS.semiBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});
