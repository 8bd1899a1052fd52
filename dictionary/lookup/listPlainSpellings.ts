import {removeAccents} from '../normalizeWord';

const NON_LETTER = /[^a-z]/;
const OUTER_PUNCTUATION = /^["'“«([.…]+|["'”»)\].…,;:!?*]+$/g;
const CLITIC = /(..)(?:'(?:s|ll|re|ve)|n't)$/;

export const removeOuterPunctuation = (word: string): string =>
  word.replace(OUTER_PUNCTUATION, '');

/** Removes a possessive or a contraction: "curate's" and "curate'll" give "curate". */
export const removeClitic = (word: string): string =>
  word.replace(CLITIC, '$1');

/** Returns `word`, then what is left as its accents, outer punctuation and clitic are removed. */
export const listPlainSpellings = (word: string): string[] => {
  if (!NON_LETTER.test(word)) {
    return [word];
  }
  const unaccented = removeAccents(word);
  const unpunctuated = removeOuterPunctuation(unaccented);
  return [
    ...new Set([word, unaccented, unpunctuated, removeClitic(unpunctuated)]),
  ];
};
