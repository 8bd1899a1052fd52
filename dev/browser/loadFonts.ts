const FONT_FAMILIES = [
  'Inter-Regular',
  'Inter-Medium',
  'Inter-SemiBold',
  'Literata-Regular',
  'Literata-Italic',
  'Literata-SemiBold',
  'antfill',
  'antoutline',
];

/** Loads every font before the first render, so that text measures as it does on a phone. */
export const loadFonts = () =>
  Promise.all(
    FONT_FAMILIES.map(async family => {
      const font = new FontFace(family, `url(/fonts/${family}.ttf)`);
      document.fonts.add(await font.load());
    }),
  );
