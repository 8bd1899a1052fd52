import {Platform} from 'react-native';

export const FONTS = {
  sans: 'Inter-Regular',
  sansMedium: 'Inter-Medium',
  sansSemiBold: 'Inter-SemiBold',
  serif: 'Literata-Regular',
  serifItalic: 'Literata-Italic',
  serifSemiBold: 'Literata-SemiBold',
};

export const TEXT_STYLES = {
  headword: {fontFamily: FONTS.serifSemiBold, fontSize: 36, lineHeight: 46},
  title: {fontFamily: FONTS.serifSemiBold, fontSize: 32, lineHeight: 42},
  heading: {fontFamily: FONTS.serifSemiBold, fontSize: 24, lineHeight: 32},
  rowTitle: {fontFamily: FONTS.serifSemiBold, fontSize: 19, lineHeight: 26},
  chip: {fontFamily: FONTS.serif, fontSize: 18, lineHeight: 26},
  example: {
    fontFamily: FONTS.serifItalic,
    // iOS selects the face by `fontStyle` even when `fontFamily` names the italic one.
    fontStyle: Platform.select({ios: 'italic'} as const),
    fontSize: 15,
    lineHeight: 23,
  },
  definition: {fontFamily: FONTS.sans, fontSize: 17, lineHeight: 25},
  body: {fontFamily: FONTS.sans, fontSize: 16, lineHeight: 22},
  caption: {fontFamily: FONTS.sans, fontSize: 14, lineHeight: 20},
  notice: {fontFamily: FONTS.sansMedium, fontSize: 15, lineHeight: 21},
  button: {fontFamily: FONTS.sansSemiBold, fontSize: 16, lineHeight: 22},
  smallButton: {fontFamily: FONTS.sansSemiBold, fontSize: 14, lineHeight: 20},
  label: {fontFamily: FONTS.sansSemiBold, fontSize: 13, lineHeight: 18},
  tabLabel: {fontFamily: FONTS.sansMedium, fontSize: 11, lineHeight: 14},
};

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;

/** For text that shares its line, or that does not scroll. */
export const MAX_COMPACT_FONT_SCALE = 1.5;

/** For text in a control of fixed size. */
export const MAX_CONTROL_FONT_SCALE = 1.2;

// Display type is already large, and doubling it would not fit a 320 pt screen.
const MAX_SCALED_FONT_SIZE = 38;

export const getMaxFontScale = (variant: TextVariant): number =>
  Math.min(
    MAX_FONT_SCALE,
    MAX_SCALED_FONT_SIZE / TEXT_STYLES[variant].fontSize,
  );
