import {removeAccents} from '../normalizeWord';

const NON_LETTER = /[^a-z]/;
const OUTER_PUNCTUATION = /^["'“«([.…]+|["'”»)\].…,;:!?*]+$/g;
const CLITIC = /(..)(?:'(?:s|ll|re|ve)|n't)$/;

export const removeOuterPunctuation = (word: string): string =>
  word.replace(OUTER_PUNCTUATION, '');

/** Removes a possessive or a contraction: "curate's" and "curate'll" give "curate". */
export const removeClitic = (word: string): string =>
  word.replace(CLITIC, '$1');

/** Returns `word`, then without outer punctuation, then without its clitic, each also unaccented. */
export const listPlainSpellings = (word: string): string[] => {
  if (!NON_LETTER.test(word)) {
    return [word];
  }
  const unpunctuated = removeOuterPunctuation(word);
  const spellings = [word, unpunctuated, removeClitic(unpunctuated)];
  return [
    ...new Set(
      spellings.flatMap(spelling => [spelling, removeAccents(spelling)]),
    ),
  ];
};
