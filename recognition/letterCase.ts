import {TYPOGRAPHIC_LETTERS} from '../dictionary/characterSets';

const LOWERCASE_START = new RegExp(
  `^[\\s"'“‘([.,;:…–—-]*[a-zß-öø-ÿœ${TYPOGRAPHIC_LETTERS}]`,
);

/** Ignores leading spaces and punctuation. */
export const startsWithLowercase = (text: string): boolean =>
  LOWERCASE_START.test(text);
