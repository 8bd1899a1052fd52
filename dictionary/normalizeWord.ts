import {
  APOSTROPHES,
  COMBINING_MARKS,
  HYPHENS,
  INVISIBLE_CHARACTERS,
  TYPOGRAPHIC_LETTERS,
} from './characterSets';

const NON_LETTER = /[^a-z]/;
const NON_ASCII_CHARACTER = /[^ -~]/;
const INVISIBLE_CHARACTER = new RegExp(`[${INVISIBLE_CHARACTERS}]`, 'g');
const APOSTROPHE = new RegExp(`[${APOSTROPHES}]`, 'g');
const HYPHEN = new RegExp(`[${HYPHENS}]`, 'g');
const TYPOGRAPHIC_LETTER = new RegExp(`[${TYPOGRAPHIC_LETTERS}]`, 'g');
const COMBINING_MARK = new RegExp(`[${COMBINING_MARKS}]`, 'g');

/** Unicode does not decompose these into an ASCII letter and a mark. */
const ASCII_BY_LETTER: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
};
const UNDECOMPOSABLE_LETTER = new RegExp(
  `[${Object.keys(ASCII_BY_LETTER).join('')}]`,
  'g',
);

/** Gives one spelling to every way of printing or typing a word or phrase. Keeps accents. */
export const normalizeWord = (text: string): string => {
  const lowercaseText = text.toLowerCase();
  // Most words are plain letters, and each replacement is slow on Hermes.
  if (!NON_LETTER.test(lowercaseText)) {
    return lowercaseText;
  }
  return lowercaseText
    .replace(INVISIBLE_CHARACTER, '')
    .replace(APOSTROPHE, "'")
    .replace(HYPHEN, '-')
    .replace(TYPOGRAPHIC_LETTER, letter => letter.normalize('NFKC'))
    .replace(/æ/g, 'ae')
    .replace(/œ/g, 'oe')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
};

/** `text` must be lowercase. */
export const removeAccents = (text: string): string =>
  NON_ASCII_CHARACTER.test(text)
    ? text
        .normalize('NFD')
        .replace(COMBINING_MARK, '')
        .replace(UNDECOMPOSABLE_LETTER, letter => ASCII_BY_LETTER[letter])
    : text;
