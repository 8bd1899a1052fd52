const UNNORMALIZED_CHARACTER = /[^a-z]/;
const NON_ASCII_CHARACTER = /[^ -~]/;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u2060\ufeff]/g;
const APOSTROPHES = /[\u2018\u2019\u201b\u02bc\u2032\u00b4`]/g;
const HYPHENS = /[\u2010\u2011\u2043\u2212\ufe63\uff0d]/g;
const TYPOGRAPHIC_LIGATURES = /[\ufb00-\ufb06]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Gives one spelling to every way of printing or typing a word or phrase. Keeps accents. */
export const normalizeWord = (text: string): string => {
  const lowercaseText = text.toLowerCase();
  // Most words are plain letters, and each replacement is slow on Hermes.
  if (!UNNORMALIZED_CHARACTER.test(lowercaseText)) {
    return lowercaseText;
  }
  return lowercaseText
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(APOSTROPHES, "'")
    .replace(HYPHENS, '-')
    .replace(TYPOGRAPHIC_LIGATURES, ligature => ligature.normalize('NFKC'))
    .replace(/æ/g, 'ae')
    .replace(/œ/g, 'oe')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
};

export const removeAccents = (text: string): string =>
  NON_ASCII_CHARACTER.test(text)
    ? text.normalize('NFD').replace(COMBINING_MARKS, '')
    : text;
