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
const MAX_DIFFERENCE_COUNT = 4;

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

const countBits = (bits: number): number => {
  let bitCount = 0;
  for (let rest = bits; rest !== 0; rest &= rest - 1) {
    bitCount++;
  }
  return bitCount;
};

/**
 * Returns a superset of the bucket's words within two edits of `word`. One edit makes at most
 * two of these differences: a letter added to the set, a letter removed, a change of length.
 */
export const findWordsWithSimilarLetters = (
  {words, letterMasks}: SpellingBucket,
  word: string,
): string[] => {
  const wordCount = letterMasks.length;
  const wordLength = words.length / wordCount;
  const maxDifferenceCount =
    MAX_DIFFERENCE_COUNT - Math.abs(wordLength - word.length);
  const letterMask = computeLetterMask(word);
  const similarWords: string[] = [];
  for (let index = 0; index < wordCount; index++) {
    // `bits & (bits - 1)` clears one bit. Clearing four inline rejects most words without a call.
    let bits = letterMasks[index] ^ letterMask;
    bits &= bits - 1;
    bits &= bits - 1;
    bits &= bits - 1;
    if (
      (bits & (bits - 1)) === 0 &&
      countBits(letterMasks[index] ^ letterMask) <= maxDifferenceCount
    ) {
      similarWords.push(
        words.slice(index * wordLength, (index + 1) * wordLength),
      );
    }
  }
  return similarWords;
};
