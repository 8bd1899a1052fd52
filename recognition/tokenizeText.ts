import {
  APOSTROPHES,
  COMBINING_MARKS,
  HYPHENS,
  INVISIBLE_CHARACTERS,
  TYPOGRAPHIC_LETTERS,
} from '../dictionary/characterSets';
import {normalizeWord} from '../dictionary/normalizeWord';
import type {TextSpan} from './types';

export interface Token extends TextSpan {
  /** The normalized spelling of the text in the span. */
  word: string;
}

const MIN_LETTER_COUNT = 2;
const MAX_LETTER_COUNT = 30;

// Latin with its accents and ligatures, Greek and Cyrillic. Babel expands \p{L} to
// hundreds of ranges, which Hermes tests one by one.
const LETTERS = `a-zA-ZÀ-ÖØ-öø-ɏΆΈ-ϵЀ-ҁḀ-ỿ${TYPOGRAPHIC_LETTERS}`;

const WORD_PART = `[${LETTERS}0-9][${LETTERS}0-9${COMBINING_MARKS}${INVISIBLE_CHARACTERS}]*`;
const CONNECTOR = `[${APOSTROPHES}${HYPHENS}][${INVISIBLE_CHARACTERS}]*`;
const TOKEN = new RegExp(`${WORD_PART}(?:${CONNECTOR}${WORD_PART})*`, 'g');
const NON_LETTERS = new RegExp(`[^${LETTERS}]`, 'g');

/** Splits on whitespace and punctuation, keeping inner apostrophes and hyphens. */
export const tokenizeText = (text: string): Token[] => {
  const tokens: Token[] = [];
  for (let match = TOKEN.exec(text); match; match = TOKEN.exec(text)) {
    tokens.push({
      word: normalizeWord(match[0]),
      start: match.index,
      end: TOKEN.lastIndex,
    });
  }
  return tokens;
};

export const hasChipLength = ({word}: Token): boolean => {
  const letterCount = word.replace(NON_LETTERS, '').length;
  return letterCount >= MIN_LETTER_COUNT && letterCount <= MAX_LETTER_COUNT;
};

export const removePossessive = (word: string): string =>
  word.endsWith("'s") ? word.slice(0, -2) : word;
