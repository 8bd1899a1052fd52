/* eslint-disable no-bitwise -- A letter mask is a bit set. */
import {isObject} from './dataSource';

/** Every suggestible word of one length, sorted by `getGroupIndex`. */
export interface SpellingBucket {
  /** The words, concatenated without separators. */
  words: string;
  /** `computeLetterMask` of each word. */
  letterMasks: number[];
  /** For each group, the index after its last word. */
  groupEnds: number[];
}

/** In bit order. The most frequent letters come first, since they divide words most evenly. */
const LETTERS = 'eaisrntolcdupmghbyfvkwzxqj';

/** Words whose masks agree on this many low bits form a group. */
const GROUP_BIT_COUNT = 8;
export const GROUP_COUNT = 1 << GROUP_BIT_COUNT;

/**
 * Each of two edits makes at most two of these differences: a letter added to the mask, a letter
 * removed from it, a change of length.
 */
const MAX_DIFFERENCE_COUNT = 4;

/** Sets one bit for each of a to z in `word`. Other characters set none. */
export const computeLetterMask = (word: string): number =>
  word.split('').reduce((letterMask, character) => {
    const bitIndex = LETTERS.indexOf(character);
    return bitIndex === -1 ? letterMask : letterMask | (1 << bitIndex);
  }, 0);

export const getGroupIndex = (letterMask: number): number =>
  letterMask % GROUP_COUNT;

/** The number of set bits in each value below `GROUP_COUNT`. */
const BIT_COUNTS = [0];
for (let bits = 1; bits < GROUP_COUNT; bits++) {
  BIT_COUNTS.push(BIT_COUNTS[bits >> 1] + (bits & 1));
}

export const isSpellingBucket = (value: unknown): value is SpellingBucket =>
  isObject(value) &&
  typeof value.words === 'string' &&
  Array.isArray(value.letterMasks) &&
  Array.isArray(value.groupEnds);

/** Returns a superset of the bucket's words within Damerau distance 2 of `word`. */
export const findWordsWithSimilarLetters = (
  {words, letterMasks, groupEnds}: SpellingBucket,
  word: string,
): string[] => {
  const wordLength = words.length / letterMasks.length;
  const maxDifferenceCount =
    MAX_DIFFERENCE_COUNT - Math.abs(wordLength - word.length);
  const letterMask = computeLetterMask(word);
  const ownGroupIndex = getGroupIndex(letterMask);
  const similarWords: string[] = [];
  let groupStart = 0;
  for (let groupIndex = 0; groupIndex < GROUP_COUNT; groupIndex++) {
    const groupEnd = groupEnds[groupIndex];
    const remainingCount =
      maxDifferenceCount - BIT_COUNTS[groupIndex ^ ownGroupIndex];
    if (remainingCount >= 0) {
      for (let index = groupStart; index < groupEnd; index++) {
        let otherBits = (letterMasks[index] ^ letterMask) >> GROUP_BIT_COUNT;
        // Clears the lowest set bit once for each difference still allowed.
        for (let count = remainingCount; count > 0; count--) {
          otherBits &= otherBits - 1;
        }
        if (otherBits === 0) {
          similarWords.push(
            words.slice(index * wordLength, (index + 1) * wordLength),
          );
        }
      }
    }
    groupStart = groupEnd;
  }
  return similarWords;
};
