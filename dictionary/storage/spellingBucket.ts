/* eslint-disable no-bitwise -- A letter mask is a bit set. */
import {isObject} from './dataSource';

/** Every suggestible word of one length. */
export interface SpellingBucket {
  /** The words, concatenated without separators. */
  words: string;
  /** `computeLetterMask` of each word. */
  letterMasks: number[];
}

const FIRST_LETTER_CODE = 'a'.charCodeAt(0);
const LETTER_COUNT = 26;

/** Sets one bit for each of a to z in `word`. Other characters set none. */
export const computeLetterMask = (word: string): number => {
  let letterMask = 0;
  for (let index = 0; index < word.length; index++) {
    const letterIndex = word.charCodeAt(index) - FIRST_LETTER_CODE;
    if (letterIndex >= 0 && letterIndex < LETTER_COUNT) {
      letterMask |= 1 << letterIndex;
    }
  }
  return letterMask;
};

export const isSpellingBucket = (value: unknown): value is SpellingBucket =>
  isObject(value) &&
  typeof value.words === 'string' &&
  Array.isArray(value.letterMasks);

/**
 * Returns a superset of the bucket's words within two edits of `word`. One edit removes at
 * most one distinct letter and adds at most one.
 */
export const findWordsWithSimilarLetters = (
  {words, letterMasks}: SpellingBucket,
  word: string,
): string[] => {
  const wordCount = letterMasks.length;
  const wordLength = words.length / wordCount;
  const presentLetters = computeLetterMask(word);
  const absentLetters = ~presentLetters;
  const similarWords: string[] = [];
  // `bits & (bits - 1)` clears one bit. It is inline because this loop is the hot path.
  for (let index = 0; index < wordCount; index++) {
    let addedLetters = letterMasks[index] & absentLetters;
    addedLetters &= addedLetters - 1;
    if (addedLetters & (addedLetters - 1)) {
      continue;
    }
    let removedLetters = presentLetters & ~letterMasks[index];
    removedLetters &= removedLetters - 1;
    if (removedLetters & (removedLetters - 1)) {
      continue;
    }
    similarWords.push(
      words.slice(index * wordLength, (index + 1) * wordLength),
    );
  }
  return similarWords;
};
